title: Reflexive verbs
kind: grammar
sortOrder: 4
questions:
  - prompt: Ich freue ___ auf das Wochenende.
    translation: I am looking forward to the weekend.
    answer: mich
    wrong: [mir, sich, dir]
    explanation: '*sich freuen* takes an accusative pronoun that matches the subject: *ich freue mich*.'
  - prompt: Du musst ___ beeilen.
    translation: You (one person) have to hurry.
    answer: dich
    wrong: [dir, sich, mir]
    explanation: '*sich beeilen* (to hurry) takes an accusative pronoun. For *du* that is *dich*.'
  - prompt: Paul bedankt ___ für das Geschenk.
    translation: Paul says thanks for the present.
    answer: sich
    wrong: [ihn, ihm, mich]
    explanation: 'The reflexive pronoun for *er*, *sie* and *es* is *sich*: *er bedankt sich*.'
  - prompt: Wir treffen ___ um acht Uhr.
    translation: We are meeting each other at eight o’clock.
    answer: uns
    wrong: [sich, wir, mich]
    explanation: 'The reflexive pronoun for *wir* is *uns*. Here it means “each other”.'
  - prompt: Wie fühlt ihr ___ heute?
    translation: How are you (plural) feeling today?
    answer: euch
    wrong: [sich, uns, dich]
    explanation: '“To feel” well or ill is reflexive in German: *sich fühlen*. The pronoun for *ihr* is *euch*.'
  - prompt: Die Kinder interessieren ___ für Tiere.
    translation: The children are interested in animals.
    answer: sich
    wrong: [ihnen, ihr, ihm]
    explanation: 'The reflexive pronoun for *sie* (they) is *sich*, just as it is for *er/sie/es*.'
  - prompt: Bitte setzen Sie ___, Frau Klein!
    translation: Please sit down, Mrs Klein!
    answer: sich
    wrong: [Ihnen, euch, dich]
    explanation: 'Formal *Sie* takes the reflexive pronoun *sich*, written with a small *s*.'
  - prompt: Ich wasche ___ die Hände.
    translation: I am washing my hands.
    answer: mir
    wrong: [mich, sich, dir]
    explanation: '*die Hände* is the direct object, so the reflexive pronoun is dative: *mir*, not *mich*.'
  - prompt: Wann putzt du ___ die Zähne?
    translation: When do you (one person) brush your teeth?
    answer: dir
    wrong: [dich, sich, mir]
    explanation: '*die Zähne* is the direct object, so the reflexive pronoun is dative: *dir*, not *dich*.'
  - prompt: Ich ziehe ___ schnell an.
    translation: I get dressed quickly.
    answer: mich
    wrong: [mir, sich, dir]
    explanation: 'With no other object, *sich anziehen* takes the accusative: *ich ziehe mich an*.'
  - prompt: Was wünschst du ___ zum Geburtstag?
    translation: What would you (one person) like for your birthday?
    answer: dir
    wrong: [dich, sich, mich]
    explanation: 'In *sich etwas wünschen* the thing wished for is the direct object, so the pronoun is dative: *dir*.'
  - prompt: Erinnerst du ___ an den Urlaub?
    translation: Do you (one person) remember the holiday?
    answer: dich
    wrong: [dir, sich, mir]
    explanation: '*sich erinnern an* (to remember) takes an accusative pronoun: *du erinnerst dich*.'
  - prompt: Wir ___ uns sehr gefreut.
    translation: We were very pleased.
    answer: haben
    wrong: [sind, habt, seid]
    explanation: 'Reflexive verbs form the perfect with *haben*: *wir haben uns gefreut*.'
  - prompt: Lena ___ sich schon umgezogen.
    translation: Lena has already changed her clothes.
    answer: hat
    wrong: [ist, hast, bist]
    explanation: '*sich umziehen* (to get changed) is reflexive and takes *haben*. *umziehen* (to move house) takes *sein*.'
  - prompt: Am Sonntag ___ aus.
    translation: On Sunday I have a rest.
    answer: ruhe ich mich
    wrong: [ich ruhe mich, mich ich ruhe, mich ruhe ich]
    explanation: 'The verb stays in second place. The subject *ich* comes next, and then the reflexive pronoun.'
  - prompt: Ich glaube, dass er ___.
    translation: I think that he is pleased.
    answer: sich freut
    wrong: [freut sich, sich freuen, ihm freut]
    explanation: 'After *dass*, the verb goes to the end, so the reflexive pronoun comes before it: *dass er sich freut*.'
  - prompt: Beeilt ___, der Bus kommt!
    translation: Hurry up, everyone, the bus is coming!
    answer: euch
    wrong: [dich, sich, uns]
    explanation: 'Commands keep the reflexive pronoun. *beeilt* is the *ihr* command, so it takes *euch*.'
  - prompt: Wir möchten ___ entschuldigen.
    translation: We would like to apologise.
    answer: uns
    wrong: [sich, wir, ihr]
    explanation: 'The pronoun matches the subject after a modal verb too: *sich entschuldigen* becomes *uns entschuldigen*.'
