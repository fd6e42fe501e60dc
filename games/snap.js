import { personsOf, TENSES } from '../content/grammar';
import { sentenceOf } from '../content/sentences';
import { findVerb } from '../content/verbs';
import { pickOne, preferring } from './random';

// Pairs that one language tells apart and the other does not always.
const BLURRED = [
  ['perfect', 'preterite'],
  ['present', 'future'],
  ['preterite', 'konjunktiv2'],
  // "I would get up early" can be a past habit.
  ['perfect', 'konjunktiv2'],
  ['du', 'ihr'],
  ['sie', 'du'],
  ['sie', 'ihr'],
];
// "Ich soll" is also "I should", and "ich könnte" a polite "I can".
const BLURRED_FOR_MODALS = [...BLURRED, ['present', 'konjunktiv2']];

/** The English sentences that differ in person or in tense, and are false on every reading. */
export function falseEnglishFor(verb, tense, person) {
  const blurred = verb.isModal ? BLURRED_FOR_MODALS : BLURRED;
  const mayMean = (a, b) => a === b || blurred.some((pair) => pair.includes(a) && pair.includes(b));
  // Compared by text as well: "we read" is both present and past.
  const trueTexts = TENSES.filter((other) => mayMean(tense, other)).map(
    (other) => sentenceOf(verb, other, person).english,
  );
  return [
    ...personsOf(verb)
      .filter((other) => !mayMean(person, other))
      .map((other) => sentenceOf(verb, tense, other)),
    ...TENSES.map((other) => sentenceOf(verb, other, person)),
  ].filter(({ english }) => !trueTexts.includes(english));
}

export function sentenceSolution({ verbId, tense, person }) {
  const { german, english } = sentenceOf(findVerb(verbId), tense, person);
  return { german, english };
}

export default {
  id: 'snap',
  title: 'Snap Game',
  blurb: 'Do the two sentences say the same?',
  difficulty: 2,
  usesTenses: true,
  instruction: 'Do they match?',
  help: 'Decide whether the two sentences say the same. Look closely at who does it, and when.',

  makeItem({ verbId, tense, person }, { tenses, random }) {
    const verb = findVerb(verbId);
    const sentence = sentenceOf(verb, tense, person);
    const isMatch = random() < 0.5;
    const isTicked = (other) => tenses.includes(other.tense);
    const shown = isMatch
      ? sentence
      : pickOne(preferring(falseEnglishFor(verb, tense, person), isTicked), random);
    return {
      german: sentence.german,
      english: shown.english,
      englishTense: shown.tense,
      englishPerson: shown.person,
      isMatch,
    };
  },

  countErrors: (item, saysMatch) => (saysMatch === item.isMatch ? 0 : 1),
  describeResponse: (item, saysMatch) =>
    saysMatch ? `You matched it with “${item.english}”` : 'You chose “No Match”',
  solution: sentenceSolution,
};
