const { defineConfig } = require('@playwright/test');
const { BROWSER_OPTIONS, VIEWPORTS } = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 30000 },
  use: { ...BROWSER_OPTIONS, timezoneId: 'UTC', screenshot: 'only-on-failure' },
  projects: [
    { name: 'phone' },
    { name: 'tablet', testDir: 'e2e/acceptance', use: { viewport: VIEWPORTS.tablet } },
  ],
});
