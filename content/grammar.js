export const TENSES = ['present', 'perfect', 'preterite', 'future', 'konjunktiv2'];
export const PERSONS = ['ich', 'du', 'er', 'wir', 'ihr', 'sie'];

export const TENSE_NAMES = {
  present: { english: 'Present', german: 'Präsens' },
  perfect: { english: 'Perfect', german: 'Perfekt' },
  preterite: { english: 'Preterite', german: 'Präteritum' },
  future: { english: 'Future', german: 'Futur I' },
  konjunktiv2: { english: 'Konjunktiv II', german: 'Konjunktiv II' },
};

export const tenseName = (tense) => TENSE_NAMES[tense].english;

/** The persons that games may ask: nobody says "I cost". */
export const personsOf = (verb) => (verb.aboutThings ? ['er', 'sie'] : PERSONS);

/** Where a verb is about things, "es" stands for "er". */
export const pronounOf = (verb, person) => (person === 'er' && verb.aboutThings ? 'es' : person);
