import { sumBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countUnits, getActiveVariants, QuantitySheet } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { multiplyAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { PriceEditor } from './PriceEditor';
import { useStockReader } from './useStockReader';

/**
 * The quantity grid of `product` with its stock and price; closed while `product` is null.
 * `stockRule` is 'limit' (size runs stop at the stock), 'show' (caption only) or 'hide'.
 * `onPriceChange(product, amount)` makes the price from `getPrice(product)` editable.
 */
export const ProductQuantitySheet = observer(function ProductQuantitySheet({
  product: openProduct,
  onClose,
  onModalHide,
  onRemove,
  storeId,
  stockRule = 'limit',
  getStockQty,
  quantities,
  onChange,
  allowsBlank,
  hasSizeRuns,
  getPrice,
  onPriceChange,
  priceLabel,
  getPriceCaption,
  renderPriceHint,
}) {
  const { t } = useTranslation('picker');
  const { formatMoney } = useFormat();
  const readStock = useStockReader({ storeId, stockRule, getStockQty });
  // The last product stays on screen while the sheet closes.
  const [product, setProduct] = useState(openProduct);
  if (openProduct && openProduct !== product) {
    setProduct(openProduct);
  }
  if (!product) {
    return null;
  }

  const price = getPrice?.(product);
  const stockByVariantId = Object.fromEntries(
    product.variants.map(variant => [variant.id, readStock?.(product, variant)]),
  );
  const getQty = variant => stockByVariantId[variant.id];
  const stockCaption =
    readStock && t('inStock', { count: sumBy(getActiveVariants(product), getQty) });
  const stockProps =
    stockRule === 'limit'
      ? { getLimit: getQty }
      : { getCaption: variant => t('components:stock.left', { count: getQty(variant) }) };

  return (
    <QuantitySheet
      {...(readStock && stockProps)}
      isVisible={Boolean(openProduct)}
      onClose={onClose}
      onModalHide={onModalHide}
      onRemove={onRemove && (() => onRemove(product))}
      product={product}
      subtitle={joinDetails(product.code, stockCaption)}
      amount={price && formatMoney(multiplyAmount(price, countUnits(product.variants, quantities)))}
      quantities={quantities}
      onChange={changes => onChange(changes, product)}
      allowsBlank={allowsBlank}
      hasSizeRuns={hasSizeRuns}
      header={
        price || onPriceChange ? (
          <PriceEditor
            label={priceLabel ?? t('unitPrice')}
            caption={getPriceCaption?.(product)}
            price={price}
            onChange={onPriceChange && (amount => onPriceChange(product, amount))}
          >
            {renderPriceHint?.(product)}
          </PriceEditor>
        ) : null
      }
    />
  );
});
