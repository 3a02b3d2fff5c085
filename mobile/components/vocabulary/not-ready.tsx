import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { EmptyState } from '@/components/ui/empty-state'
import { Row } from '@/components/ui/row'

type NotReadyProps = { title: string; status: 'loading' | 'ready' | 'unreadable'; reload(): void }

/** Nothing is edited before it is read, or a save could overwrite what the user changed earlier. */
export function NotReady({ title, status, reload }: NotReadyProps) {
  const { t } = useTranslation()
  return (
    <Screen title={title}>
      <View className="flex-1">
        {status === 'unreadable' && (
          <EmptyState
            icon={TriangleAlert}
            title={t('crashed.title')}
            text={t('storageFailed')}
            action={{ label: t('tryAgain'), onSelect: reload }}
          />
        )}
      </View>
      <Row>
        <BackButton />
      </Row>
    </Screen>
  )
}
