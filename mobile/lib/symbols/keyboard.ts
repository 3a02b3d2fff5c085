import { isSimple, shows } from '@/lib/controls'
import type { Profile } from '@/lib/profile'
import { FIRST_WORDS_PAGE_ID } from './first-words'
import { divideGrid, openScreen, setAsideShortcuts } from './grid'
import { rootOfImport } from './imported-ids'
import type { Area, SymbolSize } from './screens'
import { shortcutTiles } from './shortcuts'
import { atStage } from './stages'
import { START_PAGE_ID, TOPICS_PAGE_ID } from './starter/ids'
import type { Tile } from './tile'
import type { Vocabulary } from './vocabulary'

export const MOVES = ['start', 'topics', 'back', 'next'] as const
const GRID_KEYS = [...MOVES, 'delete', 'forms', 'find'] as const

export type Move = (typeof MOVES)[number]
export type GridKey = (typeof GRID_KEYS)[number]

/** The pages that led to the one on view, each at the screen on which it was left. */
export type Trail = { pageId: string; screen: number }[]

/** The symbol keyboard as one user has it on one device. */
export type Keyboard = {
  vocabulary: Vocabulary
  homeId: string
  area: Area
  size: SymbolSize
  keys: GridKey[]
  /** Tiles that are in view on every page, and open a topic as if from the first. */
  shortcuts: (Tile | null)[]
}

export type KeyboardView = ReturnType<typeof viewAt>

export function keyboardFor(vocabulary: Vocabulary, profile: Profile, area: Area): Keyboard {
  const staged = atStage(vocabulary, profile.wordStage)
  const hasShortcuts =
    !isSimple(profile) && profile.symbolSize !== 'large' && shows(profile, 'topics')
  const hasLongRows = profile.longRows && profile.symbolSize === 'medium'
  const shortcuts = hasShortcuts ? shortcutTiles(staged) : []
  return {
    vocabulary: staged,
    homeId: homePageId(vocabulary, profile),
    area,
    size: profile.simpleTiles || (hasLongRows ? 'mediumInLongRows' : profile.symbolSize),
    keys: GRID_KEYS.filter(
      (key) => key === 'back' || (shows(profile, key) && (key !== 'forms' || profile.grammar))
    ),
    shortcuts: shortcuts.map((tile) => tile && { ...tile, id: `shortcut:${tile.id}` }),
  }
}

export function isSameKeyboard(one: Keyboard, other: Keyboard) {
  const parts = ['vocabulary', 'homeId', 'area', 'size'] as const
  return parts.every((part) => one[part] === other[part]) && one.keys.join() === other.keys.join()
}

/** The simple screen has a first page of its own, unless a supporter has chosen another. */
export function homePageId({ startId }: Vocabulary, profile: Profile) {
  return isSimple(profile) && startId === START_PAGE_ID ? FIRST_WORDS_PAGE_ID : startId
}

/** The trail without pages that have gone. It starts afresh when the first page is another. */
export function mendTrail({ vocabulary, homeId }: Keyboard, trail: Trail): Trail {
  if (trail.at(0)?.pageId !== homeId) return [{ pageId: homeId, screen: 0 }]
  return trail.filter(({ pageId }) => vocabulary.grids.has(pageId))
}

export function viewAt(keyboard: Keyboard, trail: Trail) {
  const { vocabulary, area, size, keys: allKeys } = keyboard
  const { pageId, screen } = trail[trail.length - 1]
  const grid = vocabulary.grids.get(pageId)!
  const turns = allKeys.includes('next')
  // On the first page, a lone Back key would have nothing to do.
  const keys = allKeys.length === 1 && trail.length === 1 ? [] : allKeys
  const strip = setAsideShortcuts(area, keyboard.shortcuts.length)
  const shortcuts = strip && { ...strip, tiles: keyboard.shortcuts }
  const frame = divideGrid(strip?.rest ?? area, size, keys.length, area)
  const whole = strip ? divideGrid(area, size, keys.length).tiles : frame.tiles
  const open = openScreen(grid, frame.tiles, size, turns ? screen : 0, whole)
  const idle: Partial<Record<GridKey, boolean>> = {
    back: trail.length === 1 && open.index === 0,
    next: open.count === 1,
  }
  return { ...open, count: turns ? open.count : 1, page: grid.page, frame, keys, idle, shortcuts }
}

/** Back undoes one move: to the screen before this one, or else to where the last page was left. */
export function follow(keyboard: Keyboard, trail: Trail, step: Move | Tile): Trail {
  const home = [{ pageId: keyboard.homeId, screen: 0 }]
  if (step === 'start') return home
  if (step === 'topics') return openPage(home, TOPICS_PAGE_ID)
  if (typeof step !== 'string') {
    const pageId = pageOpenedBy(keyboard, step)
    return pageId ? openPage(keyboard.shortcuts.includes(step) ? home : trail, pageId) : trail
  }
  const { page, index, count } = viewAt(keyboard, trail)
  const earlier = trail.slice(0, -1)
  if (step === 'next') return [...earlier, { pageId: page.id, screen: (index + 1) % count }]
  if (index > 0) return [...earlier, { pageId: page.id, screen: index - 1 }]
  return earlier.length > 0 ? earlier : home
}

export function pageOpenedBy({ vocabulary: { grids }, homeId }: Keyboard, tile: Tile) {
  if (tile.opensPageId && grids.has(tile.opensPageId)) return tile.opensPageId
  if (tile.action !== 'home') return null
  const root = rootOfImport(tile.pageId)
  return root && grids.has(root) ? root : homeId
}

/** A page that was passed on the way here closes the loop, so Back never goes round in circles. */
function openPage(trail: Trail, pageId: string): Trail {
  const passed = trail.findIndex((stop) => stop.pageId === pageId)
  return [...(passed < 0 ? trail : trail.slice(0, passed)), { pageId, screen: 0 }]
}
