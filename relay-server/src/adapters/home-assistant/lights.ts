import { colourNearest, kelvinsWithin, SHADES, whiteNearest } from '@glancewell/core/colours'
import { HUES, WHITES } from '@glancewell/core/contract/home'
import { isOn, level, power, type Controls } from './control'
import { toPercent, type Entity } from './entity'

const HUE_MODES = ['hs', 'xy', 'rgb', 'rgbw', 'rgbww']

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

function kelvinsOf({ attributes }: Entity) {
  return kelvinsWithin(attributes.min_color_temp_kelvin, attributes.max_color_temp_kelvin)
}

function colourOf(light: Entity) {
  const { color_temp_kelvin, hs_color } = light.attributes
  if (color_temp_kelvin) return whiteNearest(color_temp_kelvin, kelvinsOf(light))
  return hs_color && colourNearest(hs_color)
}
