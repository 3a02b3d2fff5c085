import { THEMES } from '@glancewell/core/palette'
import { StatusBar } from 'expo-status-bar'
import { vars } from 'nativewind'
import { type ReactNode, useMemo } from 'react'
import { useColorScheme, useWindowDimensions, View } from 'react-native'
import { type Look, LookContext } from '@/components/ui/use-look'
import { screenLightStore } from '@/lib/stores/screen-light'
import { trackingStore } from '@/lib/stores/tracking'
import { OUTLINE_WIDTH, screenShape } from '@/lib/theme'
import { useAppStore, useSetting } from '@/lib/use-app'
import { clamp } from '@/lib/utils/numbers'

const LARGEST_TEXT_SCALE = 1.4

export function ThemeFrame({ children }: { children: ReactNode }) {
  const { width, height, fontScale } = useWindowDimensions()
  const system = useColorScheme() === 'dark' ? 'dark' : 'light'
  const sunny = useAppStore(trackingStore, (tracking) => tracking.sunny)
  const [choice] = useSetting('theme')
  const shade = useAppStore(screenLightStore, (light) => light.shade)
  const theme = shade ?? (choice !== 'automatic' ? choice : sunny ? 'sunlight' : system)

  const look = useMemo(
    (): Look => ({
      ...screenShape(width, height),
      theme,
      colours: THEMES[theme],
      textScale: clamp(fontScale, 1, LARGEST_TEXT_SCALE),
    }),
    [width, height, theme, fontScale]
  )
  const variables = vars({
    ...look.colours,
    outline: `${OUTLINE_WIDTH[theme]}px`,
    gutter: `${look.gutter}px`,
    target: `${look.target}px`,
  })

  return (
    <LookContext value={look}>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <View style={variables} className="flex-1 overflow-hidden bg-page">
        {children}
      </View>
    </LookContext>
  )
}
