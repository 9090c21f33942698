import { useTranslation } from 'react-i18next';

import { DetailSkeleton, ErrorState, Screen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { CustomerCacheState } from './CustomerCacheState';

/** Replaces a screen whose customer the device's copy does not hold yet. */
export function MissingCustomer() {
  const { t } = useTranslation('customers');
  const { customers } = useStores();

  return (
    <Screen title={t('common:customer')} isScrollable={false}>
      <CustomerCacheState skeleton={<DetailSkeleton isInset />}>
        <ErrorState message={t('detail.missing')} onRetry={() => customers.refresh()} />
      </CustomerCacheState>
    </Screen>
  );
}
