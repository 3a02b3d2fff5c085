import { Button, type ButtonProps } from './button'
import type { IconShape } from './icon'
import { Row } from './row'

export type Chip<Value> = {
  value: Value
  label: string
  icon?: IconShape
  disabled?: boolean
  risky?: boolean
  prepare?(): void
  style?: ButtonProps['style']
}

type ChipsProps<Value> = {
  /** The name of the group, for screen readers. */
  label: string
  options: readonly Chip<Value>[]
  value: Value
  onChange(value: Value): void
  className?: string
}

export function Chips<Value>({ label, options, value, onChange, className }: ChipsProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} className={className}>
      {options.map(({ value: option, ...chip }) => (
        <Button
          key={String(option)}
          {...chip}
          role="radio"
          variant="plain"
          chosen={option === value}
          onSelect={() => onChange(option)}
          className="flex-1"
        />
      ))}
    </Row>
  )
}
