# The verb bank: meaning, principal parts, English forms and one sentence frame for each verb.
# A frame is "German middle field | English tail" and must hold in every person and tense.

- verb: abfahren
  means: to depart
  parts: fährt ab, fuhr ab, ist abgefahren
  english: depart, departs, departed, departed, departing
  frame: pünktlich | on time
  topics: [travel]

- verb: abgeben
  means: to hand in
  parts: gibt ab, gab ab, hat abgegeben
  english: hand in, hands in, handed in, handed in, handing in
  frame: '{mein}e Hausaufgaben | {my} homework'
  topics: [school, work]

- verb: abholen
  means: to pick up
  parts: holt ab, holte ab, hat abgeholt
  english: pick up, picks up, picked up, picked up, picking up
  frame: die Kinder von der Schule | the children from school
  topics: [people, travel]

- verb: abwaschen
  means: to wash up
  parts: wäscht ab, wusch ab, hat abgewaschen
  english: wash up, washes up, washed up, washed up, washing up
  frame: die Teller | the plates
  topics: [daily, food]
  note: 'It means to do the dishes. To wash yourself is *sich waschen*.'

- verb: anbieten
  means: to offer
  parts: bietet an, bot an, hat angeboten
  english: offer, offers, offered, offered, offering
  frame: den Gästen Kaffee | the guests coffee
  topics: [food, people]

- verb: ändern
  means: to change
  parts: ändert, änderte, hat geändert
  english: change, changes, changed, changed, changing
  frame: den Plan | the plan
  topics: [basics, work]
  note: 'When something changes by itself it is reflexive: *Das Wetter ändert sich.*'

- verb: anfangen
  means: to start
  parts: fängt an, fing an, hat angefangen
  english: start, starts, started, started, starting
  frame: mit der Arbeit | work
  topics: [basics, work]

- verb: anklicken
  means: to click on
  parts: klickt an, klickte an, hat angeklickt
  english: click, clicks, clicked, clicked, clicking
  frame: den Link | on the link
  topics: [work]

- verb: ankommen
  means: to arrive
  parts: kommt an, kam an, ist angekommen
  english: arrive, arrives, arrived, arrived, arriving
  frame: am Bahnhof | at the station
  topics: [travel]

- verb: anmachen
  means: to switch on
  parts: macht an, machte an, hat angemacht
  english: switch on, switches on, switched on, switched on, switching on
  frame: das Licht | the light
  topics: [daily]

- verb: sich anmelden
  means: to register
  parts: meldet sich an, meldete sich an, hat sich angemeldet
  english: register, registers, registered, registered, registering
  frame: für den Kurs | for the course
  topics: [school]
  note: 'On a computer it means “to log in”.'

- verb: anprobieren
  means: to try on
  parts: probiert an, probierte an, hat anprobiert
  english: try on, tries on, tried on, tried on, trying on
  frame: neue Schuhe | new shoes
  topics: [shopping]

- verb: anrufen
  means: to phone
  parts: ruft an, rief an, hat angerufen
  english: phone, phones, phoned, phoned, phoning
  frame: '{mein}e Oma | {my} grandma'
  topics: [talking, people]

- verb: sich ansehen
  means: to have a look at
  parts: sieht sich an, sah sich an, hat sich angesehen
  dative: true
  english: have a look, has a look, had a look, had a look, having a look
  frame: die Fotos | at the photos
  topics: [leisure, shopping]
  note: 'The pronoun is dative: *Ich sehe mir die Fotos an.* With a film or a match it means “to watch”.'

- verb: antworten
  means: to answer
  parts: antwortet, antwortete, hat geantwortet
  english: answer, answers, answered, answered, answering
  frame: auf die Frage | the question
  topics: [talking, school]
  note: 'The person you answer is in the dative: *Ich antworte dem Lehrer.*'

- verb: sich anziehen
  means: to get dressed
  parts: zieht sich an, zog sich an, hat sich angezogen
  english: get dressed, gets dressed, got dressed, got dressed, getting dressed
  frame: schnell | quickly
  topics: [daily]
  note: 'Without *sich* it means “to put on” clothes: *Ich ziehe die Jacke an.*'

- verb: arbeiten
  means: to work
  parts: arbeitet, arbeitete, hat gearbeitet
  english: work, works, worked, worked, working
  frame: im Büro | in the office
  topics: [work]

- verb: sich ärgern
  means: to be annoyed
  parts: ärgert sich, ärgerte sich, hat sich geärgert
  english: be annoyed
  frame: über den Lärm | about the noise
  topics: [feelings]
  note: 'Without *sich* it means “to annoy” someone.'

- verb: atmen
  means: to breathe
  parts: atmet, atmete, hat geatmet
  english: breathe, breathes, breathed, breathed, breathing
  frame: tief | deeply
  topics: [health]

- verb: aufhören
  means: to stop
  parts: hört auf, hörte auf, hat aufgehört
  english: stop, stops, stopped, stopped
  frame: mit dem Rauchen | smoking
  topics: [basics]
  note: 'It means to stop doing something. A bus or a car that stops takes *halten*.'

- verb: aufräumen
  means: to tidy up
  parts: räumt auf, räumte auf, hat aufgeräumt
  english: tidy up, tidies up, tidied up, tidied up, tidying up
  frame: '{mein} Zimmer | {my} room'
  topics: [daily]

- verb: aufstehen
  means: to get up
  parts: steht auf, stand auf, ist aufgestanden
  english: get up, gets up, got up, got up, getting up
  frame: früh | early
  topics: [daily]

- verb: aufwachen
  means: to wake up
  parts: wacht auf, wachte auf, ist aufgewacht
  english: wake up, wakes up, woke up, woken up, waking up
  frame: spät | late
  topics: [daily]

- verb: ausfüllen
  means: to fill in
  parts: füllt aus, füllte aus, hat ausgefüllt
  english: fill in, fills in, filled in, filled in, filling in
  frame: das Formular | the form
  topics: [work]

- verb: ausgeben
  means: to spend (money)
  parts: gibt aus, gab aus, hat ausgegeben
  english: spend, spends, spent, spent, spending
  frame: viel Geld | a lot of money
  topics: [shopping]
  note: 'Use it for money. To spend time is *verbringen*.'

- verb: ausgehen
  means: to go out
  parts: geht aus, ging aus, ist ausgegangen
  english: go out, goes out, went out, gone out, going out
  frame: mit Freunden | with friends
  topics: [leisure, people]

- verb: ausmachen
  means: to switch off
  parts: macht aus, machte aus, hat ausgemacht
  english: switch off, switches off, switched off, switched off, switching off
  frame: den Fernseher | the television
  topics: [daily]
  note: 'It also means “to agree on”: *Wir machen einen Termin aus.*'

- verb: sich ausruhen
  means: to rest
  parts: ruht sich aus, ruhte sich aus, hat sich ausgeruht
  english: rest, rests, rested, rested, resting
  frame: auf dem Sofa | on the sofa
  topics: [health, daily]

- verb: aussehen
  means: to look (appear)
  parts: sieht aus, sah aus, hat ausgesehen
  english: look, looks, looked, looked
  frame: müde | tired
  topics: [health, people]
  note: 'It says how someone or something looks: *Du siehst gut aus.* To look at something is *sich ansehen*.'

