import { shallow } from 'zustand/vanilla/shallow'
import { shows } from '@/lib/controls'
import { defineStore } from '@/lib/runtime/app'
import { createWordFinder } from '@/lib/symbols/find-word'
import { illustrate } from '@/lib/symbols/illustrate'
import {
  follow,
  isSameKeyboard,
  type Keyboard,
  keyboardFor,
  type KeyboardView,
  mendTrail,
  type Move,
  pageOpenedBy,
  type Trail,
  viewAt,
} from '@/lib/symbols/keyboard'
import { type Route, routeTo, tilesInReach } from '@/lib/symbols/route'
import type { Area } from '@/lib/symbols/screens'
import type { Tile, TileAction } from '@/lib/symbols/tile'
import { verbFormsOf } from '@/lib/symbols/tile-words'
import { isUrgent } from '@/lib/symbols/urgent'
import { allTiles } from '@/lib/symbols/vocabulary'
import { composerStore } from './composer'
import { messageStore } from './message'
import { profileStore } from './profile'
import { speechStore } from './speech'
import { symbolStore } from './symbols'

/** `hidden`: a tile says exactly this, but nothing on show leads to it. */
export type WordSearch = (query: string) => { tiles: Tile[]; hidden: boolean }

type SymbolKeyboardState = {
  /** Null until the keyboard has a size, and the user's edits are read. */
  view: KeyboardView | null
  /** What is left of the way to the word that is being found. */
  route: Route
  resize(area: Area): void
  move(move: Move): void
  select(tile: Tile): void
  /** The tiles that a move, a tile or opening the keyboard would bring into view. */
  tilesAfter(step: Move | Tile | 'open'): Tile[]
  /** Says a word that has just been added, if it is urgent or the user hears each one. */
  echo(words: string, tile?: Tile): void
  deleteLast(): void
  openSearch(): WordSearch
  showWayTo(tile: Tile | null): void
}

/** A phone's, as a guess before the keyboard has been drawn. */
const LIKELY_AREA = { width: 370, height: 440 }

export const symbolKeyboardStore = defineStore<SymbolKeyboardState>((app) => (set, get) => {
  const symbols = symbolStore(app)
  const profile = () => profileStore(app).getState().profile
  const message = () => messageStore(app).getState().message
  const composer = () => composerStore(app).getState().composer
  const { edit, speak } = messageStore(app).getState()
  const { announce, say } = speechStore(app).getState()
  let area: Area = { width: 0, height: 0 }
  let keyboard: Keyboard = keyboardFor(symbols.getState().vocabulary, profile(), area)
  let trail = mendTrail(keyboard, [])
  let soughtId: string | undefined
  /** Where a tile was that turned the page and is still being said. A press there is a slow second one. */
  let stillSaidAt: number | undefined

  function goTo(next: Trail) {
    trail = mendTrail(keyboard, next)
    // Worked out afresh each time, so that a wrong selection only changes the way.
    const route = soughtId ? routeTo(keyboard, trail, soughtId) : undefined
    if (!route) soughtId = undefined
    set({ view: viewAt(keyboard, trail), route: route ?? [] })
  }

  function layOut() {
    const { vocabulary, status } = symbols.getState()
    // Until the user's edits are read, a tile that they hid or moved would show in its old place.
    if (area.width === 0 || status === 'loading') return
    const next = keyboardFor(vocabulary, profile(), area)
    if (get().view && isSameKeyboard(keyboard, next)) return
    keyboard = next
    goTo(trail)
  }

  function addWords(tile: Tile) {
    const hasSpeakKey = shows(profile(), 'speak')
    // Otherwise "I want", left by Back or a restart, would be said in front of the next "no".
    if (!hasSpeakKey && trail.length === 1) edit({ type: 'finish' })
    const { edit: addition, says } = composer().add(tile)
    edit(addition)
    if (hasSpeakKey) return get().echo(says, tile)
    if (pageOpenedBy(keyboard, tile)) return announce(says)
    speak()
    trail = follow(keyboard, trail, 'start')
  }

  const actions: Record<TileAction, (tile: Tile) => void> = {
    spell: ({ spokenText }) => edit({ type: 'type', text: spokenText }),
    say: ({ spokenText, label }) => say(spokenText || label),
    backspace: () =>
      message().text.endsWith(' ', message().caret)
        ? get().deleteLast()
        : edit({ type: 'backspace' }),
    clear: () => edit({ type: 'clear' }),
    speak: () => speak(),
    home() {},
  }

  speechStore(app).subscribe(({ speaking }) => {
    if (!speaking) stillSaidAt = undefined
  })
  symbols.subscribe(layOut)
  profileStore(app).subscribe(layOut)

  return {
    view: null,
    route: [],
    resize(next) {
      if (!shallow(next, area)) area = next
      layOut()
    },
    move(move) {
      const next = follow(keyboard, trail, move)
      const leavesSentence = move !== 'next' && (move !== 'back' || next.length === 1)
      if (leavesSentence && !shows(profile(), 'speak')) edit({ type: 'finish' })
      goTo(next)
    },
    select(tile) {
      if (tile.position === stillSaidAt) return
      const from = trail
      if (tile.action) actions[tile.action](tile)
      else if (tile.spokenText) addWords(tile)
      const next = follow(keyboard, trail, tile)
      const isSaidAtOnce = !shows(profile(), 'speak') && speechStore(app).getState().speaking
      if (next !== from && tile.spokenText && isSaidAtOnce) stillSaidAt = tile.position
      const isFound = tile.id === soughtId
      if (isFound) soughtId = undefined
      if (isFound || next !== from) goTo(next)
    },
    tilesAfter(step) {
      const next = step === 'open' ? trail : follow(keyboard, trail, step)
      if (step !== 'open' && next === trail) return []
      const { rows } = viewAt(get().view ? keyboard : { ...keyboard, area: LIKELY_AREA }, next)
      return rows.flat().filter((tile) => tile !== null)
    },
    echo(words, tile) {
      if (profile().sayEachSymbol || (tile && isUrgent(tile))) announce(words)
    },
    deleteLast() {
      const removal = composer().removeLast()
      if (removal) return edit(removal)
      const starts = illustrate(message(), symbols.getState().vocabulary).map(({ start }) => start)
      const { caret } = message()
      edit({
        type: 'deleteFrom',
        index: starts.findLast((start) => start < caret) ?? 0,
        until: starts.find((start) => start >= caret),
      })
    },
    openSearch() {
      const inReach = new Set(tilesInReach(keyboard, trail))
      const others = allTiles(keyboard.vocabulary).filter((tile) => !inReach.has(tile))
      const find = createWordFinder([...inReach], (tile) => verbFormsOf(tile, profile()))
      const findOther = createWordFinder(others)
      return (query) => {
        const found = find(query)
        const hidden = !found.at(0)?.exact && findOther(query).at(0)?.exact === true
        return { tiles: found.map(({ tile }) => tile), hidden }
      }
    },
    showWayTo(tile) {
      soughtId = tile?.id
      goTo(trail)
    },
  }
})
