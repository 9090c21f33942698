import { sortBy } from 'lodash';
import { getEnv, getRoot } from 'mobx-state-tree';

import { listCustomerChanges } from '../services/api/sync';
import { addAmounts, maxAmount, toAmount, ZERO_AMOUNT } from '../utils/money';
import { normalizeSearchText } from '../utils/text';
import { createCachedCollection } from './createCachedCollection';
import { getBalanceChange } from './queueEntry';

function toCustomer({ opening_balance: openingBalance = 0, ...request }) {
  return { note: '', ...request, balance: toAmount(openingBalance) };
}

function getSearchText({ name, phone = '' }) {
  return normalizeSearchText([name, phone, phone?.replace(/\D/g, '')].join(' '));
}

/** The business's customers, with the customers, sales and payments still on this device. */
export const CustomerStore = createCachedCollection('CustomerStore', {
  version: 1,
  isValidItem: ({ id, name, balance }) =>
    [id, name, balance].every(value => typeof value === 'string'),
  fetchChanges: (self, cursor) => listCustomerChanges(getEnv(self).client, cursor),
}).views(self => ({
  /** Only the customers that pending entries add or change. */
  get pendingCustomersById() {
    const customersById = {};
    self.pendingEntries.forEach(entry => {
      const { customerId } = entry;
      const customer = customersById[customerId] ?? self.itemsById[customerId];
      if (entry.kind === 'customer') {
        customersById[customerId] = customer ?? toCustomer(entry.request);
      } else if (customer) {
        const balance = addAmounts(customer.balance, getBalanceChange(entry));
        customersById[customerId] = { ...customer, balance: maxAmount(balance, ZERO_AMOUNT) };
      }
    });
    return customersById;
  },

  get searchIndex() {
    const customers = Object.values({ ...self.itemsById, ...self.pendingCustomersById });
    const index = customers.map(customer => ({ customer, searchText: getSearchText(customer) }));
    return sortBy(index, 'searchText');
  },

  /** Sorted by name. */
  get all() {
    return self.searchIndex.map(({ customer }) => customer);
  },

  getCustomer: customerId => self.pendingCustomersById[customerId] ?? self.itemsById[customerId],

  /** Matches `query` against part of a name or phone number. */
  searchCustomers(query) {
    const queryText = normalizeSearchText(query);
    return self.searchIndex
      .filter(({ searchText }) => searchText.includes(queryText))
      .map(({ customer }) => customer);
  },

  getLastPrice: (customerId, productId) =>
    getRoot(self).lastPrices.getLastPrice(customerId, productId),

  loadLastPrices: customerId => getRoot(self).lastPrices.refreshCustomer(customerId),
}));
