import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { fittingSize, linesIn } from '@/lib/utils/text-fit'
import { Text, type TextProps, useTextSize } from './text'
import { useBox } from './use-box'

export const LEAST_TEXT_SIZE = 9

type FitTextProps = Omit<TextProps, 'children'> & {
  children: string
  lines?: number
  /** Takes the room that is left, and fits its height too. */
  fill?: boolean
  centred?: boolean
  leastSize?: number
}

/** Shrinks until it fits the width that its parent gives it. In a row, give it `flex-1`. */
export function FitText(props: FitTextProps) {
  const { children, fill, centred, leastSize = LEAST_TEXT_SIZE, className, ...rest } = props
  const { variant = 'label', size, lines = fill ? Infinity : 1, ...text } = rest
  const [box, measured] = useBox()
  const variantSize = useTextSize(variant)
  const room = box && { width: box.width, height: fill ? box.height : undefined, lines }
  const largest = size ?? variantSize
  const fitted = room ? fittingSize(children, room, largest, leastSize) : largest

  return (
    <View {...measured} className={cn('justify-center self-stretch', fill && 'flex-1', className)}>
      <Text
        {...text}
        variant={variant}
        size={fitted}
        numberOfLines={room ? Math.max(1, linesIn(room, fitted)) : (props.lines ?? 1)}
        className={cn(centred && 'text-center', fill && 'absolute inset-x-0')}>
        {children}
      </Text>
    </View>
  )
}
