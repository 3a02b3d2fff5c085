import Check from 'lucide-react-native/icons/check'
import Delete from 'lucide-react-native/icons/delete'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Column, Row } from '@/components/ui/row'
import { Text, useTextSize } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import { PIN_LENGTH } from '@/lib/pin'

type PinPadProps = {
  prompt: string
  /** Why the last try failed, or what to type. */
  note?: string
  disabled?: boolean
  onSubmit(digits: string): Promise<unknown> | void
}

export function PinPad({ prompt, note, disabled, onSubmit }: PinPadProps) {
  const { t } = useTranslation(['lock', 'speak'])
  const { short } = useLook()
  const [digits, setDigits] = useState('')
  const [busy, setBusy] = useState(false)
  const key = {
    plainTap: true,
    className: 'flex-1',
    textSize: useTextSize('display'),
    disabled: disabled || busy,
  }

  async function submit() {
    setBusy(true)
    await onSubmit(digits)
    setDigits('')
    setBusy(false)
  }

  function keyFor(sign: string) {
    if (sign === '<') {
      return (
        <Button
          key={sign}
          {...key}
          label={t('speak:keys.backspace')}
          icon={Delete}
          iconOnly
          repeats
          onSelect={() => setDigits(digits.slice(0, -1))}
        />
      )
    }
    if (sign === '=') {
      return (
        <Button
          key={sign}
          {...key}
          label={t('enter')}
          icon={Check}
          iconOnly
          variant="primary"
          disabled={key.disabled || digits.length < PIN_LENGTH.min}
          onSelect={submit}
        />
      )
    }
    return (
      <Button
        key={sign}
        {...key}
        label={sign}
        variant="plain"
        onSelect={() => setDigits((digits + sign).slice(0, PIN_LENGTH.max))}
      />
    )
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
      {(short ? ['12345<', '67890='] : ['123', '456', '789', '<0=']).map((row) => (
        <Row key={row} className="max-h-24 flex-1 tablet:max-h-28">
          {[...row].map(keyFor)}
        </Row>
      ))}
    </Column>
  )
}
