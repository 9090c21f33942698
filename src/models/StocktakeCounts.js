import { chunk, debounce, keyBy, mapValues, noop, partition, pickBy } from 'lodash';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { getEnv } from 'mobx-state-tree';

import { listCountChanges, recordCounts } from '../services/api/stocktakes';
import { ChunkedCache } from '../services/storage/ChunkedCache';
import { getMemberKey, getStoreCacheKey } from '../services/storage/keys';
import { getFailingLines } from '../utils/errors';
import { createSerialTask } from '../utils/scheduling';

const STORAGE_VERSION = 1;
const UPLOAD_DELAY_MS = 800;
const MAX_UPLOAD_SIZE = 2000;

const isValidCount = ({ id, counted }) =>
  typeof id === 'string' && (counted === null || Number.isInteger(counted));

const toQuantities = counts => mapValues(keyBy(counts, 'id'), 'counted');

/**
 * One member's copy of the counts of one stocktake. A count is `{id, counted}`, where `id` is the
 * variant's. Local counts, which the server has not accepted, also have `countedAt` and are stored
 * apart from the server's, so that a damaged cache never takes them with it.
 */
export class StocktakeCounts {
  isLoaded = false;
  hasStorageFailed = false;
  serverQuantities = {};
  localCountsById = {};
  changeNumber = 0;

  constructor(root, stocktake) {
    const { storage } = getEnv(root);
    const { business, member } = root.session;
    const name = `stocktake:${stocktake.id}`;
    const createCache = key =>
      new ChunkedCache({ storage, key, version: STORAGE_VERSION, isValidItem: isValidCount });

    this.root = root;
    this.stocktakeId = stocktake.id;
    this.memberId = member.id;
    this.localCache = createCache(getMemberKey(member.id, name));
    this.serverCache = createCache(getStoreCacheKey(business.id, stocktake.store_id, name));
    makeObservable(this, {
      isLoaded: observable,
      hasStorageFailed: observable,
      serverQuantities: observableRef,
      localCountsById: observableRef,
      quantities: computed,
      countedCount: computed,
      pendingCounts: computed,
      rejectedCounts: computed,
      setState: action,
    });
    this.loading = this.load();
  }

  get pendingCounts() {
    return Object.values(this.localCountsById).filter(count => !count.isRejected);
  }

  get rejectedCounts() {
    return Object.values(this.localCountsById).filter(count => count.isRejected);
  }

  /** Maps variant IDs to counts; null or absent is blank. */
  get quantities() {
    return { ...this.serverQuantities, ...toQuantities(this.pendingCounts) };
  }

  get countedCount() {
    return Object.values(this.quantities).filter(counted => counted !== null).length;
  }

  /** Stores `quantities` with the present time, and uploads them once typing pauses. */
  record(quantities) {
    const countedAt = this.root.session.getServerTime();
    this.putLocalCounts(
      Object.entries(quantities).map(([id, counted]) => ({ id, counted, countedAt })),
    );
    this.scheduleUpload();
  }

  discardRejected() {
    this.deleteLocalCounts(this.rejectedCounts);
  }

  /** Uploads the pending counts and fetches other devices'. After a failure they stay pending. */
  synchronize = createSerialTask(() => this.exchangeCounts().catch(noop));

  scheduleUpload = debounce(this.synchronize, UPLOAD_DELAY_MS);

  /** A failed write keeps the counts in memory, and the next write includes them. */
  saveLocalCounts = createSerialTask(() =>
    this.localCache.save().then(
      () => this.setState({ hasStorageFailed: false }),
      () => this.setState({ hasStorageFailed: true }),
    ),
  );

  async deleteStoredData() {
    const { storage } = getEnv(this.root);
    const prefixes = [this.localCache.key, this.serverCache.key];
    await this.saveLocalCounts();
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => prefixes.some(prefix => key.startsWith(prefix))));
  }

  setState(state) {
    Object.assign(this, state);
  }

  async load() {
    const [local, server] = await Promise.all(
      [this.localCache, this.serverCache].map(cache => cache.load().catch(noop)),
    );
    this.setState({
      isLoaded: true,
      localCountsById: keyBy(local?.items, 'id'),
      serverQuantities: toQuantities(server?.items),
      changeNumber: server?.metadata.changeNumber ?? 0,
    });
  }

  putLocalCounts(counts) {
    this.setState({ localCountsById: { ...this.localCountsById, ...keyBy(counts, 'id') } });
    counts.forEach(count => this.localCache.put(count));
    this.saveLocalCounts();
  }

  deleteLocalCounts(counts) {
    const ids = new Set(counts.map(count => count.id));
    this.setState({ localCountsById: pickBy(this.localCountsById, ({ id }) => !ids.has(id)) });
    ids.forEach(id => this.localCache.delete(id));
    this.saveLocalCounts();
  }

  /** Returns those of `counts` that the member has not replaced while a request was under way. */
  filterUnchanged(counts) {
    return counts.filter(count => this.localCountsById[count.id] === count);
  }

  async exchangeCounts() {
    await this.loading;
    this.scheduleUpload.cancel();
    const { pendingCounts } = this;
    for (const counts of chunk(pendingCounts, MAX_UPLOAD_SIZE)) {
      await this.uploadCounts(counts);
    }
    // Uploaded counts stay local until the server's copy has them, so the screen never drops one.
    await this.downloadCounts();
    if (pendingCounts.length > 0) {
      this.deleteLocalCounts(this.filterUnchanged(pendingCounts));
      this.root.invalidateQueries();
    }
  }

  /** Marks the counts that the server refuses, and sends the others again. */
  async uploadCounts(counts) {
    if (this.root.session.member?.id !== this.memberId) {
      throw new Error(`member ${this.memberId}, who made the counts, is not signed in`);
    }
    const lines = counts.map(({ id, counted, countedAt }) => ({
      variant_id: id,
      counted,
      counted_at: countedAt,
    }));
    try {
      await recordCounts(this.root.client, this.stocktakeId, lines);
    } catch (error) {
      const failingLines = getFailingLines(error);
      const [refusedCounts, otherCounts] = partition(counts, count => failingLines[count.id]);
      if (refusedCounts.length === 0) {
        throw error;
      }
      this.putLocalCounts(
        this.filterUnchanged(refusedCounts).map(count => ({ ...count, isRejected: true })),
      );
      if (otherCounts.length > 0) {
        await this.uploadCounts(otherCounts);
      }
    }
  }

  async downloadCounts() {
    let page;
    do {
      page = await listCountChanges(this.root.client, this.stocktakeId, this.changeNumber);
      const counts = page.items.map(({ variant_id: id, counted }) => ({ id, counted }));
      if (counts.length > 0) {
        const changeNumber = page.last_change_number;
        const serverQuantities = { ...this.serverQuantities, ...toQuantities(counts) };
        this.setState({ serverQuantities, changeNumber });
        counts.forEach(count => this.serverCache.put(count));
        await this.serverCache.save({ changeNumber }).catch(noop);
      }
    } while (page.has_more);
  }
}
