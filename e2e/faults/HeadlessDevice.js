const { noop } = require('lodash');
const { createRootStore } = require('../../src/models/createRootStore');
const { startRootStore } = require('../../src/models/startRootStore');
const { createMemoryStorage } = require('../../src/testing/memoryStorage');

const FOREGROUND_APP_STATE = { addEventListener: () => ({ remove: noop }) };

/** Gives an app access to `storage` until it is killed, after which nothing that it does lands. */
function connectStorage(storage, isKilled) {
  return new Proxy(storage, {
    get: (target, name) => (isKilled() ? () => new Promise(noop) : target[name]),
  });
}

/** The app's real stores and API client without screens or live updates, on one device's storage. */
class HeadlessDevice {
  constructor(serverAddress) {
    this.serverAddress = serverAddress;
    this.storage = createMemoryStorage();
    this.kill = noop;
  }

  /** Kills the running app, if any, wherever it is in its work, and starts a new one. */
  async restart({ isOnline = true } = {}) {
    this.kill();
    let isKilled = false;
    const deviceAdapters = {
      storage: connectStorage(this.storage, () => isKilled),
      connectivity: {
        subscribe(listener) {
          listener(isOnline);
          return noop;
        },
      },
      system: { getLanguageTag: () => 'en-US' },
      server: { defaultAddress: this.serverAddress },
      imageCache: { preload: noop },
    };
    this.stores = createRootStore({ deviceAdapters, openSocket: () => ({ close: noop }) });
    const stop = await startRootStore(this.stores, FOREGROUND_APP_STATE);
    this.kill = () => {
      isKilled = true;
      stop();
    };
  }

  async signIn({ login, password }) {
    await this.stores.session.signIn({ login_identifier: login, password });
    await this.stores.synchronize();
  }
}

module.exports = { HeadlessDevice };
