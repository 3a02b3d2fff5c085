export const THEMES = {
  light: {
    page: '#F3ECE0',
    card: '#FFFBF4',
    function: '#E7DDCC',
    ink: '#1B1713',
    muted: '#5C554D',
    edge: '#877C6D',
    divider: '#D3C7B4',
    accent: '#0A5F5A',
    'on-accent': '#FFFFFF',
    'accent-tint': '#DCEAE4',
    alert: '#A8261C',
    'alert-tint': '#FBE3DF',
    halo: '#FFC233',
  },
  dark: {
    page: '#161310',
    card: '#25201A',
    function: '#332C24',
    ink: '#F6EDE0',
    muted: '#BDB09F',
    edge: '#857967',
    divider: '#40372D',
    accent: '#6CCFC3',
    'on-accent': '#0B1F1D',
    'accent-tint': '#1B3330',
    alert: '#FF9C8F',
    'alert-tint': '#3D1B17',
    halo: '#FFC233',
  },
  sunlight: {
    page: '#FFFFFF',
    card: '#FFFFFF',
    function: '#E8E8E8',
    ink: '#000000',
    muted: '#000000',
    edge: '#000000',
    divider: '#000000',
    accent: '#000000',
    'on-accent': '#FFFFFF',
    'accent-tint': '#FFF3A3',
    alert: '#8F0000',
    'alert-tint': '#FFFFFF',
    halo: '#FF6A00',
  },
} as const

export type ThemeName = keyof typeof THEMES
export type ColourName = keyof typeof THEMES.light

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
