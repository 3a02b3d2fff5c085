import type { Language } from '@glancewell/core/contract/assistant'
import de from './de.json'
import en from './en.json'
import es from './es.json'
import fr from './fr.json'

export const COLLECTION: Record<Language, typeof en> = { en, es, fr, de }

/** Tells the texts in turn, so none comes again until all have been told. */
export function recite(topic: keyof typeof en, language: Language, turn: number): string {
  const texts = COLLECTION[language][topic]
  return texts[turn % texts.length]!
}
