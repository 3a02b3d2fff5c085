import { SCAN_ORDER, type Scene, type SceneTarget } from '@/lib/access/scene'
import type { Choice, Page } from './choice'
import { groupOf, splitEvenly } from './deal'

/** Lines of targets, as the eye reads them. */
type Block = SceneTarget[][]

const { notice, suggestions, content, actions, switcher, tabs, header } = SCAN_ORDER
const ONLY_MOVES_ABOUT: number[] = [suggestions, switcher, tabs]

export function choiceOf(target: SceneTarget): Choice {
  const { id, label, detail, chosen, icon, picture, emphasis } = target
  return {
    ...{ label, detail, chosen, icon, picture, emphasis },
    key: `${id} ${label}`,
    kind: [...label].length === 1 && !picture && !icon ? 'letters' : undefined,
    effect: { type: 'select', target },
    weight: weightOf(target),
    // A screen's own keys are often chosen in a row. Any other target leads back to writing.
    sets: { pastEmergency: false, ...(target.group.order !== content && { surface: 'writing' }) },
  }
}

/** The parts of a scene that have places of their own in the menu. */
export function partsOf(scene: Scene) {
  const all = scene.rows.flatMap(({ targets }) => targets)
  const withShortcut = (name: SceneTarget['shortcut']) =>
    all.find(({ shortcut }) => shortcut === name)
  const inOrder = (...orders: number[]) => all.filter(({ group }) => orders.includes(group.order))
  return {
    all,
    call: withShortcut('call'),
    calling: withShortcut('calling'),
    onward: withShortcut('onward'),
    rest: withShortcut('rest'),
    undo: withShortcut('undo'),
    emergency: all.find(({ emergency }) => emergency),
    main: inOrder(actions).find(({ emphasis }) => emphasis === 'primary'),
    otherActions: inOrder(actions).filter(({ emphasis, shortcut }) => !emphasis && !shortcut),
    tabs: inOrder(tabs),
    /** What comes and goes, and would move everything else if it were dealt with it. */
    passing: inOrder(notice, header).filter(({ shortcut }) => !shortcut),
  }
}

/**
 * Deals a screen's own targets. Its content has all the zones but one, and whatever surrounds the
 * content shares the last, so neither moves when the other changes. The way on to a next step has
 * the last to itself.
 */
export function dealScreen(scene: Scene, room: number): Page {
  const { onward } = partsOf(scene)
  const blocks = new Map<string, Block>()
  for (const row of scene.rows) {
    const { id, order } = row.targets[0].group
    const targets = row.targets.filter((target) => target !== onward)
    if (targets.length > 0 && order !== notice && order !== tabs && order !== header) {
      blocks.set(id, [...(blocks.get(id) ?? []), targets])
    }
  }
  const all = [...blocks.values()]
  if (onward) {
    const page = dealBlocks(all, room - 1, room)
    page[room - 1] = choiceOf(onward)
    return page
  }
  const inside = all.filter(([[first]]) => first.group.order === content)
  const around = all.filter((block) => !inside.includes(block))
  if (around.length === 0 || sizeOf(inside) < room - 1) return dealBlocks(all, room, room)
  return [...dealBlocks(inside, room - 1, room), ...dealBlocks(around, 1, room)]
}

function dealBlocks(blocks: Block[], zones: number, room: number): Page {
  return divide(blocks, zones, room).map((part) =>
    groupOf(part.flat(2).map(choiceOf), () => dealBlocks(part, room, room))
  )
}

/** Cuts between blocks, or else between lines, wherever that takes no more steps than any cut. */
function divide(blocks: Block[], zones: number, room: number): Block[][] {
  const kept = (targets: SceneTarget[]) =>
    blocks
      .map((block) => block.map((line) => line.filter((target) => targets.includes(target))))
      .map((block) => block.filter((line) => line.length > 0))
      .filter((block) => block.length > 0)
  const [byBlock, byLine, anywhere] = [blocks, blocks.flat(), blocks.flat(2)].map((units) =>
    splitEvenly<Block | SceneTarget[] | SceneTarget>(units, zones).map((part) => part.flat(2))
  )
  const stepsFor = (parts: SceneTarget[][]) =>
    Math.max(...parts.map(({ length }) => Math.ceil(Math.log(length) / Math.log(room) - 1e-9)))
  const isAsGood = (parts: SceneTarget[][]) =>
    parts.length === anywhere.length && stepsFor(parts) <= stepsFor(anywhere)
  return ([byBlock, byLine].find(isAsGood) ?? anywhere).map(kept)
}

function sizeOf(blocks: Block[]) {
  return blocks.flat(2).length
}

function weightOf({
  emergency,
  sends,
  risky,
  shortcut,
  isKey,
  group,
}: SceneTarget): Choice['weight'] {
  if (emergency) return 'emergency'
  if (sends || risky) return 'sends'
  if (shortcut) return 'near'
  return isKey || ONLY_MOVES_ABOUT.includes(group.order) ? undefined : 'acts'
}
