import { readAuthoredQuizzes, readAuthoredVerbs, readPicture } from './authored';
import { compileQuizzes } from './compileQuizzes';
import { compileVerbs } from './compileVerbs';
import { quizBankProblems, verbBankProblems } from './problems';

const authored = readAuthoredVerbs();

function problemsWithGehen(changes) {
  const verbs = authored.verbs.map((entry) =>
    entry.verb === 'gehen' ? { ...entry, ...changes } : entry,
  );
  return verbBankProblems(compileVerbs({ ...authored, verbs }));
}

function problemsWithQuestion(quizId, changes) {
  const quizzes = readAuthoredQuizzes();
  Object.assign(quizzes.find(({ id }) => id === quizId).questions[0], changes);
  return quizBankProblems(compileQuizzes(quizzes, readPicture));
}

test.each([
  [{ present: 'gehe, gehst, geht' }, /^gehen: a form is missing/],
  [{ english: 'go, goes' }, /^gehen: an English form is missing/],
  [{ topics: ['space'] }, /^gehen: unknown topic "space"/],
  [{ means: 'to come' }, /^gehen: the meaning "to come" is repeated in kommen/],
])('the check names a verb with %j', (changes, message) => {
  expect(problemsWithGehen(changes)).toContainEqual(expect.stringMatching(message));
});

test('the build names a verb whose principal parts are incomplete', () => {
  expect(() => problemsWithGehen({ parts: 'geht, ging' })).toThrow(/^gehen: a form is missing/);
});

test.each([
  ['modals', { wrong: ['a', 'b'] }, 'modals-1: it needs exactly four different options'],
  ['modals', { wrong: ['a', 'b', 'b'] }, 'modals-1: it needs exactly four different options'],
  ['modals', { wrong: ['a', 'b', 'c', 'd'] }, 'modals-1: it needs exactly four different options'],
  ['pictures', { picture: 'none' }, 'pictures-1: the picture assets/pictures/none.png is missing'],
])('the check names a question of %s with %j', (quizId, changes, message) => {
  expect(problemsWithQuestion(quizId, changes)).toEqual([message]);
});