- verb: aussteigen
  means: to get off
  parts: steigt aus, stieg aus, ist ausgestiegen
  english: get off, gets off, got off, got off, getting off
  frame: am Bahnhof | at the station
  topics: [travel]
  note: 'With a car it means “to get out”.'

- verb: sich ausziehen
  means: to get undressed
  parts: zieht sich aus, zog sich aus, hat sich ausgezogen
  english: get undressed, gets undressed, got undressed, got undressed, getting undressed
  frame: im Badezimmer | in the bathroom
  topics: [daily]
  note: 'Without *sich* it means “to take off” clothes or, with *sein*, “to move out”: *Er ist ausgezogen.*'

- verb: backen
  means: to bake
  parts: backt, backte, hat gebacken
  also: bäckt, buk
  english: bake, bakes, baked, baked, baking
  frame: einen Kuchen | a cake
  topics: [food]
  note: '*Du bäckst* and *er bäckt* are just as right as *du backst* and *er backt*.'

- verb: baden
  means: to have a bath
  parts: badet, badete, hat gebadet
  english: have a bath, has a bath, had a bath, had a bath, having a bath
  frame: jeden Abend | every evening
  topics: [daily, health]
  note: 'It also means “to go for a swim”: *Wir baden im See.*'

- verb: bauen
  means: to build
  parts: baut, baute, hat gebaut
  english: build, builds, built, built, building
  frame: ein Haus | a house
  topics: [work, daily]

- verb: bedeuten
  means: to mean
  parts: bedeutet, bedeutete, hat bedeutet
  things: true
  english: mean, means, meant, meant
  frame: viel Arbeit | a lot of work
  topics: [talking, school]

- verb: sich beeilen
  means: to hurry
  parts: beeilt sich, beeilte sich, hat sich beeilt
  english: hurry, hurries, hurried, hurried, hurrying
  frame: auf dem Weg zur Schule | on the way to school
  topics: [daily, travel]

- verb: beginnen
  means: to begin
  parts: beginnt, begann, hat begonnen
  english: begin, begins, began, begun, beginning
  frame: mit einer Übung | with an exercise
  topics: [basics, school]

- verb: bekommen
  means: to receive
  parts: bekommt, bekam, hat bekommen
  english: receive, receives, received, received
  frame: einen Brief | a letter
  topics: [basics]
  note: 'It is the everyday word for “to get” something. It never means “to become”, which is *werden*.'

- verb: benutzen
  means: to use
  parts: benutzt, benutzte, hat benutzt
  english: use, uses, used, used, using
  frame: ein Wörterbuch | a dictionary
  topics: [basics, work]

- verb: beschreiben
  means: to describe
  parts: beschreibt, beschrieb, hat beschrieben
  english: describe, describes, described, described, describing
  frame: das Bild | the picture
  topics: [talking, school]

- verb: sich beschweren
  means: to complain
  parts: beschwert sich, beschwerte sich, hat sich beschwert
  english: complain, complains, complained, complained, complaining
  frame: über das Essen | about the food
  topics: [talking, shopping]

- verb: besichtigen
  means: to visit (a sight)
  parts: besichtigt, besichtigte, hat besichtigt
  english: visit, visits, visited, visited, visiting
  frame: das Schloss | the castle
  topics: [travel]

- verb: bestellen
  means: to order
  parts: bestellt, bestellte, hat bestellt
  english: order, orders, ordered, ordered, ordering
  frame: eine Pizza | a pizza
  topics: [food, shopping]

- verb: besuchen
  means: to visit
  parts: besucht, besuchte, hat besucht
  english: visit, visits, visited, visited, visiting
  frame: '{mein}e Eltern | {my} parents'
  topics: [people, travel]
  note: 'With a school or a course it means “to attend”: *Ich besuche einen Deutschkurs.*'

- verb: sich bewerben
  means: to apply (for a job)
  parts: bewirbt sich, bewarb sich, hat sich beworben
  english: apply, applies, applied, applied, applying
  frame: um eine Stelle | for a job
  topics: [work]

- verb: bezahlen
  means: to pay for
  parts: bezahlt, bezahlte, hat bezahlt
  english: pay, pays, paid, paid, paying
  frame: das Essen | for the meal
  topics: [shopping, food]

- verb: bieten
  means: to offer (provide)
  parts: bietet, bot, hat geboten
  english: offer, offers, offered, offered, offering
  frame: guten Service | good service
  topics: [shopping, work]
  note: 'At an auction it means “to bid”. To offer someone a drink or help, use *anbieten*.'

- verb: bitten
  means: to ask for
  parts: bittet, bat, hat gebeten
  english: ask for, asks for, asked for, asked for, asking for
  frame: um Hilfe | help
  topics: [talking]
  note: 'Use *bitten* for a request and *fragen* for a question. What you ask for follows *um*.'

- verb: bleiben
  means: to stay
  parts: bleibt, blieb, ist geblieben
  english: stay, stays, stayed, stayed, staying
  frame: zu Hause | at home
  topics: [basics, travel]

- verb: braten
  means: to fry
  parts: brät, briet, hat gebraten
  english: fry, fries, fried, fried, frying
  frame: den Fisch in der Pfanne | the fish in the pan
  topics: [food]
  note: 'For meat in the oven it means “to roast”.'

- verb: brauchen
  means: to need
  parts: braucht, brauchte, hat gebraucht
  english: need, needs, needed, needed
  frame: neue Schuhe | new shoes
  topics: [basics, shopping]
  note: 'Its Konjunktiv II is often one word in everyday German: *ich bräuchte*.'

- verb: bringen
  means: to bring
  parts: bringt, brachte, hat gebracht
  english: bring, brings, brought, brought, bringing
  frame: den Gästen Wasser | the guests water
  topics: [basics]
  note: 'It also means “to take” someone or something to a place: *Ich bringe dich zum Bahnhof.*'

- verb: buchen
  means: to book
  parts: bucht, buchte, hat gebucht
  english: book, books, booked, booked, booking
  frame: einen Flug | a flight
  topics: [travel]

- verb: buchstabieren
  means: to spell
  parts: buchstabiert, buchstabierte, hat buchstabiert
  english: spell, spells, spelt, spelt, spelling
  frame: das Wort | the word
  topics: [school, talking]

- verb: danken
  means: to thank
  parts: dankt, dankte, hat gedankt
  english: thank, thanks, thanked, thanked
  frame: dem Lehrer | the teacher
  topics: [talking, people]
  note: 'The person you thank is in the dative: *Ich danke dir.*'

- verb: dauern
  means: to last
  parts: dauert, dauerte, hat gedauert
  things: true
  english: last, lasts, lasted, lasted
  frame: eine Stunde | an hour
  topics: [travel, basics]
  note: 'It often means “to take” time: *Wie lange dauert die Fahrt?*'

- verb: denken
  means: to think
  parts: denkt, dachte, hat gedacht
  english: think, thinks, thought, thought, thinking
  frame: an {mein}e Familie | about {my} family
  topics: [feelings]

- verb: drucken
  means: to print
  parts: druckt, druckte, hat gedruckt
  english: print, prints, printed, printed, printing
  frame: den Text | the text
  topics: [work]

- verb: drücken
  means: to press
  parts: drückt, drückte, hat gedrückt
  english: press, presses, pressed, pressed, pressing
  frame: den Knopf | the button
  topics: [daily]
  note: 'On a door, *drücken* means “push” and *ziehen* means “pull”.'

