import { Target } from '@/components/access/target'
import { Icon } from '@/components/ui/icon'
import { Text, useTextSize } from '@/components/ui/text'
import { TileFace, type TileProps } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import type { Cap } from '@/lib/keyboard/key-caps'
import { growthIn } from '@/lib/look/button-face'
import { fitLabel } from '@/lib/look/fit-label'
import { cn } from '@/lib/utils/cn'
import { clamp } from '@/lib/utils/numbers'
import { fittingSize, LEAST_TEXT_SIZE, type TextBox } from '@/lib/utils/text-fit'

export type KeyCapProps = TileProps & {
  cap: Cap
  /** Characters that stand in place of an icon. */
  sign?: string
  /** What the key does. Where it would be too small to read, `shortName` is shown, or nothing. */
  name?: string
  shortName?: string
}

const EDGES = 6

export function KeyCap(props: KeyCapProps) {
  const { cap, sign, name, shortName, variant = 'function', children, ...target } = props
  const { icon, chosen } = target
  const growth = growthIn(cap, useLook().target)
  const [nameSize, aloneSize] = [useTextSize('label') * growth, useTextSize('title') * growth]
  const inside = { width: cap.width - EDGES, height: cap.height - EDGES }
  const hasArt = Boolean(icon ?? sign)
  const caption = hasArt
    ? captionFor({ ...inside, height: inside.height * 0.42 }, nameSize, name, shortName)
    : captionFor(inside, aloneSize, name)
  const artHeight = inside.height - (caption?.height ?? 0)
  const artSize = Math.floor(Math.min(cap.letterSize * 0.9, inside.width * 0.75, artHeight))

  return (
    <Target
      {...target}
      emphasis={variant === 'primary' ? variant : undefined}
      className="min-w-0 justify-center px-px">
      <TileFace
        variant={chosen ? 'chosen' : variant}
        className={cn(
          'absolute inset-x-0 min-h-0 items-center justify-center rounded-[7px] tablet:rounded-xl',
          chosen && 'border-2',
          'border-b-[3px] tablet:border-b-4'
        )}
        style={{ height: cap.height }}>
        {children}
        {icon && <Icon shape={icon} size={artSize} />}
        {sign && (
          <Text
            variant="label"
            size={fittingSize(sign, { ...inside, height: artHeight }, artSize * 0.8)}>
            {sign}
          </Text>
        )}
        {caption && (
          <Text
            variant={chosen ? 'heading' : 'label'}
            size={caption.size}
            className="text-center"
            style={{ width: cap.width }}>
            {caption.text}
          </Text>
        )}
      </TileFace>
    </Target>
  )
}

function captionFor(room: TextBox, largest: number, name?: string, shortName?: string) {
  const most = clamp(room.width / 3.4, LEAST_TEXT_SIZE, largest)
  const isReadable = name && fittingSize(name, room, most, LEAST_TEXT_SIZE - 1) >= LEAST_TEXT_SIZE
  if (isReadable) return fitLabel(name, room, most)
  return shortName ? fitLabel(shortName, { ...room, lines: 1 }, most) : undefined
}
