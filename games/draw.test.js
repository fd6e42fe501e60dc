import * as fc from 'fast-check';
import seedrandom from 'seedrandom';
import { TENSES } from '../content/grammar';
import { verbs } from '../content/verbs';
import { scoredStandings } from '../progress/scores';
import { summarise, withAttempt } from '../progress/summary';
import { attempt, attempts } from '../testing/records';
import { VERB_GAMES } from './catalogue';
import { drawSubjects } from './draw';
import { startRound } from './round';
import { missedSetup, roundLengthOf, verbSetup } from './setup';

const ALL = verbs.map(({ id }) => id);
const TEN_OF_ALL = { verbIds: ALL, tenses: null, length: 10 };
const drawIds = (summary, random) =>
  drawSubjects(TEN_OF_ALL, summary, random).map(({ verbId }) => verbId);

test('a round has no repeats, stays in its pool, and puts no verb twice in a row if it can', () => {
  const setups = fc.record({
    verbIds: fc.oneof(
      fc.subarray(['gehen', 'sein', 'kosten', 'dauern', 'enden'], { minLength: 1 }),
      fc.subarray(ALL, { minLength: 1 }),
    ),
    tenses: fc.option(fc.subarray(TENSES, { minLength: 1 })),
    length: fc.constantFrom(10, 20),
  });
  fc.assert(
    fc.property(setups, fc.nat(), (setup, seed) => {
      const subjects = drawSubjects(setup, summarise([]), seedrandom(seed));
      const ids = subjects.map(({ verbId }) => verbId);
      expect(new Set(subjects.map((subject) => JSON.stringify(subject))).size).toBe(
        subjects.length,
      );
      expect(subjects).toHaveLength(roundLengthOf(setup));
      expect(setup.verbIds).toEqual(expect.arrayContaining(ids));
      expect(subjects.every(({ tense }) => (setup.tenses ?? [undefined]).includes(tense))).toBe(
        true,
      );
      const mostOfOne = Math.max(...ids.map((id) => ids.filter((other) => other === id).length));
      const unavoidable = Math.max(0, 2 * mostOfOne - ids.length - 1);
      expect(ids.filter((id, index) => id === ids[index - 1])).toHaveLength(unavoidable);
    }),
    { seed: 3, numRuns: 400 },
  );
});

test('three places go to misses, and the fourth to the verb closest to a score', () => {
  const missed = ALL.slice(0, 8);
  const summary = summarise([
    ...missed.flatMap((id) => attempts(id, '+-')),
    ...attempts('zahlen', '-+'),
    ...attempts('wohnen', '+'),
  ]);
  const random = seedrandom('review');
  const rounds = Array.from({ length: 300 }, () => drawIds(summary, random));
  const missCounts = rounds.map((ids) => ids.filter((id) => missed.includes(id)).length);
  expect(Math.min(...missCounts)).toBe(3);
  expect(missCounts.filter((count) => count === 3).length).toBeGreaterThan(230);
  expect(new Set(rounds.map((ids) => ids.indexOf('zahlen')))).toEqual(new Set(Array(10).keys()));
  expect(rounds.filter((ids) => ids.includes('wohnen')).length).toBeLessThan(30);
});

test('a week of daily rounds brings back the first misses and scores known verbs too', () => {
  const LEARNERS = 500;
  const random = seedrandom('week');
  const totals = { missed: 0, returned: 0, scored: 0, scoredKnown: 0 };
  for (let learner = 0; learner < LEARNERS; learner += 1) {
    const known = new Set(ALL.filter(() => random() < 0.6));
    let summary = summarise([]);
    const days = Array.from({ length: 7 }, () => {
      const answers = drawIds(summary, random).map((id) =>
        attempt(id, known.has(id) || random() < 0.25),
      );
      summary = answers.reduce(withAttempt, summary);
      return answers;
    });
    const later = days
      .slice(1)
      .flat()
      .map(({ verbId }) => verbId);
    const missed = days[0].filter(({ correct }) => !correct);
    const scored = scoredStandings(summary);
    totals.missed += missed.length;
    totals.returned += missed.filter(({ verbId }) => later.includes(verbId)).length;
    totals.scored += scored.length;
    totals.scoredKnown += scored.filter(({ verbId }) => known.has(verbId)).length;
  }

  expect(totals.returned / totals.missed).toBeGreaterThanOrEqual(0.95);
  expect(totals.scored / LEARNERS).toBeGreaterThanOrEqual(8);
  expect(totals.scoredKnown / LEARNERS).toBeGreaterThanOrEqual(2);
});

describe.each(VERB_GAMES)('small pools in $title', ({ id, usesTenses }) => {
  const roundOf = (setup) => startRound(setup, summarise([]), seedrandom('small'));
  const setupOf = (verbIds) =>
    verbSetup(id, verbIds, { selectedTenses: ['future'], roundLength: 10 });

  test('one verb with one tense', () => {
    expect(roundOf(setupOf(['gehen'])).items).toHaveLength(usesTenses ? 6 : 1);
    expect(roundOf(setupOf(['kosten'])).items).toHaveLength(usesTenses ? 2 : 1);
  });

  test('four verbs', () => {
    expect(roundOf(setupOf(ALL.slice(0, 4))).items).toHaveLength(usesTenses ? 10 : 4);
  });

  test('a single missed item', () => {
    const [item] = roundOf(setupOf(ALL)).items;
    expect(roundOf(missedSetup(setupOf(ALL), [{ item }])).items).toMatchObject([
      { subject: item.subject },
    ]);
  });
});
