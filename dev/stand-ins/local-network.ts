import { systemServices } from '@/lib/device/system'
import type { LocalNetwork } from '@/lib/home/local-network'
import { createEmitter } from '@/lib/utils/emitter'
import type { ToBrowser, ToHome } from '../matter/wire'

const ON_WIFI = [{ address: '127.0.0.1', prefixLength: 32 }]
const RECONNECT_MS = 2000

/** A browser has no UDP, so its datagrams go over a WebSocket into the virtual home's network. */
export function createBrowserNetwork(homeAddress: string) {
  const open = new Map<number, { opening: ToHome; hear(message: ToBrowser): void }>()
  const changed = createEmitter()
  let line: WebSocket | undefined
  let away = false
  const isOnWifi = () => navigator.onLine && !away

  function connect() {
    line = new WebSocket(homeAddress.replace('http', 'ws'))
    line.onopen = () => open.forEach(({ opening }) => tell(opening))
    line.onclose = () => setTimeout(connect, RECONNECT_MS)
    line.onmessage = ({ data }) => {
      const message: ToBrowser = JSON.parse(data)
      if (isOnWifi()) open.get(message.id)?.hear(message)
    }
  }

  function tell(message: ToHome) {
    if (line?.readyState === WebSocket.OPEN) line.send(JSON.stringify(message))
  }

  function begin(opening: ToHome, hear: (message: ToBrowser) => void) {
    if (!line) connect()
    open.set(opening.id, { opening, hear })
    tell(opening)
    return () => void (open.delete(opening.id) && tell({ kind: 'close', id: opening.id }))
  }

  let lastId = 0
  const network: LocalNetwork = {
    maySendMulticast: false,
    watchAddresses(listener) {
      const report = () => listener(isOnWifi() ? ON_WIFI : [])
      const stops = [systemServices.watchOnline(report), changed.on(report)]
      return () => stops.forEach((stop) => stop())
    },
    async openUdp(family, onDatagram) {
      const id = ++lastId
      return {
        port: id,
        close: begin({ kind: 'open', id, family }, (message) => {
          if (message.kind === 'datagram')
            onDatagram({ ...message, data: new Uint8Array(message.data) })
        }),
        async send({ data, ...to }) {
          if (isOnWifi()) tell({ kind: 'send', id, ...to, data: [...data] })
        },
      }
    },
    browse: (type, { onFound, onLost }) =>
      begin({ kind: 'browse', id: ++lastId, type }, (message) => {
        if (message.kind === 'found') onFound(message.service)
        if (message.kind === 'lost') onLost(message.name)
      }),
  }

  return {
    network,
    homeAddress,
    isAway: () => away,
    setAway(isAway: boolean) {
      away = isAway
      changed.emit()
    },
  }
}
