import seedrandom from 'seedrandom';
import { findVerb, verbs } from '../content/verbs';
import { summarise } from '../progress/summary';
import { verbNamed } from '../testing/cells';
import { attempt } from '../testing/records';
import infinitive from './infinitive';
import { isLookAlike, isRelated } from './wrongMeanings';

const random = seedrandom('infinitive');
const NEW_LEARNER = summarise([]);
const HAS_MET_ALL = summarise(verbs.map(({ id }) => attempt(id, true)));

const questions = Array.from({ length: 50_000 }, (_, index) => {
  const verb = verbs[index % verbs.length];
  const isNew = index < 25_000;
  const item = infinitive.makeItem(
    { verbId: verb.id },
    { summary: isNew ? NEW_LEARNER : HAS_MET_ALL, random },
  );
  const wrong = item.optionVerbIds.filter((id) => id !== verb.id).map(findVerb);
  return { ...item, verb, wrong, isNew };
});

const share = (test) => questions.filter(test).length / questions.length;
const verbsWhere = (test) => [...new Set(questions.filter(test).map(({ verb }) => verb.id))];

/** The score of someone who guesses among the options that `favourites` leaves. */
function scoreOf(favourites, asked = questions) {
  const chances = asked.map(({ options, correctIndex }) => {
    const left = favourites(options).length > 0 ? favourites(options) : options;
    return left.includes(options[correctIndex]) ? 1 / left.length : 0;
  });
  return chances.reduce((sum, chance) => sum + chance) / asked.length;
}
const byLength = (extreme) => (options) =>
  options.filter(({ length }) => length === extreme(...options.map((option) => option.length)));
const matching = (pattern) => (options) => options.filter((option) => pattern.test(option));

test('every question has four different options, with the verb’s meaning where it says', () => {
  expect(
    verbsWhere(
      ({ verb, options, correctIndex }) =>
        new Set(options).size !== 4 || options[correctIndex] !== verb.english,
    ),
  ).toEqual([]);
});

test('no question has a second defensible answer', () => {
  const sense = ({ english }) => english.replace(/ \(.*\)/, '');
  const isDefensible = (verb, other) =>
    verb.neverWith.includes(other.id) ||
    other.neverWith.includes(verb.id) ||
    sense(verb) === sense(other);
  expect(verbsWhere(({ verb, wrong }) => wrong.some((other) => isDefensible(verb, other)))).toEqual(
    [],
  );
});

test.each([
  ['anfangen', 'beginnen'],
  ['kennen', 'wissen'],
  ['wohnen', 'leben'],
  ['stellen', 'legen'],
  ['lernen', 'studieren'],
  ['waschen', 'sich waschen'],
  ['umziehen', 'sich umziehen'],
  ['halten', 'aufhören'],
])('%s and %s never meet', (one, other) => {
  expect(verbNamed(one).neverWith).toContain(verbNamed(other).id);
});

test.each([0, 1, 2, 3])('position %i is right a quarter of the time', (position) => {
  expect(Math.abs(share(({ correctIndex }) => correctIndex === position) - 0.25)).toBeLessThan(
    0.01,
  );
});

test.each([
  ['the longest', byLength(Math.max)],
  ['the shortest', byLength(Math.min)],
  ['a bracketed', matching(/\(/)],
])('always picking %s option scores at most 30%%', (_, favourites) => {
  expect(scoreOf(favourites)).toBeLessThanOrEqual(0.3);
});

test.each([
  ['separablePrefix', / (up|out|off|on|in|down|back|along)\b/],
  ['isReflexive', /^to (be|get|have|feel) /],
  ['isModal', /able|allowed|supposed|have to|want|like/],
])('guessing by the badge %s scores at most 35%%', (badge, pattern) => {
  expect(
    scoreOf(
      matching(pattern),
      questions.filter(({ verb }) => verb[badge]),
    ),
  ).toBeLessThanOrEqual(0.35);
});

test('at least 95% have two or more related wrong options', () => {
  expect(
    share(({ verb, wrong }) => wrong.filter((other) => isRelated(verb, other)).length >= 2),
  ).toBeGreaterThanOrEqual(0.95);
});

test('a verb met for the first time gets at most one look-alike', () => {
  const hasMany = ({ verb, wrong }) => wrong.filter((other) => isLookAlike(verb, other)).length > 1;
  expect(verbsWhere((question) => question.isNew && hasMany(question))).toEqual([]);
  expect(verbsWhere(hasMany)).not.toEqual([]);
});

test('known mix-ups are offered', () => {
  expect(verbsWhere(({ options }) => options.includes('to become'))).toContain('bekommen');
});

test('each verb gets at least ten different sets of wrong options', () => {
  const sets = new Map(verbs.map(({ id }) => [id, new Set()]));
  for (const { verb, options } of questions) sets.get(verb.id).add(String([...options].sort()));
  expect([...sets].filter(([, seen]) => seen.size < 10)).toEqual([]);
});
