import type { ColourName } from '@glancewell/core/palette'
import { memo } from 'react'
import { View } from 'react-native'
import { growthIn } from '@/lib/look/button-face'
import { fitLabel } from '@/lib/look/fit-label'
import { LEAST_TEXT_SIZE } from '@/lib/utils/text-fit'
import type { Wording } from './card'
import { FittedText } from './fitted-text'
import { useTextSize } from './text'
import { useBox } from './use-box'
import { useLook } from './use-look'

type TileTextProps = Wording & { variant?: 'heading' | 'title'; tone?: ColourName }

const UNMEASURED = { width: 300, height: 48 }
const MOST_FOR_DESCRIPTION = 0.65

/** A title and what is under it, fitted together to the rest of a row whose height is given. */
export const TileText = memo(function TileText({
  label,
  description,
  variant = 'heading',
  tone,
}: TileTextProps) {
  const [box, measured] = useBox()
  const room = box ?? UNMEASURED
  const growth = growthIn(room, useLook().target)
  const [titleSize, captionSize] = [useTextSize(variant) * growth, useTextSize('caption') * growth]

  const describe = (height: number, largest: number) =>
    description ? fitLabel(description, { ...room, height }, largest) : null
  const smallCaption = Math.max(LEAST_TEXT_SIZE + 2, captionSize * 0.75)
  const setAside = describe(room.height * MOST_FOR_DESCRIPTION, smallCaption)?.height ?? 0
  const title = fitLabel(label, { ...room, height: room.height - setAside }, titleSize)
  const caption = describe(room.height - title.height, Math.min(captionSize, title.size))

  return (
    <View {...measured} className="flex-1 self-stretch">
      <View className="absolute inset-0 justify-center">
        <FittedText fitted={title} variant={variant} tone={tone} />
        {caption && <FittedText fitted={caption} variant="caption" />}
      </View>
    </View>
  )
})
