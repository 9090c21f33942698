const { format, subDays } = require('date-fns');

/** Old debts from the paper book, which fill the oldest period of the ageing report. */
const OPENING_BALANCES = [
  { name: 'Okafor & Sons', amount: '640.00', daysAgo: 95 },
  { name: 'Maya Boutique', amount: '180.00', daysAgo: 70 },
];

const CREDIT_LIMITS = [
  { name: 'Golden Lotus Trading', amount: '1500.00' },
  { name: 'Northside Outfitters', amount: '8000.00' },
];

module.exports = async function loadDebts({ api, customers }) {
  const getCustomerPath = name =>
    `/customers/${customers.find(customer => customer.name === name).id}`;

  for (const { name, amount, daysAgo } of OPENING_BALANCES) {
    await api.patch(getCustomerPath(name), {
      opening_balance: amount,
      opening_balance_date: format(subDays(new Date(), daysAgo), 'yyyy-MM-dd'),
    });
  }
  for (const { name, amount } of CREDIT_LIMITS) {
    await api.patch(getCustomerPath(name), { credit_limit: amount });
  }
};
