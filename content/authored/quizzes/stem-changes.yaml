title: Present-tense stem changes
kind: grammar
sortOrder: 2
questions:
  - prompt: Wann ___ du nach Hamburg?
    translation: When are you (one person) travelling to Hamburg?
    answer: fährst
    wrong: [fahrst, fährt, fahrt]
    explanation: '*fahren* changes *a* to *ä* with *du* and *er/sie/es*: *du fährst*, *er fährt*.'
  - prompt: Das Baby ___ schon.
    translation: The baby is already sleeping.
    answer: schläft
    wrong: [schlaft, schläfst, schlafen]
    explanation: '*schlafen* changes *a* to *ä* with *du* and *er/sie/es*: *du schläfst*, *es schläft*.'
  - prompt: Lena ___ heute ein rotes Kleid.
    translation: Lena is wearing a red dress today.
    answer: trägt
    wrong: [tragt, trägst, tragen]
    explanation: '*tragen* changes *a* to *ä* with *du* and *er/sie/es*: *du trägst*, *sie trägt*.'
  - prompt: Der Bus ___ vor dem Bahnhof.
    translation: The bus stops in front of the station.
    answer: hält
    wrong: [haltet, hältet, hältst]
    explanation: '*halten* changes *a* to *ä*. Its stem already ends in *t*, and *er hält* adds no ending.'
  - prompt: Du ___ sehr schnell.
    translation: You (one person) run very fast.
    answer: läufst
    wrong: [laufst, läuft, lauft]
    explanation: '*laufen* changes *au* to *äu* with *du* and *er/sie/es*: *du läufst*, *er läuft*.'
  - prompt: Ihr ___ heute das Auto.
    translation: You (plural) are washing the car today.
    answer: wascht
    wrong: [wäscht, wäschst, waschen]
    explanation: '*waschen* has *ä* only in *du wäschst* and *er wäscht*. The *ihr* form keeps the *a*.'
  - prompt: Du ___ sehr gut Deutsch.
    translation: You (one person) speak German very well.
    answer: sprichst
    wrong: [sprechst, spricht, sprecht]
    explanation: '*sprechen* changes *e* to *i* with *du* and *er/sie/es*: *du sprichst*, *er spricht*.'
  - prompt: Mein Bruder ___ gern Käse.
    translation: My brother likes eating cheese.
    answer: isst
    wrong: [esst, ist, essen]
    explanation: '*essen* changes *e* to *i* and keeps its *ss*: *er isst*. With one *s*, *er ist* means “he is”.'
  - prompt: Paul ___ den Bus zur Arbeit.
    translation: Paul takes the bus to work.
    answer: nimmt
    wrong: [nehmt, nimmst, nihmt]
    explanation: '*nehmen* changes *e* to *i*, drops the *h* and doubles the *m*: *du nimmst*, *er nimmt*.'
  - prompt: Hier ___ es einen Supermarkt.
    translation: There is a supermarket here.
    answer: gibt
    wrong: [gebt, gibst, geben]
    explanation: '*geben* changes *e* to *i*: *du gibst*, *es gibt*. The phrase *es gibt* means “there is” or “there are”.'
  - prompt: Ich ___ meiner Mutter im Garten.
    translation: I help my mother in the garden.
    answer: helfe
    wrong: [hilfe, hilft, helft]
    explanation: '*helfen* has *i* in *du hilfst* and *er hilft*, but the *ich* form keeps the *e*.'
  - prompt: Wir ___ heute unsere Freunde.
    translation: We are meeting our friends today.
    answer: treffen
    wrong: [triffen, trifft, trefft]
    explanation: '*treffen* has *i* in *du triffst* and *er trifft*, but the plural forms keep the *e*.'
  - prompt: Welches Buch ___ du gerade?
    translation: Which book are you (one person) reading right now?
    answer: liest
    wrong: [lest, list, liesst]
    explanation: '*lesen* changes *e* to *ie*. Its stem ends in *s*, so *du* adds only *-t*: *du liest*.'
  - prompt: Meine Oma ___ nicht mehr gut.
    translation: My grandma no longer sees well.
    answer: sieht
    wrong: [seht, siehst, siht]
    explanation: '*sehen* changes *e* to *ie* with *du* and *er/sie/es*: *du siehst*, *sie sieht*.'
  - prompt: Was ___ ihr zum Frühstück?
    translation: What do you (plural) eat for breakfast?
    answer: esst
    wrong: [isst, essen, esse]
    explanation: '*essen* has *i* only in *du isst* and *er isst*. The *ihr* form keeps the *e*: *ihr esst*.'
  - prompt: Im Winter ___ es früh dunkel.
    translation: In winter it gets dark early.
    answer: wird
    wrong: [werdet, wirst, wirdt]
    explanation: '*werden* changes *e* to *i* and has irregular endings: *du wirst*, *es wird*.'
  - prompt: Ich ___ die Antwort nicht.
    translation: I do not know the answer.
    answer: weiß
    wrong: [weißt, wisst, weiße]
    explanation: '*wissen* changes its vowel in the whole singular: *ich weiß*, *du weißt*, *er weiß*.'
  - prompt: Tom ___ frisches Brot.
    translation: Tom is buying fresh bread.
    answer: kauft
    wrong: [kaufst, kaufen, käufst]
    explanation: 'Not every verb changes its stem. *laufen* has *er läuft*, but *kaufen* is regular: *er kauft*.'
