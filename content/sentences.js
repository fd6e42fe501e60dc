import { englishClauseOf } from './english';
import { clauseOf } from './german';

const POSSESSIVES = {
  ich: 'mein',
  du: 'dein',
  er: 'sein',
  wir: 'unser',
  ihr: 'euer',
  sie: 'ihr',
};

const possessive = (person, ending) =>
  person === 'ihr' && ending ? `eur${ending}` : POSSESSIVES[person] + ending;

const asSentence = (clause) => `${clause[0].toUpperCase()}${clause.slice(1)}.`;

export function sentenceOf(verb, tense, person) {
  const { subject, finite, reflexive, closing, keyWord } = clauseOf(verb, tense, person);
  const middle = verb.frame.german.replace(/\{mein\}([a-z]*)/g, (_, ending) =>
    possessive(person, ending),
  );
  const clause = [subject, finite, reflexive, middle, closing].filter(Boolean).join(' ');
  return {
    id: `${verb.id}.${tense}.${person}`,
    verbId: verb.id,
    tense,
    person,
    german: asSentence(clause),
    english: asSentence(englishClauseOf(verb, tense, person)),
    gapStart: verb.finite[tense] ? subject.length + 1 : clause.length - keyWord.length,
    gapLength: keyWord.length,
  };
}
