import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, CartLine, LineProblem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { calculateOrderTotals } from '../../utils/orderTotals';
import { formatVariantName } from '../../utils/text';
import { describeShortage, findShortages } from './describeRejection';

/** One product of a queued order, with the lines that `error` says are short. */
export function QueuedProductLines({ product, lines, error, canAdjustStock }) {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { subtotal, unitCount } = calculateOrderTotals(lines);
  const shortages = findShortages(lines, error);
  const failingVariantIds = shortages.map(({ line }) => line.variant_id);
  const getName = variantId =>
    formatVariantName(product.variants.find(variant => variant.id === variantId)) || product.name;

  const openAdjustment = () =>
    navigation.navigate('StockAdjustment', {
      productId: product.id,
      missingQuantities: Object.fromEntries(
        shortages.map(({ line, availableQty }) => [line.variant_id, line.qty - availableQty]),
      ),
    });

  return (
    <CartLine
      product={product}
      quantities={Object.fromEntries(lines.map(line => [line.variant_id, line.qty]))}
      caption={`${product.code} · ${unitCount} × ${formatMoney(lines[0].unit_price)}`}
      amount={formatMoney(subtotal)}
      failingVariantIds={failingVariantIds}
    >
      {shortages.map(({ line, availableQty }) => (
        <LineProblem
          key={line.id}
          message={describeShortage(getName(line.variant_id), availableQty)}
        />
      ))}
      {canAdjustStock && shortages.length > 0 && (
        <Button variant="outlined" isCompact label={t('adjustStock')} onPress={openAdjustment} />
      )}
    </CartLine>
  );
}
