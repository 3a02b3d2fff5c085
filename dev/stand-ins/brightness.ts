import { createStore } from 'zustand/vanilla'
import type { Brightness } from '@/lib/comfort/screen-light'

/** A backlight at its lowest still shows the picture. */
const DIMMEST = 0.45

/** `own` is the system's level, and `held` the one that the app has set. */
export function createBrightnessStandIn() {
  const levels = createStore(() => ({ own: 1, held: null as number | null }))
  levels.subscribe(({ own, held }) => {
    const level = held ?? own
    const filter = level < 1 ? `brightness(${DIMMEST + (1 - DIMMEST) * level})` : ''
    document.documentElement.style.filter = filter
  })
  const service: Brightness = {
    read: async () => levels.getState().held ?? levels.getState().own,
    set: async (held) => levels.setState({ held }),
    release: async () => levels.setState({ held: null }),
  }
  return { service, levels }
}
