import { noop, pick, takeRight } from 'lodash';
import { observable } from 'mobx';
import { flow, getEnv, getRoot } from 'mobx-state-tree';

import { ApiError } from '../services/api/ApiError';
import { reportRejectedEntry, sendQueueEntry } from '../services/api/queuedWrites';
import { omitCosts } from '../utils/costs';
import { createSerialTask, getBackoffDelay, waitAtMost } from '../utils/scheduling';
import { createQueueEntry, summarizeRequest } from './queueEntry';
import { QueueStorage } from './QueueStorage';

export const SUBMIT_TIMEOUT_MS = 2500;

const MAX_ACCEPTANCE_COUNT = 500;

/** Sales, debt payments and new customers: stored first, then sent in order. */
export const QueueStore = QueueStorage.named('QueueStore')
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

    canSubmit(entry) {
      const { session } = getRoot(self);
      return session.isOwner || entry.memberId === session.member?.id;
    },
  }))
  .actions(self => {
    const { client } = getEnv(self);
    const getSession = () => getRoot(self).session;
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

    async function reportEntry(entry) {
      await reportRejectedEntry(client, entry);
      if (self.getEntry(entry.clientUuid) === entry) {
        await self.saveEntry({ ...entry, isReported: true });
      }
    }

    function rethrowIfTransient(error) {
      if (error.isTransient) {
        throw error;
      }
    }

    async function sendOwnEntries() {
      const findNextEntry = () => self.ownEntries.find(entry => entry.status === 'waiting');
      for (let entry = findNextEntry(); entry && !isStopped; entry = findNextEntry()) {
        await sendEntry(entry);
      }
      const unreportedEntries = self.ownEntries.filter(
        entry => entry.error && !entry.isReported && !self.awaitedUuids.has(entry.clientUuid),
      );
      await Promise.all(
        unreportedEntries.map(entry => reportEntry(entry).catch(rethrowIfTransient)),
      );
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

    const submit = flow(function* (fields) {
      const { clientUuid } = fields;
      self.awaitedUuids.add(clientUuid);
      try {
        if (!self.getEntry(clientUuid)) {
          const sequenceNumber = self.takeSequenceNumber();
          yield self.saveEntry(createQueueEntry(getRoot(self), { ...fields, sequenceNumber }));
        }
        yield waitAtMost(self.send(), SUBMIT_TIMEOUT_MS);
        const rejection = self.getEntry(clientUuid)?.error;
        if (rejection) {
          yield self.deleteEntry(clientUuid);
          throw new ApiError(rejection);
        }
        return { clientUuid, result: self.getResult(clientUuid) ?? null };
      } finally {
        self.awaitedUuids.delete(clientUuid);
      }
    });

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

      // Each submit resolves with `{clientUuid, result}`; `result` is null while the entry waits.
      // A rejection within SUBMIT_TIMEOUT_MS is thrown instead, and leaves no entry.
      submitOrder: request =>
        submit({
          kind: 'order',
          clientUuid: request.client_uuid,
          customerId: request.customer_id,
          request: { sold_at: getSession().getServerTime(), ...request },
        }),

      submitDebtPayment: (customerId, request) =>
        submit({
          kind: 'debt_payment',
          clientUuid: request.client_uuid,
          customerId,
          request: { paid_at: getSession().getServerTime(), ...request },
        }),

      submitCustomer: request =>
        submit({ kind: 'customer', clientUuid: request.id, customerId: request.id, request }),

      /**
       * Queues an entry again as the signed-in member's own, which is also how the owner submits
       * another member's. Only a rejected entry may get a corrected `request`: any other may have
       * been committed already.
       */
      retryEntry: flow(function* (clientUuid, correctedRequest) {
        const entry = self.getEntry(clientUuid);
        const request = entry.error && correctedRequest ? correctedRequest : entry.request;
        if (entry.error && !entry.isReported) {
          yield reportEntry(entry).catch(noop);
        }
        yield self.saveEntry({
          ...entry,
          ...summarizeRequest(entry.kind, request),
          request,
          memberId: getSession().member.id,
          status: 'waiting',
          error: null,
        });
        yield waitAtMost(self.send(), SUBMIT_TIMEOUT_MS);
      }),

      /** Deletes a rejected entry, once the audit log has it. */
      discardEntry: flow(function* (clientUuid) {
        const entry = self.getEntry(clientUuid);
        if (!entry.isReported) {
          yield reportEntry(entry).catch(rethrowIfTransient);
        }
        yield self.deleteEntry(clientUuid);
      }),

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
