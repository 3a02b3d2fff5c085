/** A pronoun's forms: nominative, accusative and dative. A determiner's form is its stem. */
export const table = `
ich | pronoun 0 | ich, mich, mir
du | pronoun 1 either | du, dich, dir
er | pronoun 2 | er, ihn, ihm
sie | pronoun 2 | sie, sie, ihr
es | pronoun 2 thing | es, es, ihm
wir | pronoun 3 pl | wir, uns, uns
ihr alle | pronoun 4 pl either | ihr, euch, euch
pronoun>ihr | pronoun 4 either | ihr, sie, ihr
person:die | pronoun 5 pl | sie, sie, ihnen
person:Sie | pronoun 5 either | Sie, Sie, Ihnen
man | pronoun 2 | man, jemanden, jemandem
mir / mich | pronoun 0 object | ich, mich, mir
dich / dir | pronoun 1 object | du, dich, dir
ihn / ihm | pronoun 2 object | er, ihn, ihm
uns / uns selbst | pronoun 3 pl object | wir, uns, uns
ihnen | pronoun 5 pl object | sie, sie, ihnen
sich / sie selbst / sich selbst | pronoun 2 object | sich
etwas / irgendwas / alles / meins / deins / ihres / unseres / deren / keins / einander | pronoun 2 thing indefinite
nichts / negative>irgendwas | pronoun 2 thing indefinite negative | nichts
jemand | pronoun 2 indefinite person | jemand, jemanden, jemandem
irgendwer | pronoun 2 indefinite person | irgendwer, irgendwen, irgendwem
niemand / negative>irgendwer | pronoun 2 indefinite person negative | niemand, niemanden, niemandem
person:alle | pronoun 5 pl indefinite person | alle, alle, allen

der / die / den / dem | determiner definite
das | determiner points | d
ein / eine / einen / einem / einer | determiner indefinite | ein
determiner>eins | determiner possessive | ein
noch ein / irgendein | determiner indefinite
determiner>kein / keine / keinen | determiner possessive | kein
mein / meine / meinen | determiner possessive | mein
dein / deine / deinen | determiner possessive | dein
person:sein / seine | determiner possessive | sein
ihr / ihre | determiner possessive | ihr
unser / unsere | determiner possessive | unser
dies | determiner points
diese | determiner points counts | dies
jene | determiner points counts | jen
jeder | determiner points | jed
alle | determiner amount all counts | all
mehr / weniger | determiner amount adds
viel / genug / describing:etwas / eine Menge | determiner amount
determiner>sehr | determiner amount | viel
viele / wenige / beide / mehrere / null / zwei / drei / vier / fünf / sechs / sieben / acht / neun | determiner counts
zehn / elf / zwölf / dreizehn / vierzehn / fünfzehn / sechzehn / siebzehn / achtzehn / neunzehn | determiner counts
zwanzig / dreißig / vierzig / fünfzig / sechzig / siebzig / achtzig / neunzig / hundert / tausend / eine Million | determiner counts
wie viele | determiner question counts
wie viel / wessen | determiner question
welcher / determiner>was | determiner question points | welch
wer | question person | wer, wen, wem
was / wo / wann / warum / wie / wie lange | question

nicht / kein / negation>nein | negation
möchte | verb 0 | möchten
will | verb 0 | wollen
mag | verb 0 | mögen
habe / hab | verb 0 | haben
hat | verb 2 | haben
hatte | verb 0 imperfect | haben
brauche | verb 0 | brauchen
kann | verb 0 | können
konnte | verb 0 imperfect | können
könnte | verb 0 conditional | können
muss | verb 0 | müssen
darf | verb 0 | dürfen
soll | verb 0 | sollen
sollte | verb 0 conditional | sollen
werde | verb 0 modal | werden
wirst | verb 1 modal | werden
wird | verb 2 modal | werden
future:werden | verb 3 modal
wir werden = wir + future:werden
sie werden = person:die + future:werden
gewesen | verb perfect | sein
lass uns | verb 3 modal fixed | lassen
würde | verb 0 modal conditional | werden
bin | verb 0 | sein
bist | verb 1 | sein
ist | verb 2 | sein
sind | verb 5 | sein
sie sind = person:die + sind
war | verb 2 imperfect | sein
waren | verb 5 imperfect | sein
weiß | verb 0 | wissen
denke | verb 0 | denken
liebe | verb 0 | lieben
fühle mich | verb 0 | mich fühlen
fühlt sich | verb 2 | sich fühlen
geht | verb 2 | gehen
ging | verb 0 imperfect | gehen
mache | verb 0 | machen
macht | verb 2 | machen
habe gemacht | verb 0 past | machen
gemacht | verb perfect | machen
bekam | verb 0 imperfect | bekommen
sagte | verb 0 imperfect | sagen
holt | verb 2 | holen
kommt | verb 2 | kommen
gibt | verb 2 exists | geben
tut weh | verb 2 | wehtun
describing:juckt | verb 2 | jucken
urgent:stopp | verb | aufhören
action:Hilfe | verb | helfen
hat geschlagen | verb 2 past | schlagen
hat angefasst | verb 2 past | anfassen
hat bedroht | verb 2 past | bedrohen
hat wehgetan | verb 2 past | wehtun
hat mich geschlagen = hat geschlagen + mich
hat mich angefasst = hat angefasst + mich
hat mich bedroht = hat bedroht + mich
hat mir wehgetan = hat wehgetan + mir
felt:langweilig / felt:zu warm / felt:zu kalt | adjective felt fixed
describing:mir ist langweilig = ich + bin + felt:langweilig
describing:mir ist zu warm = ich + bin + felt:zu warm
describing:mir ist zu kalt = ich + bin + felt:zu kalt
describing:ich habe Angst = ich + habe + Angst
verb>Arbeit | verb | arbeiten
verb>Umarmung | verb | umarmen
verb>Kuss | verb | küssen
verb>Dusche | verb | duschen
verb>Laden | verb | einkaufen
verb>sauber | verb | putzen
verb>trocken | verb | trocknen
verb>geschlossen | verb | schließen
verb>fertig = bin + fertig
verb>Regen | verb impersonal | regnen
verb>Schnee | verb impersonal | schneien

noun>Hilfe / social:Umarmung / social:Kuss / Fieber / Schnupfen / Krampf / Angst / Zimmer | noun
Hose / Windel | noun
Leute / Person / Freund | noun person
determiner>anders | adjective | andere
noun>drehen | noun | Zug
noun>tut weh | noun | Schmerzen
noun>trinken | noun | Getränk
noun>essen | noun | Essen
noun>laufen | noun | Spaziergang
noun>anrufen | noun | Anruf
noun>nach Hause | noun n | Zuhause
noun>ich habe eine Frage | noun | Frage
noun>ich brauche eine Pause | noun | Pause
noun>morgens | noun m | Morgen
noun>mittags | noun | Nachmittag
noun>abends | noun | Abend
noun>nachts | noun | Nacht
mein Zimmer = mein + Zimmer
alle Leute = alle + Leute
kurze Hose = kurz + Hose
frische Windel = frisch + Windel
fremde Person = fremd + Person
erwachsene Person = erwachsen + Person
fester Freund = fest + Freund
kurz / frisch / fremd / erwachsen / fest / fertig / adjective>sicher / adjective>herrlich | adjective
besser | adjective comparative | gut
am besten | adjective superlative | gut
lila / rosa / orange / okay / extra / fort / adjective>okay / adjective>super / adjective>klasse | adjective fixed
adjective>in Ordnung / adjective>willkommen | adjective fixed
social:tut mir leid | utterance speaker

zu | preposition to dative weak
degree>zu / sehr / so / ganz / degree>etwas | adverb degree
degree>mehr | adverb degree compares
mit / von / bei / aus / nach / seit / außer / gegenüber / während | preposition dative
für / ohne / gegen / durch / um / bis / über | preposition accusative
ins | preposition accusative | in
in / auf / an / unter / neben / vor / hinter / zwischen | preposition
als / little:wie | preposition compares
und / oder | conjunction joins
aber | conjunction
weil / wenn / dass / solange / außer wenn / obwohl | conjunction subordinate
conjunction>das | conjunction subordinate | dass
conjunction>wann | conjunction subordinate | wenn
bitte / social:bitte | adverb please
hier / dort / little:hoch / runter / raus / weg / zurück / ab / drüber / oben / unten / vorne / drinnen | adverb place
links / rechts / nach oben / nach unten / thing:nach Hause / thing:draußen / noch mal / zusammen | adverb place
allein / früh / spät / oft / immer / little:langsam / little:mehr / Jahre alt / little:Uhr / ganz schlimm | adverb place
nie | adverb negative
jetzt / später / vorher / heute / morgen / gestern / vielleicht / social:vielleicht / action:gerade | adverb
thing:morgens / thing:mittags / thing:abends / thing:nachts / thing:bisschen / social:vorsichtig | adverb
`
