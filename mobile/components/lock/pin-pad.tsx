import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DigitPad } from '@/components/ui/digit-pad'
import { Column } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { PIN_LENGTH } from '@/lib/pin'

type PinPadProps = {
  prompt: string
  /** Why the last try failed, or what to type. */
  note?: string
  disabled?: boolean
  onSubmit(digits: string): Promise<unknown> | void
}

export function PinPad({ prompt, note, disabled, onSubmit }: PinPadProps) {
  const { t } = useTranslation('lock')
  const [digits, setDigits] = useState('')
  const [busy, setBusy] = useState(false)
  const waiting = disabled || busy

  async function submit() {
    setBusy(true)
    await onSubmit(digits)
    setDigits('')
    setBusy(false)
  }

  return (
    <Column className="w-full max-w-xl flex-1 justify-center self-center">
      <View role="status" className="items-center gap-1 px-2">
        <Text variant="heading" className="text-center">
          {prompt}
        </Text>
        <Text tone="muted" className="text-center">
          {note ?? ' '}
        </Text>
        <Text variant="display" className="tracking-widest">
          {'●'.repeat(digits.length).padEnd(PIN_LENGTH.min, '○')}
        </Text>
      </View>
      <DigitPad
        plainTap
        digits={digits}
        maxLength={PIN_LENGTH.max}
        disabled={waiting}
        onChange={setDigits}
        enter={{
          label: t('enter'),
          disabled: waiting || digits.length < PIN_LENGTH.min,
          onSelect: submit,
        }}
      />
    </Column>
  )
}
