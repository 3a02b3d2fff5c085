import type { LucideIcon } from 'lucide-react-native'
import type { Edit, Message } from '@/lib/message/message'
import type { PlacedWord } from '@/lib/message/words'
import type { Picture } from '@/lib/symbols/picture'
import type { Point } from '@/lib/utils/point'
import { centreOf, type Rect, sameRect } from './geometry'

export const LOCKOUT_MS = 500
/** The shortest dwell on a `deliberate` target. */
export const DELIBERATE_DWELL_MS = 2000

/** The meaning of Backspace. */
export const ERASING = '<erase>'

export const SCAN_ORDER = {
  notice: 0,
  suggestions: 1,
  content: 2,
  actions: 3,
  replies: 4,
  switcher: 5,
  tabs: 6,
  header: 7,
  /** What comes and goes while the user writes. Here it puts no other row later. */
  last: 8,
} as const

export type ScanGroup = {
  id: string
  order: number
  /** Scanned as one row, however its targets wrap. */
  oneRow?: boolean
  /** Each target is a step of its own, so that one press selects it. */
  oneByOne?: boolean
  /** What a spoken cue calls its row. */
  name?: string
}

/** What is needed to draw a target again somewhere else, as the zones for the eyes do. */
export type TargetFace = {
  label: string
  /** Read out after the label. Unlike the label, it may change under a resting pointer. */
  detail?: string
  /** The state of a tab, radio or switch. */
  chosen?: boolean
  icon?: LucideIcon
  picture?: Picture | null
  emphasis?: 'primary' | 'alert'
}

export type TargetTraits = TargetFace & {
  /** It has a fixed place for the eyes. `calling` leads to the end of a Call, and `onward` to a next step. */
  shortcut?: 'call' | 'calling' | 'rest' | 'undo' | 'onward'
  /** It stops something that is moving, so for the eyes it takes over the zones. */
  emergency?: boolean
  /** It sends a request or a command, which the eyes must confirm. */
  sends?: boolean
  /** Selects again while the pointer stays, and stays lit for another press of a switch. */
  repeats?: boolean
  /** Selects again while a finger stays on it. */
  repeatsWhenHeld?: boolean
  /** A key of a keyboard, which a setting can make repeat under a resting pointer. */
  isKey?: boolean
  /** Its name in the scene's forecast. */
  meaning?: string
  /** The highlight goes straight to it when it appears. */
  urgent?: boolean
  /** Lies over other targets. */
  floating?: boolean
  /** A pointer that has left the screen still reaches it, along the edge. */
  catchesStrayPointer?: boolean
  /** A supporter's hold and slide reaches it even while the screen is a switch or takes swipes. */
  supporterHold?: boolean
  /** It deletes, changes the access method, or moves something in the room. No highlight starts on it. */
  risky?: boolean
  /** A pointer must rest on it for longer than an aimless look lasts. */
  deliberate?: boolean
  /** A supporter's key, which the communicator's touch filters leave alone. */
  plainTap?: boolean
  /** A surface where the place of a tap counts. No pointer, scan or swipe meets it. */
  touchArea?: boolean
}

export type SceneTarget = TargetTraits & { id: string; rect: Rect; group: ScanGroup }

export type Row = { key: string; targets: SceneTarget[] }

export type Size = { width: number; height: number }

/** The chance that the target with this meaning is the next one wanted, if that is known. */
export type Forecast = (meaning: string) => number | undefined

/** A place where the pointer stopped, or rounded a corner, while a word was traced. */
export type Turn = {
  /** How likely each key nearby is to have been its aim, by the key's meaning. */
  chances: Map<string, number>
  /** In fractions of the keyboard. */
  place: Point
  /** How long the pointer had rested before it came here. */
  pausedMs: number
  onLetters: boolean
}

export type Tracer = (turns: Turn[]) => void

/** Text that is being written with a letter keyboard. The eyes write in it in a way of their own. */
export type WritingPad = {
  message: Message
  edit(edit: Edit): void
  /** The doubtful words, and the corrections of the word in hand. */
  spelling?: { doubts: PlacedWord[]; corrections: string[] }
}

/** Everything that can be selected at one moment. */
export type Scene = Size & {
  targets: SceneTarget[]
  touchAreas: SceneTarget[]
  byId: Map<string, SceneTarget>
  rows: Row[]
  /** Areas where something hides the targets that do not float. */
  covers: Rect[]
  forecast?: Forecast
  pad?: WritingPad
  /** While there is one, the pointer passes through the letters and does not dwell on them. */
  tracer?: Tracer
}

/** What a machine gives back for each event. */
export type Step<State> = { state: State; selected?: string }

export function buildScene(size: Size, all: SceneTarget[], covers: Rect[] = []): Scene {
  const targets = all.filter(({ touchArea }) => !touchArea)
  return {
    width: size.width,
    height: size.height,
    targets,
    touchAreas: all.filter(({ touchArea }) => touchArea),
    byId: new Map(all.map((target) => [target.id, target])),
    rows: scanRows(targets),
    covers,
  }
}

export const EMPTY_SCENE = buildScene({ width: 0, height: 0 }, [])

export function cannotWait(target: TargetTraits | undefined) {
  return target?.shortcut === 'call' || Boolean(target?.emergency)
}

export function isTraced({ tracer }: Scene, target: TargetTraits | undefined) {
  return Boolean(tracer && target?.isKey && /^[a-z']$/.test(target.meaning ?? ''))
}

/** Whether the scene holds this target, in the same place and with the same meaning. */
export function holdsUnchanged(scene: Scene, target: SceneTarget) {
  const twin = scene.byId.get(target.id)
  return twin !== undefined && twin.label === target.label && sameRect(twin.rect, target.rect)
}

/** The targets as the eye reads them: lines from the top, each from the left. */
export function linesOf(targets: SceneTarget[]): SceneTarget[][] {
  const lines: SceneTarget[][] = []
  for (const target of [...targets].sort((a, b) => centreOf(a.rect).y - centreOf(b.rect).y)) {
    const line = lines[lines.length - 1]
    if (line && sitLevel(line[0].rect, target.rect)) line.push(target)
    else lines.push([target])
  }
  return lines.map((line) => line.sort((a, b) => a.rect.x - b.rect.x))
}

export function sitLevel(a: Rect, b: Rect) {
  return Math.abs(centreOf(a).y - centreOf(b).y) < Math.min(a.height, b.height) / 2
}

function scanRows(targets: SceneTarget[]): Row[] {
  const groups = new Map(targets.map(({ group }) => [group.id, group]))
  return [...groups.values()]
    .flatMap((group) => {
      const lines = linesOf(targets.filter((target) => target.group.id === group.id))
      const all = lines.flat()
      const rows = group.oneByOne ? all.map((target) => [target]) : group.oneRow ? [all] : lines
      return rows.map((line, index) => ({
        key: `${group.id}/${index}`,
        targets: line,
      }))
    })
    .sort(
      ({ targets: [a] }, { targets: [b] }) =>
        a.group.order - b.group.order || a.rect.y - b.rect.y || a.rect.x - b.rect.x
    )
}
