import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionSheet, StoreSwitcher, TabAppBar } from '../components';
import { useStores } from '../context/StoresContext';
import { ConnectionBanner } from '../screens/queue/ConnectionBanner';
import { spacing } from '../theme';

const ALL_STORES = 'all';

/**
 * A tab screen's header: the store switcher, `children` beside it and the connection banner. With
 * `onAllStoresChange`, a member of several stores can also choose all of them.
 */
export const TabHeader = observer(function TabHeader({
  hasBanner = true,
  isAllStores = false,
  onAllStoresChange,
  children,
}) {
  const { t } = useTranslation('common');
  const { session } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = session.stores.map(store => ({
    value: store.id,
    label: store.name,
    icon: 'storefront-outline',
  }));
  if (onAllStoresChange && options.length > 1) {
    options.push({ value: ALL_STORES, label: t('allStores'), icon: 'domain' });
  }

  function selectOption(value) {
    onAllStoresChange?.(value === ALL_STORES);
    if (value !== ALL_STORES) {
      session.selectStore(value);
    }
  }

  return (
    <>
      <TabAppBar>
        <StoreSwitcher
          name={isAllStores ? t('allStores') : session.store?.name}
          onPress={() => setIsSheetVisible(true)}
        />
        {children}
      </TabAppBar>
      {hasBanner && <ConnectionBanner style={styles.banner} />}
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('switchStore')}
        options={options}
        value={isAllStores ? ALL_STORES : session.storeId}
        onSelect={selectOption}
      />
    </>
  );
});

const styles = StyleSheet.create({ banner: { paddingVertical: spacing.xs } });
