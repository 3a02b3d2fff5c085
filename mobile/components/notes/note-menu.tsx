import FileText from 'lucide-react-native/icons/file-text'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Pencil from 'lucide-react-native/icons/pencil'
import Tag from 'lucide-react-native/icons/tag'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { Dialog } from '@/components/ui/dialog'
import { Row } from '@/components/ui/row'
import { countCharacters, hasAutomaticLabel, PHRASE_LIMITS } from '@/lib/favourites/phrase'
import type { Note } from '@/lib/notes/note'
import { continueInMessage } from '@/lib/runtime/note-sources'
import { noteReaderStore } from '@/lib/stores/note-reader'
import { noteStore } from '@/lib/stores/notes'
import { noticeStore } from '@/lib/stores/notices'
import { KEPT_DAYS } from '@/lib/stores/recently-deleted'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { NoteWriter } from './note-writer'

const PARTS = [
  { name: 'sentence', icon: Pencil },
  { name: 'text', icon: FileText },
  { name: 'label', icon: Tag },
] as const

type NoteMenuProps = { note: Note; onClose(): void; onLeave(): void }

export function NoteMenu({ note, onClose, onLeave }: NoteMenuProps) {
  const { t } = useTranslation(['notes', 'common', 'favourites'])
  const app = useApp()
  const { rewrite, rename, remove } = useActions(noteStore)
  const { show } = useActions(noticeStore)
  const sentence = useAppStore(noteReaderStore, ({ sentences, position }) => sentences.at(position))
  const [part, setPart] = useState<(typeof PARTS)[number]['name'] | null>(null)
  const { id, label, text } = note

  async function saveLabel(typed: string) {
    const sizes = { length: countCharacters(typed), limit: PHRASE_LIMITS.label }
    if (sizes.length <= sizes.limit) return rename(id, typed)
    show({ text: t('favourites:problems.tooLong', sizes), tone: 'error' })
    return false
  }

  if (part === 'label') {
    return (
      <NoteWriter
        title={t('parts.label')}
        draftName={`note ${id} label`}
        value={hasAutomaticLabel(note) ? '' : label}
        onSave={saveLabel}
        onClose={onClose}
      />
    )
  }
  if (part) {
    const { start, end } = (part === 'sentence' && sentence) || { start: 0, end: text.length }
    return (
      <NoteWriter
        title={t(`parts.${part}`)}
        draftName={`note ${id} ${start}-${end}`}
        value={text.slice(start, end)}
        onSave={(typed) => rewrite(id, text.slice(0, start) + typed.trim() + text.slice(end))}
        onClose={onClose}
      />
    )
  }
  return (
    <Dialog
      title={t('edit')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:close')} icon={X} onSelect={onClose} className="flex-1" />
          <Button
            label={t('favourites:actions.load')}
            icon={MessageSquareText}
            onSelect={() => {
              continueInMessage(app, text)
              onLeave()
            }}
            className="flex-1"
          />
          <ConfirmButton
            label={t('common:delete')}
            icon={Trash}
            destructive
            title={t('favourites:delete.title', { label })}
            text={t('favourites:delete.text', { days: KEPT_DAYS })}
            onConfirm={() => remove(note)}
          />
        </>
      }>
      <Row className="h-20 tablet:h-28">
        {PARTS.map(({ name, icon }) => (
          <Button
            key={name}
            label={t(`parts.${name}`)}
            icon={icon}
            variant="plain"
            stacked
            onSelect={() => setPart(name)}
            className="flex-1"
          />
        ))}
      </Row>
    </Dialog>
  )
}
