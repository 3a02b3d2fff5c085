import { router } from 'expo-router'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useTranslation } from 'react-i18next'
import { MethodGrid, useChosenMethod } from '@/components/setup/method-choice'
import { Screen } from '@/components/shell/screen'
import { CameraProblem } from '@/components/tracking/camera-banner'
import { TryOutButton } from '@/components/try-out/try-out-offer'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'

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
    <Screen title={t('topics.access.title')}>
      <CameraProblem />
      <MethodGrid />
      <Row>
        <BackButton />
        <TryOutButton />
        <Button
          label={t('adjust')}
          icon={SlidersHorizontal}
          className="flex-1"
          onSelect={() => router.navigate(`/settings/${PAGES[current]}`)}
        />
      </Row>
    </Screen>
  )
}
