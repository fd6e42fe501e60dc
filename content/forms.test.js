import { ALL_CELLS, verbNamed } from '../testing/cells';
import { glossOf } from './english';
import { phraseOf } from './german';
import { sentenceOf } from './sentences';
import { badgesOf } from './verbs';

// Each line: infinitive, tense, the right phrase.
const FAULT_KINDS = {
  'prefix left on, or wrongly split': `aufstehen, present, ich stehe auf
    übersetzen, present, ich übersetze
    besuchen, perfect, er hat besucht
    wiederholen, present, ich wiederhole
    vorbereiten, preterite, er bereitete vor`,
  'ge- where none belongs': `reparieren, perfect, er hat repariert
    verkaufen, perfect, er hat verkauft
    anrufen, perfect, er hat angerufen`,
  'a stem that needs a linking e, or does not': `warten, present, du wartest
    finden, present, er findet
    rechnen, present, du rechnest
    atmen, present, ihr atmet
    lernen, present, du lernst
    wohnen, present, ihr wohnt
    finden, preterite, ihr fandet`,
  'a stem in -s, -ß or -z': `reisen, present, du reist
    schließen, present, du schließt
    putzen, present, du putzt`,
  'a vowel change': `fahren, present, du fährst
    lesen, present, du liest
    nehmen, present, er nimmt
    raten, present, er rät
    raten, present, du rätst
    einladen, present, du lädst ein`,
  '-eln and -ern': `sammeln, present, wir sammeln
    sammeln, present, ich sammle
    feiern, present, sie feiern`,
  'werden made regular': `gehen, future, du wirst gehen
    werden, perfect, er ist geworden`,
  'the auxiliary by sense': `aufstehen, perfect, er ist aufgestanden
    sich waschen, perfect, er hat sich gewaschen
    umziehen, perfect, ich bin umgezogen
    sich umziehen, perfect, ich habe mich umgezogen`,
  'reflexive pronouns': `sich anziehen, future, ich werde mich anziehen
    sich merken, present, du merkst dir`,
  'Konjunktiv II': `sein, konjunktiv2, ich wäre
    wissen, konjunktiv2, du wüsstest
    mögen, konjunktiv2, wir möchten
    kommen, konjunktiv2, ihr würdet kommen`,
};

test.each(Object.entries(FAULT_KINDS))('%s', (_, lines) => {
  for (const line of lines.split('\n')) {
    const [infinitive, tense, phrase] = line.trim().split(', ');
    expect(phraseOf(verbNamed(infinitive), tense, phrase.split(' ')[0])).toBe(phrase);
  }
});

test.each([
  ['können', 'preterite', 'wir', 'we were able to'],
  ['können', 'present', 'er', 'he can'],
  ['müssen', 'present', 'ich', 'I have to'],
  ['mögen', 'konjunktiv2', 'ich', 'I would like'],
  ['gehen', 'preterite', 'wir', 'we were going'],
  ['wissen', 'preterite', 'wir', 'we knew'],
  ['gehen', 'perfect', 'du', 'you (one person) have gone'],
  ['sein', 'future', 'ihr', 'you (plural) will be'],
  ['kosten', 'present', 'er', 'it costs'],
])('the gloss of %s, %s, %s is “%s”', (infinitive, tense, person, gloss) => {
  expect(glossOf(verbNamed(infinitive), tense, person)).toBe(gloss);
});

test.each([
  ['aufstehen', ['separable', 'irregular']],
  ['fahren', ['stem-changing', 'irregular']],
  ['bringen', ['irregular']],
  ['können', ['modal', 'irregular']],
  ['sich freuen', ['reflexive']],
  ['arbeiten', []],
])('%s has the badges %j', (infinitive, badges) => {
  expect(badgesOf(verbNamed(infinitive))).toEqual(badges);
});

test('every sentence is whole, with no placeholder left', () => {
  const texts = ALL_CELLS.map(({ verb, tense, person }) => sentenceOf(verb, tense, person)).flatMap(
    ({ german, english }) => [german, english],
  );
  expect(
    texts.filter((text) => !/^[A-Z].+\.$/.test(text) || /[{}]|undefined| {2}|euere/.test(text)),
  ).toEqual([]);
});
