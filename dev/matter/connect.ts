import type { LocalNetwork } from '@/lib/home/local-network'
import type { ToBrowser, ToHome } from './wire'

const RECONNECT_MS = 2000

/** The virtual home's network, from another process. It connects on first use. */
export function connectToVirtualHome(
  homeAddress: string,
  isOnWifi = () => true
): Pick<LocalNetwork, 'openUdp' | 'browse'> {
  const open = new Map<number, { opening: ToHome; hear(message: ToBrowser): void }>()
  let line: WebSocket | undefined
  let lastId = 0

  function connect() {
    line = new WebSocket(homeAddress.replace('http', 'ws'))
    line.onopen = () => open.forEach(({ opening }) => tell(opening))
    line.onclose = () => setTimeout(connect, RECONNECT_MS)
    line.onmessage = ({ data }) => {
      const message: ToBrowser = JSON.parse(data)
      open.get(message.id)?.hear(message)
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

  return {
    async openUdp(family, onDatagram) {
      const id = ++lastId
      return {
        port: id,
        close: begin({ kind: 'open', id, family }, (message) => {
          if (message.kind !== 'datagram' || !isOnWifi()) return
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
}
