import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from './AppProviders';
import { createRootStore } from './models/createRootStore';
import { startRootStore } from './models/startRootStore';
import { AppNavigator } from './navigation/AppNavigator';

/** `deviceAdapters` holds everything that exists only on a phone; the entry point supplies it. */
function App({ deviceAdapters, navigationRef }) {
  const [stores] = useState(() => createRootStore({ deviceAdapters }));

  useEffect(() => {
    const starting = startRootStore(stores, AppState);
    return () => {
      starting.then(stop => stop());
    };
  }, [stores]);

  return (
    <AppProviders stores={stores} deviceAdapters={deviceAdapters}>
      {stores.isReady && <AppNavigator navigationRef={navigationRef} />}
    </AppProviders>
  );
}

export default observer(App);
