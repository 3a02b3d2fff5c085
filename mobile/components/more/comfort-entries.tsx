import EyeOff from 'lucide-react-native/icons/eye-off'
import MessageSquareX from 'lucide-react-native/icons/message-square-x'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ComfortDialog } from '@/components/comfort/comfort-dialog'
import { ForgetDialog } from '@/components/comfort/forget-dialog'
import { messageStore } from '@/lib/stores/message'
import { useActions, useAppStore } from '@/lib/use-app'
import { type PanelEntryProps, PanelKey } from './panel-key'

export function PrivateEntry({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('comfort')
  const { setPrivate } = useActions(messageStore)
  // Once a private message has been said, the key is for the next one.
  const marked = useAppStore(messageStore, ({ message }) =>
    message.finished ? message.privacy === 'andNext' : message.privacy !== undefined
  )
  return (
    <PanelKey
      label={t(marked ? 'private.unmark' : 'private.mark')}
      icon={EyeOff}
      variant={marked ? 'tinted' : 'function'}
      risky={marked}
      onSelect={() => {
        onDone()
        void setPrivate(!marked)
      }}
    />
  )
}

export function ForgetEntry({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('comfort')
  const [open, setOpen] = useState(false)
  return (
    <>
      <PanelKey label={t('forget.label')} icon={MessageSquareX} onSelect={() => setOpen(true)} />
      {open && <ForgetDialog onClose={onDone} />}
    </>
  )
}

export function ComfortEntry({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('comfort')
  const [open, setOpen] = useState(false)
  return (
    <>
      <PanelKey label={t('title')} icon={SlidersHorizontal} onSelect={() => setOpen(true)} />
      {open && <ComfortDialog onClose={onDone} />}
    </>
  )
}
