import { memo } from 'react'
import { View } from 'react-native'
import { growthIn } from '@/lib/look/button-face'
import { fitLabel } from '@/lib/look/fit-label'
import { cn } from '@/lib/utils/cn'
import { FittedText } from './fitted-text'
import { type TextProps, useTextSize } from './text'
import { useFit } from './use-box'
import { useLook } from './use-look'

type FitTextProps = Omit<TextProps, 'children'> & {
  children: string
  lines?: number
  /** Takes the room that is left, and fits its height too. */
  fill?: boolean
  /** With `fill`: larger than usual in a large room. */
  grows?: boolean
  centred?: boolean
  leastSize?: number
}

/** Shrinks until it fits the width that its parent gives it. In a row, give it `flex-1`. */
export const FitText = memo(function FitText(props: FitTextProps) {
  const { children, fill, grows, centred, leastSize, className, ...rest } = props
  const { variant = 'label', size, lines = fill ? Infinity : 1, ...text } = rest
  const variantSize = useTextSize(variant)
  const { target } = useLook()
  const [fitted, measured] = useFit((box) => {
    const { width, height } = box ?? { width: Infinity, height: Infinity }
    const largest = (size ?? variantSize) * (grows && box ? growthIn(box, target) : 1)
    return fitLabel(
      children,
      { width, height: fill ? height : undefined, lines },
      largest,
      leastSize
    )
  })

  return (
    <View {...measured} className={cn('justify-center self-stretch', fill && 'flex-1', className)}>
      <FittedText
        {...text}
        variant={variant}
        fitted={fitted}
        className={cn(centred && 'text-center', fill && 'absolute inset-x-0')}
      />
    </View>
  )
})
