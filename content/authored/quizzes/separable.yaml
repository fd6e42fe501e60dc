title: Separable verbs
kind: grammar
sortOrder: 3
questions:
  - prompt: Ich stehe jeden Tag um sieben Uhr ___.
    translation: I get up at seven o’clock every day.
    answer: auf
    wrong: [ein, zu, um]
    explanation: '*aufstehen* means “to get up”. In a main clause in the present tense, the prefix goes to the end.'
  - prompt: Lena ruft heute ihre Mutter ___.
    translation: Lena is phoning her mother today.
    answer: an
    wrong: [ein, um, ab]
    explanation: '*anrufen* means “to phone”. The verb comes second and its prefix last: *sie ruft … an*.'
  - prompt: Wir kaufen im Supermarkt ___.
    translation: We shop at the supermarket.
    answer: ein
    wrong: [an, aus, um]
    explanation: '*einkaufen* means “to shop”. Its prefix splits off and goes to the end: *wir kaufen … ein*.'
  - prompt: Mach bitte das Fenster ___!
    translation: Please close the window!
    answer: zu
    wrong: [auf, an, aus]
    explanation: '*zumachen* is “to close” and *aufmachen* is “to open”. The prefix goes last in a command too.'
  - prompt: Wann kommt ihr in Berlin ___?
    translation: When do you (plural) arrive in Berlin?
    answer: an
    wrong: [ab, aus, ein]
    explanation: '*ankommen* means “to arrive”. The prefix goes to the end in a question too.'
  - prompt: Die Kinder sehen am Abend ___.
    translation: The children watch television in the evening.
    answer: fern
    wrong: [vor, weg, nach]
    explanation: '*fernsehen* means “to watch television”. *fern* splits off like any other separable prefix.'
  - prompt: Du ___ heute dein Zimmer auf.
    translation: You (one person) are tidying your room today.
    answer: räumst
    wrong: [aufräumst, räumt, aufräumen]
    explanation: '*aufräumen* splits in two. *auf* is already at the end, so only *räumst* goes in second place.'
  - prompt: Der Film ___ um acht Uhr an.
    translation: The film starts at eight o’clock.
    answer: fängt
    wrong: [anfängt, fangt, anfangen]
    explanation: '*anfangen* splits in two and changes its vowel just as *fangen* does: *er fängt … an*.'
  - prompt: Gestern ___ der Zug pünktlich ab.
    translation: Yesterday the train left on time.
    answer: fuhr
    wrong: [abfuhr, fuhren, abgefahren]
    explanation: 'Separable verbs split in the preterite too: *abfahren* becomes *er fuhr … ab*.'
  - prompt: Ich muss morgen sehr früh ___.
    translation: I have to get up very early tomorrow.
    answer: aufstehen
    wrong: [stehen auf, aufstehe, aufzustehen]
    explanation: 'After a modal verb like *müssen*, the infinitive goes to the end in one piece, without *zu*.'
  - prompt: Wir werden dich am Bahnhof ___.
    translation: We will pick you (one person) up at the station.
    answer: abholen
    wrong: [holen ab, abgeholt, abzuholen]
    explanation: 'The future is *werden* with the infinitive, and the infinitive stays in one piece: *abholen*.'
  - prompt: Paul hat mich gestern ___.
    translation: Paul phoned me yesterday.
    answer: angerufen
    wrong: [geanrufen, anrufen, gerufen an]
    explanation: 'In the past participle of a separable verb, *ge* comes after the prefix: *an-ge-rufen*.'
  - prompt: Wir haben schon für die Party ___.
    translation: We have already done the shopping for the party.
    answer: eingekauft
    wrong: [geeinkauft, einkauft, gekauft ein]
    explanation: 'The past participle of *einkaufen* is one word, with *ge* after the prefix: *ein-ge-kauft*.'
  - prompt: Ich freue mich, dass du ___.
    translation: I am glad that you (one person) are coming along.
    answer: mitkommst
    wrong: [kommst mit, mitkommen, kommen mit]
    explanation: 'After *dass*, the verb goes to the end and joins its prefix again: *dass du mitkommst*.'
  - prompt: Vergiss nicht, das Licht ___!
    translation: Do not forget to turn off the light!
    answer: auszumachen
    wrong: [zu ausmachen, ausgemacht, zu machen aus]
    explanation: 'With a separable verb, *zu* goes between the prefix and the verb, all in one word: *aus-zu-machen*.'
  - prompt: Ich ___ meine Großeltern.
    translation: I am visiting my grandparents.
    answer: besuche
    wrong: [suche be, besucht, besuchen]
    explanation: 'The prefix *be-* never splits off: *ich besuche*. Nor do *ent-*, *er-*, *ver-* and *zer-*.'
  - prompt: Meine Eltern haben ihr Auto ___.
    translation: My parents have sold their car.
    answer: verkauft
    wrong: [vergekauft, geverkauft, verkaufen]
    explanation: '*ver-* is inseparable, and verbs with an inseparable prefix add no *ge* in the past participle.'
  - prompt: Wir steigen am Bahnhof ___.
    translation: We get off at the station.
    answer: aus
    wrong: [ein, um, auf]
    explanation: 'The prefix sets the meaning: *aussteigen* is “to get off”, *einsteigen* “to get on” and *umsteigen* “to change”.'