- verb: dürfen
  means: to be allowed to
  parts: darf, durfte, hat gedurft
  modal: true
  present: darf, darfst, darf, dürfen, dürft, dürfen
  konjunktiv2: dürfte
  english: be allowed to
  frame: ins Kino | go to the cinema
  topics: [basics]
  note: '*Ich darf nicht* means “I must not”. With a second verb the perfect is *Ich habe gehen dürfen.*'

- verb: duschen
  means: to shower
  parts: duscht, duschte, hat geduscht
  english: shower, showers, showered, showered, showering
  frame: mit kaltem Wasser | with cold water
  topics: [daily, health]
  note: '*Ich dusche mich* is just as right as *ich dusche*.'

- verb: einkaufen
  means: to shop
  parts: kauft ein, kaufte ein, hat eingekauft
  english: shop, shops, shopped, shopped, shopping
  frame: im Supermarkt | at the supermarket
  topics: [shopping, food]
  note: '*Ich gehe einkaufen* means “I go shopping”.'

- verb: einladen
  means: to invite
  parts: lädt ein, lud ein, hat eingeladen
  english: invite, invites, invited, invited, inviting
  frame: '{mein}e Freunde | {my} friends'
  topics: [people]

- verb: einschlafen
  means: to fall asleep
  parts: schläft ein, schlief ein, ist eingeschlafen
  english: fall asleep, falls asleep, fell asleep, fallen asleep, falling asleep
  frame: auf dem Sofa | on the sofa
  topics: [daily]

- verb: einsteigen
  means: to get on
  parts: steigt ein, stieg ein, ist eingestiegen
  english: get on, gets on, got on, got on, getting on
  frame: in den Bus | the bus
  topics: [travel]
  note: 'With a car it means “to get in”.'

- verb: empfehlen
  means: to recommend
  parts: empfiehlt, empfahl, hat empfohlen
  english: recommend, recommends, recommended, recommended
  frame: die Suppe | the soup
  topics: [food, shopping]

- verb: enden
  means: to end
  parts: endet, endete, hat geendet
  things: true
  english: end, ends, ended, ended, ending
  frame: mit einem Lied | with a song
  topics: [basics]

- verb: entscheiden
  means: to decide
  parts: entscheidet, entschied, hat entschieden
  english: decide, decides, decided, decided
  frame: schnell | quickly
  topics: [feelings, work]
  note: 'When you choose between things it is usually reflexive: *Ich entscheide mich für den Salat.*'

- verb: sich entschuldigen
  means: to apologise
  parts: entschuldigt sich, entschuldigte sich, hat sich entschuldigt
  english: apologise, apologises, apologised, apologised, apologising
  frame: für den Fehler | for the mistake
  topics: [talking, people]
  note: 'Without *sich* it means “to excuse”: *Entschuldigen Sie!*'

- verb: sich erinnern
  means: to remember
  parts: erinnert sich, erinnerte sich, hat sich erinnert
  english: remember, remembers, remembered, remembered
  frame: an den Urlaub | the holiday
  topics: [feelings]
  note: 'Without *sich* it means “to remind”.'

- verb: erklären
  means: to explain
  parts: erklärt, erklärte, hat erklärt
  english: explain, explains, explained, explained, explaining
  frame: die Regel | the rule
  topics: [school, talking]

- verb: erlauben
  means: to allow
  parts: erlaubt, erlaubte, hat erlaubt
  english: allow, allows, allowed, allowed
  frame: dem Kind ein Eis | the child an ice cream
  topics: [people]

- verb: erzählen
  means: to tell
  parts: erzählt, erzählte, hat erzählt
  english: tell, tells, told, told, telling
  frame: eine Geschichte | a story
  topics: [talking]

- verb: essen
  means: to eat
  parts: isst, aß, hat gegessen
  english: eat, eats, ate, eaten, eating
  frame: einen Apfel | an apple
  topics: [food]

- verb: fahren
  means: to drive
  parts: fährt, fuhr, ist gefahren
  english: drive, drives, drove, driven, driving
  frame: nach Berlin | to Berlin
  topics: [travel]
  note: 'It also means to go by bus, train or bike. With a direct object it takes *haben*: *Ich habe das Auto gefahren.*'

- verb: fallen
  means: to fall
  parts: fällt, fiel, ist gefallen
  english: fall, falls, fell, fallen, falling
  frame: ins Wasser | into the water
  topics: [health, basics]

- verb: fangen
  means: to catch
  parts: fängt, fing, hat gefangen
  english: catch, catches, caught, caught
  frame: den Ball | the ball
  topics: [leisure]

- verb: fehlen
  means: to be missing
  parts: fehlt, fehlte, hat gefehlt
  english: be missing
  frame: auf dem Foto | from the photo
  topics: [school, basics]
  note: 'At school or work it means “to be absent”. *Du fehlst mir* means “I miss you”.'

- verb: feiern
  means: to celebrate
  parts: feiert, feierte, hat gefeiert
  english: celebrate, celebrates, celebrated, celebrated, celebrating
  frame: mit Freunden | with friends
  topics: [people, leisure]

- verb: fernsehen
  means: to watch TV
  parts: sieht fern, sah fern, hat ferngesehen
  english: watch TV, watches TV, watched TV, watched TV, watching TV
  frame: im Wohnzimmer | in the living room
  topics: [leisure, daily]

- verb: finden
  means: to find
  parts: findet, fand, hat gefunden
  english: find, finds, found, found
  frame: '{mein}en Schlüssel | {my} key'
  topics: [basics]
  note: 'It also gives an opinion: *Ich finde den Film gut.*'

- verb: fliegen
  means: to fly
  parts: fliegt, flog, ist geflogen
  english: fly, flies, flew, flown, flying
  frame: nach Spanien | to Spain
  topics: [travel]
  note: 'With a direct object it takes *haben*: *Sie hat das Flugzeug geflogen.*'

- verb: fotografieren
  means: to take photos
  parts: fotografiert, fotografierte, hat fotografiert
  english: take photos, takes photos, took photos, taken photos, taking photos
  frame: die Kirche | of the church
  topics: [leisure, travel]

- verb: fragen
  means: to ask
  parts: fragt, fragte, hat gefragt
  english: ask, asks, asked, asked, asking
  frame: nach dem Weg | the way
  topics: [talking, school]

- verb: sich freuen
  means: to be pleased
  parts: freut sich, freute sich, hat sich gefreut
  english: be pleased
  frame: über das Geschenk | with the present
  topics: [feelings]
  note: 'With *auf* it means “to look forward to”: *Ich freue mich auf die Ferien.*'

- verb: frühstücken
  means: to have breakfast
  parts: frühstückt, frühstückte, hat gefrühstückt
  english: have breakfast, has breakfast, had breakfast, had breakfast, having breakfast
  frame: in der Küche | in the kitchen
  topics: [food, daily]

- verb: sich fühlen
  means: to feel
  parts: fühlt sich, fühlte sich, hat sich gefühlt
  english: feel, feels, felt, felt, feeling
  frame: krank | ill
  topics: [feelings, health]

- verb: geben
  means: to give
  parts: gibt, gab, hat gegeben
  english: give, gives, gave, given, giving
  frame: dem Kind einen Apfel | the child an apple
  topics: [basics]
  note: '*Es gibt* means “there is” or “there are”.'

