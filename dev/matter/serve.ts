import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import express from 'express'
import { type WebSocket, WebSocketServer } from 'ws'
import type { LocalNetwork, UdpSocket } from '@/lib/home/local-network'
import { allowAnyOrigin } from '../../relay-server/src/http/headers'
import type { VirtualDevice, VirtualHome } from './virtual-home'
import type { ToBrowser, ToHome, VirtualDeviceCard } from './wire'

/** Lets a browser onto the virtual home's network, and the drawer at its devices, over loopback. */
export async function serveVirtualHome(home: VirtualHome, port = 0) {
  const devices = Object.entries(home.devices)
  const cards = () => devices.map(([name, device]) => cardOf(name, device))
  const server = express()
    .use(allowAnyOrigin)
    .get('/devices', (_request, response) => response.json(cards()))
    .post('/devices/:name/:action', async ({ params }, response) => {
      const [, device] = devices.find(([name]) => name === params.name) ?? []
      if (device) await actionsOf(device)[params.action]?.()
      response.json(cards())
    })
    .listen(port, '127.0.0.1')
  await once(server, 'listening')
  const lines = new WebSocketServer({ server }).on('connection', (line) =>
    carry(line, home.network)
  )

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      lines.clients.forEach((line) => line.terminate())
      server.close().closeAllConnections()
      return home.close()
    },
  }
}

function cardOf(name: string, device: VirtualDevice): VirtualDeviceCard {
  return {
    name,
    code: device.codes.manualPairingCode,
    paired: device.isPaired(),
    power: device.power(),
    actions: Object.keys(actionsOf(device)),
  }
}

function actionsOf(device: VirtualDevice): Record<string, () => Promise<unknown>> {
  if (!device.isPlugged()) return { 'Plug in': device.plugIn }
  return {
    Unplug: device.unplug,
    'Change address': device.changeAddress,
    ...(device.power() !== undefined && { 'Switch by hand': device.switchByHand }),
    ...(device.isPaired() && { Reset: () => device.node.erase() }),
  }
}

function carry(line: WebSocket, network: LocalNetwork) {
  const sockets = new Map<number, Promise<UdpSocket>>()
  const closers = new Map<number, () => void>()
  const tell = (message: ToBrowser) => line.send(JSON.stringify(message))

  async function hear(message: ToHome) {
    const { id } = message
    switch (message.kind) {
      case 'open': {
        const socket = network.openUdp(message.family, ({ data, ...from }) =>
          tell({ kind: 'datagram', id, ...from, data: [...data] })
        )
        sockets.set(id, socket)
        return closers.set(id, async () => (await socket).close())
      }
      case 'send':
        return (await sockets.get(id))?.send({ ...message, data: new Uint8Array(message.data) })
      case 'browse':
        return closers.set(
          id,
          network.browse(message.type, {
            onFound: (service) => tell({ kind: 'found', id, service }),
            onLost: (name) => tell({ kind: 'lost', id, name }),
            onDenied() {},
          })
        )
      case 'close':
        return closers.get(id)?.()
    }
  }

  line.on('message', (text) => void hear(JSON.parse(String(text))))
  line.on('close', () => closers.forEach((close) => close()))
}
