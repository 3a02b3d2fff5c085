import { THEMES } from '@glancewell/core/palette'
import { useMemo } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { encode } from 'uqr'

const QUIET_ZONE = 4

/** Black on white in every theme, since not every camera reads the reverse. */
export function QrCode({ text, label, side }: { text: string; label: string; side: number }) {
  const { size, squares } = useMemo(() => {
    const { size, data } = encode(text, { ecc: 'M', border: QUIET_ZONE })
    const dark = data.flatMap((row, y) => row.map((on, x) => (on ? `M${x} ${y}h1v1h-1z` : '')))
    return { size, squares: dark.join('') }
  }, [text])

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-xl border border-divider">
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={THEMES.sunlight.page} />
        <Path d={squares} fill={THEMES.sunlight.ink} />
      </Svg>
    </View>
  )
}
