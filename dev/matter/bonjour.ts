import { Bytes, DnsCodec, type DnsRecord, DnsRecordType, type MockNetwork } from '@matter/general'
import type { BonjourService, LocalNetwork } from '@/lib/home/local-network'
import { createEmitter } from '@/lib/utils/emitter'

type Sighting = { type: string; service: BonjourService; isGone: boolean }

/** Does for the simulated network what a phone's system does: hears mDNS, and keeps what it heard. */
export async function startBonjour(host: MockNetwork): Promise<LocalNetwork['browse']> {
  const known = new Map<string, Sighting>()
  const sightings = createEmitter<Sighting>()
  const socket = await host.createUdpSocket({ type: 'udp6', listeningPort: 5353 })
  socket.addMembership('ff02::fb')

  socket.onData((_interface, _address, _port, packet) => {
    const { answers = [], additionalRecords = [] } = DnsCodec.decode(packet) ?? {}
    const records = [...answers, ...additionalRecords]
    for (const record of records.filter(({ recordType }) => recordType === DnsRecordType.SRV)) {
      const sighting = sightingOf(record, records)
      if (JSON.stringify(known.get(record.name)) === JSON.stringify(sighting)) continue
      known.set(record.name, sighting)
      sightings.emit(sighting)
    }
  })

  return (sought, { onFound, onLost }) => {
    function report({ type, service, isGone }: Sighting) {
      if (type !== sought) return
      if (isGone) onLost(service.name)
      else onFound(service)
    }
    known.forEach(report)
    return sightings.on(report)
  }
}

function sightingOf(
  { name, value, ttl }: DnsRecord<{ port: number; target: string }>,
  records: DnsRecord[]
): Sighting {
  const valuesOf = (owner: string, type: DnsRecordType) =>
    records.filter((one) => one.name === owner && one.recordType === type).map((one) => one.value)
  const entries = valuesOf(name, DnsRecordType.TXT).flat() as Bytes[]
  const [instance, ...type] = name.split('.')
  return {
    type: type.slice(0, 2).join('.'),
    isGone: ttl === 0,
    service: {
      name: instance,
      port: value.port,
      addresses: valuesOf(value.target, DnsRecordType.AAAA) as string[],
      text: Object.fromEntries(entries.map((entry) => Bytes.toString(entry).split('='))),
    },
  }
}
