title: Sein and haben
kind: grammar
sortOrder: 1
questions:
  - prompt: Ich ___ heute sehr müde.
    translation: I am very tired today.
    answer: bin
    wrong: [bist, habe, hast]
    explanation: '*sein* (to be) is irregular: *ich bin*, *du bist*, *er ist*.'
  - prompt: Wie alt ___ du?
    translation: How old are you (one person)?
    answer: bist
    wrong: [hast, bin, hat]
    explanation: 'German gives age with *sein*, as English does with “to be”. The *du* form is *bist*.'
  - prompt: Das Wetter ___ heute schön.
    translation: The weather is nice today.
    answer: ist
    wrong: [hat, bist, habt]
    explanation: '*das Wetter* takes the same form as *es*: *es ist*.'
  - prompt: Wo ___ ihr jetzt?
    translation: Where are you (plural) now?
    answer: seid
    wrong: [sind, habt, haben]
    explanation: 'The *ihr* form of *sein* is *seid*, spelt with a *d*.'
  - prompt: Die Kinder ___ im Garten.
    translation: The children are in the garden.
    answer: sind
    wrong: [seid, haben, habt]
    explanation: '*die Kinder* takes the same form as *sie* (they): *sie sind*.'
  - prompt: Wann ___ du Zeit?
    translation: When do you (one person) have time?
    answer: hast
    wrong: [hat, bist, ist]
    explanation: '*haben* (to have) loses its *b* with *du* and *er/sie/es*: *du hast*, *er hat*.'
  - prompt: Anna ___ einen Hund.
    translation: Anna has a dog.
    answer: hat
    wrong: [hast, ist, habt]
    explanation: 'The *er/sie/es* form of *haben* is *hat*, without the *b*.'
  - prompt: Ihr ___ eine schöne Wohnung.
    translation: You (plural) have a lovely flat.
    answer: habt
    wrong: [haben, seid, hat]
    explanation: 'With *ihr*, *haben* is regular and keeps its *b*: *ihr habt*.'
  - prompt: Wir ___ großen Hunger.
    translation: We are very hungry.
    answer: haben
    wrong: [sind, habt, seid]
    explanation: 'In German you “have” hunger and thirst: *Hunger haben*, *Durst haben*.'
  - prompt: Gestern ___ ich krank.
    translation: I was ill yesterday.
    answer: war
    wrong: [warst, hatte, hattest]
    explanation: 'The preterite of *sein* is *war*. It has no ending with *ich* and *er/sie/es*.'
  - prompt: Wo ___ ihr letzte Woche?
    translation: Where were you (plural) last week?
    answer: wart
    wrong: [waren, warst, hattet]
    explanation: 'The preterite of *sein* adds *-t* for *ihr*: *wir waren*, but *ihr wart*.'
  - prompt: Gestern ___ wir keine Zeit.
    translation: We had no time yesterday.
    answer: hatten
    wrong: [hattet, waren, wart]
    explanation: 'The preterite of *haben* has a double *t*: *ich hatte*, *wir hatten*.'
  - prompt: Wir ___ nach Berlin gefahren.
    translation: We have travelled to Berlin.
    answer: sind
    wrong: [haben, seid, habt]
    explanation: 'Verbs of moving from one place to another, like *fahren*, form the perfect with *sein*.'
  - prompt: Ich ___ eine Pizza gegessen.
    translation: I have eaten a pizza.
    answer: habe
    wrong: [bin, hat, ist]
    explanation: 'Most verbs form the perfect with *haben*, including nearly all with a direct object, like *eine Pizza*.'
  - prompt: Das Baby ___ endlich eingeschlafen.
    translation: The baby has finally fallen asleep.
    answer: ist
    wrong: [hat, bist, hast]
    explanation: 'Verbs for a change of state, like *einschlafen* and *aufwachen*, form the perfect with *sein*.'
  - prompt: Warum ___ du zu Hause geblieben?
    translation: Why did you (one person) stay at home?
    answer: bist
    wrong: [hast, ist, hat]
    explanation: '*bleiben* forms the perfect with *sein*, even though nobody moves: *du bist geblieben*.'
  - prompt: Ich ___ noch nie in Wien gewesen.
    translation: I have never been to Vienna.
    answer: bin
    wrong: [habe, ist, hat]
    explanation: '*sein* forms its own perfect with *sein*: “I have been” is *ich bin gewesen*.'
  - prompt: Die Gäste ___ viel gelacht.
    translation: The guests laughed a lot.
    answer: haben
    wrong: [sind, habt, seid]
    explanation: '*lachen* is neither a change of place nor a change of state, so its perfect takes *haben*.'
