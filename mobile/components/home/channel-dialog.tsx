import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { DigitPad } from '@/components/ui/digit-pad'
import { Column } from '@/components/ui/row'
import { Text } from '@/components/ui/text'

const MOST_DIGITS = 4

type ChannelDialogProps = { onEnter(channel: number): void; onClose(): void }

/** The number goes as a whole, since a TV would not wait for a slow user's second digit. */
export function ChannelDialog({ onEnter, onClose }: ChannelDialogProps) {
  const { t } = useTranslation('home')
  const [digits, setDigits] = useState('')

  function enter() {
    onEnter(Number(digits))
    onClose()
  }

  return (
    <Dialog
      full
      title={t('action.channel')}
      onClose={onClose}
      actions={<BackButton onSelect={onClose} />}>
      <Column className="w-full max-w-xl flex-1 justify-center self-center">
        <Card role="status" className="items-center">
          <Text variant="display">{digits || '–'}</Text>
        </Card>
        <DigitPad
          digits={digits}
          maxLength={MOST_DIGITS}
          onChange={setDigits}
          enter={{
            label: t('watch'),
            sends: true,
            disabled: Number(digits) === 0,
            onSelect: enter,
          }}
        />
      </Column>
    </Dialog>
  )
}
