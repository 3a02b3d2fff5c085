import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { CARD_PADDING, CardText, type Wording } from './card'
import { Icon, type IconShape, IconTile } from './icon'
import { Tile, type TileProps } from './tile'
import { TileText } from './tile-text'
import { useLook } from './use-look'

type RowProps = TileProps &
  Wording & {
    icon?: IconShape
    /** Takes the height of its cell, and fits its words to that. */
    fill?: boolean
  }

export function ChoiceRow(props: RowProps) {
  return (
    <WordedRow role="radio" {...props}>
      {props.children}
      <ChoiceMark chosen={props.chosen} />
    </WordedRow>
  )
}

export function ChoiceMark({ chosen }: { chosen?: boolean }) {
  return <Icon shape={chosen ? CircleCheck : Circle} size={useLook().tablet ? 28 : 22} />
}

export function LinkRow(props: RowProps) {
  return (
    <WordedRow {...props}>
      {props.children}
      <Icon shape={ChevronRight} tone="muted" />
    </WordedRow>
  )
}

type ToggleProps = Omit<RowProps, 'onSelect'> & { value: boolean; onChange(value: boolean): void }

export function ToggleRow({ value, onChange, ...props }: ToggleProps) {
  return (
    <WordedRow role="switch" chosen={value} onSelect={() => onChange(!value)} {...props}>
      <View
        className={cn(
          'h-8 w-14 justify-center rounded-full border px-0.5',
          value ? 'items-end border-accent bg-accent' : 'items-start border-edge bg-function'
        )}>
        <View
          className={cn(
            'h-6 w-6 items-center justify-center rounded-full',
            value ? 'bg-on-accent' : 'bg-edge'
          )}>
          {value && <Icon shape={Check} size={16} />}
        </View>
      </View>
    </WordedRow>
  )
}

export function WordedRow({ icon, description, fill, className, children, ...tile }: RowProps) {
  const { label, role = 'button', chosen = false, disabled } = tile
  const frame = cn(
    'flex-row items-center gap-3',
    CARD_PADDING,
    fill && 'flex-1 py-0.5 tablet:py-1',
    className
  )
  const tone = disabled ? 'muted' : tile.variant === 'alert' ? 'alert' : 'accent'
  const face = (
    <>
      {icon && <IconTile shape={icon} tone={tone} className={disabled ? 'bg-page' : ''} />}
      {fill ? (
        <TileText {...{ label, description }} tone="ink" />
      ) : (
        <CardText {...{ label, description }} />
      )}
    </>
  )

  // A disabled target fades, and the reason that this one gives must stay easy to read.
  if (disabled) {
    return (
      <View
        accessible
        role={role}
        aria-label={description ? `${label}, ${description}` : label}
        aria-checked={role === 'button' ? undefined : chosen}
        aria-disabled
        aria-busy={tile.busy}
        testID={tile.testID}
        className={cn('min-h-target rounded-xl border border-dashed border-edge', frame)}>
        {face}
        <View className="flex-row items-center gap-3 opacity-30">{children}</View>
      </View>
    )
  }
  return (
    <Tile detail={description} icon={icon} {...tile} className={frame}>
      {face}
      {children}
    </Tile>
  )
}
