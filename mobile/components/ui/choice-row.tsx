import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { CARD_PADDING, CardText, type Wording } from './card'
import { Icon, type IconShape, IconTile } from './icon'
import { Tile, type TileProps } from './tile'
import { useLook } from './use-look'

type RowProps = TileProps & Wording & { icon?: IconShape }

export function ChoiceRow(props: RowProps) {
  const size = useLook().tablet ? 28 : 22
  return (
    <WordedRow role="radio" {...props}>
      {props.children}
      <Icon shape={props.chosen ? CircleCheck : Circle} size={size} />
    </WordedRow>
  )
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

function WordedRow({ icon, description, className, children, ...tile }: RowProps) {
  return (
    <Tile
      detail={description}
      icon={icon}
      {...tile}
      className={cn('flex-row items-center gap-3', CARD_PADDING, className)}>
      {icon && <IconTile shape={icon} tone={tile.variant === 'alert' ? 'alert' : 'accent'} />}
      <CardText label={tile.label} description={description} />
      {children}
    </Tile>
  )
}
