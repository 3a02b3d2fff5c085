import { FanControl } from '@matter/types/clusters/fan-control'
import type { Endpoint } from '../endpoint'
import { type Controls, power, write } from './control'

const { FanMode, FanModeSequence } = FanControl
const ONE_SPEED = [FanModeSequence.OffHigh, FanModeSequence.OffHighAuto]

export const FAN_CONTROLS: Controls = {
  power: {
    offered: ({ fan }) => fan,
    read: ({ fan, onOff }) => ({ power: onOff?.onOff !== false && fan?.fanMode !== FanMode.Off }),
    requests: (on, endpoint) => (on ? switchOn(endpoint) : switchOff(endpoint)),
  },
  speed: {
    offered: ({ fan }) => fan,
    read: ({ fan }) => ({
      speed: fan?.percentSetting ?? fan?.percentCurrent,
      speedStep: fan?.speedMax && 100 / fan.speedMax,
    }),
    // A speed alone leaves some fans off.
    requests: (percent, endpoint) =>
      percent === 0
        ? switchOff(endpoint)
        : [...switchOn(endpoint), setFan(endpoint, 'percentSetting', percent)],
  },
  oscillate: {
    offered: ({ fan }) => fan?.rockSupport?.rockLeftRight,
    read: ({ fan }) => ({ oscillate: Boolean(fan?.rockSetting?.rockLeftRight) }),
    requests: (rockLeftRight, endpoint) => [setFan(endpoint, 'rockSetting', { rockLeftRight })],
  },
}

function switchOn(endpoint: Endpoint) {
  const { fanMode, fanModeSequence = FanModeSequence.OffHigh } = endpoint.fan ?? {}
  const slowest = ONE_SPEED.includes(fanModeSequence) ? FanMode.High : FanMode.Low
  return [
    ...(endpoint.onOff ? power.requests(true, endpoint) : []),
    ...(endpoint.onOff && fanMode ? [] : [setFan(endpoint, 'fanMode', fanMode || slowest)]),
  ]
}

function switchOff(endpoint: Endpoint) {
  return endpoint.onOff
    ? power.requests(false, endpoint)
    : [setFan(endpoint, 'fanMode', FanMode.Off)]
}

function setFan(endpoint: Endpoint, attributes: keyof FanControl.Attributes, value: unknown) {
  return write({ endpoint, cluster: FanControl, attributes, value })
}
