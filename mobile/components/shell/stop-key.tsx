import OctagonX from 'lucide-react-native/icons/octagon-x'
import Square from 'lucide-react-native/icons/square'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { bedStore } from '@/lib/stores/bed'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useAppStore } from '@/lib/use-app'

/**
 * One key for speech and the bed, so that nobody in pain can pick the wrong Stop. While a bed may be
 * moving it leaves speech alone, which may be a call for help.
 */
export function StopKey({ width }: { width: number }) {
  const { t } = useTranslation(['common', 'assistant'])
  const speaking = useAppStore(speechStore, (speech) => speech.speaking)
  const { stop: stopSpeech } = useActions(speechStore)
  const { stoppableId, mayBeMoving, pending, stop: stopBed } = useAppStore(bedStore, (bed) => bed)
  const forBed = stoppableId !== null && (mayBeMoving || pending !== null || !speaking)

  function stop() {
    if (stoppableId) void stopBed(stoppableId)
    if (!forBed) stopSpeech()
  }

  return (
    <Button
      label={forBed ? t('assistant:bed.stop') : t('stop')}
      icon={forBed ? OctagonX : Square}
      variant={forBed ? 'alert' : 'primary'}
      stacked={forBed}
      emergency={mayBeMoving}
      onSelect={stop}
      style={{ width }}
    />
  )
}
