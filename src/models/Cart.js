import { omitBy, sumBy } from 'lodash';
import { getRoot, types } from 'mobx-state-tree';

import { PAYMENT_METHODS, TIERS } from '../constants/domain';
import { createUuid } from '../utils/ids';
import {
  addAmounts,
  compareAmounts,
  isPositiveAmount,
  maxAmount,
  multiplyAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '../utils/money';
import { calculateOrderTotals, settlePayments } from '../utils/orderTotals';
import { getTierPrice } from '../utils/prices';

/** An AmountField's value: a decimal string, '' when blank, or null when the text is invalid. */
const TypedAmount = types.optional(types.maybeNull(types.string), '');

/** One product in a cart. */
const CartItem = types
  .model('CartItem', {
    productId: types.string,
    /** The price that the clerk set, or null to follow the cart's tier. */
    customPrice: types.maybeNull(types.string),
    /** Positive quantities by variant ID. */
    quantities: types.frozen({}),
  })
  .views(self => ({
    get product() {
      return getRoot(self).catalog.getProduct(self.productId);
    },
    get variants() {
      return self.product?.variants.filter(variant => self.quantities[variant.id]) ?? [];
    },
    get unitCount() {
      return sumBy(self.variants, variant => self.quantities[variant.id]);
    },
  }));

const CartPayment = types.model('CartPayment', {
  /** The key of the debt payment, if part of this payment goes to earlier debt. */
  clientUuid: types.optional(types.string, createUuid),
  method: types.optional(types.enumeration(PAYMENT_METHODS), 'cash'),
  typedAmount: TypedAmount,
  /** The first automatic payment covers whatever the typed ones leave of the total. */
  isAutomatic: true,
});

/** An order that is being entered or is on hold. */
export const Cart = types
  .model('Cart', {
    clientUuid: types.optional(types.string, createUuid),
    /** The `client_uuid` of the rejected queue entry that this cart corrects. */
    correctedUuid: types.maybeNull(types.string),
    customerId: types.maybeNull(types.string),
    tier: types.optional(types.enumeration(TIERS), 'retail'),
    items: types.array(CartItem),
    discount: TypedAmount,
    payments: types.optional(types.array(CartPayment), () => [{}]),
    appliesExcessToDebt: false,
    note: '',
    heldAt: types.maybeNull(types.string),
  })
  .volatile(() => ({
    /** Set while saving, when the queue already counts this order in the customer's balance. */
    frozenCustomer: null,
  }))
  .views(self => ({
    get customer() {
      return self.frozenCustomer ?? getRoot(self).customers.getCustomer(self.customerId);
    },
    get filledItems() {
      return self.items.filter(item => item.unitCount > 0);
    },
    get isEmpty() {
      return self.filledItems.length === 0;
    },
    get quantities() {
      return Object.assign({}, ...self.items.map(item => item.quantities));
    },

    findItem: productId => self.items.find(item => item.productId === productId),
    getPrice: product => self.findItem(product.id)?.customPrice ?? getTierPrice(product, self.tier),
    getItemAmount: item => multiplyAmount(self.getPrice(item.product), item.unitCount),

    /** The lines of `POST /orders`, without their IDs. */
    get lines() {
      return self.filledItems.flatMap(item => {
        const unitPrice = self.getPrice(item.product);
        return item.variants.map(({ id }) => ({
          variant_id: id,
          qty: item.quantities[id],
          unit_price: unitPrice,
        }));
      });
    },
    get isDiscountValid() {
      const { subtotal } = calculateOrderTotals(self.lines);
      return self.discount !== null && compareAmounts(self.discount || 0, subtotal) <= 0;
    },
    get appliedDiscount() {
      return (self.isDiscountValid && self.discount) || ZERO_AMOUNT;
    },
    get totals() {
      return calculateOrderTotals(self.lines, self.appliedDiscount);
    },

    /** The value of each payment's field. */
    get paymentAmounts() {
      const typedPayments = self.payments.filter(payment => !payment.isAutomatic);
      const typedTotal = sumAmounts(typedPayments.map(payment => payment.typedAmount || 0));
      const remainder = maxAmount(subtractAmounts(self.totals.total, typedTotal), 0);
      const firstAutomatic = self.payments.find(payment => payment.isAutomatic);
      return self.payments.map(payment => {
        if (!payment.isAutomatic) {
          return payment.typedAmount;
        }
        return payment === firstAutomatic ? remainder : '';
      });
    },
    get previousBalance() {
      return self.customer?.balance ?? ZERO_AMOUNT;
    },
    get settlement() {
      return settlePayments({
        total: self.totals.total,
        payments: self.payments.map(({ clientUuid, method }, index) => ({
          clientUuid,
          method,
          amount: self.paymentAmounts[index] || ZERO_AMOUNT,
        })),
        debtLimit: self.appliesExcessToDebt ? self.previousBalance : ZERO_AMOUNT,
      });
    },
    get newBalance() {
      const { owed, debtPaid } = self.settlement;
      return subtractAmounts(addAmounts(self.previousBalance, owed), debtPaid);
    },
    /** How far this order takes the customer past their credit limit, or null if it does not. */
    get creditExcess() {
      const creditLimit = self.customer?.credit_limit;
      if (!creditLimit || !isPositiveAmount(self.settlement.owed)) {
        return null;
      }
      const excess = subtractAmounts(self.newBalance, creditLimit);
      return isPositiveAmount(excess) ? excess : null;
    },
  }))
  .actions(self => {
    function getOrAddItem(productId) {
      if (!self.findItem(productId)) {
        self.items.push({ productId });
      }
      return self.findItem(productId);
    }

    return {
      /** `changes` maps variant IDs of the product to their new quantities; 0 removes one. */
      setQuantities(productId, changes) {
        const item = getOrAddItem(productId);
        item.quantities = omitBy({ ...item.quantities, ...changes }, qty => !qty);
      },
      setPrice(productId, price) {
        getOrAddItem(productId).customPrice = price;
      },
      removeProduct(productId) {
        self.items.remove(self.findItem(productId));
      },

      /** Takes the customer's tier. A wholesale customer starts unpaid; null is a walk-in. */
      setCustomer(customer) {
        self.customerId = customer?.id ?? null;
        self.tier = customer?.tier ?? 'retail';
        self.payments = [{ method: self.payments[0].method, isAutomatic: self.tier === 'retail' }];
        self.appliesExcessToDebt = false;
      },
      setTier(tier) {
        self.tier = tier;
      },
      setDiscount(discount) {
        self.discount = discount;
      },
      setNote(note) {
        self.note = note;
      },

      setPaymentMethod(index, method) {
        self.payments[index].method = method;
      },
      setPaymentAmount(index, typedAmount) {
        Object.assign(self.payments[index], { typedAmount, isAutomatic: false });
      },
      payInFull() {
        self.payments[self.payments.length - 1].isAutomatic = true;
      },
      addPayment() {
        const isUnused = method => self.payments.every(payment => payment.method !== method);
        self.payments.push({ method: PAYMENT_METHODS.find(isUnused) });
      },
      removePayment(index) {
        self.payments.splice(index, 1);
      },
      setAppliesExcessToDebt(appliesExcessToDebt) {
        self.appliesExcessToDebt = appliesExcessToDebt;
      },

      freezeCustomer(customer) {
        self.frozenCustomer = customer;
      },
    };
  });
