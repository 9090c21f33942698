import { chunk, sortBy } from 'lodash';
import { flow, getEnv, getRoot, types } from 'mobx-state-tree';

import { ApiError } from '../services/api/ApiError';
import { QUEUE_PREFIX } from '../services/storage/keys';
import { parseRecord, writeRecord } from '../services/storage/records';
import { QUEUE_ENTRY_FORMAT } from './queueEntry';

// Each key is a variable of one SQL statement, and Android 11 and older allow 999 of them.
const READ_BATCH_SIZE = 500;

const toStorageError = cause => new ApiError({ code: 'storage_failed', cause });

/** The part of the queue that stores entries: one key each, written before memory changes. */
export const QueueStorage = types
  .model('QueueStorage')
  .volatile(() => ({
    /** The entries of every server, business and member that has used this device, in order. */
    storedEntries: [],
    /** Entries that failed validation. They stay in storage, for a later version to read. */
    unreadableCount: 0,
  }))
  .views(self => ({
    /** The current business's entries, oldest first. */
    get entries() {
      const { serverAddress, business } = getRoot(self).session;
      return self.storedEntries.filter(
        entry => entry.serverAddress === serverAddress && entry.businessId === business?.id,
      );
    },
    get ownEntries() {
      const { member } = getRoot(self).session;
      return self.entries.filter(entry => entry.memberId === member?.id);
    },
    get ownEntryCount() {
      return self.ownEntries.length;
    },
    getEntry: clientUuid => self.entries.find(entry => entry.clientUuid === clientUuid),
  }))
  .actions(self => {
    const { storage } = getEnv(self);
    const getOtherEntries = clientUuid =>
      self.storedEntries.filter(entry => entry.clientUuid !== clientUuid);
    let lastSequenceNumber = 0;

    return {
      load: flow(function* () {
        const keys = (yield storage.getAllKeys()).filter(key => key.startsWith(QUEUE_PREFIX));
        const batches = yield Promise.all(
          chunk(keys, READ_BATCH_SIZE).map(batch => storage.getMany(batch)),
        );
        const texts = Object.assign({}, ...batches);
        const entries = keys.map(key => parseRecord(texts[key], QUEUE_ENTRY_FORMAT));
        self.storedEntries = sortBy(entries.filter(Boolean), 'sequenceNumber');
        self.unreadableCount = keys.length - self.storedEntries.length;
        lastSequenceNumber = self.storedEntries.at(-1)?.sequenceNumber ?? 0;
      }),

      takeSequenceNumber() {
        lastSequenceNumber += 1;
        return lastSequenceNumber;
      },

      /** Adds or replaces an entry. Throws `storage_failed` and changes nothing if it cannot. */
      saveEntry: flow(function* (entry) {
        try {
          yield writeRecord(storage, QUEUE_PREFIX + entry.clientUuid, QUEUE_ENTRY_FORMAT, entry);
        } catch (error) {
          throw toStorageError(error);
        }
        self.storedEntries = sortBy(
          [...getOtherEntries(entry.clientUuid), entry],
          'sequenceNumber',
        );
      }),

      /** `onDeleted` runs in the same MobX action, so observers never see a state in between. */
      deleteEntry: flow(function* (clientUuid, onDeleted) {
        try {
          yield storage.removeItem(QUEUE_PREFIX + clientUuid);
        } catch (error) {
          throw toStorageError(error);
        }
        self.storedEntries = getOtherEntries(clientUuid);
        onDeleted?.();
      }),
    };
  });
