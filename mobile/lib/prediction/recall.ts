import type { Typing } from './candidates'
import { byScore, type Candidate, SLOTS } from './slots'
import { Tally } from './tally'
import { initialsOf, phraseOf, searchKey, textFromWord, type Word } from './text'

/** Most messages are never said again, but one that has been repeated probably will be. */
const WEIGHT = { saidOnce: 0.012, saidOnceByInitials: 0.1, eachRepeat: 0.3 }
/** Keeps the first few messages from seeming all that the user ever says. */
const UNSEEN_MESSAGES = 20
/** Adding to a sorted shelf costs more as it grows, so there are many small ones. */
const SHELF_SIZE = 1000

type Shelf = { byStart: Tally; byInitials: Tally }
/** The same words may be written in several ways, each with its own uses. The newest is last. */
type Entry = { shelf: Shelf; uses: Map<string, number> }

/** Whole messages, found by their first words or by their initials. */
export function createRecall(mayOffer: (message: Word) => boolean = () => true) {
  const shelves: Shelf[] = []
  const entries = new Map<string, Entry>()
  let totalUses = UNSEEN_MESSAGES

  function entryFor({ identity }: Word) {
    let entry = entries.get(identity)
    if (entry) return entry
    if (entries.size % SHELF_SIZE === 0) {
      shelves.push({ byStart: new Tally(), byInitials: new Tally() })
    }
    entries.set(identity, (entry = { shelf: shelves[shelves.length - 1], uses: new Map() }))
    return entry
  }

  const likeliest = (index: keyof Shelf, start: string) =>
    shelves
      .flatMap((shelf) => shelf[index].largest(start, 2 * SLOTS))
      .sort(byScore)
      .slice(0, 2 * SLOTS)

  return {
    /** Negative `uses` take back those that were added. */
    add(text: string, uses: number) {
      const message = phraseOf(text)
      const entry = entryFor(message)
      const usesOfText = (entry.uses.get(text) ?? 0) + uses
      entry.uses.delete(text)
      if (usesOfText > 0) entry.uses.set(text, usesOfText)
      let allUses = 0
      entry.uses.forEach((count, written) => {
        allUses += count
        message.text = written
      })

      const weight = (once: number) => allUses && once + (allUses - 1) * WEIGHT.eachRepeat
      entry.shelf.byStart.set(message, weight(WEIGHT.saidOnce))
      for (const key of initialsFor(message)) {
        entry.shelf.byInitials.set({ ...message, key }, weight(WEIGHT.saidOnceByInitials))
      }
      totalUses += uses
    },

    /** `chanceIfNew` is how likely a new sentence is to start with the words `written`. */
    find(written: Word[], { typed, interestIn }: Typing, chanceIfNew: () => number) {
      const start = [...written, typed].map(({ key }) => key).join(' ')
      const mayBeInitials = written.length === 0 && start.length > 1
      const indexes: (keyof Shelf)[] = mayBeInitials ? ['byStart', 'byInitials'] : ['byStart']
      return indexes.flatMap((index): Candidate[] => {
        const found = likeliest(index, start).filter(({ word }) => mayOffer(word))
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

/** Some people count "pouvez-vous" as one word, and some as two. */
function initialsFor({ identity, key }: Word) {
  if (!identity.includes('-')) return [initialsOf(key)]
  return [key, searchKey(identity.replaceAll('-', ' '))].map(initialsOf)
}
