import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Card,
  Column,
  Divider,
  Figure,
  ListCard,
  ListItem,
  SectionHeader,
  SummaryRow,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useDocumentLink } from '../../hooks/useDocumentLink';
import { spacing } from '../../theme';
import { getAllocationTitle } from '../../utils/customerEntries';
import { ENTRY_ICONS } from './CustomerEntryRow';

function Balances({ payment }) {
  const { t } = useTranslation('customers');
  const { formatMoney, formatRelativeDateTime } = useFormat();

  return (
    <Card>
      <SummaryRow
        label={t('payment.previousBalance')}
        value={formatMoney(payment.previous_balance)}
      />
      <SummaryRow
        isStrong
        label={t('payment.newBalance')}
        value={formatMoney(payment.new_balance)}
        testID="new-balance"
      />
      {payment.balance_synced_at ? (
        <Text variant="bodySmall" color="textSecondary">
          {t('balanceSyncedAt', { time: formatRelativeDateTime(payment.balance_synced_at) })}
        </Text>
      ) : null}
    </Card>
  );
}

function Allocations({ allocations }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();
  const getDocumentLink = useDocumentLink();

  return (
    <>
      <SectionHeader title={t('payment.settles')} />
      <ListCard>
        {allocations.map(allocation => (
          <ListItem
            key={allocation.order_id ?? 'opening_balance'}
            {...ENTRY_ICONS[allocation.order_id ? 'order' : 'opening_balance']}
            title={getAllocationTitle(allocation)}
            value={formatMoney(allocation.amount)}
            onPress={getDocumentLink('order', allocation.order_id)}
          />
        ))}
      </ListCard>
    </>
  );
}

export const PaymentSummary = observer(function PaymentSummary({ payment, badge }) {
  const { t } = useTranslation('customers');
  const { formatMoney, formatDateTime } = useFormat();
  const { session } = useStores();
  const getDocumentLink = useDocumentLink();
  const details = [
    [t('common:date'), formatDateTime(payment.paid_at)],
    [t('payment.method'), payment.method && t(`common:method.${payment.method}`)],
    [t('common:store'), session.getStore(payment.store_id)?.name],
    [t('payment.recordedBy'), payment.created_by_name],
    [t('common:note'), payment.note],
  ].filter(([, value]) => value);

  return (
    <>
      {payment.voided ? (
        <Banner
          tone="error"
          title={t('void.voidedAt', { time: formatDateTime(payment.voided_at) })}
          message={payment.void_reason}
        />
      ) : null}
      <Card gap={spacing.sm}>
        <Figure
          label={t(`payment.kind.${payment.kind}`)}
          value={formatMoney(payment.amount)}
          color={payment.voided ? 'textSecondary' : 'text'}
          badge={badge}
        />
        <Divider />
        <Column>
          {details.map(([label, value]) => (
            <SummaryRow key={label} label={label} value={value} />
          ))}
        </Column>
      </Card>
      {payment.customer_id ? (
        <ListCard>
          <ListItem
            leading={<Avatar name={payment.customer_name} />}
            title={payment.customer_name}
            hasChevron
            onPress={getDocumentLink('customer', payment.customer_id)}
          />
        </ListCard>
      ) : null}
      {payment.new_balance && !payment.voided ? <Balances payment={payment} /> : null}
      {payment.allocations.length > 0 ? <Allocations allocations={payment.allocations} /> : null}
    </>
  );
});
