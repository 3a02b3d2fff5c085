import type { Language } from '@glancewell/core/contract/assistant'
import de from './de.json'
import en from './en.json'
import es from './es.json'
import fr from './fr.json'

export type Text = typeof en

export const TEXT: Record<Language, Text> = { en, es, fr, de }
