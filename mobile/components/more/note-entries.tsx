import FilePlus from 'lucide-react-native/icons/file-plus'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NoteList } from '@/components/notes/note-list'
import { parkMessage } from '@/lib/runtime/note-sources'
import { useApp } from '@/lib/use-app'
import { type PanelEntryProps, PanelKey } from './panel-key'

export function NotesEntry({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('notes')
  const [open, setOpen] = useState(false)
  return (
    <>
      <PanelKey label={t('title')} icon={NotebookText} onSelect={() => setOpen(true)} />
      {open && <NoteList onClose={onDone} />}
    </>
  )
}

export function ParkEntry({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('notes')
  const app = useApp()
  return (
    <PanelKey
      label={t('park')}
      icon={FilePlus}
      onSelect={() => {
        onDone()
        void parkMessage(app)
      }}
    />
  )
}
