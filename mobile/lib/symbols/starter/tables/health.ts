export const body = `
hurt | urgent | hurts | me duele | j'ai mal | tut weh
pain-little | describing | a bit | un poco | un peu | etwas
pain-lot | describing | a lot | mucho | beaucoup | sehr
pain-worst | urgent | very badly | muchísimo | très fort | ganz schlimm

head | thing | head | cabeza = la cabeza | tête = à la tête | Kopf
throat | thing | throat | garganta = la garganta | gorge = à la gorge | Hals
chest | thing | chest | pecho = el pecho | poitrine = à la poitrine | Brust
tummy | thing | tummy | barriga = la barriga | ventre = au ventre | Bauch

\uE321 | thing | back | espalda = la espalda | dos = au dos | Rücken
arm | thing | arm | brazo = el brazo | bras = au bras | Arm
leg | thing | leg | pierna = la pierna | jambe = à la jambe | Bein
bottom | thing | bottom | culete = el culete | fesses = aux fesses | Po

🫁 | urgent | can't breathe = I can't breathe | me ahogo | j'étouffe | keine Luft = ich bekomme keine Luft
🤢 | urgent | feel sick = I feel sick | náuseas = tengo náuseas | nausée = j'ai la nausée | übel = mir ist übel
😵‍💫 | urgent | dizzy = I feel dizzy | me mareo | vertige = j'ai la tête qui tourne | schwindlig = mir ist schwindlig
itchy | describing | itchy | me pica | ça gratte | juckt

👁️ | thing | eye | ojo = el ojo | œil = à l'œil | Auge
👂 | thing | ear | oído = el oído | oreille = à l'oreille | Ohr
👄 | thing | mouth | boca = la boca | bouche = à la bouche | Mund
🦷 | thing | tooth | diente = un diente | dents = aux dents | Zahn

👃 | thing | nose | nariz = la nariz | nez = au nez | Nase
🖐️ | thing | hand | mano = la mano | main = à la main | Hand
\uE320 | thing | knee | rodilla = la rodilla | genou = au genou | Knie
🦶 | thing | foot | pie = el pie | pied = au pied | Fuß

shoulder | thing | shoulder | hombro = el hombro | épaule = à l'épaule | Schulter
hip | thing | hip | cadera = la cadera | hanche = à la hanche | Hüfte
🩲 | thing | private parts | partes íntimas | parties intimes = aux parties intimes | Genitalien
🫀 | thing | heart | corazón = el corazón | cœur = près du cœur | Herz

🤒 | describing | fever | fiebre | fièvre | Fieber
🤧 | describing | a cold | resfriado | rhume | Schnupfen
⚡ | urgent | cramp | calambre | crampe | Krampf
❤️‍🩹 | describing | better | mejor | ça va mieux | besser

🧍 | thing | body | (el) cuerpo | (au) corps | Körper
🙂 | thing | face | (la) cara | (au) visage | Gesicht
- | thing | neck | (el) cuello | (au) cou | Nacken
- | thing | hair | (el) pelo | (aux) cheveux | Haare

☝️ | thing | finger | (el) dedo | (au) doigt | Finger
- | thing | toe | (el) dedo del pie | (à l')orteil | Zeh
- | thing | elbow | (el) codo | (au) coude | Ellbogen
- | thing | wrist | (la) muñeca | (au) poignet | Handgelenk

- | thing | ankle | (el) tobillo | (à la) cheville | Knöchel
- | thing | skin | (la) piel | (à la) peau | Haut
👅 | thing | tongue | (la) lengua | (à la) langue | Zunge
- | thing | lips | (los) labios | (aux) lèvres | Lippen

- | thing | penis | (el) pene | (au) pénis | Penis
- | thing | vagina | (la) vagina | (au) vagin | Scheide
- | thing | breasts | (los) pechos | (aux) seins | Brüste
- | thing | stomach | (el) estómago | (à l')estomac | Magen
`

