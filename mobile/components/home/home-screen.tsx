import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Zone } from '@/components/access/zone'
import { LinkGate } from '@/components/assistant/link-gate'
import { useOnline } from '@/components/assistant/use-online'
import { Screen } from '@/components/shell/screen'
import { StatusStrip } from '@/components/ui/status-strip'
import { groupByRoom } from '@/lib/home/room-pages'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { useAppStore } from '@/lib/use-app'
import { DeviceDialog } from './device-dialog'
import { DeviceGrid } from './device-grid'
import { NoDevices } from './no-devices'
import { RoomChips } from './room-chips'
import { useFreshDevices } from './use-fresh-devices'

export function HomeScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('tabs.home')}>
      <LinkGate>
        <Devices />
      </LinkGate>
    </Screen>
  )
}

function Devices() {
  const { t } = useTranslation('assistant')
  const online = useOnline()
  const devices = useFreshDevices()
  const reading = useAppStore(homeDeviceStore, (home) => home.reading)
  const [wantedRoom, setRoom] = useState<string | null>(null)
  const [openId, setOpenId] = useState<string>()
  if (devices.length === 0) return <NoDevices />

  const rooms = groupByRoom(devices)
  const inRoom = wantedRoom === null ? undefined : rooms.get(wantedRoom)
  const room = inRoom ? wantedRoom : null
  const opened = devices.find(({ endpointId }) => endpointId === openId)
  const setback = online && reading !== 'done' && reading !== 'awaited' && reading

  return (
    <>
      {rooms.size > 1 && (
        <Zone order="switcher">
          <RoomChips rooms={[...rooms.keys()]} room={room} onChange={setRoom} />
        </Zone>
      )}
      {setback && (
        <StatusStrip icon={TriangleAlert} mood="warning" label={t(`setback.${setback}`)} />
      )}
      <DeviceGrid key={room} devices={inRoom ?? devices} onOpen={setOpenId} />
      {opened && <DeviceDialog device={opened} onClose={() => setOpenId(undefined)} />}
    </>
  )
}
