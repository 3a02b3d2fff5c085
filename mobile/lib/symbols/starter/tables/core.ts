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

export const pronouns = `
this | little | this | este | ceci | dies
he | person | him | a él | lui | ihn
she | person | her | a ella | à elle | ihr
they | person | them | a ellos | eux | ihnen

we | person | us | a nosotros | nous | uns
my | person | mine | mío | à moi | meins
your | person | yours | tuyo | à toi | deins
his | person | his | su | son | sein

our | person | our | nuestro | notre | unser
their | person | their | de ellos | leur | ihre
these | little | these | estos | ces | diese
those | little | those | esos | ceux-là | jene

- | little | something | algo | quelque chose | etwas
- | little | anything | cualquier cosa | n'importe quoi | irgendwas
all | little | everything | todo | tout | alles
- | question | which | cuál | quel | welcher

👤 | person | someone | alguien | quelqu'un | jemand
nobody | person | nobody | nadie | personne | niemand
i | person | myself | me | me | mich
- | person | yourself | te | te | dich

- | person | himself | se | se | sich
- | person | its | sus | ses | seine
1️⃣ | describing | one | uno | un | eins
you | person | you (polite) = you | usted | vous | Sie

- | person | you all | vosotros | vous tous | ihr alle
hers | person | hers | suyo | le sien | ihres
- | person | ours | el nuestro | à nous | unseres
- | person | theirs | el suyo | à eux | deren

- | person | herself | ella misma | elle-même | sie selbst
- | person | ourselves | nosotros mismos | nous-mêmes | uns selbst
- | person | themselves | ellos mismos | eux-mêmes | sich selbst
each-other | person | each other | el uno al otro | l'un l'autre | einander

anyone | person | anyone | cualquiera | n'importe qui | irgendwer
- | person | somebody | alguna persona | une personne | man
👥 | person | everybody | todo el mundo | tout le monde | alle
whose | question | whose | de quién | à qui | wessen
`

export const openers = `
i | person | I'm | soy | je suis | ich bin
it | person | it's | está | c'est | es ist
that | person | that's | eso es | ça, c'est | das ist
you | person | you're | eres | tu es | du bist

- | person | I'll | yo voy a | je vais | ich werde
- | person | I've | he | j'ai | ich habe
- | person | I'd | yo sería | je serais | ich würde
- | action | let's | vamos a | on va | lass uns

what | question | what's | qué es | c'est quoi | was ist
there | action | there's | hay | il y a | es gibt
he | person | he's | él es | il est | er ist
she | person | she's | ella es | elle est | sie ist

we | person | we're | somos | on est | wir sind
they | person | they're | son | ils sont | sie sind
where | question | where's | dónde está | où est | wo ist
want | action | I'd like | me gustaría | je voudrais | ich will

👋 | social | hi | buenas | salut | hi
thanks | social | thanks | gracias | merci | danke
yes | social | yeah | pues sí | ouais | doch
👍 | social | sure | seguro | sûr | sicher

- | social | oh | oh | oh | oh
- | social | well | bueno | eh bien | na ja
😂 | social | haha | jaja | haha | haha
😮 | social | wow | guau | waouh | wow

here | social | here's | aquí tienes | voici | hier ist
who | question | who's | quién es | qui est | wer ist
- | person | we'll | nosotros vamos a | nous allons | wir werden
- | person | you'll | vas a | tu vas | du wirst

- | person | he'll | él va a | il va | er wird
- | person | she'll | ella va a | elle va | sie wird
- | person | they'll | van a | ils vont | sie werden
- | social | hey | oye | hé | hey

- | social | um | eh | euh | ähm
- | social | ah | ah | ah | ach
- | social | huh | ¿eh? | hein | hä
- | social | alright | de acuerdo | entendu | na gut
`

export const helpers = `
- | action | be | ser | être | sein
past | action | was | era | était | war
- | action | were | estaba | étaient | waren
- | action | been | sido | été | gewesen

future | action | will | voy a | vais | werde
- | action | would | sería | serait | würde
- | action | could | podría | pourrais | könnte
- | action | should | debería | devrais | sollte

- | action | did | hice | j'ai fait | habe gemacht
- | action | didn't | no hice | n'ai pas fait | habe nicht
cannot | action | can't | no puedo | ne peux pas | kann nicht
- | action | had | tenía | avais | hatte

- | action | must | debo | dois | muss
allow | action | let | dejar | laisser | lassen
go | action | going | voy | va | geht
- | action | went | fui | suis allé | ging

- | action | got | conseguí | j'ai eu | bekam
- | action | said | dijo | a dit | sagte
do | action | doing | haciendo | fais | mache
get | action | getting | tomando | prend | holt

come | action | coming | viene | vient | kommt
💓 | action | feeling | se siente | se sent | fühlt sich
- | action | being | estar | en train de | gerade
- | action | may | puede | peut | darf

finished | action | done | hecho | terminé | gemacht
have | action | has | ha | a | hat
- | action | does | hace | fait | macht
- | action | might | quizá | peut-être | vielleicht

- | action | won't | no voy a | ne vais pas | werde nicht
- | action | doesn't | no hace | ne fait pas | macht nicht
- | action | isn't | no es | n'est pas | ist nicht
- | action | aren't | no son | ne sont pas | sind nicht

- | action | wasn't | no era | n'était pas | war nicht
- | action | haven't | no he | n'ai pas | hab nicht
- | action | couldn't | no podía | ne pouvais pas | konnte nicht
- | action | shouldn't | no debería | ne devrais pas | sollte nicht

- | action | wouldn't | no sería | ne serait pas | würde nicht
- | action | have to | tengo que | il faut | soll
change | action | become | volverme | devenir | werden
- | action | seem | parecer | sembler | scheinen

begin | action | begin | comenzar | débuter | beginnen
- | action | continue | continuar | continuer | weitermachen
- | action | manage | lograr | réussir | schaffen
- | action | expect | contar con | prévoir | erwarten

- | action | suppose | suponer | supposer | vermuten
understand | action | realise | darme cuenta | me rendre compte | merken
notice | action | notice | notar | remarquer | bemerken
remember | action | remind | avisar | rappeler | erinnern

suggest | action | suggest | sugerir | proposer | vorschlagen
- | action | recommend | recomendar | conseiller | empfehlen
- | action | accept | aceptar | accepter | annehmen
offer | action | offer | ofrecer | offrir | anbieten

- | action | receive | recibir | recevoir | bekommen
back | action | return | devolver | rendre | zurückgeben
- | action | lend | prestar | prêter | leihen
- | action | appreciate | apreciar | estimer | schätzen

- | action | support | apoyar | soutenir | unterstützen
safe | action | protect | proteger | protéger | schützen
- | action | prepare | preparar | préparer | vorbereiten
- | action | arrange | organizar | organiser | organisieren

- | action | create | crear | créer | gestalten
copy | action | copy | copiar | copier | kopieren
communicate | action | communicate | comunicar | communiquer | kommunizieren
complain | action | complain | quejarme | me plaindre | mich beschweren

- | action | disturb | molestar | déranger | stören
- | action | avoid | evitar | éviter | vermeiden
- | action | matter | importar | importer | zählen
- | action | belong | pertenecer | appartenir | gehören

- | action | improve | mejorar | améliorer | verbessern
- | action | control | controlar | contrôler | steuern
- | action | burn | quemar | brûler | brennen
- | action | kill | matar | tuer | töten
`
