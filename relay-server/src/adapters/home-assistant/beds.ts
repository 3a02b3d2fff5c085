import { BED_ENDS, BED_STEPS, type BedEnd } from '@glancewell/core/bed-rules'
import { BED_STEP_ACTIONS, type Device } from '@glancewell/core/contract/home'
import { wordsOf } from '../words'
import { domainOf, isAvailable, nameOf, type Entity } from './entity'
import type { HomeView } from './mirror'
import { canSeek, canStop, isRunning, isTimed, positionOf } from './motor'
import { meaningsIn, NAME_WORDS } from './names'
import type { Entry } from './registry'
import { hasStepScript, isStepScriptRunning } from './step-script'

/** Where a bed has both, "back" and "legs" are the main motors and the others only tilt. */
const SECTIONS = { head: ['back', 'head'], feet: ['legs', 'feet'] } as const
const ROLES = [...SECTIONS.head, ...SECTIONS.feet, 'stop'] as const
type Role = (typeof ROLES)[number]
const NO_ROLE = ['bed', 'position', 'side', 'filler']

export interface Bed {
  endpointId: string
  name: string
  room: string
  /** By entity id. */
  parts: Map<string, Role>
}

/** A bed is the covers, numbers and stop button of one appliance, or of one side of it. */
export function findBeds({ entities, registry }: HomeView): Bed[] {
  const beds = new Map<string, Bed>()
  for (const [entityId, entity] of entities) {
    const entry = registry.get(entityId)
    const part = readPart(entity, entry)
    if (!part) continue
    const { endpointId, name, role } = part
    const bed = beds.get(endpointId) ?? { endpointId, name, room: '', parts: new Map() }
    bed.room ||= entry?.room ?? ''
    bed.parts.set(entityId, role)
    beds.set(endpointId, bed)
  }
  return [...beds.values()].filter((bed) => [...bed.parts.values()].some((role) => role !== 'stop'))
}

export function describeBed(home: HomeView, bed: Bed): Device {
  const motors = { head: motorOf(home, bed, 'head'), feet: motorOf(home, bed, 'feet') }
  const needsScript = hasStepScript(home) ? [] : timedEnds(home, bed)
  return {
    endpointId: bed.endpointId,
    name: bed.name,
    room: bed.room,
    kind: 'bed',
    capabilities: [...BED_STEP_ACTIONS.filter((step) => motors[BED_STEPS[step].end]), 'stop'],
    state: {
      available: Object.values(motors).some((motor) => motor && isAvailable(motor)),
      head: motors.head && positionOf(motors.head),
      feet: motors.feet && positionOf(motors.feet),
      moving: isMoving(home, bed),
      ...(needsScript.length > 0 && { needsScript }),
    },
  }
}

export function isMoving(home: HomeView, bed: Bed) {
  return partsOf(home, bed).some(isRunning) || mayBeScripted(home, bed)
}

/** Whether the script may be making a step of this bed, whose motor need not report it. */
export function mayBeScripted(home: HomeView, bed: Bed) {
  return isStepScriptRunning(home) && timedEnds(home, bed).length > 0
}

function timedEnds(home: HomeView, bed: Bed) {
  return BED_ENDS.filter((end) => {
    const motor = motorOf(home, bed, end)
    return motor && isTimed(motor)
  })
}

export function partsOf(home: HomeView, bed: Bed): Entity[] {
  return [...bed.parts.keys()].flatMap((entityId) => home.entities.get(entityId) ?? [])
}

/** A motor that goes to a position is preferred, since it needs no script. */
export function motorOf(home: HomeView, bed: Bed, end: BedEnd): Entity | undefined {
  const motors = partsOf(home, bed).filter((part) => endMovedBy(bed, part.entity_id) === end)
  return motors.find(canSeek) ?? motors.find(canStop) ?? motors[0]
}

function endMovedBy(bed: Bed, entityId: string): BedEnd | undefined {
  const roles = [...bed.parts.values()]
  const role = bed.parts.get(entityId)
  return BED_ENDS.find(
    (end) => role && role === SECTIONS[end].find((section) => roles.includes(section))
  )
}

function readPart(entity: Entity, entry?: Entry) {
  if (entry?.hidden || !/^(cover|number|button)\./.test(entity.entity_id)) return undefined
  const appliance = entry?.appliance
  const fullName = nameOf(entity)
  const mentions = meaningsIn([fullName, appliance?.description, entry?.integration].join(' '))
  if (!mentions.has('bed')) return undefined

  const owner = appliance?.name || fullName.split(' ').filter(namesTheBed).join(' ')
  const ownerWords = wordsOf(`${owner} ${appliance?.description ?? ''}`).filter(namesTheBed)
  for (const label of [...(entry?.labels ?? []), fullName]) {
    const words = wordsOf(label).filter((word) => !ownerWords.includes(word))
    const role = roleOf(entity, words)
    if (!role) continue
    const side = words.find((word) => NAME_WORDS.get(word) === 'side')
    const key = appliance?.id ?? wordsOf(owner).join('_')
    return side
      ? { role, endpointId: `bed.${key}_${side}`, name: `${owner} (${side})` }
      : { role, endpointId: `bed.${key}`, name: owner }
  }
}

function namesTheBed(word: string) {
  return [...meaningsIn(word)].every((meaning) => !meaning || meaning === 'bed')
}

/** Any other word rules a part out, as in "Head massage" or "Head and feet". */
function roleOf(entity: Entity, words: string[]): Role | undefined {
  const meanings = words.map((word) => NAME_WORDS.get(word))
  const [first, ...others] = meanings.filter((meaning) => !NO_ROLE.includes(meaning ?? ''))
  const role = ROLES.find((each) => each === first)
  const domain = domainOf(entity.entity_id)
  if (!role || others.length > 0 || (role === 'stop') !== (domain === 'button')) return undefined

  const { device_class = '', unit_of_measurement = '' } = entity.attributes
  if (['garage', 'gate', 'door', 'restart', 'update'].includes(device_class)) return undefined
  const isPosition = meanings.includes('position') || /^[°%]$/.test(unit_of_measurement)
  return domain !== 'number' || isPosition ? role : undefined
}
