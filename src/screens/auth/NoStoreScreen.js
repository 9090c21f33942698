import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useRefresh } from '../../hooks/useRefresh';

/** Replaces the tabs while every store of the member is deactivated. */
export function NoStoreScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { refresh, isRefreshing } = useRefresh(useStores().synchronize);

  return (
    <Screen
      footer={
        <>
          <Button
            variant="tonal"
            label={t('account:title')}
            onPress={() => navigation.navigate('Account')}
          />
          <Button label={t('common:retry')} isLoading={isRefreshing} onPress={refresh} />
        </>
      }
    >
      <EmptyState
        icon="store-off-outline"
        title={t('noStore.title')}
        message={t('noStore.message')}
      />
    </Screen>
  );
}
