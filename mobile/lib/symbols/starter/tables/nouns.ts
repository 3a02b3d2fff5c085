export const things = `
👩 | person | Mum | mamá | maman | Mama
👨 | person | Dad | papá | papa | Papa
👩‍👦 | person | mother | madre | mère | Mutter
👨‍👦 | person | father | padre | père | Vater

👥 | person | people | gente | gens | Leute
🧑‍🤝‍🧑 | person | friend | amigo | ami | Freund
🧍‍♂️ | person | man | hombre | homme | Mann
🧍‍♀️ | person | woman | mujer | femme | Frau

🧒 | person | children | niños | enfants | Kinder
🧑 | person | person | persona | individu | Mensch
🧑‍⚕️ | person | doctor | médico | docteur | Arzt
🐕 | thing | dog | perro | chien | Hund

🏠 | thing | home | (a) casa | (à la) maison | nach Hause
🏡 | thing | house | una casa | une maison | Haus
🏫 | thing | school | (al) colegio | (à l')école | Schule
🚗 | thing | car | coche | voiture | Auto

💧 | thing | water | agua | (de l')eau | Wasser
🍲 | thing | food | comida | (de la) nourriture | Essen
🍽️ | thing | dinner | cena | dîner | Abendessen
💰 | thing | money | dinero | (de l')argent | Geld

📕 | thing | book | libro | livre | Buch
📺 | thing | TV | tele | télé | Fernsehen
🎬 | thing | movie | película | film | Film
🎵 | thing | music | música | musique | Musik

❓ | thing | question | pregunta | question | Frage
💬 | thing | conversation | conversación | conversation | Gespräch
- | thing | speech | habla | parole | Rede
- | thing | sentence | frase | phrase | Satz

- | thing | age | edad | âge | Alter
- | thing | weight | peso | poids | Gewicht
- | thing | energy | energía | énergie | Energie
⚡ | thing | power | electricidad | électricité | Strom

- | thing | heat | calor | chaleur | Hitze
- | thing | pressure | presión | pression | Druck
- | thing | position | postura | position | Position
- | thing | attention | atención | attention | Aufmerksamkeit

- | thing | advice | consejo | conseil | Rat
- | thing | experience | experiencia | expérience | Erfahrung
- | thing | situation | situación | situation | Situation
- | thing | solution | solución | solution | Lösung

- | thing | fault | culpa | faute | Schuld
- | thing | sense | sentido | sens | Sinn
- | thing | success | éxito | succès | Erfolg
- | thing | company | empresa | entreprise | Firma

- | thing | business | negocio | commerce | Geschäft
- | thing | government | gobierno | gouvernement | Regierung
⚖️ | thing | law | ley | loi | Gesetz
- | thing | politics | política | politique | Politik

- | thing | history | historia | histoire | Geschichte
- | thing | project | proyecto | projet | Projekt
- | thing | subject | tema | sujet | Thema
- | thing | activity | actividad | activité | Aktivität

- | thing | adventure | aventura | aventure | Abenteuer
- | thing | character | personaje | personnage | Figur
- | thing | band | banda | orchestre | Orchester
- | thing | area | zona | zone | Gegend

🪵 | thing | wood | madera | bois | Holz
- | thing | metal | metal | métal | Metall
- | thing | plastic | plástico | plastique | Kunststoff
🕳️ | thing | hole | agujero | trou | Loch

- | thing | rope | cuerda | corde | Seil
🔔 | thing | bell | timbre | sonnette | Klingel
🚩 | thing | flag | bandera | drapeau | Fahne
- | thing | picnic | pícnic | pique-nique | Picknick
`

export const ideas = `
🕒 | thing | time | tiempo | temps | Zeit
🌞 | thing | day | día | jour | Tag
🌙 | thing | night | noche | nuit | Nacht
- | thing | week | semana | semaine | Woche

- | thing | year | año | an | Jahr
- | thing | hour | hora | heure | Stunde
- | thing | thing | cosa | chose | Ding
- | thing | way | manera | façon | Weg

- | thing | life | vida | vie | Leben
🌍 | thing | world | mundo | monde | Welt
💼 | thing | job | trabajo | travail | Arbeit
- | thing | name | nombre | nom | Name

- | thing | problem | problema | problème | Problem
💡 | thing | idea | idea | idée | Idee
- | thing | place | lugar | endroit | Ort
- | thing | room | habitación | pièce | Zimmer

🏙️ | thing | city | ciudad | ville | Stadt
- | thing | country | país | pays | Land
- | thing | truth | verdad | vérité | Wahrheit
- | thing | times | veces | fois | Mal

- | thing | part | parte | partie | Teil
- | thing | bit | poco | peu | bisschen
2️⃣ | describing | two | dos | deux | zwei
- | thing | things | cosas | choses | Dinge

- | thing | piece | trozo | morceau | Stück
- | thing | side | lado | côté | Seite
- | thing | top | parte de arriba | haut | Spitze
- | thing | middle | medio | milieu | Mitte

- | thing | front | parte de delante | devant | Vorderseite
- | thing | corner | esquina | coin | Ecke
🏁 | thing | end | final | fin | Ende
- | thing | beginning | principio | début | Anfang

- | thing | reason | razón | raison | Grund
- | thing | cause | causa | cause | Ursache
- | thing | plan | plan | projet | Plan
- | thing | choice | elección | choix | Wahl

- | thing | mistake | error | erreur | Fehler
- | thing | trouble | lío | ennuis | Ärger
- | thing | chance | oportunidad | occasion | Chance
🍀 | thing | luck | suerte | chance | Glück

- | thing | surprise | sorpresa | surprise | Überraschung
- | thing | joke | chiste | blague | Witz
📰 | thing | news | noticias | nouvelles | Nachrichten
ℹ️ | thing | information | información | information | Information

🔉 | thing | sound | sonido | bruitage | Geräusch
🔊 | thing | noise | ruido | bruit | Lärm
🗣️ | thing | voice | voz | voix | Stimme
- | thing | language | idioma | langue | Sprache

- | thing | mind | mente | esprit | Verstand
- | thing | memory | recuerdo | souvenir | Erinnerung
- | thing | opinion | opinión | avis | Meinung
- | thing | fact | dato | réalité | Tatsache

👥 | thing | group | grupo | groupe | Gruppe
- | thing | meeting | reunión | réunion | Treffen
- | thing | rule | norma | règle | Regel
📋 | thing | list | lista | liste | Liste

- | thing | type | tipo | genre | Art
- | thing | example | ejemplo | exemple | Beispiel
different | thing | difference | diferencia | différence | Unterschied
- | thing | mess | desorden | désordre | Unordnung

- | thing | past | pasado | passé | Vergangenheit
- | thing | future | futuro | avenir | Zukunft
- | thing | moment | momento | moment | Moment
- | thing | address | dirección | adresse | Adresse

- | thing | English | inglés | anglais | Englisch
- | thing | Spanish | español | espagnol | Spanisch
- | thing | French | francés | français | Französisch
- | thing | German | alemán | allemand | Deutsch

- | thing | word | palabra | mot | Wort
- | thing | stuff | trastos | affaires | Sachen
`
