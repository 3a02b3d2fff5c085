export const food = `
eat | action | eat | comer | manger | essen
drink | action | drink | beber | boire | trinken
😋 | describing | yummy | qué rico | miam | lecker
finished | describing | enough | suficiente | assez | genug

💧 | thing | water | agua | eau = de l'eau | Wasser
🧃 | thing | juice | zumo | jus = du jus | Saft
🥛 | thing | milk | leche | lait = du lait | Milch
🫖 | thing | tea | té | thé = du thé | Tee

🍞 | thing | bread | pan | pain = du pain | Brot
🍪 | thing | biscuit | galleta | biscuit = un biscuit | Keks
🍎 | thing | apple | manzana | pomme = une pomme | Apfel
🍌 | thing | banana | plátano | banane = une banane | Banane

🍝 | thing | pasta | pasta | pâtes = des pâtes | Nudeln
🍕 | thing | pizza | pizza | pizza = de la pizza | Pizza
🥪 | thing | sandwich | bocadillo | sandwich = un sandwich | Sandwich
yoghurt | thing | yoghurt | yogur | yaourt = un yaourt | Joghurt

🥣 | thing | cereal | cereales | céréales = des céréales | Müsli
🍳 | thing | egg | huevo | œuf = un œuf | Ei
🧀 | thing | cheese | queso | fromage = du fromage | Käse
🍲 | thing | soup | sopa | soupe = de la soupe | Suppe

🍗 | thing | chicken | pollo | poulet = du poulet | Hähnchen
🐟 | thing | fish | pescado | poisson = du poisson | Fisch
🍚 | thing | rice | arroz | riz = du riz | Reis
🍟 | thing | chips | patatas fritas | frites = des frites | Pommes

🥔 | thing | potato | patata | pomme de terre = des pommes de terre | Kartoffel
🥕 | thing | carrot | zanahoria | carottes = des carottes | Karotte
🥦 | thing | vegetables | verdura | légumes = des légumes | Gemüse
🍓 | thing | strawberry | fresa | fraises = des fraises | Erdbeere

🍫 | thing | chocolate | chocolate | chocolat = du chocolat | Schokolade
🍦 | thing | ice cream | helado | glace = une glace | Eis
🍰 | thing | cake | tarta | gâteau = du gâteau | Kuchen
☕ | thing | coffee | café | café = du café | Kaffee
`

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
`
