import { personsOf } from '../content/grammar';
import { findVerb } from '../content/verbs';
import { standingOf } from '../progress/scores';
import { pickOne, preferring, shuffled } from './random';

// A subject is what one item asks about: { verbId }, or { verbId, tense, person }.

const REVIEW_PLACES_IN_TEN = 4;
const MISS_PLACES_IN_TEN = 3;

export const subjectsOf = (verbId, tenses) =>
  tenses
    ? tenses.flatMap((tense) =>
        personsOf(findVerb(verbId)).map((person) => ({ verbId, tense, person })),
      )
    : [{ verbId }];

/** Up to `count` different verbs: misses, then verbs close to a score, then an even draw. */
function chooseVerbs(verbIds, count, summary, random) {
  const places = (inTen) => Math.floor((count * inTen) / 10);
  const standings = shuffled(verbIds, random).map((verbId) => standingOf(summary, verbId));
  const missed = standings
    .filter((standing) => standing.lastWasWrong)
    .slice(0, places(MISS_PLACES_IN_TEN));
  const nearlyScored = standings
    .filter(({ attempts, score, lastWasWrong }) => attempts > 0 && score === null && !lastWasWrong)
    .sort((a, b) => b.attempts - a.attempts);
  const review = [...missed, ...nearlyScored]
    .slice(0, places(REVIEW_PLACES_IN_TEN))
    .map((standing) => standing.verbId);
  return [...new Set([...review, ...shuffled(verbIds, random)])].slice(0, count);
}

/** A random order in which no verb follows itself, where such an order exists. */
export function spreadOut(subjects, random) {
  const order = [];
  let waiting = subjects;
  while (waiting.length > 0) {
    const previous = order[order.length - 1]?.verbId;
    const holdsMajority = ({ verbId }) =>
      waiting.filter((other) => other.verbId === verbId).length * 2 > waiting.length;
    const allowed = preferring(waiting, ({ verbId }) => verbId !== previous);
    const next = pickOne(preferring(allowed, holdsMajority), random);
    order.push(next);
    waiting = waiting.filter((subject) => subject !== next);
  }
  return order;
}

/** A small pool is dealt out again with other tenses and persons, until the round is full. */
export function drawSubjects({ verbIds, tenses, length }, summary, random) {
  const piles = chooseVerbs(verbIds, length, summary, random).map((verbId) =>
    shuffled(subjectsOf(verbId, tenses), random),
  );
  const dealt = piles
    .flatMap((pile) => pile.map((subject, depth) => ({ subject, depth })))
    .sort((a, b) => a.depth - b.depth)
    .map(({ subject }) => subject);
  return spreadOut(dealt.slice(0, length), random);
}
