const PICTURE_PROMPT = 'Which verb does the picture show?';

function compileQuestion(quizId, question, position) {
  // Sorted, so that the authored order gives nothing away; each run shuffles them anyway.
  const options = [question.answer, ...question.wrong].sort();
  return {
    id: `${quizId}-${position + 1}`,
    quizId,
    prompt: question.picture ? PICTURE_PROMPT : question.prompt,
    translation: question.translation,
    imageAsset: question.picture ? `assets/pictures/${question.picture}.png` : null,
    imageLabel: question.describes,
    options,
    correctIndex: options.indexOf(question.answer),
    explanation: question.explanation,
  };
}

/** Pictures are inlined, so that a browser that has gone offline still shows them. */
export function compileQuizzes(authored, readPicture) {
  const sorted = [...authored].sort((a, b) => a.sortOrder - b.sortOrder);
  const questions = sorted.flatMap((quiz) =>
    quiz.questions.map((question, position) => compileQuestion(quiz.id, question, position)),
  );
  const pictures = {};
  for (const { imageAsset } of questions) {
    const png = imageAsset && readPicture(imageAsset);
    if (png) pictures[imageAsset] = `data:image/png;base64,${png.toString('base64')}`;
  }
  return {
    quizzes: sorted.map(({ id, title, kind }) => ({ id, title, kind })),
    questions,
    pictures,
  };
}
