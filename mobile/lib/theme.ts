import type { ThemeName } from '@glancewell/core/palette'

export const OUTLINE_WIDTH: Record<ThemeName, number> = { light: 1, dark: 1, sunlight: 2 }

export const TABLET_SIDE = 600

export type ScreenShape = ReturnType<typeof screenShape>

export function screenShape(width: number, height: number) {
  const tablet = Math.min(width, height) >= TABLET_SIDE
  return {
    tablet,
    wide: width >= TABLET_SIDE,
    /** A phone on its side. */
    short: width > height && !tablet,
    gutter: tablet ? 8 : height < 700 ? 4 : 6,
    /** The least height of a control. */
    target: tablet ? 60 : 48,
  }
}
