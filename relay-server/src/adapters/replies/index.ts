import type { Language } from '@glancewell/core/contract/assistant'
import de from './de.json'
import en from './en.json'
import es from './es.json'
import fr from './fr.json'

/** What the relay says in its own words. */
export const REPLIES: Record<Language, typeof en> = { en, es, fr, de }
