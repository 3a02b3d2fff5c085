import AudioLines from 'lucide-react-native/icons/audio-lines'
import Download from 'lucide-react-native/icons/download'
import Mic from 'lucide-react-native/icons/mic'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TransferDialog } from '@/components/data/transfer-dialog'
import { TextField } from '@/components/keyboard/text-field'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Pager } from '@/components/ui/pager'
import { Row } from '@/components/ui/row'
import { WordCard } from '@/components/ui/word-card'
import { NameEntry } from '@/components/vocabulary/checked-text'
import { NotReady } from '@/components/vocabulary/not-ready'
import { suggestLabel } from '@/lib/favourites/phrase'
import { canBeRecorded, keyOfWords, MAX_RECORDED_TEXT } from '@/lib/recordings/recording'
import { recordingStore } from '@/lib/stores/recordings'
import { transferStore } from '@/lib/stores/transfer'
import { useActions, useAppStore } from '@/lib/use-app'
import { RecordingDialog } from './recording-dialog'

const WORTH_A_SEARCH = 16

export function RecordingsScreen() {
  const { t } = useTranslation(['voice', 'symbols'])
  const { recordings, status, reload, reword } = useAppStore(recordingStore, (state) => state)
  const { pickRecordings } = useActions(transferStore)
  const [query, setQuery] = useState('')
  const [openText, setOpenText] = useState('')
  const [typing, setTyping] = useState(false)
  const keys = useMemo(() => [...recordings.keys()].sort(), [recordings])

  const title = t('recordings.title')
  if (status !== 'ready') return <NotReady {...{ title, status, reload }} />

  const searchable = keys.length > WORTH_A_SEARCH
  const sought = searchable ? keyOfWords(query) : ''
  const found = keys.filter((key) => key.includes(sought)).map((key) => recordings.get(key)!)
  const add = { label: t('recordings.add'), icon: Mic, onSelect: () => setTyping(true) }
  const importing = {
    label: t('recordings.import'),
    icon: Download,
    touchOnly: true,
    onSelect: pickRecordings,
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
      {keys.length > 0 && (
        <Row>
          <Button {...importing} className="flex-1" />
          <Button {...add} variant="primary" className="flex-1" />
        </Row>
      )}
      {searchable && (
        <TextField
          label={t('recordings.find')}
          value={query}
          error={found.length === 0 ? t('recordings.noMatch') : undefined}
          onChange={setQuery}
        />
      )}
      {keys.length === 0 ? (
        <>
          <EmptyState
            icon={AudioLines}
            title={t('recordings.none')}
            text={t('recordings.how')}
            action={add}
            otherAction={importing}
          />
          <Row>
            <BackButton />
          </Row>
        </>
      ) : (
        <Pager
          key={sought}
          items={found}
          keyOf={({ id }) => id}
          cell={{ width: 165, height: 56 }}
          renderItem={({ text }) => (
            <WordCard word={suggestLabel(text)} onSelect={() => setOpenText(text)} />
          )}
          footer={<BackButton />}
        />
      )}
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
