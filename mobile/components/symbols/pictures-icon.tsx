import type { LucideProps } from 'lucide-react-native'
import { forwardRef } from 'react'
import Svg, { Rect } from 'react-native-svg'

const TILES = [
  { x: 1, y: 1, fill: '#FCEA2B' },
  { x: 13, y: 1, fill: '#FFA7C0' },
  { x: 1, y: 13, fill: '#B1CC33' },
  { x: 13, y: 13, fill: '#92D3F5' },
]

/** The only icon in colour. It marks each way back to the pictures, for someone who cannot read. */
export const PicturesIcon = forwardRef<Svg, LucideProps>(function PicturesIcon(
  { size, color },
  ref
) {
  return (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
      {TILES.map((tile) => (
        <Rect
          key={tile.fill}
          {...tile}
          width={10}
          height={10}
          rx={2}
          stroke={color}
          strokeWidth={1.25}
        />
      ))}
    </Svg>
  )
})
