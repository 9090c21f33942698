import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, OfflineState } from '../../components';
import { useStores } from '../../context/StoresContext';
import { getErrorMessage, isOfflineError } from '../../utils/errors';

/** Explains why the device has no products: there are none, or they could not be fetched. */
export const CatalogPlaceholder = observer(function CatalogPlaceholder({ onAddProduct }) {
  const { t } = useTranslation('picker');
  const stores = useStores();
  const { isLoaded, error } = stores.catalog;

  if (isLoaded) {
    const canAddProducts = stores.session.hasPermission('edit_products');
    const hintKey = canAddProducts ? 'empty.addInProductsTab' : 'empty.messageForClerk';
    return (
      <EmptyState
        title={t('empty.title')}
        message={t(onAddProduct ? 'empty.message' : hintKey)}
        actionLabel={t('addStyle')}
        actionIcon="plus"
        onAction={onAddProduct}
      />
    );
  }
  return isOfflineError(error) ? (
    <OfflineState message={t('offlineMessage')} onRetry={stores.synchronize} />
  ) : (
    <ErrorState
      title={t('errorTitle')}
      message={getErrorMessage(error)}
      onRetry={stores.synchronize}
    />
  );
});
