export const time = `
now | describing | now | ahora | maintenant | jetzt
later | describing | later | luego | plus tard | später
before | describing | before | antes | avant | vorher
when | question | what time? = what time is it? | ¿qué hora es? | quelle heure ? = quelle heure est-il ? | wie spät? = wie spät ist es?

today | describing | today | hoy | aujourd'hui | heute
tomorrow | describing | tomorrow | mañana | demain | morgen
yesterday | describing | yesterday | ayer | hier | gestern
weekend | thing | weekend | fin de semana | week-end | Wochenende

🌅 | thing | morning | por la mañana | matin | morgens
🌞 | thing | afternoon | por la tarde | après-midi | mittags
🌇 | thing | evening | al atardecer | soir | abends
🌙 | thing | night | por la noche | nuit | nachts

☀️ | thing | sun | sol | soleil | Sonne
🌧️ | thing | rain | lluvia | pluie | Regen
🌬️ | thing | wind | viento | vent | Wind
❄️ | thing | snow | nieve | neige | Schnee

🌷 | thing | spring | primavera | printemps | Frühling
⛱️ | thing | summer | verano | été | Sommer
🍂 | thing | autumn | otoño | automne | Herbst
⛄ | thing | winter | invierno | hiver | Winter

🎂 | thing | birthday | cumpleaños | anniv = anniversaire | Geburtstag
🎉 | thing | party | fiesta | fête | Feier
🎁 | thing | present | regalo | cadeau | Geschenk
⛈️ | thing | storm | tormenta | orage | Gewitter

🌦️ | thing | weather | tiempo | météo | Wetter
☁️ | thing | cloud | nube | nuage | Wolke
🌈 | thing | rainbow | arcoíris | arc-en-ciel | Regenbogen
🌫️ | thing | fog | niebla | brouillard | Nebel

🌤️ | describing | sunny | soleado | ensoleillé | sonnig
🌥️ | describing | cloudy | nublado | nuageux | bewölkt
☔ | describing | rainy | lluvioso | pluvieux | regnerisch
🍃 | describing | windy | ventoso | venteux | windig

- | thing | thunder | trueno | tonnerre | Donner
🌩️ | thing | lightning | rayo | éclair | Blitz
- | thing | air | aire | (de l')air | Luft
- | thing | shade | sombra | ombre | Schatten

- | thing | season | estación | saison | Jahreszeit
- | thing | puddle | charco | flaque | Pfütze
☃️ | thing | snowman | muñeco de nieve | bonhomme de neige | Schneemann
🥶 | describing | freezing | helado | glacé | eiskalt
`

export const calendar = `
- | thing | Monday | (el) lunes | lundi | Montag
- | thing | Tuesday | (el) martes | mardi | Dienstag
- | thing | Wednesday | (el) miércoles | mercredi | Mittwoch
- | thing | Thursday | (el) jueves | jeudi | Donnerstag

- | thing | Friday | (el) viernes | vendredi | Freitag
- | thing | Saturday | (el) sábado | samedi | Samstag
- | thing | Sunday | (el) domingo | dimanche | Sonntag
📅 | thing | calendar | calendario | calendrier | Kalender

⏱️ | thing | second | segundo | seconde | Sekunde
- | thing | minute | minuto | minute | Minute
🗓️ | thing | month | mes | mois | Monat
🕒 | little | o'clock | en punto | heures | Uhr

- | thing | January | enero | janvier | Januar
- | thing | February | febrero | février | Februar
- | thing | March | marzo | mars | März
- | thing | April | abril | avril | April

- | thing | May | mayo | mai | Mai
- | thing | June | junio | juin | Juni
- | thing | July | julio | juillet | Juli
- | thing | August | agosto | août | August

- | thing | September | septiembre | septembre | September
- | thing | October | octubre | octobre | Oktober
- | thing | November | noviembre | novembre | November
- | thing | December | diciembre | décembre | Dezember

🕛 | thing | noon | mediodía | midi | Mittag
- | thing | midnight | medianoche | minuit | Mitternacht
🛌 | thing | bedtime | hora de dormir | heure du coucher | Schlafenszeit
😴 | thing | nap | siesta | sieste | Nickerchen

⏰ | thing | alarm | alarma | réveil | Wecker
- | thing | schedule | horario | emploi du temps | Zeitplan
- | little | half past | y media | et demie | dreißig nach
- | little | years old | años | ans | Jahre alt

- | thing | anniversary | aniversario | anniversaire | Jahrestag
- | thing | birth | nacimiento | naissance | Geburt
- | thing | routine | rutina | routine | Routine
- | thing | event | evento | événement | Veranstaltung
`

