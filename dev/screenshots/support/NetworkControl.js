const { expect } = require('@playwright/test');

/** Forces the loading and error states of a screen, and tells when its requests have ended. */
class NetworkControl {
  constructor(page) {
    this.page = page;
    this.pendingRequests = new Set();
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  /** Requests whose path starts with `pathPrefix` get no answer. */
  stall(pathPrefix) {
    return this.intercept(pathPrefix, route => this.pendingRequests.delete(route.request()));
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
    await expect.poll(() => [...this.pendingRequests].map(request => request.url())).toEqual([]);
  }
}

module.exports = { NetworkControl };
