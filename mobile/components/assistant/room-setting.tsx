import DoorOpen from 'lucide-react-native/icons/door-open'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkRow } from '@/components/ui/choice-row'
import { EmptyState } from '@/components/ui/empty-state'
import { PickDialog } from '@/components/ui/pick-dialog'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'

export function RoomSetting() {
  const { t } = useTranslation('requests')
  const [room, setRoom] = useSetting('room')
  const devices = useAppStore(homeDeviceStore, (home) => home.allDevices)
  const { refresh } = useActions(homeDeviceStore)
  const [picking, setPicking] = useState(false)
  const rooms = [...new Set(devices.map((device) => device.room))].filter(Boolean)
  const options = (rooms.length > 0 || room ? [...rooms, ''] : []).map((name) => ({
    id: name,
    label: name || t('room.none'),
    onSelect: () => setRoom(name),
  }))

  return (
    <>
      <LinkRow
        icon={DoorOpen}
        label={t('room.label')}
        description={room || t('room.why')}
        onSelect={() => {
          void refresh()
          setPicking(true)
        }}
      />
      {picking && (
        <PickDialog
          title={t('room.label')}
          options={options}
          empty={<EmptyState icon={DoorOpen} title={t('room.noRooms')} text={t('room.how')} />}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  )
}
