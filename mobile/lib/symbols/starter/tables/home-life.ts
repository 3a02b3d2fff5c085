export const home = `
switch-on | action | turn on | encender | allumer | anmachen
switch-off | action | turn off | apagar | éteindre | ausmachen
open | action | open | abrir | ouvrir | öffnen
close | action | close | cerrar | fermer | zumachen

💡 | thing | light | luz = la luz | lumière = la lumière | Licht
📺 | thing | TV | tele = la tele | télé = la télé | Fernseher
🚪 | thing | door | puerta = la puerta | porte = la porte | Tür
🪟 | thing | window | ventana = la ventana | fenêtre = la fenêtre | Fenster

🛏️ | thing | bedroom | dormitorio | chambre | mein Zimmer
🛋️ | thing | living room | salón | salon | Wohnzimmer
🍳 | thing | kitchen | cocina | cuisine | Küche
🛁 | thing | bathroom | cuarto de baño | salle de bain | Bad

🪑 | thing | chair | silla | chaise | Stuhl
table | thing | table | mesa | table | Tisch
📱 | thing | phone | móvil | téléphone | Handy
🏡 | thing | garden | jardín | jardin | Garten

🥤 | thing | cup | vaso | gobelet | Becher
🍽️ | thing | plate | plato | assiette | Teller
🥄 | thing | spoon | cuchara | cuillère | Löffel
🧼 | thing | soap | jabón | savon | Seife

📻 | thing | radio | radio = la radio | radio = la radio | Radio
🌡️ | thing | heating | calefacción = la calefacción | chauffage = le chauffage | Heizung
🔑 | thing | key | llave | clé | Schlüssel
🗑️ | thing | bin | basura | poubelle | Mülleimer

- | thing | sofa | sofá | canapé | Sofa
- | thing | floor | suelo | sol | Boden
🧱 | thing | wall | pared | mur | Wand
- | thing | stairs | escalera | escalier | Treppe

- | thing | curtains | cortinas | rideaux | Vorhänge
- | thing | lamp | lámpara | lampe | Lampe
- | thing | fan | ventilador | ventilateur | Ventilator
🕰️ | thing | clock | reloj | horloge | Uhr

- | thing | fork | tenedor | fourchette | Gabel
🔪 | thing | knife | cuchillo | couteau | Messer
🥣 | thing | bowl | cuenco | bol | Schüssel
🥛 | thing | glass | copa | verre | Glas

- | thing | bottle | botella | bouteille | Flasche
- | thing | straw | pajita | paille | Strohhalm
- | thing | napkin | servilleta | serviette | Serviette
☕ | thing | mug | taza | tasse | Tasse

- | thing | fridge | nevera | frigo | Kühlschrank
- | thing | oven | horno | four | Ofen
- | thing | microwave | microondas | micro-ondes | Mikrowelle
- | thing | sink | fregadero | évier | Spüle
`

