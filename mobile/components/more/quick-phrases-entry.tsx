import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { QuickPhraseList } from '@/components/favourites/quick-phrase-list'
import { PanelKey } from './panel-key'

export function QuickPhrasesEntry() {
  const { t } = useTranslation('favourites')
  const [open, setOpen] = useState(false)
  return (
    <>
      <PanelKey label={t('quickForm.list')} icon={Pencil} onSelect={() => setOpen(true)} />
      {open && <QuickPhraseList onClose={() => setOpen(false)} />}
    </>
  )
}
