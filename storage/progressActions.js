import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { localTimestamp } from '../progress/calendar';
import { withAttempt } from '../progress/summary';
import { isInBank, withEntry, withoutVerb } from '../progress/wordBank';

const now = () => localTimestamp(new Date());

// Browsers offer randomUUID only over https or localhost, and Hermes has no crypto at all.
const stamped = (fields) => ({
  id: uuid({ random: getRandomBytes(16) }),
  ...fields,
  createdAt: now(),
});

/**
 * Everything that changes progress. `commit(update, write)` shows the update at once and sends
 * the write after it; `current()` is the progress as shown.
 */
export function createProgressActions(repository, { commit, current }) {
  const including =
    (entry) =>
    ({ wordBank }) => ({ wordBank: withEntry(wordBank, entry) });

  function addToBank(verbId, source) {
    const addedAt = now();
    commit(including({ verbId, addedAt, source }), () =>
      repository.addWordBank(verbId, source, addedAt),
    );
  }

  const removeFromBank = (verbId) =>
    commit(
      ({ wordBank }) => ({ wordBank: withoutVerb(wordBank, verbId) }),
      () => repository.removeWordBank(verbId),
    );

  return {
    current,
    addToBank,
    removeFromBank,
    restoreToBank: (entry) => commit(including(entry), () => repository.restoreWordBank(entry)),

    toggleInBank: (verbId) =>
      isInBank(current().wordBank, verbId) ? removeFromBank(verbId) : addToBank(verbId, 'manual'),

    recordAttempt(fields) {
      const attempt = stamped(fields);
      commit(
        ({ summary }) => ({ summary: withAttempt(summary, attempt) }),
        () => repository.addAttempt(attempt),
      );
    },

    recordQuizResult(fields) {
      const result = stamped(fields);
      commit(
        ({ quizResults }) => ({ quizResults: [...quizResults, result] }),
        () => repository.saveQuizResult(result),
      );
    },

    changeSettings(changes) {
      const settings = { ...current().settings, ...changes };
      commit(
        () => ({ settings }),
        () => repository.saveSettings(settings),
      );
    },
  };
}
