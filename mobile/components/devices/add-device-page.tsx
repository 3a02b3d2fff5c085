import { router } from 'expo-router'
import BedDouble from 'lucide-react-native/icons/bed-double'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import Speaker from 'lucide-react-native/icons/speaker'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow } from '@/components/ui/choice-row'

const KINDS = [
  { name: 'matter', icon: Lightbulb, route: '/settings/add-matter' },
  { name: 'upnp', icon: Speaker, route: '/settings/add-speaker' },
  { name: 'homeAssistant', icon: BedDouble, route: '/settings/assistant' },
] as const

export function AddDevicePage() {
  const { t } = useTranslation('devices')
  return (
    <SettingsPage title={t('add')}>
      {KINDS.map(({ name, icon, route }) => (
        <LinkRow
          key={name}
          icon={icon}
          label={t(`kinds.${name}.label`)}
          description={t(`kinds.${name}.description`)}
          onSelect={() => router.navigate(route)}
        />
      ))}
    </SettingsPage>
  )
}
