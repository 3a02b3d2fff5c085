import Delete from 'lucide-react-native/icons/delete'
import Tv from 'lucide-react-native/icons/tv'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { Column, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'

const DIGIT_ROWS = ['123', '456', '789', '0']
const MOST_DIGITS = 4
const DIGIT_SIZE = 28

type ChannelDialogProps = { onEnter(channel: number): void; onClose(): void }

/** The number goes as a whole, since a TV would not wait for a slow user's second digit. */
export function ChannelDialog({ onEnter, onClose }: ChannelDialogProps) {
  const { t } = useTranslation('home')
  const [digits, setDigits] = useState('')
  const key = { variant: 'plain', textSize: DIGIT_SIZE, className: 'flex-1' } as const

  function enter() {
    onEnter(Number(digits))
    onClose()
  }

  return (
    <Dialog full title={t('action.channel')} onClose={onClose}>
      <Column className="w-full max-w-4xl flex-1 self-center">
        <Card role="status" className="items-center">
          <Text variant="title">{digits || '–'}</Text>
        </Card>
        {DIGIT_ROWS.map((row) => (
          <Row key={row} className="flex-1">
            {[...row].map((digit) => (
              <Button
                key={digit}
                {...key}
                label={digit}
                onSelect={() => setDigits((digits + digit).slice(0, MOST_DIGITS))}
              />
            ))}
            {row === '0' && (
              <Button
                {...key}
                variant="function"
                label={t('deleteDigit')}
                icon={Delete}
                iconOnly
                onSelect={() => setDigits(digits.slice(0, -1))}
              />
            )}
          </Row>
        ))}
        <Row>
          <BackButton onSelect={onClose} />
          <Button
            label={t('watch')}
            icon={Tv}
            variant="primary"
            disabled={Number(digits) === 0}
            onSelect={enter}
            className="flex-1"
          />
        </Row>
      </Column>
    </Dialog>
  )
}
