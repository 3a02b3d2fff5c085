import { useLocalSearchParams } from 'expo-router'
import { TileScreen } from '@/components/vocabulary/tile-screen'
import { WithVocabulary } from '@/components/vocabulary/with-vocabulary'
import { symbolStore } from '@/lib/stores/symbols'
import { useAppStore } from '@/lib/use-app'

export default function TileRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const tile = useAppStore(symbolStore, ({ library }) => library.tile(id))
  return (
    <WithVocabulary>
      {({ grids }) =>
        tile &&
        grids.get(tile.pageId)?.cells.get(tile.position)?.id === id && <TileScreen tile={tile} />
      }
    </WithVocabulary>
  )
}
