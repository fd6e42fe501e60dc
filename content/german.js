import { PERSONS, pronounOf } from './grammar';
import { findVerb, withoutSich } from './verbs';

const ACCUSATIVE = ['mich', 'dich', 'sich', 'uns', 'euch', 'sich'];
const DATIVE = ['mir', 'dir', 'sich', 'uns', 'euch', 'sich'];

/** The finite verb, and what closes the clause: a prefix, a participle or an infinitive. */
function verbBracket(verb, tense) {
  if (verb.finite[tense]) return [verb.finite[tense], verb.separablePrefix];
  if (tense === 'perfect') return [findVerb(verb.auxiliary).finite.present, verb.pastParticiple];
  const werden = findVerb('werden').finite;
  return [tense === 'future' ? werden.present : werden.konjunktiv2, withoutSich(verb.infinitive)];
}

/**
 * A statement's words by role. `keyWord` is the one that carries the verb's meaning.
 * `reflexive` and `closing` are null where the form has none.
 */
export function clauseOf(verb, tense, person) {
  const slot = PERSONS.indexOf(person);
  const [finiteForms, closing] = verbBracket(verb, tense);
  const finite = finiteForms[slot];
  return {
    subject: pronounOf(verb, person),
    finite,
    reflexive: verb.isReflexive ? (verb.isDative ? DATIVE : ACCUSATIVE)[slot] : null,
    closing,
    keyWord: verb.finite[tense] ? finite : closing,
  };
}

export function chunksOf(verb, tense, person) {
  const { subject, finite, reflexive, closing } = clauseOf(verb, tense, person);
  return [subject, finite, reflexive, closing].filter(Boolean);
}

/** Without its subject: "bin gegangen". */
export const formOf = (verb, tense, person) => chunksOf(verb, tense, person).slice(1).join(' ');

/** With its subject: "ich bin gegangen". */
export const phraseOf = (verb, tense, person) => chunksOf(verb, tense, person).join(' ');

/** A second finite word that is as right as ours, if there is one: "du last" for "du lasest". */
export const variantOf = (verb, tense, person) => verb.variants?.[`${tense}.${person}`];

export const principalParts = (verb) =>
  ['present', 'preterite', 'perfect'].map((tense) => formOf(verb, tense, 'er'));
