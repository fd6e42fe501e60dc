title: Picture quiz
kind: picture
sortOrder: 8
questions:
  - picture: person-swimming
    describes: A person doing the front crawl in the water
    answer: schwimmen
    wrong: [schneiden, tanzen, schreiben]
    explanation: '*schwimmen* means “to swim”: *er schwimmt*, *er ist geschwommen*.'
  - picture: woman-dancing
    describes: A woman in a swirling red dress, with one arm raised and one foot forward
    answer: tanzen
    wrong: [trinken, putzen, reiten]
    explanation: '*tanzen* means “to dance”: *er tanzt*, *er hat getanzt*.'
  - picture: person-in-bed
    describes: A person in bed with closed eyes
    answer: schlafen
    wrong: [schreiben, laufen, schwimmen]
    explanation: '*schlafen* means “to sleep”: *er schläft*, *er hat geschlafen*.'
  - picture: woman-singer
    describes: A pop star in stage make-up holding a microphone
    answer: singen
    wrong: [fliegen, putzen, baden]
    explanation: '*singen* means “to sing”: *er singt*, *er hat gesungen*.'
  - picture: writing-hand
    describes: A hand holding a pencil with its tip down
    answer: schreiben
    wrong: [schneiden, schlafen, schwimmen]
    explanation: '*schreiben* means “to write”: *er schreibt*, *er hat geschrieben*.'
  - picture: cook
    describes: A chef in a tall white hat holding a wooden spoon
    answer: kochen
    wrong: [rauchen, duschen, tanzen]
    explanation: '*kochen* means “to cook”: *er kocht*, *er hat gekocht*.'
  - picture: grinning-squinting-face
    describes: A face with a wide, happy, open mouth and eyes squeezed shut
    answer: lachen
    wrong: [kochen, laufen, lesen]
    explanation: '*lachen* means “to laugh”: *er lacht*, *er hat gelacht*.'
  - picture: loudly-crying-face
    describes: An unhappy face with tears streaming down
    answer: weinen
    wrong: [reiten, trinken, lesen]
    explanation: '*weinen* means “to cry”: *er weint*, *er hat geweint*.'
  - picture: horse-racing
    describes: A jockey on a galloping horse
    answer: reiten
    wrong: [weinen, heiraten, schneiden]
    explanation: '*reiten* means “to ride (a horse)”: *er reitet*, *er ist geritten*.'
  - picture: airplane
    describes: An aeroplane in the air
    answer: fliegen
    wrong: [singen, laufen, schwimmen]
    explanation: '*fliegen* means “to fly”: *er fliegt*, *er ist geflogen*.'
  - picture: woman-artist
    describes: An artist holding a brush and a palette of colours
    answer: malen
    wrong: [baden, fahren, hören]
    explanation: '*malen* means “to paint”: *er malt*, *er hat gemalt*.'
  - picture: scissors
    describes: An open pair of scissors
    answer: schneiden
    wrong: [schreiben, schlafen, gewinnen]
    explanation: '*schneiden* means “to cut”: *er schneidet*, *er hat geschnitten*.'
  - picture: shower
    describes: Water spraying from a shower head
    answer: duschen
    wrong: [rauchen, kochen, denken]
    explanation: '*duschen* means “to shower”: *er duscht*, *er hat geduscht*.'
  - picture: open-book
    describes: An open book
    answer: lesen
    wrong: [laufen, lachen, baden]
    explanation: '*lesen* means “to read”: *er liest*, *er hat gelesen*.'
  - picture: ear
    describes: A human ear
    answer: hören
    wrong: [sehen, fahren, malen]
    explanation: '*hören* means “to hear”: *er hört*, *er hat gehört*.'
  - picture: person-running
    describes: A person in sports clothes taking long, fast strides
    answer: laufen
    wrong: [lesen, schlafen, rauchen]
    explanation: '*laufen* means “to run”: *er läuft*, *er ist gelaufen*.'
  - picture: partying-face
    describes: A face with a party hat, a party blower and confetti
    answer: feiern
    wrong: [fahren, fallen, fliegen]
    explanation: '*feiern* means “to celebrate”: *er feiert*, *er hat gefeiert*.'
  - picture: 1st-place-medal
    describes: A gold medal with the number one on it
    answer: gewinnen
    wrong: [heiraten, trinken, schneiden]
    explanation: '*gewinnen* means “to win”: *er gewinnt*, *er hat gewonnen*.'
