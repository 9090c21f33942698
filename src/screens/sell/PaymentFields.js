import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AmountField,
  Button,
  CheckRow,
  Column,
  IconButton,
  PaymentMethodPicker,
  Row,
} from '../../components';
import { PAYMENT_METHODS } from '../../constants/domain';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';
import { isPositiveAmount, minAmount } from '../../utils/money';

const PaymentRow = observer(function PaymentRow({ index, isCompact }) {
  const { t } = useTranslation('sell');
  const { current } = useStores().cart;
  const payment = current.payments[index];
  const isSplit = current.payments.length > 1;
  const methodName = t(`common:method.${payment.method}`);

  return (
    <Column gap={isCompact || isSplit ? spacing.sm : spacing.md}>
      <PaymentMethodPicker
        isCompact={isCompact || isSplit}
        value={payment.method}
        onChange={method => current.setPaymentMethod(index, method)}
      />
      <Row align="flex-start">
        <AmountField
          flex
          isInline
          label={isSplit ? methodName : t('payment.paid')}
          value={current.paymentAmounts[index]}
          onChange={amount => current.setPaymentAmount(index, amount)}
          testID={`payment-amount-${index}`}
        />
        {isSplit ? (
          <IconButton
            icon="close"
            iconSize={20}
            variant="muted"
            label={t('components:remove', { name: methodName })}
            onPress={() => current.removePayment(index)}
          />
        ) : (
          <Button
            isCompact
            variant="tonal"
            label={t('payment.payInFull')}
            onPress={current.payInFull}
          />
        )}
      </Row>
    </Column>
  );
});

/** The methods and amounts that the customer hands over, and what happens to an excess. */
export const PaymentFields = observer(function PaymentFields({ isCompact }) {
  const { t } = useTranslation('sell');
  const { formatMoney } = useFormat();
  const { current } = useStores().cart;
  const payableDebt = minAmount(current.settlement.excess, current.previousBalance);

  return (
    <Column gap={spacing.lg}>
      {current.payments.map((payment, index) => (
        <PaymentRow key={payment.clientUuid} index={index} isCompact={isCompact} />
      ))}
      {isPositiveAmount(payableDebt) ? (
        <CheckRow
          title={t('payment.excessToDebt', { amount: formatMoney(payableDebt) })}
          isChecked={current.appliesExcessToDebt}
          onPress={() => current.setAppliesExcessToDebt(!current.appliesExcessToDebt)}
          style={styles.debtOption}
        />
      ) : null}
    </Column>
  );
});

export const SplitPaymentButton = observer(function SplitPaymentButton() {
  const { t } = useTranslation('sell');
  const { current } = useStores().cart;

  return current.payments.length < PAYMENT_METHODS.length ? (
    <Button
      isCompact
      variant="text"
      icon="call-split"
      label={t('payment.split')}
      onPress={current.addPayment}
    />
  ) : null;
});

const styles = StyleSheet.create({
  debtOption: {
    minHeight: 44,
    marginTop: -spacing.sm,
    paddingVertical: 0,
    paddingHorizontal: 0,
  },
});
