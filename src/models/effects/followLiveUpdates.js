import { isEqual, noop, throttle } from 'lodash';
import { reaction } from 'mobx';
import { getEnv } from 'mobx-state-tree';

import { subscribeToLiveUpdates } from '../../services/api/liveUpdates';

// A busy shop sends several events a second, and each refresh is several requests.
const REFRESH_INTERVAL_MS = 500;
// Today's orders are refetched whole, and serve only as the offline copy.
const ORDER_REFRESH_INTERVAL_MS = 30000;
const PROFILE_EVENT_KINDS = ['member', 'store'];

/** Refetches on the server's live events while a member has the app open and online. */
export function followLiveUpdates(root) {
  const { session } = root;
  const refreshData = throttle(root.refreshAfterWrite, REFRESH_INTERVAL_MS, { leading: false });
  const refreshOrders = throttle(root.todayOrders.refresh, ORDER_REFRESH_INTERVAL_MS);
  const refreshProfile = () => session.refresh().catch(noop);
  let unsubscribe = noop;

  function handleEvent({ kind }) {
    refreshData();
    if (PROFILE_EVENT_KINDS.includes(kind)) {
      refreshProfile();
    } else if (kind === 'order' || kind === 'payment') {
      refreshOrders();
    }
  }

  function getCredentials() {
    return root.canSynchronize && session.member
      ? { serverAddress: session.serverAddress, token: session.token }
      : null;
  }

  function resubscribe(credentials) {
    unsubscribe();
    unsubscribe = credentials
      ? subscribeToLiveUpdates({
          ...credentials,
          openSocket: getEnv(root).openSocket,
          onReady: root.synchronize,
          onEvent: handleEvent,
          onInterrupted: refreshProfile,
        })
      : noop;
  }

  const stopReaction = reaction(getCredentials, resubscribe, { equals: isEqual });

  return () => {
    stopReaction();
    unsubscribe();
    refreshData.cancel();
    refreshOrders.cancel();
  };
}
