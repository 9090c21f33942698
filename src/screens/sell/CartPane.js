import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Column,
  Divider,
  EmptyState,
  FormScrollView,
  Row,
  Text,
  useScreenInsets,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { makeStyles, sizes, spacing } from '../../theme';
import { CartActions } from './CartActions';
import { CorrectionNotice, DiscountField, NoteField } from './CartFields';
import { CartLines, useCartItemEditor } from './CartLines';
import { describeCartSize } from './cartText';
import { CustomerTierRow } from './CustomerSelect';
import { PaymentFields, SplitPaymentButton } from './PaymentFields';
import { PaymentSummary } from './PaymentSummary';
import { SaveOrderButton } from './SaveOrderButton';

const TotalsRow = observer(function TotalsRow() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { formatMoney } = useFormat();
  const { subtotal, total } = useStores().cart.current.totals;

  return (
    <Row justify="space-between" align="flex-start" isWrapping>
      <Column accessible style={styles.figure}>
        <Text variant="caption" color="textSecondary">
          {t('subtotal')}
        </Text>
        <Text weight="medium" isNumeric>
          {formatMoney(subtotal)}
        </Text>
      </Column>
      <DiscountField hasLabel style={styles.discountField} />
      <Column accessible align="flex-end" style={styles.figure} testID="order-total">
        <Text variant="caption" color="textSecondary">
          {t('total')}
        </Text>
        <Text variant="title" weight="bold" isNumeric>
          {formatMoney(total)}
        </Text>
      </Column>
    </Row>
  );
});

/** The whole checkout beside the photo grid, in a wide window. */
export const CartPane = observer(function CartPane() {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const scrollRef = useRef(null);
  const { editProduct, editSheet } = useCartItemEditor();
  const { current } = useStores().cart;

  return (
    <View style={styles.pane}>
      <Row gap={0} style={styles.titleRow}>
        <Column flex>
          <Text role="heading" variant="title" numberOfLines={1}>
            {t('newOrder')}
          </Text>
          {current.isEmpty ? null : (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {describeCartSize(current, t)}
            </Text>
          )}
        </Column>
        <CartActions />
      </Row>
      <Column gap={spacing.sm} style={styles.customer}>
        <CustomerTierRow />
        <CorrectionNotice />
      </Column>
      <Divider />
      {current.isEmpty ? (
        <EmptyState icon="shopping-outline" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <>
          <FormScrollView ref={scrollRef} style={styles.lines}>
            <CartLines scrollRef={scrollRef} onEdit={editProduct} />
            <Row style={styles.extras}>
              <Column flex>
                <NoteField />
              </Column>
              <SplitPaymentButton />
            </Row>
          </FormScrollView>
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
            <FormScrollView contentContainerStyle={styles.payment}>
              <TotalsRow />
              <PaymentFields isCompact />
              <PaymentSummary isCompact />
            </FormScrollView>
            <SaveOrderButton onSaved={params => navigation.navigate('OrderDetail', params)} />
          </View>
        </>
      )}
      {editSheet}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  pane: {
    width: sizes.paneWidth,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
    backgroundColor: colors.surface,
  },
  titleRow: {
    minHeight: 60,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  customer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  lines: { flex: 1 },
  extras: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  payment: { gap: spacing.sm },
  figure: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  discountField: { width: 168 },
}));
