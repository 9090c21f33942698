import { reaction } from 'mobx';
import { getEnv } from 'mobx-state-tree';

const UNREACHABLE_RETRY_INTERVAL_MS = 15000;

/** Tracks the network and the app's state, and synchronizes when either comes back. */
export function followConnection(root, appState) {
  const { connection } = root;
  const unsubscribe = getEnv(root).deviceAdapters.connectivity.subscribe(connection.setOnline);
  const appStateSubscription = appState.addEventListener('change', state =>
    connection.setInForeground(state !== 'background'),
  );
  const stopReaction = reaction(
    () => root.canSynchronize,
    canSynchronize => canSynchronize && root.synchronize(),
  );
  // Only another request can tell that the server answers again.
  const retryTimer = setInterval(() => {
    if (root.canSynchronize && !connection.isServerReachable) {
      root.synchronize();
    }
  }, UNREACHABLE_RETRY_INTERVAL_MS);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    stopReaction();
    clearInterval(retryTimer);
  };
}
