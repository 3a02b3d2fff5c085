import type { Device } from '@glancewell/core/contract/home'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Tv from 'lucide-react-native/icons/tv'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { LinkRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { PagedStack } from '@/components/ui/paged-stack'
import { Column, Row } from '@/components/ui/row'
import { TileText } from '@/components/ui/tile-text'
import { isLocal } from '@/lib/home/provider'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { useActions } from '@/lib/use-app'
import { BedControls } from './bed-controls'
import { controlsFor } from './control-list'
import { DeviceBadge } from './device-badge'
import { FavouriteKey } from './favourite-key'
import type { ControlProps } from './setting-controls'
import { hasRemote, TvRemote } from './tv-remote'
import { useDeviceStatus } from './use-device-status'

export function DeviceDialog({ device, onClose }: { device: Device; onClose(): void }) {
  const { t } = useTranslation('home')
  const status = useDeviceStatus(device)
  const { withdraw } = useActions(homeCommandStore)
  const [wantsRemote, setWantsRemote] = useState(true)
  const showsRemote = wantsRemote && hasRemote(device)
  const unpaged =
    device.kind === 'bed' ? (
      <BedControls device={device} status={status} />
    ) : (
      showsRemote && <TvRemote device={device} status={status} />
    )
  const footer = (
    <>
      <BackButton onSelect={onClose} />
      {status.queued ? (
        <Button
          label={t('cancelQueued')}
          icon={X}
          onSelect={() => withdraw(device.endpointId)}
          className="flex-1"
        />
      ) : (
        !showsRemote && <FavouriteKey device={device} />
      )}
    </>
  )

  return (
    <Dialog full title={device.name} onClose={onClose}>
      <Column className="w-full max-w-4xl flex-1 self-center">
        <Standing
          device={device}
          status={status}
          pressesOnly={showsRemote || device.capabilities.includes('run')}
        />
        {unpaged ? (
          <>
            {unpaged}
            <Row>
              {footer}
              {showsRemote && (
                <Button
                  label={t('moreControls')}
                  icon={SlidersHorizontal}
                  onSelect={() => setWantsRemote(false)}
                  className="flex-1"
                />
              )}
            </Row>
          </>
        ) : (
          <PagedStack footer={footer}>
            {hasRemote(device) && (
              <LinkRow label={t('remote')} icon={Tv} onSelect={() => setWantsRemote(true)} />
            )}
            {controlsFor({ device, status })}
          </PagedStack>
        )}
      </Column>
    </Dialog>
  )
}

/** Its height is fixed, so that no control moves as the words change. */
function Standing({ device, status, pressesOnly }: ControlProps & { pressesOnly: boolean }) {
  const { t } = useTranslation('home')
  const isBed = device.kind === 'bed'

  function explain() {
    if (status.away) return t('hint.away')
    if (!status.online && pressesOnly) return t('hint.pressOffline')
    if (!status.online) return isBed ? t('hint.bedOffline') : t('hint.offline')
    if (!device.state.available)
      return t(isLocal(device) ? 'hint.unavailableOrAway' : 'hint.unavailable')
    return isBed ? t('hint.bed') : device.room || t('noRoom')
  }

  return (
    <Card role="status" className="h-[72px] flex-row items-center gap-3 tablet:h-24">
      <View>
        <DeviceBadge kind={device.kind} status={status} />
      </View>
      <TileText variant="title" label={status.text} description={explain()} />
    </Card>
  )
}
