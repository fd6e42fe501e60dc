import { glossOf } from '../content/english';
import { chunksOf, formOf } from '../content/german';
import { PERSONS, personsOf, TENSES } from '../content/grammar';
import { questions, quizzes } from '../content/quizzes';
import { sentenceOf } from '../content/sentences';
import { topics, verbs } from '../content/verbs';

const VERB_FIELDS =
  'id infinitive english auxiliary pastParticiple separablePrefix isReflexive isModal ' +
  'stemChanging irregular topicIds note neverWith mixedUpWith';

const verbRecord = (verb) =>
  Object.fromEntries(VERB_FIELDS.split(' ').map((field) => [field, verb[field]]));

const conjugationRecord = (verb, tense, person) => ({
  verbId: verb.id,
  tense,
  person,
  form: formOf(verb, tense, person),
  chunks: chunksOf(verb, tense, person),
  englishGloss: glossOf(verb, tense, person),
});

const forEachCell = (personsFor, toRecord) =>
  verbs.flatMap((verb) =>
    TENSES.flatMap((tense) => personsFor(verb).map((person) => toRecord(verb, tense, person))),
  );

console.log(
  JSON.stringify({
    verbs: verbs.map(verbRecord),
    topics,
    conjugations: forEachCell(() => PERSONS, conjugationRecord),
    sentences: forEachCell(personsOf, sentenceOf),
    quizzes,
    questions,
  }),
);
