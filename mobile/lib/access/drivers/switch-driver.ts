import type { Profile } from '@/lib/profile'
import { litTargets, type ScanEvent, START_SCAN, stepScan, type SwitchRole } from '../scan'
import type { Scene } from '../scene'
import { type HeldSwitches, stepSwitches, type SwitchEvent } from '../switch-presses'
import { type AccessEvent, type Driver, NO_FEEDBACK, selectionOf } from './driver'

export function createSwitchDriver(): Driver {
  let scan = START_SCAN
  let held: HeldSwitches = []
  let fingerRole: SwitchRole = 'select'

  function edgeOf(event: AccessEvent, scene: Scene, profile: Profile): SwitchEvent {
    const { at } = event
    if (event.type === 'key' && [profile.advanceKey, profile.selectKey].includes(event.key)) {
      const role = event.key === profile.selectKey ? 'select' : 'advance'
      return { type: event.down ? 'down' : 'up', at, role }
    }
    if (event.type !== 'finger' || event.phase === 'move') return { type: 'tick', at }
    if (event.phase !== 'down') return { type: 'up', at, role: fingerRole }
    fingerRole = event.point.x < scene.width / 2 ? 'advance' : 'select'
    return { type: 'down', at, role: fingerRole }
  }

  return (event, scene, profile) => {
    const { at } = event
    const edges = stepSwitches(held, edgeOf(event, scene, profile), profile.shortestPressMs)
    held = edges.state
    const gestures: ScanEvent[] =
      event.type === 'face' && event.gesture
        ? [{ type: 'press', at, beganAt: event.gesture.beganAt, role: 'select' }]
        : []

    let selected: string | undefined
    const settings = { ...profile, switchCount: switchesInUse(profile) }
    for (const scanEvent of [...edges.presses, ...gestures, { type: 'tick', at } as const]) {
      const step = stepScan(scan, scanEvent, scene, settings)
      scan = step.state
      selected ??= step.selected
    }
    return {
      feedback: { ...NO_FEEDBACK, look: 'scan', lit: litTargets(scan.place, scene) },
      selection: selectionOf(selected, 'switch'),
      dueAt: Math.min(scan.dueAt, ...held.map(({ countsAt }) => countsAt)),
    }
  }
}

/** A face gives one switch, and with two set nothing could move the highlight. */
export function switchesInUse({ switchSource, switchCount }: Profile) {
  return switchSource === 'blink' || switchSource === 'smile' ? 1 : switchCount
}
