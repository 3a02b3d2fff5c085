export const describing = `
big | describing | big | grande | grand | groß
small | describing | little | pequeño | petit | klein
🔥 | describing | hot | caliente | chaud | heiß
🧊 | describing | cold | frío | froid | kalt

🐇 | describing | fast | rápido | vite | schnell
🐌 | describing | slow | despacio | lent | langsam
🔊 | describing | loud | ruidoso | fort | laut
🤫 | describing | quiet | bajito | tout bas | leise

✨ | describing | clean | limpio | propre | sauber
dirty | describing | dirty | sucio | sale | schmutzig
💦 | describing | wet | mojado | mouillé | nass
🌵 | describing | dry | seco | sec | trocken

full | describing | full | lleno | plein | voll
empty | describing | empty | vacío | vide | leer
😂 | describing | funny | gracioso | drôle | lustig
⛓️‍💥 | describing | broken | roto | cassé | kaputt

🟥 | describing | red | rojo | rouge | rot
🟦 | describing | blue | azul | bleu | blau
🟨 | describing | yellow | amarillo | jaune | gelb
🟩 | describing | green | verde | vert | grün

🟧 | describing | orange | naranja | orange | orange
🟪 | describing | purple | morado | violet | lila
pink | describing | pink | rosa | rose | rosa
🟫 | describing | brown | marrón | marron | braun

⬛ | describing | black | negro | noir | schwarz
⬜ | describing | white | blanco | blanc | weiß
🪶 | describing | soft | suave | doux | weich
🪨 | describing | hard | duro | dur | hart

🌸 | describing | pretty | bonito | joli | schön
🆕 | describing | new | nuevo | nouveau | neu
🏚️ | describing | old | viejo | vieux | alt
⭐ | describing | best | favorito | préféré | am besten

- | describing | tiny | diminuto | minuscule | winzig
tall | describing | tall | alto | haut | hoch
short | describing | short | corto | court | kurz
- | describing | low | bajo | bas | niedrig

heavy | describing | heavy | pesado | lourd | schwer
- | describing | warm | templado | tiède | warm
🌑 | describing | dark | oscuro | sombre | dunkel
🔆 | describing | bright | claro | clair | hell

🩶 | describing | grey | gris | gris | grau
- | describing | gold | dorado | doré | golden
- | describing | silver | plateado | argenté | silbern
- | describing | messy | desordenado | en désordre | unordentlich

close | describing | shut | cerrado | fermé | geschlossen
far | describing | far | lejos | loin | weit
- | describing | lost | perdido | perdu | verloren
- | describing | gone | desaparecido | parti | fort
`

export const opinions = `
much | describing | much | mucho | beaucoup | viel
many | describing | many | muchos | plein de | viele
- | describing | a lot | un montón | énormément | eine Menge
- | describing | any | algún | du | irgendein

other | describing | other | otro | autre | andere
- | describing | every | cada | chaque | jeder
big | describing | big | grande | grand | groß
small | describing | little | pequeño | petit | klein

🆕 | describing | new | nuevo | nouveau | neu
- | describing | nice | agradable | sympa | nett
✅ | describing | right | correcto | correct | richtig
long | describing | long | largo | long | lang

better | describing | better | mejor | mieux | besser
🥇 | describing | best | el mejor | le meilleur | am besten
⭐ | describing | favourite | favorito | préféré | liebste
🌸 | describing | pretty | bonito | joli | schön

😀 | describing | happy | feliz | content | froh
🙂 | describing | fine | normal | ça va | okay
🤤 | describing | hungry | hambre = tengo hambre | j'ai faim | hungrig
🧊 | describing | cold | frío | froid | kalt

😎 | describing | cool | guay | cool | cool
kind | describing | kind | amable | gentil | lieb
🥳 | describing | fun | divertido | amusant | spaßig
- | describing | hard | difícil | difficile | schwer

- | describing | true | cierto | vrai | wahr
❌ | describing | wrong | equivocado | faux | falsch
- | describing | real | real | réel | echt
❗ | describing | important | importante | important | wichtig

- | describing | ready | listo | prêt | bereit
- | describing | busy | ocupado | occupé | beschäftigt
- | describing | free | libre | libre | frei
- | describing | able | capaz | capable | fähig

- | describing | easy | fácil | facile | einfach
🥱 | describing | boring | pesado | ennuyeux | langweilig
🧐 | describing | interesting | interesante | intéressant | interessant
🤩 | describing | amazing | increíble | incroyable | toll

- | describing | beautiful | precioso | beau | wunderschön
- | describing | ugly | feo | moche | hässlich
- | describing | cute | mono | mignon | niedlich
- | describing | awful | horrible | horrible | schrecklich

- | describing | smart | inteligente | intelligent | klug
- | describing | stupid | tonto | bête | dumm
- | describing | crazy | loco | fou | verrückt
- | describing | weird | raro | bizarre | komisch

- | describing | special | especial | spécial | speziell
- | describing | normal | corriente | normal | normal
💯 | describing | perfect | perfecto | parfait | perfekt
- | describing | possible | posible | possible | möglich

- | describing | fair | justo | juste | fair
- | describing | unfair | injusto | injuste | unfair
- | describing | rude | grosero | impoli | unhöflich
- | describing | friendly | simpático | aimable | freundlich

💪 | describing | strong | fuerte | fort | stark
- | describing | weak | débil | faible | schwach
- | describing | young | joven | jeune | jung
difficult | describing | difficult | complicado | compliqué | schwierig

- | describing | careful | cuidadoso | prudent | vorsichtig
- | describing | lazy | perezoso | paresseux | faul
- | describing | naughty | travieso | coquin | frech
- | describing | wild | salvaje | sauvage | wild

- | describing | wonderful | maravilloso | merveilleux | wunderbar
- | describing | scary | aterrador | effrayant | gruselig
- | describing | serious | serio | sérieux | ernst
- | describing | honest | sincero | honnête | ehrlich

- | describing | comfortable | cómodo | confortable | bequem
- | describing | uncomfortable | incómodo | inconfortable | unbequem
- | describing | lucky | afortunado | chanceux | glücklich
- | describing | famous | famoso | célèbre | berühmt

- | describing | own | propio | propre | eigen
- | describing | whole | entero | entier | komplett
- | describing | useful | útil | utile | nützlich
- | describing | annoying | molesto | énervant | nervig
`

export const shapes = `
🎨 | thing | colour | color | couleur | Farbe
- | thing | shape | forma | forme | Form
🔵 | thing | circle | círculo | cercle | Kreis
🟦 | thing | square | cuadrado | carré | Quadrat

🔺 | thing | triangle | triángulo | triangle | Dreieck
- | thing | rectangle | rectángulo | rectangle | Rechteck
🔷 | thing | diamond | rombo | losange | Raute
➖ | thing | line | línea | ligne | Linie

- | thing | size | tamaño | taille | Größe
- | describing | huge | enorme | énorme | riesig
- | describing | medium | mediano | moyen | mittelgroß
- | describing | small | pequeño | petit | klein

⭕ | describing | round | redondo | rond | rund
- | describing | flat | plano | plat | flach
- | describing | straight | recto | droit | gerade
- | describing | deep | hondo | profond | tief

- | describing | thick | grueso | épais | dick
- | describing | thin | delgado | mince | dünn
- | describing | wide | ancho | large | breit
- | describing | narrow | estrecho | étroit | schmal

- | describing | smooth | liso | lisse | glatt
- | describing | rough | áspero | rugueux | rau
- | describing | sticky | pegajoso | collant | klebrig
✨ | describing | shiny | brillante | brillant | glänzend
`
