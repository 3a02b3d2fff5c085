import {
  Crypto,
  Entropy,
  Environment,
  fromJson,
  Instant,
  Logger,
  LogLevel,
  MemoryStorageDriver,
  Network,
  Seconds,
  StorageManager,
  type SupportedStorageTypes,
  toJson,
  TransportSet,
  UdpTransport,
} from '@matter/general'
import {
  ClientSubscriptionHandler,
  ClientSubscriptions,
  ExchangeManager,
  FabricAuthority,
  MdnsService,
  NetworkProfiles,
  PeerSet,
  SecureChannelProtocol,
  SessionManager,
} from '@matter/protocol'
import type { Services } from '@/lib/services'
import { PortableCrypto } from './crypto'
import { openDirectory } from './directory'
import { PlatformNetwork } from './network'
import { PairingError } from './pairing-failure'

export type Platform = Pick<Services, 'localNetwork' | 'randomBytes' | 'secrets'>

export type Stack = Awaited<ReturnType<typeof openStack>>

type Stored = Record<string, Record<string, SupportedStorageTypes>>

Logger.level = LogLevel.FATAL

/**
 * Joins the parts of matter.js that a controller needs. Its `ServerNode` would do this too, but
 * also brings everything that makes a device, and rebuilds each stored device at every start. No
 * service for the certification ledger or for updates is added, so nothing asks the internet.
 */
export async function openStack({ localNetwork, randomBytes, secrets }: Platform) {
  const environment = new Environment('glancewell')
  const crypto = new PortableCrypto(randomBytes)
  environment.set(Crypto, crypto)
  environment.set(Entropy, crypto)
  const fabric = await openFabric(environment, secrets).catch((cause) => {
    throw new PairingError('storage', cause)
  })

  const directory = openDirectory(localNetwork)
  const network = new PlatformNetwork(localNetwork, directory)
  environment.set(Network, network)
  const mdns = new MdnsService(environment, { ipv4: false })
  await mdns.construction
  const sessions = await environment.load(SessionManager)
  const transports = environment.get(TransportSet)
  const exchanges = environment.get(ExchangeManager)
  const subscriptions = environment.get(ClientSubscriptions)
  const peers = environment.get(PeerSet)

  exchanges.addProtocolHandler(new ClientSubscriptionHandler(subscriptions))
  environment.get(SecureChannelProtocol)
  // The default leaves 100 ms between any two exchanges, to spare a Thread mesh of hundreds.
  environment.get(NetworkProfiles).defaults = {
    unknown: { ...NetworkProfiles.defaults.wifi, delay: Instant },
  }
  peers.exchanges = exchanges
  peers.timing = { delayBeforeNextAddress: Seconds(1), delayAfterNetworkError: Seconds(2) }

  async function close() {
    directory.close()
    await subscriptions.close()
    await peers.close()
    await exchanges.close()
    await sessions.close()
    await transports.close()
    await mdns.close()
    await network.close()
  }

  try {
    transports.add(await UdpTransport.create(network, 'udp6'))
    transports.add(await UdpTransport.create(network, 'udp4'))
  } catch (error) {
    await close()
    throw error
  }
  return { environment, fabric, peers, directory, localNetwork, close }
}

/** The household's keys are made once, stored before any device learns of them, and never change. */
async function openFabric(environment: Environment, secrets: Platform['secrets']) {
  const kept = await secrets.read('matterKeys')
  const stored = (kept ? fromJson(kept) : {}) as Stored
  const storage = new StorageManager(new MemoryStorageDriver(stored))
  await storage.initialize()
  environment.set(StorageManager, storage)

  const authority = await environment.load(FabricAuthority)
  const fabric = await authority.defaultFabric({ adminFabricLabel: 'Glancewell' }, false)
  if (!kept) await secrets.write('matterKeys', toJson(stored))
  return fabric
}
