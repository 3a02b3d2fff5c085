export const actions = `
come | action | come | venir | venir | kommen
give | action | give | dar | donner | geben
⏳ | action | wait | esperar | attendre | warten
turn | action | turn | girar | tourner | drehen

🗣️ | action | talk | hablar | parler | reden
👂 | action | listen | escuchar | écouter | hören
📖 | action | read | leer | lire | lesen
📺 | action | watch | ver | voir | sehen

sit | action | sit | sentarme | m'asseoir | sitzen
🧍 | action | stand | ponerme de pie | me lever | stehen
😴 | action | sleep | dormir | dormir | schlafen
\uE0B2 | action | wash | lavar | laver | waschen

💡 | action | know | sé | sais | weiß
🤔 | action | think | pienso | pense | denke
💓 | action | feel | me siento | me sens | fühle mich
🥰 | action | love | me encanta | j'adore | liebe

🛠️ | action | make | construir | fabriquer | bauen
close | action | close | cerrar | fermer | zumachen
🔍 | action | find | buscar | chercher | suchen
🛒 | action | buy | comprar | acheter | kaufen

🚶 | action | walk | andar | marcher | laufen
🏃 | action | run | correr | courir | rennen
🧑‍🍳 | action | cook | cocinar | cuisiner | kochen
📞 | action | ring | llamar | appeler | anrufen

hit | action | hit | pegar | frapper | schlagen
push | action | push | empujar | pousser | schieben
pull | action | pull | tirar | tirer | ziehen
touch | action | touch | tocar | toucher | anfassen

hold | action | hold | sujetar | tenir | halten
carry | action | carry | llevar | porter | tragen
move | action | move | mover | bouger | bewegen
🏋️ | action | lift up | levantar | soulever | hochheben

🤾 | action | throw | lanzar | lancer | werfen
catch | action | catch | atrapar | attraper | fangen
kick | action | kick | patear | donner un coup de pied | treten
drop | action | drop | soltar | lâcher | loslassen

jump | action | jump | saltar | sauter | springen
🧗 | action | climb | trepar | grimper | klettern
fall | action | fall | caerme | tomber | fallen
🏇 | action | ride | montar | monter | reiten

- | action | drive | conducir | conduire | fahren
- | action | fly | volar | voler | fliegen
follow | action | follow | seguir | suivre | folgen
- | action | chase | perseguir | poursuivre | jagen

✂️ | action | cut | cortar | couper | schneiden
⛓️‍💥 | action | break | romper | casser | zerbrechen
- | action | build | armar | construire | aufbauen
choose | action | pick | escoger | choisir | aussuchen

pick-up | action | pick up | recoger | ramasser | aufheben
👉 | action | point | señalar | pointer | zeigen
press | action | press | pulsar | appuyer | drücken
- | action | reach | alcanzar | atteindre | erreichen

- | action | bite | morder | mordre | beißen
🌬️ | action | blow | soplar | souffler | pusten
👃 | action | smell | oler | sentir | riechen
👅 | action | taste | probar | goûter | probieren

- | action | shake | agitar | secouer | schütteln
roll | action | roll | rodar | rouler | rollen
- | action | squeeze | apretar | serrer | quetschen
- | action | tickle | hacer cosquillas | chatouiller | kitzeln

👏 | action | clap | aplaudir | applaudir | klatschen
👋 | action | wave | saludar | saluer | winken
knock | action | knock | golpear | toquer | klopfen
- | action | dig | cavar | creuser | graben

crawl | action | crawl | gatear | ramper | krabbeln
stretch | action | stretch | estirar | étirer | strecken
bend | action | bend | doblar | plier | beugen
itchy | action | scratch | rascar | gratter | kratzen

in | action | go in | entrar | entrer | reingehen
out | action | go out | salir | sortir | rausgehen
back | action | come back | volver | revenir | zurückkommen
- | action | pass | pasar | passer | reichen
`

