export const start = `
i | person | I | yo | je | ich
you | person | you | tú | tu | du
it | person | it | esto | ça | es
what | question | what | qué | quoi | was

want | action | want | quiero | veux | möchte
like | action | like | me gusta | j'aime | mag
go | action | go | ir | aller | gehen
help | action | help | ayuda | aide = de l'aide | Hilfe

more | describing | more | más | encore | mehr
stop | urgent | stop | para | stop | stopp
not | urgent | not | no quiero | pas | nicht
finished | describing | finished | ya está | fini | fertig

yes | social | yes | sí | oui | ja
no | urgent | no | no | non | nein
hurt | urgent | hurts | me duele | j'ai mal | tut weh
🚽 | thing | toilet | baño | toilettes | Toilette

eat | action | eat | comer | manger | essen
drink | action | drink | beber | boire | trinken
look | action | look | mirar | regarder | schauen
play | action | play | jugar | jouer | spielen

👍 | describing | good | bien | bien | gut
👎 | describing | bad | mal | mauvais | schlecht
different | describing | different | diferente | différent | anders
🙏 | social | please | por favor | s'il te plaît | bitte

my | person | my | mi | mon | mein
we | person | we | nosotros | on | wir
he | person | he | él | il | er
she | person | she | ella | elle | sie

is | action | is | es | est | ist
have | action | have | tengo | j'ai | habe
need | action | need | necesito | besoin = j'ai besoin de | brauche
can | action | can | puedo | peux | kann

do | action | do | hacer | faire | machen
get | action | get | tomar | prendre | holen
put | action | put | poner | mettre | legen
open | action | open | abrir | ouvrir | öffnen

in | little | in | dentro | dans | in
on | little | on | encima | sur | auf
up | little | up | arriba | en haut | hoch
down | little | down | abajo | en bas | runter

here | little | here | aquí | ici | hier
that | little | that | eso | celui-là | das
same | describing | same | igual | pareil | gleich
all | describing | all | todo | tout | alle

where | question | where | dónde | où | wo
who | question | who | quién | qui | wer
when | question | when | cuándo | quand | wann
why | question | why | por qué | pourquoi | warum
`

export const little = `
to | little | to | a | à | zu
and | little | and | y | et | und
with | little | with | con | avec | mit
for | little | for | para ti | pour | für

a | little | a | un | un | ein
the | little | the | el | le | der
some | describing | some | un poco | un peu | etwas
none | urgent | nothing | nada | rien | nichts

am | action | am | estoy | suis | bin
are | action | are | estás | es | bist
not | urgent | don't | no puedo | pas de | kein
again | describing | again | otra vez | à nouveau | noch mal

out | little | out | fuera | dehors | raus
under | little | under | debajo | sous | unter
next-to | little | next to | al lado | à côté | neben
there | little | there | allí | là-bas | dort

i | person | me | a mí | moi | mir
your | person | your | tu | ton | dein
they | person | they | ellos | ils | die
how | question | how | cómo | comment | wie

because | little | because | porque | parce que | weil
but | little | but | pero | mais | aber
or | little | or | o | ou | oder
how-many | question | how many | cuántos | combien | wie viele
`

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
`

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
`
