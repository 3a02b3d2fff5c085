import { router } from 'expo-router'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { MethodChoice } from '@/components/setup/method-choice'
import { CameraProblem } from '@/components/tracking/camera-banner'
import { Button } from '@/components/ui/button'
import { ACCESS_METHODS } from '@/lib/profile'
import { useSetting } from '@/lib/use-app'

const PAGES = {
  headGaze: 'head-gaze',
  switch: 'switch',
  touch: 'touch',
  swipe: 'touch',
  hover: 'hover',
}

export default function AccessSettings() {
  const { t } = useTranslation('settings')
  const [current] = useSetting('accessMethod')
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
      {ACCESS_METHODS.map((method) => (
        <MethodChoice key={method} method={method} />
      ))}
    </SettingsPage>
  )
}
