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

🏘️ | thing | town | (al) pueblo | (en) ville | Stadt
🛝 | thing | playground | (al) parque infantil | (à l')aire de jeux | Spielplatz
🛒 | thing | supermarket | (al) supermercado | (au) supermarché | Supermarkt
☕ | thing | café | (a la) cafetería | (au) café | Café

🏦 | thing | bank | (al) banco | (à la) banque | Bank
- | thing | pharmacy | (a la) farmacia | (à la) pharmacie | Apotheke
🏤 | thing | post office | (a) correos | (à la) poste | Post
- | thing | office | (a la) oficina | (au) bureau | Büro

🏛️ | thing | museum | (al) museo | (au) musée | Museum
🏨 | thing | hotel | (al) hotel | (à l')hôtel | Hotel
🍻 | thing | pub | (al) bar | (au) bar | Kneipe
- | thing | market | (al) mercado | (au) marché | Markt

🎓 | thing | college | (a la) universidad | (à l')université | Uni
- | thing | care home | (a la) residencia | (au) foyer | Pflegeheim
🏬 | thing | mall | (al) centro comercial | (au) centre commercial | Kaufhaus
- | thing | building | edificio | bâtiment | Gebäude

- | thing | village | (a la) aldea | (au) village | Dorf
- | thing | forest | (a la) selva | (au) bois | Forst
🌊 | thing | ocean | océano | océan | Ozean
- | thing | bakery | (a la) panadería | (à la) boulangerie | Bäckerei
`

export const travel = `
🧳 | action | travel | viajar | voyager | reisen
- | thing | trip | viaje | voyage | Ausflug
🛣️ | thing | road | carretera | route | Landstraße
- | thing | street | calle | rue | Straße

🚚 | thing | truck | camión | camion | Lastwagen
🚐 | thing | van | furgoneta | camionnette | Kleinbus
⛵ | thing | boat | barca | bateau | Boot
🚢 | thing | ship | barco | navire | Schiff

🏍️ | thing | motorbike | moto | moto | Motorrad
🛴 | thing | scooter | patinete | trottinette | Roller
🚁 | thing | helicopter | helicóptero | hélicoptère | Hubschrauber
🚀 | thing | rocket | cohete | fusée | Rakete

🚜 | thing | tractor | tractor | tracteur | Traktor
🚒 | thing | fire engine | camión de bomberos | camion de pompiers | Feuerwehrauto
🚊 | thing | tram | tranvía | tram | Straßenbahn
🚇 | thing | underground | metro | métro | U-Bahn

🚉 | thing | station | (a la) estación | (à la) gare | Bahnhof
🛫 | thing | airport | (al) aeropuerto | (à l')aéroport | Flughafen
🚏 | thing | bus stop | parada | arrêt de bus | Haltestelle
🎫 | thing | ticket | billete | billet | Fahrkarte

💺 | thing | seat | asiento | siège | Sitz
🛞 | thing | wheel | rueda | roue | Rad
🗺️ | thing | map | mapa | carte | Karte
🚦 | thing | traffic | tráfico | circulation | Verkehr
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

🐾 | thing | animal | animal | animal | Tier
- | thing | pet | mascota | animal de compagnie | Haustier
🐶 | thing | puppy | cachorro | chiot | Welpe
🐱 | thing | kitten | gatito | chaton | Kätzchen

🐅 | thing | tiger | tigre | tigre | Tiger
🦒 | thing | giraffe | jirafa | girafe | Giraffe
🦓 | thing | zebra | cebra | zèbre | Zebra
🐊 | thing | crocodile | cocodrilo | crocodile | Krokodil

🦊 | thing | fox | zorro | renard | Fuchs
🐺 | thing | wolf | lobo | loup | Wolf
🦌 | thing | deer | ciervo | cerf | Hirsch
🐐 | thing | goat | cabra | chèvre | Ziege

🐢 | thing | turtle | tortuga | tortue | Schildkröte
🦈 | thing | shark | tiburón | requin | Hai
🐋 | thing | whale | ballena | baleine | Wal
🦀 | thing | crab | cangrejo | crabe | Krebs

🦉 | thing | owl | búho | hibou | Eule
🐿️ | thing | squirrel | ardilla | écureuil | Eichhörnchen
🐌 | thing | snail | caracol | escargot | Schnecke
🪱 | thing | worm | gusano | ver | Wurm

🐜 | thing | ant | hormiga | fourmi | Ameise
🪲 | thing | bug | bicho | bestiole | Käfer
🦗 | thing | insect | insecto | insecte | Insekt
🐧 | thing | penguin | pingüino | pingouin | Pinguin
`

export const nature = `
🏞️ | thing | nature | naturaleza | nature | Natur
🌳 | thing | tree | árbol | arbre | Baum
🌼 | thing | flower | flor | fleur | Blume
🪴 | thing | plant | planta | plante | Pflanze

🍃 | thing | leaf | hoja | feuille | Blatt
- | thing | grass | hierba | herbe | Gras
- | thing | seed | semilla | graine | Samen
🌱 | action | grow | crecer | grandir | wachsen

- | thing | sky | cielo | ciel | Himmel
🌙 | thing | moon | luna | lune | Mond
⭐ | thing | star | estrella | étoile | Stern
🪐 | thing | space | espacio | espace | Weltraum

🌊 | thing | sea | mar | mer | Meer
- | thing | river | río | rivière | Fluss
- | thing | lake | lago | lac | See
🏝️ | thing | island | isla | île | Insel

⛰️ | thing | mountain | montaña | montagne | Berg
- | thing | hill | colina | colline | Hügel
- | thing | field | campo | champ | Feld
- | thing | ground | tierra | terre | Erde

🪨 | thing | rock | piedra | pierre | Stein
- | thing | sand | arena | (du) sable | Sand
- | thing | mud | barro | (de la) boue | Matsch
- | thing | stick | palo | bâton | Stock
`
