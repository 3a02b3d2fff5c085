import { SAFE_CELSIUS, SAFE_FAHRENHEIT } from '@glancewell/core/room-temperature'
import { power, type Controls } from './control'
import { supports, type Entity } from './entity'
import type { HomeView } from './mirror'

const CLIMATE = { off: 128, on: 256 }

/** With the heating off, the room could fall below any bound. */
const HEATING_MODES = ['heat', 'heat_cool', 'auto']

export const THERMOSTAT_CONTROLS: Controls = {
  temperature: {
    offered: (thermostat, home) => isForRooms(thermostat, home) && thermostat.state !== 'off',
    read: settingOf,
    choices: (thermostat, home) => ({ temperatureRange: rangeOf(thermostat, home) }),
    call(temperature, thermostat, home) {
      const band = bandOf(thermostat)
      if (!band) return ['set_temperature', { temperature }]
      const { min, max } = boundsIn(home)
      const reach = Math.min((band.high - band.low) / 2, temperature - min, max - temperature)
      const edges = { target_temp_low: temperature - reach, target_temp_high: temperature + reach }
      return ['set_temperature', edges]
    },
    shows(temperature, now, before) {
      const gap = Math.abs(Number(settingOf(now)) - temperature)
      // Many round to whole degrees, and do not say so.
      return gap < 0.25 || (gap < 1 && settingOf(now) !== settingOf(before))
    },
  },
  power: {
    ...power,
    offered: (thermostat, home) =>
      supports(thermostat, CLIMATE.off | CLIMATE.on) &&
      isForRooms(thermostat, home) &&
      !HEATING_MODES.includes(thermostat.state),
  },
}

function boundsIn(home: HomeView) {
  return home.fahrenheit ? SAFE_FAHRENHEIT : SAFE_CELSIUS
}

function rangeOf(thermostat: Entity, home: HomeView) {
  const safe = boundsIn(home)
  const { min_temp = safe.min, max_temp = safe.max, target_temp_step = 0 } = thermostat.attributes
  const margin = bandOf(thermostat) ? safe.margin : 0
  return {
    min: Math.max(min_temp, safe.min) + margin,
    max: Math.min(max_temp, safe.max) - margin,
    step: Math.max(target_temp_step, safe.step),
  }
}

/** A fridge or a boiler's flow is a thermostat too, with nothing safe in its range. */
function isForRooms(thermostat: Entity, home: HomeView) {
  const { min, max } = rangeOf(thermostat, home)
  return min < max
}

function bandOf({ attributes }: Entity) {
  const { temperature, target_temp_low: low, target_temp_high: high } = attributes
  if (temperature !== undefined || low === undefined || high === undefined) return undefined
  return { low, high }
}

function settingOf(thermostat: Entity) {
  const band = bandOf(thermostat)
  return band ? (band.low + band.high) / 2 : thermostat.attributes.temperature
}
