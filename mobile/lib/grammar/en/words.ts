import data from '@/assets/forms/en.json'
import { openEndings } from '../endings'
import { createLexicon, nounFeatures } from '../lexicon'

/** The third person, the past, the participle and the -ing form. */
export const verbs = openEndings(data.verbs)
export const nouns = openEndings(data.nouns)
export const { commonVerbs } = data

const AMERICAN_NOUNS = `Mum:Mom, Grandad:Grandpa, biscuit:cookie, sweets:candy, chips:fries,
  crisps:chips, fizzy drink:soda, porridge:oatmeal, jam:jelly, yoghurt:yogurt, doughnut:donut,
  nappy:diaper, trousers:pants, jumper:sweater, pyjamas:pajamas, zip:zipper, handbag:purse,
  toilet:restroom, wee:pee, poo:poop, plaster:Band-Aid, flannel:washcloth, tap:faucet, bin:trash,
  garden:yard, sofa:couch, cooker:stove, cupboard:closet, fridge:refrigerator, diary:journal,
  lift:elevator, shop:store, cinema:movie theater, theatre:theater, holiday:vacation,
  plane:airplane, underground:subway, motorbike:motorcycle, fire engine:fire truck, autumn:fall,
  football:soccer, playtime:recess, maths:math, rubber:eraser, head teacher:principal,
  carer:caregiver, neighbour:neighbor, colour:color, programme:program, physio:PT,
  speech therapist:speech language pathologist, diarrhoea:diarrhea, injection:shot, pub:bar`

const NOUNS_AS_VERBS = `work hug kiss shower shop phone dress slide swing lift park email plan
  cause race exercise nap wee poo comb water plant iron test match vacuum massage abuse joke
  surprise mind end type switch clean dry empty shut own`

const table = `
I | pronoun 0 | I, me
you | pronoun 1 either
you all | pronoun 4 pl either
he | pronoun 2 | he, him
she | pronoun 2 | she, her
it | pronoun 2 thing
we | pronoun 3 pl | we, us
they | pronoun 5 pl | they, them
me / myself | pronoun 0 object
us / ourselves | pronoun 3 object
him / pronoun>her / them / yourself / himself / herself / themselves / each other | pronoun 2 object
something / anything / everything / nothing / mine / yours / hers / ours / theirs / none | pronoun 2 thing indefinite
someone / anyone / everyone / somebody / everybody / nobody | pronoun 2 indefinite person

a / an | determiner indefinite | a
the | determiner definite
my / your / his / her / its / our / their | determiner possessive
this / that | determiner points
these / those | determiner points counts
all | determiner amount all
some / any / enough / much / less / most / half | determiner amount
more | determiner amount adds
degree>more | adverb degree compares
a lot / a bit | determiner amount de
one / another / each / every | determiner
many / few / both / several / two / three / four / five / six / seven / eight / nine / ten | determiner counts
eleven / twelve / thirteen / fourteen / fifteen / sixteen / seventeen / eighteen / nineteen | determiner counts
twenty / thirty / forty / fifty / sixty / seventy / eighty / ninety / hundred / thousand / million | determiner counts
how many | determiner question counts
which / whose / how much / determiner>what | determiner question
who | question person
what / where / when / why / how / how long | question

not | negation
don't | negation contracted
be | verb
am | verb 0 | be
are | verb 1 | be
is | verb 2 | be
was | verb 2 past | be
were | verb 1 past | be
been | verb perfect | be
being | verb ongoing | be
can / will / would / could / should / must / may / might | verb 0 modal
let's | verb 3 modal fixed
do / have / want / need / like / feel | verb
does | verb 2 | do
did | verb 0 past | do
doing | verb ongoing | do
done | verb perfect | do
has | verb 2 | have
had | verb past | have
've | verb contracted | have
have to | verb bare
going | verb ongoing | go
went | verb past | go
getting | verb ongoing | get
got | verb past | get
said | verb past | say
coming | verb ongoing | come
feeling | verb ongoing | feel
urgent:stop | verb
hurts | verb 2 | hurt
past:hurt / past:hit / reported>hit | verb past
touched | verb past | touch
threatened | verb past | threaten
verb>finished | verb past | finish
verb>rain / verb>snow | verb impersonal
${NOUNS_AS_VERBS.replace(/(\w+)\s*/g, 'verb>$1 | verb\n')}
urgent:hurt me = past:hurt + me
urgent:hit me = past:hit + me
urgent:touched me = touched + me
urgent:threatened me = threatened + me

I'm = I + am
you're = you + are
he's = he + is
she's = she + is
it's = it + is
that's = that + is
we're = we + are
they're = they + are
there's = there + is
what's = what + is
where's = where + is
who's = who + is
I'll = I + will
you'll = you + will
he'll = he + will
she'll = she + will
we'll = we + will
they'll = they + will
I've = I + 've
I'd = I + would
I'd like = I + would + like
can't = can + don't
won't = will + don't
didn't = did + don't
doesn't = does + don't
isn't = is + don't
aren't = are + don't
wasn't = was + don't
haven't = 've + don't
couldn't = could + don't
shouldn't = should + don't
wouldn't = would + don't
describing:I am too hot = I + am + too hot
describing:I am too cold = I + am + too cold
too hot / too cold / better / worse / best / first / next / last / other / favourite / own | adjective fixed
american>favourite | adjective fixed | favorite
american>grey | adjective | gray
adjective>great / adjective>sorry / adjective>sure / adjective>lovely / adjective>awesome | adjective
adjective>OK / adjective>okay / adjective>alright / adjective>welcome / adjective>well | adjective fixed

my watch = my + thing:watch
thing:watch / social:hug / social:kiss / noun>help | noun
a cold | noun name
${AMERICAN_NOUNS.replace(/([^:]+):([^,]+),?\s*/g, 'american>$1 | noun | $2\n')}

to | preposition to
in / on / with / for / under / next to / of / at / about / from / than / as / by / into / over | preposition
without / until / through / during / between / behind / near / above / below / across / against / after | preposition
and / or | conjunction joins
but | conjunction
because / if / so that / while / unless / although / conjunction>that / conjunction>when | conjunction subordinate
very / too / so / quite | adverb degree
please / social:please | adverb please
there / here / thing:outside / now / later / before / today / tomorrow / yesterday / again | adverb
social:maybe / social:gently | adverb
`

