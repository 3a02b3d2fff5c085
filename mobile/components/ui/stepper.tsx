import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import type { Range } from '@/lib/profile'
import { clamp } from '@/lib/utils/numbers'
import { Button } from './button'
import { Card, CardText, type Wording } from './card'
import { FitText } from './fit-text'
import { Row } from './row'

type StepperProps = Wording & {
  value: number
  range: Range
  /** The value in plain units. */
  shown: string
  disabled?: boolean
  onChange(value: number): void
}

export function Stepper({
  label,
  description,
  value,
  range,
  shown,
  disabled,
  onChange,
}: StepperProps) {
  const { t } = useTranslation()
  const key = { iconOnly: true, repeats: true, disabled, className: 'tablet:w-24' }

  function step(direction: 1 | -1) {
    const onGrid = Number(((Math.round(value / range.step) + direction) * range.step).toFixed(4))
    const next = clamp(onGrid, range.min, range.max)
    if (next !== value) onChange(next)
  }

  return (
    <Card role="group" aria-label={label} className="flex-row items-center gap-1">
      <Row className="mr-1 flex-1">
        <CardText label={label} description={description} />
      </Row>
      <Button {...key} label={t('decrease', { label })} icon={Minus} onSelect={() => step(-1)} />
      <FitText variant="heading" centred aria-live="polite" className="w-16 tablet:w-28">
        {shown}
      </FitText>
      <Button {...key} label={t('increase', { label })} icon={Plus} onSelect={() => step(1)} />
    </Card>
  )
}
