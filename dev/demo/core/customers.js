/** Most frequent buyers first within each tier. */
const CUSTOMER_ROWS = [
  ['Maya Boutique', 'wholesale', 'Collects on Fridays'],
  ['Northside Outfitters', 'wholesale'],
  ['Linh Fashion', 'wholesale', 'Prefers full size runs'],
  ['Thread & Needle', 'wholesale'],
  ['Harbour Street Kids', 'wholesale'],
  ['Okafor & Sons', 'wholesale', 'Deliver to the back entrance'],
  ['Studio Juniper', 'wholesale'],
  ['Golden Lotus Trading', 'wholesale'],
  ['Sofia Marin', 'retail'],
  ['Daniel Park', 'retail'],
  ['Priya Nair', 'retail'],
  ['Tom Becker', 'retail'],
];

async function createCustomers(api) {
  const customers = [];
  for (const [index, [name, tier, note]] of CUSTOMER_ROWS.entries()) {
    const phone = `+1 202 555 ${String(110 + index).padStart(4, '0')}`;
    customers.push(await api.post('/customers', { name, tier, note, phone }));
  }
  return customers;
}

module.exports = { createCustomers };
