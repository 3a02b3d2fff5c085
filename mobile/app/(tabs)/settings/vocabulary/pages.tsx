import { PagesScreen } from '@/components/vocabulary/pages-screen'
import { WithVocabulary } from '@/components/vocabulary/with-vocabulary'

export default function PagesRoute() {
  return <WithVocabulary>{() => <PagesScreen />}</WithVocabulary>
}
