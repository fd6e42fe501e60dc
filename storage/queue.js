import { SlowStoreError } from './errors';

const TIME_LIMIT_MS = 5000;

/**
 * Runs operations on a key-value store one at a time. One that overruns the time limit rejects
 * and is cut off from the store, so it cannot go on to write what has become stale.
 */
export function createQueue(store) {
  let tail = Promise.resolve();
  const lastWrites = new Map();

  async function write(key, text) {
    const slot = lastWrites.get(key) ?? { unsettled: 0 };
    lastWrites.set(key, Object.assign(slot, { text, unsettled: slot.unsettled + 1 }));
    try {
      await (text === null ? store.removeItem(key) : store.setItem(key, text));
      // A write that was given up on has landed, perhaps on top of a newer one.
      if (slot.text !== text) await write(key, slot.text);
    } finally {
      slot.unsettled -= 1;
      if (slot.unsettled === 0) lastWrites.delete(key);
    }
  }

  function runInTime(operation) {
    let timer;
    let isOverdue = false;
    const inTime =
      (call) =>
      (...args) =>
        isOverdue ? Promise.reject(new SlowStoreError()) : call(...args);
    const timeLimit = new Promise((_, reject) => {
      timer = setTimeout(() => {
        isOverdue = true;
        reject(new SlowStoreError());
      }, TIME_LIMIT_MS);
    });
    const access = {
      // With the keys of writes still under way, so that a reset covers those too.
      keys: inTime(async () => [...new Set([...(await store.getAllKeys()), ...lastWrites.keys()])]),
      read: inTime((key) => store.getItem(key)),
      write: inTime(write),
      remove: inTime((key) => write(key, null)),
    };
    return Promise.race([operation(access), timeLimit]).finally(() => clearTimeout(timer));
  }

  return function enqueue(operation) {
    const result = tail.then(() => runInTime(operation));
    tail = result.catch(() => {});
    return result;
  };
}
