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

- | thing | breakfast | desayuno | petit-déjeuner | Frühstück
- | thing | snack | merienda | (un) goûter | Snack
- | thing | supper | cena | souper | Abendbrot
🍮 | thing | dessert | postre | (un) dessert | Nachtisch

🥤 | thing | fizzy drink | refresco | (un) soda | Limo
- | thing | hot chocolate | chocolate caliente | (un) chocolat chaud | Kakao
- | thing | milkshake | batido | (un) milk-shake | Milchshake
- | thing | lemonade | limonada | (de la) limonade | Limonade

🍺 | thing | beer | cerveza | (une) bière | Bier
🍷 | thing | wine | vino | (du) vin | Wein
🧊 | thing | ice | hielo | (des) glaçons | Eiswürfel
🍽️ | thing | meal | comida | (un) repas | Mahlzeit
`

export const meals = `
🍔 | thing | burger | hamburguesa | (un) hamburger | Burger
🌭 | thing | hot dog | perrito caliente | (un) hot-dog | Hotdog
- | thing | sausage | salchicha | (une) saucisse | Wurst
🥩 | thing | meat | carne | (de la) viande | Fleisch

- | thing | ham | jamón | (du) jambon | Schinken
🥓 | thing | bacon | beicon | (du) bacon | Speck
- | thing | beef | ternera | (du) bœuf | Rindfleisch
- | thing | pork | carne de cerdo | (du) porc | Schweinefleisch

🥗 | thing | salad | ensalada | (de la) salade | Salat
🍜 | thing | noodles | fideos | (des) nouilles | Nudelsuppe
🍝 | thing | spaghetti | espaguetis | (des) spaghettis | Spaghetti
🍛 | thing | curry | curri | (du) curry | Curry

- | thing | toast | tostada | (une) tartine | Toast
🧈 | thing | butter | mantequilla | (du) beurre | Butter
- | thing | jam | mermelada | (de la) confiture | Marmelade
🍯 | thing | honey | miel | (du) miel | Honig

🍬 | thing | sweets | caramelos | (des) bonbons | Bonbons
- | thing | crisps | patatas de bolsa | (des) chips | Chips
🍿 | thing | popcorn | palomitas | (du) pop-corn | Popcorn
🥞 | thing | pancake | tortita | (une) crêpe | Pfannkuchen

🍩 | thing | doughnut | dónut | (un) beignet | Donut
🧁 | thing | muffin | magdalena | (un) muffin | Muffin
🥧 | thing | pie | pastel | (de la) tarte | Torte
- | thing | cracker | galleta salada | (un) biscuit salé | Cracker

🥜 | thing | nuts | frutos secos | (des) noix | Nüsse
- | thing | peanut butter | crema de cacahuete | (du) beurre de cacahuète | Erdnussbutter
🥣 | thing | porridge | papilla | (de la) bouillie | Brei
🌮 | thing | taco | taco | (un) taco | Taco

🧂 | thing | salt | sal | (du) sel | Salz
- | thing | sugar | azúcar | (du) sucre | Zucker
- | thing | ketchup | kétchup | (du) ketchup | Ketchup
- | thing | sauce | salsa | (de la) sauce | Soße

- | thing | cream | nata | (de la) crème | Sahne
- | thing | oil | aceite | (de l')huile | Öl
- | thing | flour | harina | (de la) farine | Mehl
- | thing | menu | menú | menu | Speisekarte

- | describing | sweet | dulce | sucré | süß
- | describing | salty | salado | salé | salzig
- | describing | sour | ácido | acide | sauer
🌶️ | describing | spicy | picante | épicé | scharf

😋 | describing | delicious | delicioso | délicieux | köstlich
- | describing | fresh | fresco | frais | frisch
- | action | chew | masticar | mâcher | kauen
- | action | feed | alimentar | nourrir | füttern

🫗 | action | pour | echar | verser | gießen
- | action | stir | remover | remuer | rühren
- | action | mix | mezclar | mélanger | mischen
- | action | bake | hornear | cuire | backen
`

export const fruit = `
- | thing | fruit | fruta | (un) fruit | Obst
🍊 | thing | orange | naranja | (une) orange | Orange
🍇 | thing | grapes | uvas | (du) raisin | Trauben
🍐 | thing | pear | pera | (une) poire | Birne

🍑 | thing | peach | melocotón | (une) pêche | Pfirsich
🍒 | thing | cherry | cereza | (une) cerise | Kirsche
🍉 | thing | watermelon | sandía | (de la) pastèque | Wassermelone
🍈 | thing | melon | melón | (du) melon | Melone

🍍 | thing | pineapple | piña | (de l')ananas | Ananas
🍋 | thing | lemon | limón | (du) citron | Zitrone
🥭 | thing | mango | mango | (une) mangue | Mango
🫐 | thing | blueberries | arándanos | (des) myrtilles | Blaubeeren

🍅 | thing | tomato | tomate | (une) tomate | Tomate
🥒 | thing | cucumber | pepino | (du) concombre | Gurke
🥬 | thing | lettuce | lechuga | (de la) laitue | Kopfsalat
🌽 | thing | corn | maíz | (du) maïs | Mais

🫛 | thing | peas | guisantes | (des) petits pois | Erbsen
🫘 | thing | beans | judías | (des) haricots | Bohnen
🥦 | thing | broccoli | brócoli | (du) brocoli | Brokkoli
🧅 | thing | onion | cebolla | (un) oignon | Zwiebel

🫑 | thing | pepper | pimiento | (un) poivron | Paprika
🍄‍🟫 | thing | mushroom | champiñón | (un) champignon | Pilz
🥑 | thing | avocado | aguacate | (un) avocat | Avocado
🧄 | thing | garlic | ajo | (de l')ail | Knoblauch

- | thing | raspberries | frambuesas | (des) framboises | Himbeeren
- | thing | plum | ciruela | (une) prune | Pflaume
🥝 | thing | kiwi | kiwi | (un) kiwi | Kiwi
🥥 | thing | coconut | coco | (de la) noix de coco | Kokosnuss

- | thing | raisins | pasas | (des) raisins secs | Rosinen
🫒 | thing | olives | aceitunas | (des) olives | Oliven
- | thing | cabbage | col | (du) chou | Kohl
- | thing | spinach | espinacas | (des) épinards | Spinat

- | thing | cauliflower | coliflor | (du) chou-fleur | Blumenkohl
- | thing | pumpkin | calabaza | (du) potiron | Kürbis
- | thing | lentils | lentejas | (des) lentilles | Linsen
- | thing | celery | apio | (du) céleri | Sellerie

- | describing | healthy | sano | sain | gesund
- | describing | vegetarian | vegetariano | végétarien | vegetarisch
- | describing | raw | crudo | cru | roh
- | action | peel | pelar | éplucher | schälen
`
