import { useIsFocused } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useDeferredValue, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { LinkGate } from '@/components/assistant/link-gate'
import { Screen } from '@/components/shell/screen'
import { StatusStrip } from '@/components/ui/status-strip'
import { groupByRoom, withRoomFirst } from '@/lib/home/room-pages'
import { deviceStateStore } from '@/lib/stores/device-state'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { linkStore } from '@/lib/stores/link'
import { localDeviceStore } from '@/lib/stores/local-devices'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore, useOnline } from '@/lib/use-app'
import { DeviceDialog } from './device-dialog'
import { DeviceGrid } from './device-grid'
import { NoDevices } from './no-devices'
import { RoomChips } from './room-chips'

export function HomeScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('tabs.home')}>
      <Gated />
    </Screen>
  )
}

/** Devices that were added in the app need no link. */
function Gated() {
  const isLoaded = useAppStore(localDeviceStore, (local) => local.isLoaded)
  const hasLocal = useAppStore(localDeviceStore, (local) => local.devices.length > 0)
  if (!isLoaded) return null
  const devices = (
    <>
      <KeepFresh />
      <Devices />
    </>
  )
  return hasLocal ? devices : <LinkGate>{devices}</LinkGate>
}

function Devices() {
  const { t } = useTranslation('assistant')
  const online = useOnline()
  const ownRoom = useAppStore(profileStore, ({ profile }) => profile.room)
  const devices = withRoomFirst(
    useAppStore(homeDeviceStore, (home) => home.devices),
    ownRoom
  )
  const reading = useAppStore(homeDeviceStore, (home) => home.reading)
  const isExpired = useAppStore(linkStore, (link) => link.status === 'expired' && link.hasHome)
  const [wantedRoom, setRoom] = useState<string | null>(null)
  const [openId, setOpenId] = useState<string>()
  if (devices.length === 0) return <NoDevices />

  const rooms = groupByRoom(devices)
  const inRoom = wantedRoom === null ? undefined : rooms.get(wantedRoom)
  const room = inRoom ? wantedRoom : null
  const opened = devices.find(({ endpointId }) => endpointId === openId)
  const failureReason = isExpired
    ? 'signedOut'
    : online && reading !== 'done' && reading !== 'awaited' && reading

  return (
    <>
      {rooms.size > 1 && (
        <ScanGroup order="switcher">
          <RoomChips rooms={[...rooms.keys()]} room={room} onChange={setRoom} />
        </ScanGroup>
      )}
      {failureReason && (
        <StatusStrip icon={TriangleAlert} mood="warning" label={t(`failure.${failureReason}`)} />
      )}
      <DeviceGrid key={room} devices={inRoom ?? devices} onOpen={setOpenId} />
      {opened && <DeviceDialog device={opened} onClose={() => setOpenId(undefined)} />}
    </>
  )
}

const AT_REST_MS = 15_000
const WHILE_MOVING_MS = 2000

/** Others in the home use the same switches, so the list is read again while it is in view. */
function KeepFresh() {
  const { wake, refresh } = useActions(homeDeviceStore)
  const devices = useAppStore(homeDeviceStore, (home) => home.devices)
  const { online, foreground } = useAppStore(deviceStateStore, (device) => device)
  const onWifi = useAppStore(localDeviceStore, (local) => Boolean(local.addresses?.length))
  // Deferred, so that the tab is drawn before the request is made.
  const watched = useDeferredValue(useIsFocused()) && foreground && (online || onWifi)
  const everyMs = devices.some(({ state }) => state.moving) ? WHILE_MOVING_MS : AT_REST_MS

  useEffect(() => {
    if (!watched) return
    wake()
    void refresh()
    const timer = setInterval(refresh, everyMs)
    return () => clearInterval(timer)
  }, [watched, everyMs, wake, refresh])

  return null
}
