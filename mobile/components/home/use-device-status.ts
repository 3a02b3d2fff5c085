import {
  type Device,
  type DeviceCommand,
  isPress,
  LEVEL_ACTIONS,
} from '@glancewell/core/contract/home'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { isLocal } from '@/lib/home/provider'
import { type BedCommand, bedStore } from '@/lib/stores/bed'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { homePressStore } from '@/lib/stores/home-presses'
import { isAway, localDeviceStore } from '@/lib/stores/local-devices'
import { useAppStore, useOnline } from '@/lib/use-app'

export type DeviceStatus = ReturnType<typeof useDeviceStatus>

export function useDeviceStatus(device: Device) {
  const { t } = useTranslation('home')
  const { endpointId, state } = device
  const { online, away, connecting } = useReach(device)
  const failed = useAppStore(homeDeviceStore, ({ failedIds }) => failedIds.includes(endpointId))
  const step = useAppStore(bedStore, ({ pending }) =>
    pending?.endpointId === endpointId ? pending : null
  )
  const open = useAppStore(homeCommandStore, ({ commands }) =>
    commands.map(({ command }) => command).filter((command) => command.endpointId === endpointId)
  )
  const press = useAppStore(homePressStore, ({ unanswered }) =>
    unanswered.find((command) => command.endpointId === endpointId)
  )
  const queued = useAppStore(homeCommandStore, ({ commands }) =>
    commands.some(
      ({ command, progress }) => command.endpointId === endpointId && progress === 'queued'
    )
  )
  const underway = step ?? press ?? (queued ? undefined : open.at(-1))

  function words() {
    if (underway) return [describeCommand(underway, t)]
    if (!online || queued) return [!online && t(away ? 'away' : 'offline'), queued && t('queued')]
    if (connecting) return [t('connecting')]
    if (!state.available) return [t(away ? 'away' : 'unavailable')]
    return [...describeState(device, t), failed && t('lastTryFailed')]
  }

  return {
    text: words().filter(Boolean).join(' · '),
    online,
    away,
    /** Also on Wi-Fi that has no internet yet. */
    queued,
    greyed: !online || !state.available,
    lit: online && !connecting && state.available && state.power === true,
    takesPresses: online && state.available && state.power !== false,
    pending: Boolean(underway),
    failed: failed && !underway && !queued,
    /** The unanswered commands for this device, oldest first. */
    open,
  }
}

/** A local device needs the home's own network, and no internet. */
function useReach(device: Device) {
  const connected = useOnline()
  return useAppStore(localDeviceStore, (local) => {
    if (!isLocal(device)) return { online: connected, away: false, connecting: false }
    const online = local.addresses?.length !== 0
    return {
      online,
      away: connected && isAway(local) && !(online && device.state.available),
      connecting: !local.checkedIds.includes(device.endpointId),
    }
  })
}

export function describeCommand(command: DeviceCommand | BedCommand, t: TFunction<'home'>) {
  if (!('value' in command)) return command.action === 'stop' ? t('stopping') : t('moving')
  if (isPress(command)) return t('sending')
  if (command.action === 'open') return command.value ? t('opening') : t('closing')
  if (command.action === 'temperature') return t('changing')
  if (command.action === 'power') return command.value ? t('turningOn') : t('turningOff')
  return typeof command.value === 'number'
    ? t('settingTo', { level: command.value })
    : t('changing')
}

function describeState({ state }: Device, t: TFunction<'home'>) {
  if (state.moving) return [t('moving')]
  if (state.power === false) return [t('off')]
  if (state.open === false) return [t('closed')]
  const levels = ([...LEVEL_ACTIONS, 'head', 'feet'] as const).flatMap((name) => {
    const level = state[name]
    if (name === 'volume' && state.mute) return t('muted')
    return level === undefined ? [] : t(`level.${name}`, { level: Math.round(level) })
  })
  const { temperature, roomTemperature } = state
  const words = [
    state.open && t('isOpen'),
    state.power && temperature === undefined && t('on'),
    ...levels,
    temperature !== undefined && t('degrees', { degrees: temperature }),
    roomTemperature !== undefined && t('roomAt', { degrees: roomTemperature }),
  ].filter(Boolean)
  return words.length > 0 ? words : [t('ready')]
}
