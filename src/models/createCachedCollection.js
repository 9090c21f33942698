import { keyBy, noop } from 'lodash';
import { flow, getEnv, getRoot, types } from 'mobx-state-tree';

import { ChunkedCache } from '../services/storage/ChunkedCache';
import { createSerialTask } from '../utils/scheduling';

/**
 * Creates a model that holds a device copy of a server collection and refreshes it incrementally.
 * `fetchChanges(self, cursor)` returns one sync page. `toItems(rows, itemsById)` maps the page's
 * rows to stored `{id}` items, if they differ.
 */
export function createCachedCollection(
  name,
  { version, isValidItem, fetchChanges, toItems = rows => rows },
) {
  return types
    .model(name, {
      // Frozen, because 60,000 variants as models take seconds and hundreds of megabytes.
      itemsById: types.frozen({}),
      cursor: types.maybe(types.string),
      /** When the copy was last complete, by the server's clock. */
      syncedAt: types.maybe(types.string),
    })
    .volatile(() => ({
      cache: null,
      error: null,
      /** How many of the queue's acceptances in this run the copy is known to include. */
      includedAcceptanceCount: 0,
    }))
    .views(self => ({
      get isLoaded() {
        return self.syncedAt !== undefined;
      },
      /** The queue's entries that the copy does not include yet. */
      get pendingEntries() {
        return getRoot(self).queue.getPendingEntries(self.includedAcceptanceCount);
      },
    }))
    .actions(self => {
      let loading = Promise.resolve();
      // Outlives `close`, since a stored copy still includes those acceptances when it is reopened.
      const includedCountsByKey = new Map();

      function clearItems() {
        self.itemsById = {};
        self.cursor = undefined;
        self.syncedAt = undefined;
      }

      function applyPage(page) {
        if (page.is_reset) {
          clearItems();
          self.cache.clear();
        }
        self.putItems(toItems(page.items, self.itemsById));
        self.deleteItems(page.deleted_ids);
        self.cursor = page.next_cursor;
      }

      return {
        refresh: createSerialTask(() => loading.then(() => self.fetchAllChanges())),

        /** Switches to the copy stored under `key`. */
        open(key) {
          self.close();
          const { storage } = getEnv(self);
          self.cache = new ChunkedCache({ storage, key, version, isValidItem });
          self.includedAcceptanceCount = includedCountsByKey.get(key) ?? 0;
          loading = self.loadCache(self.cache);
          return loading;
        },

        close() {
          clearItems();
          self.cache = null;
          self.error = null;
        },

        loadCache: flow(function* (cache) {
          const stored = yield cache.load().catch(noop);
          if (stored && self.cache === cache) {
            self.itemsById = keyBy(stored.items, 'id');
            self.cursor = stored.metadata.cursor;
            self.syncedAt = stored.metadata.syncedAt;
          }
        }),

        /** A copy that cannot be stored still serves from memory, and the next save retries. */
        saveCache() {
          return self.cache.save({ cursor: self.cursor, syncedAt: self.syncedAt }).catch(noop);
        },

        putItems(items) {
          if (items.length > 0) {
            self.itemsById = { ...self.itemsById, ...keyBy(items, 'id') };
            items.forEach(item => self.cache.put(item));
          }
        },

        deleteItems(ids) {
          if (ids.length > 0) {
            const itemsById = { ...self.itemsById };
            ids.forEach(id => {
              delete itemsById[id];
              self.cache.delete(id);
            });
            self.itemsById = itemsById;
          }
        },

        /** Never throws: a failure is left in `error`, and the pages before it are kept. */
        fetchAllChanges: flow(function* () {
          const { cache } = self;
          const { queue, session } = getRoot(self);
          const { acceptanceCount } = queue;
          let hasMore = cache !== null;
          self.error = null;
          try {
            while (hasMore && self.cache === cache) {
              const page = yield fetchChanges(self, self.cursor);
              if (self.cache !== cache) {
                return;
              }
              applyPage(page);
              hasMore = page.has_more;
              if (!hasMore) {
                self.syncedAt = session.getServerTime();
                self.includedAcceptanceCount = acceptanceCount;
                includedCountsByKey.set(cache.key, acceptanceCount);
              }
              yield self.saveCache();
            }
          } catch (error) {
            if (self.cache === cache) {
              self.error = error;
              // Without a cursor that the server refuses, the next refresh takes a full copy.
              self.cursor = error.code === 'invalid_request' ? undefined : self.cursor;
            }
          }
        }),
      };
    });
}
