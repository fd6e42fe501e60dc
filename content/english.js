import { PERSONS, pronounOf } from './grammar';

const PRONOUNS = {
  ich: { subject: 'I', my: 'my', myself: 'myself' },
  du: { subject: 'you (one person)', my: 'your', myself: 'yourself' },
  er: { subject: 'he', my: 'his', myself: 'himself' },
  es: { subject: 'it', my: 'its', myself: 'itself' },
  wir: { subject: 'we', my: 'our', myself: 'ourselves' },
  ihr: { subject: 'you (plural)', my: 'your', myself: 'yourselves' },
  sie: { subject: 'they', my: 'their', myself: 'themselves' },
};
const AM = ['am', 'are', 'is', 'are', 'are', 'are'];
const WAS = ['was', 'were', 'was', 'were', 'were', 'were'];

function verbPhrase(verb, tense, person) {
  if (verb.fixedEnglish?.[tense]) return verb.fixedEnglish[tense];
  const slot = PERSONS.indexOf(person);
  const [base, heForm, past, participle] = verb.englishParts;
  const withBe = (form) => (/^be\b/.test(base) ? base.replace('be', form) : null);
  switch (tense) {
    case 'present':
      return withBe(AM[slot]) ?? (person === 'er' ? heForm : base);
    case 'perfect':
      return `${person === 'er' ? 'has' : 'have'} ${withBe('been') ?? participle}`;
    case 'preterite':
      return withBe(WAS[slot]) ?? past;
    case 'future':
      return `will ${base}`;
    default:
      return `would ${base}`;
  }
}

function withSubject(verb, person, predicate) {
  const pronouns = PRONOUNS[pronounOf(verb, person)];
  return `${pronouns.subject} ${predicate.replace(/\{(my|myself)\}/g, (_, key) => pronouns[key])}`;
}

/** "we were going". The progressive keeps the preterite apart from the perfect. */
export function glossOf(verb, tense, person) {
  const ingForm = verb.englishParts[4];
  const predicate =
    tense === 'preterite' && ingForm
      ? `${WAS[PERSONS.indexOf(person)]} ${ingForm}`
      : verbPhrase(verb, tense, person);
  return withSubject(verb, person, predicate);
}

/** "we went home": a whole sentence reads better in the simple past. */
export const englishClauseOf = (verb, tense, person) =>
  withSubject(verb, person, `${verbPhrase(verb, tense, person)} ${verb.frame.english}`);
