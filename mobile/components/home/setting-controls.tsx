import type { Device, LevelAction } from '@glancewell/core/contract/home'
import Play from 'lucide-react-native/icons/play'
import Power from 'lucide-react-native/icons/power'
import VolumeX from 'lucide-react-native/icons/volume-x'
import Wind from 'lucide-react-native/icons/wind'
import { useTranslation } from 'react-i18next'
import { Chips } from '@/components/ui/chips'
import { ToggleRow } from '@/components/ui/choice-row'
import { Stepper } from '@/components/ui/stepper'
import { levelOf, stepLevel } from '@/lib/home/levels'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { useActions } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { describeCommand, type DeviceStatus } from './use-device-status'

export const TOGGLE_ICONS = { power: Power, mute: VolumeX, play: Play, oscillate: Wind }
const PERCENT = { min: 0, max: 100, step: 10 }
const SHORTCUTS: Partial<Record<LevelAction, number[]>> = {
  brightness: [10, 40, 70, 100],
  position: [25, 50, 75],
}

export type ControlProps = { device: Device; status: DeviceStatus }

export function ToggleControl({
  device,
  status,
  action,
}: ControlProps & { action: keyof typeof TOGGLE_ICONS }) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  const open = status.open.find((command) => command.action === action)
  const isOn = device.state[action] === true

  function describe() {
    if (status.online) return open ? describeCommand(open, t) : t(isOn ? 'on' : 'off')
    return open ? t('queued') : t('selectToQueue')
  }

  return (
    <ToggleRow
      label={t(`action.${action}`)}
      description={describe()}
      icon={TOGGLE_ICONS[action]}
      variant={status.greyed ? 'function' : 'plain'}
      value={isOn}
      busy={status.online && Boolean(open)}
      onChange={(value) => open || send({ endpointId: device.endpointId, action, value })}
      className={cn('h-20 tablet:h-28', status.greyed && 'border-dashed')}
    />
  )
}

/** It counts on from the level last asked for, so that steps need not wait for each other. */
export function LevelControl({ device, status, action }: ControlProps & { action: LevelAction }) {
  const { t } = useTranslation(['home', 'common'])
  const { send } = useActions(homeCommandStore)
  const asked = status.open.findLast((command) => command.action === action)?.value
  const level = typeof asked === 'number' ? asked : levelOf(device.state, action)
  const gap = action === 'speed' ? device.state.speedStep : undefined
  const percent = (amount: number) => t('common:units.percent', { amount: Math.round(amount) })

  function setLevel(value: number | undefined) {
    if (value !== undefined) send({ endpointId: device.endpointId, action, value })
  }

  return (
    <>
      <Stepper
        label={t(`action.${action}`)}
        value={level ?? 0}
        range={PERCENT}
        shown={level === undefined ? '–' : percent(level)}
        disabled={level === undefined}
        onChange={(next) => setLevel(stepLevel(level ?? 0, next > (level ?? 0) ? 1 : -1, gap))}
      />
      {SHORTCUTS[action] && (
        <Chips
          label={t(`action.${action}`)}
          options={SHORTCUTS[action].map((value) => ({ value, label: percent(value) }))}
          value={level}
          onChange={setLevel}
          className="h-16 tablet:h-24"
        />
      )}
    </>
  )
}

export function SourceControl({ device, sources }: { device: Device; sources: string[] }) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  return (
    <Chips
      label={t('action.source')}
      options={sources.map((value) => ({ value, label: value }))}
      value={device.state.source ?? ''}
      onChange={(value) => send({ endpointId: device.endpointId, action: 'source', value })}
      className="h-16 tablet:h-24"
    />
  )
}
