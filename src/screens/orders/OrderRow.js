import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListItem, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme';
import { OrderStatusBadge } from './OrderStatusBadge';

/** `hasDate` is for one customer's orders: the number is the title, and the date is shown. */
export function OrderRow({ order, hasDate, isSelected, onPress }) {
  const { t } = useTranslation('orders');
  const { formatMoney, formatRelativeDateTime, formatTime } = useFormat();
  const isVoided = order.status === 'voided';
  const details = hasDate
    ? [formatRelativeDateTime(order.sold_at)]
    : [order.number, formatTime(order.sold_at)];

  return (
    <ListItem
      title={
        hasDate
          ? t('detail.title', { number: order.number })
          : order.customer_name ?? t('common:walkIn')
      }
      subtitle={[...details, t('common:pieceCount', { count: order.unit_count })].join(' · ')}
      trailing={
        <Column align="flex-end" gap={spacing.xs}>
          <Text
            weight="semibold"
            color={isVoided ? 'textSecondary' : 'text'}
            isNumeric
            style={isVoided && styles.voided}
          >
            {formatMoney(order.total)}
          </Text>
          <OrderStatusBadge order={order} hasAmount />
        </Column>
      }
      isSelected={isSelected}
      onPress={onPress}
      testID="order-row"
    />
  );
}

const styles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
