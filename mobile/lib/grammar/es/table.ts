/** A pronoun's forms: subject, object, indirect object, and after a preposition. */
export const table = `
yo | pronoun 0 | yo, me, me, mí
unsaid:yo | pronoun 0 silent | yo
tú | pronoun 1 either | tú, te, te, ti
él | pronoun 2 | él, lo, le, él
ella | pronoun 2 f | ella, la, le, ella
usted | pronoun 2 either | usted, lo, le, usted
nosotros | pronoun 3 pl | nosotros, nos, nos, nosotros
nosotras / feminine>nosotros | pronoun 3 pl f | nosotras, nos, nos, nosotras
vosotros | pronoun 4 pl either | vosotros, os, os, vosotros
ellos | pronoun 5 pl | ellos, los, les, ellos
ellas / feminine>ellos | pronoun 5 pl f | ellas, las, les, ellas
a mí | pronoun 0 object | yo, me, me, mí
a él | pronoun 2 object | él, lo, le, él
pronoun>a ella | pronoun 2 f object | ella, la, le, ella
a nosotros | pronoun 3 pl object | nosotros, nos, nos, nosotros
a ellos | pronoun 5 pl object | ellos, los, les, ellos
me | pronoun 0 object reflexive | yo, me, me, mí
te | pronoun 1 object reflexive | tú, te, te, ti
se | pronoun 2 object reflexive | él, se, se, sí mismo
le | pronoun 2 object reflexive | él, le, le, él
lo | pronoun 2 object reflexive | él, lo, lo, él
nos / nosotros mismos | pronoun 3 object reflexive | nosotros, nos, nos, nosotros mismos
ella misma | pronoun 2 f object | ella misma, se, se, sí misma
ellos mismos | pronoun 5 pl object | ellos mismos, se, se, sí mismos
esto | pronoun 2 thing
algo / cualquier cosa / little:todo / el nuestro / el suyo / el uno al otro | pronoun 2 thing indefinite
nada / negative>cualquier cosa | pronoun 2 thing indefinite negative | nada
alguien / cualquiera / alguna persona / todo el mundo | pronoun 2 indefinite person
nadie / negative>cualquiera | pronoun 2 indefinite person negative | nadie
todos | pronoun 5 pl indefinite person

el / la / los / las | determiner definite | el, la, los, las
un / una / unos / unas | determiner indefinite | un, una, unos, unas
uno | determiner | un, una, unos, unas
mi / mis | determiner 0 possessive | mi, mi, mis, mis
tu / tus | determiner 1 possessive | tu, tu, tus, tus
su / sus / a ella | determiner 2 possessive | su, su, sus, sus
de ellos | determiner 5 possessive | su, su, sus, sus
nuestro / nuestra | determiner 3 possessive | nuestro, nuestra, nuestros, nuestras
este | determiner points | este, esta, estos, estas, esto
esta | determiner points f | este, esta, estos, estas
eso / ese / esa | determiner points | ese, esa, esos, esas
estos | determiner points counts | este, esta, estos, estas
esos | determiner points counts | ese, esa, esos, esas
todo | determiner amount all | todo, toda, todos, todas
más / menos | determiner amount adds
un poco / un montón / la mayoría / la mitad | determiner amount de
mucho | determiner | mucho, mucha, muchos, muchas
muchos | determiner counts | mucho, mucha, muchos, muchas
pocos | determiner counts | poco, poca, pocos, pocas
varios | determiner counts | varios, varias, varios, varias
ambos | determiner counts | ambos, ambas, ambos, ambas
algún | determiner | algún, alguna, algunos, algunas
negative>algún / ninguno | determiner | ningún, ninguna, ningunos, ningunas
little:otro | determiner | otro, otra, otros, otras
suficiente | determiner | suficiente, suficiente, suficientes, suficientes
cada | determiner
cero / dos / tres / cuatro / cinco / seis / siete / ocho / nueve / diez / once / doce / trece | determiner counts
catorce / quince / dieciséis / diecisiete / dieciocho / diecinueve / veinte / treinta / cuarenta | determiner counts
cincuenta / sesenta / setenta / ochenta / noventa / cien / mil | determiner counts
un millón | determiner counts de
cuántos | determiner question counts | cuánto, cuánta, cuántos, cuántas
cuánto | determiner question | cuánto, cuánta, cuántos, cuántas
determiner>cuál / determiner>qué | determiner question | qué
quién | question person
dónde / cómo | question place
qué / cuál / cuándo / por qué / de quién / cuánto tiempo | question

no / urgent:no quiero / urgent:no puedo | negation | no
whole>urgent:no quiero = no + quiero
whole>urgent:no puedo = no + puedo
quiero | verb 0 | querer
tengo | verb 0 | tener
tenía | verb 0 imperfect | tener
tengo que | verb 0 modal stative | tener que
necesito | verb 0 | necesitar
puedo | verb 0 | poder
puede | verb 2 | poder
podía | verb 0 imperfect | poder
podría | verb 0 conditional | poder
debo | verb 0 | deber
debería | verb 0 conditional | deber
sé | verb 0 | saber
pienso | verb 0 | pensar
me siento | verb 0 linking | sentirme
se siente | verb 2 linking | sentirse
me gusta | verb 0 | gustar
me gustaría | verb 0 conditional | gustar
me encanta | verb 0 | encantar
me duele | verb 0 | doler
soy | verb 0 | ser
eres | verb 1 | ser
es | verb 2 | ser
somos | verb 3 | ser
son | verb 5 | ser
era | verb 2 imperfect | ser
sería | verb 2 conditional | ser
sido | verb perfect | ser
estoy | verb 0 | estar
estás | verb 1 | estar
está | verb 2 | estar
estaba | verb 2 imperfect | estar
voy | verb 0 | ir
va | verb 2 | ir
voy a | verb 0 modal stative | ir a
vas a | verb 1 modal stative | ir a
va a | verb 2 modal stative | ir a
vamos a | verb 3 modal stative | ir a
van a | verb 5 modal stative | ir a
yo voy a = yo + voy a
no voy a = no + voy a
él va a = él + va a
ella va a = ella + va a
nosotros vamos a = nosotros + vamos a
he | verb 0 have | haber
ha | verb 2 have | haber
hay | verb 2 exists stative | haber
hace | verb 2 | hacer
hice | verb 0 past | hacer
haciendo | verb ongoing | hacer
tomando | verb ongoing | tomar
fui | verb 0 past | ir
conseguí | verb 0 past | conseguir
dijo | verb 2 past | decir
viene | verb 2 | venir
urgent:para | verb | parar
action:ayuda | verb | ayudar
describing:ya está / action:hecho | verb 0 perfect | terminar
pegó | verb 2 past | pegar
tocó | verb 2 past | tocar
amenazó | verb 2 past | amenazar
hizo daño | verb 2 past gives | hacer daño
me pegó = pegó + me
me tocó = tocó + me
me amenazó = amenazó + me
me hizo daño = hizo daño + me
felt:hambre | verb 0 stative | tener hambre
felt:sed | verb 0 stative | tener sed
felt:calor | verb 0 stative | tener calor
felt:frío | verb 0 stative | tener frío
felt:miedo | verb 0 stative de | tener miedo
felt:sueño | verb 0 stative | tener sueño
describing:tengo hambre = unsaid:yo + felt:hambre
describing:tengo sed = unsaid:yo + felt:sed
describing:tengo calor = unsaid:yo + felt:calor
describing:tengo frío = unsaid:yo + felt:frío
describing:tengo miedo = unsaid:yo + felt:miedo
describing:tengo sueño = unsaid:yo + felt:sueño
verb>al trabajo | verb | trabajar
verb>abrazo | verb | abrazar
verb>beso | verb | besar
verb>ducha | verb | ducharme
verb>a la tienda | verb | comprar
verb>limpio | verb | limpiar
verb>seco | verb | secar
verb>cerrado | verb | cerrar
verb>pis | verb | hacer pis
verb>caca | verb | hacer caca
verb>lluvia | verb impersonal | llover
verb>nieve | verb impersonal | nevar

noun>ayuda / social:abrazo / social:beso / fiebre / resfriado / urgent:calambre | noun
determiner>igual | adjective before | mismo
noun>me duele | noun | dolor
noun>beber | noun | bebida
noun>andar | noun | paseo
noun>girar | noun | turno
noun>llamar | noun | llamada
noun>tengo una pregunta | noun | pregunta
noun>necesito un descanso | noun | descanso
bien | adjective state | bueno
mal | adjective state | malo
despacio | adjective | lento
el mejor | adjective superlative | mejor
mío / tuyo / suyo / adjective>genial / adjective>estupendo / adjective>bienvenido | adjective
adjective>seguro | adjective state
adjective>vale / adjective>okey / adjective>de acuerdo / adjective>bueno | adjective state fixed | bien
naranja / rosa / guay / gay / extra | adjective fixed
social:perdón | utterance speaker

a | preposition to weak
en | preposition place weak
para / para ti | preposition weak | para
con / de / sobre / desde / por / hacia / sin / hasta / durante / entre / contra / excepto | preposition
que / como | preposition compares
dentro / encima / debajo / al lado / detrás / delante / cerca / alrededor / por encima / a través | preposition place de
y / o | conjunction joins
pero / ni | conjunction
porque / si / mientras / aunque | conjunction subordinate
para que / a menos que | conjunction subordinate subjunctive
conjunction>eso / conjunction>que | conjunction subordinate | que
conjunction>cuándo | conjunction subordinate | cuando
muy / tan / little:demasiado / bastante / degree>más / degree>menos / degree>un poco | adverb degree
por favor / social:por favor | adverb please
aquí / allí / arriba / abajo / fuera / lejos / adentro / de vuelta / juntos / a solas / apagado | adverb place
nunca / nunca más / tampoco / en ningún sitio | adverb negative
años | adverb felt
ahora / luego / antes / hoy / mañana / ayer / otra vez / quizá / social:quizá / social:con cuidado / muchísimo | adverb
`
