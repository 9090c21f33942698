const fs = require('node:fs/promises');
const path = require('node:path');
const { expect, test: endToEndTest } = require('../../../e2e/support');
const { DEMO_ACCOUNTS, signIn } = require('../../demo/core/accounts');
const { createApiClient } = require('../../stack/apiClient');
const { BUILD_DIRECTORY } = require('../../stack/paths');
const { NetworkControl } = require('./NetworkControl');
const { createTranslator } = require('./translator');

const FRAME_INTERVAL_MS = 300;
// A skeleton or spinner never stops moving, so the wait for two equal frames is bounded.
const MAX_FRAME_COUNT = 6;

const test = endToEndTest.extend({
  network: ({ page }, use) => use(new NetworkControl(page)),
  t: ({ locale }, use) => use(createTranslator(locale.split('-')[0])),
  demo: [
    async ({}, use) => {
      const api = await signIn(createApiClient(process.env.SERVER_URL), DEMO_ACCOUNTS.owner);
      const { stores } = await api.get('/me');
      await use({ api, stores, store: stores[0], accounts: DEMO_ACCOUNTS });
    },
    { scope: 'worker' },
  ],
});

async function captureSettledFrame(page, network) {
  // A pointer left over a control would show a hover state that a phone does not have.
  await page.mouse.move(0, 0);
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    await network.waitUntilIdle();
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

function defineScene({ name, tag, role = 'owner' }, arrangeScene) {
  test(name, { tag }, async ({ app, page, network, t, demo, publicApi, photo }, testInfo) => {
    if (role) {
      await Promise.all([
        page.waitForResponse(/\/sync\/products/),
        app.signIn(DEMO_ACCOUNTS[role]),
      ]);
      await network.waitUntilIdle();
    }
    await arrangeScene({ app, page, network, t, demo, publicApi, photo });

    const featureName = path.basename(testInfo.titlePath[0], '.js');
    const directory = path.join(BUILD_DIRECTORY, 'screenshots', testInfo.project.name);
    await fs.mkdir(directory, { recursive: true });
    await fs.writeFile(
      path.join(directory, `${featureName}-${name}.png`),
      await captureSettledFrame(page, network),
    );
  });
}

/**
 * Defines a screenshot that is taken in every variant. `options.role` is the demo account that is
 * signed in first: 'owner' by default, 'manager', 'clerk', or null to leave the app unlaunched.
 */
function scene(name, arrangeScene, options) {
  defineScene({ ...options, name, tag: '@filled' }, arrangeScene);
}

/** Defines a screenshot of a loading, empty, error or other state, taken on the phone only. */
function stateScene(name, arrangeScene, options) {
  defineScene({ ...options, name, tag: '@state' }, arrangeScene);
}

module.exports = { expect, scene, stateScene };
