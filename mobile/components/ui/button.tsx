import { memo } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { fitsOneLineEasily, fittingSize, linesIn } from '@/lib/utils/text-fit'
import { LEAST_TEXT_SIZE } from './fit-text'
import { Icon, type IconShape } from './icon'
import { Text, useTextSize } from './text'
import { Tile, type TileProps } from './tile'
import { useFit } from './use-box'
import { useLook } from './use-look'

type Face = {
  icon?: IconShape
  /** The icon goes above the label. It also does so by itself where the two do not fit in a line. */
  stacked?: boolean
  iconLast?: boolean
  iconOnly?: boolean
  textSize?: number
}

export type ButtonProps = Omit<TileProps, 'children'> & Face

/** Its label fits its size, never the other way round. In a row, give it `flex-1` or a width. */
export function Button(props: ButtonProps) {
  const { icon, stacked, iconLast, iconOnly, textSize, ...rest } = props
  const { variant = 'function', className, ...tile } = rest
  return (
    <Tile {...tile} icon={icon} variant={variant} className={cn('min-w-target', className)}>
      {icon && iconOnly ? (
        <View className="absolute inset-0 items-center justify-center">
          <Icon shape={icon} size={textSize} />
        </View>
      ) : (
        <ButtonFace
          {...{ icon, stacked, iconLast, textSize }}
          label={tile.label}
          bold={variant === 'primary' || tile.chosen}
        />
      )}
    </Tile>
  )
}

const GAP = 6

const ButtonFace = memo(function ButtonFace(props: Face & { label: string; bold?: boolean }) {
  const { label, icon, iconLast, bold } = props
  const iconSize = useLook().tablet ? 24 : 18
  const [labelSize, captionSize] = [useTextSize('label'), useTextSize('caption')]
  const [{ stacked, ...fit }, measured] = useFit((box) => {
    const width = (box?.width ?? 200) / (bold ? 1.04 : 1)
    const height = box?.height ?? 48
    const beside = { width: icon ? width - iconSize - GAP : width, height, lines: 3 }
    const sizeBeside = fittingSize(label, beside, props.textSize ?? labelSize, LEAST_TEXT_SIZE)
    const stacked = icon && (props.stacked || sizeBeside < 13)
    const room = stacked ? { width, height: height - iconSize, lines: 2 } : beside
    const size = stacked ? fittingSize(label, room, captionSize, LEAST_TEXT_SIZE) : sizeBeside
    const lines = fitsOneLineEasily(label, room, size) ? 1 : linesIn(room, size)
    return { stacked, size, numberOfLines: Math.max(1, lines) }
  })

  return (
    <View
      {...measured}
      className={cn(
        'absolute inset-x-[3px] inset-y-0 items-center justify-center',
        !stacked && (iconLast ? 'flex-row-reverse' : 'flex-row')
      )}
      style={{ columnGap: GAP }}>
      {icon && <Icon shape={icon} size={iconSize} />}
      <Text variant={bold ? 'heading' : 'label'} {...fit} className="max-w-full shrink text-center">
        {label}
      </Text>
    </View>
  )
})
