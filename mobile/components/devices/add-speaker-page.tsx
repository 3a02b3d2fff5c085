import { router, useNavigation } from 'expo-router'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Search from 'lucide-react-native/icons/search'
import Speaker from 'lucide-react-native/icons/speaker'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Tv from 'lucide-react-native/icons/tv'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/keyboard/text-field'
import { SettingsPage } from '@/components/settings/settings-page'
import { Button } from '@/components/ui/button'
import { LinkRow } from '@/components/ui/choice-row'
import { Spinner } from '@/components/ui/spinner'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { localDeviceStore } from '@/lib/stores/local-devices'
import { rendererSearchStore } from '@/lib/stores/renderer-search'
import type { Renderer } from '@/lib/upnp/description'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { deviceRoute } from './device-page'

export function AddSpeakerPage() {
  const { t } = useTranslation('devices')
  const { maySendMulticast } = useApp().services.upnpNetwork
  const { address, step, found, failure } = useAppStore(rendererSearchStore, (search) => search)
  const { search, add } = useActions(rendererSearchStore)
  const devices = useAppStore(localDeviceStore, (local) => local.devices)
  const navigation = useNavigation()
  useEffect(() => void search(''), [search])

  async function pick(renderer: Renderer) {
    if ((await add(renderer)) && navigation.isFocused())
      router.replace(deviceRoute(renderer.endpointId, { isNew: true }))
  }

  function describe({ endpointId, location }: Renderer) {
    const name = devices.find((device) => device.endpointId === endpointId)?.name
    return name ? t('upnp.alreadyAdded', { name }) : new URL(location).hostname
  }

  return (
    <SettingsPage
      title={t('kinds.upnp.label')}
      actions={
        (maySendMulticast || address !== '') && (
          <Button
            label={t('upnp.again')}
            icon={RotateCw}
            onSelect={() => void search(address)}
            className="flex-1"
          />
        )
      }>
      <>
        <TextField
          label={t('upnp.address')}
          kind="digits"
          value={address}
          placeholder={t('upnp.example')}
          onChange={(typed) => void search(typed)}
        />
        <Text variant="caption" className="px-1">
          {t('upnp.where')}
        </Text>
      </>
      {failure && (
        <StatusStrip
          icon={TriangleAlert}
          mood="warning"
          label={t(`upnp.failure.${failure}.label`)}
          description={t(`upnp.failure.${failure}.description`)}
        />
      )}
      {found.map((renderer) => (
        <LinkRow
          key={renderer.endpointId}
          icon={renderer.kind === 'tv' ? Tv : Speaker}
          label={renderer.label}
          description={describe(renderer)}
          onSelect={() => void pick(renderer)}
        />
      ))}
      {step && (
        <StatusStrip icon={Search} mood="plain" label={t(`upnp.step.${step}`)}>
          <Spinner />
        </StatusStrip>
      )}
    </SettingsPage>
  )
}
