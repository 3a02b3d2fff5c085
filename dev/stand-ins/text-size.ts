import { Dimensions } from 'react-native'

let scale: number | undefined

// A browser reports no system text size. This listener comes first, so the app's own see the value.
Dimensions.addEventListener(
  'change',
  ({ window }) => void (window.fontScale = scale ?? window.fontScale)
)

export function setSystemTextScale(next: number) {
  scale = next
  window.visualViewport?.dispatchEvent(new Event('resize'))
}
