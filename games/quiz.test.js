import seedrandom from 'seedrandom';
import { findQuestion, quizzes } from '../content/quizzes';
import { bestResult } from '../progress/quizScores';
import { startRound } from './round';
import { quizSetup } from './setup';

test.each(quizzes)('$title draws ten different questions with shuffled options', ({ id }) => {
  const random = seedrandom(id);
  const runs = Array.from({ length: 40 }, () => startRound(quizSetup(id), null, random).items);
  for (const items of runs) {
    expect(new Set(items.map(({ subject }) => subject.questionId)).size).toBe(10);
    for (const { subject, options, correctIndex } of items) {
      const question = findQuestion(subject.questionId);
      expect([question.quizId, options[correctIndex]]).toEqual([
        id,
        question.options[question.correctIndex],
      ]);
    }
  }
  const firstQuestion = runs.flat().filter(({ subject }) => subject.questionId === `${id}-1`);
  expect(new Set(firstQuestion.map(({ correctIndex }) => correctIndex)).size).toBe(4);
});

test('the best result is the highest of that quiz', () => {
  const results = [
    ['modals', 4],
    ['modals', 9],
    ['pictures', 10],
    ['modals', 6],
  ].map(([quizId, score]) => ({ quizId, score, total: 10 }));
  expect(bestResult(results, 'modals').score).toBe(9);
});
