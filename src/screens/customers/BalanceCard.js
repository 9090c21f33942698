import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Figure, StatusBadge, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useCustomerAgeing } from '../../queries/customers';
import { spacing } from '../../theme';
import { compareAmounts, isPositiveAmount, subtractAmounts, sumAmounts } from '../../utils/money';
import { AgeingBar } from './AgeingBar';
import { isDebtor } from './sortCustomers';
import { useDebtAge } from './useDebtAge';

function CreditLimit({ customer }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();
  const excess = subtractAmounts(customer.balance, customer.credit_limit);
  const amounts = { limit: formatMoney(customer.credit_limit), excess: formatMoney(excess) };

  return isPositiveAmount(excess) ? (
    <Banner tone="warning" message={t('detail.overCreditLimit', amounts)} />
  ) : (
    <Text variant="bodySmall" color="textSecondary">
      {t('detail.creditLimit', amounts)}
    </Text>
  );
}

export const BalanceCard = observer(function BalanceCard({ customer, onWriteOff }) {
  const { t } = useTranslation('customers');
  const { formatMoney, formatRelativeDateTime } = useFormat();
  const { connection, customers } = useStores();
  const hasDebt = isDebtor(customer);
  const debtAge = useDebtAge(customer);
  const { data: ageing } = useCustomerAgeing(customer.id, { enabled: hasDebt });
  // The balance includes queued sales and payments, which the server's ageing does not know yet.
  const isAgeingCurrent =
    ageing && compareAmounts(sumAmounts(Object.values(ageing)), customer.balance) === 0;

  const badge = hasDebt ? (
    debtAge && (
      <StatusBadge
        tone={debtAge.tone}
        label={t('detail.oldestDebt', { count: debtAge.dayCount })}
      />
    )
  ) : (
    <StatusBadge tone="success" icon="check" label={t('detail.settled')} />
  );

  return (
    <Card gap={spacing.sm}>
      <Figure
        label={t('detail.balance')}
        value={formatMoney(customer.balance)}
        badge={badge}
        testID="customer-balance"
      />
      {hasDebt && isAgeingCurrent ? <AgeingBar ageing={ageing} /> : null}
      {customer.credit_limit ? <CreditLimit customer={customer} /> : null}
      {!connection.isOnline && customers.syncedAt ? (
        <Text variant="bodySmall" color="textSecondary">
          {t('balanceSyncedAt', { time: formatRelativeDateTime(customers.syncedAt) })}
        </Text>
      ) : null}
      {onWriteOff ? (
        <Button
          isCompact
          variant="text"
          icon="eraser"
          label={t('writeOff.open')}
          onPress={onWriteOff}
          style={styles.writeOff}
        />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  writeOff: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
