import { useNavigation } from '@react-navigation/native';
import { groupBy, partition, sumBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListCard, ListItem, SummaryRow } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useHasRoute } from '../../hooks/useHasRoute';
import { getAmountOwed, getPaidAmount } from '../../models/queueEntry';
import { isPositiveAmount, negateAmount, ZERO_AMOUNT } from '../../utils/money';
import { QueuedProductLines } from './QueuedProductLines';

function QueuedOrderTotals({ entry }) {
  const { t } = useTranslation('queue');
  const { formatMoney } = useFormat();
  const { discount = ZERO_AMOUNT } = entry.request;
  const amountOwed = getAmountOwed(entry);

  return (
    <Card>
      {isPositiveAmount(discount) && (
        <SummaryRow label={t('common:discount')} value={formatMoney(negateAmount(discount))} />
      )}
      <SummaryRow label={t('common:total')} value={formatMoney(entry.amount)} isStrong />
      <SummaryRow label={t('paid')} value={formatMoney(getPaidAmount(entry.request))} />
      {isPositiveAmount(amountOwed) && (
        <SummaryRow label={t('owed')} value={formatMoney(amountOwed)} valueColor="warning" />
      )}
    </Card>
  );
}

/** A queued order's lines and totals. A rejected one is edited at checkout. */
export const QueuedOrder = observer(function QueuedOrder({ entry, isEditable }) {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const { cart, catalog, session } = useStores();
  const canAdjustStock = useHasRoute('StockAdjustment') && entry.storeId === session.storeId;
  const findProductId = line => catalog.getVariant(line.variant_id)?.product.id;
  const [knownLines, unknownLines] = partition(entry.request.lines, findProductId);

  function editOrder() {
    cart.loadQueueEntry(entry);
    navigation.navigate('Checkout');
  }

  return (
    <>
      <ListCard>
        {Object.entries(groupBy(knownLines, findProductId)).map(([productId, lines]) => (
          <QueuedProductLines
            key={productId}
            product={catalog.getProduct(productId)}
            lines={lines}
            error={entry.error}
            canAdjustStock={canAdjustStock}
          />
        ))}
        {unknownLines.length > 0 && (
          <ListItem
            icon="hanger"
            title={t('unknownStyles')}
            subtitle={t('common:pieceCount', { count: sumBy(unknownLines, 'qty') })}
          />
        )}
      </ListCard>
      <QueuedOrderTotals entry={entry} />
      {isEditable && (
        <Button variant="tonal" icon="pencil-outline" label={t('editOrder')} onPress={editOrder} />
      )}
    </>
  );
});