export const household = `
📦 | thing | box | caja | boîte | Kiste
🧺 | thing | basket | cesta | panier | Korb
🖼️ | thing | picture | imagen | image | Bild
📬 | thing | mail | correo | courrier | Post

✉️ | thing | letter | carta | lettre | Brief
📰 | thing | newspaper | periódico | journal | Zeitung
- | thing | magazine | revista | magazine | Zeitschrift
📔 | thing | diary | diario | agenda | Tagebuch

- | thing | cupboard | armario | placard | Schrank
- | thing | drawer | cajón | tiroir | Schublade
- | thing | shelf | estante | étagère | Regal
- | thing | desk | escritorio | bureau | Schreibtisch

- | action | tidy | ordenar | ranger | aufräumen
🧽 | action | clean up | limpiar | nettoyer | putzen
🧹 | action | sweep | barrer | balayer | fegen
🚮 | action | throw away | tirar | jeter | wegwerfen

🔒 | action | lock | cerrar con llave | verrouiller | abschließen
- | action | fill | llenar | remplir | füllen
- | action | fold | plegar | plier | falten
- | action | hang | colgar | accrocher | aufhängen

🧳 | action | pack | empaquetar | emballer | einpacken
- | action | cover | tapar | couvrir | zudecken
- | action | spill | derramar | renverser | verschütten
- | action | set | colocar | placer | stellen

- | thing | laundry | colada | linge | Wäsche
- | thing | washing machine | lavadora | lave-linge | Waschmaschine
- | thing | dishwasher | lavavajillas | lave-vaisselle | Spülmaschine
- | thing | vacuum | aspiradora | aspirateur | Staubsauger

🍽️ | thing | dishes | platos | vaisselle | Geschirr
🍳 | thing | pan | sartén | poêle | Pfanne
🍲 | thing | pot | olla | casserole | Topf
- | thing | kettle | hervidor | bouilloire | Wasserkocher

- | thing | cooker | fogón | cuisinière | Herd
- | thing | freezer | congelador | congélateur | Gefrierschrank
- | thing | lid | tapa | couvercle | Deckel
- | thing | tray | bandeja | plateau | Tablett

🪣 | thing | bucket | cubo | seau | Eimer
🪜 | thing | ladder | escalera de mano | échelle | Leiter
🔨 | thing | hammer | martillo | marteau | Hammer
🧰 | thing | tools | herramientas | outils | Werkzeug

- | thing | carpet | alfombra | tapis | Teppich
- | thing | sheet | sábana | drap | Laken
- | thing | roof | tejado | toit | Dach
- | thing | garage | garaje | garage | Garage

🏢 | thing | apartment | piso | appartement | Wohnung
- | thing | hall | pasillo | couloir | Flur
- | thing | gate | verja | portail | Tor
- | thing | fence | valla | clôture | Zaun
`

export const washing = `
- | thing | towel | toalla | serviette | Handtuch
🪥 | thing | toothbrush | cepillo de dientes | brosse à dents | Zahnbürste
- | thing | toothpaste | pasta de dientes | (du) dentifrice | Zahnpasta
- | thing | shampoo | champú | (du) shampoing | Shampoo

🧻 | thing | toilet paper | papel higiénico | (du) papier toilette | Klopapier
- | thing | tissue | pañuelo | mouchoir | Taschentuch
- | thing | comb | peine | peigne | Kamm
🪞 | thing | mirror | espejo | miroir | Spiegel

🧴 | thing | lotion | crema | (de la) crème | Creme
- | thing | deodorant | desodorante | (du) déodorant | Deo
- | thing | sun cream | protector solar | (de la) crème solaire | Sonnencreme
💄 | thing | make-up | maquillaje | (du) maquillage | Schminke

- | action | brush | cepillar | brosser | bürsten
🪒 | action | shave | afeitarme | me raser | mich rasieren
- | action | rinse | enjuagar | rincer | spülen
- | action | rub | frotar | frotter | reiben

- | thing | period | regla | règles | Periode
- | thing | pad | compresa | protection | Binde
💇 | thing | haircut | corte de pelo | coupe de cheveux | Haarschnitt
💅 | thing | nails | (las) uñas | (aux) ongles | Nägel

🧔 | thing | beard | barba | barbe | Bart
- | thing | chin | (la) barbilla | (au) menton | Kinn
- | thing | cheek | (la) mejilla | (à la) joue | Wange
- | thing | thumb | (el) pulgar | (au) pouce | Daumen

🚰 | thing | tap | grifo | robinet | Wasserhahn
🧽 | thing | sponge | esponja | éponge | Schwamm
- | thing | flannel | manopla | gant de toilette | Waschlappen
- | thing | wipes | toallitas | lingettes | Feuchttücher

- | thing | hairbrush | cepillo | brosse | Haarbürste
- | thing | hairdryer | secador | sèche-cheveux | Föhn
- | thing | razor | maquinilla | rasoir | Rasierer
- | thing | perfume | perfume | (du) parfum | Parfüm

- | thing | lip balm | bálsamo labial | baume à lèvres | Lippenbalsam
- | thing | dentures | dentadura | dentier | Gebiss
- | thing | saliva | saliva | salive | Speichel
- | thing | diarrhoea | diarrea | (la) diarrhée | Durchfall

🛀 | action | bathe | bañarme | me baigner | baden
- | action | spit | escupir | cracher | spucken
- | action | sweat | sudar | transpirer | schwitzen
- | describing | smelly | apestoso | puant | stinkig
`

