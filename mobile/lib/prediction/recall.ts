import type { Typing } from './candidates'
import { type Candidate, SLOTS } from './slots'
import { Tally } from './tally'
import { initialsOf, phraseOf, textFromWord, type Word } from './text'

/** Most messages are never said again, but one that has been repeated probably will be. */
const WEIGHT = { saidOnce: 0.012, saidOnceByInitials: 0.1, eachRepeat: 0.3 }
/** Keeps the first few messages from seeming all that the user ever says. */
const UNSEEN_MESSAGES = 20

/** Whole messages, found by their first words or by their initials. */
export function createRecall(mayOffer: (message: Word) => boolean = () => true) {
  const byStart = new Tally()
  const byInitials = new Tally()
  let totalUses = UNSEEN_MESSAGES

  return {
    add(text: string, uses: number) {
      const message = phraseOf(text)
      const isNew = byStart.amountOf(message) === 0
      const weight = (once: number) =>
        (uses - 1) * WEIGHT.eachRepeat + (isNew ? once : WEIGHT.eachRepeat)
      const initials = initialsOf(message.key)
      byStart.add(message, weight(WEIGHT.saidOnce))
      byInitials.add({ ...message, key: initials }, weight(WEIGHT.saidOnceByInitials))
      totalUses += uses
    },

    /** `chanceIfNew` is how likely a new sentence is to start with the words `written`. */
    find(written: Word[], { typed, interestIn }: Typing, chanceIfNew: () => number) {
      const start = [...written, typed].map(({ key }) => key).join(' ')
      const mayBeInitials = written.length === 0 && start.length > 1
      return (mayBeInitials ? [byStart, byInitials] : [byStart]).flatMap((tally): Candidate[] => {
        const found = tally.largest(start, 2 * SLOTS).filter(({ word }) => mayOffer(word))
        if (found.length === 0) return []
        const scale = 1 / (totalUses * chanceIfNew())
        return found.map(({ word: message, score: weight }) => {
          const identity = message.identity.split(' ').slice(written.length).join(' ')
          const score = scale * weight * interestIn(identity)
          return { text: textFromWord(message.text, written.length), identity, score }
        })
      })
    },
  }
}
