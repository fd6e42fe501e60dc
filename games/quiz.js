import { findQuestion } from '../content/quizzes';
import { countChoiceErrors, dealOptions, describeChoice } from './choices';

const GAP = '___';

export default {
  id: 'quiz',
  instruction: 'Choose the answer',
  help: 'Tap the one answer that fits. The explanation stays until you tap Next.',
  waitsForNext: true,

  makeItem({ questionId }, { random }) {
    const { options, correctIndex } = findQuestion(questionId);
    const right = options[correctIndex];
    const wrong = options.filter((option) => option !== right);
    return dealOptions(right, wrong, random);
  },

  countErrors: countChoiceErrors,
  describeResponse: describeChoice,

  solution({ questionId }) {
    const { prompt, translation, imageAsset, options, correctIndex } = findQuestion(questionId);
    return imageAsset
      ? { german: options[correctIndex] }
      : { german: prompt.replace(GAP, options[correctIndex]), english: translation };
  },
};
