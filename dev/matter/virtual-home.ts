import * as nodeCrypto from 'node:crypto'
import {
  Bytes,
  Crypto,
  Entropy,
  Environment,
  Logger,
  LogLevel,
  type MockNetwork,
  MockStorageService,
  Network,
  NetworkSimulator,
  type NodeJsCryptoApiLike,
  NodeJsStyleCrypto,
} from '@matter/general'
import { type Endpoint, ServerNode } from '@matter/node'
import { OnOffServer } from '@matter/node/behaviors/on-off'
import { DeviceCommissioner } from '@matter/protocol'
import type { LocalNetwork } from '@/lib/home/local-network'
import { startBonjour } from './bonjour'
import { DEVICE_TYPES, type DeviceName } from './device-types'

export type VirtualHome = Awaited<ReturnType<typeof startVirtualHome>>
export type VirtualDevice = Awaited<ReturnType<typeof startDevice>>

export const DEVICE_NAMES = Object.keys(DEVICE_TYPES) as DeviceName[]

Logger.level = LogLevel.FATAL

/** The library derives keys on another thread, and a test's clock would run on meanwhile. */
class UnthreadedCrypto extends NodeJsStyleCrypto {
  override async createHkdfKey(secret: Bytes, salt: Bytes, info: Bytes, length = 16) {
    const key = nodeCrypto.hkdfSync(
      'sha256',
      Bytes.of(secret),
      Bytes.of(salt),
      Bytes.of(info),
      length
    )
    return new Uint8Array(key)
  }

  override async createPbkdf2Key(secret: Bytes, salt: Bytes, rounds: number, length: number) {
    const key = nodeCrypto.pbkdf2Sync(Bytes.of(secret), Bytes.of(salt), rounds, length, 'sha256')
    return new Uint8Array(key)
  }
}

/** Matter devices and a phone's place among them, on a network that exists only in memory. */
export async function startVirtualHome(names = DEVICE_NAMES) {
  const simulator = new NetworkSimulator()
  const phone = simulator.addHost(1)
  const browse = await startBonjour(phone)
  const devices = {} as Record<DeviceName, VirtualDevice>
  for (const name of names) {
    devices[name] = await startDevice(name, simulator.addHost(10 + DEVICE_NAMES.indexOf(name)))
  }

  const network: LocalNetwork = {
    maySendMulticast: false,
    browse,
    watchAddresses(listener) {
      listener([{ address: '127.0.0.1', prefixLength: 32 }])
      return () => {}
    },
    async openUdp(family, onDatagram) {
      const socket = await phone.createUdpSocket({ type: `udp${family}` })
      socket.onData((_, address, port, data) => onDatagram({ address, port, data: Bytes.of(data) }))
      return {
        port: socket.port,
        send: ({ address, port, data }) => socket.send(address, port, data),
        close: () => void socket.close(),
      }
    },
  }

  return {
    network,
    devices,
    close: () => Promise.all(Object.values(devices).map(({ node }) => node.close())),
  }
}

async function startDevice(name: DeviceName, host: MockNetwork) {
  // With no parent, it can inherit no real network.
  const environment = new Environment(name)
  const crypto = new UnthreadedCrypto(nodeCrypto as NodeJsCryptoApiLike)
  environment.set(Crypto, crypto)
  environment.set(Entropy, crypto)
  environment.set(Network, host)
  new MockStorageService(environment)

  const place = DEVICE_NAMES.indexOf(name)
  const node = await ServerNode.create({
    id: name,
    environment,
    // Each two share the part of the discriminator that a typed code holds, as real ones may.
    commissioning: {
      passcode: 20_202_021 + 1_111_103 * place,
      discriminator: 0x100 + 0x80 * place,
    },
    basicInformation: { vendorName: 'Glancewell', productName: `Virtual ${name}` },
    subscriptions: { persistenceEnabled: false },
  })
  const part: Endpoint = DEVICE_TYPES[name]()
  await node.add(part)
  await node.start()

  let isConnected = true
  host.simulator.router.intercept((packet, route) => {
    const isOwn = [packet.sourceAddress, packet.destAddress].includes(host.defaultRoute)
    if (isConnected || !isOwn) route(packet)
  })

  const device = {
    node,
    part,
    codes: node.state.commissioning.pairingCodes,
    isPaired: () => node.state.operationalCredentials.fabrics.length > 0,
    isPlugged: () => node.lifecycle.isOnline,
    power: () => part.maybeStateOf(OnOffServer)?.onOff,
    switchByHand: () => part.setStateOf(OnOffServer, { onOff: !device.power() }),
    /** It keeps running, with its sessions, but no packet reaches or leaves it. */
    setConnected: (connected: boolean) => void (isConnected = connected),
    async unplug() {
      isConnected = false
      await node.stop()
    },
    async plugIn() {
      isConnected = true
      await node.start()
    },
    async changeAddress() {
      await device.unplug()
      const old = host.defaultRoute
      host.defaultRoute = old.replace(/\w+$/, (last) => (parseInt(last, 16) + 0x100).toString(16))
      host.deleteAddr(old)
      host.addAddr(host.defaultRoute)
      await host.checkInterfaces()
      await device.plugIn()
    },
    /** As when another app is asked for a sharing code. */
    openForPairing: () => node.env.get(DeviceCommissioner).allowBasicCommissioning(),
  }
  return device
}
