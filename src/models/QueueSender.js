import { pick, takeRight } from 'lodash';
import { observable } from 'mobx';
import { getEnv, getRoot } from 'mobx-state-tree';

import { reportRejectedEntry, sendQueueEntry } from '../services/api/queuedWrites';
import { omitCosts } from '../utils/costs';
import { createSerialTask, getBackoffDelay } from '../utils/scheduling';
import { QueueStorage } from './QueueStorage';

const MAX_ACCEPTANCE_COUNT = 500;

/** The part of the queue that sends stored entries in order and records the server's answers. */
export const QueueSender = QueueStorage.named('QueueSender')
  .volatile(() => ({
    /** `{entry, result, index}` for the latest entries that the server accepted in this run. */
    acceptances: [],
    acceptanceCount: 0,
    /** The entries whose screen still waits for the answer, and will show a rejection itself. */
    awaitedUuids: observable.set(),
  }))
  .views(self => ({
    get unawaitedEntries() {
      return self.entries.filter(entry => !self.awaitedUuids.has(entry.clientUuid));
    },
    get waitingCount() {
      return self.unawaitedEntries.filter(entry => entry.status === 'waiting').length;
    },
    get rejectedCount() {
      return self.unawaitedEntries.length - self.waitingCount;
    },

    getResult: clientUuid =>
      self.acceptances.find(({ entry }) => entry.clientUuid === clientUuid)?.result,

    /** Returns the entries missing from a cache that includes the first `acceptanceCount`. */
    getPendingEntries(acceptanceCount) {
      const businessId = getRoot(self).session.business?.id;
      const acceptedEntries = self.acceptances
        .filter(({ entry, index }) => index >= acceptanceCount && entry.businessId === businessId)
        .map(({ entry }) => entry);
      return [...acceptedEntries, ...self.entries.filter(entry => entry.status === 'waiting')];
    },
  }))
  .actions(self => {
    const { client } = getEnv(self);
    let failureCount = 0;
    let retryTimer;
    let isStopped = false;

    async function sendEntry(entry) {
      let result;
      try {
        result = await sendQueueEntry(client, entry);
      } catch (error) {
        if (error.isTransient) {
          throw error;
        }
        const rejection = pick(error, 'code', 'status', 'details');
        await self.saveEntry({ ...entry, status: 'rejected', error: rejection, isReported: false });
        return;
      }
      await self.deleteEntry(entry.clientUuid, () => self.recordAcceptance(entry, result));
    }

    async function sendOwnEntries() {
      const findNextEntry = () => self.ownEntries.find(entry => entry.status === 'waiting');
      for (let entry = findNextEntry(); entry && !isStopped; entry = findNextEntry()) {
        await sendEntry(entry);
      }
      const unreportedEntries = self.ownEntries.filter(
        entry => entry.error && !entry.isReported && !self.awaitedUuids.has(entry.clientUuid),
      );
      await Promise.all(unreportedEntries.map(entry => self.reportEntry(entry)));
    }

    /** A transient failure stops the run, which keeps the order, and schedules the next one. */
    async function sendWithBackoff() {
      const { acceptanceCount } = self;
      clearTimeout(retryTimer);
      try {
        await sendOwnEntries();
        failureCount = 0;
      } catch (error) {
        if (error.code !== 'offline' && !isStopped) {
          retryTimer = setTimeout(self.send, getBackoffDelay(failureCount));
          failureCount += 1;
        }
      }
      if (self.acceptanceCount > acceptanceCount && !isStopped) {
        getRoot(self).refreshAfterWrite();
      }
    }

    return {
      /** Sends the signed-in member's waiting entries. Never throws. */
      send: createSerialTask(sendWithBackoff),

      start() {
        isStopped = false;
        return self.load();
      },

      stop() {
        isStopped = true;
        clearTimeout(retryTimer);
      },

      /** Throws only a transient failure. A report that the server refuses is tried on each run. */
      async reportEntry(entry) {
        // Lost access to the store may be the cause, and would get the report refused as well.
        const storeId = getRoot(self).session.getStore(entry.storeId)?.id;
        try {
          await reportRejectedEntry(client, entry, storeId);
        } catch (error) {
          if (error.isTransient) {
            throw error;
          }
          return;
        }
        if (self.getEntry(entry.clientUuid) === entry) {
          await self.saveEntry({ ...entry, isReported: true });
        }
      },

      recordAcceptance(entry, result) {
        const acceptance = { entry, result: omitCosts(result), index: self.acceptanceCount };
        self.acceptances = takeRight([...self.acceptances, acceptance], MAX_ACCEPTANCE_COUNT);
        self.acceptanceCount += 1;
        if (entry.kind === 'order') {
          getRoot(self).todayOrders.saveOrder(result);
        }
      },
    };
  });
