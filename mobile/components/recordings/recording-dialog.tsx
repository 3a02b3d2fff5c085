import AudioLines from 'lucide-react-native/icons/audio-lines'
import Check from 'lucide-react-native/icons/check'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { Dialog } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Row } from '@/components/ui/row'
import { StatusStrip } from '@/components/ui/status-strip'
import { keyOfWords, type Recording } from '@/lib/recordings/recording'
import { microphoneStore } from '@/lib/stores/microphone'
import { KEPT_DAYS } from '@/lib/stores/recently-deleted'
import { recordingStore } from '@/lib/stores/recordings'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useAppStore } from '@/lib/use-app'

type RecordingDialogProps = { text: string; onReword?(): void; onClose(): void }

/** It takes the whole screen, since the words are read aloud from it. */
export function RecordingDialog({ text, onReword, onClose }: RecordingDialogProps) {
  const { t } = useTranslation(['voice', 'common'])
  const { checkPermission, record, finish, cancel } = useActions(microphoneStore)
  const [stage, permission] = useAppStore(
    microphoneStore,
    (microphone) => [microphone.stage, microphone.permission] as const
  )
  const recording = useAppStore(recordingStore, ({ recordings }) =>
    recordings.get(keyOfWords(text))
  )
  const live = stage === 'recording'

  useEffect(() => {
    checkPermission()
    return cancel
  }, [checkPermission, cancel])

  return (
    <Dialog
      full
      title={t('recording.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t(live ? 'common:cancel' : 'common:done')}
            onSelect={live ? cancel : onClose}
            className="flex-1"
          />
          <Button
            label={t(`recording.${live ? 'finish' : recording ? 'again' : 'start'}`)}
            icon={live ? Check : Mic}
            variant="primary"
            risky={!live && recording !== undefined}
            touchOnly={permission !== 'granted'}
            busy={stage === 'starting' || stage === 'saving'}
            onSelect={live ? finish : () => record(text)}
            className="flex-[2]"
          />
        </>
      }>
      <Card className="flex-1">
        <FitText variant="display" fill grows centred>
          {text}
        </FitText>
      </Card>
      <Status recorded={recording !== undefined} />
      <View className="h-target justify-center">
        {live ? <Loudness /> : <Tools {...{ text, recording, onReword }} />}
      </View>
    </Dialog>
  )
}

function Status({ recorded }: { recorded: boolean }) {
  const { t } = useTranslation('voice')
  const state = useAppStore(microphoneStore, ({ stage, problem }) =>
    stage === 'recording' ? 'listening' : (problem ?? (recorded ? 'recorded' : 'none'))
  )
  const isFine = state === 'listening' || state === 'recorded'
  return (
    <StatusStrip
      fixedHeight
      icon={state === 'recorded' ? AudioLines : isFine || state === 'none' ? Mic : MicOff}
      mood={isFine ? 'good' : state === 'none' ? 'plain' : 'warning'}
      label={t(`recording.states.${state}.label`)}
      description={t(`recording.states.${state}.description`)}
    />
  )
}

function Loudness() {
  const { t } = useTranslation('voice')
  const percent = useAppStore(microphoneStore, ({ take }) => Math.round(take.loudness * 100))
  return <ProgressBar label={t('recording.loudness')} percent={percent} />
}

type ToolsProps = Pick<RecordingDialogProps, 'text' | 'onReword'> & { recording?: Recording }

function Tools({ text, recording, onReword }: ToolsProps) {
  const { t } = useTranslation(['voice', 'common', 'settings'])
  const { pickFor, remove } = useActions(recordingStore)
  const { cancel } = useActions(microphoneStore)
  const { announce } = useActions(speechStore)

  async function pick() {
    cancel()
    if (await pickFor(text)) announce(text)
  }

  return (
    <Row>
      <Button
        label={t('settings:voice.listen')}
        icon={Play}
        onSelect={() => announce(text)}
        className="flex-1"
      />
      <Button
        label={t('recording.file')}
        icon={FolderOpen}
        touchOnly
        onSelect={pick}
        className="flex-1"
      />
      {recording && onReword && (
        <Button label={t('recording.words')} icon={Pencil} onSelect={onReword} className="flex-1" />
      )}
      {recording && (
        <ConfirmButton
          label={t('common:delete')}
          icon={Trash}
          destructive
          title={t('recording.deleteTitle')}
          text={t('recording.deleteText', { days: KEPT_DAYS })}
          onConfirm={() => remove(recording)}
        />
      )}
    </Row>
  )
}
