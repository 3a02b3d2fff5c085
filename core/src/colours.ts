import { HUES, WHITES, type Colour } from './contract/home'

type Shade = [hue: number, saturation: number]

type Kelvins = Partial<Record<Colour, number>>

export const SHADES: Record<Colour, Shade> = {
  warm_white: [30, 55],
  white: [0, 0],
  cool_white: [220, 20],
  red: [0, 100],
  orange: [30, 100],
  yellow: [55, 100],
  green: [120, 100],
  turquoise: [175, 100],
  blue: [240, 100],
  purple: [280, 100],
  pink: [330, 65],
}

/** Three different whites, however narrow the bulb's range. */
export function kelvinsWithin(min = 2000, max = 6500): Kelvins {
  const warm_white = max > 2700 ? Math.max(min, 2700) : min
  const cool_white = Math.min(max, 6500)
  const white = Math.min(warm_white + 1300, Math.round((warm_white + cool_white) / 2))
  return { warm_white, white, cool_white }
}

export function whiteNearest(kelvin: number, whites: Kelvins) {
  return nearest(WHITES, (white) => Math.abs(Number(whites[white]) - kelvin))
}

export function colourNearest(shade: Shade) {
  return nearest([...WHITES, ...HUES], (colour) => gapOnWheel(SHADES[colour], shade))
}

function nearest(colours: readonly Colour[], gapTo: (colour: Colour) => number) {
  return colours.reduce((best, colour) => (gapTo(colour) < gapTo(best) ? colour : best))
}

function gapOnWheel([hue, saturation]: Shade, [otherHue, otherSaturation]: Shade) {
  const angle = ((hue - otherHue) * Math.PI) / 180
  return Math.hypot(saturation * Math.cos(angle) - otherSaturation, saturation * Math.sin(angle))
}
