import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { FitText } from '@/components/ui/fit-text'
import { IconTile } from '@/components/ui/icon'
import { useTextSize } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import type { Rect } from '@/lib/access/geometry'
import type { Placard } from '@/lib/eyes/pages/surfaces'
import { cn } from '@/lib/utils/cn'
import { placed } from './placed'
import { SIGNS } from './signs'

/** A question leaves the top of the screen in view, where the message and the title are. */
export function PlacardView({ sign, title, lines, covers, stage }: Placard & { stage: Rect }) {
  const { short, tablet } = useLook()
  const titleSize = useTextSize(covers ? 'display' : 'title')
  const height = covers ? stage.height : Math.min(stage.height * 0.56, 360)

  return (
    <Card
      role="alert"
      testID="floating"
      className={cn('justify-center rounded-2xl', !covers && 'border-2 border-accent')}
      style={placed({ ...stage, y: stage.y + stage.height - height, height })}>
      <View
        className="w-full max-w-xl flex-1 items-center gap-2 self-center px-2 py-2"
        style={{ maxHeight: (tablet ? 1.3 : 1) * (150 + 62 * lines.length) }}>
        {!short && <IconTile shape={SIGNS[sign]} className="bg-page" />}
        <FitText variant="title" size={titleSize} centred lines={2}>
          {title}
        </FitText>
        <FitText variant="body" tone="muted" size={titleSize * (covers ? 0.7 : 0.8)} centred fill>
          {lines.join('\n')}
        </FitText>
      </View>
    </Card>
  )
}
