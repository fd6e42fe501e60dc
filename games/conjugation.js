import { glossOf } from '../content/english';
import { formOf, phraseOf, variantOf } from '../content/german';
import { PERSONS, TENSES } from '../content/grammar';
import { findVerb } from '../content/verbs';
import { countChoiceErrors, dealOptions, describeChoice } from './choices';
import { shuffled } from './random';

const formsIn = (verb, tenses) =>
  tenses.flatMap((tense) => PERSONS.map((person) => formOf(verb, tense, person)));

/** Our form first, then the others that must not be offered as wrong. */
function rightForms(verb, tense, person) {
  const form = formOf(verb, tense, person);
  const variant = variantOf(verb, tense, person);
  // "ich kaufte" can also mean "I would buy".
  const preteriteFits = tense === 'konjunktiv2' && !verb.finite.konjunktiv2;
  return [
    form,
    variant && form.replace(/^\S+/, variant),
    preteriteFits && formOf(verb, 'preterite', person),
  ];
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
