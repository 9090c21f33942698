import { mapValues } from 'lodash';
import { computed } from 'mobx';
import { useMemo } from 'react';

import { useStores } from '../../../context/StoresContext';
import { buildStockRow, filterRows, sortRows } from './productRows';

/** Returns the rows of the Products tab from the device's copy. Call it inside an observer. */
export function useProductRows({ filter, query, sort, unitsSoldById }) {
  const { catalog, stock } = useStores();
  // Computed, so that typing a search does not add up the stock of every variant again.
  const rowsById = useMemo(
    () =>
      computed(() =>
        mapValues(catalog.itemsById, product =>
          buildStockRow(product, stock.getProductQty(product.id)),
        ),
      ),
    [catalog, stock],
  ).get();

  const counts = useMemo(() => {
    const allRows = Object.values(rowsById);
    return {
      productCount: allRows.length,
      lowStockCount: allRows.filter(row => row.isLow).length,
      archivedCount: allRows.filter(row => row.product.archived).length,
    };
  }, [rowsById]);

  const rows = useMemo(
    () => sortRows(filterRows(rowsById, catalog, { filter, query }), sort, unitsSoldById),
    [rowsById, catalog, filter, query, sort, unitsSoldById],
  );
  return { rows, ...counts };
}
