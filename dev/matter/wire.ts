import type { BonjourService } from '@/lib/home/local-network'

export const VIRTUAL_HOME_PORT = 8788

type Packet = { id: number; address: string; port: number; data: number[] }

/** What the browser and the virtual home say to each other over a WebSocket. */
export type ToHome =
  | ({ kind: 'send' } & Packet)
  | { kind: 'open'; id: number; family: 4 | 6 }
  | { kind: 'browse'; id: number; type: string }
  | { kind: 'close'; id: number }

export type ToBrowser =
  | ({ kind: 'datagram' } & Packet)
  | { kind: 'found'; id: number; service: BonjourService }
  | { kind: 'lost'; id: number; name: string }

/** GET /devices. POST /devices/NAME/ACTION takes one of `actions`, and gives the same list. */
export type VirtualDeviceCard = {
  name: string
  code: string
  paired: boolean
  power?: boolean
  actions: string[]
}
