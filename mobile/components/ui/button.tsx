import { memo } from 'react'
import { View } from 'react-native'
import { layOutFace, MARGIN } from '@/lib/look/button-face'
import { cn } from '@/lib/utils/cn'
import { LEAST_TEXT_SIZE } from '@/lib/utils/text-fit'
import { FittedText } from './fitted-text'
import { Icon, type IconShape } from './icon'
import { useTextSize } from './text'
import { Tile, type TileProps } from './tile'
import { useFit } from './use-box'
import { useLook } from './use-look'

type Face = {
  icon?: IconShape
  /** Drawn in place of the label, of which it is a part. */
  shortLabel?: string
  /** Whether the icon goes above the label. Left out, the button's shape decides. */
  stacked?: boolean
  iconLast?: boolean
  iconOnly?: boolean
  textSize?: number
}

export type ButtonProps = Omit<TileProps, 'children'> & Face

/** Its label fits its size, never the other way round. In a row, give it `flex-1` or a width. */
export function Button(props: ButtonProps) {
  const { icon, shortLabel, stacked, iconLast, iconOnly, textSize, ...rest } = props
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
          label={shortLabel ?? tile.label}
          bold={variant === 'primary' || tile.chosen}
        />
      )}
    </Tile>
  )
}

const ButtonFace = memo(function ButtonFace(props: Face & { label: string; bold?: boolean }) {
  const { label, icon, iconLast, bold, textSize } = props
  const { tablet, target } = useLook()
  const [labelSize, caption] = [useTextSize('label'), useTextSize('caption')]
  const sizes = {
    target,
    icon: icon ? (tablet ? 24 : 18) : 0,
    text: textSize ?? labelSize,
    caption,
  }
  const [{ stacked, iconSize, gap, ...text }, measured] = useFit((box) => {
    const room = {
      width: ((box?.width ?? 200) - 2 * MARGIN) / (bold ? 1.04 : 1),
      height: box?.height ?? target,
    }
    return layOutFace(label, room, sizes, props.stacked)
  })

  return (
    <View
      {...measured}
      className={cn(
        'absolute inset-0 items-center justify-center',
        !stacked && (iconLast ? 'flex-row-reverse' : 'flex-row')
      )}
      style={{ gap, paddingHorizontal: text.size > LEAST_TEXT_SIZE ? MARGIN : 0 }}>
      {icon && <Icon shape={icon} size={iconSize} />}
      <FittedText
        fitted={text}
        variant={bold ? 'heading' : 'label'}
        className="max-w-full shrink text-center"
        // Wrapped text would take the whole width, and push the icon to the edge.
        style={icon && !stacked && text.mostLines > 1 && { maxWidth: text.width * 1.08 }}
      />
    </View>
  )
})