export const care = `
😣 | urgent | not comfy = I am not comfortable | mala postura = estoy en mala postura | mauvaise position = je suis dans une mauvaise position | unbequem = es ist unbequem
🚽 | thing | toilet = I need the toilet | baño = necesito ir al baño | toilettes = j'ai besoin d'aller aux toilettes | Toilette = ich muss zur Toilette
nappy | action | change me | cámbiame | change-moi | Windel = ich brauche eine frische Windel
💊 | thing | medicine | medicina | médicament | Medizin

sit-up | action | sit up = sit me up | sentarme = quiero sentarme | m'asseoir = je veux m'asseoir | aufsetzen = bitte setz mich auf
lie-down | action | lie down = lay me down | tumbarme = quiero tumbarme | m'allonger = je veux m'allonger | hinlegen = bitte leg mich hin
turn-left | action | turn left = turn me to the left | izquierda = gírame a la izquierda | à gauche = tourne-moi à gauche | nach links = dreh mich nach links
turn-right | action | turn right = turn me to the right | derecha = gírame a la derecha | à droite = tourne-moi à droite | nach rechts = dreh mich nach rechts

🦽 | thing | wheelchair | silla de ruedas | fauteuil | Rollstuhl
🛏️ | thing | bed | cama | lit | Bett
pillow | thing | pillow | almohada | oreiller | Kissen
blanket | thing | blanket | manta | couverture | Decke

🥵 | describing | too hot = I am too hot | calor = tengo calor | trop chaud = j'ai trop chaud | zu warm = mir ist zu warm
🥶 | describing | too cold = I am too cold | tengo frío | j'ai froid | zu kalt = mir ist zu kalt
🪶 | social | gently | con cuidado | doucement | vorsichtig
👌 | social | just right | así está bien | c'est bon | so ist es gut

legs-up | action | legs up = raise my legs | subir piernas = súbeme las piernas | lever les jambes = lève mes jambes | Beine hoch = leg meine Beine hoch
head | action | move head = move my head | mover cabeza = muéveme la cabeza | bouger la tête = déplace ma tête | Kopf lagern = leg meinen Kopf anders
arm | action | move arm = move my arm | mover brazo = muéveme el brazo | bouger le bras = déplace mon bras | Arm lagern = leg meinen Arm anders
\uE1CC | action | move screen = move my screen | mover pantalla = muéveme la pantalla | bouger l'écran = déplace mon écran | Gerät richten = richte mein Gerät aus

suction | urgent | suction = I need suction | aspirar = necesito que me aspiren | aspiration = j'ai besoin d'une aspiration | absaugen = bitte absaugen
🧻 | action | wipe | limpiar | essuyer | abwischen
👓 | thing | glasses | gafas | lunettes | Brille
🦻 | thing | hearing aid | audífono | appareil auditif | Hörgerät

🛁 | thing | bath | bañera | bain | Badewanne
🚿 | thing | shower | ducha | douche | Dusche
🪥 | action | brush teeth | lavar los dientes | brosser les dents | Zähne putzen
🪮 | action | brush hair | peinar | coiffer | kämmen

\uE30C | thing | feeding tube | sonda | sonde | Sonde
🔌 | action | charge = charge my device | cargar = carga mi dispositivo | recharger = recharge mon appareil | aufladen = lade mein Gerät auf
🤝 | social | stay = stay with me | quédate = quédate conmigo | reste = reste avec moi | bleib = bleib bei mir
🚪 | social | privacy = I want some privacy | a solas = quiero estar a solas | intimité = je veux un peu d'intimité | allein sein = ich möchte allein sein

- | thing | wee | pis | pipi | Pipi
💩 | thing | poo | caca | caca | Kacka
- | thing | nappy | pañal | couche | frische Windel
- | thing | catheter | catéter | cathéter | Katheter

- | thing | hoist | grúa | lève-personne | Lifter
- | thing | ramp | rampa | rampe | Rampe
- | thing | walker | andador | déambulateur | Rollator
- | thing | splint | férula | attelle | Schiene

- | thing | strap | correa | sangle | Gurt
- | thing | cushion | cojín | coussin | Polster
- | thing | ventilator | respirador | respirateur | Beatmung
😷 | thing | mask | mascarilla | masque | Maske

💆 | thing | massage | masaje | massage | Massage
- | action | adjust | ajustar | régler | einstellen
up | action | raise | subir | lever | heben
down | action | lower | bajar | baisser | senken
`

