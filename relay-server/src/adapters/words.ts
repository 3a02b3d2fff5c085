import { foldText } from '@glancewell/core/text'

/** The words of a text, in lower case and without accents or punctuation. */
export function wordsOf(text: string): string[] {
  return foldText(text).match(/[^\s\p{P}]+/gu) ?? []
}

/** Turns lists of words by meaning into the meaning of each word. */
export function createLexicon<Meaning extends string>(lists: Record<Meaning, string>) {
  return new Map(
    Object.entries<string>(lists).flatMap(([meaning, list]) =>
      wordsOf(list).map((word) => [word, meaning as Meaning])
    )
  )
}
