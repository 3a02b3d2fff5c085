import { HUES, WHITES, type Colour } from '@glancewell/core/contract/home'
import { isOn, level, power, type Controls } from './control'
import { toPercent, type Entity } from './entity'

const HUE_MODES = ['hs', 'xy', 'rgb', 'rgbw', 'rgbww']

type Shade = [hue: number, saturation: number]

const SHADES: Record<Colour, Shade> = {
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

export const LIGHT_CONTROLS: Controls = {
  power,
  brightness: level(
    {
      offered: (light) => modesOf(light).some((mode) => mode !== 'onoff'),
      read: ({ attributes }) => toPercent(attributes.brightness, 255),
      call: (brightness_pct) => ['turn_on', { brightness_pct }],
    },
    { offAtZero: true }
  ),
  colour: {
    offered: (light) => hasHues(light) || hasWhites(light),
    read: colourOf,
    choices: (light) => ({ colours: [...WHITES, ...(hasHues(light) ? HUES : [])] }),
    call(colour, light) {
      const color_temp_kelvin = hasWhites(light) && kelvinsOf(light)[colour]
      return ['turn_on', color_temp_kelvin ? { color_temp_kelvin } : { hs_color: SHADES[colour] }]
    },
    // A bulb shows the nearest colour that it can make, which may read as another.
    shows: (colour, now, before) =>
      isOn(now) && (colourOf(now) === colour || colourOf(now) !== colourOf(before)),
  },
}

function modesOf({ attributes }: Entity) {
  return attributes.supported_color_modes ?? []
}

function hasHues(light: Entity) {
  return modesOf(light).some((mode) => HUE_MODES.includes(mode))
}

function hasWhites(light: Entity) {
  return modesOf(light).includes('color_temp')
}

/** Three different whites, however narrow the bulb's range. */
function kelvinsOf({ attributes }: Entity): Partial<Record<Colour, number>> {
  const { min_color_temp_kelvin: min = 2000, max_color_temp_kelvin: max = 6500 } = attributes
  const warm_white = max > 2700 ? Math.max(min, 2700) : min
  const cool_white = Math.min(max, 6500)
  const white = Math.min(warm_white + 1300, Math.round((warm_white + cool_white) / 2))
  return { warm_white, white, cool_white }
}

function colourOf(light: Entity) {
  const { color_temp_kelvin, hs_color } = light.attributes
  if (color_temp_kelvin) {
    const kelvins = kelvinsOf(light)
    return nearest(WHITES, (white) => Math.abs(Number(kelvins[white]) - color_temp_kelvin))
  }
  return hs_color && nearest([...WHITES, ...HUES], (colour) => gapOnWheel(SHADES[colour], hs_color))
}

function nearest(colours: readonly Colour[], gapTo: (colour: Colour) => number) {
  return colours.reduce((best, colour) => (gapTo(colour) < gapTo(best) ? colour : best))
}

function gapOnWheel([hue, saturation]: Shade, [otherHue, otherSaturation]: Shade) {
  const angle = ((hue - otherHue) * Math.PI) / 180
  return Math.hypot(saturation * Math.cos(angle) - otherSaturation, saturation * Math.sin(angle))
}
