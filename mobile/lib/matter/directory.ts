import {
  AAAARecord,
  ARecord,
  type Bytes,
  DnsCodec,
  DnsMessageType,
  type Duration,
  Hours,
  Instant,
  isIPv4,
  SrvRecord,
  TxtRecord,
} from '@matter/general'
import type { BonjourService, LocalNetwork } from '@/lib/home/local-network'
import { createEmitter } from '@/lib/utils/emitter'

const PAIRED_NODES = '_matter._tcp'

export type Directory = ReturnType<typeof openDirectory>

/**
 * Where paired nodes are. iOS lets an app send no multicast, so this takes the system's Bonjour
 * results and words them as the mDNS answers that matter.js expects.
 */
export function openDirectory(network: LocalNetwork) {
  const services = new Map<string, BonjourService>()
  const answers = createEmitter<{ packet: Bytes; zone?: string }>()
  const moves = createEmitter<string>()
  const announce = (service: BonjourService) => answers.emit(answerFor(service, Hours.one))

  function forget(name: string) {
    const known = services.get(name)
    if (known) answers.emit(answerFor(known, Instant))
    services.delete(name)
  }

  const close = network.browse(PAIRED_NODES, {
    onFound(service) {
      const name = service.name.toUpperCase()
      if (JSON.stringify(services.get(name)) === JSON.stringify(service)) return
      forget(name)
      services.set(name, service)
      announce(service)
      moves.emit(name)
    },
    onLost: (name) => forget(name.toUpperCase()),
    onDenied() {},
  })

  return {
    close,
    /** Each is a fabric's id, a hyphen and a node's id, in upper-case hex. */
    names: () => [...services.keys()],
    onMoved: moves.on,
    onAnswer: answers.on,
    ask(packet: Bytes) {
      const queries = DnsCodec.decode(packet)?.queries ?? []
      for (const name of new Set(queries.map((query) => query.name.split('.')[0].toUpperCase()))) {
        const service = services.get(name)
        if (service) announce(service)
      }
    },
  }
}

function answerFor({ name, port, addresses, text }: BonjourService, ttl: Duration) {
  const instance = `${name}.${PAIRED_NODES}.local`
  const target = `${name}.local`
  const places = addresses.map((address) => address.split('%'))
  const entries = Object.entries(text).map((entry) => entry.join('='))
  const answers = [
    SrvRecord(instance, { priority: 0, weight: 0, port, target }, ttl, true),
    TxtRecord(instance, entries, ttl, true),
    ...places.map(([ip]) => (isIPv4(ip) ? ARecord : AAAARecord)(target, ip, ttl, true)),
  ]
  return {
    packet: DnsCodec.encode({ messageType: DnsMessageType.Response, answers }),
    zone: places.find(([, zone]) => zone)?.[1],
  }
}
