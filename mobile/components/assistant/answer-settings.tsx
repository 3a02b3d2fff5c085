import MapPin from 'lucide-react-native/icons/map-pin'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingChips, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow } from '@/components/ui/choice-row'
import { Text } from '@/components/ui/text'
import { linkStore } from '@/lib/stores/link'
import { noticeStore } from '@/lib/stores/notices'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'
import { TownPicker } from './town-picker'

export function AnswerSettings() {
  const { t } = useTranslation('answers')
  const [town, setTown] = useSetting('town')
  const hasHome = useAppStore(linkStore, (link) => link.hasHome)
  const { show } = useActions(noticeStore)
  const [picking, setPicking] = useState(false)

  function removeTown() {
    setTown(null)
    show({ text: t('town.removed'), undo: () => setTown(town) })
  }

  return (
    <SettingsPage
      title={t('title')}
      dialogs={picking && <TownPicker onClose={() => setPicking(false)} />}>
      <>
        <LinkRow
          icon={MapPin}
          label={t('town.label')}
          description={
            town ? `${town.name}, ${town.area}` : t(hasHome ? 'town.fromHome' : 'town.none')
          }
          onSelect={() => setPicking(true)}
        />
        <Text variant="caption" className="px-1">
          {t('town.privacy')}
        </Text>
      </>
      {town && <LinkRow icon={MapPinOff} label={t('town.remove')} onSelect={removeTown} />}
      {town && (
        <SettingChips
          setting="temperatureUnit"
          label={t('unit')}
          options={[
            { value: 'celsius', label: '°C' },
            { value: 'fahrenheit', label: '°F' },
          ]}
        />
      )}
      <SettingToggle
        setting="adultTexts"
        label={t('adults.label')}
        description={t('adults.description')}
      />
      {hasHome && (
        <SettingToggle
          setting="homeAgentTells"
          label={t('agent.label')}
          description={t('agent.description')}
        />
      )}
    </SettingsPage>
  )
}
