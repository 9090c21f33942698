import { noop } from 'lodash';
import { flow, getRoot } from 'mobx-state-tree';

import { ApiError } from '../services/api/ApiError';
import { waitAtMost } from '../utils/scheduling';
import { createQueueEntry, summarizeRequest } from './queueEntry';
import { QueueSender } from './QueueSender';

const SUBMIT_TIMEOUT_MS = 2500;

/** Sales, debt payments and new customers: stored first, then sent in order. */
export const QueueStore = QueueSender.named('QueueStore')
  .views(self => ({
    canSubmit(entry) {
      const { session } = getRoot(self);
      return session.isOwner || entry.memberId === session.member?.id;
    },
  }))
  .actions(self => {
    const getSession = () => getRoot(self).session;
    // Any other entry is already being sent, and must not be written again after its deletion.
    const isStalled = entry => entry.error !== null || entry.memberId !== getSession().member.id;
    const submissionsByUuid = new Map();

    const storeAndSend = flow(function* (fields) {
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

    /** A second tap shares the first one's outcome. */
    function submit(fields) {
      const { clientUuid } = fields;
      if (!submissionsByUuid.has(clientUuid)) {
        const submission = storeAndSend(fields).finally(() => submissionsByUuid.delete(clientUuid));
        submissionsByUuid.set(clientUuid, submission);
      }
      return submissionsByUuid.get(clientUuid);
    }

    async function requeueEntry(entry, request = entry.request) {
      if (entry.error && !entry.isReported) {
        await self.reportEntry(entry).catch(noop);
      }
      await self.saveEntry({
        ...entry,
        ...summarizeRequest(entry.kind, request),
        request,
        memberId: getSession().member.id,
        status: 'waiting',
        error: null,
      });
    }

    return {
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
      async retryEntry(clientUuid, correctedRequest) {
        const entry = self.getEntry(clientUuid);
        if (isStalled(entry)) {
          await requeueEntry(entry, (entry.error && correctedRequest) ?? entry.request);
        }
        await waitAtMost(self.send(), SUBMIT_TIMEOUT_MS);
      },

      /** `retryEntry` for every entry that the signed-in member may submit, in their order. */
      async retryAllEntries() {
        for (const entry of self.entries.filter(self.canSubmit).filter(isStalled)) {
          await requeueEntry(entry);
        }
        await waitAtMost(self.send(), SUBMIT_TIMEOUT_MS);
      },

      /** Deletes a rejected entry, once the audit log has it. */
      discardEntry: flow(function* (clientUuid) {
        const entry = self.getEntry(clientUuid);
        if (!entry.isReported) {
          yield self.reportEntry(entry);
        }
        yield self.deleteEntry(clientUuid);
      }),
    };
  });
