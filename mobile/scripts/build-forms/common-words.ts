import { table as de } from '../../lib/grammar/de/table'
import { table as es } from '../../lib/grammar/es/table'
import { table as fr } from '../../lib/grammar/fr/table'
import { FIRST_WORD_ID, PROBABILITY_AT_LEVEL, unpackModel } from '../../lib/prediction/model-file'
import type { Language } from '../../lib/profile'
import { starterSet } from '../../lib/symbols/starter'
import { readModel } from '../read-model'

const TABLES = { en: '', es, fr, de }
const KEPT = 15_000

/** Each word's probability. */
export type CommonWords = Map<string, number>

/** The commonest words of the bundled language model, and every word of the starter tiles. */
export function commonWords(language: Language): CommonWords {
  const { spellings, spellingLengths, entryLevels } = unpackModel(readModel(language))
  let end = 0
  const known = [...spellingLengths].map((length, id): [string, number] => [
    Buffer.from(spellings.subarray(end, (end += length))).toString(),
    PROBABILITY_AT_LEVEL[entryLevels[id]],
  ])
  const texts = [
    TABLES[language],
    ...starterSet(language).tiles.map(({ spokenText }) => spokenText),
  ]
  const onTiles = texts.flatMap((text) => text.split(/[\s']/))
  return new Map(
    [
      ...onTiles.map((word): [string, number] => [
        word.replace(/(?<=[aei]r)me$/, (pronoun) => (language === 'es' ? '' : pronoun)),
        0,
      ]),
      ...known
        .slice(FIRST_WORD_ID)
        .sort((a, b) => b[1] - a[1])
        .slice(0, KEPT)
        .map(([word, probability]): [string, number] => [word.replace(/^[dl]'/, ''), probability]),
    ].filter(([word]) => /^\p{L}[\p{L}-]+$/u.test(word))
  )
}

export function lowerCaseWords(common: CommonWords) {
  return [...common.keys()].filter((word) => word === word.toLowerCase())
}

/** A list that `lists` can search. */
export function toList(words: string[]) {
  return ` ${[...new Set(words)].sort().join(' ')} `
}

export function wordsIn(text: string) {
  return text.trim().split(/\s+/)
}
