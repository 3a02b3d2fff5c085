import type { Scene } from '@/lib/access/scene'
import type { Profile } from '@/lib/profile'
import { AT_THE_TOP, type Choice, type Position, START, type World } from './pages/choice'
import { partsOf } from './pages/targets'
import { type EyesView, roomIn, viewOf } from './pages/view'

/** How many checks a new choice needs, and how much of one this selection settles as an answer. */
type Doubt = { checks: number; worth: number }

type Words = Pick<World, 'suggest' | 'decode'>

type Surroundings = { scene: Scene; profile: Profile; world: World; unreadable: boolean }

/** Keeps the user's position among the pages, as they choose and as the app changes under them. */
export function createNavigator() {
  let position = START
  let shown: (Surroundings & { position: Position; view: EyesView; words: Words }) | undefined

  const move = (change: Partial<Position>) => void (position = { ...position, ...change })

  /** A menu or a question must not outlast what it was opened on. */
  function follow(before: Surroundings, { scene, profile, world }: Surroundings) {
    const [moved, moves] = [before.scene, scene].map(
      (each) => partsOf(each).emergency !== undefined
    )
    const resized = profile.eyeZones !== before.profile.eyeZones
    if (moves !== moved || resized || world.resting !== before.world.resting) move(AT_THE_TOP)
    if (resized) move({ draft: null, offer: null })
    if (moves !== moved) move({ pastEmergency: false })
    if (before.world.settled && !world.settled) move({ surface: 'writing', practice: null })
    if (!scene.pad && position.surface === 'screen') move({ surface: 'writing' })

    const effect = position.check?.choice.effect
    if (effect?.type !== 'select') return
    if (scene.byId.get(effect.target.id)?.label !== effect.target.label) move({ check: null })
  }

  return {
    position: () => position,
    move,

    /** Gives the same object again for as long as nothing has changed. */
    view(now: Surroundings): EyesView {
      const { scene, profile, world, unreadable } = now
      const same = shown?.scene === scene && shown.profile === profile && shown.world === world
      if (shown && !same) follow(shown, now)
      if (shown && same && shown.position === position && shown.unreadable === unreadable) {
        return shown.view
      }
      const room = roomIn(profile.eyeZones)
      const words =
        shown && same
          ? shown.words
          : { suggest: keepingLast(world.suggest), decode: keepingLast(world.decode) }
      const view = viewOf({ ...world, ...words, scene, profile, position, room }, unreadable)
      if (view.path.length < position.path.length) move({ path: view.path })
      shown = { ...now, position, view, words }
      return view
    },

    /** Takes the choice in a zone. Gives it back once it is to be done. */
    choose(zone: number, picked: Choice, zones: number, doubt: Doubt): Choice | undefined {
      const { check } = position
      const confirms = check !== null && position.menu === null && zone === check.zone
      const choice = confirms ? check.choice : picked
      const left = confirms ? check.left - doubt.worth : doubt.checks
      if (left > 0) {
        // Each answer lies in another zone than the last, and never in the menu's.
        const next = (zone + 1) % Math.max(2, zones - 1)
        return move({ ...AT_THE_TOP, check: { choice, zone: next, left } })
      }
      move(
        choice.opens ? { path: [...position.path, choice.key] } : { ...AT_THE_TOP, ...choice.sets }
      )
      return choice
    },
  }
}

/** Turning through a menu asks for the same words each time. */
function keepingLast<Args extends unknown[], Result>(work: (...args: Args) => Result) {
  let last: { key: string; result: Result } | undefined
  return (...args: Args) => {
    const key = JSON.stringify(args)
    if (last?.key !== key) last = { key, result: work(...args) }
    return last.result
  }
}
