import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction, ConfirmDialog, showToast } from '../../components';
import { useStores } from '../../context/StoresContext';

/** The Hold and Clear links of the current cart. `onDone` follows either. */
export const CartActions = observer(function CartActions({ onDone }) {
  const { t } = useTranslation('sell');
  const { cart } = useStores();
  const [clearStatus, setClearStatus] = useState('idle');

  const holdCart = () => {
    cart.hold();
    showToast(t('held.confirmation'));
    onDone?.();
  };

  const finishClosing = () => {
    if (clearStatus === 'confirmed') {
      setClearStatus('idle');
      cart.clear();
      onDone?.();
    }
  };

  return (
    <>
      {cart.current.isEmpty ? null : (
        <>
          <AppBarAction label={t('held.hold')} onPress={holdCart} disabled={cart.isSaving} />
          <AppBarAction
            label={t('common:clear')}
            onPress={() => setClearStatus('asking')}
            disabled={cart.isSaving}
          />
        </>
      )}
      <ConfirmDialog
        isVisible={clearStatus === 'asking'}
        title={t('clear.title')}
        message={t('clear.message', { count: cart.current.totals.unitCount })}
        confirmLabel={t('clear.confirm')}
        isDestructive
        onConfirm={() => setClearStatus('confirmed')}
        onCancel={() => setClearStatus('idle')}
        onModalHide={finishClosing}
      />
    </>
  );
});
