import {
  Bytes,
  ChannelType,
  isIPv4,
  MAX_UDP_MESSAGE_SIZE,
  Network,
  NetworkUnreachableError,
  type UdpSocket,
  type UdpSocketOptions,
} from '@matter/general'
import type { Datagram, LocalNetwork } from '@/lib/home/local-network'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import type { Directory } from './directory'

const MDNS_PORT = 5353
const INTERFACE = 'bonjour'
const UNICAST = { maxPayloadSize: MAX_UDP_MESSAGE_SIZE, addMembership() {}, dropMembership() {} }

/** The platform's network as matter.js sees it. Nothing that is sent to mDNS leaves the app. */
export class PlatformNetwork extends Network {
  constructor(
    private readonly platform: LocalNetwork,
    private readonly directory: Directory
  ) {
    super()
  }

  getNetInterfaces() {
    return [{ name: INTERFACE }]
  }

  getIpMac() {
    return { mac: '00:00:00:00:00:00', ipV4: [], ipV6: ['::1'] }
  }

  async createUdpSocket({ type, listeningPort }: UdpSocketOptions): Promise<UdpSocket> {
    if (listeningPort === MDNS_PORT) return this.createMdnsSocket()
    const family = type === 'udp4' ? 4 : 6
    const datagrams = createEmitter<Datagram>()
    const socket = await this.platform.openUdp(family, datagrams.emit)
    return {
      ...UNICAST,
      port: socket.port,
      supports: (channel, address) =>
        channel === ChannelType.UDP && (!address || isIPv4(address) === (family === 4)),
      onData: (hear) =>
        closable(datagrams.on(({ address, port, data }) => hear(undefined, address, port, data))),
      send: (address, port, data) =>
        socket.send({ address, port, data: Bytes.of(data).slice() }).catch((cause) => {
          throw new NetworkUnreachableError('The datagram was not sent.', { cause })
        }),
      close: async () => socket.close(),
    }
  }

  private createMdnsSocket(): UdpSocket {
    const { onAnswer, ask } = this.directory
    return {
      ...UNICAST,
      port: MDNS_PORT,
      supports: (channel) => channel === ChannelType.UDP,
      // The library puts the interface's name back on each link-local address.
      onData: (hear) =>
        closable(onAnswer(({ packet, zone }) => hear(zone ?? INTERFACE, '::1', MDNS_PORT, packet))),
      send: async (_address, _port, packet) => ask(packet),
      async close() {},
    }
  }
}

function closable(unsubscribe: Unsubscribe) {
  return { close: async () => unsubscribe() }
}
