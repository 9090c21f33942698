const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { BROWSER_OPTIONS, VIEWPORTS } = require('../../../e2e/support/browser');
const { BUILD_DIRECTORY } = require('../../stack/paths');

const FILLED_SCENE_VARIANTS = {
  small: { viewport: VIEWPORTS.smallPhone },
  tablet: { viewport: VIEWPORTS.tablet, deviceScaleFactor: 1 },
  portrait: { viewport: VIEWPORTS.tabletPortrait, deviceScaleFactor: 1 },
  dark: { colorScheme: 'dark' },
  zh: { locale: 'zh-CN' },
  vi: { locale: 'vi-VN' },
};

module.exports = defineConfig({
  testDir: '..',
  testMatch: '*.js',
  testIgnore: '**/support/**',
  outputDir: path.join(BUILD_DIRECTORY, 'screenshot-failures'),
  globalSetup: './globalSetup.js',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 30000 },
  use: { ...BROWSER_OPTIONS, deviceScaleFactor: 2, screenshot: 'only-on-failure' },
  projects: [
    { name: 'phone' },
    ...Object.entries(FILLED_SCENE_VARIANTS).map(([name, use]) => ({
      name,
      use,
      grepInvert: /@state/,
    })),
  ],
});
