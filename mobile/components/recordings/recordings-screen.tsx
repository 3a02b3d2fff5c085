import AudioLines from 'lucide-react-native/icons/audio-lines'
import Download from 'lucide-react-native/icons/download'
import Mic from 'lucide-react-native/icons/mic'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TransferDialog } from '@/components/data/transfer-dialog'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Row } from '@/components/ui/row'
import { WordCard } from '@/components/ui/word-card'
import { NameEntry } from '@/components/vocabulary/checked-text'
import { NotReady } from '@/components/vocabulary/not-ready'
import { WordList } from '@/components/vocabulary/word-list'
import { suggestLabel } from '@/lib/favourites/phrase'
import { canBeRecorded, keyOfWords, MAX_RECORDED_TEXT } from '@/lib/recordings/recording'
import { recordingStore } from '@/lib/stores/recordings'
import { transferStore } from '@/lib/stores/transfer'
import { useActions, useAppStore } from '@/lib/use-app'
import { RecordingDialog } from './recording-dialog'

export function RecordingsScreen() {
  const { t } = useTranslation(['voice', 'symbols'])
  const { recordings, status, reload, reword } = useAppStore(recordingStore, (state) => state)
  const { pickRecordings } = useActions(transferStore)
  const [openText, setOpenText] = useState('')
  const [typing, setTyping] = useState(false)
  const keys = useMemo(() => [...recordings.keys()].sort(), [recordings])

  const title = t('recordings.title')
  if (status !== 'ready') return <NotReady {...{ title, status, reload }} />

  const add = { label: t('recordings.add'), icon: Mic, onSelect: () => setTyping(true) }
  const importing = {
    label: t('recordings.import'),
    icon: Download,
    touchOnly: true,
    onSelect: pickRecordings,
  }

  function find(query: string) {
    const sought = keyOfWords(query)
    return keys.filter((key) => key.includes(sought)).map((key) => recordings.get(key)!)
  }

  async function takeWords(text: string) {
    if (!canBeRecorded(text)) return t('symbols:problems.noLetters')
    const open = recordings.get(keyOfWords(openText))
    if (open && open.text !== text && !(await reword(open, text))) return false
    setOpenText(text)
    return true
  }

  return (
    <Screen title={title}>
      {keys.length === 0 ? (
        <EmptyState
          icon={AudioLines}
          title={t('recordings.none')}
          text={t('recordings.how')}
          action={add}
          otherAction={importing}
        />
      ) : (
        <WordList
          items={find('')}
          find={find}
          search={{ label: t('recordings.find'), noMatch: t('recordings.noMatch') }}
          renderItem={({ text }) => (
            <WordCard word={suggestLabel(text)} onSelect={() => setOpenText(text)} />
          )}
        />
      )}
      <Row>
        <BackButton />
        {keys.length > 0 && (
          <>
            <Button {...importing} className="flex-1" />
            <Button {...add} variant="primary" className="flex-1" />
          </>
        )}
      </Row>
      {openText !== '' && (
        <RecordingDialog
          text={openText}
          onReword={() => setTyping(true)}
          onClose={() => setOpenText('')}
        />
      )}
      {typing && (
        <NameEntry
          title={t('recordings.whichWords')}
          value={openText}
          limit={MAX_RECORDED_TEXT}
          onSave={takeWords}
          onClose={() => setTyping(false)}
        />
      )}
      <TransferDialog />
    </Screen>
  )
}
