import { chunksOf, variantOf } from '../content/german';
import { PERSONS } from '../content/grammar';
import { findVerb } from '../content/verbs';
import { phraseSolution } from './conjugation';
import { shuffled } from './random';

const EXTRA_TILES = 2;

export default {
  id: 'wordwall',
  title: 'Word Wall',
  blurb: 'Build the phrase from tiles.',
  difficulty: 2,
  usesTenses: true,
  instruction: 'Build the phrase',
  help:
    'Tap tiles to build the German, starting with the pronoun, then tap Check. Tap a placed tile ' +
    'to take it back. Two tiles are not needed.',

  makeItem({ verbId, tense, person }, { random }) {
    const verb = findVerb(verbId);
    const chunks = chunksOf(verb, tense, person);
    // Other persons' words in the same tense, unless one also agrees with this subject.
    const misfits = PERSONS.flatMap((other) => chunksOf(verb, tense, other).slice(1)).filter(
      (chunk) => !chunks.includes(chunk) && chunk !== variantOf(verb, tense, person),
    );
    const extras = shuffled([...new Set(misfits)], random).slice(0, EXTRA_TILES);
    return { chunks, tiles: shuffled([...chunks, ...extras], random) };
  },

  countErrors: (item, placed) => (placed.join(' ') === item.chunks.join(' ') ? 0 : 1),
  describeResponse: (item, placed) => `You built “${placed.join(' ')}”`,
  solution: phraseSolution,
};
