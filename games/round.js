import { questionsOf } from '../content/quizzes';
import { rulesOf } from './catalogue';
import { drawSubjects, spreadOut } from './draw';
import { shuffled } from './random';

function subjectsFor(setup, summary, random) {
  if (setup.only) return spreadOut(setup.only, random);
  if (!setup.quizId) return drawSubjects(setup, summary, random);
  return shuffled(questionsOf(setup.quizId), random)
    .slice(0, setup.length)
    .map((question) => ({ questionId: question.id }));
}

export function startRound(setup, summary, random) {
  const rules = rulesOf(setup.game);
  const items = subjectsFor(setup, summary, random).map((subject) => ({
    subject,
    ...rules.makeItem(subject, { tenses: setup.tenses, summary, random }),
  }));
  return { setup, items, position: 0, answers: [] };
}

export const currentItem = (round) => round.items[round.position];
export const currentAnswer = (round) => round.answers[round.position];
export const isFinished = (round) => round.position === round.items.length;
export const countRight = (answers) => answers.filter((answer) => answer.correct).length;

/** An item takes one answer: a second leaves the round as it is. */
export function withResponse(round, response) {
  const item = currentItem(round);
  if (!item || currentAnswer(round)) return round;
  const errors = rulesOf(round.setup.game).countErrors(item, response);
  const answer = { item, response, errors, correct: errors === 0 };
  return { ...round, answers: [...round.answers, answer] };
}

/** Only an answered item can be left. */
export const advanced = (round) =>
  currentAnswer(round) ? { ...round, position: round.position + 1 } : round;
