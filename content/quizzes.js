import bank from './built/quizzes.json';

export const { quizzes, questions, pictures } = bank;

export const findQuiz = (id) => quizzes.find((quiz) => quiz.id === id);
export const findQuestion = (id) => questions.find((question) => question.id === id);
export const questionsOf = (quizId) => questions.filter((question) => question.quizId === quizId);
