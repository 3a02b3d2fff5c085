import { PortalHost } from '@rn-primitives/portal'
import { useKeepAwake } from 'expo-keep-awake'
import { type ReactNode, useLayoutEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { KeySwitches } from '@/components/access/key-switches'
import { Overlay } from '@/components/access/overlay'
import { PointerRescue } from '@/components/access/pointer-rescue'
import { Layer } from '@/components/access/scan-group'
import { SupporterSlide } from '@/components/access/supporter-slide'
import { TouchSurface } from '@/components/access/touch-surface'
import { useFurtherFingers } from '@/components/access/use-further-fingers'
import { ReminderDialog } from '@/components/assistant/reminder-dialog'
import { CallStatus } from '@/components/call/call-status'
import { EndCallDialog } from '@/components/call/end-call-dialog'
import { RepairDialog } from '@/components/data/repair-dialog'
import { EyesFrame } from '@/components/eyes/eyes-frame'
import { CameraBanner } from '@/components/tracking/camera-banner'
import { FaceStrip } from '@/components/tracking/face-strip'
import { outOfReach } from '@/components/ui/dialog'
import { Page } from '@/components/ui/page'
import { useBox } from '@/components/ui/use-box'
import { ALWAYS_LAYER } from '@/lib/access/registry'
import { accessStore } from '@/lib/stores/access'
import { useActions, useAppStore } from '@/lib/use-app'
import { CrashGuard } from './crash-guard'
import { HeaderKeys } from './header-keys'
import { NoticeToast } from './notice-toast'
import { RestDialog } from './rest-dialog'
import { TrialDialog } from './trial-dialog'
import { UnspokenDialog } from './unspoken-dialog'

/** What surrounds every route, from the bottom layer up. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { resize } = useActions(accessStore)
  const insets = useSafeAreaInsets()
  const [box, measured] = useBox()
  const furtherFingers = useFurtherFingers()
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  useLayoutEffect(() => void (box && resize(box)), [box, resize])

  return (
    <View {...measured} {...furtherFingers} className="flex-1">
      <View className="absolute" style={insets}>
        <EyesFrame>
          <View className="z-0 flex-1">
            <CrashGuard frame={Page}>
              <UnderDialogs>{children}</UnderDialogs>
              <PortalHost />
            </CrashGuard>
            <ReminderDialog />
            <RepairDialog />
            <TrialDialog />
            <RestDialog />
            <EndCallDialog />
            <UnspokenDialog />
          </View>
          <FaceStrip />
          <Layer name={ALWAYS_LAYER}>
            <CallStatus />
            <HeaderKeys />
            <NoticeToast />
          </Layer>
        </EyesFrame>
      </View>
      <Layer name={ALWAYS_LAYER}>
        <PointerRescue />
      </Layer>
      <Overlay />
      <SupporterSlide />
      <TouchSurface />
      <KeySwitches />
    </View>
  )
}

function UnderDialogs({ children }: { children: ReactNode }) {
  const covered = useAppStore(accessStore, ({ dialogs }) => dialogs.length > 0)
  return (
    <View role="main" {...outOfReach(covered)} className="flex-1">
      <View className="flex-1">{children}</View>
      <CameraBanner />
    </View>
  )
}
