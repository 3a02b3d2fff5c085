import de from './collection/de.json'
import en from './collection/en.json'
import es from './collection/es.json'
import fr from './collection/fr.json'
import type { Language } from './contract/assistant'

export type CollectionTopic = keyof typeof en

export const COLLECTION: Record<Language, typeof en> = { en, es, fr, de }

export function isCollectionTopic(topic: string): topic is CollectionTopic {
  return Object.keys(en).includes(topic)
}

/** Tells the texts in turn, so none comes again until all have been told. */
export function recite(
  topic: CollectionTopic,
  language: Language,
  turn: number,
  { forAdult = false } = {}
): string {
  const { everyone, adults } = COLLECTION[language][topic]
  const mixedIn = forAdult ? adults.length : 0
  const total = everyone.length + mixedIn
  const adultsAmong = (first: number) => Math.floor((first * mixedIn) / total)
  const place = turn % total
  const adultsTold = adultsAmong(place)
  return adultsAmong(place + 1) > adultsTold ? adults[adultsTold]! : everyone[place - adultsTold]!
}
