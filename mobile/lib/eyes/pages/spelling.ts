import { shownCharacter } from '@/lib/keyboard/keyboard'
import { ACCENTED_LETTERS } from '@/lib/keyboard/layouts'
import type { Edit } from '@/lib/message/message'
import { searchKey } from '@/lib/prediction/text'
import type { Choice, Context } from './choice'
import { deal, groupOf } from './deal'
import { letterGroupsFor, wordChoice } from './writing'

const MARKS = "?.,!'-"
const DIGITS = '1234567890'
/** Half a name looks like a misspelling, so a correction must be this likely to be offered. */
const LIKELY = 0.3

/** Exact letters, for a name. The groups that were chosen already are not asked for again. */
export function spellingPages(context: Context, before: string) {
  const { t, room, position, profile, scene, suggest } = context
  const { draft, capital } = position
  const spelled =
    draft && before.startsWith(draft.before) ? before.slice(draft.before.length) : null
  // An apostrophe or a hyphen had no group, and ß had two.
  const steps =
    spelled === null
      ? []
      : (draft?.steps ?? []).slice(searchKey(spelled).replace(/[^a-z]/g, '').length)
  const groups = steps.map(({ group }) => group)

  const charactersOf = (characters: string) =>
    [...characters].map((character): Choice => {
      const text = shownCharacter(character, capital !== false)
      return {
        key: `letter ${text} ${before}`,
        label: text,
        kind: 'letters',
        effect: { type: 'edit', edit: { type: 'type', text } },
        sets: { capital: capital === 'locked' && capital },
      }
    })
  const groupFor = (characters: string) =>
    groupOf(charactersOf(characters), () => deal(charactersOf(characters), room)) as Choice

  // After Retype, only a completion returns the caret to where the user was writing.
  const ending: Edit = scene.pad?.message.correcting
    ? { type: 'complete', before: `${before} ` }
    : { type: 'type', text: ' ' }
  const done: Choice = {
    key: 'wordDone',
    label: t('eyes:wordDone'),
    sign: 'yes',
    sets: { surface: 'writing', draft: null, capital: false },
    effect: /[^\s'-]$/.test(before) ? { type: 'edit', edit: ending } : undefined,
  }
  const signs = [MARKS, ACCENTED_LETTERS[profile.language], DIGITS].map(groupFor)
  const shift: Choice = {
    key: 'capital',
    label: t(capital === 'locked' ? 'speak:keys.capsLock' : 'eyes:capital'),
    sign: 'capital',
    chosen: capital !== false,
    sets: { capital: capital === true ? 'locked' : !capital },
  }
  const completion = (!capital && /\p{L}$/u.test(before) ? suggest(before) : []).find(
    (one) =>
      !one.replaces &&
      (searchKey(one.before).startsWith(searchKey(before)) || one.probability > LIKELY)
  )

  return {
    groups,
    top: groups[0] ? deal(charactersOf(groups[0]), room) : letterGroupsFor(room).map(groupFor),
    lead: [
      done,
      { key: 'signs', label: t('eyes:signs'), members: signs, opens: () => signs },
      // A name wants its capital first, and a long word is worth completing only later.
      completion ? wordChoice(completion) : shift,
    ],
    hasBegun: spelled !== '',
  }
}
