import type { WritingPad } from '@/lib/access/scene'
import { wordInHand } from '@/lib/message/correcting'
import { textBeforeCaret } from '@/lib/message/message'
import type { Choice, Context, Page, Sign } from './choice'
import { correctingPages, wayToCorrect } from './correcting'
import { deal, groupOf } from './deal'
import { answers, type MenuParts, ownChoice } from './menu'
import { spellingPages } from './spelling'
import { choiceOf, dealScreen, partsOf } from './targets'
import { wordPages, writingPages } from './writing'

/** What the middle of the screen shows of the word in hand. */
export type Writing = {
  groups: string[]
  words: string[]
  slots: number
  /** The words have zones of their own, beside the letters. */
  haveZones?: boolean
  spelling?: boolean
  correcting?: boolean
  inMenu?: boolean
}

/** Words over the screen. `covers`: nothing else of the screen shows. */
export type Placard = { sign: Sign; title: string; lines: string[]; covers?: boolean }

/** The top page of something that the user is doing, and what goes with it. */
export type Surface = MenuParts & {
  top: Page
  /** How the way to the menu is named, if not Menu. */
  menuFace?: Pick<Choice, 'label' | 'sign'>
  /** The top page has exactly this many zones, and is not shown in halves. */
  zones?: number
  /** The zone of the top page that holds the practice's star. */
  star?: number
  writing?: Writing
  placard?: Placard
}

export function surfaceOf(context: Context): Surface {
  const { pad } = context.scene
  const { surface } = context.position
  if (surface === 'yesNo') return yesNoSurface(context)
  if (!pad || surface === 'screen') return screenSurface(context)
  const word = wordInHand(pad.message)
  if (word) return correctingSurface(context, pad, word.text)
  const before = textBeforeCaret(pad.message)
  return surface === 'spelling' ? spellingSurface(context, before) : writingSurface(context, before)
}

function screenSurface(context: Context): Surface {
  const { scene, room } = context
  const { tabs, main } = partsOf(scene)
  return {
    top: dealScreen(scene, room),
    lead: [
      ownChoice(scene.pad ? 'write' : 'back', context),
      goTo(tabs.map(choiceOf), context),
      passing(context) ?? (main && choiceOf(main)),
    ],
    others: own(context, 'yesNo', 'practise'),
  }
}

function writingSurface(context: Context, before: string): Surface {
  const { t, scene, room } = context
  const { top, shown, listed, unlisted, withoutLastLetter } = writingPages(context, before)
  const shared = {
    top,
    menuFace: { label: t('eyes:words'), sign: 'words' as const },
    writing: shown,
  }

  if (withoutLastLetter) {
    const [spell, ...rest] = own(context, 'spell', 'drop', 'screen', 'yesNo')
    const more: Choice = { key: 'otherWords', label: t('eyes:otherWords'), sign: 'words' }
    const otherWords = { ...more, opens: () => wordPages(unlisted, spell, more, room) }
    const undo = { sets: { draft: withoutLastLetter } }
    return { ...shared, lead: listed, others: [otherWords, spell, ...rest], undo }
  }

  const { tabs, main } = partsOf(scene)
  // Correcting takes the place of Practise, so that nothing else in the menu is any further away.
  const last = (scene.pad && wayToCorrect(context, scene.pad)) ?? ownChoice('practise', context)
  const others = [allKeys(context), ...own(context, 'spell', 'yesNo'), last]
  const elsewhere = [...tabs.filter(({ chosen }) => !chosen).map(choiceOf), others[0]]
  const ending = main && before.trim() ? choiceOf(main) : undefined
  const third = ending ?? passing(context) ?? goTo(elsewhere, context)
  return { ...shared, lead: [listed[0], listed[1], third], others }
}

function correctingSurface(context: Context, pad: WritingPad, word: string): Surface {
  const { top, lead, pick, shown } = correctingPages(context, pad, word)
  return {
    top,
    lead,
    others: [...(pick ? [pick] : []), ...own(context, 'screen', 'yesNo')],
    menuFace: { label: context.t('eyes:words'), sign: 'words' },
    writing: { ...shown, groups: [], haveZones: true, correcting: true },
  }
}

function spellingSurface(context: Context, before: string): Surface {
  const { top, lead, groups, hasBegun } = spellingPages(context, before)
  const words = lead.flatMap((choice) => ('kind' in choice ? choice.label : []))
  return {
    top,
    lead,
    others: own(context, 'screen', 'yesNo'),
    undo: hasBegun ? undefined : { sets: { surface: 'writing' } },
    writing: { groups, words, slots: 1, spelling: true },
  }
}

/** Yes and No lie opposite each other, with nothing between them on one side. */
function yesNoSurface(context: Context): Surface {
  const { t, profile, position } = context
  const [yes, no] = answers(context)
  const plain = profile.eyeZones === 2
  return {
    top: plain ? [yes, no] : [undefined, yes, no],
    zones: plain ? 2 : 4,
    lead: [...own(context, 'back', 'leave'), passing(context)],
    others: [],
    undo: { sets: position.answer ? { answer: '' } : { surface: 'writing' } },
    placard: {
      sign: 'yesNo',
      title: position.answer || t('eyes:yesNo.title'),
      lines: [t(plain ? 'eyes:yesNo.textForTwo' : 'eyes:yesNo.text')],
      covers: true,
    },
  }
}

function own(context: Context, ...keys: Parameters<typeof ownChoice>[0][]) {
  return keys.map((key) => ownChoice(key, context))
}

/** The writing hides the screen's own keys, so their card says what is among them. */
function allKeys(context: Context): Choice {
  const { otherActions, tabs } = partsOf(context.scene)
  const names = otherActions.map(({ label }) => label)
  if (tabs.length > 0) names.push(context.t('eyes:goTo'))
  return { ...ownChoice('screen', context), detail: names.join(' · ') }
}

function passing({ scene, room }: Context) {
  return deal(partsOf(scene).passing.map(choiceOf), 1, room)[0]
}

function goTo(places: Choice[], { t, room }: Context): Choice | undefined {
  const group = groupOf(places, () => deal(places, room))
  return group?.members ? { ...group, label: t('eyes:goTo'), sign: 'goTo' } : group
}
