import { autorun } from 'mobx';

import { i18n } from '../i18n';
import { followConnection } from './effects/followConnection';
import { followLiveUpdates } from './effects/followLiveUpdates';
import { followSession } from './effects/followSession';
import { preloadThumbnails } from './effects/preloadThumbnails';
import { persistSnapshot } from './persistSnapshot';
import { SESSION_VERSION } from './SessionStore';
import { SETTINGS_VERSION } from './SettingsStore';

/**
 * Reads the stored state, which needs no network, marks `root` ready and keeps it synchronized.
 * Resolves with a function that stops all of it. `appState` is React Native's AppState, passed in
 * so that the stores also run in Node, against the real server.
 */
export async function startRootStore(root, appState) {
  // The one read that may fail: without the stored queue, new entries would be sent out of order.
  await root.queue.start();

  const settings = persistSnapshot(root.settings, { key: 'settings', version: SETTINGS_VERSION });
  const session = persistSnapshot(root.session, { key: 'session', version: SESSION_VERSION });
  const disposers = [
    settings.stop,
    session.stop,
    root.queue.stop,
    autorun(() => i18n.changeLanguage(root.settings.language)),
    followConnection(root, appState),
    followLiveUpdates(root),
    preloadThumbnails(root),
  ];
  await Promise.all([settings.restored, session.restored]);

  const sessionData = followSession(root);
  await sessionData.restored;
  root.markReady();

  return () => [...disposers, sessionData.stop].forEach(dispose => dispose());
}
