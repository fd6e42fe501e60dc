/** The learner's best result in a quiz, or undefined before the first. */
export const bestResult = (quizResults, quizId) =>
  quizResults
    .filter((result) => result.quizId === quizId)
    .sort((a, b) => b.score / b.total - a.score / a.total)[0];
