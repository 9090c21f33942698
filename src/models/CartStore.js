import { noop } from 'lodash';
import { flow, getRoot, getSnapshot, types } from 'mobx-state-tree';

import { MAX_LINE_COUNT } from '../constants/limits';
import { ApiError } from '../services/api/ApiError';
import { getFailingLines } from '../utils/errors';
import { isPositiveAmount } from '../utils/money';
import { buildSale } from './buildSale';
import { Cart } from './Cart';
import { buildCartFromOrder, buildCartFromQueueEntry } from './cartSnapshots';

export const CART_VERSION = 1;

/** The cart being entered, the carts on hold, and saving a cart through the queue. */
export const CartStore = types
  .model('CartStore', {
    current: types.optional(Cart, {}),
    held: types.array(Cart),
    /** The result of `buildSale` until all of it is queued. Stored, so that it outlives a kill. */
    unfinishedSale: types.maybeNull(types.frozen()),
  })
  .volatile(() => ({
    /** What a refusal said is in stock. It outranks the cache until the cache is next refreshed. */
    reportedStock: { syncedAt: undefined, qtyByVariantId: {} },
  }))
  .views(self => ({
    get clientUuid() {
      return self.current.clientUuid;
    },
    get isSaving() {
      return Boolean(self.unfinishedSale);
    },

    /** Corrections of sales that are no longer rejected. The server would ignore their changes. */
    get obsoleteCorrections() {
      const { queue, session } = getRoot(self);
      const isObsolete = cart => cart.correctedUuid && !queue.getEntry(cart.correctedUuid)?.error;
      return session.member && !self.isSaving
        ? [self.current, ...self.held].filter(isObsolete)
        : [];
    },

    /** Returns how many units of a variant may be sold; Infinity when stock does not limit it. */
    getAvailableQty(productId, variantId) {
      const { session, stock } = getRoot(self);
      const { syncedAt, qtyByVariantId } = self.reportedStock;
      const reportedQty = syncedAt === stock.syncedAt ? qtyByVariantId[variantId] : undefined;
      const isLimited = stock.isLoaded && !session.store?.allow_negative_stock;
      return reportedQty ?? (isLimited ? stock.getVariantQty(productId, variantId) : Infinity);
    },

    /** Returns the `{variant, availableQty}` of each of an item's variants that exceeds the stock. */
    getShortages(item) {
      // While saving, the queue has already taken this order's units out of the stock.
      const variants = self.isSaving ? [] : item.variants;
      return variants
        .map(variant => ({
          variant,
          availableQty: Math.max(self.getAvailableQty(item.productId, variant.id), 0),
        }))
        .filter(({ variant, availableQty }) => item.quantities[variant.id] > availableQty);
    },

    /** The code of the first reason why the current cart cannot be saved, or null. */
    get problem() {
      const cart = self.current;
      const problems = {
        insufficient_stock: cart.filledItems.some(item => self.getShortages(item).length > 0),
        too_many_lines: cart.lines.length > MAX_LINE_COUNT,
        invalid_discount: !cart.isDiscountValid,
        invalid_payment: cart.paymentAmounts.includes(null),
        walk_in_unpaid: !cart.customer && isPositiveAmount(cart.settlement.owed),
      };
      return Object.keys(problems).find(code => problems[code]) ?? null;
    },
  }))
  .actions(self => {
    function recordRejection(request, error) {
      const failingLines = getFailingLines(error);
      const quantities = request.lines.map(line => [
        line.variant_id,
        failingLines[line.id]?.available_qty,
      ]);
      const { queue, stock } = getRoot(self);
      self.reportedStock = {
        syncedAt: stock.syncedAt,
        qtyByVariantId: Object.fromEntries(quantities),
      };
      if (queue.getEntry(request.client_uuid)?.error) {
        self.current.correctedUuid = request.client_uuid;
      }
    }

    /** A correction replaces its rejected entry, and keeps that entry's key and time of sale. */
    async function submitOrder(request) {
      const { queue } = getRoot(self);
      const clientUuid = request.client_uuid;
      const entry = queue.getEntry(clientUuid);
      if (!entry?.error) {
        return queue.submitOrder(request);
      }
      await queue.retryEntry(clientUuid, { ...request, sold_at: entry.request.sold_at });
      const rejection = queue.getEntry(clientUuid)?.error;
      if (rejection) {
        throw new ApiError(rejection);
      }
      return { clientUuid, result: queue.getResult(clientUuid) ?? null };
    }

    /** Returns the first error, if any: the order is saved whatever happens to these payments. */
    async function submitDebtPayments(customerId, requests) {
      const outcomes = await Promise.allSettled(
        requests.map(request => getRoot(self).queue.submitDebtPayment(customerId, request)),
      );
      return outcomes.find(outcome => outcome.status === 'rejected')?.reason;
    }

    /** Every request of `sale` has its key, so submitting it again records nothing twice. */
    const submitSale = flow(function* (sale) {
      const { order, debtPayments } = sale;
      const cart = self.current;
      self.unfinishedSale = sale;
      cart.freezeCustomer(cart.customer);
      try {
        const submission = yield submitOrder(order);
        const debtPaymentError = yield submitDebtPayments(order.customer_id, debtPayments);
        self.clear();
        return { ...submission, debtPaymentError };
      } catch (error) {
        recordRejection(order, error);
        cart.freezeCustomer(null);
        throw error;
      } finally {
        self.unfinishedSale = null;
      }
    });

    /** Makes `snapshot` the current cart. A cart with items is put on hold, never overwritten. */
    function openCart(snapshot) {
      if (!self.current.isEmpty) {
        const heldAt = getRoot(self).session.getServerTime();
        self.held.unshift({ ...getSnapshot(self.current), heldAt });
      }
      self.current = Cart.create(snapshot);
    }

    const findHeld = clientUuid => self.held.find(cart => cart.clientUuid === clientUuid);

    return {
      clear() {
        self.current = Cart.create();
      },

      hold: () => openCart({}),

      resume(clientUuid) {
        const snapshot = getSnapshot(findHeld(clientUuid));
        self.discardHeld(clientUuid);
        openCart({ ...snapshot, heldAt: null });
      },

      discardHeld(clientUuid) {
        self.held.remove(findHeld(clientUuid));
      },

      /** Starts a cart from a past order; see `buildCartFromOrder`. */
      loadOrder(order, { isCopy = false } = {}) {
        openCart(buildCartFromOrder(getRoot(self).catalog, order, { isCopy }));
      },

      /** Opens a rejected sale for correction, in its own store. The entry stays in the queue. */
      loadQueueEntry(entry) {
        const { catalog, session } = getRoot(self);
        const isCorrection = cart => cart.correctedUuid === entry.clientUuid;
        const heldCorrection = self.held.find(isCorrection);
        session.selectStore(entry.storeId);
        if (heldCorrection) {
          self.resume(heldCorrection.clientUuid);
        } else if (!isCorrection(self.current)) {
          openCart(buildCartFromQueueEntry(catalog, entry));
        }
      },

      /**
       * Queues the current cart, then starts an empty one. Resolves with `{clientUuid, result,
       * settlement, debtPaymentError}`. Throws an ApiError and keeps the cart if the order is
       * rejected or cannot be stored.
       */
      async save() {
        const { session } = getRoot(self);
        const { settlement } = self.current;
        const sale = buildSale(self.current, session.storeId, session.getServerTime());
        return { ...(await submitSale(sale)), settlement };
      },

      /** Completes a save that a kill or the end of the session interrupted. */
      recoverInterruptedSave() {
        if (self.unfinishedSale) {
          // After a rejection the cart stays open, as it does at checkout.
          submitSale(self.unfinishedSale).catch(noop);
        } else if (getRoot(self).queue.getEntry(self.clientUuid)) {
          // The queue's write reached the disk, and the write of `unfinishedSale` did not.
          self.clear();
        }
      },

      discardObsoleteCorrections() {
        self.obsoleteCorrections.forEach(cart =>
          cart === self.current ? self.clear() : self.held.remove(cart),
        );
      },
    };
  });
