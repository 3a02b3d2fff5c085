import type { Typing } from './candidates'
import { type Candidate, SLOTS } from './slots'
import { Tally } from './tally'
import { phraseOf, textFromWord, type Word } from './text'

/** The odds that a message is an old one written out, and an old one asked for by its initials. */
const REPEAT_ODDS = 0.1
const INITIALS_ODDS = 0.1
/** Keeps the first few messages from taking all of those odds. */
const UNSEEN_MESSAGES = 10

export type Recall = ReturnType<typeof createRecall>

/** Whole messages, found by their first words or by their initials. */
export function createRecall(mayOffer: (message: Word) => boolean) {
  const byStart = new Tally()
  const byInitials = new Tally()

  return {
    add(text: string, uses: number) {
      const message = phraseOf(text)
      byStart.add(message, uses)
      byInitials.add({ ...message, key: message.key.replace(/(\S)\S* ?/g, '$1') }, uses)
    },
    /** `chanceIfNew` is how likely a new message is to start with the words `written`. */
    candidates(written: Word[], { typed, interestIn }: Typing, chanceIfNew: () => number) {
      function find(tally: Tally, prefix: string, odds: number): Candidate[] {
        const found = tally.largest(prefix, 2 * SLOTS).filter(mayOffer)
        if (found.length === 0) return []
        const perUse = odds / (tally.total + UNSEEN_MESSAGES) / chanceIfNew()
        return found.map((message) => {
          const identity = message.identity.split(' ').slice(written.length).join(' ')
          const score = perUse * tally.amountOf(message) * interestIn(identity)
          return { text: textFromWord(message.text, written.length), identity, score }
        })
      }

      const start = [...written, typed].map(({ key }) => key).join(' ')
      const mayBeInitials = written.length === 0 && start.length > 1
      return [
        ...find(byStart, start, REPEAT_ODDS),
        ...(mayBeInitials ? find(byInitials, start, INITIALS_ODDS) : []),
      ]
    },
  }
}
