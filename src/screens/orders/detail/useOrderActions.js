import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { isPositiveAmount } from '../../../utils/money';

/** Returns what this member can do with `order`. An action that is not available is undefined. */
export function useOrderActions(order) {
  const navigation = useNavigation();
  const { cart, session } = useStores();
  const { getToday } = useFormat();
  // 'payment', 'void' or 'voidAndCopy'.
  const [openModal, setOpenModal] = useState(null);

  const isSynced = Boolean(order.id);
  const isChangeable = isSynced && order.status !== 'voided';
  const canVoid =
    isChangeable &&
    session.hasPermission('void_order') &&
    (session.isOwner || order.sold_date === getToday());
  const offerIf = (isAvailable, action) => (isAvailable ? action : undefined);

  function openInCheckout(options) {
    cart.loadOrder(order, options);
    navigation.navigate('Checkout');
  }

  return {
    openModal,
    closeModal: () => setOpenModal(null),
    addPayment: offerIf(isChangeable && isPositiveAmount(order.amount_owed), () =>
      setOpenModal('payment'),
    ),
    returnUnits: offerIf(isChangeable && order.unit_count > 0, () =>
      navigation.navigate('ReturnOrder', { orderId: order.id }),
    ),
    voidOrder: offerIf(canVoid, () => setOpenModal('void')),
    voidAndCopy: offerIf(canVoid && order.unit_count > 0, () => setOpenModal('voidAndCopy')),
    orderAgain: offerIf(isSynced, () => openInCheckout({ isCopy: false })),
    copyOrder() {
      // The void put the units back in the order's store, so the correction is sold from there.
      session.selectStore(order.store_id);
      openInCheckout({ isCopy: true });
    },
  };
}
