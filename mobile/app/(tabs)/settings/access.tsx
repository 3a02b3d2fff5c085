import { router } from 'expo-router'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { METHOD_CHOICES, MethodChoice, useChosenMethod } from '@/components/setup/method-choice'
import { CameraProblem } from '@/components/tracking/camera-banner'
import { Button } from '@/components/ui/button'

const PAGES = {
  headGaze: 'head-gaze',
  eyes: 'eyes',
  switch: 'switch',
  touch: 'touch',
  swipe: 'touch',
  hover: 'hover',
}

export default function AccessSettings() {
  const { t } = useTranslation('settings')
  const current = useChosenMethod()
  return (
    <SettingsPage
      title={t('topics.access.title')}
      actions={
        <Button
          label={t('adjust')}
          icon={SlidersHorizontal}
          className="flex-1"
          onSelect={() => router.navigate(`/settings/${PAGES[current]}`)}
        />
      }>
      <CameraProblem />
      {METHOD_CHOICES.map((method) => (
        <MethodChoice key={method} method={method} />
      ))}
    </SettingsPage>
  )
}
