import { QUICK_TOPICS, type Language, type QuickTopic } from '@glancewell/core/contract/assistant'
import type { BedWish } from './types'
import { createLexicon, hasAnyOf, wordsOf } from './words'

/** Words by meaning. A `filler` word changes no meaning. */
type Vocabulary<Meaning extends string> = Record<Language, Record<Meaning | 'filler', string>>

const readTopicWords = createReader<QuickTopic>({
  en: {
    news: 'news headlines',
    weather: 'weather forecast',
    story: 'story',
    fact: 'fact',
    joke: 'joke',
    filler: `a an another any can could fun funny give hear how hows i interesting is latest like
      me more now one outside please read s short tell the to today todays tomorrow want what whats
      will be you`,
  },
  es: {
    news: 'noticias titulares',
    weather: 'tiempo clima pronostico',
    story: 'historia cuento',
    fact: 'dato curiosidad',
    joke: 'chiste',
    filler: `cuales cuentame curioso dime el favor hace hara hay hoy las lee manana otra otro por
      que quiero son un una`,
  },
  fr: {
    news: 'actualites infos nouvelles',
    weather: 'meteo temps',
    story: 'histoire conte',
    fact: 'anecdote etonnant',
    joke: 'blague',
    filler: `aujourd autre demain dis dites est fait fera hui il la les moi plait quel quelle
      quelles raconte racontez s sont t te un une vous`,
  },
  de: {
    news: 'nachrichten schlagzeilen',
    weather: 'wetter wetterbericht',
    story: 'geschichte',
    fact: 'wissenswertes fakt',
    joke: 'witz',
    filler: `bitte das die eine einen erzahl erzahle es etwas fur gibt heute ist mir morgen noch
      was wie wird`,
  },
})

const readBedWords = createReader<'raise' | 'lower' | 'stop' | 'head' | 'feet' | 'bed'>({
  en: {
    raise: 'raise lift up higher',
    lower: 'lower down',
    stop: 'stop halt',
    head: 'head headrest backrest',
    feet: 'feet foot footrest legs',
    bed: 'bed',
    filler: 'a bit can could end it little more move moving my now of please put the you',
  },
  es: {
    raise: 'sube subir subeme levanta levantar eleva arriba',
    lower: 'baja bajar bajame abajo',
    stop: 'para parar deten detener detente alto stop',
    head: 'cabecero cabecera cabeza respaldo',
    feet: 'pies piernas',
    bed: 'cama',
    filler: 'de el favor la las los mas mi mis poco por un ya',
  },
  fr: {
    raise: 'monte montez monter releve relevez relever leve levez lever',
    lower: 'baisse baissez baisser descends descendez descendre',
    stop: 'stop arret arrete arretez arreter',
    head: 'tete dossier',
    feet: 'pied pieds jambes',
    bed: 'lit',
    filler: 'de du il la le les ma mes mon peu plait s te un vous',
  },
  de: {
    raise: 'hoch hoher hochfahren anheben heben hebe rauf',
    lower: 'runter herunter tiefer runterfahren absenken senken senke',
    stop: 'stopp stop stoppe stoppen halt anhalten',
    head: 'kopf kopfteil kopfende',
    feet: 'füße fußteil fußende beine',
    bed: 'bett betts bettes',
    filler: 'bitte das den des die etwas fahr fahre mein meine meinen stell stelle vom',
  },
})

const REQUEST_WORDS = `can could would please puedes podés podría podrías importa importaría
  favor porfa peux pouvez plaît stp kannst könntest würdest bitte`

/** "Kettle off?" may only be asking, while "Can you turn off the kettle?" is a request. */
export function mayOnlyAsk(text: string) {
  return /[?¿]/.test(text) && !hasAnyOf(text, REQUEST_WORDS)
}

/** The quick topic that the whole text asks for, in any of the languages. */
export function readTopic(text: string): QuickTopic | undefined {
  const meanings = readTopicWords(text)
  const [topic, ...others] = QUICK_TOPICS.filter((each) => meanings.has(each))
  return others.length === 0 ? topic : undefined
}

/** What the whole text asks a bed to do. With no end named, it means the head. */
export function readBedAction(text: string): BedWish['action'] | undefined {
  const meanings = readBedWords(text)
  if (meanings.has('stop')) return 'stop'
  if (meanings.has('raise') === meanings.has('lower')) return undefined
  const verb = meanings.has('raise') ? 'raise' : 'lower'
  if (meanings.has('feet')) return meanings.has('head') ? undefined : `${verb}_feet`
  return meanings.has('head') || meanings.has('bed') ? `${verb}_head` : undefined
}

/** One unknown word leaves a text with no meaning, so a "don't" or a "later" is never skipped. */
function createReader<Meaning extends string>(vocabulary: Vocabulary<Meaning>) {
  const lexicons = Object.values(vocabulary).map((lists) => createLexicon(lists))
  return (text: string) => {
    const words = wordsOf(text)
    const known = lexicons.find((lexicon) => words.every((word) => lexicon.has(word)))
    return new Set(words.map((word) => known?.get(word)))
  }
}
