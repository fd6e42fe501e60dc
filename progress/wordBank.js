import { compareAlphabetically, findVerb } from '../content/verbs';
import { compareTrickiest, standingOf } from './scores';

// The word bank is a list of entries in the order in which they were added.

export const isInBank = (wordBank, verbId) => wordBank.some((entry) => entry.verbId === verbId);

export const withoutVerb = (wordBank, verbId) =>
  wordBank.filter((entry) => entry.verbId !== verbId);

/** An existing entry keeps its source and date. */
export const withEntry = (wordBank, entry) =>
  isInBank(wordBank, entry.verbId) ? wordBank : [...wordBank, entry];

/** Entries for verbs that this release does not know stay stored but are not shown. */
export const knownEntries = (wordBank) => wordBank.filter((entry) => findVerb(entry.verbId));

const ORDERS = {
  trickiest: (a, b) => compareTrickiest(a.standing, b.standing),
  newest: (a, b) => Date.parse(b.entry.addedAt) - Date.parse(a.entry.addedAt),
  alphabetical: (a, b) => compareAlphabetically(a.entry.verbId, b.entry.verbId),
};

export const sortedBank = (wordBank, summary, order) =>
  knownEntries(wordBank)
    .map((entry) => ({ entry, standing: standingOf(summary, entry.verbId) }))
    .reverse()
    .sort(ORDERS[order]);
