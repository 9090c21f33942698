import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Text } from '../../../components';
import { getShortReference } from '../../../utils/text';

/** The actions that have no button. After a sale, "New sale" has taken the payment's button. */
export function OrderMoreActions({ order, actions, isNewSale }) {
  const { t } = useTranslation('orders');
  const items = [
    { icon: 'cash-plus', title: t('action.addPayment'), onPress: isNewSale && actions.addPayment },
    {
      icon: 'cart-plus',
      title: t('action.orderAgain'),
      subtitle: t('action.orderAgainHint'),
      onPress: actions.orderAgain,
    },
    {
      icon: 'file-replace-outline',
      title: t('action.voidAndCopy'),
      subtitle: t('action.voidAndCopyHint'),
      onPress: actions.voidAndCopy,
    },
  ].filter(item => item.onPress);

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <ListCard>
        {items.map(item => (
          <ListItem key={item.icon} {...item} iconTone="primary" hasChevron />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {t('detail.reference', { reference: getShortReference(order.client_uuid) })}
      </Text>
    </>
  );
}
