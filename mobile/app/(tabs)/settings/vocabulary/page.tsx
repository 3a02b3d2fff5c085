import { useLocalSearchParams } from 'expo-router'
import { PageScreen } from '@/components/vocabulary/page-screen'
import { WithVocabulary } from '@/components/vocabulary/with-vocabulary'

export default function PageRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <WithVocabulary>
      {({ boards }) => {
        const board = boards.get(id)
        return board && <PageScreen board={board} />
      }}
    </WithVocabulary>
  )
}
