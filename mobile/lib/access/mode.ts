import { type AccessMethod, type Profile, usesEyes } from '@/lib/profile'
import type { Driver } from './drivers/driver'
import { createHoverDriver } from './drivers/hover-driver'
import { createPointerDriver } from './drivers/pointer-driver'
import { withSupporterHold } from './drivers/supporter-hold'
import { createSwipeDriver } from './drivers/swipe-driver'
import { createSwitchDriver } from './drivers/switch-driver'
import { createTouchDriver } from './drivers/touch-driver'
import type { Skill } from './skill/skill'

/** `surface`: the whole screen takes the touches, and no finger reaches a target directly. */
export const MODES = {
  tap: { surface: false, createDriver: undefined },
  steadyTouch: { surface: true, createDriver: () => createTouchDriver() },
  pointer: { surface: false, createDriver: createPointerDriver },
  /** Its driver needs stores, so the eyes' own store makes it. */
  eyes: { surface: false, createDriver: undefined },
  hover: { surface: true, createDriver: createHoverDriver },
  switch: { surface: false, createDriver: createSwitchDriver },
  screenSwitch: {
    surface: true,
    createDriver: (skill?: Skill) => withSupporterHold(createSwitchDriver(skill)),
  },
  swipe: { surface: true, createDriver: () => withSupporterHold(createSwipeDriver()) },
} satisfies Record<
  string,
  { surface: boolean; createDriver: ((skill: Skill) => Driver) | undefined }
>

export type AccessMode = keyof typeof MODES

export type Circumstances = {
  /** The profile needs the camera and cannot have it. */
  cameraBlocked: boolean
  supporterTouching: boolean
}

export function modeFor(profile: Profile, circumstances: Circumstances): AccessMode {
  const { cameraBlocked, supporterTouching } = circumstances
  const modes: Record<AccessMethod, AccessMode> = {
    headGaze: usesEyes(profile) ? 'eyes' : 'pointer',
    switch: profile.switchSource === 'screen' ? 'screenSwitch' : 'switch',
    swipe: 'swipe',
    hover: 'hover',
    touch: profile.touchHoldMs > 0 || profile.touchSelectsOnRelease ? 'steadyTouch' : 'tap',
  }
  const mode = modes[cameraBlocked ? 'touch' : profile.accessMethod]
  return supporterTouching && (mode === 'screenSwitch' || mode === 'swipe') ? 'tap' : mode
}
