import { isNil, sumBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { createContext, useContext } from 'react';

import { countUnits, getActiveVariants, ProductTile } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStockReader } from './useStockReader';

/** Carries the picker's props to its tiles, so that a new quantity does not re-render the list. */
export const PickerContext = createContext(null);

/** Returns the number on a product's tile, or undefined when none of it has been picked. */
function getPickedCount({ variants }, { quantities, allowsBlank }) {
  const isPicked = ({ id }) => (allowsBlank ? !isNil(quantities[id]) : quantities[id] > 0);
  return variants.some(isPicked) ? countUnits(variants, quantities) : undefined;
}

/** Reduces the picker's state to the primitive props of one memoized ProductTile. */
export const PickerTile = observer(function PickerTile({ product, isNew, onPress }) {
  const { formatMoney } = useFormat();
  const pickerProps = useContext(PickerContext);
  const readStock = useStockReader(pickerProps);
  const variants = getActiveVariants(product);
  const price = pickerProps.getPrice?.(product);
  const stockQty = readStock ? sumBy(variants, variant => readStock(product, variant)) : undefined;

  return (
    <ProductTile
      product={product}
      price={price && formatMoney(price)}
      stockQty={stockQty}
      isLowStock={stockQty <= sumBy(variants, 'reorder_point')}
      isNew={isNew}
      count={getPickedCount(product, pickerProps)}
      onPress={onPress}
    />
  );
});
