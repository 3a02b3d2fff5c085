export const places = `
go | action | go | ir | aller | gehen
🏠 | thing | home | casa = a casa | maison = à la maison | nach Hause
🌳 | thing | outside | calle = a la calle | dehors | draußen
🏫 | thing | school | colegio = al colegio | école = à l'école | Schule

🏞️ | thing | park | parque = al parque | parc = au parc | Park
🏪 | thing | shop | tienda = a la tienda | magasin = au magasin | Laden
🏥 | thing | hospital | hospital = al hospital | hôpital = à l'hôpital | Klinik
🏊 | thing | pool | piscina = a la piscina | piscine = à la piscine | Schwimmbad

🚗 | thing | car | coche | voiture | Auto
🚌 | thing | bus | autobús | bus | Bus
🚆 | thing | train | tren | train | Zug
🚲 | thing | bike | bici | vélo | Fahrrad

🍽️ | thing | restaurant | restaurante = al restaurante | restaurant = au restaurant | Restaurant
📚 | thing | library | biblioteca = a la biblioteca | biblio = à la bibliothèque | Bücherei
🎦 | thing | cinema | cine = al cine | cinéma = au cinéma | Kino
🏖️ | thing | beach | playa = a la playa | plage = à la plage | Strand

🦒 | thing | zoo | zoo = al zoo | zoo = au zoo | Zoo
🚜 | thing | farm | granja = a la granja | ferme = à la ferme | Bauernhof
🌲 | thing | woods | bosque = al bosque | forêt = en forêt | Wald
🏢 | thing | work | trabajo = al trabajo | travail = au travail | Arbeit

🧳 | thing | holiday | vacaciones = de vacaciones | vacances = en vacances | Urlaub
✈️ | thing | plane | avión | avion | Flugzeug
🚕 | thing | taxi | taxi | taxi | Taxi
🛗 | thing | lift | ascensor | ascenseur | Aufzug
`

export const time = `
now | describing | now | ahora | maintenant | jetzt
later | describing | later | luego | plus tard | später
before | describing | before | antes | avant | vorher
when | question | what time? = what time is it? | ¿qué hora es? | quelle heure ? = quelle heure est-il ? | wie spät? = wie spät ist es?

today | describing | today | hoy | aujourd'hui | heute
tomorrow | describing | tomorrow | mañana | demain | morgen
yesterday | describing | yesterday | ayer | hier | gestern
weekend | thing | weekend | fin de semana | week-end | Wochenende

🌅 | thing | morning | por la mañana | matin | morgens
🌞 | thing | afternoon | por la tarde | après-midi | mittags
🌇 | thing | evening | al atardecer | soir | abends
🌙 | thing | night | por la noche | nuit | nachts

☀️ | thing | sun | sol | soleil | Sonne
🌧️ | thing | rain | lluvia | pluie | Regen
🌬️ | thing | wind | viento | vent | Wind
❄️ | thing | snow | nieve | neige | Schnee

🌷 | thing | spring | primavera | printemps | Frühling
⛱️ | thing | summer | verano | été | Sommer
🍂 | thing | autumn | otoño | automne | Herbst
⛄ | thing | winter | invierno | hiver | Winter

🎂 | thing | birthday | cumpleaños | anniv = anniversaire | Geburtstag
🎉 | thing | party | fiesta | fête | Feier
🎁 | thing | present | regalo | cadeau | Geschenk
⛈️ | thing | storm | tormenta | orage | Gewitter
`

export const animals = `
🐕 | thing | dog | perro | chien | Hund
🐈 | thing | cat | gato | chat | Katze
🐇 | thing | rabbit | conejo | lapin | Hase
🐹 | thing | hamster | hámster | hamster | Hamster

🐦 | thing | bird | pájaro | oiseau | Vogel
🐎 | thing | horse | caballo | cheval | Pferd
🐄 | thing | cow | vaca | vache | Kuh
🐖 | thing | pig | cerdo | cochon | Schwein

🐑 | thing | sheep | oveja | mouton | Schaf
🦆 | thing | duck | pato | canard | Ente
🐔 | thing | hen | gallina | poule | Huhn
🐁 | thing | mouse | ratón | souris | Maus

🦁 | thing | lion | león | lion | Löwe
🐘 | thing | elephant | elefante | éléphant | Elefant
🐒 | thing | monkey | mono | singe | Affe
🦕 | thing | dinosaur | dinosaurio | dinosaure | Dino

🐻 | thing | bear | oso | ours | Bär
🐍 | thing | snake | serpiente | serpent | Schlange
🐸 | thing | frog | rana | grenouille | Frosch
🐬 | thing | dolphin | delfín | dauphin | Delfin

🦋 | thing | butterfly | mariposa | papillon | Falter
🐝 | thing | bee | abeja | abeille | Biene
🕷️ | thing | spider | araña | araignée | Spinne
\uE000 | thing | goldfish | pez | poisson rouge | Goldfisch
`
