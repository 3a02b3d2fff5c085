import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import ToggleRight from 'lucide-react-native/icons/toggle-right'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { Section } from '@/components/ui/card'
import { Chips } from '@/components/ui/chips'
import { LinkRow } from '@/components/ui/choice-row'
import { Stepper } from '@/components/ui/stepper'
import { RANGES, SIMPLE_TILES } from '@/lib/profile'
import { profileStore } from '@/lib/stores/profile'
import { symbolStore } from '@/lib/stores/symbols'
import { homePageId } from '@/lib/symbols/keyboard'
import { countWordsAt } from '@/lib/symbols/stages'
import { useAppStore, useSetting } from '@/lib/use-app'
import { openInEditor } from './routes'

export function BeginnerScreen() {
  const { t } = useTranslation(['symbols', 'settings', 'common'])
  const wording = useWording()
  const { profile, update } = useAppStore(profileStore, (profiles) => profiles)
  const homeId = useAppStore(symbolStore, ({ vocabulary }) => homePageId(vocabulary, profile))

  return (
    <SettingsPage title={t('settings:topics.beginner.title')}>
      <Section label={t('beginner.tiles')}>
        <Chips
          label={t('beginner.tiles')}
          options={SIMPLE_TILES.map((value) => ({
            value,
            label: value ? String(value) : t('common:off'),
          }))}
          value={profile.simpleTiles}
          onChange={(simpleTiles) =>
            update({
              simpleTiles,
              ...(simpleTiles > 0 && { activeKeyboard: 'symbols', sayEachSymbol: true }),
            })
          }
        />
      </Section>
      <LinkRow
        icon={Pencil}
        label={t('beginner.words.label')}
        description={t('beginner.words.description')}
        onSelect={() => openInEditor('page', { id: homeId })}
      />
      <LinkRow
        icon={ToggleRight}
        label={t('controls.title')}
        description={t('controls.summary')}
        onSelect={() => router.push('/settings/controls')}
      />
      <StageStepper />
      <SettingToggle {...wording('scanEachTile')} />
    </SettingsPage>
  )
}

function StageStepper() {
  const { t } = useTranslation(['symbols', 'common'])
  const [stage, setStage] = useSetting('wordStage')
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const words = useMemo(() => countWordsAt(vocabulary, stage), [vocabulary, stage])
  return (
    <Stepper
      label={t('beginner.stage.label')}
      description={t('beginner.stage.description', { words })}
      value={stage}
      range={RANGES.wordStage}
      shown={t('common:pageOf', { page: stage, pages: RANGES.wordStage.max })}
      onChange={setStage}
    />
  )
}
