import type { FittedLabel } from '@/lib/look/fit-label'
import { Text, type TextProps } from './text'

/** Draws what `fitLabel` worked out. */
export function FittedText({ fitted, style, ...text }: TextProps & { fitted: FittedLabel }) {
  const { size, mostLines, lineHeight } = fitted
  return (
    <Text {...text} size={size} numberOfLines={mostLines} style={[{ lineHeight }, style]}>
      {fitted.text}
    </Text>
  )
}
