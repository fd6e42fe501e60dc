import { chunksOf } from './german';
import { PERSONS, TENSES } from './grammar';
import { verbs, withoutSich } from './verbs';

export const MAX_QUERY_LENGTH = 100;

const SPELT_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const PERSONS_BY_PRONOUN = new Map([
  ...PERSONS.map((person) => [person, [person]]),
  ['es', ['er']],
  ['sie', ['sie', 'er']],
]);

// Ranks add up, and lower is better: a whole word beats its beginning, which beats a part of it.
const [WHOLE, BEGINNING, PART] = [0, 10, 20];
const [AS_FORM, AS_ENGLISH_FORM, WITHOUT_ITS_PREFIX] = [2, 4, 3];

/** `spelt` keeps "zählen" apart from "zahlen"; `loose` is the same for ä, ae and a. */
function keysOf(text) {
  const spelt = text.replace(/[äöüß]/g, (letter) => SPELT_OUT[letter]);
  return { spelt, loose: spelt.replace(/([aou])e/g, '$1') };
}

function parseQuery(typed) {
  const text = typed
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFC')
    .toLowerCase()
    .trim()
    .replace(/\s+/g, ' ');
  const words = text.split(' ');
  const persons = words.length > 1 && PERSONS_BY_PRONOUN.get(words[0]);
  const formKeys = keysOf(words.slice(persons ? 1 : 0).join(' '));
  return { text, keys: keysOf(text), persons, formKeys, formWords: formKeys.loose.split(' ') };
}

function germanFit(term, query) {
  const at = term.loose.indexOf(query.loose);
  if (at < 0) return Infinity;
  const umlautsDiffer = term.spelt.includes(query.spelt) ? 0 : 1;
  return (term.loose === query.loose ? WHOLE : at === 0 ? BEGINNING : PART) + umlautsDiffer;
}

function englishFit({ meaning, sense, verb }, text) {
  const isText = (english) => english === text || english === `to ${text}`;
  if (isText(meaning)) return WHOLE;
  if (isText(sense)) return WHOLE + 1;
  if (verb.englishParts.includes(text)) return WHOLE + AS_ENGLISH_FORM;
  if (!meaning.includes(text)) return Infinity;
  return (` ${meaning}`.includes(` ${text}`) ? BEGINNING : PART) + 1;
}

function formsOf(verb) {
  const cells = TENSES.flatMap((tense) =>
    PERSONS.map((person) => {
      const chunks = chunksOf(verb, tense, person);
      const keys = keysOf(chunks.slice(1).join(' '));
      const finite = verb.finite[tense] && keysOf(chunks[1]);
      return { form: chunks.join(' '), tense, person, keys, finite, needsPhrase: !finite };
    }),
  );
  const loneWords = [verb.pastParticiple, ...Object.values(verb.variants ?? {})];
  return [...cells, ...loneWords.map((form) => ({ form, keys: keysOf(form) }))];
}

function formFit({ keys, finite, person, needsPhrase }, { formKeys, formWords, persons }) {
  // "habe" alone would find every verb's perfect.
  if (needsPhrase && formWords.length === 1) return Infinity;
  const finiteFit = finite ? germanFit(finite, formKeys) + WITHOUT_ITS_PREFIX : Infinity;
  const fit = Math.min(germanFit(keys, formKeys), finiteFit);
  // Inside a form, a short query would find stray endings.
  if (fit >= PART && formWords.length === 1) return Infinity;
  return fit + AS_FORM + (persons && !persons.includes(person) ? 1 : 0);
}

function indexVerb(verb) {
  const plain = withoutSich(verb.infinitive);
  const ownWords = [
    plain,
    verb.pastParticiple,
    ...Object.values(verb.finite),
    ...Object.values(verb.variants ?? {}),
  ];
  const meaning = verb.english.toLowerCase();
  return {
    verb,
    meaning,
    sense: meaning.replace(/ \(.*\)/, ''),
    headwords: [...new Set([verb.infinitive, plain])].map(keysOf),
    ownWords: keysOf(`,${ownWords}`).loose,
  };
}

function bestMatch(entry, query) {
  const { verb, headwords, ownWords } = entry;
  let best = {
    verb,
    rank: Math.min(
      englishFit(entry, query.text),
      ...headwords.map((headword) => germanFit(headword, query.keys)),
    ),
  };
  // Conjugating is the costly part, so only a verb with one of the query's words gets that far.
  const isCandidate = query.formWords.some(
    (word) => word.length > 1 && ownWords.includes(`,${word}`),
  );
  if (!isCandidate) return best;
  for (const cell of (entry.forms ??= formsOf(verb))) {
    const rank = formFit(cell, query);
    if (rank < best.rank) best = { verb, rank, form: cell.form, tense: cell.tense };
  }
  return best;
}

let index;

/** Matches as { verb, form?, tense? }, best first. `form` is set where a conjugated form matched. */
export function searchVerbs(typed) {
  const query = parseQuery(typed);
  if (query.text === '') return verbs.map((verb) => ({ verb }));
  index ??= verbs.map(indexVerb);
  return index
    .map((entry) => bestMatch(entry, query))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank);
}
