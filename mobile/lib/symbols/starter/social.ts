export const chat = `
👋 | social | hello | hola | bonjour | hallo
goodbye | social | goodbye | adiós | au revoir | tschüss
thanks | social | thank you | gracias | merci | danke
🥺 | social | sorry | perdón | pardon | tut mir leid

how-are-you | question | how are you? | ¿qué tal? | ça va ? | wie geht's?
what | question | what's that? | ¿qué es? | c'est quoi ? | was ist das?
🤷 | social | I don't know | no lo sé | je ne sais pas | weiß nicht = ich weiß es nicht
😕 | social | say it again | repítelo | répète | wie bitte?

🙋 | social | my turn | me toca | à moi | ich bin dran
you | social | your turn | te toca | à toi | du bist dran
⏳ | social | one moment = wait, I am saying something | un momento = espera, estoy diciendo algo | un instant = attends, je dis quelque chose | Moment = warte, ich sage etwas
🤦 | social | oops = that is not what I meant | uy = no quería decir eso | oups = ce n'est pas ce que je voulais dire | hoppla = das habe ich nicht gemeint

❤️ | social | I love you | te quiero | je t'aime | hab dich lieb = ich hab dich lieb
🥳 | social | great | genial | super | super
🤮 | social | yuck | qué asco | beurk | igitt
🙅 | urgent | leave me alone | déjame | laisse-moi | lass mich

🌅 | social | good morning | buenos días | bonne journée | guten Morgen
🌙 | social | good night | buenas noches | bonne nuit | gute Nacht
🫂 | social | hug | abrazo | câlin | Umarmung
😘 | social | kiss | beso | bisou | Kuss

🤔 | social | maybe | quizá | peut-être | vielleicht
👌 | social | OK | vale | d'accord | in Ordnung
😜 | social | just joking | es broma | je rigole | nur Spaß
🎂 | social | happy birthday | felicidades | bon anniv = joyeux anniversaire | alles Gute
`

export const people = `
👩 | person | Mum | mamá | maman | Mama
👨 | person | Dad | papá | papa | Papa
sister | person | sister | hermana | sœur | Schwester
brother | person | brother | hermano | frère | Bruder

👵 | person | Grandma | abuela | mamie | Oma
👴 | person | Grandad | abuelo | papi | Opa
👨‍👩‍👧‍👦 | person | family | familia | famille | Familie
👶 | person | baby | bebé | bébé | Baby

🧑‍🤝‍🧑 | person | friend | amigo | ami | Freund
🧑‍🏫 | person | teacher | profe | prof | Lehrerin
carer | person | carer | cuidadora | aidant | Betreuerin
🧑‍⚕️ | person | doctor | médico | docteur | Arzt

\uE302 | person | nurse | enfermera | infirmière | Pflegerin
💆 | person | therapist | terapeuta | thérapeute | Therapeutin
👧 | person | girl | niña | fille | Mädchen
👦 | person | boy | niño | garçon | Junge

👩‍🦱 | person | aunt | tía | tata | Tante
🧔 | person | uncle | tío | tonton | Onkel
🧍‍♀️ | person | woman | mujer | femme | Frau
🧍‍♂️ | person | man | hombre | homme | Mann

💑 | person | partner | pareja | partenaire | Partner
🧒 | person | child | peque | enfant | Kind
🏘️ | person | neighbour | vecino | voisin | Nachbar
👥 | person | everyone | todos | tout le monde | alle Leute
`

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
`
