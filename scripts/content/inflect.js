import { PERSONS } from '../../content/grammar';

// The word forms that follow from a verb's principal parts.

const stemOf = (infinitive) => infinitive.replace(/e?n$/, '');

// warten, finden, rechnen, atmen; but not lernen, wohnen, kommen.
const needsLinkingE = (stem) => /([td]|[^aeiouäöülrmnh][mn]|ch[mn])$/.test(stem);
const endsInSibilant = (stem) => /[sßzx]$/.test(stem);

export function changesStem(infinitive, erForm) {
  const stem = stemOf(infinitive);
  return erForm !== `${stem}t` && erForm !== `${stem}et`;
}

function duPresent(infinitive, erForm) {
  // hält → hältst, rät → rätst: here the t belongs to the stem.
  if (changesStem(infinitive, erForm) && stemOf(infinitive).endsWith('t')) return `${erForm}st`;
  const stem = erForm.slice(0, -1);
  return endsInSibilant(stem) ? erForm : `${stem}st`;
}

export function presentForms(infinitive, erForm) {
  const stem = stemOf(infinitive);
  const ich = infinitive.endsWith('eln') ? `${stem.slice(0, -2)}le` : `${stem}e`;
  const ihr = stem + (needsLinkingE(stem) ? 'et' : 't');
  return [ich, duPresent(infinitive, erForm), erForm, infinitive, ihr, infinitive];
}

/** The preterite and the one-word Konjunktiv II take the same endings. */
export function pastForms(erForm) {
  const plural = erForm + (erForm.endsWith('e') ? 'n' : 'en');
  const endsInDental = /[td]$/.test(erForm);
  const du = erForm + (endsInDental || endsInSibilant(erForm) ? 'est' : 'st');
  return [erForm, du, erForm, plural, erForm + (endsInDental ? 'et' : 't'), plural];
}

/**
 * Second forms that are as right as ours, by "tense.person": ich sammele, ich wandre, du fandst,
 * du wärst, and all that follow from a second pair of principal parts (er bäckt, er buk).
 */
export function variantsOf(infinitive, finite, [otherPresent, otherPreterite] = []) {
  const other = {
    present: otherPresent ? presentForms(infinitive, otherPresent) : [...finite.present],
    preterite: otherPreterite ? pastForms(otherPreterite) : [...finite.preterite],
  };
  const stem = stemOf(infinitive);
  if (infinitive.endsWith('eln')) other.present[0] = `${stem}e`;
  if (infinitive.endsWith('ern')) other.present[0] = `${stem.slice(0, -2)}re`;
  const [past, duPast] = other.preterite;
  if (duPast === `${past}est`) other.preterite[1] = past + (endsInSibilant(past) ? 't' : 'st');
  if (past.endsWith('sch')) other.preterite[1] = `${past}est`;

  if (infinitive === 'sein')
    other.konjunktiv2 = ['wäre', 'wärst', 'wäre', 'wären', 'wärt', 'wären'];

  const entries = Object.entries(other).flatMap(([tense, forms]) =>
    forms.flatMap((form, slot) =>
      form === finite[tense][slot] ? [] : [[`${tense}.${PERSONS[slot]}`, form]],
    ),
  );
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export function isWeak(infinitive, preterite, participle) {
  const stem = stemOf(infinitive);
  return [`${stem}te`, `${stem}ete`].includes(preterite) && participle.endsWith('t');
}
