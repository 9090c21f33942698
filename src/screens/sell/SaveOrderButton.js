import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Column, ConfirmDialog, Icon, Row, showToast, Text } from '../../components';
import { MAX_LINE_COUNT } from '../../constants/limits';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { isPositiveAmount } from '../../utils/money';

/** Saves the current cart, then calls `onSaved` with the params of the OrderDetail route. */
export const SaveOrderButton = observer(function SaveOrderButton({ onSaved }) {
  const { t } = useTranslation('sell');
  const { formatMoney } = useFormat();
  const { cart, session } = useStores();
  const [creditStatus, setCreditStatus] = useState('idle');
  const [failure, setFailure] = useState(null);
  const { current, problem } = cart;
  const { owed } = current.settlement;
  // A refusal is shown until the lines that it was about change.
  const error = failure?.lines === current.lines ? failure.error : null;
  const message = problem
    ? t(`problem.${problem}`, { max: MAX_LINE_COUNT })
    : error && getErrorMessage(error);

  const saveOrder = async () => {
    if (cart.isSaving) {
      return;
    }
    Keyboard.dismiss();
    setFailure(null);
    let sale;
    try {
      sale = await cart.save();
    } catch (saveError) {
      setFailure({ error: saveError, lines: current.lines });
      return;
    }
    // The session expired during the save, which is completed after the next sign-in.
    if (!session.member) {
      return;
    }
    const { clientUuid, result, settlement, debtPaymentError } = sale;
    if (debtPaymentError) {
      showToast(t('debtPaymentFailed', { reason: getErrorMessage(debtPaymentError) }), {
        tone: 'error',
      });
    }
    onSaved({
      ...(result ? { orderId: result.id } : { clientUuid }),
      changeDue: settlement.change,
      debtPaid: debtPaymentError ? undefined : settlement.debtPaid,
      isNewSale: true,
    });
  };

  const finishCreditDialog = () => {
    if (creditStatus === 'confirmed') {
      setCreditStatus('idle');
      saveOrder();
    }
  };

  return (
    <Column gap={spacing.sm}>
      {message ? (
        <Row justify="center">
          <Icon name="alert-circle-outline" size={18} color="error" />
          <Text
            role="alert"
            variant="bodySmall"
            weight="medium"
            color="error"
            style={styles.message}
          >
            {message}
          </Text>
        </Row>
      ) : null}
      <Button
        label={t('saveOrder')}
        caption={
          current.customer && isPositiveAmount(owed)
            ? t('willOwe', { amount: formatMoney(owed) })
            : undefined
        }
        amount={formatMoney(current.totals.total)}
        disabled={current.isEmpty || Boolean(problem)}
        isLoading={cart.isSaving}
        onPress={current.creditExcess ? () => setCreditStatus('asking') : saveOrder}
        testID="save-order"
      />
      <ConfirmDialog
        isVisible={creditStatus === 'asking'}
        title={t('credit.title')}
        message={t('credit.message', {
          name: current.customer?.name,
          balance: formatMoney(current.newBalance),
          excess: formatMoney(current.creditExcess ?? 0),
        })}
        confirmLabel={t('credit.confirm')}
        onConfirm={() => setCreditStatus('confirmed')}
        onCancel={() => setCreditStatus('idle')}
        onModalHide={finishCreditDialog}
      />
    </Column>
  );
});

const styles = StyleSheet.create({ message: { flexShrink: 1 } });
