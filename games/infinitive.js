import { findVerb } from '../content/verbs';
import { standingOf } from '../progress/scores';
import { countChoiceErrors, dealOptions, describeChoice } from './choices';
import { wrongMeaningsFor } from './wrongMeanings';

export default {
  id: 'infinitive',
  title: 'Infinitive Quiz',
  blurb: 'Match German verbs to their meanings.',
  difficulty: 1,
  usesTenses: false,
  instruction: 'Choose the meaning',
  help:
    'Tap the English meaning of the German verb. The red line shows its present, preterite and ' +
    'perfect, and the bookmark puts it in your Word Bank or takes it out.\n\n' +
    'Verbs you miss come back in later rounds. A verb gets its score after three answers.',

  makeItem({ verbId }, { summary, random }) {
    const verb = findVerb(verbId);
    const isNew = standingOf(summary, verbId).attempts === 0;
    const wrong = wrongMeaningsFor(verb, { isNew, random });
    const { options, correctIndex } = dealOptions(verb, wrong, random);
    return {
      options: options.map((option) => option.english),
      optionVerbIds: options.map((option) => option.id),
      correctIndex,
    };
  },

  countErrors: countChoiceErrors,
  describeResponse: describeChoice,

  solution({ verbId }) {
    const { infinitive, english } = findVerb(verbId);
    return { german: infinitive, english };
  },
};
