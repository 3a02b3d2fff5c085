import { router } from 'expo-router'
import House from 'lucide-react-native/icons/house'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui/empty-state'
import { Spinner } from '@/components/ui/spinner'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { linkStore } from '@/lib/stores/link'
import { useActions, useAppStore, useOnline } from '@/lib/use-app'

export function NoDevices() {
  const { t } = useTranslation(['home', 'assistant', 'devices'])
  const online = useOnline()
  const hasHome = useAppStore(linkStore, (link) => link.hasHome)
  const reading = useAppStore(homeDeviceStore, (home) => home.reading)
  const hasUnticked = useAppStore(homeDeviceStore, (home) => home.allDevices.length > 0)
  const { refresh } = useActions(homeDeviceStore)
  const checkAgain = { label: t('assistant:checkAgain'), onSelect: () => void refresh() }
  const add = { label: t('devices:add'), onSelect: () => router.navigate('/settings/add-device') }
  const wording = (state: 'noHome' | 'offline' | 'noDevices' | 'unticked') => ({
    title: t(`empty.${state}.title`),
    text: t(`empty.${state}.text`),
  })

  if (hasUnticked) {
    const openSettings = () => router.navigate('/settings/devices')
    const action = { label: t('empty.unticked.action'), onSelect: openSettings }
    return <EmptyState icon={House} {...wording('unticked')} action={action} />
  }
  if (!hasHome) {
    const link = { label: t('empty.link'), onSelect: () => router.navigate('/settings/assistant') }
    return <EmptyState icon={House} {...wording('noHome')} action={add} otherAction={link} />
  }
  if (!online) return <EmptyState icon={WifiOff} {...wording('offline')} />
  if (reading === 'done')
    return (
      <EmptyState icon={House} {...wording('noDevices')} action={add} otherAction={checkAgain} />
    )
  if (reading === 'awaited') {
    return (
      <View className="flex-1 justify-center">
        <Spinner large />
      </View>
    )
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t(`assistant:failure.${reading}`)}
      text={t('empty.keepsTrying')}
      action={checkAgain}
    />
  )
}
