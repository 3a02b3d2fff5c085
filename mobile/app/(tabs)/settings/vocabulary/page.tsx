import { useLocalSearchParams } from 'expo-router'
import { PageScreen } from '@/components/vocabulary/page-screen'
import { WithVocabulary } from '@/components/vocabulary/with-vocabulary'
import { atStage } from '@/lib/symbols/stages'
import { useSetting } from '@/lib/use-app'

export default function PageRoute() {
  const { id, position } = useLocalSearchParams<{ id: string; position?: string }>()
  const [stage] = useSetting('wordStage')
  return (
    <WithVocabulary>
      {(vocabulary) => {
        const grid = atStage(vocabulary, stage).grids.get(id)
        return grid && <PageScreen grid={grid} position={Math.max(0, Number(position) || 0)} />
      }}
    </WithVocabulary>
  )
}
