import { changesStem, isWeak, pastForms, presentForms, variantsOf } from './inflect';

const AUXILIARIES = { hat: 'haben', ist: 'sein' };
// What follows the prefix must be a verb of its own: ge-hören, but not ge-hen.
const INSEPARABLE = /^(be|emp|ent|er|ge|ver|zer|über|unter|wieder)(?=.*[aeiouäöü].*e[lr]?n$)/;

const splitList = (text) => text.split(',').map((part) => part.trim());

const idOf = (infinitive) =>
  infinitive.replace(/[ äöüß]/g, (c) => ({ ' ': '-', ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' })[c]);

function readParts(entry) {
  const parts = splitList(entry.parts).map((part) =>
    part.split(' ').filter((word) => word !== 'sich'),
  );
  const [[present, separablePrefix = null], [preterite] = [], [auxiliary, participle] = []] = parts;
  if (!preterite || !AUXILIARIES[auxiliary] || !participle) {
    throw new Error('a form is missing from "parts"');
  }
  return { present, separablePrefix, preterite, auxiliary: AUXILIARIES[auxiliary], participle };
}

function compileVerb(entry) {
  const missing = ['means', 'parts', 'english', 'frame', 'topics'].find((key) => !entry[key]);
  if (missing) throw new Error(`"${missing}" is missing`);

  const { present, separablePrefix, preterite, auxiliary, participle } = readParts(entry);
  const plain = entry.verb.replace(/^sich /, '');
  const base = plain.slice(separablePrefix?.length ?? 0);
  const prefix = separablePrefix ?? plain.match(INSEPARABLE)?.[0] ?? null;
  const finite = {
    present: entry.present ? splitList(entry.present) : presentForms(base, present),
    preterite: pastForms(preterite),
    konjunktiv2: entry.konjunktiv2 && pastForms(entry.konjunktiv2),
  };
  const [german, english] = entry.frame.split('|').map((side) => side.trim());

  return {
    id: idOf(entry.verb),
    infinitive: entry.verb,
    english: entry.means,
    auxiliary,
    pastParticiple: participle,
    separablePrefix,
    isReflexive: plain !== entry.verb,
    isModal: entry.modal ?? false,
    // The badge means the du and er vowel change, which werden has and "hat" or "kann" is not.
    stemChanging: entry.present ? base === 'werden' : changesStem(base, present),
    irregular: Boolean(entry.present) || !isWeak(base, preterite, participle),
    topicIds: entry.topics,
    prefix,
    root: plain.slice(prefix?.length ?? 0),
    finite,
    englishParts: splitList(entry.english),
    frame: { german, english },
    isDative: entry.dative,
    aboutThings: entry.things,
    fixedEnglish: entry.fixedEnglish,
    variants: variantsOf(base, finite, entry.also && splitList(entry.also)),
    note: entry.note,
  };
}

const partnersOf = (infinitive, groups) => [
  ...new Set(
    groups
      .filter((group) => group.includes(infinitive))
      .flat()
      .filter((member) => member !== infinitive)
      .map(idOf),
  ),
];

const dictionaryKey = ({ infinitive }) => infinitive.replace(/^sich (.*)/, '$1 sich');

export function compileVerbs({ verbs, topics, neverTogether, mixUps }) {
  const known = new Set(verbs.map((entry) => entry.verb));
  const stranger = [...neverTogether, ...mixUps].flat().find((verb) => !known.has(verb));
  if (stranger) throw new Error(`${stranger}: named in a group but not in the bank`);

  const compiled = verbs.map((entry) => {
    try {
      return {
        ...compileVerb(entry),
        neverWith: partnersOf(entry.verb, neverTogether),
        mixedUpWith: partnersOf(entry.verb, mixUps),
      };
    } catch (cause) {
      throw new Error(`${entry.verb}: ${cause.message}`, { cause });
    }
  });
  return {
    topics: topics.map((topic, sortOrder) => ({ ...topic, sortOrder })),
    verbs: compiled.sort((a, b) => dictionaryKey(a).localeCompare(dictionaryKey(b), 'de')),
  };
}