export const doing = `
👀 | action | see | ver | voir | sehen
💬 | action | say | decir | dire | sagen
tell | action | tell | contar | raconter | erzählen
take | action | take | coger | prendre | nehmen

📞 | action | call | llamar | appeler | anrufen
try | action | try | intentar | essayer | versuchen
bring | action | bring | traer | apporter | bringen
- | action | use | usar | utiliser | benutzen

🧑‍💻 | action | work | trabajar | travailler | arbeiten
🤝 | action | meet | conocer | rencontrer | treffen
leave | action | leave | irme | partir | weggehen
stay | action | stay | quedarme | rester | bleiben

🤞 | action | hope | esperar | espérer | hoffen
wish | action | wish | desear | souhaiter | wünschen
👂 | action | hear | oír | entendre | hören
🙋 | action | ask | preguntar | demander | fragen

🗣️ | action | speak | hablar | parler | sprechen
understand | action | understand | entender | comprendre | verstehen
- | action | believe | creer | croire | glauben
learn | action | learn | aprender | apprendre | lernen

- | action | live | vivir | vivre | leben
kind | action | care | cuidar | soigner | pflegen
thanks | action | thank | agradecer | remercier | danken
begin | action | start | empezar | commencer | anfangen

finished | action | finish | terminar | finir | beenden
change | action | change | cambiar | changer | ändern
show | action | show | mostrar | montrer | zeigen
hold | action | keep | guardar | garder | behalten

remember | action | remember | recordar | me rappeler | mich erinnern
forget | action | forget | olvidar | oublier | vergessen
- | action | mean | querer decir | vouloir dire | meinen
- | action | happen | pasar | se passer | passieren

enjoy | action | enjoy | disfrutar | apprécier | genießen
hate | action | hate | odiar | détester | hassen
miss | action | miss | extrañar | manquer | vermissen
- | action | prefer | preferir | préférer | bevorzugen

choose | action | choose | elegir | choisir | wählen
decide | action | decide | decidir | décider | entscheiden
- | action | guess | adivinar | deviner | raten
☑️ | action | check | comprobar | vérifier | prüfen

answer | action | answer | responder | répondre | antworten
explain | action | explain | explicar | expliquer | erklären
🧑‍🏫 | action | teach | enseñar | enseigner | beibringen
- | action | study | estudiar | étudier | studieren

share | action | share | compartir | partager | teilen
- | action | visit | visitar | visiter | besuchen
join | action | join | participar | rejoindre | mitmachen
invite | action | invite | invitar | inviter | einladen

🏆 | action | win | ganar | gagner | gewinnen
- | action | lose | perder | perdre | verlieren
📨 | action | send | enviar | envoyer | schicken
🔧 | action | fix | arreglar | réparer | reparieren

😂 | action | laugh | reír | rire | lachen
😭 | action | cry | llorar | pleurer | weinen
🙂 | action | smile | sonreír | sourire | lächeln
shout | action | shout | gritar | crier | schreien

😟 | action | worry | preocuparme | m'inquiéter | mich sorgen
😌 | action | relax | relajarme | me détendre | mich entspannen
lie-down | action | rest | descansar | me reposer | mich ausruhen
⏰ | action | wake up | despertarme | me réveiller | aufwachen

💭 | action | imagine | imaginar | imaginer | mir vorstellen
- | action | pretend | fingir | faire semblant | so tun
dream | action | dream | soñar | rêver | träumen
- | action | promise | prometer | promettre | versprechen

agree | action | agree | estar de acuerdo | être d'accord | zustimmen
allow | action | allow | permitir | permettre | erlauben
- | action | trust | confiar | faire confiance | vertrauen
wonder | action | wonder | preguntarme | me demander | mich fragen

hurry | action | hurry | darme prisa | me dépêcher | mich beeilen
arrive | action | arrive | llegar | arriver | ankommen
- | action | quit | abandonar | abandonner | aufgeben
🔁 | action | repeat | repetir | répéter | wiederholen
`
