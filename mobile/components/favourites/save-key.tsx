import Star from 'lucide-react-native/icons/star'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/ui/button'
import { draftOf } from '@/lib/favourites/phrase'
import { messageStore } from '@/lib/stores/message'
import { noticeStore } from '@/lib/stores/notices'
import { useActions, useApp } from '@/lib/use-app'
import { PhraseDialog } from './phrase-dialog'

export function SaveKey(look: Pick<ButtonProps, 'stacked' | 'className'>) {
  const { t } = useTranslation(['common', 'speak'])
  const messages = messageStore(useApp())
  const { show } = useActions(noticeStore)
  const [saving, setSaving] = useState('')

  function open() {
    if (!messages.getState().mayStore()) return
    const text = messages.getState().message.text.trim()
    if (text) setSaving(text)
    else show({ text: t('speak:writeFirst') })
  }

  return (
    <>
      <Button {...look} label={t('save')} icon={Star} onSelect={open} />
      {saving ? <PhraseDialog initial={draftOf(saving)} onClose={() => setSaving('')} /> : null}
    </>
  )
}
