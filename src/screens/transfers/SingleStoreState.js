import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useHasRoute } from '../../hooks/useHasRoute';

/** Shown while the business has no second store to transfer to. */
export function SingleStoreState() {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const canAddStore = useHasRoute('StoreForm');

  return (
    <EmptyState
      icon="store-plus-outline"
      title={t('singleStore.title')}
      message={t(canAddStore ? 'singleStore.message' : 'singleStore.messageForStaff')}
      actionLabel={t('singleStore.action')}
      actionIcon="plus"
      onAction={canAddStore ? () => navigation.navigate('StoreForm') : undefined}
    />
  );
}
