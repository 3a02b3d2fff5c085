import type { Device, RemoteKey } from '@glancewell/core/contract/home'
import Hash from 'lucide-react-native/icons/hash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Column, Row } from '@/components/ui/row'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { useActions } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { ChannelDialog } from './channel-dialog'
import { Key } from './press-controls'
import { type ControlProps, TOGGLE_ICONS } from './setting-controls'

const CROSS: RemoteKey[] = ['up', 'left', 'ok', 'right', 'down']

export function hasRemote({ state }: Device) {
  return CROSS.every((name) => state.keys?.includes(name))
}

/** Never paged, so that each key stays where the user has learned to find it. */
export function TvRemote(props: ControlProps) {
  const { width, height } = useWindowDimensions()
  const keys = (...names: RemoteKey[]) =>
    names.map((name) => (
      <Key
        key={name}
        {...props}
        name={name}
        variant={CROSS.includes(name) ? 'tinted' : 'plain'}
        stacked
      />
    ))

  return (
    <View className={cn('flex-1 gap-3', width > height && 'flex-row')}>
      <Column className="flex-1">
        <Row className="flex-1">
          {keys('channel_up', 'volume_up')}
          <SwitchKey {...props} action="mute" />
        </Row>
        <Row className="flex-1">
          {keys('channel_down', 'volume_down')}
          <ChannelKey {...props} />
        </Row>
        <Row className="flex-1">
          {keys('pause', 'play')}
          <SwitchKey {...props} action="play" />
          <SwitchKey {...props} action="power" />
        </Row>
      </Column>
      <Column className="flex-1">
        <Row className="flex-1">{keys('back', 'up', 'home')}</Row>
        <Row className="flex-1">{keys('left', 'ok', 'right')}</Row>
        <Row className="flex-1">
          <View className="flex-1" />
          {keys('down')}
          <View className="flex-1" />
        </Row>
      </Column>
    </View>
  )
}

function SwitchKey({ action, ...props }: ControlProps & { action: 'power' | 'mute' | 'play' }) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  const { endpointId, capabilities, state } = props.device
  const isOpen = props.status.open.some((command) => command.action === action)
  if (!capabilities.includes(action))
    return action === 'mute' && <Key {...props} name="mute" stacked />
  return (
    <Button
      role="switch"
      label={t(`action.${action}`)}
      icon={TOGGLE_ICONS[action]}
      variant="plain"
      stacked
      chosen={state[action]}
      busy={isOpen}
      sends
      onSelect={() => isOpen || send({ endpointId, action, value: !state[action] })}
      className="flex-1"
    />
  )
}

function ChannelKey({ device: { endpointId, capabilities }, status }: ControlProps) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  const [entering, setEntering] = useState(false)
  if (!capabilities.includes('channel')) return null
  return (
    <>
      <Button
        label={t('action.channel')}
        icon={Hash}
        variant="plain"
        stacked
        disabled={!status.takesPresses}
        onSelect={() => setEntering(true)}
        className="flex-1"
      />
      {entering && (
        <ChannelDialog
          onEnter={(value) => send({ endpointId, action: 'channel', value })}
          onClose={() => setEntering(false)}
        />
      )}
    </>
  )
}
