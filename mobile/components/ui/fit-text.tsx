import { memo } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { fitsOneLineEasily, fittingSize, linesIn } from '@/lib/utils/text-fit'
import { Text, type TextProps, useTextSize } from './text'
import { useFit } from './use-box'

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
export const FitText = memo(function FitText(props: FitTextProps) {
  const { children, fill, centred, leastSize = LEAST_TEXT_SIZE, className, ...rest } = props
  const { variant = 'label', size, lines = fill ? Infinity : 1, ...text } = rest
  const variantSize = useTextSize(variant)
  const largest = size ?? variantSize
  const [fit, measured] = useFit((box) => {
    const room = box && { width: box.width, height: fill ? box.height : undefined, lines }
    if (!room || fitsOneLineEasily(children, room, largest)) {
      return { size: Math.floor(largest), numberOfLines: fill ? 1 : lines }
    }
    const fitted = fittingSize(children, room, largest, leastSize)
    return { size: fitted, numberOfLines: Math.max(1, linesIn(room, fitted)) }
  })

  return (
    <View {...measured} className={cn('justify-center self-stretch', fill && 'flex-1', className)}>
      <Text
        {...text}
        variant={variant}
        {...fit}
        className={cn(centred && 'text-center', fill && 'absolute inset-x-0')}>
        {children}
      </Text>
    </View>
  )
})
