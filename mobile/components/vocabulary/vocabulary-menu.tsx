import { router } from 'expo-router'
import BookA from 'lucide-react-native/icons/book-a'
import Images from 'lucide-react-native/icons/images'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import ListPlus from 'lucide-react-native/icons/list-plus'
import Printer from 'lucide-react-native/icons/printer'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AddWordListDialog } from '@/components/data/add-word-list-dialog'
import { SettingChips, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { Text } from '@/components/ui/text'
import { SYMBOL_SIZES } from '@/lib/profile'
import { useSetting } from '@/lib/use-app'

type LinkName = 'pages' | 'words' | 'list' | 'sets' | 'print' | 'deleted'
type ToggleName = 'longRows' | 'sayEach' | 'grammar' | 'female'

export function VocabularyMenu() {
  const { t } = useTranslation('symbols')
  const [addingList, setAddingList] = useState(false)
  const [language] = useSetting('language')
  const [longRows, setLongRows] = useSetting('longRows')
  const wording = (name: LinkName | ToggleName) => ({
    label: t(`menu.${name}.label`),
    description: t(`menu.${name}.description`),
  })

  return (
    <SettingsPage
      title={t('menu.title')}
      dialogs={addingList && <AddWordListDialog onClose={() => setAddingList(false)} />}>
      <LinkRow
        {...wording('pages')}
        icon={LayoutGrid}
        onSelect={() => router.push('/settings/vocabulary/pages')}
      />
      <LinkRow
        {...wording('words')}
        icon={BookA}
        onSelect={() => router.push('/settings/vocabulary/words')}
      />
      <LinkRow {...wording('list')} icon={ListPlus} onSelect={() => setAddingList(true)} />
      <LinkRow
        {...wording('deleted')}
        icon={RotateCcw}
        onSelect={() => router.push('/settings/deleted')}
      />
      <SettingChips
        setting="symbolSize"
        label={t('size.label')}
        options={SYMBOL_SIZES.map((value) => ({ value, label: t(`size.${value}`) }))}
      />
      {longRows !== null && (
        <ToggleRow {...wording('longRows')} value={longRows} onChange={setLongRows} />
      )}
      <SettingToggle {...wording('sayEach')} setting="sayEachSymbol" />
      <SettingToggle {...wording('grammar')} setting="grammar" />
      {(language === 'es' || language === 'fr') && (
        <SettingToggle {...wording('female')} setting="speaksAsFemale" />
      )}
      <LinkRow
        {...wording('sets')}
        icon={Images}
        onSelect={() => router.push('/settings/vocabulary/picture-sets')}
      />
      <LinkRow
        {...wording('print')}
        icon={Printer}
        onSelect={() => router.push('/settings/vocabulary/print')}
      />
      <Text variant="caption" className="px-1 pt-1.5">
        {t('credit')}
      </Text>
    </SettingsPage>
  )
}
