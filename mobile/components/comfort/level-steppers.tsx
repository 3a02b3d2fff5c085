import { useTranslation } from 'react-i18next'
import { SettingStepper } from '@/components/settings/profile-controls'
import { speechStore } from '@/lib/stores/speech'
import { useActions } from '@/lib/use-app'

export function VolumeStepper() {
  const { t } = useTranslation('comfort')
  const { announce } = useActions(speechStore)
  const wording = t('volume', { returnObjects: true })
  return <SettingStepper setting="volume" unit="percent" {...wording} onChanged={announce} />
}

export function BrightnessStepper() {
  const { t } = useTranslation('comfort')
  const wording = t('brightness', { returnObjects: true })
  return <SettingStepper setting="brightness" unit="percent" {...wording} />
}
