import { createEmitter } from '@/lib/emitter'
import { type Rect, sameRect } from './geometry'
import {
  buildScene,
  EMPTY_SCENE,
  type Forecast,
  holdsUnchanged,
  type Scene,
  type SceneTarget,
  type Size,
  type TargetTraits,
  type Zone,
} from './scene'

/** `assistive` is a screen reader, or the system's own switch or eye control. */
export type SelectedVia = 'touch' | 'assistive' | 'pointer' | 'switch' | 'swipe'

export const SCREEN_LAYER = 'screen'
export const ALWAYS_LAYER = 'always'

export type Enrolment = {
  traits: TargetTraits
  zone: Zone
  /** The screen, what is always in reach, or the id of a dialog. */
  layer: string
  measure(): Rect | undefined
  select(via: SelectedVia): void
  hold(held: boolean): void
}

export type Registry = ReturnType<typeof createRegistry>

export function createRegistry() {
  const enrolled = new Map<string, Enrolment>()
  const covers = new Set<Enrolment['measure']>()
  const forecasts = new Map<Forecast, string>()
  const changes = createEmitter()
  let scene = EMPTY_SCENE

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
    get: (id: string) => enrolled.get(id),
    enrol: (id: string, enrolment: Enrolment) =>
      whileMounted(
        () => enrolled.set(id, enrolment),
        () => enrolled.delete(id)
      ),
    cover: (measure: Enrolment['measure']) =>
      whileMounted(
        () => covers.add(measure),
        () => covers.delete(measure)
      ),
    /** It goes past React, so that keys need not render when their chances change. */
    foretell: (forecast: Forecast, layer: string) =>
      whileMounted(
        () => forecasts.set(forecast, layer),
        () => forecasts.delete(forecast)
      ),
    /** Gives the same object again for as long as nothing has changed. */
    measure(size: Size, topLayer: string): Scene {
      const targets = [...enrolled].flatMap(([id, { traits, zone, layer, measure }]) => {
        const rect = layer === topLayer || layer === ALWAYS_LAYER ? measure() : undefined
        return rect && rect.width > 0 && rect.height > 0 ? [{ ...traits, id, rect, zone }] : []
      })
      const hidden = [...covers].flatMap((measure) => measure() ?? [])
      if (!matches(scene, size, targets, hidden)) scene = buildScene(size, targets, hidden)
      const forecast = [...forecasts].find(([, layer]) => layer === topLayer)?.[0]
      if (forecast !== scene.forecast) scene = { ...scene, forecast }
      return scene
    },
  }
}

function matches(scene: Scene, size: Size, targets: SceneTarget[], covers: Rect[]) {
  return (
    scene.width === size.width &&
    scene.height === size.height &&
    scene.targets.length === targets.length &&
    scene.covers.length === covers.length &&
    targets.every((target) => holdsUnchanged(scene, target)) &&
    covers.every((cover, index) => sameRect(cover, scene.covers[index]))
  )
}
