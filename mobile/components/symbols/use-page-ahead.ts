import { Image } from 'expo-image'
import { Platform } from 'react-native'
import { composerStore } from '@/lib/stores/composer'
import { pictureStore } from '@/lib/stores/pictures'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import type { Move } from '@/lib/symbols/keyboard'
import type { Tile } from '@/lib/symbols/tile'
import { useApp } from '@/lib/use-app'

/** An `onHold` that gets the words and pictures of the next page ready, once the key looks pressed. */
export function usePageAhead(step: Move | Tile | undefined) {
  const app = useApp()

  function prepare(tiles: Tile[]) {
    const { peek } = pictureStore(app).getState()
    const addresses = tiles.flatMap(({ picture }) => (picture && peek(picture)) ?? [])
    // Android prefetches only from the web.
    if (addresses.length > 0 && Platform.OS !== 'android') void Image.prefetch(addresses, 'memory')
    tiles.forEach(composerStore(app).getState().composer.labelOf)
  }

  return (held: boolean) => {
    if (!held || !step) return
    requestAnimationFrame(() => prepare(symbolKeyboardStore(app).getState().tilesAfter(step)))
  }
}
