import type { Profile } from '@/lib/profile'
import { createFaceSwitch } from '../face-switch'
import { litTargets, type ScanEvent, START_SCAN, stepScan } from '../scan'
import type { Scene } from '../scene'
import {
  createPressWatcher,
  fittedStepMs,
  isSuggestion,
  readingStepMs,
} from '../skill/press-timing'
import { newSkill } from '../skill/skill'
import { createSwitches, type SwitchEvent } from '../switch-presses'
import { type AccessEvent, type Driver, NO_FEEDBACK, selectionOf } from './driver'

const STEPS_IN_A_RUN = 6

export function createSwitchDriver(skill = newSkill()): Driver {
  const readSwitches = createSwitches()
  const readFace = createFaceSwitch()
  const presses = createPressWatcher(skill)
  let scan = START_SCAN
  let pressedAt = -Infinity

  return (event, scene, profile) => {
    const { at } = event
    const switches = readSwitches(edgeOf(event, scene, profile), profile.shortestPressMs)
    const byFace = event.type === 'face' ? readFace(event) : []
    const switchCount = switchesInUse(profile)
    const typing = switchCount === 1 && scene.targets.some(({ isKey }) => isKey)
    const fits = typing && profile.fasterTyping
    // Whoever has let the highlight go by may have found it too quick. A cue needs its time too.
    const mayQuicken = at - pressedAt < STEPS_IN_A_RUN * profile.scanMs && !profile.spokenCues
    const fitted = fits ? fittedStepMs(skill, profile.scanMs) : profile.scanMs
    const scanMs = mayQuicken ? fitted : Math.max(fitted, profile.scanMs)
    const settings = { scanMs, switchCount, firstItemPauseMs: profile.firstItemPauseMs }
    const lit = () => litTargets(scan.place, scene)

    let selected: string | undefined
    function step(scanEvent: ScanEvent) {
      const next = stepScan(scan, scanEvent, scene, settings)
      if (typing && scanEvent.type === 'press' && next.state.lockedUntil !== scan.lockedUntil) {
        const moved = next.state.place?.targetId ? 'entered' : 'left'
        presses.notePress(scanEvent.beganAt, scene.byId.get(next.selected ?? '') ?? moved)
        pressedAt = at
      }
      scan = next.state
      selected ??= next.selected
    }
    for (const scanEvent of [...switches.events, ...byFace]) step(scanEvent)
    step({ type: 'tick', at })
    if (fits && !scan.place?.targetId && !scan.place?.exit && lit().some(isSuggestion)) {
      step({ type: 'reading', at, ms: readingStepMs(skill, lit()) })
    }
    presses.follow(at, lit())

    return {
      feedback: { ...NO_FEEDBACK, look: scan.place?.exit ? 'exit' : 'scan', lit: lit() },
      selection: selectionOf(selected, 'switch'),
      dueAt: Math.min(scan.dueAt, switches.dueAt),
    }
  }
}

/** A face gives one switch, and with two set nothing could move the highlight. */
export function switchesInUse({ switchSource, switchCount }: Profile) {
  return switchSource === 'blink' || switchSource === 'smile' ? 1 : switchCount
}

function edgeOf(event: AccessEvent, scene: Scene, profile: Profile): SwitchEvent {
  const { at } = event
  const roleOf = (first: boolean) => (first && switchesInUse(profile) === 2 ? 'advance' : 'select')
  if (event.type === 'key' && [profile.advanceKey, profile.selectKey].includes(event.key)) {
    const role = roleOf(event.key === profile.advanceKey)
    return { type: event.down ? 'down' : 'up', at, role, contact: event.key }
  }
  if (event.type !== 'finger' || event.phase === 'move') return { type: 'tick', at }
  const role = roleOf(event.point.x < scene.width / 2)
  return { type: event.phase === 'down' ? 'down' : 'up', at, role, contact: event.finger }
}
