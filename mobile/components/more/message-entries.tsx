import Copy from 'lucide-react-native/icons/copy'
import Maximize from 'lucide-react-native/icons/maximize'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { withCapitals } from '@/lib/message/capitals'
import { messageStore } from '@/lib/stores/message'
import { noticeStore } from '@/lib/stores/notices'
import { useActions, useApp, useSetting } from '@/lib/use-app'
import { type PanelEntryProps, PanelKey } from './panel-key'
import { ShowDialog } from './show-dialog'

export function ShowEntry({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('speak')
  const [shown, setShown] = useState('')
  return (
    <>
      <PanelKey label={t('show.key')} icon={Maximize} onSelect={useMessageForReaders(setShown)} />
      {shown ? <ShowDialog text={shown} onClose={onDone} /> : null}
    </>
  )
}

export function CopyEntry({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('speak')
  const { clipboard } = useApp().services
  const { show } = useActions(noticeStore)
  const failed = useFailure('copy')
  const copy = useMessageForReaders((text) => {
    onDone()
    clipboard.write(text).then(() => show({ text: t('copy.done') }), failed)
  })
  return <PanelKey label={t('copy.key')} icon={Copy} onSelect={copy} />
}

export function ShareEntry({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('speak')
  const { shareText } = useApp().services
  const failed = useFailure('share')
  const share = useMessageForReaders((text) => {
    onDone()
    shareText(text).catch(failed)
  })
  return <PanelKey label={t('share.key')} icon={Share} touchOnly onSelect={share} />
}

/** A handler that passes on the message with its capitals, or says that there is none. */
function useMessageForReaders(take: (text: string) => void) {
  const { t } = useTranslation('speak')
  const messages = messageStore(useApp())
  const { show } = useActions(noticeStore)
  const [language] = useSetting('language')
  return () => {
    const text = messages.getState().message.text.trim()
    if (text) take(withCapitals(text, language))
    else show({ text: t('writeFirst') })
  }
}

function useFailure(operation: 'copy' | 'share') {
  const { t } = useTranslation('speak')
  const { log } = useApp()
  const { show } = useActions(noticeStore)
  return (cause: unknown) => {
    log.record(operation, cause)
    show({ text: t(`${operation}.failed`), tone: 'error' })
  }
}
