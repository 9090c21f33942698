export const KIND_ICONS = {
  products: 'hanger',
  customers: 'account-group-outline',
  orders: 'receipt-text-outline',
  cash_journal: 'cash-multiple',
  expenses: 'wallet-outline',
};

/** The other kinds are exported as they stand now. */
export const DATED_KINDS = ['orders', 'cash_journal', 'expenses'];
