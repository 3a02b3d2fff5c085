import type { DeviceCommand, DeviceState } from '@glancewell/core/contract/home'
import { z } from 'zod'
import { RelayError } from '@/lib/relay/client'
import { clamp } from '@/lib/utils/numbers'
import type { Renderer, Service } from './description'
import type { UpnpNetwork } from './network'
import { readXml } from './xml'

export const RENDERER_ACTIONS = ['volume', 'mute', 'play'] as const

const MASTER = { Channel: 'Master' }
const SOAP = 'http://schemas.xmlsoap.org/soap'

const envelopeSchema = z.object({
  Envelope: z.object({ Body: z.record(z.string(), z.record(z.string(), z.string()).catch({})) }),
})

type Limits = { signal: AbortSignal; isTooLate?(): boolean }

export function controlRenderer(network: UpnpNetwork, renderer: Renderer, limits: Limits) {
  const { rendering, transport, maxVolume } = renderer
  const toLevel = (percent: number) => Math.round((percent * maxVolume) / 100)
  const toPercent = (level: number) => clamp(Math.round((level * 100) / maxVolume), 0, 100)

  /** Undefined when the renderer refuses. */
  async function call(service: Service | undefined, action: string, values = {}) {
    if (!service) return undefined
    if (limits.signal.aborted || limits.isTooLate?.()) throw new RelayError('timed_out')
    const request = soapRequest(service, action, values)
    const { status, body } = await network.request({ ...request, signal: limits.signal })
    return status === 200
      ? readXml(body, envelopeSchema)?.Envelope.Body[`${action}Response`]
      : undefined
  }

  async function attempt({ action, value }: DeviceCommand) {
    if (action === 'volume')
      return call(rendering, 'SetVolume', { ...MASTER, DesiredVolume: toLevel(value) })
    if (action === 'mute') return call(rendering, 'SetMute', { ...MASTER, DesiredMute: +value })
    if (action !== 'play') throw new RelayError('unsupported_command')
    if (value) return call(transport, 'Play', { Speed: 1 })
    // Live radio cannot be paused.
    return (await call(transport, 'Pause')) ?? call(transport, 'Stop')
  }

  return {
    async read(): Promise<DeviceState> {
      // In turn, since a small radio serves one connection at a time.
      const level = Number((await call(rendering, 'GetVolume', MASTER))?.CurrentVolume || NaN)
      const mute = (await call(rendering, 'GetMute', MASTER))?.CurrentMute
      const playing = (await call(transport, 'GetTransportInfo'))?.CurrentTransportState
      return {
        available: true,
        ...(level >= 0 && { volume: toPercent(level) }),
        ...(mute && { mute: /^(1|true|yes)$/i.test(mute) }),
        ...(playing && { play: playing === 'PLAYING' || playing === 'TRANSITIONING' }),
      }
    },
    async carryOut(command: DeviceCommand) {
      if (!(await attempt(command))) throw new RelayError('device_refused')
    },
    isDone({ action, value }: DeviceCommand, state: DeviceState) {
      if (action === 'volume') return state.volume === toPercent(toLevel(value))
      return (action === 'mute' || action === 'play') && state[action] === value
    },
  }
}

/** The values are numbers and fixed words, so nothing needs escaping. */
export function soapRequest(
  { type, url }: Service,
  action: string,
  values: Record<string, string | number>
) {
  const fields = Object.entries({ InstanceID: 0, ...values }).map(
    ([name, value]) => `<${name}>${value}</${name}>`
  )
  const body = [
    '<?xml version="1.0" encoding="utf-8"?>',
    `<s:Envelope xmlns:s="${SOAP}/envelope/" s:encodingStyle="${SOAP}/encoding/"><s:Body>`,
    `<u:${action} xmlns:u="${type}">${fields.join('')}</u:${action}>`,
    '</s:Body></s:Envelope>',
  ].join('')
  const headers = { 'Content-Type': 'text/xml; charset="utf-8"', SOAPACTION: `"${type}#${action}"` }
  return { url, headers, body }
}
