import { isEmpty, isNil, mapValues, omitBy, pickBy } from 'lodash';
import { useRef, useState } from 'react';

import { MAX_LINE_QTY } from '../../../constants/limits';

const addQuantities = (left, right) => Math.min(left + right, MAX_LINE_QTY);

/**
 * Counting on the grid and by barcode. A first count of a variant is recorded at once. A further
 * one becomes `recount`, `{product, quantities, earlierQuantities}`, until the member chooses to
 * add or to replace. Call it in an observer.
 */
export function useCountEntry(counts) {
  const [grid, setGrid] = useState(null);
  const [recount, setRecount] = useState(null);
  // The count after this device's latest scan of each variant. While it stands, a scan adds 1.
  const scannedQuantities = useRef({});

  const getEarlierQuantities = product =>
    omitBy(
      Object.fromEntries(product.variants.map(({ id }) => [id, counts.quantities[id]])),
      isNil,
    );

  return {
    grid,
    recount,

    openGrid(product) {
      const earlierQuantities = getEarlierQuantities(product);
      setGrid({ isVisible: true, product, quantities: {}, earlierQuantities });
    },

    changeGrid(changes) {
      setGrid(current => ({ ...current, quantities: { ...current.quantities, ...changes } }));
      counts.record(pickBy(changes, (_, id) => !(id in grid.earlierQuantities)));
    },

    closeGrid: () => setGrid(current => ({ ...current, isVisible: false })),

    /** Call it once the grid has closed, because iOS presents one modal at a time. */
    askAboutGridRecounts() {
      const { product, earlierQuantities } = grid;
      const quantities = pickBy(
        grid.quantities,
        (qty, id) => qty !== null && id in earlierQuantities,
      );
      if (!isEmpty(quantities)) {
        setRecount({ isVisible: true, product, quantities, earlierQuantities });
      }
    },

    /** Returns the variant's new count, or undefined if the member is being asked. */
    scanVariant(product, { id }) {
      const earlierQty = counts.quantities[id];
      if (isNil(earlierQty) || earlierQty === scannedQuantities.current[id]) {
        const counted = addQuantities(earlierQty ?? 0, 1);
        scannedQuantities.current[id] = counted;
        counts.record({ [id]: counted });
        return counted;
      }
      const earlierQuantities = { [id]: earlierQty };
      setRecount({
        isVisible: true,
        isScan: true,
        product,
        quantities: { [id]: 1 },
        earlierQuantities,
      });
      return undefined;
    },

    /** `choice` is 'add', 'replace' or 'keep'. */
    resolveRecount(choice) {
      setRecount({ ...recount, isVisible: false });
      if (choice === 'keep' || !recount.isVisible) {
        return;
      }
      const quantities = mapValues(recount.quantities, (qty, id) =>
        choice === 'add' ? addQuantities(counts.quantities[id] ?? 0, qty) : qty,
      );
      counts.record(quantities);
      if (recount.isScan) {
        Object.assign(scannedQuantities.current, quantities);
      }
    },
  };
}
