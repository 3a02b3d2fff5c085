import type { ColourName } from '@glancewell/core/palette'
import { cva } from 'class-variance-authority'
import { memo } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { LINE_HEIGHT } from '@/lib/utils/text-fit'
import { useColour, useLook } from './use-look'

/** On a phone, then on a tablet. */
const SIZES = {
  display: [26, 36],
  title: [20, 26],
  heading: [16, 20],
  label: [15, 20],
  body: [15, 19],
  caption: [13, 16],
} as const

const weight = cva('', {
  variants: {
    variant: {
      display: 'font-bold',
      title: 'font-bold',
      heading: 'font-semibold',
      label: 'font-medium',
      body: 'font-normal',
      caption: 'font-normal',
    },
  },
})

export type TextProps = NativeTextProps & {
  variant?: keyof typeof SIZES
  tone?: ColourName
  /** An exact size, in place of the variant's. */
  size?: number
}

export const Text = memo(function Text({
  variant = 'body',
  tone,
  size,
  className,
  style,
  ...props
}: TextProps) {
  const color = useColour(tone ?? (variant === 'caption' ? 'muted' : undefined))
  const variantSize = useTextSize(variant)
  const fontSize = size ?? variantSize
  return (
    <NativeText
      allowFontScaling={false}
      className={cn(weight({ variant }), className)}
      style={[{ color, fontSize, lineHeight: fontSize * LINE_HEIGHT }, style]}
      {...props}
    />
  )
})

export function useTextSize(variant: keyof typeof SIZES) {
  const { tablet, textScale } = useLook()
  return Math.round(SIZES[variant][Number(tablet)] * textScale)
}
