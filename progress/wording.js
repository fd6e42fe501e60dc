import { ATTEMPTS_TO_SCORE } from './scores';

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const scoreText = (score) => (score === null ? '—' : `${score}%`);

/** "5 answers", or how far an unscored verb is: "2 of 3 answers". */
export const answersText = ({ score, attempts }) =>
  score === null ? `${attempts} of ${ATTEMPTS_TO_SCORE} answers` : counted(attempts, 'answer');
