import pLimit from 'p-limit'
import { z } from 'zod'
import { shallow } from 'zustand/vanilla/shallow'
import { deviceValue } from '@/db/device-values'
import {
  createCameraLamp,
  isDimmed,
  levelFor,
  type Lighting,
  shadeFor,
} from '@/lib/comfort/screen-light'
import { defineStore } from '@/lib/runtime/app'
import { callStore } from './call'
import { deviceStateStore } from './device-state'
import { profileStore } from './profile'
import { restStore } from './rest'
import { trackingStore } from './tracking'

type ScreenLightState = { shade: ReturnType<typeof shadeFor> }

/** iOS stays dim after a crash, and the next start must not take that for the device's own level. */
const undimmed = deviceValue('undimmedBrightness', z.number().nullable())

/** Dims the screen for comfort and for Rest, and gives it back whenever the app is left. */
export const screenLightStore = defineStore<ScreenLightState>((app) => (set, get) => {
  const { brightness } = app.services
  const [profiles, rest, calls] = [profileStore(app), restStore(app), callStore(app)]
  const [tracking, device] = [trackingStore(app), deviceStateStore(app)]
  const inTurn = pLimit(1)
  const failed = app.log.catching('set brightness')
  let stepsFor = createCameraLamp()
  let cameraSteps = 0
  let applied: Lighting | null = null
  /** The device's own level, while the app holds another. */
  let own: number | null = null

  function lightingNow(): Lighting {
    const { resting, asked } = rest.getState()
    const { running, sunny } = tracking.getState()
    return {
      share: profiles.getState().profile.brightness,
      resting,
      attending: asked !== null || calls.getState().call !== null,
      sunny,
      cameraSteps: running ? cameraSteps : null,
    }
  }

  function remember(level: number | null) {
    own = level
    undimmed.write(app.db, level).catch(failed)
  }

  async function apply(lighting: Lighting | null) {
    if (lighting && own === null) remember(await brightness.read())
    if (own === null) return
    const level = lighting && levelFor(lighting, own)
    if (level !== null) return brightness.set(level)
    await brightness.release(own)
    remember(null)
  }

  function follow() {
    const lighting = lightingNow()
    set({ shade: shadeFor(lighting) })
    const inFront = device.getState().foreground && !app.signal.aborted
    const wanted = inFront && isDimmed(lighting) ? lighting : null
    if (shallow(wanted, applied)) return
    applied = wanted
    inTurn(apply, wanted).catch(failed)
  }

  function tryTheDarkAgain() {
    stepsFor = createCameraLamp()
    cameraSteps = 0
  }

  inTurn(async () => {
    const left = await undimmed.read(app.db)
    if (left === null) return
    own = Math.max(left, await brightness.read())
    await apply(applied)
  }).catch(failed)

  tracking.getState().onFrame(({ at, face, light }) => {
    if (!applied) return
    const steps = stepsFor(at, light, !face ? 'none' : tracking.getState().shaky ? 'poor' : 'good')
    if (steps === cameraSteps) return
    cameraSteps = steps
    follow()
  })
  rest.subscribe(({ resting }, before) => resting && !before.resting && tryTheDarkAgain())
  profiles.subscribe(({ profile }, before) => {
    if (profile.brightness < before.profile.brightness) tryTheDarkAgain()
  })
  for (const store of [profiles, rest, calls, tracking, device]) store.subscribe(follow)
  app.onStop(follow)
  follow()
  return get()
})
