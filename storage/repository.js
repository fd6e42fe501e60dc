import { localTimestamp } from '../progress/calendar';
import { withEntry, withoutVerb } from '../progress/wordBank';
import { DamagedDataError, NewerFormatError } from './errors';
import {
  decode,
  FORMAT,
  FORMAT_KEY,
  KEY_PREFIX,
  PAGE_SIZE,
  pageKey,
  pageNumbersIn,
  QUIZ_RESULTS_KEY,
  setAsideKey,
  SETTINGS_KEY,
  WORD_BANK_KEY,
} from './format';
import { createQueue } from './queue';

async function readAll(store, keys) {
  const parts = await Promise.all(keys.map(async (key) => decode(key, await store.read(key))));
  const damaged = parts.filter((part) => part.isDamaged).map((part) => part.key);
  if (damaged.length > 0) throw new DamagedDataError(damaged);
  return parts.map((part) => part.value);
}

const readOne = async (store, key) => (await readAll(store, [key]))[0];
const writeOne = (store, key, value) => store.write(key, JSON.stringify(value));
const hasRecord = (records, { id }) => records.some((record) => record.id === id);

/**
 * The learner's records in `keyValueStore`, which has AsyncStorage's interface.
 * Every write may be repeated safely: a failed one may have landed after all.
 */
export function createRepository(keyValueStore) {
  const enqueue = createQueue(keyValueStore);
  let isStamped = false;
  let lastPage = null;
  const unconfirmedPages = new Map();

  const reading = (operation) =>
    enqueue(async (store) => {
      if ((await readOne(store, FORMAT_KEY)) > FORMAT) throw new NewerFormatError();
      return operation(store);
    });

  const writing = (operation) =>
    reading(async (store) => {
      if (!isStamped) await writeOne(store, FORMAT_KEY, FORMAT);
      isStamped = true;
      await operation(store);
    });

  const get = (key) => reading((store) => readOne(store, key));

  // Reading first is what keeps a damaged value from being overwritten.
  const change = (key, update) =>
    writing(async (store) => writeOne(store, key, update(await readOne(store, key))));

  async function appendAttempt(store, attempt) {
    lastPage ??= pageNumbersIn(await store.keys()).pop() ?? 1;
    for (let number = unconfirmedPages.get(attempt.id) ?? lastPage; ; number += 1) {
      const page = await readOne(store, pageKey(number));
      if (hasRecord(page, attempt)) break;
      if (page.length < PAGE_SIZE) {
        unconfirmedPages.set(attempt.id, number);
        await writeOne(store, pageKey(number), [...page, attempt]);
        lastPage = Math.max(lastPage, number);
        break;
      }
    }
    unconfirmedPages.delete(attempt.id);
  }

  async function moveAside(store, key) {
    const text = await store.read(key);
    const { isDamaged, value } = decode(key, text);
    if (!isDamaged) return;
    const keys = await store.keys();
    let copy = 1;
    while (keys.includes(setAsideKey(key, copy))) copy += 1;
    await store.write(setAsideKey(key, copy), text);
    await writeOne(store, key, value);
  }

  // Only removals, so that it also works on a full store.
  async function removeProgress(store) {
    lastPage = null;
    isStamped = false;
    unconfirmedPages.clear();
    const settings = decode(SETTINGS_KEY, await store.read(SETTINGS_KEY));
    const kept = settings.isDamaged ? [FORMAT_KEY] : [FORMAT_KEY, SETTINGS_KEY];
    const keys = await store.keys();
    const doomed = keys.filter((key) => key.startsWith(KEY_PREFIX) && !kept.includes(key));
    await Promise.all(doomed.map((key) => store.remove(key)));
    // Last, so that an interrupted reset leaves nothing behind under the wrong format number.
    const format = decode(FORMAT_KEY, await store.read(FORMAT_KEY));
    if (format.isDamaged || format.value !== FORMAT) await store.remove(FORMAT_KEY);
  }

  const restoreWordBank = (entry) => change(WORD_BANK_KEY, (bank) => withEntry(bank, entry));

  return {
    listAttempts: () =>
      reading(async (store) => {
        const keys = pageNumbersIn(await store.keys()).map(pageKey);
        return [].concat(...(await readAll(store, keys)));
      }),
    addAttempt: (attempt) => writing((store) => appendAttempt(store, attempt)),

    listQuizResults: () => get(QUIZ_RESULTS_KEY),
    saveQuizResult: (result) =>
      change(QUIZ_RESULTS_KEY, (all) => (hasRecord(all, result) ? all : [...all, result])),

    getWordBank: () => get(WORD_BANK_KEY),
    addWordBank: (verbId, source, addedAt = localTimestamp(new Date())) =>
      restoreWordBank({ verbId, addedAt, source }),
    restoreWordBank,
    removeWordBank: (verbId) => change(WORD_BANK_KEY, (bank) => withoutVerb(bank, verbId)),

    getSettings: () => get(SETTINGS_KEY),
    saveSettings: (settings) => change(SETTINGS_KEY, () => settings),

    setAside: (keys) =>
      enqueue(async (store) => {
        for (const key of keys) await moveAside(store, key);
      }),
    resetAll: () => enqueue(removeProgress),
  };
}
