import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useColour } from './use-look'

export function Spinner({ large }: { large?: boolean }) {
  const { t } = useTranslation('assistant')
  return (
    <ActivityIndicator
      aria-label={t('pending')}
      color={useColour('accent')}
      size={large ? 'large' : 'small'}
    />
  )
}
