import seedrandom from 'seedrandom';
import { verbs } from '../content/verbs';
import { pickOne } from '../games/random';
import { localTimestamp } from '../progress/calendar';
import { DEFAULT_SETTINGS, PAGE_SIZE, pageKey } from '../storage/format';

const DAY = 86_400_000;
let serial = 0;

export const attempt = (verbId, correct, createdAt = localTimestamp(new Date())) => ({
  id: `00000000-0000-4000-8000-${String((serial += 1)).padStart(12, '0')}`,
  verbId,
  game: 'infinitive',
  tense: null,
  correct,
  errors: correct ? 0 : 1,
  createdAt,
});

/** Attempts from a pattern such as "++-": right, right, wrong. */
export const attempts = (verbId, pattern) =>
  [...pattern].map((mark) => attempt(verbId, mark === '+'));

export const bankEntry = (verbId, addedAt = '2027-01-01T09:00:00+01:00') => ({
  verbId,
  addedAt,
  source: 'auto',
});

/** `count` answers, twenty a day up to today, and the word bank that they would have filled. */
export function longHistory(count, seed = 'history') {
  const random = seedrandom(seed);
  const answers = Array.from({ length: count }, (_, index) => {
    const date = new Date(Date.now() - Math.floor((count - 1 - index) / 20) * DAY);
    return attempt(pickOne(verbs, random).id, random() < 0.7, localTimestamp(date));
  });
  const met = new Set(answers.map(({ verbId }) => verbId));
  return { attempts: answers, wordBank: [...met].map((verbId) => bankEntry(verbId)) };
}

/** Records as the key-value store holds them. */
export function asStored({ attempts: answers = [], wordBank = [], settings = {} }) {
  const values = {
    'gvp.format': 1,
    'gvp.settings': { ...DEFAULT_SETTINGS, ...settings },
    'gvp.wordBank': wordBank,
  };
  for (let start = 0; start < answers.length; start += PAGE_SIZE) {
    values[pageKey(start / PAGE_SIZE + 1)] = answers.slice(start, start + PAGE_SIZE);
  }
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
