import { isInTopics, verbs } from '../content/verbs';
import { trickiest } from '../progress/scores';
import { rulesOf } from './catalogue';
import { subjectsOf } from './draw';

// A setup says what a round is drawn from. It is plain data, so that it can travel in a route.

export const MIN_POOL_SIZE = 4;
const QUIZ_LENGTH = 10;

/** The ids of the verbs that the topic and tricky filters leave. */
export function poolOf({ settings, summary }, { trickyOnly = false } = {}) {
  const tricky = trickyOnly ? trickiest(summary).map((standing) => standing.verbId) : null;
  return verbs
    .filter((verb) => isInTopics(verb, settings.selectedTopicIds))
    .map((verb) => verb.id)
    .filter((verbId) => !tricky || tricky.includes(verbId));
}

export const verbSetup = (game, verbIds, settings) => ({
  game,
  verbIds,
  tenses: rulesOf(game).usesTenses ? settings.selectedTenses : null,
  length: settings.roundLength,
});

export const quizSetup = (quizId) => ({ game: 'quiz', quizId, length: QUIZ_LENGTH });

/** The same game on just these subjects. */
export const missedSetup = (setup, misses) => ({
  ...setup,
  only: misses.map(({ item }) => item.subject),
});

/** Shorter than the chosen length where the pool has too few items. */
export const roundLengthOf = ({ verbIds, tenses, length }) =>
  Math.min(length, verbIds.slice(0, length).flatMap((verbId) => subjectsOf(verbId, tenses)).length);
