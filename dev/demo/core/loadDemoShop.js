const fs = require('node:fs');
const path = require('node:path');
const { createApiClient } = require('../../stack/apiClient');
const { DEMO_ACCOUNTS, signIn, signUpMember, signUpOwner } = require('./accounts');
const { createCustomers } = require('./customers');
const { createProducts } = require('./products');
const { createRandom } = require('./random');
const { recordSales } = require('./sales');
const { planSales } = require('./salesPlan');
const { addOpeningStock } = require('./stock');

const FEATURE_DIRECTORY = path.join(__dirname, '..');
const RANDOM_SEED = 2042;

async function createBusiness(publicApi, timezone) {
  const { api, business, store } = await signUpOwner(publicApi, DEMO_ACCOUNTS.owner, {
    name: 'Reyes Apparel',
    store_name: 'Stall A',
    currency: 'USD',
    timezone,
  });
  const stall = await api.patch(`/stores/${store.id}`, {
    receipt_header: 'Riverside Market, Hall 2, Stall A14\n+1 202 555 0100',
    receipt_footer: 'Thank you! Exchanges within 7 days with this slip.',
  });
  const highStreet = await api.post('/stores', { name: 'High Street', timezone });
  const manager = await signUpMember(api, DEMO_ACCOUNTS.manager, {
    role: 'manager',
    store_ids: [stall.id, highStreet.id],
  });
  const clerk = await signUpMember(api, DEMO_ACCOUNTS.clerk, {
    role: 'clerk',
    store_ids: [stall.id],
  });
  return {
    api,
    managerApi: manager.api,
    clerkApi: clerk.api,
    business,
    stores: [stall, highStreet],
  };
}

/** Each file of dev/demo exports `async function (shop)`. They run in alphabetical order. */
async function loadFeatureData(shop) {
  const fileNames = fs.readdirSync(FEATURE_DIRECTORY).filter(name => name.endsWith('.js'));
  for (const fileName of fileNames.sort()) {
    await require(path.join(FEATURE_DIRECTORY, fileName))(shop);
  }
}

/** Creates the demo business through the API of the server at `serverUrl`. */
async function loadDemoShop(
  serverUrl,
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
) {
  const shop = await createBusiness(createApiClient(serverUrl), timezone);
  shop.random = createRandom(RANDOM_SEED);
  shop.products = await createProducts(shop.api);
  shop.customers = await createCustomers(shop.api);

  const sales = planSales(shop);
  await addOpeningStock(shop, sales);
  shop.orders = await recordSales(shop, sales);
  await loadFeatureData(shop);
}

async function isDemoShopLoaded(serverUrl) {
  try {
    await signIn(createApiClient(serverUrl), DEMO_ACCOUNTS.owner);
    return true;
  } catch (error) {
    if (error.code === 'invalid_credentials') {
      return false;
    }
    throw error;
  }
}

module.exports = { isDemoShopLoaded, loadDemoShop };
