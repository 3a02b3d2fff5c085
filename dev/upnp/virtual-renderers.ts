import { RelayError } from '@/lib/relay/client'
import { SSDP_GROUP, SSDP_PORT } from '@/lib/upnp/discovery'
import {
  type HttpReply,
  type HttpRequest,
  REPLY_WITHIN_MS,
  type UpnpNetwork,
} from '@/lib/upnp/network'

export type VirtualRenderers = ReturnType<typeof createVirtualRenderers>
export type VirtualRenderer = ReturnType<typeof createRenderer>

/** A radio and a TV, on a network that exists only in memory. */
export function createVirtualRenderers() {
  const devices = {
    radio: createRenderer('Kitchen radio', '192.168.1.40', { maxVolume: 32, isLive: true }),
    tv: createRenderer('[TV] Living room', '192.168.1.41', { maxVolume: 100, isLive: false }),
  }
  const plugged = () => Object.values(devices).filter(({ isPlugged }) => isPlugged)

  const network: UpnpNetwork = {
    maySendMulticast: true,
    openUdp: async (_family, onDatagram) => ({
      port: 1,
      close() {},
      async send({ address: to }) {
        if (to === SSDP_GROUP && !network.maySendMulticast) throw new Error('No route to host')
        for (const { address, port } of plugged()) {
          if (to !== SSDP_GROUP && to !== address) continue
          const reply = `HTTP/1.1 200 OK\r\nLocation: http://${address}:${port}/dmr/about\r\n\r\n`
          onDatagram({ address, port: SSDP_PORT, data: new TextEncoder().encode(reply) })
        }
      },
    }),
    async request(request) {
      const { host } = new URL(request.url)
      const device = plugged().find(({ address, port }) => host === `${address}:${port}`)
      return device ? answer(device, request) : hang(request)
    },
  }

  return { network, devices }
}

function createRenderer(
  name: string,
  address: string,
  kind: { maxVolume: number; isLive: boolean }
) {
  return {
    ...kind,
    name,
    address,
    port: 8200,
    isPlugged: true,
    /** A TV refuses everything until someone allows the phone on its screen. */
    allowsControl: true,
    volumeLimit: kind.maxVolume,
    volume: kind.maxVolume / 4,
    mute: false,
    transport: 'PLAYING',
  }
}

function hang({ signal }: HttpRequest) {
  return new Promise<never>((_resolve, reject) => {
    const giveUp = () => reject(new RelayError('unreachable'))
    setTimeout(giveUp, REPLY_WITHIN_MS)
    signal?.addEventListener('abort', giveUp)
  })
}

function answer(device: VirtualRenderer, { url, headers, body }: HttpRequest): HttpReply {
  if (!body) {
    const document = documentsOf(device)[new URL(url).pathname]
    return { status: document ? 200 : 404, body: document ?? '' }
  }
  const action = /#(\w+)"$/.exec(headers?.SOAPACTION ?? '')?.[1] ?? ''
  const desired = Number(/<Desired\w+>(\d+)</.exec(body)?.[1])
  const values = device.allowsControl && act(device, action, desired)
  const content = values ? tag(`u:${action}Response`, tags(values)) : tag('s:Fault', '')
  return { status: values ? 200 : 500, body: tag('s:Envelope', tag('s:Body', content)) }
}

function act(device: VirtualRenderer, action: string, desired: number) {
  function change(changes: Partial<VirtualRenderer>) {
    Object.assign(device, changes)
    return {}
  }
  const isPlaying = device.transport === 'PLAYING'
  switch (action) {
    case 'GetVolume':
      return { CurrentVolume: device.volume }
    case 'GetMute':
      return { CurrentMute: Number(device.mute) }
    case 'GetTransportInfo':
      return { CurrentTransportState: device.transport }
    case 'SetVolume':
      return (
        desired <= device.maxVolume && change({ volume: Math.min(desired, device.volumeLimit) })
      )
    case 'SetMute':
      return change({ mute: desired === 1 })
    case 'Play':
      return device.transport !== 'NO_MEDIA_PRESENT' && change({ transport: 'PLAYING' })
    case 'Pause':
      return isPlaying && !device.isLive && change({ transport: 'PAUSED_PLAYBACK' })
    case 'Stop':
      return isPlaying && change({ transport: 'STOPPED' })
  }
}

function documentsOf({ name, maxVolume }: VirtualRenderer): Record<string, string | undefined> {
  const services = ['RenderingControl', 'AVTransport'].map((service) =>
    tag(
      'service',
      tags({
        serviceType: `urn:schemas-upnp-org:service:${service}:1`,
        controlURL: `control/${service}`,
        SCPDURL: `/${service}.xml`,
      })
    )
  )
  const UDN = `uuid:${name.replace(/\W/g, '')}`
  const device = tags({ UDN, friendlyName: name, serviceList: services.join('') })
  const volume = tags({
    name: 'Volume',
    allowedValueRange: tags({ minimum: 0, maximum: maxVolume }),
  })
  return {
    '/dmr/about': tag('root', tags({ device })),
    '/RenderingControl.xml': tag('scpd', tag('serviceStateTable', tag('stateVariable', volume))),
  }
}

function tags(values: object) {
  return Object.entries(values)
    .map(([name, value]) => tag(name, value))
    .join('')
}

function tag(name: string, content: string) {
  return `<${name}>${content}</${name}>`
}
