import { noop } from 'lodash';
import { applySnapshot, getEnv, getSnapshot, getType, onSnapshot } from 'mobx-state-tree';

import { readRecord, writeRecord } from '../services/storage/records';
import { createSerialTask } from '../utils/scheduling';

/**
 * Restores `model` from `key`, then stores its snapshot after every change, until `stop` is called.
 * A stored snapshot of another `version`, or one that the model's type refuses, is ignored.
 */
export function persistSnapshot(model, { key, version }) {
  const { storage } = getEnv(model);
  const format = { version, isValid: snapshot => getType(model).is(snapshot) };
  let latestSnapshot = getSnapshot(model);
  let isStopped = false;
  let stopObserving = noop;

  // After a failed write the state is still in memory, and the next change writes all of it.
  const save = createSerialTask(() =>
    writeRecord(storage, key, format, latestSnapshot).catch(noop),
  );

  async function restore() {
    const storedSnapshot = await readRecord(storage, key, format).catch(noop);
    if (isStopped) {
      return;
    }
    if (storedSnapshot) {
      applySnapshot(model, storedSnapshot);
    }
    stopObserving = onSnapshot(model, snapshot => {
      latestSnapshot = snapshot;
      save();
    });
  }

  return {
    restored: restore(),
    stop() {
      isStopped = true;
      stopObserving();
    },
  };
}
