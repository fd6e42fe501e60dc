// What would make the bundled content wrong or unplayable, one message each.

const VERB_COUNT = 236;
const MIN_VERBS_PER_TOPIC = 12;
const MIN_QUESTIONS_PER_QUIZ = 15;
const MAX_MEANING_LENGTH = 24;

const failed = (name, checks) =>
  checks.filter(([holds]) => !holds).map(([, message]) => `${name}: ${message}`);

const isGermanWord = (word) => /^[a-zäöüß]+$/.test(word ?? '');
const hasSixWords = (forms) => forms.length === 6 && forms.every(isGermanWord);

function verbProblems(verb, { verbs, topics }) {
  const { present, preterite, konjunktiv2 = preterite } = verb.finite;
  const unknownTopic = verb.topicIds.find((id) => !topics.some((topic) => topic.id === id));
  const twin = verbs.find((other) => other !== verb && other.english === verb.english);
  const clash = verb.mixedUpWith.find((id) => verb.neverWith.includes(id));
  const text = JSON.stringify(verb);
  return failed(verb.infinitive, [
    [
      [present, preterite, konjunktiv2].every(hasSixWords) && isGermanWord(verb.pastParticiple),
      'a form is missing, so it has fewer than 30 conjugations',
    ],
    [
      /^be\b/.test(verb.englishParts[0]) || verb.englishParts.length >= 4,
      'an English form is missing',
    ],
    [verb.frame.german && verb.frame.english, 'its frame needs a German and an English side'],
    [verb.topicIds.length > 0, 'it has no topic'],
    [!unknownTopic, `unknown topic "${unknownTopic}"`],
    [!twin, `the meaning "${verb.english}" is repeated in ${twin?.infinitive}`],
    [verb.english.startsWith('to '), 'its meaning must start with "to"'],
    [verb.english.length <= MAX_MEANING_LENGTH, 'its meaning is too long for an answer button'],
    [!/self/.test(verb.english), 'its meaning gives "sich" away'],
    [verbs.filter((other) => other.id === verb.id).length === 1, 'it is listed twice'],
    [!clash, `${clash} is both a mix-up and never together with it`],
    [text === text.normalize('NFC'), 'its text is not in NFC'],
  ]);
}

export function verbBankProblems(bank) {
  const { verbs, topics } = bank;
  return [
    ...failed('verbs', [[verbs.length === VERB_COUNT, `${verbs.length}, not ${VERB_COUNT}`]]),
    ...verbs.flatMap((verb) => verbProblems(verb, bank)),
    ...topics.flatMap(({ id, name }) => {
      const size = verbs.filter((verb) => verb.topicIds.includes(id)).length;
      return failed(name, [[size >= MIN_VERBS_PER_TOPIC, `only ${size} verbs`]]);
    }),
  ];
}

function questionProblems({ id, prompt, options, imageAsset, imageLabel, explanation }, pictures) {
  return failed(id, [
    [
      options.length === 4 && new Set(options.filter(Boolean)).size === 4,
      'it needs exactly four different options',
    ],
    [!imageAsset || pictures[imageAsset], `the picture ${imageAsset} is missing`],
    [!imageAsset || imageLabel, 'its picture has no description'],
    [imageAsset || prompt?.split('___').length === 2, 'its prompt needs exactly one gap'],
    [explanation, 'it has no explanation'],
  ]);
}

export const quizBankProblems = ({ quizzes, questions, pictures }) => [
  ...quizzes.flatMap(({ id }) => {
    const size = questions.filter((question) => question.quizId === id).length;
    return failed(id, [[size >= MIN_QUESTIONS_PER_QUIZ, `only ${size} questions`]]);
  }),
  ...questions.flatMap((question) => questionProblems(question, pictures)),
];
