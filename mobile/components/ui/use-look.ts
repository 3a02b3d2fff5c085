import { type ColourName, type ThemeName, THEMES } from '@glancewell/core/palette'
import { createContext, useContext } from 'react'
import { screenShape, type ScreenShape } from '@/lib/theme'

export type Look = ScreenShape & {
  theme: ThemeName
  colours: Record<ColourName, string>
  /** The system's text size, as far as fixed pages can follow it. */
  textScale: number
}

export const LookContext = createContext<Look>({
  ...screenShape(0, 0),
  theme: 'light',
  colours: THEMES.light,
  textScale: 1,
})

/** The colour that text and icons take from the control around them. */
export const ToneContext = createContext<ColourName>('ink')

export function useLook() {
  return useContext(LookContext)
}

export function useColour(tone?: ColourName) {
  const inherited = useContext(ToneContext)
  return useLook().colours[tone ?? inherited]
}
