import { random } from 'lodash';

const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60000;

/** Doubles with `failureCount`. The jitter keeps devices from returning to a server all at once. */
export function getBackoffDelay(failureCount) {
  const maxDelay = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return random(maxDelay / 2, maxDelay);
}

/** Waits for `promise`, but no longer than `timeoutMs`. The work behind it goes on. */
export function waitAtMost(promise, timeoutMs) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Wraps an async `task` so that its runs never overlap. Calls made during a run share the next run,
 * so a caller's promise always belongs to a run that started after the call.
 */
export function createSerialTask(task) {
  let lastRun = Promise.resolve();
  let nextRun = null;

  function startRun() {
    nextRun = null;
    return task();
  }

  return () => {
    if (!nextRun) {
      nextRun = lastRun.then(startRun, startRun);
      lastRun = nextRun;
    }
    return nextRun;
  };
}
