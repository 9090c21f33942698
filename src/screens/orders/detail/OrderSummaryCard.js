import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Column,
  Figure,
  ListCard,
  ListItem,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useDocumentLink } from '../../../hooks/useDocumentLink';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { EntryStatusBadge } from '../../queue/EntryStatusBadge';
import { OrderStatusBadge } from '../OrderStatusBadge';

function PaymentProgress({ order }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();

  return (
    <Column gap={spacing.sm}>
      <ProgressBar progress={Number(order.paid) / Number(order.total)} />
      <Row justify="space-between" isWrapping>
        <Text variant="bodySmall" weight="medium" isNumeric>
          {t('detail.paidAmount', { amount: formatMoney(order.paid) })}
        </Text>
        <Text variant="bodySmall" color="textSecondary" isNumeric>
          {t('detail.ofTotal', { amount: formatMoney(order.total) })}
        </Text>
      </Row>
    </Column>
  );
}

function CustomerItem({ order }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const openCustomer = useDocumentLink()('customer', order.id && order.customer_id);
  const balance =
    order.customer_balance && t('detail.balance', { amount: formatMoney(order.customer_balance) });

  return (
    <ListItem
      leading={<Avatar name={order.customer_name} size={36} />}
      title={order.customer_name ?? t('common:walkIn')}
      subtitle={joinDetails(t(`common:tier.${order.tier}`), balance)}
      hasChevron={Boolean(openCustomer)}
      onPress={openCustomer}
    />
  );
}

/** Leads with what is still owed on an open order, and otherwise with the total. */
export function OrderSummaryCard({ order, entry }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const isOpen = order.status === 'open';

  return (
    <ListCard>
      <Column gap={spacing.sm} style={styles.figure}>
        <Figure
          label={t(isOpen ? 'detail.stillOwed' : 'common:total')}
          value={formatMoney(isOpen ? order.amount_owed : order.total)}
          color={order.status === 'voided' ? 'textSecondary' : 'text'}
          badge={
            entry ? <EntryStatusBadge status={entry.status} /> : <OrderStatusBadge order={order} />
          }
          testID="order-figure"
        />
        {isOpen ? <PaymentProgress order={order} /> : null}
      </Column>
      <CustomerItem order={order} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figure: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
