import { flow, getRoot, getSnapshot, types } from 'mobx-state-tree';

import { MAX_LINE_COUNT } from '../constants/limits';
import { ApiError } from '../services/api/ApiError';
import { getFailingLines } from '../utils/errors';
import { createUuid } from '../utils/ids';
import { isPositiveAmount } from '../utils/money';
import { Cart } from './Cart';
import { buildCartFromOrder, buildCartFromQueueEntry } from './cartSnapshots';

export const CART_VERSION = 1;

function buildOrderRequest(cart, storeId) {
  return {
    client_uuid: cart.correctedUuid ?? cart.clientUuid,
    store_id: storeId,
    customer_id: cart.customer?.id,
    tier: cart.tier,
    lines: cart.lines.map(line => ({ id: createUuid(), ...line })),
    discount: cart.appliedDiscount,
    payments: cart.settlement.orderPayments.map(({ amount, method }) => ({ amount, method })),
    note: cart.note.trim(),
  };
}

/** The cart being entered, the carts on hold, and saving a cart through the queue. */
export const CartStore = types
  .model('CartStore', {
    current: types.optional(Cart, {}),
    held: types.array(Cart),
  })
  .volatile(() => ({
    isSaving: false,
    /** What a refusal said is in stock. It outranks the cache until the cache is next refreshed. */
    reportedStock: { syncedAt: undefined, qtyByVariantId: {} },
  }))
  .views(self => ({
    get clientUuid() {
      return self.current.clientUuid;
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
      self.reportedStock = {
        syncedAt: getRoot(self).stock.syncedAt,
        qtyByVariantId: Object.fromEntries(quantities),
      };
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
    async function submitDebtPayments(request, debtPayments) {
      const outcomes = await Promise.allSettled(
        debtPayments.map(({ clientUuid, amount, method }) =>
          getRoot(self).queue.submitDebtPayment(request.customer_id, {
            client_uuid: clientUuid,
            store_id: request.store_id,
            amount,
            method,
          }),
        ),
      );
      return outcomes.find(outcome => outcome.status === 'rejected')?.reason;
    }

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
      save: flow(function* () {
        const cart = self.current;
        const { settlement } = cart;
        const request = buildOrderRequest(cart, getRoot(self).session.storeId);
        self.isSaving = true;
        cart.freezeCustomer(cart.customer);
        try {
          const submission = yield submitOrder(request);
          const debtPaymentError = yield submitDebtPayments(request, settlement.debtPayments);
          self.clear();
          return { ...submission, settlement, debtPaymentError };
        } catch (error) {
          recordRejection(request, error);
          cart.freezeCustomer(null);
          throw error;
        } finally {
          self.isSaving = false;
        }
      }),
    };
  });
