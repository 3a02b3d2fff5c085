import type { Clause } from './clause'
import type { Paradigm } from './endings'
import type { Lexicon } from './lexicon'
import type { Piece } from './pieces'
import type { Kind } from './token'
import type { Word } from './word'

/** What one language adds to the rules that all share. */
export type Grammar = {
  lexicon: Lexicon
  dictionary: Partial<Record<Kind, (lemma: string) => Paradigm>>
  commonVerbs: string
  adjectivesFollow: boolean
  write(clause: Clause): Piece[]
  /** Elision, contraction and commas, which reach across clauses. */
  join(pieces: Piece[], words: Word[]): Piece[]
}
