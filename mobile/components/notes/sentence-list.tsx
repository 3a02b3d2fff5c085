import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Dialog } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { Pager } from '@/components/ui/pager'
import { Text } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { splitForSpeech } from '@/lib/speech/segments'
import { noteReaderStore } from '@/lib/stores/note-reader'
import { useAppStore } from '@/lib/use-app'

const CHARACTERS_SHOWN = 110

export function SentenceList({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('notes')
  const { sentences, position, goTo } = useAppStore(noteReaderStore, (reader) => reader)

  function renderSentence(place: number) {
    const [opening, more] = splitForSpeech(sentences[place].text, CHARACTERS_SHOWN)
    const label = more ? `${opening}…` : opening
    return (
      <Tile
        label={label}
        chosen={place === position}
        onSelect={() => {
          goTo(place)
          onClose()
        }}
        className="flex-1 flex-row items-center gap-3 px-3 py-1">
        <Text variant="caption" className="font-semibold">
          {place + 1}
        </Text>
        <FitText variant="body" fill grows>
          {label}
        </FitText>
      </Tile>
    )
  }

  return (
    <Dialog full title={t('sentences')} onClose={onClose}>
      <Pager
        items={sentences.map((_, place) => place)}
        keyOf={String}
        startAt={position}
        cell={{ width: 300, height: 56 }}
        sizing="filling"
        renderItem={renderSentence}
        footer={<BackButton onSelect={onClose} />}
      />
    </Dialog>
  )
}
