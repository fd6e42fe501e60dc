import { readAuthoredQuizzes, readAuthoredVerbs, readPicture } from './authored';
import { compileQuizzes } from './compileQuizzes';
import { compileVerbs } from './compileVerbs';
import { quizBankProblems, verbBankProblems } from './problems';

// One record per line keeps the diff of a corrected verb to that verb.
const toJson = (bank) => `${JSON.stringify(bank).replace(/\{"id":|"assets\/[^"]*":/g, '\n$&')}\n`;

/** The text of each built file by its path, and what is wrong with the content. */
export function compileContent() {
  const verbBank = compileVerbs(readAuthoredVerbs());
  const quizBank = compileQuizzes(readAuthoredQuizzes(), readPicture);
  return {
    files: {
      'content/built/verbs.json': toJson(verbBank),
      'content/built/quizzes.json': toJson(quizBank),
    },
    problems: [...verbBankProblems(verbBank), ...quizBankProblems(quizBank)],
  };
}

export function reportProblems(problems) {
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}
