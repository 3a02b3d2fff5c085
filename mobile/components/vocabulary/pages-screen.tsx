import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { SYMBOL_LIMITS } from '@/lib/symbols/tile'
import { useActions } from '@/lib/use-app'
import { NameEntry } from './checked-text'
import { PageList } from './page-list'
import { openInEditor } from './routes'

export function PagesScreen() {
  const { t } = useTranslation('symbols')
  const { addPage } = useActions(tileEditorStore)
  const [adding, setAdding] = useState(false)

  async function addAndOpen(name: string) {
    const page = await addPage(name)
    if (page) openInEditor('page', page)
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
          onSave={addAndOpen}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  )
}
