import { useTranslation } from 'react-i18next'
import { SELECT_GESTURES } from '@/lib/profile'
import { SettingChips } from './profile-controls'

export function GestureChips() {
  const { t } = useTranslation('tracking')
  return (
    <SettingChips
      setting="selectGesture"
      label={t('selectWith')}
      options={SELECT_GESTURES.map((value) => ({
        value,
        label: t(`gestures.${value}`),
        risky: true,
      }))}
    />
  )
}