- verb: gefallen
  means: to please
  parts: gefällt, gefiel, hat gefallen
  things: true
  english: please, pleases, pleased, pleased
  frame: den Gästen | the guests
  topics: [feelings, shopping]
  note: 'It is the usual way to say you like something: *Es gefällt mir* means “I like it”. The person is in the dative.'

- verb: gehen
  means: to go
  parts: geht, ging, ist gegangen
  english: go, goes, went, gone, going
  frame: nach Hause | home
  topics: [basics, travel]
  note: 'It often means to go on foot. To go by car, bus or train, use *fahren*.'

- verb: gehören
  means: to belong
  parts: gehört, gehörte, hat gehört
  things: true
  english: belong, belongs, belonged, belonged
  frame: dem Lehrer | to the teacher
  topics: [basics]
  note: 'The owner is in the dative: *Das Buch gehört mir.*'

- verb: genießen
  means: to enjoy
  parts: genießt, genoss, hat genossen
  english: enjoy, enjoys, enjoyed, enjoyed, enjoying
  frame: den Urlaub | the holiday
  topics: [feelings, food, travel]

- verb: gewinnen
  means: to win
  parts: gewinnt, gewann, hat gewonnen
  english: win, wins, won, won
  frame: das Spiel | the game
  topics: [leisure]

- verb: glauben
  means: to believe
  parts: glaubt, glaubte, hat geglaubt
  english: believe, believes, believed, believed
  frame: die Geschichte | the story
  topics: [feelings]
  note: 'The person you believe is in the dative: *Ich glaube dir.* It also means “to think” that something is so.'

- verb: gratulieren
  means: to congratulate
  parts: gratuliert, gratulierte, hat gratuliert
  english: congratulate, congratulates, congratulated, congratulated, congratulating
  frame: dem Gewinner | the winner
  topics: [people]
  note: 'The person you congratulate is in the dative: *Ich gratuliere dir.*'

- verb: grillen
  means: to barbecue
  parts: grillt, grillte, hat gegrillt
  english: barbecue, barbecues, barbecued, barbecued, barbecuing
  frame: im Garten Würstchen | sausages in the garden
  topics: [food]

- verb: haben
  means: to have
  parts: hat, hatte, hat gehabt
  present: habe, hast, hat, haben, habt, haben
  konjunktiv2: hätte
  english: have, has, had, had
  frame: einen Hund | a dog
  topics: [basics]

- verb: halten
  means: to hold
  parts: hält, hielt, hat gehalten
  english: hold, holds, held, held, holding
  frame: das Baby | the baby
  topics: [basics]
  note: 'Of a vehicle it means “to stop”: *Der Bus hält hier.*'

- verb: hassen
  means: to hate
  parts: hasst, hasste, hat gehasst
  english: hate, hates, hated, hated
  frame: den Regen | the rain
  topics: [feelings]

- verb: heiraten
  means: to get married
  parts: heiratet, heiratete, hat geheiratet
  english: get married, gets married, got married, got married, getting married
  frame: in der Kirche | in church
  topics: [people]
  note: 'It also means “to marry” someone, with no preposition: *Er heiratet seine Freundin.*'

- verb: heißen
  means: to be called
  parts: heißt, hieß, hat geheißen
  english: be called
  frame: Müller | Müller
  topics: [people, basics]
  note: 'It also means “to mean”: *Was heißt das?*'

- verb: helfen
  means: to help
  parts: hilft, half, hat geholfen
  english: help, helps, helped, helped, helping
  frame: '{mein}er Mutter | {my} mother'
  topics: [people, work]
  note: 'The person you help is in the dative: *Ich helfe dir.*'

- verb: herunterladen
  means: to download
  parts: lädt herunter, lud herunter, hat heruntergeladen
  english: download, downloads, downloaded, downloaded, downloading
  frame: die App | the app
  topics: [work, leisure]

- verb: hoffen
  means: to hope
  parts: hofft, hoffte, hat gehofft
  english: hope, hopes, hoped, hoped, hoping
  frame: auf gutes Wetter | for good weather
  topics: [feelings]

- verb: holen
  means: to fetch
  parts: holt, holte, hat geholt
  english: fetch, fetches, fetched, fetched, fetching
  frame: ein Glas Wasser | a glass of water
  topics: [daily, shopping]

- verb: hören
  means: to hear
  parts: hört, hörte, hat gehört
  english: hear, hears, heard, heard
  frame: eine Stimme | a voice
  topics: [health, talking]
  note: 'With music or the radio it means “to listen to”: *Ich höre Musik.*'

- verb: husten
  means: to cough
  parts: hustet, hustete, hat gehustet
  english: cough, coughs, coughed, coughed, coughing
  frame: laut | loudly
  topics: [health]

- verb: sich interessieren
  means: to be interested
  parts: interessiert sich, interessierte sich, hat sich interessiert
  english: be interested
  frame: für Musik | in music
  topics: [feelings, leisure]

- verb: kaufen
  means: to buy
  parts: kauft, kaufte, hat gekauft
  english: buy, buys, bought, bought, buying
  frame: Brot und Milch | bread and milk
  topics: [shopping]

- verb: kennen
  means: to know (a person)
  parts: kennt, kannte, hat gekannt
  english: know, knows, knew, known
  frame: den Lehrer | the teacher
  topics: [people]
  note: 'Use *kennen* for people, places and things you are familiar with, and *wissen* for facts.'

- verb: kennenlernen
  means: to get to know
  parts: lernt kennen, lernte kennen, hat kennengelernt
  english: get to know, gets to know, got to know, come to know, getting to know
  frame: die Nachbarn | the neighbours
  topics: [people]
  note: 'It also means “to meet” someone for the first time. It may be written as two words: *kennen lernen*.'

- verb: klettern
  means: to climb
  parts: klettert, kletterte, ist geklettert
  english: climb, climbs, climbed, climbed, climbing
  frame: auf einen Baum | a tree
  topics: [leisure]
  note: 'As a sport, with no destination, it can also take *haben*: *Ich habe früher viel geklettert.*'

- verb: kochen
  means: to cook
  parts: kocht, kochte, hat gekocht
  english: cook, cooks, cooked, cooked, cooking
  frame: Nudeln | pasta
  topics: [food]
  note: 'Of water it means “to boil”.'

- verb: kommen
  means: to come
  parts: kommt, kam, ist gekommen
  english: come, comes, came, come, coming
  frame: zur Party | to the party
  topics: [basics, travel]

- verb: können
  means: to be able to
  parts: kann, konnte, hat gekonnt
  modal: true
  present: kann, kannst, kann, können, könnt, können
  konjunktiv2: könnte
  english: be able to
  fixedEnglish: { present: can }
  frame: Deutsch | speak German
  topics: [basics]
  note: '*Ich könnte* is the polite or unsure “I could”. With a second verb the perfect is *Ich habe kommen können.*'

- verb: kosten
  means: to cost
  parts: kostet, kostete, hat gekostet
  things: true
  english: cost, costs, cost, cost
  frame: zehn Euro | ten euros
  topics: [shopping]
  note: 'It also means “to taste” food to see what it is like: *Ich koste die Suppe.*'

- verb: sich kümmern
  means: to take care of
  parts: kümmert sich, kümmerte sich, hat sich gekümmert
  english: take care of, takes care of, took care of, taken care of, taking care of
  frame: um die Kinder | the children
  topics: [people, health]
  note: 'The person or thing you take care of follows *um*.'

