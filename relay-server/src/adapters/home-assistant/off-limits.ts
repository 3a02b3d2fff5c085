import { foldText } from '@glancewell/core/text'
import { domainOf, membersOf, nameOf, type Entity } from './entity'
import type { HomeView } from './mirror'
import { meaningsIn } from './names'
import type { Entry } from './registry'

const GUARDED_DOMAINS = ['lock', 'alarm_control_panel', 'siren', 'valve']
const BED_SECTIONS = ['back', 'head', 'legs', 'feet'] as const
const BLIND_CLASSES = ['awning', 'blind', 'curtain', 'shade', 'shutter']

// German joins its words, so its own are looked for inside others.
const BLIND_WORDS =
  /\b(blind|curtain|drape|shade|persiana|cortina|estor|volet|rideau|store)(s|es|x)?\b|rollo|roll+ad|jalousie|vorhang|gardine|raffstore/
const GARAGE_WORDS = /gara[gj]e|cochera|\b(gate|porton|portail|(roll|hof|garten)?tor)s?\b/

/** A switch may power anything and a cover may move anything, so each member of a group counts. */
export function isOffLimits(home: HomeView, entity: Entity, seen = new Set<string>()): boolean {
  const { entity_id } = entity
  const entry = home.registry.get(entity_id)
  const domain = domainOf(entity_id)
  // No script is exposed by default, and the supporter's tick decides instead.
  if (entry?.hidden || (entry?.exposed === false && domain !== 'script')) return true
  if (isRisky(entity, entry)) return true
  if (domain === 'scene') return membersOf(entity).some((id) => barsScene(home, id))
  if ((domain !== 'switch' && domain !== 'cover') || seen.has(entity_id)) return false
  seen.add(entity_id)
  return membersOf(entity)
    .map((id) => home.entities.get(id))
    .some((member) => !member || isOffLimits(home, member, seen))
}

/** A scene may set a hidden lamp, but nothing that could hurt or let someone in. */
function barsScene(home: HomeView, memberId: string) {
  const domain = domainOf(memberId)
  const member = home.entities.get(memberId)
  const entry = home.registry.get(memberId)
  if (domain === 'switch' || domain === 'cover') return !member || isOffLimits(home, member)
  const movesBed = /^(number|button|select)$/.test(domain) && isOfBed(memberId, entry)
  return movesBed || GUARDED_DOMAINS.includes(domain)
}

function isRisky(entity: Entity, entry?: Entry) {
  const domain = domainOf(entity.entity_id)
  if (domain === 'switch') return isRiskySwitch(entity, entry)
  if (domain === 'cover') return !isBlind(entity, entry)
  return (domain === 'script' || domain === 'scene') && isRiskyRoutine(entity)
}

/** A bare relay can open a garage or run a bed's motor without end. */
function isRiskySwitch(entity: Entity, entry?: Entry) {
  const domains = entry?.appliance?.domains
  if ([...GUARDED_DOMAINS, 'cover'].some((domain) => domains?.has(domain))) return true
  return !meaningsIn(nameOf(entity)).has('lamp') && isNamedForRisk(entity)
}

/** Only an administrator may read what a script does, so its name has to tell. */
function isRiskyRoutine(entity: Entity) {
  return entity.entity_id.startsWith('script.glancewell_') || isNamedForRisk(entity)
}

function isNamedForRisk(entity: Entity) {
  const name = meaningsIn(nameOf(entity))
  const namesBed = name.has('bed') || BED_SECTIONS.some((section) => name.has(section))
  return name.has('barrier') || (name.has('direction') && namesBed)
}

/** A motor relay calls itself a shutter whatever it is wired to, so the class is not enough. */
function isBlind(cover: Entity, entry?: Entry) {
  const { device_class } = cover.attributes
  const name = nameOf(cover)
  const names = `${name} ${entry?.appliance?.description ?? ''}`
  if (device_class && !BLIND_CLASSES.includes(device_class)) return false
  if (GARAGE_WORDS.test(foldText(`${names} ${entry?.room ?? ''}`))) return false

  const meanings = meaningsIn(names)
  const namesSection = BED_SECTIONS.some((section) => meanings.has(section))
  const ofBed = isOfBed(name, entry)
  if (BLIND_WORDS.test(foldText(name))) return !(ofBed && namesSection)
  return Boolean(device_class) && !ofBed && !namesSection && !meanings.has('barrier')
}

function isOfBed(name: string, entry?: Entry) {
  return meaningsIn([name, entry?.appliance?.description, entry?.integration].join(' ')).has('bed')
}
