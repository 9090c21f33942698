const { Shop } = require('../../e2e/support');
const { stateScene } = require('./support');

// What the owner of a new business sees.
for (const [name, routeName] of Object.entries({
  products: 'Products',
  reports: 'Reports',
  customers: 'Customers',
  collection: 'Collection',
  cash: 'CashJournal',
})) {
  stateScene(
    name,
    async ({ app, publicApi }) => {
      const shop = await Shop.create(publicApi);
      await app.signIn(shop.owner);
      await app.open(routeName);
    },
    { role: null },
  );
}
