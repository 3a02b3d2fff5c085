import { createContext, type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Layer } from '@/components/access/scan-group'
import { FitText } from '@/components/ui/fit-text'
import { useBox } from '@/components/ui/use-box'
import { zoneLayout, type ZoneLayout } from '@/lib/eyes/zones'
import { accessStore } from '@/lib/stores/access'
import { eyesStore } from '@/lib/stores/eyes'
import { useAppStore, useSetting } from '@/lib/use-app'
import { GazeOverlay } from './gaze-overlay'
import { PlacardView } from './placard-view'
import { placed } from './placed'
import { StageArrows } from './stage-arrows'
import { ZoneCard } from './zone-card'

/** Never the top layer: a finger can press a card, but no card is dealt into a zone. */
const CARD_LAYER = 'zones'

export const ZoneLayoutContext = createContext<ZoneLayout | null>(null)

/** While the eyes choose, the app is drawn between the cards of the zones. */
export function EyesFrame({ children }: { children: ReactNode }) {
  const inUse = useAppStore(accessStore, ({ mode }) => mode === 'eyes')
  const zones = useAppStore(eyesStore, ({ view }) => view?.page.length)
  const [box, measured] = useBox()
  const layout = useMemo(
    () => (inUse && zones && box ? zoneLayout(box, zones) : null),
    [inUse, zones, box]
  )

  return (
    <View {...measured} className="flex-1">
      <ZoneLayoutContext value={layout}>
        <View collapsable={false} style={layout ? onStage(layout) : StyleSheet.absoluteFill}>
          {children}
        </View>
      </ZoneLayoutContext>
      {layout && <Zones layout={layout} />}
    </View>
  )
}

function Zones({ layout }: { layout: ZoneLayout }) {
  const { t } = useTranslation('eyes')
  const { view, wandering } = useAppStore(eyesStore, (eyes) => eyes)
  const [gesture] = useSetting('selectGesture')

  return (
    <Layer name={CARD_LAYER}>
      <View
        className="pointer-events-none rounded-2xl border border-divider"
        style={placed(layout.stage)}
      />
      {view && !view.writing && <StageArrows page={view.page} layout={layout} />}
      {view?.placard && <PlacardView {...view.placard} stage={layout.stage} />}
      <View style={placed(layout.hint)}>
        <FitText fill centred variant="caption" tone={wandering ? 'ink' : 'muted'} lines={1}>
          {t(`hints.${wandering ? 'wandering' : gesture}`)}
        </FitText>
      </View>
      {layout.cards.map((_, zone) => (
        <ZoneCard key={zone} zone={zone} layout={layout} choice={view?.page[zone]} />
      ))}
      <GazeOverlay layout={layout} />
    </Layer>
  )
}

function onStage({ stage, stageScale }: ZoneLayout) {
  return {
    ...placed({ ...stage, width: stage.width / stageScale, height: stage.height / stageScale }),
    overflow: 'hidden',
    borderRadius: 16 / stageScale,
    transformOrigin: 'left top',
    transform: [{ scale: stageScale }],
  } as const
}
