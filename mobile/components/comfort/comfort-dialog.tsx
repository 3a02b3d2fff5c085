import Crosshair from 'lucide-react-native/icons/crosshair'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SettingStepper } from '@/components/settings/profile-controls'
import { useWording } from '@/components/settings/use-wording'
import { BackButton } from '@/components/ui/back-button'
import { LinkRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { PagedStack } from '@/components/ui/paged-stack'
import { ownSpeedOf } from '@/lib/comfort/own-speed'
import { profileStore } from '@/lib/stores/profile'
import { trackingStore } from '@/lib/stores/tracking'
import { useActions, useAppStore } from '@/lib/use-app'
import { BrightnessStepper, VolumeStepper } from './level-steppers'

/** What the communicator may change with no supporter. */
export function ComfortDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['comfort', 'access'])
  const wording = useWording()
  const profile = useAppStore(profileStore, (state) => state.profile)
  const cameraRuns = useAppStore(trackingStore, (tracking) => tracking.running)
  const { recentre } = useActions(trackingStore)
  const speed = ownSpeedOf(profile)

  return (
    <Dialog full title={t('title')} onClose={onClose}>
      <View className="w-full max-w-4xl flex-1 self-center">
        <PagedStack footer={<BackButton onSelect={onClose} />}>
          <VolumeStepper />
          <BrightnessStepper />
          {speed && (
            <SettingStepper {...wording(speed.setting)} unit="seconds" range={speed.range} />
          )}
          {cameraRuns && profile.accessMethod === 'headGaze' && (
            <LinkRow
              icon={Crosshair}
              label={t('access:recentre')}
              description={t('recentre')}
              onSelect={() => {
                onClose()
                recentre()
              }}
            />
          )}
        </PagedStack>
      </View>
    </Dialog>
  )
}
