/** A pronoun's forms: subject, object, indirect object, and stressed. */
export const table = `
je | pronoun 0 | je, me, me, moi
tu | pronoun 1 either | tu, te, te, toi
il | pronoun 2 | il, le, lui, lui
elle | pronoun 2 f | elle, la, lui, elle
on | pronoun 2 pl | on, nous, nous, nous
nous | pronoun 3 pl either | nous, nous, nous, nous
vous | pronoun 4 either | vous, vous, vous, vous
vous tous | pronoun 4 pl either | vous, vous, vous, vous tous
ils | pronoun 5 pl | ils, les, leur, eux
elles / feminine>ils | pronoun 5 pl f | elles, les, leur, elles
moi | pronoun 0 object | je, me, me, moi
toi | pronoun 1 object | tu, te, te, toi
lui | pronoun 2 object | il, le, lui, lui
pronoun>à elle | pronoun 2 f object | elle, la, lui, elle
eux | pronoun 5 pl object | ils, les, leur, eux
pronoun>le | pronoun 2 object | il, le, le, lui
me | pronoun 0 object reflexive | je, me, me, moi
te | pronoun 1 object reflexive | tu, te, te, toi
se | pronoun 2 object reflexive | il, se, se, lui-même
elle-même | pronoun 2 f object reflexive | elle, se, se, elle-même
nous-mêmes | pronoun 3 pl object reflexive | nous, nous, nous, nous-mêmes
eux-mêmes | pronoun 5 pl object reflexive | ils, se, se, eux-mêmes
ça / ce | pronoun 2 thing | ça
quelque chose / n'importe quoi / little:tout / le sien / l'un l'autre | pronoun 2 thing indefinite
rien / negative>n'importe quoi | pronoun 2 thing indefinite negative short | rien
quelqu'un / n'importe qui / une personne / tout le monde | pronoun 2 indefinite person
personne / negative>n'importe qui | pronoun 2 indefinite person negative | personne

le / la / les | determiner definite | le, la, les, les
un / une / des | determiner indefinite | un, une, des, des
describing:un | determiner | un, une, des, des
du | determiner indefinite | du, de la, des, des
mon / ma / mes | determiner 0 possessive | mon, ma, mes, mes, je
ton / ta / tes | determiner 1 possessive | ton, ta, tes, tes, tu
son / sa / ses | determiner 2 possessive | son, sa, ses, ses, il
à elle | determiner 2 possessive | son, sa, ses, ses, elle
notre / nos | determiner 3 possessive | notre, notre, nos, nos, nous
votre / vos | determiner 4 possessive | votre, votre, vos, vos, vous
leur / leurs | determiner 5 possessive | leur, leur, leurs, leurs, ils
ceci / celui-là / cette | determiner points | ce, cette, ces, ces
ces / ceux-là | determiner points counts | ce, cette, ces, ces
pronoun>ces | pronoun 5 pl indefinite | ceux-ci
tout | determiner amount all | tout, toute, tous, toutes
describing:encore | determiner amount adds short
un peu / beaucoup / assez / moins / énormément / la moitié / la plupart | determiner amount de short
determiner>trop | determiner amount de
plein de / quelques / plusieurs / les deux | determiner counts
un autre | determiner | un autre, une autre, d'autres, d'autres
aucun | determiner | aucun, aucune, aucuns, aucunes
chaque / zéro | determiner
deux / trois / quatre / cinq / six / sept / huit / neuf / dix / onze / douze / treize / quatorze | determiner counts
quinze / seize / dix-sept / dix-huit / dix-neuf / vingt / trente / quarante / cinquante / soixante | determiner counts
soixante-dix / quatre-vingts / quatre-vingt-dix / cent / mille | determiner counts
un million | determiner counts de
combien | determiner question counts de
combien de | determiner question
quel / determiner>quoi | determiner question | quel, quelle, quels, quelles
qui | question person
quoi / où / quand / pourquoi / comment / à qui / combien de temps | question

pas / pas de / negation>non | negation
ne | adverb silent
veux | verb 0 | vouloir
voudrais | verb 0 conditional | vouloir
peux | verb 0 | pouvoir
peut | verb 2 | pouvoir
pouvais | verb 0 imperfect | pouvoir
pourrais | verb 0 conditional | pouvoir
dois | verb 0 | devoir
devrais | verb 0 conditional | devoir
il faut | verb 0 speaker | devoir
sais | verb 0 | savoir
pense | verb 0 | penser
me sens | verb 0 linking | me sentir
se sent | verb 2 linking | se sentir
je me sens = je + me sens
j'aime | verb 0 speaker | aimer
j'adore | verb 0 speaker | adorer
j'ai | verb 0 speaker | avoir
j'ai eu | verb 0 speaker perfect | avoir
j'ai fait | verb 0 speaker past | faire
j'ai besoin de | verb 0 speaker bound stative wants wishes | avoir besoin de
j'ai mal | verb 0 speaker aches stative | avoir mal
a | verb 2 | avoir
avais | verb 0 imperfect | avoir
y a | verb 2 exists | avoir
il y a = il + y a
suis | verb 0 | être
es | verb 1 | être
est | verb 2 | être
sont | verb 5 | être
était | verb 2 imperfect | être
étaient | verb 5 imperfect | être
serais | verb 0 conditional | être
serait | verb 2 conditional | être
été | verb perfect | être
vais | verb 0 modal | aller
vas | verb 1 modal | aller
va | verb 2 | aller
vont | verb 5 modal | aller
allons | verb 3 modal | aller
suis allé | verb 0 past | aller
fais | verb 0 | faire
fait | verb 2 | faire
a dit | verb 2 past | dire
prend | verb 2 | prendre
vient | verb 2 | venir
c'est = ce + est
n'est pas = est + pas
n'était pas = était + pas
n'ai pas = j'ai + pas
n'ai pas fait = j'ai fait + pas
ça, c'est = ce + est
urgent:stop | verb | arrêter
action:de l'aide | verb | aider
a frappé | verb 2 past | frapper
a touché | verb 2 past | toucher
a menacé | verb 2 past | menacer
a fait mal | verb 2 past gives | faire mal
m'a frappé = a frappé + moi
m'a touché = a touché + moi
m'a menacé = a menacé + moi
m'a fait mal = a fait mal + moi
felt:faim | verb 0 stative | avoir faim
felt:soif | verb 0 stative | avoir soif
felt:chaud | verb 0 stative | avoir trop chaud
felt:froid | verb 0 stative | avoir froid
felt:peur | verb 0 stative de | avoir peur
felt:sommeil | verb 0 stative | avoir sommeil
felt:ennui | verb 0 | m'ennuyer
describing:j'ai faim = je + felt:faim
describing:j'ai soif = je + felt:soif
describing:j'ai trop chaud = je + felt:chaud
describing:j'ai froid = je + felt:froid
describing:j'ai peur = je + felt:peur
describing:j'ai sommeil = je + felt:sommeil
describing:je m'ennuie = je + felt:ennui
verb>au travail | verb | travailler
verb>câlin | verb | câliner
verb>bisou | verb | embrasser
verb>douche | verb | me doucher
verb>au magasin | verb | faire les courses
verb>propre | verb | nettoyer
verb>sec | verb | sécher
verb>fermé | verb | fermer
verb>pipi | verb | faire pipi
verb>caca | verb | faire caca
verb>fini | verb perfect | finir
verb>pluie | verb impersonal | pleuvoir
verb>neige | verb impersonal | neiger

noun>de l'aide / urgent:crampe | noun
social:câlin | noun | un câlin
social:bisou | noun | un bisou
fièvre | noun | de la fièvre
rhume | noun | un rhume
doudou | noun m
voix / paix / livre sterling | noun f
determiner>pareil | adjective before | même
musique | noun | de la musique
télé | noun | la télé
noun>boire | noun | boisson
noun>marcher | noun | promenade
noun>tourner | noun m | tour
noun>appeler | noun | appel
noun>j'ai une question | noun | question
noun>j'ai besoin d'une pause | noun | pause
bien | adjective short | bon
vite | adjective | rapide
mieux | adjective short comparative | bon
le meilleur | adjective superlative | bon
tout bas | adjective | silencieux
adjective>pardon | adjective | désolé
adjective>sûr / adjective>génial / adjective>adorable | adjective
adjective>ça va / adjective>OK / adjective>d'accord / adjective>eh bien = bien
adjective>ça va mieux = mieux
adjective>miam | adjective | délicieux
orange / marron / cool / sympa / gay / adjective>super / à moi / à toi / à nous / à eux | adjective fixed
action:terminé | adjective
describing:ça va / describing:ça va mieux / describing:ça gratte / miam / il n'y en a plus | utterance

à | preposition to weak
chez | preposition place weak
pour | preposition weak
dans / sur / sous / avec / de / à propos de / depuis / par / en / sans / jusqu'à / à travers | preposition
pendant / entre / derrière / devant / contre / sauf / vers / après / que / comme / en train de | preposition
à côté / près / au-dessus / autour / en face / le long | preposition de
et / ou | conjunction joins
mais / ni | conjunction
parce que / si / pendant que / sauf si / même si / depuis que / conjunction>quand | conjunction subordinate
pour que | conjunction subordinate subjunctive
conjunction>celui-là / conjunction>que | conjunction subordinate | que
très / trop / tellement / plutôt / degree>un peu / degree>moins / degree>plus | adverb degree short
compared>encore | adverb degree compares
s'il te plaît / social:s'il te plaît | adverb please
encore / toujours / déjà / vraiment / aussi / souvent / presque / juste / seulement | adverb short
peut-être / social:peut-être | adverb short
jamais | adverb negative short
negative>describing:encore / negative>désormais | adverb negative short | plus
nulle part | adverb negative
ans | adverb felt
maintenant / plus tard / avant / aujourd'hui / demain / hier / à nouveau / thing:dehors / loin | adverb
social:doucement / très fort | adverb
`