export const doctor = `
hurt | thing | pain | dolor | douleur | Schmerzen
- | describing | worse | peor | pire | schlimmer
- | describing | sharp | punzante | aigu | stechend
- | describing | dull | sordo | sourd | dumpf

🔥 | describing | burning | ardiente | brûlant | brennend
- | describing | sore | dolorido | douloureux | wund
- | describing | numb | entumecido | engourdi | taub
- | describing | stiff | rígido | raide | steif

- | describing | swollen | hinchado | enflé | geschwollen
- | describing | allergic | alérgico | allergique | allergisch
- | describing | constipated | estreñido | constipé | verstopft
🤒 | describing | sick | enfermo | malade | krank

🤕 | thing | headache | dolor de cabeza | mal de tête | Kopfschmerzen
- | thing | seizure | convulsión | crise | Anfall
🩸 | thing | blood | sangre | (du) sang | Blut
- | thing | accident | accidente | accident | Unfall

🫁 | action | breathe | respirar | respirer | atmen
- | action | cough | toser | tousser | husten
throat | action | swallow | tragar | avaler | schlucken
🤮 | action | vomit | vomitar | vomir | erbrechen

- | action | bleed | sangrar | saigner | bluten
🤧 | action | sneeze | estornudar | éternuer | niesen
💊 | thing | pill | pastilla | comprimé | Tablette
- | thing | painkiller | calmante | antidouleur | Schmerzmittel

💉 | thing | injection | inyección | piqûre | Spritze
🩹 | thing | plaster | tirita | pansement | Pflaster
- | thing | bandage | venda | bandage | Verband
- | thing | inhaler | inhalador | inhalateur | Inhalator

- | thing | oxygen | oxígeno | (de l')oxygène | Sauerstoff
🌡️ | thing | temperature | temperatura | température | Temperatur
🩻 | thing | X-ray | radiografía | radiographie | Röntgenbild
- | thing | operation | operación | opération | Operation

📅 | thing | appointment | cita | rendez-vous | Termin
- | thing | therapy | terapia | thérapie | Therapie
- | thing | treatment | tratamiento | traitement | Behandlung
- | thing | side effect | efecto secundario | effet secondaire | Nebenwirkung

- | thing | rash | sarpullido | éruption | Ausschlag
- | thing | bruise | moratón | hématome | Bluterguss
- | thing | wound | herida | plaie | Wunde
🦠 | thing | infection | infección | infection | Infektion

🦴 | thing | bone | (el) hueso | (à l')os | Knochen
💪 | thing | muscle | (el) músculo | (au) muscle | Muskel
🧠 | thing | brain | cerebro | cerveau | Gehirn
- | thing | bladder | (la) vejiga | (à la) vessie | Blase

- | thing | health | salud | santé | Gesundheit
♿ | thing | disability | discapacidad | handicap | Behinderung
- | thing | medication | medicación | médicaments | Medikamente
- | question | will it hurt? | ¿va a doler? | ça va faire mal ? | tut das weh?
`

export const feelings = `
💓 | action | I feel | me siento | je me sens | ich bin
😀 | describing | happy | feliz | content | froh
😢 | describing | sad | triste | triste | traurig
😠 | describing | angry | enfadado | en colère | wütend

🥱 | describing | tired | cansado | fatigué | müde
😨 | describing | scared | asustado | effrayé | ängstlich
😟 | describing | worried | preocupado | inquiet | besorgt
😑 | describing | bored | aburrido | je m'ennuie | langweilig = mir ist langweilig

🤤 | describing | hungry | hambre = tengo hambre | j'ai faim | hungrig
drink | describing | thirsty | sed = tengo sed | j'ai soif | durstig
🤒 | describing | ill | enfermo | malade | krank
🙂 | describing | fine | normal | ça va | okay

🤩 | describing | excited | ilusionado | ravi | aufgeregt
😌 | describing | calm | tranquilo | calme | ruhig
😤 | describing | frustrated | frustrado | frustré | frustriert
🤯 | urgent | too much = it is too much | demasiado = es demasiado | c'est trop | zu viel = es ist zu viel

😔 | describing | lonely | solo | seul | einsam
😕 | describing | confused | confundido | perdu | verwirrt
😳 | describing | shy | tímido | timide | verlegen
😲 | describing | surprised | asombrado | surpris | überrascht

😎 | describing | proud | orgulloso | fier | stolz
🤪 | describing | silly | bromista | farceur | albern
🥰 | describing | loved | querido | aimé | geborgen
⚠️ | urgent | not safe = I do not feel safe | en peligro = me siento en peligro | en danger = je me sens en danger | nicht sicher = ich fühle mich nicht sicher

😱 | describing | afraid | miedo = tengo miedo | j'ai peur | Angst = ich habe Angst
😞 | describing | upset | disgustado | contrarié | aufgewühlt
😡 | describing | mad | furioso | furieux | sauer
😬 | describing | nervous | nervioso | nerveux | nervös

😰 | describing | anxious | angustiado | anxieux | unruhig
😫 | describing | stressed | estresado | stressé | gestresst
😒 | describing | annoyed | molesto | agacé | genervt
- | describing | jealous | celoso | jaloux | eifersüchtig

🫣 | describing | embarrassed | avergonzado | gêné | beschämt
- | describing | guilty | culpable | coupable | schuldig
🙁 | describing | disappointed | decepcionado | déçu | enttäuscht
- | describing | depressed | deprimido | déprimé | deprimiert

😴 | describing | sleepy | sueño = tengo sueño | j'ai sommeil | schläfrig
😩 | describing | exhausted | agotado | épuisé | erschöpft
- | describing | grumpy | gruñón | grognon | mürrisch
🤢 | describing | disgusted | asqueado | dégoûté | angeekelt

😊 | describing | glad | contento | heureux | glücklich
thanks | describing | grateful | agradecido | reconnaissant | dankbar
- | describing | brave | valiente | courageux | mutig
🧐 | describing | curious | curioso | curieux | neugierig

😮‍💨 | describing | relieved | aliviado | soulagé | erleichtert
🤞 | describing | hopeful | esperanzado | optimiste | zuversichtlich
- | describing | relaxed | relajado | détendu | entspannt
- | thing | mood | humor | humeur | Laune
`
