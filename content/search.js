import { clauseOf, formOf, phraseOf } from './german';
import { PERSONS, TENSES } from './grammar';
import { verbs, withoutSich } from './verbs';

export const MAX_QUERY_LENGTH = 100;

const SPELT_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const PERSONS_BY_PRONOUN = new Map([
  ...PERSONS.map((person) => [person, [person]]),
  ['es', ['er']],
  ['sie', ['sie', 'er']],
]);

/** `spelt` keeps "zählen" apart from "zahlen"; `loose` is the same for ä, ae and a. */
function keysOf(text) {
  const spelt = text.replace(/[äöüß]/g, (letter) => SPELT_OUT[letter]);
  return { spelt, loose: spelt.replace(/([aou])e/g, '$1') };
}

const tidy = (text) =>
  text.slice(0, MAX_QUERY_LENGTH).normalize('NFC').toLowerCase().trim().replace(/\s+/g, ' ');

// Lower is better. A whole word beats its beginning, which beats a part of it.
const [WHOLE, BEGINNING, PART] = [0, 10, 20];
const [AS_HEADWORD, AS_FORM, AS_ENGLISH_FORM] = [0, 2, 4];

function germanFit(term, query) {
  const at = term.loose.indexOf(query.loose);
  if (at < 0) return Infinity;
  const umlautsDiffer = term.spelt.includes(query.spelt) ? 0 : 1;
  return (term.loose === query.loose ? WHOLE : at === 0 ? BEGINNING : PART) + umlautsDiffer;
}

function englishFit(english, text) {
  const sense = english.replace(/ \(.*\)/, '');
  if ([text, `to ${text}`].includes(english)) return WHOLE;
  if ([text, `to ${text}`].includes(sense)) return WHOLE + 1;
  if (` ${english}`.includes(` ${text}`)) return BEGINNING + 1;
  return english.includes(text) ? PART + 1 : Infinity;
}

const cellsOf = (verb) =>
  TENSES.flatMap((tense) =>
    PERSONS.map((person) => ({ tense, person, ...keysOf(formOf(verb, tense, person)) })),
  );

function indexVerb(verb) {
  const finiteWords = Object.values(verb.finite).flat();
  const variants = Object.values(verb.variants ?? {});
  const ownWords = [...new Set([...finiteWords, ...variants, verb.pastParticiple])];
  return {
    verb,
    headwords: [verb.infinitive, withoutSich(verb.infinitive)].map(keysOf),
    english: verb.english.toLowerCase(),
    ownWords: keysOf([verb.infinitive, ...ownWords].join(' ')).loose,
  };
}

let index;

function formMatches(verb, text) {
  const [first, ...rest] = text.split(' ');
  const persons = rest.length > 0 && PERSONS_BY_PRONOUN.get(first);
  const query = keysOf(persons ? rest.join(' ') : text);
  const isPhrase = query.loose.includes(' ');
  const cells = cellsOf(verb)
    .filter(({ tense }) => isPhrase || verb.finite[tense])
    .map((cell) => {
      const word = keysOf(clauseOf(verb, cell.tense, cell.person).finite);
      // "steht" is a whole form of stehen, and only the start of one of aufstehen.
      const fit = Math.min(germanFit(cell, query), germanFit(word, query) + 3);
      const misfit = persons && !persons.includes(cell.person) ? 1 : 0;
      const form = phraseOf(verb, cell.tense, cell.person);
      return { rank: fit + AS_FORM + misfit, form, tense: cell.tense };
    });
  const loneWords = [verb.pastParticiple, ...Object.values(verb.variants ?? {})].map((form) => ({
    rank: germanFit(keysOf(form), query) + AS_FORM,
    form,
  }));
  // Inside a form, any short query would find a stray ending.
  return [...cells, ...loneWords].filter(({ rank }) => rank < PART);
}

function bestMatch({ verb, headwords, english, ownWords }, text, query) {
  const plain = Math.min(
    ...headwords.map((headword) => germanFit(headword, query) + AS_HEADWORD),
    englishFit(english, text),
    verb.englishParts.includes(text) ? WHOLE + AS_ENGLISH_FORM : Infinity,
  );
  // Conjugating is the costly part, so only a verb with one of the query's words gets that far.
  const mayHaveForm = query.loose.split(' ').some((word) => ownWords.includes(word));
  const forms = mayHaveForm && plain > WHOLE ? formMatches(verb, text) : [];
  return forms.reduce((best, match) => (match.rank < best.rank ? { verb, ...match } : best), {
    verb,
    rank: plain,
  });
}

/** Matches as { verb, form?, tense? }, best first. `form` is set where a conjugated form matched. */
export function searchVerbs(typed) {
  const text = tidy(typed);
  if (text === '') return verbs.map((verb) => ({ verb }));
  index ??= verbs.map(indexVerb);
  const query = keysOf(text);
  return index
    .map((entry) => bestMatch(entry, text, query))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank);
}
