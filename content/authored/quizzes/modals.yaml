title: Modal verbs
kind: grammar
sortOrder: 6
questions:
  - prompt: Ich ___ gut schwimmen.
    translation: I can swim well.
    answer: kann
    wrong: [kanne, könnt, kannst]
    explanation: 'In the present, modal verbs have no ending with *ich*. *können* also changes its vowel: *ich kann*.'
  - prompt: Du ___ jetzt ins Bett gehen.
    translation: You (one person) have to go to bed now.
    answer: musst
    wrong: [müsst, muss, müssen]
    explanation: '*müssen* loses its umlaut in the singular: *ich muss*, *du musst*, *er muss*.'
  - prompt: Mein Sohn ___ Arzt werden.
    translation: My son wants to become a doctor.
    answer: will
    wrong: [wollt, willt, wird]
    explanation: '*wollen* (to want) has no ending with *er/sie/es*: *er will*. It does not mean the English “will”.'
  - prompt: Ihr ___ hier spielen.
    translation: You (plural) are allowed to play here.
    answer: dürft
    wrong: [darft, dürfen, darfst]
    explanation: '*dürfen* has *a* only in the singular. The plural keeps the *ü*: *wir dürfen*, *ihr dürft*.'
  - prompt: Wann ___ wir kommen?
    translation: When are we supposed to come?
    answer: sollen
    wrong: [sollt, wollen, wollt]
    explanation: '*sollen* says what someone else wants you to do. Its vowel never changes: *ich soll*, *wir sollen*.'
  - prompt: Anna ___ keinen Kaffee.
    translation: Anna does not like coffee.
    answer: mag
    wrong: [magt, mögt, magst]
    explanation: '*mögen* (to like) is often used with just a noun. Its singular is *ich mag*, *du magst*, *sie mag*.'
  - prompt: Ich ___ einen Tee, bitte.
    translation: I would like a tea, please.
    answer: möchte
    wrong: [mochte, möchtet, mochtest]
    explanation: '*ich möchte* is the polite “I would like”, a form of *mögen*. Without the umlaut, *mochte* means “liked”.'
  - prompt: Hier ___ man nicht rauchen.
    translation: Smoking is not allowed here.
    answer: darf
    wrong: [will, dürft, darfst]
    explanation: '*nicht dürfen* says that something is not allowed. *man* takes the same form as *er*: *man darf*.'
  - prompt: Morgen ___ ich nicht arbeiten.
    translation: I do not have to work tomorrow.
    answer: muss
    wrong: [darf, kann, will]
    explanation: '*nicht müssen* means “not to have to”. For “must not”, use *nicht dürfen*.'
  - prompt: Die Kinder ___ ein Eis essen.
    translation: The children want to eat an ice cream.
    answer: wollen
    wrong: [werden, sollen, müssen]
    explanation: '*wollen* means “to want to”. In the plural it keeps its *o*: *wir wollen*, *sie wollen*.'
  - prompt: Meine Tochter ___ schon lesen.
    translation: My daughter already knows how to read.
    answer: kann
    wrong: [kennt, weiß, muss]
    explanation: 'For a skill that someone has learnt, German uses *können* with the infinitive: *sie kann lesen*.'
  - prompt: Paul kann sehr gut Deutsch ___.
    translation: Paul can speak German very well.
    answer: sprechen
    wrong: [spricht, zu sprechen, gesprochen]
    explanation: 'Only the modal verb is conjugated. The other verb goes to the end as an infinitive, without *zu*.'
  - prompt: Wir müssen heute noch ___.
    translation: We still have to go shopping today.
    answer: einkaufen
    wrong: [kaufen ein, einzukaufen, eingekauft]
    explanation: 'After a modal verb, a separable verb stays in one piece at the end, without *zu*.'
  - prompt: Ich komme nicht, weil ich ___.
    translation: I am not coming because I have to work.
    answer: arbeiten muss
    wrong: [arbeite muss, arbeite müssen, arbeiten musst]
    explanation: 'After *weil*, the conjugated modal verb goes to the very end, straight after the infinitive.'
  - prompt: Gestern ___ ich nicht kommen.
    translation: I was not able to come yesterday.
    answer: konnte
    wrong: [könnte, kannte, konntet]
    explanation: 'The preterite of *können* has no umlaut: *ich konnte*. *ich könnte* means “I would be able to”.'
  - prompt: Letzte Woche ___ wir viel lernen.
    translation: Last week we had to study a lot.
    answer: mussten
    wrong: [müssten, musstet, müsstet]
    explanation: 'Modal verbs lose their umlaut in the preterite: *wir müssen* becomes *wir mussten*.'
  - prompt: Als Kind ___ er nicht fernsehen.
    translation: As a child he was not allowed to watch television.
    answer: durfte
    wrong: [dürfte, darfte, durftet]
    explanation: 'The preterite of *dürfen* drops the umlaut and adds *-te*: *er durfte*.'
  - prompt: Was ___ du am Wochenende machen?
    translation: What do you (one person) want to do at the weekend?
    answer: willst
    wrong: [wollst, wirst, wollt]
    explanation: '*wollen* changes *o* to *i* in the singular: *ich will*, *du willst*. *du wirst* means “you will”.'
