import List from 'lucide-react-native/icons/list'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { ReplyKey } from '@/components/favourites/reply-key'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import type { Note } from '@/lib/notes/note'
import { hasEnded, noteReaderStore } from '@/lib/stores/note-reader'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { useAppStore } from '@/lib/use-app'
import { NoteMenu } from './note-menu'
import { SentenceCard } from './sentence-card'
import { SentenceList } from './sentence-list'

type NoteReaderProps = {
  note: Note
  onBack(): void
  /** Returns to the message. */
  onLeave(): void
}

const REPLIES_ON_A_PHONE = 3

export function NoteReader({ note, onBack, onLeave }: NoteReaderProps) {
  const { t } = useTranslation(['notes', 'common'])
  const { short, wide } = useLook()
  const reader = useAppStore(noteReaderStore, (state) => state)
  const replies = useAppStore(quickPhraseStore, (quick) => quick.replies)
  const [open, setOpen] = useState<'sentences' | 'menu' | null>(null)
  const { sentences, position, said, saying } = reader
  const minor = { stacked: !wide, className: 'flex-1' }

  function pauseFor(dialog: typeof open) {
    reader.pause()
    setOpen(dialog)
  }

  // Only speech that would go on shows Pause, so that a late press cannot start the whole note.
  const main =
    saying === 'rest'
      ? { label: t('pause'), icon: Pause, onSelect: reader.pause }
      : hasEnded(reader)
        ? { label: t('toStart'), icon: SkipBack, onSelect: () => reader.goTo(0) }
        : { label: t('play'), icon: Play, onSelect: reader.play }

  return (
    <Dialog full title={note.label} onClose={onBack}>
      <SentenceCard />
      <Row className={short ? '' : 'h-20 tablet:h-28'}>
        <Button {...main} stacked={!wide} variant="primary" className="flex-[1.4]" />
        <Button {...minor} label={t('again')} icon={RotateCcw} onSelect={reader.again} />
        <Button
          {...minor}
          label={t('common:next')}
          icon={SkipForward}
          disabled={said !== 'none' && position === sentences.length - 1}
          onSelect={reader.next}
        />
      </Row>
      <ScanGroup order="actions">
        {replies.length > 0 && (
          <Row>
            {replies.slice(0, wide ? undefined : REPLIES_ON_A_PHONE).map((reply) => (
              <ReplyKey key={reply.id} reply={reply} className="flex-1" />
            ))}
          </Row>
        )}
        <Row>
          <BackButton onSelect={onBack} />
          <Button
            {...minor}
            label={t('common:previous')}
            icon={SkipBack}
            repeats
            disabled={position === 0}
            onSelect={() => reader.goTo(position - 1)}
          />
          <Button
            {...minor}
            label={t('sentences')}
            icon={List}
            onSelect={() => pauseFor('sentences')}
          />
          <Button
            {...minor}
            label={t('common:edit')}
            icon={Pencil}
            onSelect={() => pauseFor('menu')}
          />
        </Row>
      </ScanGroup>
      {open === 'sentences' && <SentenceList onClose={() => setOpen(null)} />}
      {open === 'menu' && <NoteMenu note={note} onClose={() => setOpen(null)} onLeave={onLeave} />}
    </Dialog>
  )
}
