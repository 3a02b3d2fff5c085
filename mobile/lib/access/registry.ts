import { createEmitter } from '@/lib/utils/emitter'
import type { Touch } from './finger'
import { type Rect, sameRect } from './geometry'
import {
  buildScene,
  EMPTY_SCENE,
  type Forecast,
  holdsUnchanged,
  type ScanGroup,
  type Scene,
  type SceneTarget,
  type Size,
  type TargetTraits,
  type Tracer,
  type WritingPad,
} from './scene'

/** `assistive` is a screen reader, or the system's own switch or eye control. */
export type SelectedVia = 'touch' | 'assistive' | 'pointer' | 'switch' | 'swipe'

export const SCREEN_LAYER = 'screen'
export const ALWAYS_LAYER = 'always'

export type Registration = {
  traits: TargetTraits
  group: ScanGroup
  /** The screen, what is always in reach, or the id of a dialog. */
  layer: string
  /** The ids of the parts around it that can be hidden, such as a screen. */
  within?: string[]
  measure(): Rect | undefined
  select(via: SelectedVia, touch?: Touch): void
  hold(held: boolean): void
}

export type Registry = ReturnType<typeof createRegistry>

export function createRegistry() {
  const registered = new Map<string, Registration>()
  const covers = new Set<Registration['measure']>()
  const forecasts = new Map<Forecast, string>()
  const pads = new Map<WritingPad, string>()
  const tracers = new Map<Tracer, string>()
  const hiddenParts = new Set<string>()
  const changes = createEmitter()
  let scene = EMPTY_SCENE
  let heldId: string | undefined

  const isInSight = ({ within }: Registration) => !within?.some((part) => hiddenParts.has(part))

  function whileMounted(add: () => unknown, remove: () => unknown) {
    add()
    changes.emit()
    return () => {
      remove()
      changes.emit()
    }
  }

  return {
    onChange: changes.on,
    get(id: string) {
      const registration = registered.get(id)
      return registration && isInSight(registration) ? registration : undefined
    },
    register: (id: string, registration: Registration) =>
      whileMounted(
        () => registered.set(id, registration),
        () => registered.delete(id)
      ),
    hide: (part: string) =>
      whileMounted(
        () => hiddenParts.add(part),
        () => hiddenParts.delete(part)
      ),
    cover: (measure: Registration['measure']) =>
      whileMounted(
        () => covers.add(measure),
        () => covers.delete(measure)
      ),
    /** Tells a target that a finger is on it, and the one before that the finger has left. */
    hold(id: string | undefined) {
      if (id === heldId) return
      if (heldId) registered.get(heldId)?.hold(false)
      heldId = id
      if (heldId) registered.get(heldId)?.hold(true)
    },
    /** The forecast is kept outside React, so that keys need not render when it changes. */
    setForecast: (forecast: Forecast, layer: string) =>
      whileMounted(
        () => forecasts.set(forecast, layer),
        () => forecasts.delete(forecast)
      ),
    lendPad: (pad: WritingPad, layer: string) =>
      whileMounted(
        () => pads.set(pad, layer),
        () => pads.delete(pad)
      ),
    setTracer: (tracer: Tracer, layer: string) =>
      whileMounted(
        () => tracers.set(tracer, layer),
        () => tracers.delete(tracer)
      ),
    /** Gives the same object again for as long as nothing has changed. */
    measure(size: Size, topLayer: string): Scene {
      const targets = [...registered].flatMap(([id, registration]) => {
        const { traits, group, layer, measure } = registration
        const isOnTop = layer === topLayer || layer === ALWAYS_LAYER
        const rect = isOnTop && isInSight(registration) ? measure() : undefined
        return rect && rect.width > 0 && rect.height > 0 ? [{ ...traits, id, rect, group }] : []
      })
      const hidden = [...covers].flatMap((measure) => measure() ?? [])
      if (!matches(scene, size, targets, hidden)) scene = buildScene(size, targets, hidden)
      const onTop = <Lent>(lent: Map<Lent, string>) =>
        [...lent].find(([, layer]) => layer === topLayer)?.[0]
      const [forecast, pad, tracer] = [onTop(forecasts), onTop(pads), onTop(tracers)]
      if (forecast !== scene.forecast || pad !== scene.pad || tracer !== scene.tracer) {
        scene = { ...scene, forecast, pad, tracer }
      }
      return scene
    },
  }
}

function matches(scene: Scene, size: Size, targets: SceneTarget[], covers: Rect[]) {
  return (
    scene.width === size.width &&
    scene.height === size.height &&
    scene.byId.size === targets.length &&
    scene.covers.length === covers.length &&
    targets.every((target) => holdsUnchanged(scene, target) && inSameState(scene, target)) &&
    covers.every((cover, index) => sameRect(cover, scene.covers[index]))
  )
}

function inSameState(scene: Scene, { id, detail, chosen, emergency }: SceneTarget) {
  const twin = scene.byId.get(id)
  return twin && twin.detail === detail && twin.chosen === chosen && twin.emergency === emergency
}
