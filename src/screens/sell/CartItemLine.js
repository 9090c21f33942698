import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Button, CartLine, LineProblem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useHasRoute } from '../../hooks/useHasRoute';
import { formatVariantName } from '../../utils/text';

function describeShortages(shortages, product, t) {
  if (shortages.length > 1) {
    return {
      message: t('shortage.several', { count: shortages.length }),
      actionLabel: t('shortage.reduce'),
    };
  }
  const [{ variant, availableQty }] = shortages;
  const name = formatVariantName(variant) || product.name;
  return availableQty > 0
    ? {
        message: t('shortage.onlyLeft', { count: availableQty, name }),
        actionLabel: t('shortage.setTo', { qty: availableQty }),
      }
    : { message: t('shortage.soldOut', { name }), actionLabel: t('common:remove') };
}

/** One product of the current cart. `onFailingLayout(y)` is called while it exceeds the stock. */
export const CartItemLine = observer(function CartItemLine({ item, onPress, onFailingLayout }) {
  const { t } = useTranslation('sell');
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormat();
  const { cart } = useStores();
  const canAdjustStock = useHasRoute('StockAdjustment');
  const { product, quantities, unitCount } = item;
  const shortages = cart.getShortages(item);
  const isFailing = shortages.length > 0;

  const reduceToStock = () =>
    cart.current.setQuantities(
      product.id,
      Object.fromEntries(shortages.map(({ variant, availableQty }) => [variant.id, availableQty])),
    );

  const adjustStock = () =>
    navigation.navigate('StockAdjustment', {
      productId: product.id,
      missingQuantities: Object.fromEntries(
        shortages.map(({ variant, availableQty }) => [
          variant.id,
          quantities[variant.id] - availableQty,
        ]),
      ),
    });

  return (
    <CartLine
      product={product}
      quantities={quantities}
      caption={`${product.code} · ${formatNumber(unitCount)} × ${formatMoney(
        cart.current.getPrice(product),
      )}`}
      amount={formatMoney(cart.current.getItemAmount(item))}
      failingVariantIds={shortages.map(({ variant }) => variant.id)}
      onPress={() => onPress(product)}
      onLayout={event => isFailing && onFailingLayout?.(event.nativeEvent.layout.y)}
      testID={`cart-line-${product.code}`}
    >
      {isFailing ? (
        <LineProblem {...describeShortages(shortages, product, t)} onAction={reduceToStock} />
      ) : null}
      {isFailing && canAdjustStock ? (
        <Button
          isCompact
          variant="text"
          icon="playlist-edit"
          label={t('shortage.adjust')}
          onPress={adjustStock}
        />
      ) : null}
    </CartLine>
  );
});
