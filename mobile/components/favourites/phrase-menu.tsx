import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Pencil from 'lucide-react-native/icons/pencil'
import Send from 'lucide-react-native/icons/send'
import Trash from 'lucide-react-native/icons/trash'
import Volume2 from 'lucide-react-native/icons/volume-2'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Dialog } from '@/components/ui/dialog'
import { Row } from '@/components/ui/row'
import { shortCaptionOf } from '@/lib/favourites/caption'
import type { Phrase } from '@/lib/favourites/phrase'
import { phraseStore } from '@/lib/stores/phrases'
import { KEPT_DAYS } from '@/lib/stores/recently-deleted'
import { useActions, useAppStore } from '@/lib/use-app'
import { MoveDialog } from './move-dialog'
import { PhraseDialog } from './phrase-dialog'

/** Selecting a phrase can be set to do either. */
export const USUAL_ACTIONS = [
  { value: 'speak', icon: Volume2 },
  { value: 'load', icon: MessageSquareText },
] as const

const ACTIONS = [...USUAL_ACTIONS, { value: 'send', icon: Send }] as const

export type PhraseAction = (typeof ACTIONS)[number]['value']

type PhraseMenuProps = {
  phrase: Phrase
  /** The list that it was chosen from. */
  among: Phrase[]
  onAction(action: PhraseAction): void
  onClose(): void
}

export function PhraseMenu({ phrase, among, onAction, onClose }: PhraseMenuProps) {
  const { t } = useTranslation(['favourites', 'common'])
  const { remove } = useActions(phraseStore)
  const label = useAppStore(phraseStore, ({ phrases }) => shortCaptionOf(phrase, phrases))
  const [step, setStep] = useState<'menu' | 'edit' | 'move' | 'delete'>('menu')

  if (step === 'edit') return <PhraseDialog initial={phrase} id={phrase.id} onClose={onClose} />
  if (step === 'move') return <MoveDialog phrase={phrase} among={among} onClose={onClose} />
  if (step === 'delete') {
    return (
      <ConfirmDialog
        title={t('delete.title', { label })}
        text={t('delete.text', { days: KEPT_DAYS })}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() => remove(phrase)}
        onClose={onClose}
      />
    )
  }
  return (
    <Dialog
      title={label}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:close')} icon={X} onSelect={onClose} className="flex-1" />
          <Button
            label={t('common:edit')}
            icon={Pencil}
            onSelect={() => setStep('edit')}
            className="flex-1"
          />
          <Button
            label={t('move.key')}
            icon={ArrowUpDown}
            disabled={among.length < 2}
            onSelect={() => setStep('move')}
            className="flex-1"
          />
          <Button
            label={t('common:delete')}
            icon={Trash}
            variant="alert"
            risky
            onSelect={() => setStep('delete')}
            className="flex-1"
          />
        </>
      }>
      <Row className="h-20 tablet:h-32">
        {ACTIONS.map(({ value, icon }) => (
          <Button
            key={value}
            label={t(`actions.${value}`)}
            icon={icon}
            variant="tinted"
            stacked
            className="flex-1"
            onSelect={() => {
              onClose()
              onAction(value)
            }}
          />
        ))}
      </Row>
    </Dialog>
  )
}
