import type { Profile } from '@/lib/profile'
import { createFaceSwitch } from '../face-switch'
import { litTargets, type ScanEvent, START_SCAN, stepScan } from '../scan'
import type { Scene, SceneTarget } from '../scene'
import {
  createPressWatcher,
  fittedStepMs,
  isForWriting,
  isSuggestion,
  readingStepMs,
} from '../skill/press-timing'
import { newSkill } from '../skill/skill'
import { createSwitches, type SwitchEvent } from '../switch-presses'
import { type AccessEvent, type Driver, NO_FEEDBACK, selectionOf } from './driver'

export function createSwitchDriver(skill = newSkill()): Driver {
  const readSwitches = createSwitches()
  const readFace = createFaceSwitch()
  const presses = createPressWatcher(skill)
  let scan = START_SCAN
  let pressSelected = false

  return (event, scene, profile) => {
    const { at } = event
    const switches = readSwitches(
      edgeOf(event, scene, profile),
      profile.shortestPressMs,
      profile.switchRepeatMs
    )
    const byFace = event.type === 'face' ? readFace(event) : []
    const switchCount = switchesInUse(profile)
    const typing = switchCount === 1 && scene.targets.some(({ isKey }) => isKey)
    const fits = typing && profile.fasterTyping
    const mayQuicken = presses.keepsUp(at, profile.scanMs) && !profile.spokenCues
    const fitted = fits ? fittedStepMs(skill, profile.scanMs) : profile.scanMs
    const scanMs = mayQuicken ? fitted : Math.max(fitted, profile.scanMs)
    const settings = { scanMs, switchCount, firstItemPauseMs: profile.firstItemPauseMs }
    const lit = () => litTargets(scan.place, scene)

    let selected: string | undefined
    function step(scanEvent: ScanEvent) {
      const next = stepScan(scan, scanEvent, scene, settings)
      if (typing && scanEvent.type === 'press' && next.state.lockedUntil !== scan.lockedUntil) {
        const moved = next.state.place?.targetId ? 'entered' : 'left'
        presses.notePress(scanEvent.beganAt, scene.byId.get(next.selected ?? '') ?? moved, fitted)
      }
      if (scanEvent.type === 'held') presses.noteHeld(at)
      scan = next.state
      selected ??= next.selected
      if (scanEvent.type === 'press' || scanEvent.type === 'offerCall')
        pressSelected = next.selected !== undefined
      // A slow press uses up the lockout, and a second one would then say "yes" after "no".
      if (scanEvent.type === 'release' && pressSelected && isSelectedByOnePress(lit()))
        step({ type: 'lockOut', at })
    }
    for (const scanEvent of [...switches.events, ...byFace]) step(scanEvent)
    step({ type: 'tick', at })
    if (scan.place?.exit) presses.noteEmptyPass()
    if (fits && (scan.place?.exit || !lit().every(isForWriting))) {
      step({ type: 'stay', at, ms: profile.scanMs })
    } else if (fits && !scan.place?.targetId && lit().some(isSuggestion)) {
      step({ type: 'stay', at, ms: readingStepMs(skill, lit()) })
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

/** A key that repeats is left out, since it is pressed again on purpose. */
function isSelectedByOnePress(lit: SceneTarget[]) {
  return lit.length === 1 && !lit[0].repeats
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
