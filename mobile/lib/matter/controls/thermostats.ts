import { SAFE_CELSIUS, SAFE_FAHRENHEIT } from '@glancewell/core/room-temperature'
import { Thermostat } from '@matter/types/clusters/thermostat'
import { ThermostatUserInterfaceConfiguration } from '@matter/types/clusters/thermostat-user-interface-configuration'
import type { Endpoint } from '../endpoint'
import { type Controls, write } from './control'

const { SystemMode } = Thermostat
const { Fahrenheit } = ThermostatUserInterfaceConfiguration.TemperatureDisplayMode

const HEATING = {
  name: 'occupiedHeatingSetpoint',
  least: 'minHeatSetpointLimit',
  most: 'maxHeatSetpointLimit',
} as const
const COOLING = {
  name: 'occupiedCoolingSetpoint',
  least: 'minCoolSetpointLimit',
  most: 'maxCoolSetpointLimit',
} as const

const SETPOINTS: Partial<Record<Thermostat.SystemMode, (typeof HEATING | typeof COOLING)[]>> = {
  [SystemMode.Heat]: [HEATING],
  [SystemMode.EmergencyHeat]: [HEATING],
  [SystemMode.Cool]: [COOLING],
  [SystemMode.Auto]: [HEATING, COOLING],
}

/** Its mode is left alone: with the heating off, the room could fall below any bound. */
export const THERMOSTAT_CONTROLS: Controls = {
  temperature: {
    offered: (endpoint) =>
      setpointsOf(endpoint).length > 0 && rangeOf(endpoint).min < rangeOf(endpoint).max,
    read(endpoint) {
      const [low, high = low] = setpointsOf(endpoint).map(({ degrees }) => degrees)
      const room = endpoint.thermostat?.localTemperature
      return {
        temperature: (low + high) / 2,
        roomTemperature: typeof room === 'number' ? unitOf(endpoint).shown(room) : undefined,
        temperatureRange: rangeOf(endpoint),
      }
    },
    requests(degrees, endpoint) {
      const { safe, sent } = unitOf(endpoint)
      const [low, high] = setpointsOf(endpoint)
      const set = ({ name }: typeof low, to: number) =>
        write({ endpoint, cluster: Thermostat, attributes: name, value: sent(to) })
      if (!high) return [set(low, degrees)]
      const reach = Math.min(
        (high.degrees - low.degrees) / 2,
        degrees - safe.min,
        safe.max - degrees
      )
      const edges = [set(low, degrees - reach), set(high, degrees + reach)]
      // The leading edge goes first, so that the band is never narrower than the device allows.
      return degrees - reach > low.degrees ? edges.reverse() : edges
    },
  },
}

function setpointsOf(endpoint: Endpoint) {
  const { thermostat = {} } = endpoint
  const { shown } = unitOf(endpoint)
  return (SETPOINTS[thermostat.systemMode ?? SystemMode.Off] ?? []).flatMap(
    ({ name, least, most }) => {
      const { [name]: now, [least]: min = -Infinity, [most]: max = Infinity } = thermostat
      return now === undefined
        ? []
        : { name, degrees: shown(now), min: shown(min), max: shown(max) }
    }
  )
}

function rangeOf(endpoint: Endpoint) {
  const { safe } = unitOf(endpoint)
  const setpoints = setpointsOf(endpoint)
  const margin = setpoints.length > 1 ? safe.margin : 0
  return {
    min: Math.max(safe.min, ...setpoints.map(({ min }) => min)) + margin,
    max: Math.min(safe.max, ...setpoints.map(({ max }) => max)) - margin,
    step: safe.step,
  }
}

/** Matter counts in hundredths of a degree Celsius, whatever the thermostat shows. */
function unitOf({ display }: Endpoint) {
  return display?.temperatureDisplayMode === Fahrenheit
    ? {
        safe: SAFE_FAHRENHEIT,
        shown: (value: number) => Math.round(value * 0.018 + 32),
        sent: (degrees: number) => Math.round((degrees - 32) / 0.018),
      }
    : {
        safe: SAFE_CELSIUS,
        shown: (value: number) => Math.round(value / 10) / 10,
        sent: (degrees: number) => Math.round(degrees * 100),
      }
}
