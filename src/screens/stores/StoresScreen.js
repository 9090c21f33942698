import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Fab, ListCard, ListItem, Screen, SectionHeader, StatusBadge } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useRefresh } from '../../hooks/useRefresh';
import { useUpdateBusiness } from '../../queries/stores';
import { RenameSheet } from '../account/RenameSheet';
import { getTimeZoneCity } from './timeZones';

/** An owner's profile holds every store, so this screen also works offline. */
export const StoresScreen = observer(function StoresScreen({ navigation }) {
  const { t } = useTranslation('stores');
  const root = useStores();
  const { business, profile } = root.session;
  const updateBusiness = useUpdateBusiness(business?.id);
  const { refresh, isRefreshing } = useRefresh(root.synchronize);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!business) {
    return null;
  }

  return (
    <Screen
      title={t('title')}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
      fab={<Fab label={t('add')} onPress={() => navigation.navigate('StoreForm')} />}
    >
      <SectionHeader title={t('business')} />
      <ListCard>
        <ListItem
          hasChevron
          icon="domain"
          title={business.name}
          subtitle={t(`auth:currency.${business.currency}`, { defaultValue: business.currency })}
          onPress={() => setIsRenaming(true)}
        />
      </ListCard>
      <SectionHeader title={t('title')} />
      <ListCard>
        {profile.stores.map(store => (
          <ListItem
            key={store.id}
            hasChevron
            icon="storefront-outline"
            iconTone={store.active ? 'primary' : 'neutral'}
            title={store.name}
            subtitle={[
              getTimeZoneCity(store.timezone),
              t('orderNumbers', { prefix: store.order_prefix }),
            ].join(' · ')}
            trailing={store.active ? null : <StatusBadge tone="neutral" label={t('inactive')} />}
            onPress={() => navigation.navigate('StoreForm', { storeId: store.id })}
          />
        ))}
      </ListCard>
      <RenameSheet
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('businessName')}
        name={business.name}
        onSave={updateBusiness.mutateAsync}
      />
    </Screen>
  );
});
