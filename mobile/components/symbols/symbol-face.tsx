import { View } from 'react-native'
import { LEAST_TEXT_SIZE } from '@/components/ui/fit-text'
import { Icon, type IconShape } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import type { Picture } from '@/lib/symbols/picture'
import type { Area } from '@/lib/symbols/screens'
import { cn } from '@/lib/utils/cn'
import { fittingSize, LINE_HEIGHT, linesIn, wrapLines } from '@/lib/utils/text-fit'
import { SymbolPicture } from './symbol-picture'

export type SymbolFaceProps = {
  label: string
  picture: Picture | null
  cell: Area
  /** A small sign in the corner. */
  badge?: IconShape
}

const INSET = 6

/** It is told its size, so a page of them draws in one pass with nothing to measure. */
export function SymbolFace({ label, picture, cell, badge }: SymbolFaceProps) {
  const { tablet, textScale } = useLook()
  const [width, height] = [cell.width - INSET, cell.height - INSET]
  const beside = width > 2.4 * height
  const room = !picture
    ? { width, height }
    : beside
      ? { width: width - height - INSET, height }
      : { width, height: Math.max(2 * LEAST_TEXT_SIZE * LINE_HEIGHT, height * 0.42) }
  const usual = (picture ? 13 : 17) + (tablet ? 3 : 0)
  const largest = Math.max(usual, Math.min(width, height) / 6) * textScale
  const size = fittingSize(label, room, largest, LEAST_TEXT_SIZE - 1)
  const lines = label
    ? Math.min(wrapLines(label, room.width / size).length, linesIn(room, size))
    : 0
  const pictureSize = beside ? height : Math.min(width, height - lines * size * LINE_HEIGHT)

  return (
    <View
      className={cn('absolute inset-px items-center justify-center', beside && 'flex-row gap-1.5')}>
      {picture && <SymbolPicture picture={picture} size={Math.floor(pictureSize)} />}
      {lines > 0 && (
        <Text
          variant="label"
          size={size}
          numberOfLines={lines}
          className="max-w-full shrink text-center">
          {label}
        </Text>
      )}
      {badge && (
        <View className="absolute right-1 top-1">
          <Icon shape={badge} size={Math.max(11, Math.min(width, height) / 7)} />
        </View>
      )}
    </View>
  )
}
