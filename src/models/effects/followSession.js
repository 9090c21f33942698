import { isEqual, noop } from 'lodash';
import { reaction } from 'mobx';
import { applySnapshot, getEnv } from 'mobx-state-tree';

import {
  deleteOtherCaches,
  getBusinessCacheKey,
  getMemberKey,
  getStoreCacheKey,
} from '../../services/storage/keys';
import { persistSnapshot } from '../persistSnapshot';
import { MEMBER_STORE_VERSIONS } from '../RootStore';

/**
 * Keeps the stores on the data of the signed-in member, their business and the current store.
 * `restored` resolves once the data for the present session has been read.
 */
export function followSession(root) {
  const { session, cart, catalog, customers, lastPrices, stock, todayOrders } = root;
  const { storage, queryClient } = getEnv(root);
  let persistedStores = [];

  const stopPersisting = () => persistedStores.forEach(({ stop }) => stop());

  async function openMemberStores() {
    stopPersisting();
    persistedStores = Object.entries(MEMBER_STORE_VERSIONS).flatMap(([name, version]) => {
      applySnapshot(root[name], {});
      return session.member
        ? persistSnapshot(root[name], { key: getMemberKey(session.member.id, name), version })
        : [];
    });
    await Promise.all(persistedStores.map(({ restored }) => restored));
    cart.recoverInterruptedSave();
  }

  function openBusinessCaches() {
    [catalog, customers, lastPrices].forEach(store => store.close());
    if (!session.member) {
      return null;
    }
    const getKey = name => getBusinessCacheKey(session.business.id, name);
    return Promise.all([catalog.open(getKey('products')), customers.open(getKey('customers'))]);
  }

  function openStoreCaches() {
    [stock, todayOrders].forEach(store => store.close());
    if (!session.store) {
      return null;
    }
    const getKey = name => getStoreCacheKey(session.business.id, session.storeId, name);
    return Promise.all([stock.open(getKey('stock')), todayOrders.open(getKey('orders'))]);
  }

  const getAccess = () => ({
    userId: session.user?.id,
    businessId: session.business?.id,
    role: session.member?.role,
    permissions: session.member?.permissions,
    storeIds: session.stores.map(store => store.id),
  });

  /** Clears what the member may no longer hold. An expired session keeps its caches for a return. */
  function clearRestrictedData(access) {
    if (session.member) {
      queryClient.resetQueries();
    } else {
      queryClient.removeQueries();
    }
    if (!session.isSessionExpired) {
      deleteOtherCaches(storage, access).catch(noop);
    }
  }

  const restored = Promise.all([openMemberStores(), openBusinessCaches(), openStoreCaches()]);
  const disposers = [
    stopPersisting,
    reaction(
      () => session.member?.id,
      () => Promise.all([openMemberStores(), openBusinessCaches()]).then(root.synchronize),
    ),
    reaction(
      () => session.storeId,
      () => {
        openStoreCaches();
        stock.refresh();
        todayOrders.refresh();
      },
    ),
    reaction(() => cart.obsoleteCorrections.length, cart.discardObsoleteCorrections),
    reaction(getAccess, clearRestrictedData, { equals: isEqual }),
  ];

  return { restored, stop: () => disposers.forEach(dispose => dispose()) };
}
