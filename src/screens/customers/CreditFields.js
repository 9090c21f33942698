import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormAmountField,
  FormDateField,
  SectionHeader,
  SummaryRow,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme';
import { isPositiveAmount, ZERO_AMOUNT } from '../../utils/money';

/** The credit limit and the opening balance, which only an owner or a manager may set. */
export function CreditFields({ control, customer }) {
  const { t } = useTranslation('customers');
  const { formatMoney, getToday } = useFormat();
  const openingBalance = useWatch({ control, name: 'opening_balance' });
  const isOpeningBalanceFinal = isPositiveAmount(customer?.opening_balance_paid ?? ZERO_AMOUNT);

  const openingBalanceFields = isOpeningBalanceFinal ? (
    <>
      <SummaryRow label={t('form.openingBalance')} value={formatMoney(customer.opening_balance)} />
      <Text variant="bodySmall" color="textSecondary">
        {t('form.openingBalanceFinal')}
      </Text>
    </>
  ) : (
    <>
      <FormAmountField
        control={control}
        name="opening_balance"
        label={t('form.openingBalance')}
        helper={t('form.openingBalanceHelp')}
      />
      {openingBalance ? (
        <FormDateField
          control={control}
          name="opening_balance_date"
          label={t('form.openingBalanceDate')}
          maximumDate={getToday()}
        />
      ) : null}
    </>
  );

  return (
    <>
      <SectionHeader title={t('form.credit')} />
      <Card gap={spacing.md}>
        {openingBalanceFields}
        <FormAmountField
          control={control}
          name="credit_limit"
          label={t('form.creditLimit')}
          placeholder=""
          helper={t('form.creditLimitHelp')}
        />
      </Card>
    </>
  );
}