- verb: lächeln
  means: to smile
  parts: lächelt, lächelte, hat gelächelt
  english: smile, smiles, smiled, smiled, smiling
  frame: für das Foto | for the photo
  topics: [feelings]

- verb: lachen
  means: to laugh
  parts: lacht, lachte, hat gelacht
  english: laugh, laughs, laughed, laughed, laughing
  frame: über den Witz | at the joke
  topics: [feelings]

- verb: lassen
  means: to leave (behind)
  parts: lässt, ließ, hat gelassen
  english: leave behind, leaves behind, left behind, left behind
  frame: das Gepäck im Hotel | the luggage at the hotel
  topics: [basics]
  note: 'With a second verb it means “to let” or “to have something done”: *Ich lasse die Kinder spielen.*'

- verb: laufen
  means: to run
  parts: läuft, lief, ist gelaufen
  english: run, runs, ran, run, running
  frame: durch den Park | through the park
  topics: [leisure]
  note: 'In everyday speech it also means “to walk”.'

- verb: leben
  means: to live
  parts: lebt, lebte, hat gelebt
  english: live, lives, lived, lived, living
  frame: im Ausland | abroad
  topics: [people, health]
  note: 'It also means “to be alive”. For your address, use *wohnen*.'

- verb: legen
  means: to put (lay flat)
  parts: legt, legte, hat gelegt
  english: put, puts, put, put, putting
  frame: das Buch auf den Tisch | the book on the table
  topics: [daily]
  note: 'With *sich* it means “to lie down”: *Ich lege mich auf das Sofa.*'

- verb: lernen
  means: to learn
  parts: lernt, lernte, hat gelernt
  english: learn, learns, learnt, learnt, learning
  frame: Deutsch | German
  topics: [school]
  note: 'It also means to study for a test: *Ich lerne für die Prüfung.*'

- verb: lesen
  means: to read
  parts: liest, las, hat gelesen
  english: read, reads, read, read, reading
  frame: ein Buch | a book
  topics: [school, leisure]

- verb: lieben
  means: to love
  parts: liebt, liebte, hat geliebt
  english: love, loves, loved, loved
  frame: '{mein}e Familie | {my} family'
  topics: [feelings, people]

- verb: liefern
  means: to deliver
  parts: liefert, lieferte, hat geliefert
  english: deliver, delivers, delivered, delivered, delivering
  frame: die Möbel | the furniture
  topics: [shopping, work]

- verb: liegen
  means: to lie (be lying down)
  parts: liegt, lag, hat gelegen
  english: be lying down
  frame: auf dem Sofa | on the sofa
  topics: [daily, health]
  note: 'It also says where something is: *Köln liegt am Rhein.* In southern Germany, Austria and Switzerland it takes *sein*.'

- verb: lügen
  means: to tell lies
  parts: lügt, log, hat gelogen
  english: tell lies, tells lies, told lies, told lies, telling lies
  frame: aus Angst | out of fear
  topics: [talking]

- verb: machen
  means: to make
  parts: macht, machte, hat gemacht
  english: make, makes, made, made, making
  frame: einen Salat | a salad
  topics: [basics]
  note: 'It just as often means “to do”: *Ich mache meine Hausaufgaben.*'

- verb: malen
  means: to paint
  parts: malt, malte, hat gemalt
  english: paint, paints, painted, painted, painting
  frame: ein Bild | a picture
  topics: [leisure]

- verb: sich merken
  means: to memorise
  parts: merkt sich, merkte sich, hat sich gemerkt
  dative: true
  english: memorise, memorises, memorised, memorised
  frame: die Nummer | the number
  topics: [school, feelings]
  note: 'The pronoun is dative: *Ich merke mir die Nummer.* Without *sich* it means “to notice”.'

- verb: mieten
  means: to rent
  parts: mietet, mietete, hat gemietet
  english: rent, rents, rented, rented, renting
  frame: eine Wohnung | a flat
  topics: [daily, travel]

- verb: mitbringen
  means: to bring along
  parts: bringt mit, brachte mit, hat mitgebracht
  english: bring along, brings along, brought along, brought along, bringing along
  frame: einen Kuchen | a cake
  topics: [people]

- verb: mitkommen
  means: to come along
  parts: kommt mit, kam mit, ist mitgekommen
  english: come along, comes along, came along, come along, coming along
  frame: auch | too
  topics: [people, leisure]

- verb: mitmachen
  means: to join in
  parts: macht mit, machte mit, hat mitgemacht
  english: join in, joins in, joined in, joined in, joining in
  frame: beim Spiel | with the game
  topics: [leisure, school]

- verb: mitnehmen
  means: to take along
  parts: nimmt mit, nahm mit, hat mitgenommen
  english: take along, takes along, took along, taken along, taking along
  frame: einen Regenschirm | an umbrella
  topics: [travel]

- verb: mögen
  means: to like
  parts: mag, mochte, hat gemocht
  modal: true
  present: mag, magst, mag, mögen, mögt, mögen
  konjunktiv2: möchte
  english: like, likes, liked, liked
  frame: Schokolade | chocolate
  topics: [feelings, basics, food]
  note: '*Ich möchte*, “I would like”, is its Konjunktiv II and the polite way to ask for something.'

- verb: müssen
  means: to have to
  parts: muss, musste, hat gemusst
  modal: true
  present: muss, musst, muss, müssen, müsst, müssen
  konjunktiv2: müsste
  english: have to, has to, had to, had to
  frame: nach Hause | go home
  topics: [basics]
  note: '*Ich muss nicht* means “I do not have to”. With a second verb the perfect is *Ich habe gehen müssen.*'

- verb: nehmen
  means: to take
  parts: nimmt, nahm, hat genommen
  english: take, takes, took, taken, taking
  frame: den Bus | the bus
  topics: [basics]

- verb: öffnen
  means: to open
  parts: öffnet, öffnete, hat geöffnet
  english: open, opens, opened, opened, opening
  frame: das Fenster | the window
  topics: [daily, shopping]

- verb: packen
  means: to pack
  parts: packt, packte, hat gepackt
  english: pack, packs, packed, packed, packing
  frame: '{mein}e Sachen | {my} things'
  topics: [travel]

- verb: parken
  means: to park
  parts: parkt, parkte, hat geparkt
  english: park, parks, parked, parked, parking
  frame: vor dem Hotel | in front of the hotel
  topics: [travel]

- verb: passen
  means: to fit
  parts: passt, passte, hat gepasst
  things: true
  english: fit, fits, fitted, fitted
  frame: in den Koffer | in the suitcase
  topics: [shopping]
  note: 'The person is in the dative: *Die Hose passt mir.* It also means “to suit”.'

- verb: planen
  means: to plan
  parts: plant, plante, hat geplant
  english: plan, plans, planned, planned, planning
  frame: eine Reise | a trip
  topics: [work, travel]

- verb: probieren
  means: to try (taste)
  parts: probiert, probierte, hat probiert
  english: try, tries, tried, tried, trying
  frame: die Suppe | the soup
  topics: [food]
  note: 'It also means to try something out, or to try to do something.'

- verb: putzen
  means: to clean
  parts: putzt, putzte, hat geputzt
  english: clean, cleans, cleaned, cleaned, cleaning
  frame: die Fenster | the windows
  topics: [daily]
  note: 'With teeth it means “to brush”: *Ich putze mir die Zähne.*'

