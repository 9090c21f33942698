import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  EmptyState,
  Row,
  Screen,
  SectionHeader,
  SummaryRow,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { spacing, useLayout } from '../../theme';
import { CartActions } from './CartActions';
import { CorrectionNotice, DiscountField, NoteField } from './CartFields';
import { CartLines, useCartItemEditor } from './CartLines';
import { describeCartSize } from './cartText';
import { CustomerCard } from './CustomerSelect';
import { PaymentFields, SplitPaymentButton } from './PaymentFields';
import { PaymentSummary } from './PaymentSummary';
import { SaveOrderButton } from './SaveOrderButton';

const TotalsCard = observer(function TotalsCard() {
  const { t } = useTranslation('common');
  const { formatMoney } = useFormat();
  const { subtotal, total } = useStores().cart.current.totals;

  return (
    <Card gap={spacing.xs} style={styles.totals}>
      <SummaryRow label={t('subtotal')} value={formatMoney(subtotal)} />
      <Row justify="space-between" align="flex-start">
        <Text color="textSecondary" style={styles.discountLabel}>
          {t('discount')}
        </Text>
        <DiscountField style={styles.discountField} />
      </Row>
      <SummaryRow isStrong label={t('total')} value={formatMoney(total)} testID="order-total" />
    </Card>
  );
});

export const CheckoutScreen = observer(function CheckoutScreen({ navigation }) {
  const { t } = useTranslation('sell');
  const { gap } = useLayout();
  const { cart } = useStores();
  const openTab = useOpenTab();
  const scrollRef = useRef(null);
  const { editProduct, editSheet } = useCartItemEditor();
  const { current } = cart;
  const openSellTab = () => openTab('Sell');

  // If the clerk went back during a slow save, `replace` would remove the screen below this one.
  const openOrder = params =>
    navigation.isFocused()
      ? navigation.replace('OrderDetail', params)
      : navigation.navigate('OrderDetail', params);

  return (
    <Screen
      title={t('checkout')}
      action={<CartActions onDone={openSellTab} />}
      scrollRef={scrollRef}
      footer={current.isEmpty ? null : <SaveOrderButton onSaved={openOrder} />}
    >
      {current.isEmpty ? (
        <EmptyState
          icon="shopping-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          onAction={openSellTab}
        />
      ) : (
        <Column gap={gap} style={cart.isSaving && styles.locked}>
          <CorrectionNotice />
          <CustomerCard />
          <SectionHeader title={describeCartSize(current, t)} trailing={t('tapToEdit')} />
          <Card isPadded={false}>
            <CartLines scrollRef={scrollRef} onEdit={editProduct} />
          </Card>
          <TotalsCard />
          <Card gap={spacing.sm} style={styles.payment}>
            <PaymentFields />
            <PaymentSummary />
            <SplitPaymentButton />
          </Card>
          <NoteField />
        </Column>
      )}
      {editSheet}
    </Screen>
  );
});

const styles = StyleSheet.create({
  totals: { paddingVertical: 10 },
  discountLabel: { paddingTop: spacing.md },
  discountField: { width: 140 },
  payment: { paddingBottom: spacing.sm },
  locked: { pointerEvents: 'none' },
});
