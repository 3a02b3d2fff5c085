import type { Device } from '@glancewell/core/contract/home'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { Button } from '@/components/ui/button'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { PickDialog } from '@/components/ui/pick-dialog'
import { Row } from '@/components/ui/row'
import { StatusStrip } from '@/components/ui/status-strip'
import { NameEntry, SavedField } from '@/components/vocabulary/checked-text'
import { homeChoiceStore, isAllowed, needsTick } from '@/lib/stores/home-choices'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { localDeviceStore } from '@/lib/stores/local-devices'
import { useActions, useAppStore } from '@/lib/use-app'

const LONGEST_NAME = 40
const USUAL_ROOMS = ['bedroom', 'livingRoom', 'kitchen', 'bathroom'] as const

export function deviceRoute(id: string, { isNew = false } = {}) {
  return { pathname: '/settings/device', params: isNew ? { id, added: 'yes' } : { id } } as const
}

/** Names, places or removes a device that was added in the app. */
export function DevicePage() {
  const { t } = useTranslation(['devices', 'common'])
  const { id, added } = useLocalSearchParams<{ id: string; added?: string }>()
  const device = useAppStore(localDeviceStore, ({ devices }) =>
    devices.find(({ endpointId }) => endpointId === id)
  )
  const isLoaded = useAppStore(localDeviceStore, (local) => local.isLoaded)
  const { label } = useActions(localDeviceStore)
  const { removeDevice } = useActions(homeCommandStore)
  if (!device) return isLoaded && <Redirect href="/settings/devices" />

  return (
    <SettingsPage
      title={device.name}
      actions={
        added && (
          <Button
            label={t('common:done')}
            icon={Check}
            variant="primary"
            onSelect={() => router.dismissTo('/settings/devices')}
            className="flex-1"
          />
        )
      }>
      {added && <StatusStrip icon={CircleCheck} label={t('added')} description={t('nameIt')} />}
      <SavedField
        label={t('name')}
        value={device.name}
        limit={LONGEST_NAME}
        onSave={async (name) => {
          label(id, { name })
          return true
        }}
      />
      <RoomRow room={device.room} onChange={(room) => label(id, { room })} />
      {needsTick(device) && <TickRow device={device} />}
      {!added && (
        <Row>
          <ConfirmButton
            label={t('remove.label')}
            icon={Trash}
            title={t('remove.title', { name: device.name })}
            text={t('remove.text')}
            destructive
            onConfirm={() => void removeDevice(device)}
          />
        </Row>
      )}
    </SettingsPage>
  )
}

function RoomRow({ room, onChange }: { room: string; onChange(room: string): void }) {
  const { t } = useTranslation('devices')
  const used = useAppStore(homeDeviceStore, (home) => home.allDevices.map((one) => one.room))
  const [asking, setAsking] = useState<'pick' | 'type' | null>(null)
  const rooms = new Set([...used.filter(Boolean), ...USUAL_ROOMS.map((one) => t(`room.${one}`))])
  const options = [
    ...[...rooms].map((name) => ({
      id: `in ${name}`,
      label: name,
      onSelect: () => onChange(name),
    })),
    { id: 'other', label: t('room.other'), onSelect: () => setAsking('type') },
    { id: 'none', label: t('room.none'), onSelect: () => onChange('') },
  ]
  const dialog = { title: t('room.label'), onClose: () => setAsking(null) }

  return (
    <>
      <LinkRow
        icon={DoorOpen}
        label={t('room.label')}
        description={room || t('room.none')}
        onSelect={() => setAsking('pick')}
      />
      {asking === 'pick' && <PickDialog {...dialog} options={options} />}
      {asking === 'type' && (
        <NameEntry
          {...dialog}
          limit={LONGEST_NAME}
          onSave={async (name) => {
            onChange(name)
            return true
          }}
        />
      )}
    </>
  )
}

function TickRow({ device }: { device: Device }) {
  const { t } = useTranslation('devices')
  const wording = device.kind === 'blind' ? 'allowBlind' : 'allow'
  const allowed = useAppStore(homeChoiceStore, (choices) => isAllowed(choices, device))
  const { setTicked } = useActions(homeChoiceStore)
  return (
    <ToggleRow
      label={t(`${wording}.label`)}
      description={t(`${wording}.description`)}
      value={allowed}
      onChange={(ticked) => setTicked(device, ticked)}
    />
  )
}
