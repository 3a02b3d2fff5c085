import Check from 'lucide-react-native/icons/check'
import Delete from 'lucide-react-native/icons/delete'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from './button'
import { Row } from './row'
import { useTextSize } from './text'
import { useLook } from './use-look'

type DigitPadProps = Pick<ButtonProps, 'disabled' | 'plainTap'> & {
  digits: string
  maxLength: number
  onChange(digits: string): void
  /** The key that ends the entry. */
  enter: ButtonProps
}

/** Its rows share the height of the column that they stand in. */
export function DigitPad({ digits, maxLength, onChange, enter, ...everyKey }: DigitPadProps) {
  const { t } = useTranslation('speak')
  const { short } = useLook()
  const textSize = useTextSize('display')

  function keyFor(sign: string): ButtonProps {
    if (sign === '=') return { icon: Check, iconOnly: true, variant: 'primary', ...enter }
    if (sign === '<') {
      const onSelect = () => onChange(digits.slice(0, -1))
      return { label: t('keys.backspace'), icon: Delete, iconOnly: true, repeats: true, onSelect }
    }
    const onSelect = () => onChange((digits + sign).slice(0, maxLength))
    return { label: sign, variant: 'plain', onSelect }
  }

  return (short ? ['12345<', '67890='] : ['123', '456', '789', '<0=']).map((row) => (
    <Row key={row} className="max-h-24 flex-1 tablet:max-h-28">
      {[...row].map((sign) => (
        <Button key={sign} {...everyKey} {...keyFor(sign)} textSize={textSize} className="flex-1" />
      ))}
    </Row>
  ))
}
