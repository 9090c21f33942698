const { DEMO_ACCOUNTS } = require('../dev/demo/core/accounts');
const { loadDemoShop } = require('../dev/demo/core/loadDemoShop');
const { expect, test } = require('./support');

test('the demo shop of `npm run dev` loads and opens on its newest style', async ({ app }) => {
  test.slow();
  await loadDemoShop(process.env.SERVER_URL);

  await app.signIn(DEMO_ACCOUNTS.owner);

  await expect(app.getByText('Wrap Dress')).toBeVisible();
});
