import { Image } from 'expo-image'
import { Platform } from 'react-native'
import { composerStore } from '@/lib/stores/composer'
import { pictureStore } from '@/lib/stores/pictures'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import type { Move } from '@/lib/symbols/keyboard'
import type { Tile } from '@/lib/symbols/tile'
import { useApp } from '@/lib/use-app'

/** A `prepare` that gets ready the words and pictures to which a tile or key leads. */
export function usePageAhead(step: Move | Tile | undefined) {
  const app = useApp()
  return () => {
    const tiles = step ? symbolKeyboardStore(app).getState().tilesAfter(step) : []
    const { peek } = pictureStore(app).getState()
    const addresses = tiles.flatMap(({ picture }) => (picture && peek(picture)) ?? [])
    // Android prefetches only from the web.
    if (addresses.length > 0 && Platform.OS !== 'android') void Image.prefetch(addresses, 'memory')
    tiles.forEach(composerStore(app).getState().composer.labelOf)
  }
}
