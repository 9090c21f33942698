/** The tiles of the More tab. A member sees those whose route they have. */
export const MENU_SECTIONS = [
  {
    key: 'money',
    tiles: [
      { routeName: 'Customers', icon: 'account-group-outline' },
      { routeName: 'Orders', icon: 'receipt-text-outline' },
      { routeName: 'Collection', icon: 'hand-coin-outline' },
      { routeName: 'CashJournal', icon: 'book-open-outline' },
      { routeName: 'Expenses', icon: 'wallet-outline' },
      { routeName: 'DayClose', icon: 'cash-register' },
    ],
  },
  {
    key: 'stock',
    tiles: [
      { routeName: 'Purchases', icon: 'truck-outline' },
      { routeName: 'Restock', icon: 'package-variant' },
      { routeName: 'Transfers', icon: 'swap-horizontal' },
      { routeName: 'Stocktakes', icon: 'clipboard-check-outline' },
      { routeName: 'Suppliers', icon: 'warehouse' },
      { routeName: 'Stores', icon: 'storefront-outline' },
    ],
  },
  {
    key: 'data',
    tiles: [
      { routeName: 'Import', icon: 'tray-arrow-down' },
      { routeName: 'Export', icon: 'tray-arrow-up' },
      { routeName: 'AuditLog', icon: 'history' },
    ],
  },
];
