import type { Device } from '@glancewell/core/contract/home'
import { router } from 'expo-router'
import House from 'lucide-react-native/icons/house'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { deviceRoute } from '@/components/devices/device-page'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Card, CARD_PADDING } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Icon, IconTile } from '@/components/ui/icon'
import { Pager } from '@/components/ui/pager'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { TileText } from '@/components/ui/tile-text'
import { useLook } from '@/components/ui/use-look'
import { isLocal } from '@/lib/home/provider'
import { homeChoiceStore, isAllowed, needsTick } from '@/lib/stores/home-choices'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { linkStore } from '@/lib/stores/link'
import { useActions, useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { DEVICE_ICONS } from './device-badge'
import { FavouriteKey } from './favourite-key'

const ROW = 'flex-1 flex-row items-center gap-3'

/** Where a supporter adds devices, allows plugs, scenes and scripts, and picks the favourites. */
export function DeviceSettings() {
  const { t } = useTranslation(['home', 'settings', 'devices'])
  const all = useAppStore(homeDeviceStore, (home) => home.allDevices)
  const linked = useAppStore(linkStore, (link) => link.status === 'linked')
  const { refresh } = useActions(homeDeviceStore)
  const { tablet } = useLook()
  const add = { label: t('devices:add'), onSelect: () => router.navigate('/settings/add-device') }
  useEffect(() => void (linked && refresh()), [linked, refresh])

  return (
    <Screen title={t('settings:topics.devices.title')}>
      {all.length === 0 ? (
        <>
          <EmptyState
            icon={House}
            title={t('empty.noDevices.title')}
            text={t('choices.none')}
            action={add}
          />
          <Row>
            <BackButton />
          </Row>
        </>
      ) : (
        <>
          <Text variant="caption" className="px-1">
            {t('choices.warning')}
          </Text>
          <Pager
            items={[...all.filter(needsTick), ...all.filter((device) => !needsTick(device))]}
            keyOf={({ endpointId }) => endpointId}
            cell={{ width: 310, height: 64 }}
            renderItem={(device) => <Choice device={device} />}
            footer={
              <>
                <BackButton />
                <Button
                  {...add}
                  icon={Plus}
                  label={t(tablet ? 'devices:add' : 'devices:addShort')}
                  className="flex-1"
                />
              </>
            }
          />
        </>
      )}
    </Screen>
  )
}

function Choice({ device }: { device: Device }) {
  const { t } = useTranslation(['home', 'devices'])
  const { setTicked } = useActions(homeChoiceStore)
  const allowed = useAppStore(homeChoiceStore, (choices) => isAllowed(choices, device))
  const room = device.room || t('noRoom')
  const face = (
    <>
      <IconTile shape={DEVICE_ICONS[device.kind]} tone={allowed ? 'accent' : 'muted'} />
      <TileText label={device.name} description={room} tone="ink" />
    </>
  )

  return (
    <Row className="flex-1">
      {needsTick(device) ? (
        <Tile
          role="switch"
          label={device.name}
          detail={room}
          chosen={allowed}
          onSelect={() => setTicked(device, !allowed)}
          className={cn(ROW, CARD_PADDING)}>
          {face}
          <Icon shape={allowed ? SquareCheck : Square} size={28} />
        </Tile>
      ) : (
        <Card className={ROW}>{face}</Card>
      )}
      {isLocal(device) && (
        <Button
          label={t('devices:edit', { name: device.name })}
          icon={Pencil}
          iconOnly
          onSelect={() => router.navigate(deviceRoute(device.endpointId))}
        />
      )}
      <FavouriteKey device={device} disabled={!allowed} />
    </Row>
  )
}
