import X from 'lucide-react-native/icons/x'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Dialog } from '@/components/ui/dialog'
import { splitForSpeech } from '@/lib/speech/segments'
import { messageStore } from '@/lib/stores/message'
import { useActions } from '@/lib/use-app'

const LONGEST_QUOTE = 80

/** It quotes the last message, so that nobody erases another than they think. */
export function ForgetDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['comfort', 'common'])
  const { lastSaid, forget } = useActions(messageStore)
  const [text, setText] = useState<string | null>()
  useEffect(() => void lastSaid().then(setText), [lastSaid])

  if (text === undefined) return null
  if (text === null) {
    const close = (
      <Button label={t('common:close')} icon={X} onSelect={onClose} className="flex-1" />
    )
    return <Dialog title={t('forget.nothing')} onClose={onClose} actions={close} />
  }
  const [start, more] = splitForSpeech(text, LONGEST_QUOTE)
  return (
    <ConfirmDialog
      destructive
      title={t('forget.title')}
      text={t('forget.text', { message: more ? `${start}…` : start })}
      confirmLabel={t('forget.confirm')}
      onConfirm={() => void forget(text)}
      onClose={onClose}
    />
  )
}
