import { clauseOf, variantOf } from '../content/german';
import { sentenceOf } from '../content/sentences';
import { findVerb, withoutSich } from '../content/verbs';
import { counted } from '../progress/wording';
import { sentenceSolution } from './snap';

export const LETTERS = [...'abcdefghijklmnopqrstuvwxyzäöüß'];

export const NOTHING_TYPED = { typed: '', errors: 0 };

/** The accepted spelling that the learner is on the way to. */
export const targetOf = (item, typed) => item.spellings.find((word) => word.startsWith(typed));

export const isSpelt = (item, { typed }) => item.spellings.includes(typed);

export const pressKey = (item, { typed, errors }, letter) =>
  targetOf(item, typed + letter)
    ? { typed: typed + letter, errors }
    : { typed, errors: errors + 1 };

export const revealLetter = (item, { typed, errors }) => ({
  typed: targetOf(item, typed).slice(0, typed.length + 1),
  errors: errors + 1,
});

export default {
  id: 'gapfill',
  title: 'Gapfill',
  blurb: 'Spell the missing verb, letter by letter.',
  difficulty: 3,
  usesTenses: true,
  instruction: 'Spell the missing word',
  help:
    'Spell the missing verb form. A wrong letter counts as an error, and so does Reveal, which ' +
    'fills in the next letter. The word counts as right only without errors.',

  makeItem({ verbId, tense, person }) {
    const verb = findVerb(verbId);
    const { german, english, gapStart, gapLength } = sentenceOf(verb, tense, person);
    const { keyWord } = clauseOf(verb, tense, person);
    return {
      before: german.slice(0, gapStart),
      after: german.slice(gapStart + gapLength),
      english,
      spellings: [keyWord, variantOf(verb, tense, person)].filter(Boolean),
      cue: keyWord === withoutSich(verb.infinitive) ? `${keyWord[0]}…` : verb.infinitive,
    };
  },

  countErrors: (item, typing) => typing.errors,
  describeResponse: (item, { errors }) => `You made ${counted(errors, 'error')}`,
  solution: sentenceSolution,
};