export const clothes = `
put-on | action | put on | ponerme | mettre | anziehen
take-off | action | take off | quitarme | enlever | ausziehen
🗜️ | describing | too tight | me aprieta | trop serré | zu eng
💦 | describing | wet | mojado | mouillé | nass

👕 | thing | T-shirt | camiseta | tee-shirt | T-Shirt
👖 | thing | trousers | pantalón | pantalon | Hose
jumper | thing | jumper | jersey | pull | Pullover
👗 | thing | dress | vestido | robe | Kleid

🧥 | thing | coat | abrigo | manteau | Jacke
👟 | thing | shoes | zapatos | chaussures | Schuhe
🧦 | thing | socks | calcetines | chaussettes | Socken
🩲 | thing | underwear | ropa interior | slip | Unterhose

🧢 | thing | hat | gorra | casquette | Mütze
🧣 | thing | scarf | bufanda | écharpe | Schal
🧤 | thing | gloves | guantes | gants | Handschuhe
🥾 | thing | boots | botas | bottes | Stiefel

🩳 | thing | shorts | pantalón corto | short | kurze Hose
🩱 | thing | swimsuit | bañador | maillot | Badeanzug
🥿 | thing | slippers | zapatillas | chaussons | Hausschuhe
⌚ | thing | my watch | reloj | montre | Uhr

- | thing | clothes | ropa | vêtements | Kleidung
- | action | wear | llevar | porter | tragen
- | action | get dressed | vestirme | m'habiller | mich anziehen
- | action | tie | atar | attacher | binden

👔 | thing | shirt | camisa | chemise | Hemd
- | thing | jacket | chaqueta | veste | Blazer
- | thing | skirt | falda | jupe | Rock
- | thing | jeans | vaqueros | jean | Jeans

- | thing | pyjamas | pijama | pyjama | Schlafanzug
- | thing | bra | sujetador | soutien-gorge | BH
- | thing | belt | cinturón | ceinture | Gürtel
🩴 | thing | sandals | sandalias | sandales | Sandalen

- | thing | button | botón | bouton | Knopf
- | thing | zip | cremallera | fermeture | Reißverschluss
- | thing | pocket | bolsillo | poche | Tasche
☂️ | thing | umbrella | paraguas | parapluie | Schirm

🕶️ | thing | sunglasses | gafas de sol | lunettes de soleil | Sonnenbrille
- | thing | necklace | collar | collier | Kette
- | describing | tight | apretado | serré | eng
- | describing | loose | flojo | ample | locker

👜 | thing | handbag | bolso | sac | Handtasche
- | thing | helmet | casco | casque | Helm
- | thing | bracelet | pulsera | bracelet | Armband
- | thing | earrings | pendientes | boucles d'oreilles | Ohrringe
`

export const devices = `
- | thing | tablet | tableta | tablette | Tablet
💻 | thing | laptop | portátil | portable | Laptop
- | thing | screen | pantalla | écran | Bildschirm
⌨️ | thing | keyboard | teclado | clavier | Tastatur

🔋 | thing | battery | batería | batterie | Akku
🔌 | thing | charger | cargador | chargeur | Ladegerät
- | thing | remote | mando | télécommande | Fernbedienung
- | thing | switch | pulsador | contacteur | Taster

🎧 | thing | headphones | auriculares | casque | Kopfhörer
🔊 | thing | volume | volumen | volume | Lautstärke
📷 | thing | camera | cámara | appareil photo | Kamera
📹 | thing | video | vídeo | vidéo | Video

🌐 | thing | internet | internet | internet | Internet
🛜 | thing | Wi-Fi | wifi | wifi | WLAN
📧 | thing | email | correo electrónico | e-mail | E-Mail
💬 | thing | message | mensaje | message | Nachricht

- | thing | app | aplicación | appli | App
- | thing | password | contraseña | mot de passe | Passwort
- | thing | channel | canal | chaîne | Sender
📺 | thing | programme | programa | émission | Sendung

- | thing | talker | comunicador | synthèse vocale | Talker
⚙️ | thing | machine | máquina | machine | Maschine
- | thing | device | aparato | appareil | Gerät
🖨️ | action | print | imprimir | imprimer | drucken
`
