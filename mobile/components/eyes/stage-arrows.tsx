import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLook } from '@/components/ui/use-look'
import { type Page, targetsIn } from '@/lib/eyes/pages/choice'
import type { ZoneLayout } from '@/lib/eyes/zones'
import { Arrow } from './zone-card'

/** Puts its zone's arrow on each control that is in play, since a card cannot list a large group. */
export function StageArrows({ page, layout }: { page: Page; layout: ZoneLayout }) {
  const { left, top } = useSafeAreaInsets()
  const side = useLook().tablet ? 22 : 15
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {layout.cards.flatMap(({ arrow }, zone) =>
        targetsIn(page[zone]).map(({ id, rect }) => (
          <View
            key={`${zone} ${id}`}
            className="absolute"
            style={{ left: rect.x - left - side / 6, top: rect.y - top - side / 6 }}>
            <Arrow degrees={arrow} side={side} />
          </View>
        ))
      )}
    </View>
  )
}
