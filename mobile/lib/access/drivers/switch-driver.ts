import type { Profile } from '@/lib/profile'
import { createFaceSwitch } from '../face-switch'
import { litTargets, START_SCAN, stepScan } from '../scan'
import type { Scene } from '../scene'
import { createSwitches, type SwitchEvent } from '../switch-presses'
import { type AccessEvent, type Driver, NO_FEEDBACK, selectionOf } from './driver'

export function createSwitchDriver(): Driver {
  const readSwitches = createSwitches()
  const readFace = createFaceSwitch()
  let scan = START_SCAN

  return (event, scene, profile) => {
    const switches = readSwitches(edgeOf(event, scene, profile), profile.shortestPressMs)
    const byFace = event.type === 'face' ? readFace(event) : []
    const tick = { type: 'tick', at: event.at } as const

    let selected: string | undefined
    const settings = { ...profile, switchCount: switchesInUse(profile) }
    for (const scanEvent of [...switches.events, ...byFace, tick]) {
      const step = stepScan(scan, scanEvent, scene, settings)
      scan = step.state
      selected ??= step.selected
    }
    const look = scan.place?.exit ? 'exit' : 'scan'
    return {
      feedback: { ...NO_FEEDBACK, look, lit: litTargets(scan.place, scene) },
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
