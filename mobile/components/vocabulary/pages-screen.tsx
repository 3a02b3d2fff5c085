import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { symbolStore } from '@/lib/stores/symbols'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { waysInto } from '@/lib/symbols/edits'
import { type Page, SYMBOL_LIMITS } from '@/lib/symbols/tile'
import { useActions, useAppStore } from '@/lib/use-app'
import { NameEntry } from './checked-text'
import { MoveDialog } from './move-dialog'
import { PageList } from './page-list'
import { openInEditor } from './routes'

export function PagesScreen() {
  const { t } = useTranslation('symbols')
  const { addPage } = useActions(tileEditorStore)
  const [adding, setAdding] = useState(false)
  const [added, setAdded] = useState<Page | null>(null)
  const link = useAppStore(symbolStore, ({ vocabulary }) => added && waysInto(vocabulary, added)[0])

  async function addAndPlace(name: string) {
    const page = await addPage(name)
    setAdded(page)
    return page !== null
  }

  return (
    <Screen title={t('menu.pages.label')}>
      <PageList
        onSelect={(page) => openInEditor('page', page)}
        footer={
          <>
            <BackButton />
            <Button
              label={t('pages.add')}
              icon={Plus}
              variant="primary"
              onSelect={() => setAdding(true)}
              className="flex-1"
            />
          </>
        }
      />
      {adding && (
        <NameEntry
          title={t('pages.name')}
          limit={SYMBOL_LIMITS.label}
          onSave={addAndPlace}
          onClose={() => setAdding(false)}
        />
      )}
      {added && link && (
        <MoveDialog
          tile={link}
          isNew
          onClose={() => {
            setAdded(null)
            openInEditor('page', added)
          }}
        />
      )}
    </Screen>
  )
}
