import { reaction } from 'mobx';
import { getEnv } from 'mobx-state-tree';

/** Tracks the network and the app's state, and synchronizes when either comes back. */
export function followConnection(root, appState) {
  const { connection } = root;
  const unsubscribe = getEnv(root).deviceAdapters.connectivity.subscribe(connection.setOnline);
  const appStateSubscription = appState.addEventListener('change', state =>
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
