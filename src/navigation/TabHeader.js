import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, StoreSwitcher, TabAppBar } from '../components';
import { useStores } from '../context/StoresContext';
import { ConnectionBanner } from '../screens/queue/ConnectionBanner';

/** A tab screen's header: the store switcher, `children` beside it and the connection banner. */
export const TabHeader = observer(function TabHeader({ hasBanner = true, children }) {
  const { t } = useTranslation('common');
  const { session } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <TabAppBar>
        <StoreSwitcher name={session.store?.name} onPress={() => setIsSheetVisible(true)} />
        {children}
      </TabAppBar>
      {hasBanner && <ConnectionBanner />}
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('switchStore')}
        options={session.stores.map(store => ({
          value: store.id,
          label: store.name,
          icon: 'storefront-outline',
        }))}
        value={session.storeId}
        onSelect={session.selectStore}
      />
    </>
  );
});
