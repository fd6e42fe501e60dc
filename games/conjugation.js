import { glossOf } from '../content/english';
import { formOf, phraseOf } from '../content/german';
import { PERSONS, TENSES } from '../content/grammar';
import { findVerb } from '../content/verbs';
import { countChoiceErrors, dealOptions, describeChoice } from './choices';
import { shuffled } from './random';

const formsIn = (verb, tenses) =>
  tenses.flatMap((tense) => PERSONS.map((person) => formOf(verb, tense, person)));

function rightForms(verb, tense, person) {
  // "ich kaufte" can also mean "I would buy".
  const preteriteFits = tense === 'konjunktiv2' && !verb.finite.konjunktiv2;
  return (preteriteFits ? [tense, 'preterite'] : [tense]).map((each) => formOf(verb, each, person));
}

export function phraseSolution({ verbId, tense, person }) {
  const verb = findVerb(verbId);
  return { german: phraseOf(verb, tense, person), english: glossOf(verb, tense, person) };
}

export default {
  id: 'conjugation',
  title: 'Conjugation Quiz',
  blurb: 'Pick the German form that fits the English.',
  difficulty: 2,
  usesTenses: true,
  instruction: 'Choose the form',
  help: 'Tap the German form that fits the pronoun and the tense on the card.',

  makeItem({ verbId, tense, person }, { tenses, random }) {
    const verb = findVerb(verbId);
    const right = rightForms(verb, tense, person);
    const tickedFirst = [tenses, TENSES].flatMap((group) => shuffled(formsIn(verb, group), random));
    const wrong = [...new Set(tickedFirst)].filter((form) => !right.includes(form));
    return dealOptions(right[0], wrong.slice(0, 3), random);
  },

  countErrors: countChoiceErrors,
  describeResponse: describeChoice,
  solution: phraseSolution,
};