export const numbers = `
0️⃣ | describing | zero | cero | zéro | null
1️⃣ | describing | one | uno | un | eins
2️⃣ | describing | two | dos | deux | zwei
3️⃣ | describing | three | tres | trois | drei

4️⃣ | describing | four | cuatro | quatre | vier
5️⃣ | describing | five | cinco | cinq | fünf
6️⃣ | describing | six | seis | six | sechs
7️⃣ | describing | seven | siete | sept | sieben

8️⃣ | describing | eight | ocho | huit | acht
9️⃣ | describing | nine | nueve | neuf | neun
🔟 | describing | ten | diez | dix | zehn
- | describing | eleven | once | onze | elf

- | describing | twelve | doce | douze | zwölf
- | describing | thirteen | trece | treize | dreizehn
- | describing | fourteen | catorce | quatorze | vierzehn
- | describing | fifteen | quince | quinze | fünfzehn

- | describing | sixteen | dieciséis | seize | sechzehn
- | describing | seventeen | diecisiete | dix-sept | siebzehn
- | describing | eighteen | dieciocho | dix-huit | achtzehn
- | describing | nineteen | diecinueve | dix-neuf | neunzehn

- | describing | twenty | veinte | vingt | zwanzig
- | describing | thirty | treinta | trente | dreißig
- | describing | forty | cuarenta | quarante | vierzig
- | describing | fifty | cincuenta | cinquante | fünfzig

- | describing | sixty | sesenta | soixante | sechzig
- | describing | seventy | setenta | soixante-dix | siebzig
- | describing | eighty | ochenta | quatre-vingts | achtzig
- | describing | ninety | noventa | quatre-vingt-dix | neunzig

💯 | describing | hundred | cien | cent | hundert
- | describing | thousand | mil | mille | tausend
- | describing | million | un millón | un million | eine Million
🔢 | thing | number | número | nombre | Zahl

- | describing | third | tercero | troisième | dritte
- | thing | quarter | cuarto | quart | Viertel
- | thing | pair | par | paire | Paar
- | describing | double | doble | double | doppelt

- | action | add | añadir | ajouter | hinzufügen
➕ | little | plus | más | plus | plus
➖ | little | minus | menos | moins | minus
🟰 | little | equals | igual a | égale | ist gleich
`

export const shopping = `
🛍️ | thing | shopping | compras | courses | Einkauf
💳 | action | pay | pagar | payer | bezahlen
- | action | cost | costar | coûter | kosten
- | action | sell | vender | vendre | verkaufen

- | action | spend | gastar | dépenser | ausgeben
- | action | save | ahorrar | économiser | sparen
- | action | order | pedir | commander | bestellen
- | action | borrow | tomar prestado | emprunter | ausleihen

🏷️ | thing | price | precio | prix | Preis
- | describing | cheap | barato | bon marché | billig
- | describing | expensive | caro | cher | teuer
- | question | how much is it? | ¿cuánto cuesta? | c'est combien ? | was kostet das?

👛 | thing | wallet | cartera | portefeuille | Geldbeutel
- | thing | card | tarjeta | carte | Karte
🪙 | thing | coin | moneda | pièce | Münze
🧾 | thing | bill | cuenta | facture | Rechnung

💷 | thing | pound | libra | livre sterling | Pfund
💶 | thing | euro | euro | euro | Euro
💵 | thing | dollar | dólar | dollar | Dollar
- | thing | cent | céntimo | centime | Cent

- | thing | rent | alquiler | loyer | Miete
- | thing | insurance | seguro | assurance | Versicherung
🤑 | describing | rich | rico | riche | reich
- | describing | poor | pobre | pauvre | arm
`
