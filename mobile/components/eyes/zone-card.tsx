import ArrowRight from 'lucide-react-native/icons/arrow-right'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Tile, type TileProps } from '@/components/ui/tile'
import { type Choice, namedIn } from '@/lib/eyes/pages/choice'
import type { ZoneLayout } from '@/lib/eyes/zones'
import { accessStore } from '@/lib/stores/access'
import { useActions } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { ChoiceFace, GroupFace } from './choice-face'
import { placed } from './placed'

type ZoneCardProps = { zone: number; layout: ZoneLayout; choice: Choice | undefined }

/** Says what a zone holds, and which way it lies. */
export function ZoneCard({ zone, layout, choice }: ZoneCardProps) {
  const { send } = useActions(accessStore)
  const { rect, arrow, badge, face } = layout.cards[zone]
  const names = choice ? namedIn(choice) : []
  if (!choice || names.length === 0) {
    return <View className="rounded-2xl border border-dashed border-divider" style={placed(rect)} />
  }

  const variant = variantOf(choice)
  return (
    <Tile
      testID={`zone-${zone}`}
      label={names.map(({ label }) => label).join(', ')}
      variant={variant}
      onSelect={() => send({ type: 'zone', zone })}
      className="rounded-2xl"
      style={placed(rect)}>
      <View style={placed(badge)}>
        <Arrow degrees={arrow} side={badge.width} inverted={variant === 'primary'} />
      </View>
      <View style={placed(face)}>
        {choice.label ? (
          <ChoiceFace choice={choice} box={face} large />
        ) : (
          <GroupFace members={names} box={face} />
        )}
      </View>
    </Tile>
  )
}

type ArrowProps = { degrees: number; side: number; inverted?: boolean }

export function Arrow({ degrees, side, inverted }: ArrowProps) {
  return (
    <View
      className={cn('items-center justify-center rounded-full', inverted ? 'bg-card' : 'bg-accent')}
      style={{ width: side, height: side, transform: [{ rotate: `${degrees}deg` }] }}>
      <Icon shape={ArrowRight} size={side * 0.7} tone={inverted ? 'accent' : 'on-accent'} />
    </View>
  )
}

function variantOf({ emphasis, chosen, kind, sign }: Choice): TileProps['variant'] {
  if (emphasis) return emphasis
  if (chosen || kind === 'word') return 'tinted'
  return sign ? 'function' : 'plain'
}
