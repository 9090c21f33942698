const { expect } = require('@playwright/test');

// The app sends some requests only after an earlier one has been answered and stored.
const QUIET_PERIOD_MS = 600;

/** Forces the loading and error states of a screen, and tells when its requests have ended. */
class NetworkControl {
  constructor(page) {
    this.page = page;
    this.pendingRequests = new Set();
    this.lastActivityTime = Date.now();
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.endRequest(request));
    page.on('requestfailed', request => this.endRequest(request));
  }

  endRequest(request) {
    this.pendingRequests.delete(request);
    this.lastActivityTime = Date.now();
  }

  /** Requests whose path starts with `pathPrefix` get no answer. */
  stall(pathPrefix) {
    return this.intercept(pathPrefix, route => this.endRequest(route.request()));
  }

  /** Requests whose path starts with `pathPrefix` get status 503. */
  fail(pathPrefix) {
    const error = { code: 'service_unavailable', message: 'Simulated failure', details: [] };
    return this.respond(pathPrefix, { error }, 503);
  }

  /** Requests whose path starts with `pathPrefix` get the body `json`. */
  respond(pathPrefix, json, status = 200) {
    return this.intercept(pathPrefix, route => route.fulfill({ json, status }));
  }

  intercept(pathPrefix, handleRoute) {
    return this.page.route(
      url => url.href.startsWith(process.env.SERVER_URL + pathPrefix),
      handleRoute,
    );
  }

  async waitUntilIdle() {
    await expect(() => {
      expect([...this.pendingRequests].map(request => request.url())).toEqual([]);
      expect(Date.now() - this.lastActivityTime).toBeGreaterThan(QUIET_PERIOD_MS);
    }).toPass({ intervals: [100], timeout: 30000 });
  }
}

module.exports = { NetworkControl };
