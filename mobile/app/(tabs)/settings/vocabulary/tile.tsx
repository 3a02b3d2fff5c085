import { useLocalSearchParams } from 'expo-router'
import { TileScreen } from '@/components/vocabulary/tile-screen'
import { WithVocabulary } from '@/components/vocabulary/with-vocabulary'
import { allTiles } from '@/lib/symbols/vocabulary'

export default function TileRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <WithVocabulary>
      {(vocabulary) => {
        const tile = allTiles(vocabulary).find((each) => each.id === id)
        return tile && <TileScreen tile={tile} />
      }}
    </WithVocabulary>
  )
}