- verb: raten
  means: to guess
  parts: rät, riet, hat geraten
  english: guess, guesses, guessed, guessed, guessing
  frame: richtig | correctly
  topics: [feelings, leisure]
  note: 'With a person in the dative it means “to advise”: *Was rätst du mir?*'

- verb: rauchen
  means: to smoke
  parts: raucht, rauchte, hat geraucht
  english: smoke, smokes, smoked, smoked, smoking
  frame: eine Zigarette | a cigarette
  topics: [health]

- verb: rechnen
  means: to calculate
  parts: rechnet, rechnete, hat gerechnet
  english: calculate, calculates, calculated, calculated, calculating
  frame: richtig | correctly
  topics: [school, work]

- verb: reisen
  means: to travel
  parts: reist, reiste, ist gereist
  english: travel, travels, travelled, travelled, travelling
  frame: durch Europa | through Europe
  topics: [travel]

- verb: reiten
  means: to ride (a horse)
  parts: reitet, ritt, ist geritten
  english: ride, rides, rode, ridden, riding
  frame: durch den Wald | through the forest
  topics: [leisure]
  note: 'With a direct object it takes *haben*: *Ich habe das Pferd geritten.*'

- verb: reparieren
  means: to repair
  parts: repariert, reparierte, hat repariert
  english: repair, repairs, repaired, repaired, repairing
  frame: das Fahrrad | the bicycle
  topics: [work, daily]

- verb: reservieren
  means: to reserve
  parts: reserviert, reservierte, hat reserviert
  english: reserve, reserves, reserved, reserved, reserving
  frame: einen Tisch | a table
  topics: [food, travel]

- verb: riechen
  means: to smell
  parts: riecht, roch, hat gerochen
  english: smell, smells, smelt, smelt
  frame: den Kaffee | the coffee
  topics: [food, health]
  note: 'It also says how something smells: *Der Kaffee riecht gut.*'

- verb: rufen
  means: to call out
  parts: ruft, rief, hat gerufen
  english: call out, calls out, called out, called out, calling out
  frame: um Hilfe | for help
  topics: [talking]
  note: 'It also means “to call” a doctor or a taxi. To phone someone is *anrufen*.'

- verb: sagen
  means: to say
  parts: sagt, sagte, hat gesagt
  english: say, says, said, said, saying
  frame: etwas auf Deutsch | something in German
  topics: [talking, basics]

- verb: sammeln
  means: to collect
  parts: sammelt, sammelte, hat gesammelt
  english: collect, collects, collected, collected, collecting
  frame: Briefmarken | stamps
  topics: [leisure]

- verb: schenken
  means: to give (a present)
  parts: schenkt, schenkte, hat geschenkt
  english: give, gives, gave, given, giving
  frame: dem Kind ein Buch | the child a book as a present
  topics: [people, shopping]
  note: 'The person who gets the present is in the dative: *Ich schenke dir ein Buch.*'

- verb: schicken
  means: to send
  parts: schickt, schickte, hat geschickt
  english: send, sends, sent, sent, sending
  frame: eine E-Mail | an email
  topics: [talking, work]

- verb: schlafen
  means: to sleep
  parts: schläft, schlief, hat geschlafen
  english: sleep, sleeps, slept, slept, sleeping
  frame: gut | well
  topics: [daily, health]

- verb: schließen
  means: to close
  parts: schließt, schloss, hat geschlossen
  english: close, closes, closed, closed, closing
  frame: die Tür | the door
  topics: [daily, shopping]

- verb: schmecken
  means: to taste
  parts: schmeckt, schmeckte, hat geschmeckt
  things: true
  english: taste good, tastes good, tasted good, tasted good
  frame: auch ohne Zucker | even without sugar
  topics: [food]
  note: 'Alone it means “to taste good”; an adjective says how: *Es schmeckt süß.* The person is in the dative: *Es schmeckt mir.*'

- verb: schneiden
  means: to cut
  parts: schneidet, schnitt, hat geschnitten
  english: cut, cuts, cut, cut, cutting
  frame: das Brot | the bread
  topics: [food]

- verb: schreiben
  means: to write
  parts: schreibt, schrieb, hat geschrieben
  english: write, writes, wrote, written, writing
  frame: einen Brief | a letter
  topics: [school, talking, work]

- verb: schwimmen
  means: to swim
  parts: schwimmt, schwamm, ist geschwommen
  english: swim, swims, swam, swum, swimming
  frame: zur Insel | to the island
  topics: [leisure]
  note: 'With no destination it can also take *haben*: *Ich habe eine Stunde geschwommen.*'

- verb: sehen
  means: to see
  parts: sieht, sah, hat gesehen
  english: see, sees, saw, seen
  frame: das Meer | the sea
  topics: [basics, health]

- verb: sein
  means: to be
  parts: ist, war, ist gewesen
  present: bin, bist, ist, sind, seid, sind
  konjunktiv2: wäre
  english: be
  frame: müde | tired
  topics: [basics]
  note: 'In the Konjunktiv II, *du wärst* and *ihr wärt* are just as right as *du wärest* and *ihr wäret*.'

- verb: sich setzen
  means: to sit down
  parts: setzt sich, setzte sich, hat sich gesetzt
  english: sit down, sits down, sat down, sat down
  frame: auf das Sofa | on the sofa
  topics: [daily]
  note: 'It is the movement. To be sitting is *sitzen*.'

- verb: singen
  means: to sing
  parts: singt, sang, hat gesungen
  english: sing, sings, sang, sung, singing
  frame: ein Lied | a song
  topics: [leisure]

- verb: sitzen
  means: to sit
  parts: sitzt, saß, hat gesessen
  english: sit, sits, sat, sat, sitting
  frame: am Tisch | at the table
  topics: [daily, basics]
  note: 'In southern Germany, Austria and Switzerland it takes *sein*: *Ich bin gesessen.*'

- verb: sollen
  means: to be supposed to
  parts: soll, sollte, hat gesollt
  modal: true
  present: soll, sollst, soll, sollen, sollt, sollen
  konjunktiv2: sollte
  english: be supposed to
  fixedEnglish: { konjunktiv2: should }
  frame: zum Arzt | go to the doctor
  topics: [basics]
  note: '*Ich sollte* means both “I was supposed to” and “I should”. With a second verb the perfect is *Ich habe gehen sollen.*'

- verb: sparen
  means: to save (money)
  parts: spart, sparte, hat gespart
  english: save, saves, saved, saved, saving
  frame: Geld für eine Reise | money for a trip
  topics: [shopping]

- verb: spielen
  means: to play
  parts: spielt, spielte, hat gespielt
  english: play, plays, played, played, playing
  frame: Fußball | football
  topics: [leisure]

- verb: sprechen
  means: to speak
  parts: spricht, sprach, hat gesprochen
  english: speak, speaks, spoke, spoken, speaking
  frame: Deutsch | German
  topics: [talking]

- verb: springen
  means: to jump
  parts: springt, sprang, ist gesprungen
  english: jump, jumps, jumped, jumped, jumping
  frame: ins Wasser | into the water
  topics: [leisure]

- verb: stehen
  means: to stand
  parts: steht, stand, hat gestanden
  english: stand, stands, stood, stood, standing
  frame: an der Haltestelle | at the bus stop
  topics: [basics]
  note: 'Of clothes it means “to suit”: *Das Kleid steht dir.* In southern Germany, Austria and Switzerland the perfect takes *sein*.'

