import * as fc from 'fast-check';
import { ALL_CELLS } from '../testing/cells';
import { phraseOf } from './german';
import { searchVerbs } from './search';
import { verbs } from './verbs';

const found = (typed) => searchVerbs(typed).map(({ verb }) => verb.infinitive);

test.each([
  ...['mochten', 'möchte', 'MOEGEN', ' mogen ', 'mo\u0308gen'].map((typed) => [typed, 'mögen']),
  ...['heissen', 'HEIẞEN'].map((typed) => [typed, 'heißen']),
  ...['ging', 'ich bin gegangen', 'to go', 'go', 'went', 'Sie  gehen'].map((typed) => [
    typed,
    'gehen',
  ]),
  ...['steht auf', 'aufgestanden', 'es steht auf'].map((typed) => [typed, 'aufstehen']),
  ...['freuen', 'sich freuen', 'freue mich'].map((typed) => [typed, 'sich freuen']),
  ['drucken', 'drucken'],
  ['druecken', 'drücken'],
  ['bin', 'sein'],
  ['bäckt', 'backen'],
])('“%s” finds %s first', (typed, infinitive) => {
  expect(found(typed)[0]).toBe(infinitive);
});

test.each([
  ['mochten', 'wir mochten'],
  ['möchte', 'ich möchte'],
  ['er ging', 'er ging'],
  ['aufgestanden', 'aufgestanden'],
  ['gehen', undefined],
])('“%s” shows the form %s', (typed, form) => {
  expect(searchVerbs(typed)[0].form).toBe(form);
});

test('every infinitive and every meaning finds its own verb first', () => {
  expect(
    verbs
      .filter(
        ({ infinitive, english }) =>
          found(infinitive)[0] !== infinitive || found(english)[0] !== infinitive,
      )
      .map(({ id }) => id),
  ).toEqual([]);
});

test('any form finds its verb', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ALL_CELLS), ({ verb, tense, person }) => {
      expect(found(phraseOf(verb, tense, person)).slice(0, 3)).toContain(verb.infinitive);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('symbols are plain text', () => {
  for (const typed of ['.*', '<b>', '🙂', '\\', '__proto__', 'x'.repeat(500)])
    expect(found(typed)).toEqual([]);
  expect(found('(')).toEqual(
    verbs.filter(({ english }) => english.includes('(')).map(({ infinitive }) => infinitive),
  );
  expect(found('  ')).toHaveLength(236);
});
