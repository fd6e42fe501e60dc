import seedrandom from 'seedrandom';
import { chunksOf, formOf, variantOf } from '../content/german';
import { PERSONS, TENSES } from '../content/grammar';
import { sentenceOf } from '../content/sentences';
import { findVerb } from '../content/verbs';
import { ALL_CELLS } from '../testing/cells';
import conjugation from './conjugation';
import gapfill, { isSpelt, LETTERS, NOTHING_TYPED, pressKey, revealLetter } from './gapfill';
import snap, { falseEnglishFor } from './snap';
import wordwall from './wordwall';

const random = seedrandom('forms');

/** An item for every verb, tense and person: with that tense alone ticked, and with all. */
const everyItem = (rules) =>
  ALL_CELLS.flatMap((cell) =>
    [[cell.tense], TENSES].map((tenses) => ({
      ...cell,
      tenses,
      item: rules.makeItem(cell.subject, { tenses, random }),
    })),
  );
const faulty = (cases, isFaulty) =>
  cases.filter(isFaulty).map(({ subject }) => Object.values(subject).join(' '));

describe('Conjugation Quiz', () => {
  const cases = everyItem(conjugation);

  test('four different options, one of them right', () => {
    expect(
      faulty(
        cases,
        ({ verb, tense, person, item }) =>
          new Set(item.options).size !== 4 ||
          item.options[item.correctIndex] !== formOf(verb, tense, person),
      ),
    ).toEqual([]);
  });

  test('options come from other tenses only where the ticked ones have too few', () => {
    expect(
      faulty(cases, ({ verb, tense: asked, person: subject, tenses, item }) => {
        const ticked = new Set(
          tenses.flatMap((tense) => PERSONS.map((person) => formOf(verb, tense, person))),
        );
        ticked.delete(variantOf(verb, asked, subject));
        return (
          item.options.filter((option) => ticked.has(option)).length < Math.min(4, ticked.size)
        );
      }),
    ).toEqual([]);
  });

  test('a second right form is never offered as wrong', () => {
    expect(
      faulty(cases, ({ verb, tense, person, item }) => {
        const alsoRight =
          tense === 'konjunktiv2' && !verb.finite.konjunktiv2
            ? formOf(verb, 'preterite', person)
            : variantOf(verb, tense, person);
        return item.options.includes(alsoRight);
      }),
    ).toEqual([]);
  });
});

describe('Snap Game', () => {
  const cases = everyItem(snap);
  const BANNED = /^(perfect preterite|future present|konjunktiv2 preterite|du ihr|du sie|ihr sie)$/;
  const isBanned = (...pair) => BANNED.test(pair.sort().join(' '));

  test('about half the pairs match, and those are the sentence’s own translation', () => {
    expect(cases.filter(({ item }) => item.isMatch).length / cases.length).toBeCloseTo(0.5, 1);
    expect(
      faulty(
        cases,
        ({ verb, tense, person, item }) =>
          item.isMatch !== (item.english === sentenceOf(verb, tense, person).english),
      ),
    ).toEqual([]);
  });

  test('no possible false pair has a true reading', () => {
    expect(
      faulty(ALL_CELLS, ({ verb, tense, person }) =>
        falseEnglishFor(verb, tense, person).some(({ english, person: englishPerson }) => {
          const readings = TENSES.filter(
            (other) => sentenceOf(verb, other, englishPerson).english === english,
          );
          if (englishPerson !== person) return isBanned(person, englishPerson);
          return readings.some((reading) => reading === tense || isBanned(tense, reading));
        }),
      ),
    ).toEqual([]);
  });

  test.each([
    ['lesen', 'perfect', 'present'],
    ['sollen', 'present', 'konjunktiv2'],
  ])('%s: the %s is not set against the English %s', (verbId, tense, englishTense) => {
    expect(
      falseEnglishFor(findVerb(verbId), tense, 'wir').map((sentence) => sentence.tense),
    ).not.toContain(englishTense);
  });
});

