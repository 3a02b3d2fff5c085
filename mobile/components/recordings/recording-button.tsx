import AudioLines from 'lucide-react-native/icons/audio-lines'
import Mic from 'lucide-react-native/icons/mic'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { canBeRecorded, keyOfWords } from '@/lib/recordings/recording'
import { recordingStore } from '@/lib/stores/recordings'
import { useAppStore } from '@/lib/use-app'
import { RecordingDialog } from './recording-dialog'

/** Stands beside the field that holds what a favourite, a quick phrase or a tile says. */
export function RecordingButton({ text }: { text: string }) {
  const { t } = useTranslation('voice')
  const recorded = useAppStore(recordingStore, ({ recordings }) => recordings.has(keyOfWords(text)))
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        label={t(recorded ? 'recording.recorded' : 'recording.record')}
        icon={recorded ? AudioLines : Mic}
        stacked
        disabled={!canBeRecorded(text)}
        onSelect={() => setOpen(true)}
        className="w-20 tablet:w-32"
      />
      {open && <RecordingDialog text={text.trim()} onClose={() => setOpen(false)} />}
    </>
  )
}
