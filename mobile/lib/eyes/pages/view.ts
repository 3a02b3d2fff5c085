import type { SceneTarget } from '@/lib/access/scene'
import { type Choice, type Context, labelsOf, namedIn, type Page } from './choice'
import { deal, halve } from './deal'
import { emergencyPages, menuPages, ownChoice } from './menu'
import { checkQuestion, offerQuestion, practiceQuestion, unreadableQuestion } from './questions'
import { type Placard, type Surface, surfaceOf, type Writing } from './surfaces'
import { choiceOf, partsOf } from './targets'

/** All that the screen draws for the eyes. */
export type EyesView = {
  /** One entry a zone. */
  page: Page
  /** As much of the position's path as still leads anywhere. */
  path: string[]
  /** A group, the menu or a check is open, so the user is on the way to something. */
  underWay?: boolean
  /** The zone of the practice's star, while the user can see it. */
  star?: number
  writing?: Writing
  placard?: Placard
}

/** Two zones show the pages of four, a half at a time. */
export const roomIn = (zones: number) => Math.max(4, zones) - 1

export function viewOf(context: Context, unreadable: boolean): EyesView {
  const { t, scene, position, profile, room, resting } = context
  const { emergency } = partsOf(scene)
  const stop = emergency && !position.pastEmergency ? choiceOf(emergency) : undefined
  const back = { ...ownChoice('back', context), label: t('back') }
  const plainMenu: Choice = { key: 'menu', label: t('eyes:menu'), sign: 'menu', sets: { menu: 0 } }

  function openQuestion() {
    if (position.check) return checkQuestion(context, position.check)
    if (resting) return null
    if (position.practice) return practiceQuestion(context, position.practice, plainMenu)
    if (unreadable) return unreadableQuestion(context)
    return position.offer && offerQuestion(context, position.offer)
  }

  function shownSurface(): Surface {
    const nothingElse = { lead: [], others: [] }
    if (stop) return { ...nothingElse, top: Array(profile.eyeZones - 1).fill(stop) }
    const under = resting ? { ...nothingElse, top: restingPage(context) } : surfaceOf(context)
    const question = openQuestion()
    return question ? { ...under, menuFace: undefined, zones: undefined, ...question } : under
  }

  const surface = shownSurface()
  const { pages, again, signposted } = stop
    ? emergencyPages(context, stop)
    : menuPages(context, surface)
  const asleep = resting && !stop

  /** The way to a page of the menu names what is most wanted from there on. */
  function wayTo(index: number): Choice {
    const ahead = pages[index].flatMap((choice) => (choice ? namedIn(choice) : []))
    const fromOutside = index === 0 && position.menu === null
    const worthOpeningFor = ({ kind, key }: Choice) => kind !== 'word' && key !== back.key
    const names = fromOutside
      ? [...labelsOf(ahead.filter(worthOpeningFor)), ...signposted]
      : labelsOf(ahead)
    const face = fromOutside ? surface.menuFace : { label: t('eyes:more'), sign: 'more' as const }
    return { ...plainMenu, ...face, detail: [...new Set(names)].join(' · '), sets: { menu: index } }
  }

  function filled(choices: Page, last: Choice | undefined, zones?: number): Page {
    const page = Array.from({ length: zones ?? room + 1 }, (_, zone) => {
      const choice = choices[zone]
      const opens = choice?.opens
      if (!opens) return choice ?? (zone === (zones ?? room + 1) - 1 ? last : undefined)
      return { ...choice, opens: () => filled(opens(), asleep ? back : wayTo(0)) }
    })
    return profile.eyeZones === 2 && !zones ? halve(page, back) : page
  }

  const menu = asleep || position.menu === null ? null : Math.min(position.menu, pages.length - 1)
  let page =
    menu === null
      ? filled(surface.top, asleep ? undefined : wayTo(0), surface.zones)
      : filled(pages[menu], wayTo(menu + 1 < pages.length ? menu + 1 : again))
  const path: string[] = []
  for (const key of position.path) {
    const opened = page.find((choice) => choice?.key === key)?.opens?.()
    if (!opened) break
    page = opened
    path.push(key)
  }
  const writing = surface.writing && { ...surface.writing, inMenu: menu !== null }
  const underWay = menu !== null || path.length > 0 || position.check !== null
  const star = menu === null ? surface.star : undefined
  return { page, path, underWay, star, writing, placard: surface.placard }
}

/** Both steps of Call use the last zone. A zone selects once a visit, so one stare cannot do both. */
function restingPage({ scene, room }: Context): Page {
  const { all, call } = partsOf(scene)
  const page = deal(all.filter((target) => target !== call).map(restingChoice), room)
  page[room] = call && { ...restingChoice(call), sets: {} }
  return page
}

/** In Rest a first step does nothing, so only the second may need confirming, and Call's seldom does. */
function restingChoice(target: SceneTarget): Choice {
  if (target.risky) return choiceOf(target)
  const secondStep = target.emphasis === 'alert' ? 'near' : 'acts'
  return {
    ...choiceOf(target),
    weight: target.emphasis && target.shortcut !== 'call' ? secondStep : undefined,
  }
}
