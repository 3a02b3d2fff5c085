import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import type { Language } from '@/lib/profile'
import { createHoldBackTest } from './held-back'

/** What is urgent, or is said every day, must outweigh a message that is said once. */
const ESSENTIALS = { file: 'essentials.txt', times: 8 }

export type Corpus = {
  /** Lines of text, by the name of their file. */
  sources: Record<string, string[]>
  care: string[]
  tuning: string[]
  /** Correct spellings. Empty for a language that has no such list. */
  dictionary: string[]
  isHeldBack(word: string): boolean
}

export function readCorpus(folder: string, language: Language): Corpus {
  const wordLists = (wanted: (name: string) => boolean) =>
    readdirSync(join(folder, 'wordlists'))
      .filter((name) => name.startsWith(`${language}-`) && wanted(name))
      .flatMap((name) => readLines(join(folder, 'wordlists', name)))
  const blocklist = wordLists((name) => name.includes('blocklist'))
  const files = readdirSync(join(folder, language)).sort()

  return {
    sources: Object.fromEntries(
      files.map((name) => [name.split('.')[0], readLines(join(folder, language, name))])
    ),
    care: readCare(language),
    tuning: readLines(join(folder, `tuning/${language}.txt`)),
    dictionary: wordLists((name) => !name.includes('blocklist')),
    isHeldBack: createHoldBackTest(language, blocklist),
  }
}

/** Glancewell's own messages, of the kinds that its users send. */
export function readCare(language: Language) {
  const folder = join(__dirname, 'care', language)
  return readdirSync(folder)
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .flatMap((name) => Array<string>(name === ESSENTIALS.file ? ESSENTIALS.times : 1).fill(name))
    .flatMap((name) => readLines(join(folder, name)))
    .flatMap(expandChoices)
}

function readLines(path: string) {
  const bytes = readFileSync(path)
  const text = (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString()
  return text.normalize('NFC').replaceAll('’', "'").split(/\r?\n/).filter(Boolean)
}

/** "my {arm|leg} hurts" stands for two lines. */
function expandChoices(line: string): string[] {
  const choice = /\{(.*?)\}/.exec(line)
  if (!choice) return [line]
  return choice[1].split('|').flatMap((option) => expandChoices(line.replace(choice[0], option)))
}
