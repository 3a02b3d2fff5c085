import type { Unsubscribe } from '@/lib/utils/emitter'

/** A link-local IPv6 address ends with its interface, as in "fe80::1%en0". */
export type Datagram = { address: string; port: number; data: Uint8Array }

export type UdpSocket = { port: number; send(datagram: Datagram): Promise<void>; close(): void }

export type OwnAddress = { address: string; prefixLength: number }

export type BonjourService = {
  name: string
  port: number
  addresses: string[]
  text: Record<string, string>
}

export type BonjourListener = {
  /** Called again whenever the service changes. */
  onFound(service: BonjourService): void
  onLost(name: string): void
  /** The user has refused the app the local network. */
  onDenied(): void
}

/** The Wi-Fi or wired network that the device is on, with or without internet. */
export type LocalNetwork = {
  /** False on iOS, where it takes an entitlement. Replies come as unicast. */
  maySendMulticast: boolean
  /** Reports at once, and then each change. Empty on mobile data. */
  watchAddresses(listener: (addresses: OwnAddress[]) => void): Unsubscribe
  /** Binds a free port. */
  openUdp(family: 4 | 6, onDatagram: (datagram: Datagram) => void): Promise<UdpSocket>
  /** `type` is as in "_matter._tcp", and iOS needs it in `NSBonjourServices`. */
  browse(type: string, listener: BonjourListener): Unsubscribe
}

/** Names the IPv4 networks that these addresses are on. */
export function subnetsOf(addresses: OwnAddress[]) {
  return addresses
    .filter(({ address }) => !address.includes(':'))
    .map(({ address, prefixLength }) => {
      const number = address.split('.').reduce((sum, part) => sum * 256 + Number(part), 0)
      return `${Math.floor(number / 2 ** (32 - prefixLength))}/${prefixLength}`
    })
}
