import type { WritingPad } from '@/lib/access/scene'
import { type Correction, goTo, replaceWith, RETYPE } from '@/lib/message/correcting'
import { fixStep } from '@/lib/message/doubts'
import { wordsNear } from '@/lib/message/words'
import type { Choice, Context } from './choice'
import { deal } from './deal'

/** With the other zones go Keep, Retype and the Fix key. */
const CORRECTIONS_ON_TOP: Record<number, number> = { 3: 2, 5: 3, 7: 4 }
/** In characters each way: about as much as the middle of the screen shows. */
const PICKED_WITHIN = 250

/** The way into correcting: the Fix key's step, or else the list of words. */
export function wayToCorrect(context: Context, pad: WritingPad) {
  return fixChoice(context, pad) ?? (pad.message.finished ? undefined : pickChoice(context, pad))
}

/** The corrections of the word in hand. Keep is always one look away. */
export function correctingPages(context: Context, pad: WritingPad, word: string) {
  const { t, room } = context
  const words = (pad.spelling?.corrections ?? []).map((text): Choice => ({
    ...doing(`correction ${text}`, text, replaceWith(text)),
    kind: 'word',
  }))
  const slots = CORRECTIONS_ON_TOP[room]
  const keys: (Choice | undefined)[] = [
    { ...doing('keep', t('speak:correct.keep'), replaceWith(word)), sign: 'yes' },
    { ...doing('retype', t('speak:correct.retype'), RETYPE), sign: 'drop' },
    fixChoice(context, pad),
  ]
  const behind = keys.slice(room - slots)
  return {
    top: [...Array.from({ length: slots }, (_, at) => words[at]), ...keys].slice(0, room),
    lead: [...behind, ...deal(words.slice(slots), keys.length - behind.length, room)],
    pick: pickChoice(context, pad),
    shown: { words: words.slice(0, slots).map(({ label }) => label), slots },
  }
}

function fixChoice({ t }: Context, { message, spelling }: WritingPad): Choice | undefined {
  const step = spelling && fixStep(message, spelling.doubts)
  if (!step) return undefined
  return {
    ...doing(step.name, t(`speak:correct.${step.name}`), step.edit),
    sign: step.name === 'resume' ? 'write' : 'fix',
    weight: 'acts',
  }
}

function pickChoice({ t, room }: Context, { message, spelling }: WritingPad): Choice | undefined {
  if (!spelling || !/[\p{L}\p{N}]/u.test(message.text)) return undefined
  const words = () =>
    wordsNear(message.text, message.caret, PICKED_WITHIN).map((word): Choice => ({
      ...doing(`go to ${word.start}`, word.text, goTo(word)),
      kind: 'word',
      weight: 'acts',
    }))
  return {
    key: 'pick',
    label: t('speak:correct.pick'),
    sign: 'pick',
    opens: () => deal(words(), room),
  }
}

function doing(key: string, label: string, edit: Correction): Choice {
  return { key, label, effect: { type: 'edit', edit }, sets: { surface: 'writing', draft: null } }
}
