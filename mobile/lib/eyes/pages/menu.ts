import {
  type Choice,
  type Context,
  labelsOf,
  namedIn,
  type Page,
  type Position,
  type Sign,
} from './choice'
import { deal, groupOf } from './deal'
import { choiceOf, partsOf } from './targets'

/** What a surface puts in the menu: three choices on its first page, and others behind. */
export type MenuParts = { lead: Page; others: Choice[]; undo?: Pick<Choice, 'sets' | 'effect'> }

/** The pages that the last zone turns through. `again` is the one that follows the last. */
type Menu = {
  pages: Page[]
  again: number
  /** What every way into the menu names, however deep it lies. */
  signposted: string[]
}

const OWN = {
  back: { sign: 'back', sets: {}, takesBack: true },
  write: { sign: 'write', sets: { surface: 'writing' } },
  screen: { sign: 'screen', sets: { surface: 'screen', draft: null } },
  spell: { sign: 'spell', sets: { surface: 'spelling' } },
  drop: { sign: 'drop', sets: { draft: null } },
  yesNo: { sign: 'yesNo', sets: { surface: 'yesNo', answer: '' }, weight: 'acts' },
  practise: { sign: 'star', sets: { practice: { hits: [] } }, weight: 'acts' },
  leave: { sign: 'no', sets: { surface: 'writing', practice: null }, weight: 'acts' },
  carryOn: { sign: 'goTo', sets: { pastEmergency: true } },
} satisfies Record<string, Partial<Choice> & { sign: Sign; sets: Partial<Position> }>

/** A choice that moves among the pages. */
export function ownChoice(key: keyof typeof OWN, { t }: Pick<Context, 't'>): Choice {
  return { ...OWN[key], key, label: t(`eyes:choices.${key}`) }
}

export function answers({ t }: Context): Choice[] {
  return (['yes', 'no'] as const).map((key) => {
    const text = t(`eyes:${key}`)
    const effect = { type: 'say', text } as const
    return {
      key,
      label: text,
      kind: 'word',
      sign: key,
      effect,
      sets: { answer: text },
      weight: 'near',
    }
  })
}

/** The user's quick replies, but for Yes and No, which have places of their own. */
function otherReplies(context: Context): Choice[] {
  const placed = labelsOf(answers(context))
  return context.replies
    .filter(({ text }) => !placed.includes(text))
    .map(({ id, text }) => ({
      key: `reply ${id}`,
      label: text,
      effect: { type: 'say', text },
      weight: 'acts',
    }))
}

/** It stands for the menu's first page in the last zone, so that Call is no further away. */
function wayToReplies(
  { t, room }: Context,
  replies: Choice[],
  signposted: string[]
): Choice | undefined {
  if (replies.length === 0) return undefined
  const more = { label: t('eyes:more'), sign: 'more' } as const
  const page = deal(replies, room)
  page[room] = { ...more, key: 'menu', detail: signposted.join(' · '), sets: { menu: 1 } }
  return {
    ...more,
    key: 'replies',
    detail: `${t('eyes:replies')} · ${t('call')}`,
    opens: () => page,
  }
}

/** With four zones Call is the same three looks on every screen. It never shares a page with Rest. */
export function menuPages(context: Context, { lead, others, undo }: MenuParts): Menu {
  const { room } = context
  const near = nearChoices(context, undo)
  const [yes, no] = answers(context)
  const back = ownChoice('back', context)
  const first = [lead[0], lead[1], lead[2]]
  const further = otherReplies(context)
  const call = near.call && withItsEnd(near.call, context)
  const signposted = namesOf(call, near.undo)

  if (room === 3) {
    // Yes and No get opposite corners.
    const replies = groupOf([yes, no, ...(near.rest ? [near.rest] : [])], () => [
      near.rest,
      yes,
      no,
      wayToReplies(context, further, signposted),
    ])
    const pages = [first, [near.undo ?? back, call, replies], [back, ...others.slice(0, 2)]]
    if (others.length > 2) pages.push(deal(others.slice(2), room))
    return { pages, again: 1, signposted }
  }
  const fixed = [...first, near.undo, call, yes, no, back, near.rest]
  const left = fixed.slice(room)
  const second = [...left, ...deal(others, room - left.length, room)]
  // Replies that find no free zone there get the first page again, in the place of its lead.
  const overflow = deal(further.slice(room - second.length), first.length, room)
  const third = fixed.map((choice, zone) => (zone < first.length ? overflow[zone] : choice))
  const pages = [fixed, [...second, ...further], ...(overflow.length > 0 ? [third] : [])]
  return { pages: pages.map((page) => page.slice(0, room)), again: 0, signposted }
}

/** While something moves, Stop is on every page. */
export function emergencyPages(context: Context, stop: Choice): Menu {
  const { call, undo, rest } = nearChoices(context)
  const [yes, no] = answers(context)
  const last = [stop, ownChoice('carryOn', context), rest]
  const pages =
    context.room === 3
      ? [[stop, call, undo], [stop, yes, no], last]
      : [[stop, call, undo, yes, no], last]
  return { pages, again: 0, signposted: namesOf(call, undo) }
}

function namesOf(...choices: Page) {
  return labelsOf(choices.flatMap((choice) => (choice ? namedIn(choice) : [])))
}

/** During a Call, its card opens Call and Stop calling. Call keeps its zone, so a repeated look ends nothing. */
function withItsEnd(call: Choice, { t, scene, position, room }: Context) {
  const { calling } = partsOf(scene)
  if (!calling) return call
  const { key, effect, weight } = choiceOf(calling)
  // The Yes/No screen and the practice would cover the question that follows.
  const surface = position.surface === 'yesNo' ? 'writing' : position.surface
  const sets = { surface, practice: null }
  const end: Choice = { key, effect, weight, sets, label: t('comfort:call.cancel'), sign: 'no' }
  const page: Page = [end]
  page[room === 3 ? 1 : 4] = call
  return groupOf([call, end], () => page)
}

function nearChoices({ t, scene }: Context, ownUndo?: MenuParts['undo']) {
  const { call, rest, undo } = partsOf(scene)
  const byScene = undo
    ? { effect: choiceOf(undo).effect }
    : scene.pad && ({ effect: { type: 'edit', edit: { type: 'undo' } } } as const)
  const undoing: MenuParts['undo'] = ownUndo ?? byScene
  // Call and Rest leave the user on the page that they were using.
  const inPlace = (target: typeof call) => target && { ...choiceOf(target), sets: {} }
  return {
    call: inPlace(call),
    rest: inPlace(rest),
    undo:
      undoing &&
      ({
        ...undoing,
        key: 'undo',
        label: t('undo'),
        sign: 'undo',
        takesBack: true,
        weight: undoing.effect && 'near',
      } satisfies Choice),
  }
}
