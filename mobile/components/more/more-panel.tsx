import type { ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { ReplyKey } from '@/components/favourites/reply-key'
import { OtherRoomEntries } from '@/components/intercom/other-room-entries'
import { BackButton } from '@/components/ui/back-button'
import { Dialog } from '@/components/ui/dialog'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { useAppStore } from '@/lib/use-app'
import { ComfortEntry, ForgetEntry, PrivateEntry } from './comfort-entries'
import { CopyEntry, ShareEntry, ShowEntry } from './message-entries'
import { NotesEntry, ParkEntry } from './note-entries'
import type { PanelEntryProps } from './panel-key'
import { QuickPhrasesEntry } from './quick-phrases-entry'

/** Each draws a `PanelKey`, and any dialog that it opens. One that may draw nothing goes last. */
const ENTRIES: ComponentType<PanelEntryProps>[] = [
  ShowEntry,
  CopyEntry,
  ShareEntry,
  NotesEntry,
  ParkEntry,
  QuickPhrasesEntry,
  PrivateEntry,
  ForgetEntry,
  ComfortEntry,
  OtherRoomEntries,
]

/** The quick replies, and then whatever else has no room on Speak. */
export function MorePanel({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('speak')
  const { short } = useLook()
  const replies = useAppStore(quickPhraseStore, (quick) => quick.replies)
  return (
    <Dialog full title={t('moreTitle')} onClose={onDone} actions={<BackButton onSelect={onDone} />}>
      {replies.length > 0 && (
        <Row className="flex-1 flex-wrap content-stretch">
          {replies.map((reply) => (
            <ReplyKey
              key={reply.id}
              reply={reply}
              onSaid={onDone}
              className={short ? 'flex-1' : 'grow basis-[30%]'}
            />
          ))}
        </Row>
      )}
      <Row className="flex-[2] flex-wrap content-stretch">
        {ENTRIES.map((Entry, place) => (
          <Entry key={place} onDone={onDone} />
        ))}
      </Row>
    </Dialog>
  )
}
