import { QWERTY_ROWS } from '@/lib/keyboard/layouts'
import { customCandidates, type Typing, wordCandidates } from './candidates'
import { type Lesson, LONGEST_RECALLED_MESSAGE } from './lesson'
import type { Model } from './model'
import { createOwnWords } from './own-words'
import { createPassedOver } from './passed-over'
import { rankAfter } from './ranking'
import { createRecall } from './recall'
import { neighboursOn } from './slips'
import { type Candidate, fillSlots } from './slots'
import {
  BOUNDARY,
  capitalise,
  lowerCase,
  splitAtCaret,
  splitWords,
  type Word,
  wordOf,
} from './text'

const START = wordOf(BOUNDARY)
const LONGEST_HISTORY = 4
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz']

export type Suggestion = {
  label: string
  /** The text before the caret once this is picked. */
  before: string
  /** The chance that the message goes on this way. "want" includes the chance of "want to". */
  probability: number
}

export type Predictor = ReturnType<typeof createPredictor>

export function createPredictor(model: Model) {
  const own = createOwnWords(model)
  const passedOver = createPassedOver()
  const spoken = createRecall(({ identity }) =>
    identity.split(' ').every((word) => own.offered(wordOf(word)))
  )
  let favourites = createRecall(() => true)
  let neighbours = neighboursOn(QWERTY_ROWS)

  const rank = (history: Word[]) =>
    rankAfter([START, ...history].slice(-LONGEST_HISTORY), model, own)

  function read(before: string) {
    const { words, letters } = splitAtCaret(before.slice(-LONGEST_RECALLED_MESSAGE))
    return { sentence: words.map(wordOf), typed: wordOf(letters) }
  }

  function recalled(kept: string, typing: Typing) {
    if (kept.length > LONGEST_RECALLED_MESSAGE) return []
    const written = splitWords(kept).map(wordOf)
    const chanceIfNew = () =>
      written.slice(0, 8).reduce((chance, word, at) => {
        const { scoreOf, total } = rank(written.slice(0, at))
        return chance * Math.max(scoreOf(word) / total, 1 / model.size)
      }, 1)
    return [favourites, spoken].flatMap((recall) => recall.candidates(written, typing, chanceIfNew))
  }

  return {
    /** Up to six, best first. It remembers them, and plays down those that are then typed past. */
    suggest(before: string): Suggestion[] {
      const { sentence, typed } = read(before)
      const kept = before.slice(0, before.length - typed.text.length)
      const written = sentence.map(({ identity }) => `${identity} `).join('')
      const { interestIn, show } = passedOver.arriveAt(lowerCase(before), written)
      const ranking = rank(sentence)
      const rankingAfter = (words: Word[]) => rank([...sentence, ...words])
      const typing = { typed, ranking, rankingAfter, interestIn }

      const extras = [...recalled(kept, typing), ...customCandidates(own.custom(), typing)]
      const candidates = merge([...extras, ...wordCandidates(typing, neighbours)])
      const chosen = fillSlots(candidates.filter(({ identity }) => identity !== typed.identity))
      show(chosen.map(({ identity }) => identity))

      const total = extras.reduce((sum, { score }) => sum + score, ranking.scoreUnder(typed.key))
      return chosen.map(({ text, identity, score }) => {
        const cased = typed.text === capitalise(typed.text) && typed.text ? capitalise(text) : text
        const followsTyped = identity.startsWith(`${typed.identity} `)
        return {
          label: followsTyped ? cased.slice(typed.text.length).trimStart() : cased,
          before: `${kept}${cased} `,
          probability: Math.min(1, score / total),
        }
      })
    },

    /** The chance of each of a to z and the space coming next. An accented letter counts as its base. */
    nextCharacters(before: string): Map<string, number> {
      const { sentence, typed } = read(before)
      const { scoreOf, scoreUnder } = rank(sentence)
      const scores = LETTERS.map((letter): [string, number] => [
        letter,
        scoreUnder(typed.key + letter),
      ])
      scores.push([' ', typed.key ? scoreOf(typed) : 0])
      const total = scores.reduce((sum, [, score]) => sum + score, 0)
      return new Map(
        scores.map(([character, score]) => [character, total ? score / total : 1 / scores.length])
      )
    },

    learn(lesson: Lesson) {
      own.learn(lesson)
      for (const { text, count } of lesson.messages) spoken.add(text, count)
      passedOver.clear()
    },
    setCustomWords: own.setCustom,
    setFavourites(phrases: { text: string; useCount: number }[]) {
      favourites = createRecall(() => true)
      for (const { text, useCount } of phrases) favourites.add(text, 1 + useCount)
    },
    setKeyRows: (rows: string[]) => void (neighbours = neighboursOn(rows)),
  }
}

/** The same words from two sources are one candidate, spelled as the first has them. */
function merge(candidates: Candidate[]) {
  const merged = new Map<string, Candidate>()
  for (const candidate of candidates) {
    const first = merged.get(candidate.identity)
    merged.set(
      candidate.identity,
      first ? { ...first, score: first.score + candidate.score } : candidate
    )
  }
  return [...merged.values()]
}
