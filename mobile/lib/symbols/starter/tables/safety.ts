export const safety = `
stop | urgent | stop it | para ya | arrête | hör auf
🙅 | urgent | don't touch me | no me toques | ne me touche pas | fass mich nicht an
🆘 | urgent | get help = please get help | pide ayuda | au secours | hol Hilfe
tell-serious | urgent | must tell you = I need to tell you something serious | algo grave = tengo que contarte algo grave | c'est grave = je dois te dire quelque chose de grave | etwas Ernstes = ich muss dir etwas Ernstes sagen

hurt | urgent | hurt me | me hizo daño | m'a fait mal | hat mir wehgetan
hit | urgent | hit me | me pegó | m'a frappé | hat mich geschlagen
touch | urgent | touched me | me tocó | m'a touché | hat mich angefasst
threaten | urgent | threatened me | me amenazó | m'a menacé | hat mich bedroht

yes | social | I consent | consiento = doy mi consentimiento | je consens | ich willige ein
no | urgent | I do not consent | no consiento | je ne consens pas | ich willige nicht ein
ask-first | urgent | ask me first | pregúntame antes | demande-moi d'abord | frag mich zuerst
change-mind | urgent | changed my mind = I have changed my mind | cambié de idea | j'ai changé d'avis | doch nicht = ich habe es mir anders überlegt

👮 | person | police | policía | (la) police | Polizei
🚑 | thing | ambulance | ambulancia | (une) ambulance | Krankenwagen
🚨 | urgent | emergency | emergencia | urgence | Notfall
🔥 | thing | fire | fuego | feu | Feuer

fall | urgent | I fell | me he caído | j'ai fait une chute | ich bin gestürzt
choking | urgent | choking = I am choking | me atraganto | fausse route = j'ai avalé de travers | verschluckt = ich habe mich verschluckt
- | urgent | believe me | créeme | crois-moi | glaub mir
in-private | urgent | in private = I want to talk in private | en privado = quiero hablar en privado | en privé = je veux parler en privé | vertraulich = ich möchte vertraulich reden

say-no | urgent | I said no | dije que no | j'ai dit non | ich habe Nein gesagt
someone-else | urgent | someone else = I want someone else to help me | otra persona = quiero que me ayude otra persona | quelqu'un d'autre = je veux que quelqu'un d'autre m'aide | jemand anderes = ich möchte Hilfe von jemand anderem
go-away | urgent | go away | vete | va-t'en | geh weg
- | urgent | not true = that is not true | no es verdad | ce n'est pas vrai | stimmt nicht = das stimmt nicht

- | thing | abuse | maltrato | maltraitance | Misshandlung
- | thing | sexual abuse | abuso sexual | agression sexuelle | sexueller Missbrauch
- | thing | neglect | abandono | négligence | Vernachlässigung
- | thing | violence | violencia | violence | Gewalt

- | action | rape | violar | violer | vergewaltigen
- | action | force | obligar | forcer | zwingen
bully | action | bully | acosar | harceler | mobben
- | action | threaten | amenazar | menacer | bedrohen

grab | action | grab | agarrar | agripper | packen
slap | action | slap | abofetear | gifler | ohrfeigen
- | action | pinch | pellizcar | pincer | kneifen
fight | action | fight | pelear | me battre | streiten

steal | action | steal | robar | voler | stehlen
lie | action | lie | mentir | mentir | lügen
ignore | action | ignore | ignorar | ignorer | ignorieren
lock-in | action | lock in | encerrar | enfermer | einsperren

🤫 | thing | secret | secreto | secret | Geheimnis
👤 | person | stranger | desconocido | inconnu | fremde Person
- | describing | naked | desnudo | nu | nackt
private | describing | private | privado | privé | privat

safe | describing | safe | a salvo | en sécurité | sicher
⚠️ | describing | dangerous | peligroso | dangereux | gefährlich
tell | action | report | denunciar | signaler | melden
allow | thing | permission | permiso | permission | Erlaubnis
`

export const adults = `
- | person | boyfriend | novio | copain | fester Freund
- | person | girlfriend | novia | copine | Freundin
💑 | thing | relationship | relación | relation | Beziehung
- | thing | date | cita | rendez-vous | Verabredung

- | action | marry | casarme | me marier | heiraten
💒 | thing | wedding | boda | mariage | Hochzeit
💔 | action | break up | separarme | me séparer | mich trennen
🫂 | action | cuddle | abrazar | câliner | kuscheln

- | thing | sex | sexo | sexe | Sex
- | thing | condom | condón | préservatif | Kondom
🤰 | describing | pregnant | embarazada | enceinte | schwanger
🏳️‍🌈 | describing | gay | gay | gay | homosexuell

agree | thing | consent | consentimiento | consentement | Einwilligung
- | thing | rights | derechos | droits | Rechte
decide | thing | decision | decisión | décision | Entscheidung
complain | thing | complaint | queja | plainte | Beschwerde

say-no | action | refuse | rechazar | refuser | ablehnen
- | action | respect | respetar | respecter | respektieren
- | action | forgive | perdonar | pardonner | verzeihen
argue | action | argue | discutir | me disputer | diskutieren

🗳️ | action | vote | votar | voter | abstimmen
✍️ | action | sign | firmar | signer | unterschreiben
🚬 | action | smoke | fumar | fumer | rauchen
- | describing | independent | independiente | autonome | selbstständig
`
