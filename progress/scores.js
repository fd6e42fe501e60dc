import { compareAlphabetically } from '../content/verbs';

export const ATTEMPTS_TO_SCORE = 3;
const RANKING_LENGTH = 10;

export const percent = (part, whole) => (whole === 0 ? null : Math.round((100 * part) / whole));

/** Where the learner stands with a verb. `score` is null until it has three attempts. */
export function standingOf(summary, verbId) {
  const { attempts, recent } = summary.verbs[verbId] ?? { attempts: 0, recent: [] };
  const isScored = attempts >= ATTEMPTS_TO_SCORE;
  return {
    verbId,
    attempts,
    score: isScored ? percent(recent.filter(Boolean).length, recent.length) : null,
    lastWasWrong: recent[recent.length - 1] === false,
  };
}

export const scoredStandings = (summary) =>
  Object.keys(summary.verbs)
    .map((verbId) => standingOf(summary, verbId))
    .filter((standing) => standing.score !== null);

const breakTie = (a, b) => b.attempts - a.attempts || compareAlphabetically(a.verbId, b.verbId);

/** Lowest score first; unscored verbs come last. */
export const compareTrickiest = (a, b) => (a.score ?? 101) - (b.score ?? 101) || breakTie(a, b);
const compareStrongest = (a, b) => b.score - a.score || breakTie(a, b);

const topTen = (compare) => (summary) =>
  scoredStandings(summary).sort(compare).slice(0, RANKING_LENGTH);

export const trickiest = topTen(compareTrickiest);
export const strongest = topTen(compareStrongest);
