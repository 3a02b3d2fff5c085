import Eye from 'lucide-react-native/icons/eye'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Printer from 'lucide-react-native/icons/printer'
import Type from 'lucide-react-native/icons/type'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TransferDialog } from '@/components/data/transfer-dialog'
import { SettingsPage } from '@/components/settings/settings-page'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import { Chips } from '@/components/ui/chips'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { planSheets, type PrintChoices } from '@/lib/print/plan-sheets'
import { SYMBOL_SIZES } from '@/lib/profile'
import { profileStore } from '@/lib/stores/profile'
import { transferStore } from '@/lib/stores/transfer'
import { homePageId } from '@/lib/symbols/keyboard'
import type { Vocabulary } from '@/lib/symbols/vocabulary'
import { useActions, useAppStore } from '@/lib/use-app'
import { PageList } from './page-list'
import { WithVocabulary } from './with-vocabulary'

const PAPER_CHIPS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
] as const

export function PrintScreen() {
  return <WithVocabulary>{(vocabulary) => <PrintForm vocabulary={vocabulary} />}</WithVocabulary>
}

function PrintForm({ vocabulary }: { vocabulary: Vocabulary }) {
  const { t, i18n } = useTranslation('symbols')
  const profile = useAppStore(profileStore, (profiles) => profiles.profile)
  const { exportPdf } = useActions(transferStore)
  const [choosingPages, setChoosingPages] = useState(false)
  const [choices, setChoices] = useState<PrintChoices>({
    pageIds: [homePageId(vocabulary, profile)],
    tileSize: profile.symbolSize,
    alphabet: true,
    etran: false,
    paper: 'a4',
  })
  const choose = (change: Partial<PrintChoices>) => setChoices({ ...choices, ...change })
  const sheets = useMemo(
    () => planSheets(choices, vocabulary, profile, i18n.t),
    [choices, vocabulary, profile, i18n]
  )
  const { pageIds } = choices

  return (
    <SettingsPage
      title={t('menu.print.label')}
      dialogs={
        choosingPages ? (
          <PagesDialog
            all={[...vocabulary.grids.keys()]}
            chosen={pageIds}
            onChange={(pageIds) => choose({ pageIds })}
            onClose={() => setChoosingPages(false)}
          />
        ) : (
          <TransferDialog />
        )
      }
      actions={
        <Button
          label={t('print.make')}
          icon={Printer}
          variant="primary"
          touchOnly
          disabled={sheets.length === 0}
          onSelect={() => exportPdf(sheets, choices.paper)}
          className="flex-1"
        />
      }>
      <LinkRow
        icon={LayoutGrid}
        label={t('print.pages')}
        description={
          pageIds.length === 1
            ? vocabulary.grids.get(pageIds[0])?.page.name
            : t('print.chosen', { pages: pageIds.length })
        }
        onSelect={() => setChoosingPages(true)}
      />
      <ToggleRow
        icon={Type}
        label={t('print.alphabet.label')}
        description={t('print.alphabet.description')}
        value={choices.alphabet}
        onChange={(alphabet) => choose({ alphabet })}
      />
      <ToggleRow
        icon={Eye}
        label={t('print.etran.label')}
        description={t('print.etran.description')}
        value={choices.etran}
        onChange={(etran) => choose({ etran })}
      />
      <Section label={t('print.tileSize')}>
        <Chips
          label={t('print.tileSize')}
          options={SYMBOL_SIZES.map((value) => ({ value, label: t(`size.${value}`) }))}
          value={choices.tileSize}
          onChange={(tileSize) => choose({ tileSize })}
        />
      </Section>
      <Section label={t('print.paper', { count: sheets.length })}>
        <Chips
          label={t('print.paper', { count: sheets.length })}
          options={PAPER_CHIPS}
          value={choices.paper}
          onChange={(paper) => choose({ paper })}
        />
      </Section>
    </SettingsPage>
  )
}

type PagesDialogProps = {
  all: string[]
  chosen: string[]
  onChange(ids: string[]): void
  onClose(): void
}

function PagesDialog({ all, chosen, onChange, onClose }: PagesDialogProps) {
  const { t } = useTranslation(['symbols', 'common'])
  const hasAll = chosen.length === all.length
  return (
    <Dialog full title={t('print.pages')} onClose={onClose}>
      <PageList
        chosen={chosen}
        onSelect={({ id }) =>
          onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])
        }
        footer={
          <>
            <Button
              label={t(hasAll ? 'print.none' : 'print.all')}
              onSelect={() => onChange(hasAll ? [] : all)}
              className="flex-1"
            />
            <Button
              label={t('common:done')}
              variant="primary"
              onSelect={onClose}
              className="flex-1"
            />
          </>
        }
      />
    </Dialog>
  )
}
