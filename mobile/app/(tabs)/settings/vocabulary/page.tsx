import { useLocalSearchParams } from 'expo-router'
import { PageScreen } from '@/components/vocabulary/page-screen'
import { WithVocabulary } from '@/components/vocabulary/with-vocabulary'

export default function PageRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <WithVocabulary>
      {({ grids }) => {
        const grid = grids.get(id)
        return grid && <PageScreen grid={grid} />
      }}
    </WithVocabulary>
  )
}
