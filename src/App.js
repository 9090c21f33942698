import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from './AppProviders';
import { ErrorState, Screen } from './components';
import { createRootStore } from './models/createRootStore';
import { startRootStore } from './models/startRootStore';
import { AppNavigator } from './navigation/AppNavigator';

/** `deviceAdapters` holds everything that exists only on a phone; the entry point supplies it. */
function App({ deviceAdapters, navigationRef }) {
  const [stores] = useState(() => createRootStore({ deviceAdapters }));
  const [hasStartFailed, setHasStartFailed] = useState(false);

  useEffect(() => {
    if (hasStartFailed) {
      return undefined;
    }
    const starting = startRootStore(stores, AppState).catch(() => setHasStartFailed(true));
    return () => {
      starting.then(stop => stop?.());
    };
  }, [stores, hasStartFailed]);

  return (
    <AppProviders stores={stores} deviceAdapters={deviceAdapters}>
      {hasStartFailed && (
        <Screen>
          <ErrorState onRetry={() => setHasStartFailed(false)} />
        </Screen>
      )}
      {stores.isReady && <AppNavigator navigationRef={navigationRef} />}
    </AppProviders>
  );
}

export default observer(App);
