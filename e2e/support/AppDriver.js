const { expect } = require('@playwright/test');

const TAB_NAMES = ['Sell', 'Products', 'Reports', 'More'];

/** Operates the browser preview of the app. It works in every language. */
class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Starts the app, or restarts it with what it has stored on the device. */
  async launch() {
    const { PREVIEW_URL, SERVER_URL } = process.env;
    await this.page.goto(`${PREVIEW_URL}/dev/index.html?production&server=${SERVER_URL}`);
  }

  /** Starts the app and signs in through the screen. Ends on the Sell tab. */
  async signIn({ login, password }) {
    await this.launch();
    await this.getByTestId('sign-in-login').fill(login);
    await this.getByTestId('sign-in-password').fill(password);
    await this.getByTestId('sign-in-submit').click();
    await expect(this.getByTestId('tab-Sell')).toBeVisible();
  }

  /** Taps a tab, or navigates straight to any other route. */
  async open(routeName, params) {
    if (TAB_NAMES.includes(routeName)) {
      await this.getByTestId(`tab-${routeName}`).click();
      return;
    }
    await this.page.waitForFunction(() => window.navigationRef?.isReady());
    await this.page.evaluate(
      route => window.navigationRef.navigate(route.routeName, route.params),
      { routeName, params },
    );
  }

  // Screens lower in the stack stay in the DOM, so these locators match visible elements only.

  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByLabel(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** `name` matches any part of the button's accessible name. */
  getButton(name) {
    return this.page.getByRole('button', { name });
  }

  /** Taps `locator` and answers the photo or document picker that opens. */
  async chooseFile(locator, file) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await locator.click();
    await (await chooserPromise).setFiles(file);
  }

  async denyPhotoAccess() {
    await this.page.evaluate(() => (window.deviceSettings.isPhotoAccessDenied = true));
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** Waits for a print job and returns the latest `{html, jobName}`. */
  readPrinted() {
    return this.readLatestOutput('printed');
  }

  /** Waits for a share and returns the latest `{fileName, html | base64}` or `{message}`. */
  readShared() {
    return this.readLatestOutput('shared');
  }

  async readLatestOutput(kind) {
    const handle = await this.page.waitForFunction(key => window.deviceOutput[key].at(-1), kind);
    return handle.jsonValue();
  }

  /** Returns the number of taps that `performSteps` makes. `fill` types without a tap. */
  async countTaps(performSteps) {
    const counter = await this.page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
      return state;
    });
    await performSteps();
    return counter.evaluate(state => state.tapCount);
  }
}

module.exports = { AppDriver };
