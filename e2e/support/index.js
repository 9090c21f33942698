const { randomInt } = require('node:crypto');
const { expect, test: baseTest } = require('@playwright/test');
const { renderPhoto } = require('../../dev/demo/core/photos');
const { createApiClient } = require('../../dev/stack/apiClient');
const { AppDriver } = require('./AppDriver');
const { collectConsoleErrors } = require('./consoleErrors');
const { verifyLedgers } = require('./ledgers');
const { readMail } = require('./mail');
const { createCredentials, createPhoneNumber, Shop } = require('./Shop');

const createClientIp = () => `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;

const test = baseTest.extend({
  context: async ({ context }, use) => {
    const errors = collectConsoleErrors(context);
    await use(context);
    expect(errors, 'console errors').toEqual([]);
  },

  app: ({ page }, use) => use(new AppDriver(page)),

  /** The app on a second device. */
  secondApp: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(new AppDriver(await context.newPage()));
    await context.close();
  },

  /** A client without a token. Its own IP address keeps tests out of each other's rate limits. */
  publicApi: ({}, use) =>
    use(createApiClient(process.env.SERVER_URL, { 'X-Forwarded-For': createClientIp() })),

  shop: async ({ publicApi }, use) => use(await Shop.create(publicApi)),

  /** A PNG file for `app.chooseFile` or `api.upload`. */
  photo: async ({}, use) => use(await renderPhoto('tee', 'Coral')),
});

module.exports = {
  createCredentials,
  createPhoneNumber,
  expect,
  readMail,
  Shop,
  test,
  verifyLedgers,
};
