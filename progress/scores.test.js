import * as fc from 'fast-check';
import { verbs } from '../content/verbs';
import { attempt, attempts, bankEntry } from '../testing/records';
import { standingOf, strongest, trickiest } from './scores';
import { summarise, withAttempt } from './summary';
import { sortedBank } from './wordBank';

const history = fc.array(
  fc
    .tuple(
      fc.constantFrom('gehen', 'sein', 'unknown'),
      fc.boolean(),
      fc.integer({ min: 1, max: 9 }),
    )
    .map(([verbId, correct, day]) => attempt(verbId, correct, `2027-01-0${day}T12:00:00+01:00`)),
  { maxLength: 120, size: 'max' },
);
const ids = (standings) => standings.map(({ verbId }) => verbId);

test('a score is the rounded share of the last twenty stored attempts, from the third on', () => {
  fc.assert(
    fc.property(history, (all) => {
      const own = all.filter(({ verbId }) => verbId === 'gehen');
      const recent = own.slice(-20);
      const share = recent.filter(({ correct }) => correct).length / recent.length;
      expect(standingOf(summarise(all), 'gehen')).toMatchObject({
        attempts: own.length,
        score: own.length < 3 ? null : Math.round(share * 100),
      });
    }),
    { seed: 1 },
  );
});

test('adding an attempt equals summarising afresh, and leaves the old summary alone', () => {
  fc.assert(
    fc.property(history, (all) => {
      fc.pre(all.length > 0);
      const before = summarise(all.slice(0, -1));
      expect(withAttempt(before, all.at(-1))).toEqual(summarise(all));
      expect(before).toEqual(summarise(all.slice(0, -1)));
    }),
    { seed: 2 },
  );
});

const summary = summarise([
  ...attempts('sein', '+--'),
  ...attempts('gehen', '+--'),
  ...attempts('sich-freuen', '+--'),
  ...attempts('zahlen', '++----'),
  ...attempts('lesen', '+++'),
  ...attempts('essen', '--'),
]);

test('rankings leave out unscored verbs, and break ties by attempts, then alphabetically', () => {
  expect(ids(trickiest(summary))).toEqual(['zahlen', 'sich-freuen', 'gehen', 'sein', 'lesen']);
  expect(ids(strongest(summary))).toEqual(['lesen', 'zahlen', 'sich-freuen', 'gehen', 'sein']);
});

test('rankings hold ten verbs', () => {
  const many = summarise(verbs.flatMap(({ id }) => attempts(id, '+-+')));
  expect([trickiest(many).length, strongest(many).length]).toEqual([10, 10]);
});

test.each([
  ['trickiest', ['zahlen', 'lesen', 'essen']],
  ['newest', ['essen', 'zahlen', 'lesen']],
  ['alphabetical', ['essen', 'lesen', 'zahlen']],
])('the word bank sorts by %s', (order, expected) => {
  const bank = [
    bankEntry('essen', '2027-01-01T08:00:00-05:00'),
    bankEntry('lesen', '2027-01-01T12:00:00+01:00'),
    bankEntry('zahlen', '2027-01-01T12:00:00+01:00'),
  ];
  expect(ids(sortedBank(bank, summary, order).map(({ entry }) => entry))).toEqual(expected);
});
