import { useState } from 'react'
import { messageStore } from '@/lib/stores/message'
import { speechStore } from '@/lib/stores/speech'
import { symbolStore } from '@/lib/stores/symbols'
import { illustrate } from '@/lib/symbols/illustrate'
import { rootOfImport } from '@/lib/symbols/imported-ids'
import { TOPICS_PAGE_ID } from '@/lib/symbols/starter/ids'
import type { Tile, TileAction } from '@/lib/symbols/tile'
import { useActions, useApp, useAppStore, useSetting } from '@/lib/use-app'

export function useSymbolGrid() {
  const app = useApp()
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const { edit, speak } = useActions(messageStore)
  const { announce, say } = useActions(speechStore)
  const [sayEachSymbol] = useSetting('sayEachSymbol')
  const [{ trail, turns }, setPlace] = useState({ trail: [] as string[], turns: 0 })

  const { grids, startId } = vocabulary
  const opened = [startId, ...trail.filter((id) => grids.has(id))]
  const follow = (next: string[]) => setPlace({ trail: next, turns: 0 })

  /** A page that was passed on the way here closes the loop, so Back never goes round in circles. */
  function open(pageId: string) {
    const passed = opened.indexOf(pageId)
    follow(passed < 0 ? [...opened.slice(1), pageId] : opened.slice(1, passed + 1))
  }

  function addWords(tile: Tile) {
    edit({ type: 'words', text: tile.spokenText, tileId: tile.id })
    if (sayEachSymbol) announce(tile.spokenText)
  }

  function deleteLast() {
    const last = illustrate(messageStore(app).getState().message, vocabulary).at(-1)
    edit({ type: 'deleteFrom', index: last?.start ?? 0 })
  }

  const actions: Record<TileAction, (tile: Tile) => void> = {
    spell: ({ spokenText }) => edit({ type: 'type', text: spokenText }),
    say: ({ spokenText, label }) => say(spokenText || label),
    backspace() {
      if (messageStore(app).getState().message.text.endsWith(' ')) deleteLast()
      else edit({ type: 'backspace' })
    },
    clear: () => edit({ type: 'clear' }),
    speak: () => speak(),
    home({ pageId }) {
      const root = rootOfImport(pageId)
      open(root && grids.has(root) ? root : startId)
    },
  }

  return {
    grid: grids.get(opened[opened.length - 1])!,
    turns,
    /** Neither the Start key nor the Topics key leads back to the page before this one. */
    isDeep: opened.length > 2 && opened[opened.length - 2] !== TOPICS_PAGE_ID,
    toStart: () => follow([]),
    toTopics: () => follow([TOPICS_PAGE_ID]),
    back: () => follow(opened.slice(1, -1)),
    turn: () => setPlace({ trail, turns: turns + 1 }),
    deleteLast,
    select(tile: Tile) {
      if (tile.action) actions[tile.action](tile)
      else if (tile.spokenText) addWords(tile)
      if (tile.opensPageId && grids.has(tile.opensPageId)) open(tile.opensPageId)
    },
  }
}
