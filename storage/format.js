import { TENSES } from '../content/grammar';

// What is stored under which key. docs/storage.md describes it; released data must keep opening.

export const FORMAT = 1;
export const PAGE_SIZE = 500;

export const KEY_PREFIX = 'gvp.';
export const FORMAT_KEY = 'gvp.format';
export const SETTINGS_KEY = 'gvp.settings';
export const WORD_BANK_KEY = 'gvp.wordBank';
export const QUIZ_RESULTS_KEY = 'gvp.quizResults';

export const pageKey = (number) => `gvp.attempts.${number}`;

export const pageNumbersIn = (keys) =>
  keys
    .map((key) => Number(/^gvp\.attempts\.(\d+)$/.exec(key)?.[1]))
    .filter(Boolean)
    .sort((a, b) => a - b);

export const setAsideKey = (key, copy) => `gvp.damaged.${key.slice(KEY_PREFIX.length)}.${copy}`;

export const ROUND_LENGTHS = [10, 20];

export const DEFAULT_SETTINGS = {
  selectedTenses: ['present', 'perfect'],
  selectedTopicIds: [],
  roundLength: 10,
  autoAddWordBank: true,
  soundOn: true,
};

const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isCount = (value) => Number.isInteger(value) && value >= 0;
const isTimestamp = (value) => isText(value) && /^\d{4}-\d\d-\d\dT/.test(value);
const isListOf = (isMember, value) => Array.isArray(value) && value.every(isMember);

const isAttempt = (record) =>
  isText(record?.id) &&
  isText(record.verbId) &&
  isText(record.game) &&
  isFlag(record.correct) &&
  isCount(record.errors) &&
  isTimestamp(record.createdAt);

const isWordBankEntry = (record) =>
  isText(record?.verbId) && isTimestamp(record.addedAt) && isText(record.source);

const isQuizResult = (record) =>
  isText(record?.id) && isText(record.quizId) && isCount(record.score) && record.total > 0;

const isSettings = (value) =>
  isListOf((tense) => TENSES.includes(tense), value?.selectedTenses) &&
  value.selectedTenses.length > 0 &&
  isListOf(isText, value.selectedTopicIds) &&
  ROUND_LENGTHS.includes(value.roundLength) &&
  isFlag(value.autoAddWordBank) &&
  isFlag(value.soundOn);

const single = (name, isValid, empty) => ({ name, isValid, empty, salvage: () => empty });

const list = (name, isRecord) => ({
  name,
  isValid: (value) => isListOf(isRecord, value),
  empty: [],
  salvage: (value) => (Array.isArray(value) ? value.filter(isRecord) : []),
});

const ANSWERS = list('answers', isAttempt);
const PARTS = {
  [FORMAT_KEY]: single('format number', (value) => isCount(value) && value > 0, FORMAT),
  [SETTINGS_KEY]: single('settings', isSettings, DEFAULT_SETTINGS),
  [WORD_BANK_KEY]: list('Word Bank', isWordBankEntry),
  [QUIZ_RESULTS_KEY]: list('quiz results', isQuizResult),
};

const partAt = (key) => PARTS[key] ?? ANSWERS;

export const nameOfPart = (key) => partAt(key).name;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A stored text's value. Where it is damaged, `value` is what can still be used of it. */
export function decode(key, text) {
  const { isValid, empty, salvage } = partAt(key);
  const value = text === null ? empty : parse(text);
  return isValid(value) ? { key, value } : { key, value: salvage(value), isDamaged: true };
}