export const lexicon = createLexicon({
  table,
  marks: {
    verb: {
      copula: 'be',
      linking: 'feel',
      do: 'do',
      have: 'have',
      inverts: 'have',
      cry: 'stop, help',
      impersonal: 'happen',
      motion: 'go, come',
      wants: 'want, need, get',
      reports: 'think, know, say, hope, wish, guess, believe, suppose, promise, mean',
      asks: 'know, tell, ask, see, show, say, remember, forget, understand, wonder, explain',
      governs: 'want, need, like, love, help, let, make, tell, ask, see, hear, watch, teach, force',
      bare: 'let, make, help, see, hear, watch',
      ing: 'stop, finish, keep, enjoy, mind, miss, quit, avoid, practise, suggest, imagine',
      to: `want, need, like, love, hate, prefer, have, go, come, try, start, begin, continue, learn,
        hope, wish, decide, choose, forget, remember, promise, refuse, agree, pretend, wait, ask,
        plan, manage, expect, offer, seem, get, mean, use`,
    },
    noun: {
      name: 'Mum, Dad, Grandma, Grandad, Mom, Grandpa, school, bed, work, church, college, town, class',
      person: 'Mom, Grandpa',
      place: `school, bed, work, church, college, town, class, toilet, bathroom, kitchen, garden, park,
        shop, hospital, pool, restaurant, library, cinema, beach, zoo, farm, woods, playground,
        supermarket, café, bank, pharmacy, office, museum, hotel, pub, market, mall, station,
        airport, gym, doctor, dentist, restroom, store`,
    },
    adjective: {
      leads:
        'ready, happy, glad, able, free, proud, scared, afraid, excited, sorry, lucky, welcome',
    },
  },
  readers: {
    verb(text) {
      const [lemma, ...rest] = text.replace(/^to /, '').split(' ')
      if (/^(?:i|please)$|[^a-z'-]/i.test(lemma)) return undefined
      return {
        lemma,
        rest: rest.join(' '),
        marks: /^m[ey]$/.test(rest[0] ?? '') ? ['request'] : [],
      }
    },
    noun(text) {
      const [, lead, lemma, rest] = /^(?:(.*?) )??(\S*)(?: (of .+))?$/s.exec(text) ?? ['', '', text]
      const hasDeterminer = /^(?:an?|the|my|your|our|some) /i.test(text)
      return {
        lead,
        lemma,
        rest,
        ...nounFeatures(nouns(lemma)),
        marks: hasDeterminer ? ['name'] : [],
      }
    },
  },
})
