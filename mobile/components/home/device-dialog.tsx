import { type Device, LEVEL_ACTIONS, TOGGLE_ACTIONS } from '@glancewell/core/contract/home'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { PagedStack } from '@/components/ui/paged-stack'
import { Column, Row } from '@/components/ui/row'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { useActions } from '@/lib/use-app'
import { BedControls } from './bed-controls'
import { DeviceBadge } from './device-badge'
import { type ControlProps, LevelControl, SourceControl, ToggleControl } from './setting-controls'
import { useDeviceStatus } from './use-device-status'

const SOURCES_A_ROW = 3

export function DeviceDialog({ device, onClose }: { device: Device; onClose(): void }) {
  const { t } = useTranslation('home')
  const status = useDeviceStatus(device)
  const { withdraw } = useActions(homeCommandStore)
  const footer = (
    <>
      <BackButton onSelect={onClose} />
      {!status.online && status.open.length > 0 && (
        <Button
          label={t('cancelQueued')}
          icon={X}
          onSelect={() => withdraw(device.endpointId)}
          className="flex-1"
        />
      )}
    </>
  )

  return (
    <Dialog full title={device.name} onClose={onClose}>
      <Column className="w-full max-w-4xl flex-1 self-center">
        <Standing device={device} status={status} />
        {device.kind === 'bed' ? (
          <>
            <BedControls device={device} status={status} />
            <Row>{footer}</Row>
          </>
        ) : (
          <PagedStack footer={footer}>{controlsFor({ device, status })}</PagedStack>
        )}
      </Column>
    </Dialog>
  )
}

/** Its height is fixed, so that no control moves as the words change. */
function Standing({ device, status }: ControlProps) {
  const { t } = useTranslation('home')
  const isBed = device.kind === 'bed'

  function explain() {
    if (!status.online) return isBed ? t('hint.bedOffline') : t('hint.offline')
    if (!device.state.available) return t('hint.unavailable')
    return isBed ? t('hint.bed') : device.room || t('noRoom')
  }

  return (
    <Card role="status" className="h-[72px] flex-row items-center gap-3 tablet:h-24">
      <View>
        <DeviceBadge kind={device.kind} status={status} />
      </View>
      <View className="flex-1 self-stretch">
        <FitText variant="title" fill>
          {status.text}
        </FitText>
        <FitText variant="caption" fill>
          {explain()}
        </FitText>
      </View>
    </Card>
  )
}

function controlsFor(props: ControlProps) {
  const { capabilities, state } = props.device
  const toggles = TOGGLE_ACTIONS.filter((action) => capabilities.includes(action)).map((action) => (
    <ToggleControl key={action} {...props} action={action} />
  ))
  const levels = LEVEL_ACTIONS.filter((action) => capabilities.includes(action)).map((action) => (
    <LevelControl key={action} {...props} action={action} />
  ))
  const sources = (capabilities.includes('source') && state.sources) || []
  const sourceRows = sources.flatMap((_, index) =>
    index % SOURCES_A_ROW === 0 ? (
      <SourceControl
        key={index}
        device={props.device}
        sources={sources.slice(index, index + SOURCES_A_ROW)}
      />
    ) : (
      []
    )
  )
  return [...toggles.slice(0, 1), ...levels, ...toggles.slice(1), ...sourceRows]
}
