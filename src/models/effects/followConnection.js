import { reaction } from 'mobx';
import { getEnv } from 'mobx-state-tree';
import { AppState } from 'react-native';

/** Tracks the network and the app's state, and synchronizes when either comes back. */
export function followConnection(root) {
  const { connection } = root;
  const unsubscribe = getEnv(root).deviceAdapters.connectivity.subscribe(connection.setOnline);
  const appStateSubscription = AppState.addEventListener('change', state =>
    connection.setInForeground(state !== 'background'),
  );
  const stopReaction = reaction(
    () => root.isReady && connection.isOnline && connection.isInForeground,
    canSynchronize => canSynchronize && root.synchronize(),
  );

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    stopReaction();
  };
}
