title: Strong past participles
kind: grammar
sortOrder: 5
questions:
  - prompt: Wir sind nach Hause ___.
    translation: We have gone home.
    answer: gegangen
    wrong: [gegeht, gegehen, gegingen]
    explanation: '*gehen* changes its vowel and its consonants: *gehen*, *ging*, *ist gegangen*.'
  - prompt: Ich habe einen Apfel ___.
    translation: I have eaten an apple.
    answer: gegessen
    wrong: [geessen, geesst, gegesst]
    explanation: 'The past participle of *essen* has an extra *g*: *essen*, *aß*, *hat gegessen*.'
  - prompt: Hast du genug Wasser ___?
    translation: Have you (one person) drunk enough water?
    answer: getrunken
    wrong: [getrinkt, getranken, getrinken]
    explanation: '*trinken* follows the pattern *i*, *a*, *u*: *trinken*, *trank*, *hat getrunken*.'
  - prompt: Lena hat ihren Schlüssel ___.
    translation: Lena has found her key.
    answer: gefunden
    wrong: [gefindet, gefanden, gefinden]
    explanation: '*finden* follows the pattern *i*, *a*, *u*: *finden*, *fand*, *hat gefunden*.'
  - prompt: Ich habe dir eine E-Mail ___.
    translation: I have written you (one person) an email.
    answer: geschrieben
    wrong: [geschreibt, geschreiben, geschriebt]
    explanation: '*schreiben* changes *ei* to *ie*: *schreiben*, *schrieb*, *hat geschrieben*.'
  - prompt: Die Kinder sind zu Hause ___.
    translation: The children have stayed at home.
    answer: geblieben
    wrong: [gebleibt, gebleiben, gebliebt]
    explanation: '*bleiben* changes *ei* to *ie* and takes *sein*: *bleiben*, *blieb*, *ist geblieben*.'
  - prompt: Habt ihr mit dem Lehrer ___?
    translation: Have you (plural) spoken to the teacher?
    answer: gesprochen
    wrong: [gesprecht, gesprachen, gesprechen]
    explanation: '*sprechen* follows the pattern *e*, *a*, *o*: *sprechen*, *sprach*, *hat gesprochen*.'
  - prompt: Paul hat den Bus ___.
    translation: Paul has taken the bus.
    answer: genommen
    wrong: [genehmt, genehmen, genahmen]
    explanation: 'The past participle of *nehmen* has *o* and a double *m*: *nehmen*, *nahm*, *hat genommen*.'
  - prompt: Du hast mir sehr ___.
    translation: You (one person) have helped me a lot.
    answer: geholfen
    wrong: [gehelft, gehalfen, gehilfen]
    explanation: '*helfen* follows the pattern *e*, *a*, *o*: *helfen*, *half*, *hat geholfen*.'
  - prompt: Meine Eltern sind nach Rom ___.
    translation: My parents have flown to Rome.
    answer: geflogen
    wrong: [gefliegt, gefliegen, geflogt]
    explanation: '*fliegen* changes *ie* to *o*: *fliegen*, *flog*, *ist geflogen*.'
  - prompt: Ich habe das Buch schon ___.
    translation: I have already read the book.
    answer: gelesen
    wrong: [gelest, gelasen, geliesen]
    explanation: 'Strong past participles end in *-en*, and some keep the vowel of the infinitive: *lesen*, *las*, *hat gelesen*.'
  - prompt: Seid ihr mit dem Zug ___?
    translation: Did you (plural) travel by train?
    answer: gefahren
    wrong: [gefahrt, gefuhren, gefährt]
    explanation: 'The past participle of *fahren* goes back to the vowel of the infinitive: *fahren*, *fuhr*, *ist gefahren*.'
  - prompt: Hast du gut ___?
    translation: Did you (one person) sleep well?
    answer: geschlafen
    wrong: [geschlaft, geschliefen, geschläft]
    explanation: 'The past participle of *schlafen* keeps the *a* and ends in *-en*: *schlafen*, *schlief*, *hat geschlafen*.'
  - prompt: Wir sind noch nie in Bern ___.
    translation: We have never been to Bern.
    answer: gewesen
    wrong: [geseint, gewaren, geworden]
    explanation: 'The past participle of *sein* is *gewesen*: *sein*, *war*, *ist gewesen*. *geworden* belongs to *werden*.'
  - prompt: Ich habe die Frage nicht ___.
    translation: I did not understand the question.
    answer: verstanden
    wrong: [versteht, vergestanden, geverstanden]
    explanation: '*verstehen* changes like *stehen* (*gestanden*), but the inseparable prefix *ver-* takes the place of *ge-*.'
  - prompt: Der Kurs hat schon ___.
    translation: The course has already begun.
    answer: begonnen
    wrong: [beginnt, begannen, gebeginnen]
    explanation: '*beginnen* follows the pattern *i*, *a*, *o*, and verbs with the prefix *be-* add no *ge-*: *hat begonnen*.'
  - prompt: Wir haben unsere Nachbarn ___.
    translation: We have invited our neighbours.
    answer: eingeladen
    wrong: [eingeladet, geeinladen, eingeluden]
    explanation: '*einladen* is strong and separable, so *ge* follows the prefix and the ending is *-en*: *ein-ge-laden*.'
  - prompt: Tom hat sein Handy ___.
    translation: Tom has lost his mobile phone.
    answer: verloren
    wrong: [verliert, verlieren, vergeloren]
    explanation: '*verlieren* changes *ie* to *o* and adds no *ge*: *verlieren*, *verlor*, *hat verloren*.'
