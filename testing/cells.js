import { TENSES } from '../content/grammar';
import { findVerb, verbs } from '../content/verbs';
import { subjectsOf } from '../games/draw';

/** Every verb, tense and person that a game can ask. */
export const ALL_CELLS = verbs
  .flatMap(({ id }) => subjectsOf(id, TENSES))
  .map((subject) => ({ ...subject, subject, verb: findVerb(subject.verbId) }));

export const verbNamed = (infinitive) => verbs.find((verb) => verb.infinitive === infinitive);
