import { colourNearest, kelvinsWithin, SHADES, whiteNearest } from '@glancewell/core/colours'
import { type Colour, HUES, WHITES } from '@glancewell/core/contract/home'
import { ColorControl } from '@matter/types/clusters/color-control'
import { LevelControl } from '@matter/types/clusters/level-control'
import type { Endpoint } from '../endpoint'
import { AT_ONCE, type Controls, invoke, levelAsPercent, levelFor, power } from './control'

const FULL = 254

export const LIGHT_CONTROLS: Controls = {
  power,
  brightness: {
    offered: ({ level }) => level,
    read: (light) => ({ brightness: levelAsPercent(light) }),
    requests(percent, endpoint) {
      if (percent === 0) return power.requests(false, endpoint)
      const fields = { ...AT_ONCE, level: levelFor(percent, endpoint) }
      return [invoke({ endpoint, cluster: LevelControl, command: 'moveToLevelWithOnOff', fields })]
    },
  },
  colour: {
    offered: (light) => hasHues(light) || hasWhites(light),
    read: (light) => ({
      colour: colourOf(light),
      colours: [...WHITES, ...(hasHues(light) ? HUES : [])],
    }),
    requests: (colour, light) => [paint(colour, light), ...power.requests(true, light)],
  },
}

function paint(colour: Colour, endpoint: Endpoint) {
  const target = { endpoint, cluster: ColorControl }
  const kelvins = hasWhites(endpoint) && kelvinsOf(endpoint)[colour]
  if (kelvins) {
    const fields = { ...AT_ONCE, colorTemperatureMireds: reciprocal(kelvins) }
    return invoke({ ...target, command: 'moveToColorTemperature', fields })
  }
  const [degrees, percent] = SHADES[colour]
  const [hue, saturation] = [degrees / 360, percent / 100].map((share) => Math.round(share * FULL))
  const fields = { ...AT_ONCE, hue, saturation }
  return invoke({ ...target, command: 'moveToHueAndSaturation', fields })
}

function colourOf(light: Endpoint) {
  const { colorMode, colorTemperatureMireds, currentHue, currentSaturation } = light.colour ?? {}
  if (colorMode === ColorControl.ColorMode.ColorTemperatureMireds && colorTemperatureMireds) {
    return whiteNearest(reciprocal(colorTemperatureMireds), kelvinsOf(light))
  }
  if (colorMode !== ColorControl.ColorMode.CurrentHueAndCurrentSaturation) return undefined
  return colourNearest([((currentHue ?? 0) * 360) / FULL, ((currentSaturation ?? 0) * 100) / FULL])
}

function hasHues({ colour }: Endpoint) {
  return colour?.colorCapabilities?.hueSaturation
}

function hasWhites({ colour }: Endpoint) {
  return colour?.colorCapabilities?.colorTemperature
}

function kelvinsOf({ colour }: Endpoint) {
  return kelvinsWithin(
    reciprocal(colour?.colorTempPhysicalMaxMireds || 500),
    reciprocal(colour?.colorTempPhysicalMinMireds || 154)
  )
}

/** Turns kelvins into mireds, and back. */
function reciprocal(value: number) {
  return Math.round(1_000_000 / value)
}
