export const play = `
play | action | play | jugar | jouer | spielen
🙋 | social | my turn | me toca | à moi | ich bin dran
again | describing | again | otra vez | à nouveau | noch mal
🏆 | social | I win | he ganado | j'ai gagné | gewonnen

🎵 | thing | music | música | musique | Musik
📺 | thing | TV | tele | télé | Fernsehen
📖 | thing | story | cuento | histoire | Geschichte
🎮 | thing | video game | videojuego | jeu vidéo | Videospiel

⚽ | thing | ball | pelota | ballon | Ball
🫧 | thing | bubbles | pompas | bulles | Blasen = Seifenblasen
🧸 | thing | teddy | peluche | doudou | Teddy
🧩 | thing | puzzle | puzle | puzzle | Puzzle

🎤 | action | sing | cantar | chanter | singen
💃 | action | dance | bailar | danser | tanzen
🏊 | action | swim | nadar | nager | schwimmen
🙈 | action | hide | esconder | cacher | verstecken

🎲 | thing | game | juego | jeu | Spiel
🃏 | thing | cards | cartas | cartes | Karten
🧱 | thing | blocks | bloques | cubes | Bausteine
🎬 | thing | film | película | film | Film

🛝 | thing | slide | tobogán | toboggan | Rutsche
🎈 | thing | balloon | globo | baudruche | Luftballon
🥁 | thing | drum | tambor | tambour | Trommel
📷 | thing | photos | fotos | photos | Fotos

🪀 | thing | toy | juguete | jouet | Spielzeug
- | thing | doll | muñeca | poupée | Puppe
- | thing | swing | columpio | balançoire | Schaukel
- | thing | trampoline | cama elástica | trampoline | Trampolin

🎶 | thing | song | canción | chanson | Lied
🎸 | thing | guitar | guitarra | guitare | Gitarre
🎹 | thing | piano | piano | piano | Klavier
- | thing | cartoon | dibujos animados | dessin animé | Trickfilm

🤖 | thing | robot | robot | robot | Roboter
🪁 | thing | kite | cometa | cerf-volant | Drachen
- | thing | sticker | pegatina | autocollant | Aufkleber
- | thing | play dough | plastilina | pâte à modeler | Knete

👹 | thing | monster | monstruo | monstre | Monster
👸 | person | princess | princesa | princesse | Prinzessin
🦸 | person | superhero | superhéroe | super-héros | Superheld
🪄 | thing | magic | magia | magie | Zauberei

- | thing | hide and seek | escondite | cache-cache | Versteckspiel
- | thing | hobby | afición | passe-temps | Hobby
- | thing | concert | concierto | concert | Konzert
🎭 | thing | theatre | teatro | théâtre | Theater
`

export const sport = `
⚽ | thing | football | fútbol | foot | Fußball
🏀 | thing | basketball | baloncesto | basket | Basketball
🎾 | thing | tennis | tenis | tennis | Tennis
⚾ | thing | baseball | béisbol | baseball | Baseball

🏉 | thing | rugby | rugby | rugby | Rugby
⛳ | thing | golf | golf | golf | Golf
🎳 | thing | bowling | bolos | bowling | Bowling
♟️ | thing | chess | ajedrez | échecs | Schach

- | thing | team | equipo | équipe | Mannschaft
- | thing | match | partido | match | Wettkampf
🥅 | thing | goal | gol | but | Tor
🏁 | thing | race | carrera | course | Rennen

- | person | player | jugador | joueur | Spieler
🏆 | thing | prize | premio | prix | Preis
- | thing | score | resultado | score | Spielstand
🏋️ | thing | gym | (al) gimnasio | (au) gymnase | Turnhalle

🤸 | thing | exercise | ejercicio | exercice | Übung
🧘 | thing | yoga | yoga | yoga | Yoga
🎣 | thing | fishing | pesca | pêche | Angeln
🏕️ | action | camp | acampar | camper | zelten

⛸️ | action | skate | patinar | patiner | skaten
⛷️ | action | ski | esquiar | skier | Ski fahren
- | action | hike | caminar | randonner | wandern
- | action | bet | apostar | parier | wetten
`

export const school = `
🙋 | social | I know = I know the answer | lo sé | je sais | ich weiß es
help | social | help me | ayúdame | aide-moi | hilf mir
❓ | question | question = I have a question | pregunta = tengo una pregunta | question = j'ai une question | Frage = ich habe eine Frage
⏸️ | social | break = I need a break | descanso = necesito un descanso | pause = j'ai besoin d'une pause | Pause = ich brauche eine Pause

📖 | action | read | leer | lire | lesen
✍️ | action | write | escribir | écrire | schreiben
🖍️ | action | draw | dibujar | dessiner | malen
🧮 | action | count | contar | compter | zählen

📕 | thing | book | libro | livre | Buch
✏️ | thing | pencil | lápiz | crayon | Stift
📄 | thing | paper | papel | papier | Papier
✂️ | thing | scissors | tijeras | ciseaux | Schere

💻 | thing | computer | ordenador | ordinateur | Computer
🎒 | thing | bag | mochila | cartable | Ranzen
🍱 | thing | lunch | almuerzo | déjeuner | Mittagessen
🛝 | thing | playtime | recreo | récré | Hofpause

➗ | thing | maths | mates | maths | Mathe
🔬 | thing | science | ciencias | sciences | Sachkunde
🎨 | thing | art | plástica | arts | Kunst
🤸 | thing | sport | deporte | sport | Sport

🧑‍🏫 | thing | lesson | clase | leçon | Unterricht
📝 | thing | homework | deberes | devoirs | Aufgaben
📏 | thing | ruler | regla | règle | Lineal
🧴 | thing | glue | pegamento | colle | Kleber

1️⃣ | describing | one | uno | un | eins
2️⃣ | describing | two | dos | deux | zwei
3️⃣ | describing | three | tres | trois | drei
4️⃣ | describing | four | cuatro | quatre | vier

5️⃣ | describing | five | cinco | cinq | fünf
6️⃣ | describing | six | seis | six | sechs
7️⃣ | describing | seven | siete | sept | sieben
8️⃣ | describing | eight | ocho | huit | acht

9️⃣ | describing | nine | nueve | neuf | neun
🔟 | describing | ten | diez | dix | zehn
0️⃣ | describing | zero | cero | zéro | null
💯 | describing | hundred | cien | cent | hundert

- | thing | class | curso | classe | Klasse
- | thing | classroom | aula | salle de classe | Klassenzimmer
- | thing | test | examen | contrôle | Test
🧑‍🎓 | person | student | alumno | élève | Schüler

🖊️ | thing | pen | boli | stylo | Kuli
- | thing | crayon | cera | crayon de couleur | Buntstift
- | thing | rubber | goma | gomme | Radiergummi
- | thing | tape | celo | ruban adhésif | Klebeband

🖌️ | action | paint | pintar | peindre | anmalen
🔤 | action | spell | deletrear | épeler | buchstabieren
- | action | practise | practicar | m'entraîner | üben
- | thing | page | página | page | Seite
`