- verb: stellen
  means: to put (upright)
  parts: stellt, stellte, hat gestellt
  english: put, puts, put, put, putting
  frame: die Flasche auf den Tisch | the bottle on the table
  topics: [daily]
  note: '*Eine Frage stellen* means “to ask a question”.'

- verb: sterben
  means: to die
  parts: stirbt, starb, ist gestorben
  english: die, dies, died, died
  frame: vor Langeweile | of boredom
  topics: [health]

- verb: studieren
  means: to study
  parts: studiert, studierte, hat studiert
  english: study, studies, studied, studied, studying
  frame: Medizin | medicine
  topics: [school]
  note: 'It means to study at university. For schoolwork or revision, use *lernen*.'

- verb: suchen
  means: to look for
  parts: sucht, suchte, hat gesucht
  english: look for, looks for, looked for, looked for, looking for
  frame: '{mein}en Schlüssel | {my} key'
  topics: [shopping, basics]

- verb: tanzen
  means: to dance
  parts: tanzt, tanzte, hat getanzt
  english: dance, dances, danced, danced, dancing
  frame: auf der Party | at the party
  topics: [leisure]
  note: 'When you dance from one place to another it takes *sein*: *Wir sind durch den Saal getanzt.*'

- verb: teilen
  means: to share
  parts: teilt, teilte, hat geteilt
  english: share, shares, shared, shared, sharing
  frame: die Pizza mit Freunden | the pizza with friends
  topics: [people, food]
  note: 'It also means “to divide”.'

- verb: teilnehmen
  means: to take part
  parts: nimmt teil, nahm teil, hat teilgenommen
  english: take part, takes part, took part, taken part, taking part
  frame: an einem Kurs | in a course
  topics: [school, work]

- verb: telefonieren
  means: to talk on the phone
  parts: telefoniert, telefonierte, hat telefoniert
  english: talk on the phone, talks on the phone, talked on the phone, talked on the phone, talking on the phone
  frame: mit {mein}er Mutter | to {my} mother
  topics: [talking, work]

- verb: tragen
  means: to wear
  parts: trägt, trug, hat getragen
  english: wear, wears, wore, worn, wearing
  frame: Jeans | jeans
  topics: [shopping, daily]
  note: 'It just as often means “to carry”: *Ich trage den Koffer.*'

- verb: träumen
  means: to dream
  parts: träumt, träumte, hat geträumt
  english: dream, dreams, dreamt, dreamt, dreaming
  frame: von einer Reise | of a trip
  topics: [feelings]

- verb: treffen
  means: to meet
  parts: trifft, traf, hat getroffen
  english: meet, meets, met, met, meeting
  frame: '{mein}e Freunde im Café | {my} friends at the café'
  topics: [people]
  note: 'For meeting up it is often reflexive: *Wir treffen uns im Café.* It also means “to hit” a target.'

- verb: trinken
  means: to drink
  parts: trinkt, trank, hat getrunken
  english: drink, drinks, drank, drunk, drinking
  frame: ein Glas Wasser | a glass of water
  topics: [food]

- verb: tun
  means: to do
  parts: tut, tat, hat getan
  present: tue, tust, tut, tun, tut, tun
  english: do, does, did, done, doing
  frame: '{mein} Bestes | {my} best'
  topics: [basics]

- verb: üben
  means: to practise
  parts: übt, übte, hat geübt
  english: practise, practises, practised, practised, practising
  frame: die Verben | the verbs
  topics: [school, leisure]

- verb: übernachten
  means: to stay overnight
  parts: übernachtet, übernachtete, hat übernachtet
  english: stay overnight, stays overnight, stayed overnight, stayed overnight, staying overnight
  frame: im Hotel | at the hotel
  topics: [travel]

- verb: übersetzen
  means: to translate
  parts: übersetzt, übersetzte, hat übersetzt
  english: translate, translates, translated, translated, translating
  frame: den Text ins Deutsche | the text into German
  topics: [school, talking]

- verb: überweisen
  means: to transfer (money)
  parts: überweist, überwies, hat überwiesen
  english: transfer, transfers, transferred, transferred, transferring
  frame: das Geld | the money
  topics: [shopping, work]

- verb: umsteigen
  means: to change trains
  parts: steigt um, stieg um, ist umgestiegen
  english: change trains, changes trains, changed trains, changed trains, changing trains
  frame: in Köln | in Cologne
  topics: [travel]
  note: 'It is also used for buses, trams and planes.'

- verb: umtauschen
  means: to exchange
  parts: tauscht um, tauschte um, hat umgetauscht
  english: exchange, exchanges, exchanged, exchanged, exchanging
  frame: die Schuhe | the shoes
  topics: [shopping]

- verb: umziehen
  means: to move house
  parts: zieht um, zog um, ist umgezogen
  english: move house, moves house, moved house, moved house, moving house
  frame: mit {mein}er Familie | with {my} family
  topics: [daily]
  note: 'With *sich* and *haben* it means “to get changed”.'

- verb: sich umziehen
  means: to get changed
  parts: zieht sich um, zog sich um, hat sich umgezogen
  english: get changed, gets changed, got changed, got changed, getting changed
  frame: für die Party | for the party
  topics: [daily]
  note: 'Without *sich*, and with *sein*, it means “to move house”.'

- verb: unterrichten
  means: to teach
  parts: unterrichtet, unterrichtete, hat unterrichtet
  english: teach, teaches, taught, taught, teaching
  frame: Englisch | English
  topics: [school, work]

- verb: unterschreiben
  means: to sign
  parts: unterschreibt, unterschrieb, hat unterschrieben
  english: sign, signs, signed, signed, signing
  frame: den Vertrag | the contract
  topics: [work]

- verb: verdienen
  means: to earn
  parts: verdient, verdiente, hat verdient
  english: earn, earns, earned, earned, earning
  frame: viel Geld | a lot of money
  topics: [work]
  note: 'It also means “to deserve”.'

- verb: vergessen
  means: to forget
  parts: vergisst, vergaß, hat vergessen
  english: forget, forgets, forgot, forgotten
  frame: '{mein} Passwort | {my} password'
  topics: [feelings, school]

- verb: vergleichen
  means: to compare
  parts: vergleicht, verglich, hat verglichen
  english: compare, compares, compared, compared, comparing
  frame: die Preise | the prices
  topics: [shopping]

- verb: verkaufen
  means: to sell
  parts: verkauft, verkaufte, hat verkauft
  english: sell, sells, sold, sold, selling
  frame: '{mein} Auto | {my} car'
  topics: [shopping, work]

- verb: sich verletzen
  means: to get hurt
  parts: verletzt sich, verletzte sich, hat sich verletzt
  english: hurt {myself}, hurts {myself}, hurt {myself}, hurt {myself}
  frame: beim Fußball | playing football
  topics: [health]
  note: 'Without *sich* it means “to hurt” someone else.'

- verb: sich verlieben
  means: to fall in love
  parts: verliebt sich, verliebte sich, hat sich verliebt
  english: fall in love, falls in love, fell in love, fallen in love, falling in love
  frame: im Urlaub | on holiday
  topics: [feelings, people]

- verb: verlieren
  means: to lose
  parts: verliert, verlor, hat verloren
  english: lose, loses, lost, lost
  frame: das Spiel | the game
  topics: [leisure]

