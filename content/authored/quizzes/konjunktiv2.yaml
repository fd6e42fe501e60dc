title: Konjunktiv II
kind: grammar
sortOrder: 7
questions:
  - prompt: Wenn ich reich ___, würde ich viel reisen.
    translation: If I were rich, I would travel a lot.
    answer: wäre
    wrong: [war, hätte, würdest]
    explanation: 'The Konjunktiv II of *sein* is *wäre*. It describes something imagined, while *war* is the real past.'
  - prompt: Wenn wir Zeit ___, würden wir kommen.
    translation: If we had time, we would come.
    answer: hätten
    wrong: [hatten, wären, hättet]
    explanation: 'The Konjunktiv II of *haben* is the preterite with an umlaut: *wir hatten* becomes *wir hätten*.'
  - prompt: Ich ___ gern einen Kaffee, bitte.
    translation: I would like a coffee, please.
    answer: hätte
    wrong: [hatte, wäre, hättest]
    explanation: '*ich hätte gern* with a noun is a polite way to order something.'
  - prompt: Ich ___ gern in Berlin wohnen.
    translation: I would like to live in Berlin.
    answer: würde
    wrong: [wurde, wäre, hätte]
    explanation: 'Most verbs form the Konjunktiv II with *würde* and the infinitive. The umlaut matters: *wurde* means “became”.'
  - prompt: Was ___ du mit so viel Geld machen?
    translation: What would you (one person) do with so much money?
    answer: würdest
    wrong: [wurdest, würdet, wärst]
    explanation: '“Would” with an infinitive is *würde*. With *du* it ends in *-est*: *du würdest machen*.'
  - prompt: Wohin ___ ihr gern reisen?
    translation: Where would you (plural) like to travel?
    answer: würdet
    wrong: [wurdet, würden, hättet]
    explanation: 'The *ihr* form of *würde* is *würdet*. The infinitive goes to the end.'
  - prompt: Wir würden gern ein Haus ___.
    translation: We would like to buy a house.
    answer: kaufen
    wrong: [gekauft, zu kaufen, kauft]
    explanation: '*würde* is followed by an infinitive at the end of the clause, without *zu*.'
  - prompt: Frau Klein, ___ Sie mir bitte helfen?
    translation: Mrs Klein, could you (one person) help me, please?
    answer: könnten
    wrong: [konnten, könntest, könntet]
    explanation: 'A polite request uses *könnte*, with an umlaut. Formal *Sie* takes the ending *-en*.'
  - prompt: Mit einem Auto ___ er schneller hier sein.
    translation: With a car he would be able to get here faster.
    answer: könnte
    wrong: [konnte, könnten, kannte]
    explanation: '*er könnte* means “he would be able to”. Without the umlaut, *er konnte* means “he was able to”.'
  - prompt: Du ___ mehr schlafen.
    translation: You (one person) should sleep more.
    answer: solltest
    wrong: [sölltest, solltet, sollten]
    explanation: '*sollte* gives advice. *sollen* takes no umlaut in the Konjunktiv II: *du solltest*.'
  - prompt: Was ___ ihr trinken?
    translation: What would you (plural) like to drink?
    answer: möchtet
    wrong: [mochtet, möchten, möchtest]
    explanation: '*möchte* (would like) is the Konjunktiv II of *mögen*. The *ihr* form is *möchtet*.'
  - prompt: Ohne Auto ___ wir zu Fuß gehen.
    translation: Without a car we would have to walk.
    answer: müssten
    wrong: [mussten, müsstet, dürften]
    explanation: '*wir müssten* means “we would have to”. Without the umlaut, *wir mussten* means “we had to”.'
  - prompt: Wenn ich das ___, würde ich es sagen.
    translation: If I knew that, I would say so.
    answer: wüsste
    wrong: [wusste, wüsstest, wisste]
    explanation: '*wissen* has a one-word Konjunktiv II: the preterite *wusste* with an umlaut, *wüsste*.'
  - prompt: Entschuldigung, ___ ich kurz etwas fragen?
    translation: Excuse me, might I just ask something?
    answer: dürfte
    wrong: [durfte, dürftest, dürften]
    explanation: '*dürfte ich* asks for permission very politely. Without the umlaut, *durfte* means “was allowed to”.'
  - prompt: Meine Eltern ___ jetzt gern am Meer.
    translation: My parents would like to be by the sea now.
    answer: wären
    wrong: [waren, hätten, wärt]
    explanation: '*wäre* with *gern* expresses a wish to be somewhere: *sie wären gern am Meer*.'
  - prompt: Wenn du hier ___, wäre ich glücklich.
    translation: If you (one person) were here, I would be happy.
    answer: wärst
    wrong: [warst, wärt, hättest]
    explanation: 'An imagined condition takes the Konjunktiv II in both halves: *wenn du hier wärst, wäre ich glücklich*.'
  - prompt: Paul ___ gestern gern gekommen.
    translation: Paul would have liked to come yesterday.
    answer: wäre
    wrong: [hätte, würde, wurde]
    explanation: 'For the imagined past, verbs whose perfect takes *sein* use *wäre* and the past participle: *er wäre gekommen*.'
  - prompt: Ich ___ dir gern geholfen.
    translation: I would have liked to help you (one person).
    answer: hätte
    wrong: [wäre, wurde, wärst]
    explanation: 'For the imagined past, verbs whose perfect takes *haben* use *hätte* and the past participle: *ich hätte geholfen*.'
