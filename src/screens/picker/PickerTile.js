import { sumBy } from 'lodash';
import { observer } from 'mobx-react-lite';

import { getActiveVariants, ProductTile } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStockReader } from './useStockReader';

/** A ProductTile that follows its own stock, so that a change re-renders no other tile. */
export const PickerTile = observer(function PickerTile({
  product,
  price,
  storeId,
  stockRule,
  getStockQty,
  ...tileProps
}) {
  const { formatMoney } = useFormat();
  const readStock = useStockReader({ storeId, stockRule, getStockQty });
  const variants = getActiveVariants(product);
  const stockQty = readStock ? sumBy(variants, variant => readStock(product, variant)) : undefined;

  return (
    <ProductTile
      {...tileProps}
      product={product}
      price={price && formatMoney(price)}
      stockQty={stockQty}
      isLowStock={stockQty <= sumBy(variants, 'reorder_point')}
    />
  );
});