- verb: vermieten
  means: to rent out
  parts: vermietet, vermietete, hat vermietet
  english: rent out, rents out, rented out, rented out, renting out
  frame: ein Zimmer | a room
  topics: [daily]

- verb: verpassen
  means: to miss
  parts: verpasst, verpasste, hat verpasst
  english: miss, misses, missed, missed
  frame: den Zug | the train
  topics: [travel]
  note: 'Use it for a train or a chance. To miss a person is *vermissen*.'

- verb: versprechen
  means: to promise
  parts: verspricht, versprach, hat versprochen
  english: promise, promises, promised, promised
  frame: den Kindern ein Eis | the children an ice cream
  topics: [talking, people]

- verb: verstehen
  means: to understand
  parts: versteht, verstand, hat verstanden
  english: understand, understands, understood, understood
  frame: die Frage | the question
  topics: [school, talking]

- verb: versuchen
  means: to try
  parts: versucht, versuchte, hat versucht
  english: try, tries, tried, tried, trying
  frame: etwas Neues | something new
  topics: [basics]

- verb: vorbereiten
  means: to prepare
  parts: bereitet vor, bereitete vor, hat vorbereitet
  english: prepare, prepares, prepared, prepared, preparing
  frame: eine Präsentation | a presentation
  topics: [work, school]
  note: 'To prepare for something is reflexive: *Ich bereite mich auf die Prüfung vor.*'

- verb: vorstellen
  means: to introduce
  parts: stellt vor, stellte vor, hat vorgestellt
  english: introduce, introduces, introduced, introduced, introducing
  frame: '{mein}e Familie | {my} family'
  topics: [people, work]
  note: '*Ich stelle mich vor* means “I introduce myself”. With a dative pronoun it means “to imagine”: *Ich stelle mir das vor.*'

- verb: wachsen
  means: to grow
  parts: wächst, wuchs, ist gewachsen
  english: grow, grows, grew, grown, growing
  frame: schnell | quickly
  topics: [health]

- verb: wählen
  means: to choose
  parts: wählt, wählte, hat gewählt
  english: choose, chooses, chose, chosen, choosing
  frame: eine Farbe | a colour
  topics: [shopping]
  note: 'It also means “to vote” and “to dial”.'

- verb: wandern
  means: to hike
  parts: wandert, wanderte, ist gewandert
  english: hike, hikes, hiked, hiked, hiking
  frame: in den Bergen | in the mountains
  topics: [leisure, travel]

- verb: warten
  means: to wait
  parts: wartet, wartete, hat gewartet
  english: wait, waits, waited, waited, waiting
  frame: auf den Bus | for the bus
  topics: [travel]

- verb: waschen
  means: to wash
  parts: wäscht, wusch, hat gewaschen
  english: wash, washes, washed, washed, washing
  frame: das Auto | the car
  topics: [daily]

- verb: sich waschen
  means: to have a wash
  parts: wäscht sich, wusch sich, hat sich gewaschen
  english: have a wash, has a wash, had a wash, had a wash, having a wash
  frame: mit Wasser und Seife | with soap and water
  topics: [daily, health]
  note: 'With a part of the body the pronoun is dative: *Ich wasche mir die Hände.*'

- verb: weinen
  means: to cry
  parts: weint, weinte, hat geweint
  english: cry, cries, cried, cried, crying
  frame: vor Freude | with joy
  topics: [feelings]

- verb: werden
  means: to become
  parts: wird, wurde, ist geworden
  present: werde, wirst, wird, werden, werdet, werden
  konjunktiv2: würde
  english: become, becomes, became, become
  frame: krank | ill
  topics: [basics]
  note: 'With an infinitive it makes the future: *Ich werde gehen.*'

- verb: werfen
  means: to throw
  parts: wirft, warf, hat geworfen
  english: throw, throws, threw, thrown, throwing
  frame: den Ball | the ball
  topics: [leisure]

- verb: wiederholen
  means: to repeat
  parts: wiederholt, wiederholte, hat wiederholt
  english: repeat, repeats, repeated, repeated, repeating
  frame: den Satz | the sentence
  topics: [school, talking]
  note: 'At school it also means “to revise”.'

- verb: wissen
  means: to know (a fact)
  parts: weiß, wusste, hat gewusst
  present: weiß, weißt, weiß, wissen, wisst, wissen
  konjunktiv2: wüsste
  english: know, knows, knew, known
  frame: die Antwort | the answer
  topics: [school, basics]
  note: 'Use *wissen* for facts, and *kennen* for people and places.'

- verb: wohnen
  means: to live (reside)
  parts: wohnt, wohnte, hat gewohnt
  english: live, lives, lived, lived, living
  frame: in Berlin | in Berlin
  topics: [daily]

- verb: wollen
  means: to want
  parts: will, wollte, hat gewollt
  modal: true
  present: will, willst, will, wollen, wollt, wollen
  konjunktiv2: wollte
  english: want, wants, wanted, wanted
  frame: nach Hause | to go home
  topics: [basics]
  note: '*Ich will* means “I want”, not “I will”. With a second verb the perfect is *Ich habe gehen wollen.*'

- verb: sich wünschen
  means: to wish for
  parts: wünscht sich, wünschte sich, hat sich gewünscht
  dative: true
  english: wish for, wishes for, wished for, wished for
  frame: ein Fahrrad | a bicycle
  topics: [feelings]
  note: 'The pronoun is dative: *Ich wünsche mir ein Fahrrad.* You can also wish others something: *Ich wünsche dir viel Glück.*'

- verb: zahlen
  means: to pay
  parts: zahlt, zahlte, hat gezahlt
  english: pay, pays, paid, paid, paying
  frame: mit Karte | by card
  topics: [shopping]

- verb: zählen
  means: to count
  parts: zählt, zählte, hat gezählt
  english: count, counts, counted, counted, counting
  frame: bis zehn | to ten
  topics: [school]

- verb: zeichnen
  means: to draw
  parts: zeichnet, zeichnete, hat gezeichnet
  english: draw, draws, drew, drawn, drawing
  frame: ein Haus | a house
  topics: [leisure, school]

- verb: zeigen
  means: to show
  parts: zeigt, zeigte, hat gezeigt
  english: show, shows, showed, shown, showing
  frame: den Gästen die Stadt | the guests the town
  topics: [talking]

- verb: zelten
  means: to camp
  parts: zeltet, zeltete, hat gezeltet
  english: camp, camps, camped, camped, camping
  frame: am See | by the lake
  topics: [travel, leisure]

- verb: ziehen
  means: to pull
  parts: zieht, zog, hat gezogen
  english: pull, pulls, pulled, pulled, pulling
  frame: den Wagen | the cart
  topics: [basics]
  note: 'With *sein* it means “to move” to a new home: *Ich bin nach Berlin gezogen.*'

- verb: zuhören
  means: to listen
  parts: hört zu, hörte zu, hat zugehört
  english: listen, listens, listened, listened, listening
  frame: dem Lehrer | to the teacher
  topics: [talking, school]
  note: 'The person you listen to is in the dative: *Ich höre dir zu.*'

- verb: zurückkommen
  means: to come back
  parts: kommt zurück, kam zurück, ist zurückgekommen
  english: come back, comes back, came back, come back, coming back
  frame: von der Reise | from the trip
  topics: [travel]
