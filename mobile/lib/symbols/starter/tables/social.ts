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

- | social | excuse me | disculpa | excuse-moi | Entschuldigung
- | social | you're welcome | de nada | de rien | gern geschehen
- | social | welcome | bienvenido | bienvenue | willkommen
🤝 | social | nice to meet you | mucho gusto | enchanté | freut mich

- | social | see you later | hasta luego | à plus tard | bis später
- | social | bye | chao | à bientôt | bis bald
🌇 | social | good evening | buenas tardes | bonsoir | guten Abend
🍀 | social | good luck | buena suerte | bonne chance | viel Glück

- | social | my name is | me llamo | je m'appelle | ich heiße
- | question | what's your name? | ¿cómo te llamas? | ton nom ? = comment tu t'appelles ? | wie heißt du?
- | question | what happened? | ¿qué ha pasado? | que s'est-il passé ? | was ist passiert?
- | question | and you? | ¿y tú? | et toi ? | und du?

👏 | social | well done | bien hecho | bravo | gut gemacht
🎉 | social | congratulations | enhorabuena | félicitations | Glückwunsch
- | social | me too | yo también | moi aussi | ich auch
- | social | of course | claro | bien sûr | natürlich

- | social | no thanks | no, gracias | non merci | nein danke
- | social | no way | ni hablar | pas question | auf keinen Fall
- | social | never mind | da igual | tant pis | egal
- | social | no problem | no pasa nada | pas de souci | kein Problem

- | social | I don't understand | no lo entiendo | je ne comprends pas | verstehe nicht = ich verstehe das nicht
- | social | talk to me = please talk to me, not about me | háblame a mí | parle-moi = parle-moi directement | sprich mit mir
- | social | guess what | ¿sabes qué? | devine quoi | rate mal
- | social | ouch | ay | aïe | aua

- | social | okay | okey | OK | okay
🤩 | social | awesome | estupendo | génial | klasse
- | social | lovely | qué bonito | adorable | herrlich
🥂 | social | cheers | salud | santé | prost

- | social | bless you | Jesús | à tes souhaits | Gesundheit
- | social | take care | cuídate | prends soin de toi | mach's gut
- | social | get well | que te mejores | guéris vite | gute Besserung
- | social | come on | venga | allez | komm schon

⚠️ | urgent | watch out | cuidado | attention | Vorsicht
- | social | oh no | oh, no | oh non | oh nein
- | social | hooray | hurra | youpi | hurra
🤬 | social | damn | jolín | zut | Mist

- | social | shut up | cállate | tais-toi | sei still
- | social | I miss you | te echo de menos | tu me manques | du fehlst mir
- | question | really? | ¿de verdad? | vraiment ? | echt?
- | question | what's wrong? | ¿qué pasa? | qu'est-ce qu'il y a ? | was ist los?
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

- | person | husband | marido | mari | Ehemann
- | person | wife | esposa | épouse | Ehefrau
- | person | son | hijo | fils | Sohn
- | person | daughter | hija | ma fille | Tochter

👫 | person | parents | padres | parents | Eltern
- | person | cousin | primo | cousin | Cousin
- | person | grandson | nieto | petit-fils | Enkel
- | person | granddaughter | nieta | petite-fille | Enkelin

- | person | nephew | sobrino | neveu | Neffe
- | person | niece | sobrina | nièce | Nichte
🧑 | person | adult | adulto | adulte | erwachsene Person
- | person | teenager | adolescente | ado | Teenager

- | person | kid | chaval | gamin | Knirps
- | person | guy | chico | gars | Kerl
- | person | lady | señora | dame | Dame
- | person | visitor | visita | visiteur | Besuch
`

export const jobs = `
- | person | dentist | dentista | dentiste | Zahnarzt
- | person | speech therapist | logopeda | orthophoniste | Logopädin
- | person | physio | fisio | kiné | Physiotherapeut
- | person | OT | terapeuta ocupacional | ergothérapeute | Ergotherapeut

- | person | aide | auxiliar | auxiliaire | Assistentin
- | person | social worker | trabajadora social | assistante sociale | Sozialarbeiterin
- | person | psychologist | psicólogo | psychologue | Psychologin
- | person | patient | paciente | patient | Patient

🧑‍💼 | person | boss | jefe | patron | Chef
- | person | colleague | compañero | collègue | Kollege
- | person | lawyer | abogado | avocat | Anwalt
- | person | head teacher | director | directeur | Schulleiter

- | person | driver | conductor | chauffeur | Fahrer
- | person | bus driver | conductor de autobús | chauffeur de bus | Busfahrer
🧑‍✈️ | person | pilot | piloto | pilote | Pilot
🧑‍🚒 | person | firefighter | bombero | pompier | Feuerwehrmann

👮 | person | police officer | agente | policier | Polizist
🧑‍🍳 | person | chef | cocinero | cuisinier | Koch
🧑‍🌾 | person | farmer | granjero | fermier | Bauer
👷 | person | builder | albañil | maçon | Bauarbeiter

💇 | person | hairdresser | peluquero | coiffeur | Friseur
- | person | vet | veterinario | vétérinaire | Tierarzt
- | person | waiter | camarero | serveur | Kellner
🧑‍🎨 | person | artist | artista | artiste | Künstler
`

export const faith = `
🎄 | thing | Christmas | Navidad | Noël | Weihnachten
- | thing | Easter | Pascua | Pâques | Ostern
🎃 | thing | Halloween | Halloween | Halloween | Halloween
🎆 | thing | New Year | Año Nuevo | Nouvel An | Neujahr

☪️ | thing | Eid | Eid | Aïd | Zuckerfest
🪔 | thing | Diwali | Diwali | Diwali | Diwali
🕎 | thing | Hanukkah | Janucá | Hanoucca | Chanukka
🥳 | action | celebrate | celebrar | fêter | feiern

🎅 | person | Santa | Papá Noel | père Noël | Weihnachtsmann
🎁 | thing | gift | regalo | cadeau | Geschenk
🕯️ | thing | candle | vela | bougie | Kerze
- | thing | costume | disfraz | déguisement | Kostüm

- | person | God | Dios | Dieu | Gott
🙏 | action | pray | rezar | prier | beten
⛪ | thing | church | (a la) iglesia | (à l')église | Kirche
🕌 | thing | mosque | (a la) mezquita | (à la) mosquée | Moschee

🕍 | thing | synagogue | (a la) sinagoga | (à la) synagogue | Synagoge
🛕 | thing | temple | (al) templo | (au) temple | Tempel
☮️ | thing | peace | paz | paix | Frieden
- | thing | war | guerra | guerre | Krieg

- | action | die | morir | mourir | sterben
- | describing | dead | muerto | mort | tot
- | describing | alive | vivo | vivant | lebendig
⚰️ | thing | funeral | funeral | enterrement | Beerdigung
`
