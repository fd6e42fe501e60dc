import { localTimestamp } from '../progress/calendar';
import { withEntry, withoutVerb } from '../progress/wordBank';
import { DEFAULT_SETTINGS } from './format';

const NO_PROGRESS = { attempts: [], quizResults: [], wordBank: [] };

const withRecord = (records, record) =>
  records.some(({ id }) => id === record.id) ? records : [...records, record];

/** The tests' stand-in for the repository. While `failure` is set, every call rejects with it. */
export function createMemoryRepository(initial = {}) {
  let data = { ...NO_PROGRESS, settings: DEFAULT_SETTINGS, ...initial };

  async function get(name) {
    if (repository.failure) throw repository.failure;
    return data[name];
  }

  async function change(update) {
    if (repository.failure) throw repository.failure;
    data = { ...data, ...update(data) };
  }

  const repository = {
    failure: null,
    listAttempts: () => get('attempts'),
    addAttempt: (attempt) =>
      change(({ attempts }) => ({ attempts: withRecord(attempts, attempt) })),
    listQuizResults: () => get('quizResults'),
    saveQuizResult: (result) =>
      change(({ quizResults }) => ({ quizResults: withRecord(quizResults, result) })),
    getWordBank: () => get('wordBank'),
    addWordBank: (verbId, source, addedAt = localTimestamp(new Date())) =>
      repository.restoreWordBank({ verbId, addedAt, source }),
    restoreWordBank: (entry) =>
      change(({ wordBank }) => ({ wordBank: withEntry(wordBank, entry) })),
    removeWordBank: (verbId) =>
      change(({ wordBank }) => ({ wordBank: withoutVerb(wordBank, verbId) })),
    getSettings: () => get('settings'),
    saveSettings: (settings) => change(() => ({ settings })),
    // Nothing held in memory can be damaged.
    setAside: () => change(() => ({})),
    resetAll: () => change(() => NO_PROGRESS),
  };
  return repository;
}