describe('Word Wall', () => {
  const cases = everyItem(wordwall);

  test('the tiles are the phrase and two extras that repeat none of it', () => {
    expect(
      faulty(cases, ({ verb, tense, person, item }) => {
        const chunks = chunksOf(verb, tense, person);
        const extras = item.tiles.filter((tile) => !chunks.includes(tile));
        const needed = item.tiles.filter((tile) => chunks.includes(tile));
        return (
          new Set(extras).size !== 2 ||
          extras.includes(variantOf(verb, tense, person)) ||
          String(needed.sort()) !== String([...chunks].sort())
        );
      }),
    ).toEqual([]);
  });

  test('exactly one order of text is right', () => {
    const orders = (tiles, length) =>
      length === 0
        ? [[]]
        : tiles.flatMap((tile, index) =>
            orders(
              tiles.filter((_, other) => other !== index),
              length - 1,
            ).map((rest) => [tile, ...rest]),
          );
    expect(
      faulty(cases, ({ item }) => {
        const accepted = orders(item.tiles, item.chunks.length).filter(
          (order) => wordwall.countErrors(item, order) === 0,
        );
        return new Set(accepted.map(String)).size !== 1;
      }),
    ).toEqual([]);
  });

  test('twin tiles are interchangeable', () => {
    const item = wordwall.makeItem(
      { verbId: 'werden', tense: 'future', person: 'wir' },
      { random },
    );
    expect(wordwall.countErrors(item, ['wir', 'werden', 'werden'])).toBe(0);
  });
});

describe('Gapfill', () => {
  const cases = everyItem(gapfill);
  const itemOf = (verbId, tense, person) => gapfill.makeItem({ verbId, tense, person });
  const type = (item, letters) =>
    [...letters].reduce((typing, letter) => pressKey(item, typing, letter), NOTHING_TYPED);

  test('every gap is one word inside its sentence, typeable on the keyboard', () => {
    expect(
      faulty(cases, ({ verb, tense, person, item }) => {
        const isTypeable = (word) =>
          [...word].every((letter) => LETTERS.includes(letter)) && type(item, word).errors === 0;
        return (
          item.before + item.spellings[0] + item.after !== sentenceOf(verb, tense, person).german ||
          !item.before.endsWith(' ') ||
          !item.spellings.every(isTypeable)
        );
      }),
    ).toEqual([]);
  });

  test('a first-letter cue with its letter count fits no synonym in the bank', () => {
    const shape = (word) => word[0] + word.length;
    expect(
      faulty(
        cases,
        ({ verb, item }) =>
          item.cue.endsWith('…') &&
          verb.neverWith
            .map(findVerb)
            .some(
              (other) =>
                other.english.split(' ')[1] === verb.english.split(' ')[1] &&
                other.isReflexive === verb.isReflexive &&
                shape(other.infinitive) === shape(item.spellings[0]),
            ),
      ),
    ).toEqual([]);
  });

  test.each([
    ['aufstehen', 'present', 'du', 'stehst', 'aufstehen'],
    ['aufstehen', 'perfect', 'du', 'aufgestanden', 'aufstehen'],
    ['sich-freuen', 'future', 'du', 'freuen', 'f…'],
    ['bekommen', 'perfect', 'er', 'bekommen', 'b…'],
    ['sein', 'konjunktiv2', 'ich', 'wäre', 'sein'],
  ])('%s, %s, %s: the gap is %s and the cue %s', (verbId, tense, person, word, cue) => {
    expect(itemOf(verbId, tense, person)).toMatchObject({ spellings: [word], cue });
  });

  test.each([
    ['sammeln', 'present', 'ich', 'sammele', true],
    ['backen', 'present', 'er', 'bäckt', true],
    ['backen', 'present', 'ihr', 'bäckt', false],
    ['sein', 'konjunktiv2', 'du', 'wärst', true],
    ['finden', 'preterite', 'du', 'fandst', true],
  ])('%s, %s, %s: %s is accepted: %s', (verbId, tense, person, word, isAccepted) => {
    const item = itemOf(verbId, tense, person);
    expect(isSpelt(item, type(item, word))).toBe(isAccepted);
  });

  test('a wrong letter and Reveal each count one error', () => {
    const item = itemOf('heissen', 'present', 'er');
    expect(type(item, 'heis')).toEqual({ typed: 'hei', errors: 1 });
    expect(revealLetter(item, type(item, 'heis'))).toEqual({ typed: 'heiß', errors: 2 });
  });
});
