import type { Suggestion } from '@/lib/prediction/suggestion'
import type { Choice, Context, Draft, Page } from './choice'
import { deal } from './deal'

/** By the number of zones beside the menu's. Zones with no letters hold the likeliest words. */
const LETTER_GROUPS: Record<number, string[]> = {
  3: ['abcdefgh', 'ijklmnopq', 'rstuvwxyz'],
  5: ['abcde', 'fghijkl', 'mnopqrs', 'tuvwxyz'],
  7: ['abcd', 'efghi', 'jklmno', 'pqrst', 'uvwxyz'],
}

/** How many words wait behind the Words zone. */
const LISTED_WORDS = 3
/** Beyond these, spelling a word is quicker than looking for it. */
const MOST_UNLISTED = 12

/** How a word's chance changes once it was on offer and another letter was chosen instead. */
const PASSED_OVER = { longer: 0.03, whole: 0.3 }
/** No further letter will bring up a word that is all there. */
const WHOLE_WORD_LIFT = 4

export const letterGroupsFor = (room: number) => LETTER_GROUPS[room]

/** One look for each letter's group. The words are worked out, and none is written until it is picked. */
export function writingPages(context: Context, before: string) {
  const { room, position, suggest, decode } = context
  const steps = position.draft?.before === before ? position.draft.steps : []
  const groups = steps.map(({ group }) => group)
  const decoded = steps.length > 0 ? byInterest(decode(before, groups), steps) : []
  // A card could not show that its word takes the place of the last one.
  const offers = steps.length > 0 ? decoded : suggest(before).filter(({ replaces }) => !replaces)
  const words = offers.map(wordChoice)
  const direct = room - LETTER_GROUPS[room].length
  // Between words, the last place behind the Words zone is kept for Speak.
  const slots = direct || LISTED_WORDS - Number(steps.length === 0)
  const passed = words.slice(0, slots).map(({ label }) => label)
  // Longer words are not listed, since choosing their next letter reaches them just as soon.
  const others = words.filter((_, at) => at >= slots && (decoded[at]?.whole ?? true))
  const listed = direct ? others.splice(0, LISTED_WORDS) : words.slice(0, slots)

  const letters = LETTER_GROUPS[room].map((group): Choice => ({
    key: `group ${group} ${steps.length} ${before}`,
    label: group,
    kind: 'letters',
    sets: { draft: { before, steps: [...steps, { group, passed }] } },
  }))
  return {
    shown: {
      groups,
      words: passed,
      slots,
      haveZones: direct > 0,
    },
    listed,
    top: [...letters, ...words.slice(0, direct)],
    /** The words that have just these letters, and found no room. */
    unlisted: others.slice(0, MOST_UNLISTED),
    withoutLastLetter: steps.length > 0 ? { before, steps: steps.slice(0, -1) } : undefined,
  }
}

/** As many words as two steps reach, then the rest in the same way, and at the end `last`. */
export function wordPages(words: Choice[], last: Choice, more: Choice, room: number): Page {
  const count = (room - 1) * room
  const further = { ...more, opens: () => wordPages(words.slice(count), last, more, room) }
  const page = deal(words.slice(0, count), room - 1, room)
  page[room - 1] = words.length > count ? further : last
  return page
}

export function wordChoice({ label, before }: Suggestion): Choice {
  return {
    key: `word ${before}`,
    label,
    kind: 'word',
    effect: { type: 'edit', edit: { type: 'complete', before } },
    sets: { draft: null, surface: 'writing' },
  }
}

function byInterest<Word extends Suggestion & { whole: boolean }>(
  words: Word[],
  steps: Draft['steps']
) {
  const passed = new Set(steps.flatMap((step) => step.passed))
  const interestIn = ({ label, probability, whole }: Word) =>
    probability *
    (whole ? WHOLE_WORD_LIFT : 1) *
    (passed.has(label) ? PASSED_OVER[whole ? 'whole' : 'longer'] : 1)
  return [...words].sort((a, b) => interestIn(b) - interestIn(a))
}
