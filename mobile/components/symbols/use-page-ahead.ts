import { Image } from 'expo-image'
import { Platform } from 'react-native'
import { composerStore } from '@/lib/stores/composer'
import { pictureStore } from '@/lib/stores/pictures'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import type { Move } from '@/lib/symbols/keyboard'
import type { Tile } from '@/lib/symbols/tile'
import { useApp } from '@/lib/use-app'

/** A `prepare` that gets ready the words and pictures to which a tile or key leads. */
export function usePageAhead(step: Move | Tile | 'open' | undefined) {
  const app = useApp()
  return () => {
    const tiles = step ? symbolKeyboardStore(app).getState().tilesAfter(step) : []
    const { peek, locate } = pictureStore(app).getState()
    Promise.all(tiles.map(({ picture }) => picture && (peek(picture) ?? locate(picture))))
      .then((addresses) => prefetch(addresses.filter((address) => address !== null)))
      .catch(app.log.catching('prefetch pictures'))
    tiles.forEach(composerStore(app).getState().composer.labelOf)
  }
}

/** Android can prefetch only from the web. */
function prefetch(addresses: string[]) {
  if (addresses.length > 0 && Platform.OS !== 'android') return Image.prefetch(addresses, 'memory')
}
