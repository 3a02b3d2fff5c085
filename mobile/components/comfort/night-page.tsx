import Lamp from 'lucide-react-native/icons/lamp'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { ThemeChoice } from '@/components/settings/theme-choice'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { EmptyState } from '@/components/ui/empty-state'
import { PickDialog } from '@/components/ui/pick-dialog'
import { Text } from '@/components/ui/text'
import { canFlash } from '@/lib/runtime/call-lamp'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'
import { BrightnessStepper } from './level-steppers'

export function NightPage() {
  const { t } = useTranslation(['comfort', 'settings'])
  const { dwellMs, scanMs } = useAppStore(profileStore, (state) => state.profile)
  const [ownSpeed, setOwnSpeed] = useSetting('ownSpeed')
  return (
    <SettingsPage title={t('settings:topics.night.title')}>
      <LampSetting />
      <SettingToggle
        setting="batteryAloud"
        label={t('battery.label')}
        description={t('battery.description')}
      />
      <ToggleRow
        label={t('ownSpeed.label')}
        description={t('ownSpeed.description')}
        value={ownSpeed !== null}
        onChange={(allowed) => setOwnSpeed(allowed ? { dwellMs, scanMs } : null)}
      />
      <Text variant="caption" className="px-1">
        {t('call.advice')}
      </Text>
      <BrightnessStepper />
      <ThemeChoice />
    </SettingsPage>
  )
}

function LampSetting() {
  const { t } = useTranslation('comfort')
  const [chosenId, choose] = useSetting('callLamp')
  const lamps = useAppStore(homeDeviceStore, ({ devices }) => devices.filter(canFlash))
  const { refresh } = useActions(homeDeviceStore)
  const [picking, setPicking] = useState(false)
  const options = lamps.map(({ endpointId, name, room }) => ({
    id: endpointId,
    label: room ? `${name} (${room})` : name,
    onSelect: () => choose(endpointId),
  }))
  const none = { id: '', label: t('lamp.none'), onSelect: () => choose(null) }
  const chosen = options.find(({ id }) => id === chosenId)

  return (
    <>
      <LinkRow
        icon={Lamp}
        label={t('lamp.label')}
        description={chosen?.label ?? t(chosenId ? 'lamp.gone' : 'lamp.none')}
        onSelect={() => {
          void refresh()
          setPicking(true)
        }}
      />
      {picking && (
        <PickDialog
          title={t('lamp.label')}
          options={chosenId ? [...options, none] : options}
          empty={<EmptyState icon={Lamp} title={t('lamp.noLamps')} text={t('lamp.how')} />}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  )
}
