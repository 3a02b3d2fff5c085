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

- | action | hit | pegar | frapper | schlagen
- | action | push | empujar | pousser | schieben
- | action | pull | tirar | tirer | ziehen
- | action | touch | tocar | toucher | anfassen

- | action | hold | sujetar | tenir | halten
- | action | carry | llevar | porter | tragen
- | action | move | mover | bouger | bewegen
🏋️ | action | lift up | levantar | soulever | hochheben

🤾 | action | throw | lanzar | lancer | werfen
- | action | catch | atrapar | attraper | fangen
- | action | kick | patear | botter | treten
- | action | drop | soltar | lâcher | loslassen

- | action | jump | saltar | sauter | springen
🧗 | action | climb | trepar | grimper | klettern
- | action | fall | caerme | tomber | fallen
🏇 | action | ride | montar | monter | reiten

🚗 | action | drive | conducir | conduire | fahren
✈️ | action | fly | volar | voler | fliegen
- | action | follow | seguir | suivre | folgen
- | action | chase | perseguir | poursuivre | jagen

✂️ | action | cut | cortar | couper | schneiden
⛓️‍💥 | action | break | romper | casser | zerbrechen
🧱 | action | build | armar | construire | aufbauen
- | action | pick | escoger | cueillir | aussuchen

- | action | pick up | recoger | ramasser | aufheben
👉 | action | point | señalar | pointer | zeigen
- | action | press | pulsar | appuyer | drücken
- | action | reach | alcanzar | atteindre | erreichen

- | action | bite | morder | mordre | beißen
🌬️ | action | blow | soplar | souffler | pusten
👃 | action | smell | oler | sentir | riechen
👅 | action | taste | probar | goûter | probieren

- | action | shake | agitar | secouer | schütteln
- | action | roll | rodar | rouler | rollen
- | action | squeeze | apretar | serrer | quetschen
- | action | tickle | hacer cosquillas | chatouiller | kitzeln

👏 | action | clap | aplaudir | applaudir | klatschen
👋 | action | wave | saludar | saluer | winken
- | action | knock | golpear | toquer | klopfen
- | action | dig | cavar | creuser | graben

- | action | crawl | gatear | ramper | krabbeln
- | action | stretch | estirar | étirer | strecken
- | action | bend | doblar | plier | beugen
itchy | action | scratch | rascar | gratter | kratzen

in | action | go in | entrar | entrer | reingehen
out | action | go out | salir | sortir | rausgehen
- | action | come back | volver | revenir | zurückkommen
- | action | pass | pasar | passer | reichen
`

export const doing = `
👀 | action | see | ver | voir | sehen
💬 | action | say | decir | dire | sagen
- | action | tell | contar | raconter | erzählen
- | action | take | coger | prendre | nehmen

📞 | action | call | llamar | appeler | anrufen
- | action | try | intentar | essayer | versuchen
- | action | bring | traer | apporter | bringen
- | action | use | usar | utiliser | benutzen

🧑‍💻 | action | work | trabajar | travailler | arbeiten
🤝 | action | meet | conocer | rencontrer | treffen
- | action | leave | irme | partir | weggehen
- | action | stay | quedarme | rester | bleiben

🤞 | action | hope | esperar | espérer | hoffen
- | action | wish | desear | souhaiter | wünschen
👂 | action | hear | oír | entendre | hören
🙋 | action | ask | preguntar | demander | fragen

🗣️ | action | speak | hablar | parler | sprechen
- | action | understand | entender | comprendre | verstehen
- | action | believe | creer | croire | glauben
- | action | learn | aprender | apprendre | lernen

- | action | live | vivir | vivre | leben
- | action | care | cuidar | soigner | pflegen
thanks | action | thank | agradecer | remercier | danken
- | action | start | empezar | commencer | anfangen

finished | action | finish | terminar | finir | beenden
- | action | change | cambiar | changer | ändern
- | action | show | mostrar | montrer | zeigen
- | action | keep | guardar | garder | behalten

- | action | remember | recordar | me rappeler | mich erinnern
- | action | forget | olvidar | oublier | vergessen
- | action | mean | querer decir | vouloir dire | meinen
- | action | happen | pasar | se passer | passieren

- | action | enjoy | disfrutar | apprécier | genießen
- | action | hate | odiar | détester | hassen
- | action | miss | extrañar | manquer | vermissen
- | action | prefer | preferir | préférer | bevorzugen

- | action | choose | elegir | choisir | wählen
- | action | decide | decidir | décider | entscheiden
- | action | guess | adivinar | deviner | raten
☑️ | action | check | comprobar | vérifier | prüfen

- | action | answer | responder | répondre | antworten
- | action | explain | explicar | expliquer | erklären
🧑‍🏫 | action | teach | enseñar | enseigner | beibringen
- | action | study | estudiar | étudier | studieren

- | action | share | compartir | partager | teilen
- | action | visit | visitar | visiter | besuchen
- | action | join | participar | rejoindre | mitmachen
- | action | invite | invitar | inviter | einladen

🏆 | action | win | ganar | gagner | gewinnen
- | action | lose | perder | perdre | verlieren
📨 | action | send | enviar | envoyer | schicken
🔧 | action | fix | arreglar | réparer | reparieren

😂 | action | laugh | reír | rire | lachen
😭 | action | cry | llorar | pleurer | weinen
🙂 | action | smile | sonreír | sourire | lächeln
- | action | shout | gritar | crier | schreien

😟 | action | worry | preocuparme | m'inquiéter | mich sorgen
😌 | action | relax | relajarme | me détendre | mich entspannen
lie-down | action | rest | descansar | me reposer | mich ausruhen
⏰ | action | wake up | despertarme | me réveiller | aufwachen

💭 | action | imagine | imaginar | imaginer | mir vorstellen
- | action | pretend | fingir | faire semblant | so tun
- | action | dream | soñar | rêver | träumen
- | action | promise | prometer | promettre | versprechen

- | action | agree | estar de acuerdo | être d'accord | zustimmen
- | action | allow | permitir | permettre | erlauben
- | action | trust | confiar | faire confiance | vertrauen
- | action | wonder | preguntarme | me demander | mich fragen

- | action | hurry | darme prisa | me dépêcher | mich beeilen
- | action | arrive | llegar | arriver | ankommen
- | action | quit | abandonar | abandonner | aufgeben
🔁 | action | repeat | repetir | répéter | wiederholen
`
