import { View } from 'react-native'
import { FittedText } from '@/components/ui/fitted-text'
import { Icon, type IconShape } from '@/components/ui/icon'
import { useLook } from '@/components/ui/use-look'
import { layOutSymbol } from '@/lib/look/symbol-face'
import type { Picture } from '@/lib/symbols/picture'
import type { Area } from '@/lib/symbols/screens'
import { cn } from '@/lib/utils/cn'
import { SymbolPicture } from './symbol-picture'

export type SymbolFaceProps = {
  label: string
  picture: Picture | null
  cell: Area
  /** A small sign in the corner. */
  badge?: IconShape
}

/** It is told its size, so a page of them draws in one pass with nothing to measure. */
export function SymbolFace({ label, picture, cell, badge }: SymbolFaceProps) {
  const { beside, text, pictureSize } = layOutSymbol(label, picture !== null, cell, useLook())

  return (
    <View
      className={cn(
        'absolute inset-x-0 inset-y-px items-center justify-center',
        beside && 'flex-row gap-1.5'
      )}>
      {picture && <SymbolPicture picture={picture} size={pictureSize} />}
      {text && (
        <FittedText fitted={text} variant="label" className="max-w-full shrink py-px text-center" />
      )}
      {badge && (
        <View className="absolute right-1 top-1">
          <Icon shape={badge} size={Math.max(11, Math.min(cell.width, cell.height) / 7.5)} />
        </View>
      )}
    </View>
  )
}
