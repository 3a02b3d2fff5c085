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

another | little | another | otro | un autre | noch ein
- | little | each | cada | chaque | jeder
both | little | both | ambos | les deux | beide
- | little | else | otra cosa | d'autre | sonst

less | describing | less | menos | moins | weniger
- | describing | most | la mayoría | la plupart | am meisten
few | describing | few | pocos | quelques | wenige
half | describing | half | la mitad | la moitié | halb

- | little | none | ninguno | aucun | keins
empty | describing | all gone | se acabó | il n'y en a plus | alle alle
- | question | how much | cuánto | combien de | wie viel
- | question | how long | cuánto tiempo | combien de temps | wie lange

- | little | somewhere | en algún sitio | quelque part | irgendwo
- | little | anywhere | en cualquier sitio | n'importe où | egal wo
- | little | everywhere | en todas partes | partout | überall
- | little | nowhere | en ningún sitio | nulle part | nirgends

- | little | either | tampoco | non plus | auch nicht
- | little | neither | ni | ni | weder
- | little | such | tal | tel | solch
- | little | though | sin embargo | pourtant | allerdings

- | describing | several | varios | plusieurs | mehrere
- | describing | extra | extra | en plus | extra
- | little | at least | al menos | au moins | mindestens
- | little | rather | más bien | de préférence | lieber

- | little | totally | totalmente | totalement | völlig
- | little | hardly | apenas | à peine | kaum
- | little | nearly | por poco | quasiment | beinahe
- | little | easily | fácilmente | facilement | mühelos

- | little | carefully | con cuidado | prudemment | sorgfältig
- | little | hopefully | con suerte | si tout va bien | hoffentlich
- | little | unfortunately | por desgracia | hélas | leider
- | little | recently | hace poco | récemment | neulich

- | little | immediately | enseguida | tout de suite | sofort
- | little | towards | hacia | vers | Richtung
`

export const linking = `
- | little | of | de | de | von
at | little | at | en | chez | an
- | little | about | sobre | à propos de | über
from | little | from | desde | depuis | aus

- | little | if | si | si | wenn
- | little | so | tan | tellement | so
- | little | then | entonces | alors | dann
- | little | than | que | que | als

- | little | as | como | comme | wie
- | little | by | por | par | bei
in | little | into | hacia | en | ins
over | little | over | por encima | au-dessus | drüber

switch-off | little | off | apagado | éteint | ab
back | little | back | de vuelta | en arrière | zurück
away | little | away | lejos | loin | weg
around | little | around | alrededor | autour | um

before | little | before | antes | avant | vor
later | little | after | después | après | nach
without | little | without | sin | sans | ohne
- | little | until | hasta | jusqu'à | bis

through | little | through | a través | à travers | durch
- | little | during | durante | pendant | während
between | little | between | entre | entre | zwischen
- | little | so that | para que | pour que | dass

behind | little | behind | detrás | derrière | hinter
in-front | little | in front | delante | devant | vorne
inside | little | inside | adentro | dedans | drinnen
near | little | near | cerca | près | nah

above | little | above | más arriba | plus haut | oben
below | little | below | más abajo | plus bas | unten
across | little | across | al otro lado | en face | gegenüber
against | little | against | contra | contre | gegen

⬅️ | little | left | a la izquierda | à gauche | links
➡️ | little | to the right | a la derecha | à droite | rechts
- | little | forward | adelante | en avant | vorwärts
- | little | along | a lo largo | le long | entlang

- | little | while | mientras | pendant que | solange
- | little | unless | a menos que | sauf si | außer wenn
- | little | although | aunque | même si | obwohl
- | little | since | desde hace | depuis que | seit

- | little | except | excepto | sauf | außer
- | little | instead | en su lugar | à la place | stattdessen
upstairs | little | upstairs | en el piso de arriba | à l'étage | nach oben
downstairs | little | downstairs | en el piso de abajo | en dessous | nach unten

tall | describing | high | alto | haut | hoch
big | describing | large | grande | gros | groß
north | thing | north | norte | nord | Norden
south | thing | south | sur | sud | Süden

east | thing | east | este | est | Osten
west | thing | west | oeste | ouest | Westen
`

export const when = `
now | describing | now | ahora | maintenant | jetzt
later | describing | later | luego | plus tard | später
today | describing | today | hoy | aujourd'hui | heute
tomorrow | describing | tomorrow | mañana | demain | morgen

yesterday | describing | yesterday | ayer | hier | gestern
soon | little | soon | pronto | bientôt | bald
always | little | always | siempre | toujours | immer
never | little | never | nunca | jamais | nie

- | little | very | muy | très | sehr
- | little | too | demasiado | trop | zu
- | little | really | realmente | vraiment | wirklich
- | little | just | justo | juste | mal

- | little | also | también | aussi | auch
- | little | only | solo | seulement | nur
- | little | still | todavía | encore | noch
- | little | already | ya | déjà | schon

- | little | yet | aún | pour l'instant | bisher
- | little | ever | alguna vez | une fois | einmal
- | little | even | incluso | même | selbst
- | little | almost | casi | presque | fast

🥇 | describing | first | primero | premier | erste
next | describing | next | próximo | prochain | nächste
last | describing | last | último | dernier | letzte
sometimes | little | sometimes | a veces | parfois | manchmal

🌙 | little | tonight | esta noche | ce soir | heute Abend
- | little | early | temprano | tôt | früh
late | little | late | tarde | tard | spät
often | little | often | a menudo | souvent | oft

- | little | usually | normalmente | d'habitude | meistens
- | little | every day | todos los días | tous les jours | jeden Tag
once | little | once | una vez | une seule fois | ein Mal
- | little | twice | dos veces | deux fois | zweimal

- | little | anymore | nunca más | désormais | mehr
♾️ | little | forever | para siempre | pour toujours | für immer
past | little | ago | atrás | plus tôt | her
- | little | suddenly | de repente | soudain | plötzlich

we | little | together | juntos | ensemble | zusammen
alone | little | alone | a solas | tout seul | allein
hurry | little | quickly | deprisa | rapidement | rasch
- | little | slowly | lentamente | lentement | langsam

- | little | probably | probablemente | sans doute | wahrscheinlich
- | little | actually | en realidad | en fait | eigentlich
- | little | definitely | sin duda | certainement | bestimmt
- | little | exactly | exactamente | exactement | genau

- | little | quite | bastante | plutôt | ganz
- | little | especially | sobre todo | surtout | besonders
- | little | finally | por fin | enfin | endlich
- | little | anyway | de todos modos | quand même | trotzdem

- | describing | awake | despierto | réveillé | wach
😴 | describing | asleep | dormido | endormi | eingeschlafen
- | describing | quick | veloz | rapide | flink
- | describing | urgent | urgente | urgent | dringend

- | describing | daily | diario | quotidien | täglich
- | describing | regular | regular | régulier | regelmäßig
- | describing | available | disponible | disponible | verfügbar
- | describing | simple | sencillo | simple | schlicht
`
