import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileText from 'lucide-react-native/icons/file-text'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Pencil from 'lucide-react-native/icons/pencil'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState, UnreadableState } from '@/components/ui/empty-state'
import { IconTile } from '@/components/ui/icon'
import { Pager } from '@/components/ui/pager'
import { Tile } from '@/components/ui/tile'
import { TileText } from '@/components/ui/tile-text'
import type { Note } from '@/lib/notes/note'
import { importNote, pasteNote } from '@/lib/runtime/note-sources'
import { noteReaderStore } from '@/lib/stores/note-reader'
import { noteStore } from '@/lib/stores/notes'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { NoteReader } from './note-reader'
import { NoteWriter } from './note-writer'

export function NoteList({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('notes')
  const app = useApp()
  const { add } = useActions(noteStore)
  const reader = useActions(noteReaderStore)
  const [openId, setOpenId] = useState<string | null>(null)
  const [writing, setWriting] = useState(false)
  const opened = useAppStore(noteStore, ({ notes }) => notes.find(({ id }) => id === openId))

  function open(note: Note | null) {
    if (!note) return false
    reader.open(note)
    setOpenId(note.id)
    return true
  }

  return (
    <Dialog
      full
      title={t('title')}
      onClose={onClose}
      actions={
        <>
          <BackButton onSelect={onClose} />
          <Button
            label={t('import')}
            icon={FileText}
            touchOnly
            onSelect={() => importNote(app).then(open)}
            className="flex-1"
          />
          <Button
            label={t('paste')}
            icon={ClipboardPaste}
            // iOS asks in a sheet of its own before an app may paste.
            touchOnly
            onSelect={() => pasteNote(app).then(open)}
            className="flex-1"
          />
          <Button
            label={t('write')}
            icon={Pencil}
            variant="primary"
            onSelect={() => setWriting(true)}
            className="flex-1"
          />
        </>
      }>
      <Notes onOpen={open} />
      {writing && (
        <NoteWriter
          title={t('new')}
          draftName="note"
          value=""
          onSave={(text) => add(text).then(open)}
          onClose={() => setWriting(false)}
        />
      )}
      {opened && <NoteReader note={opened} onBack={() => setOpenId(null)} onLeave={onClose} />}
    </Dialog>
  )
}

function Notes({ onOpen }: { onOpen(note: Note): void }) {
  const { t } = useTranslation('notes')
  const { notes, status, reload } = useAppStore(noteStore, (state) => state)
  if (status === 'unreadable') {
    return <UnreadableState title={t('unreadable')} onRetry={reload} />
  }
  if (status === 'ready' && notes.length === 0) {
    return <EmptyState icon={NotebookText} title={t('empty.title')} text={t('empty.text')} />
  }
  return (
    <Pager
      items={notes}
      keyOf={({ id }) => id}
      cell={{ width: 300, height: 60 }}
      sizing="filling"
      renderItem={(note) => <NoteTile {...note} onSelect={() => onOpen(note)} />}
    />
  )
}

function NoteTile({ label, text, bookmark, onSelect }: Note & { onSelect(): void }) {
  const { t } = useTranslation('notes')
  const count = useMemo(() => text.trim().split(/\s+/).length, [text])
  const percent = Math.floor((100 * bookmark) / text.length)
  const detail = t('words', { count }) + (percent > 0 ? ` · ${t('stoppedAt', { percent })}` : '')
  return (
    <Tile
      {...{ label, detail, onSelect }}
      className="flex-1 flex-row items-center gap-3 px-3 py-1 tablet:gap-5 tablet:px-5">
      <IconTile shape={NotebookText} />
      <TileText label={label} description={detail} />
    </Tile>
  )
}
