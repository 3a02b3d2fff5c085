import { Target } from '@/components/access/target'
import { LEAST_TEXT_SIZE } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import { Text, useTextSize } from '@/components/ui/text'
import { TileFace, type TileProps } from '@/components/ui/tile'
import type { Cap } from '@/lib/keyboard/key-caps'
import { cn } from '@/lib/utils/cn'
import { clamp } from '@/lib/utils/numbers'
import { fittingSize, LINE_HEIGHT, type TextBox, wrapLines } from '@/lib/utils/text-fit'

export type KeyCapProps = TileProps & {
  cap: Cap
  /** Characters that stand in place of an icon. */
  sign?: string
  /** What the key does. Where it would be too small to read, `shortName` is shown, or nothing. */
  name?: string
  shortName?: string
}

const READABLE_SIZE = 11
const EDGES = 6

export function KeyCap(props: KeyCapProps) {
  const { cap, sign, name, shortName, variant = 'function', children, ...target } = props
  const { icon, chosen } = target
  const [nameSize, aloneSize] = [useTextSize('label'), useTextSize('title')]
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
            size={fittingSize(
              sign,
              { ...inside, height: artHeight },
              artSize * 0.8,
              LEAST_TEXT_SIZE
            )}>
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
  function fit(text: string, width: number, most: number) {
    const size = fittingSize(text, { ...room, width }, most, LEAST_TEXT_SIZE)
    return { text, size, height: wrapLines(text, width / size).length * size * LINE_HEIGHT }
  }
  const readable = [name, shortName]
    .flatMap((text) =>
      text ? fit(text, room.width, clamp(room.width / 3, READABLE_SIZE, largest)) : []
    )
    .find(({ size }) => size >= READABLE_SIZE)
  // Widths are overestimated, and the narrowest keys cannot spare a margin as well.
  return readable ?? (shortName ? fit(shortName, room.width + EDGES, READABLE_SIZE) : undefined)
}
