import { Abort, causedBy, NoResponseTimeoutError, Seconds, TimeoutError } from '@matter/general'
import {
  CommissioningTimeoutError,
  ControllerCommissioner,
  DeviceAlreadyCommissionedToThisFabricError,
  DiscoveryData,
  MaximumCommissionedFabricsReachedError,
  OperativeConnectionFailedError,
  PasscodeMismatchError,
  PeerCommunicationError,
} from '@matter/protocol'
import { ManualPairingCodeCodec, NodeId, QrPairingCodeCodec } from '@matter/types'
import type { BonjourService } from '@/lib/home/local-network'
import { PairingError, type PairingFailure } from './pairing-failure'
import type { Stack } from './stack'

const UNPAIRED_NODES = '_matterc._udp'
const SEARCH_FOR = Seconds(15)
/** A typed code fits one device in 16, so the first that is found may be another. */
const SEARCH_ON_FOR = Seconds(1)
const ANSWER_WITHIN = Seconds(30)

const CAUSES = [
  ['wrongCode', [PasscodeMismatchError]],
  ['alreadyAdded', [DeviceAlreadyCommissionedToThisFabricError]],
  ['full', [MaximumCommissionedFabricsReachedError]],
  ['noAnswer', [PeerCommunicationError, NoResponseTimeoutError, TimeoutError]],
  ['noAnswer', [OperativeConnectionFailedError, CommissioningTimeoutError]],
] as const

export type PairingSteps = {
  signal: AbortSignal
  onFound(): void
  /** The code was right. The device is given this id once the promise has resolved. */
  onJoining(nodeId: string): Promise<void>
}

/** Gives the node's id, or rejects with a PairingError. */
export async function pair(stack: Stack, code: string, steps: PairingSteps) {
  const { passcode, fits } = readCode(code)
  const candidates = new Map<string, BonjourService>()
  const tried = new Set<string>()
  let search = new Abort()
  let failure = new PairingError('notFound')

  const stopBrowsing = stack.localNetwork.browse(UNPAIRED_NODES, {
    onFound(service) {
      if (failure.code === 'denied') failure = new PairingError('notFound')
      const { D: discriminator, CM: mode = '0' } = service.text
      if (mode === '0' || !fits(Number(discriminator)) || tried.has(service.name)) return
      candidates.set(service.name, service)
      search.abort()
    },
    onLost: (name) => void candidates.delete(name),
    // iOS says this while its question is still on screen, so the search goes on.
    onDenied: () => void (failure = new PairingError('denied')),
  })

  try {
    while (!steps.signal.aborted) {
      if (candidates.size === 0) {
        const timeout = tried.size > 0 ? SEARCH_ON_FOR : SEARCH_FOR
        await (search = new Abort({ abort: steps.signal, timeout }))
      }
      const [service] = candidates.values()
      if (!service) break
      candidates.delete(service.name)
      tried.add(service.name)
      steps.onFound()
      try {
        return await commission(stack, service, passcode, steps)
      } catch (error) {
        failure = error instanceof PairingError ? error : new PairingError(causeOf(error), error)
        if (failure.code !== 'wrongCode' && failure.code !== 'noAnswer') break
      }
    }
    throw failure
  } finally {
    stopBrowsing()
  }
}

function readCode(code: string) {
  const text = code.trim().toUpperCase()
  try {
    if (text.startsWith('MT:')) {
      const [{ passcode, discriminator }] = QrPairingCodeCodec.decode(text)
      return { passcode, fits: (advertised: number) => advertised === discriminator }
    }
    const { passcode, shortDiscriminator } = ManualPairingCodeCodec.decode(text.replace(/\D/g, ''))
    return { passcode, fits: (advertised: number) => advertised >> 8 === shortDiscriminator }
  } catch (cause) {
    throw new PairingError('badCode', cause)
  }
}

async function commission(
  { environment, fabric }: Stack,
  { name, addresses, port, text }: BonjourService,
  passcode: number,
  { signal, onJoining }: PairingSteps
) {
  const nodeId = NodeId.randomOperationalNodeId(fabric.crypto)
  const id = nodeId.toString(16).toUpperCase().padStart(16, '0')
  await environment.get(ControllerCommissioner).commission({
    fabric,
    passcode,
    addresses: addresses.map((ip) => ({ type: 'udp', ip, port })),
    discoveryData: { ...DiscoveryData(new Map(Object.entries(text))), deviceIdentifier: name },
    abort: signal,
    timeout: ANSWER_WITHIN,
    caseConnectionTimeout: ANSWER_WITHIN,
    claimNodeIdAfterPase: () => onJoining(id).then(() => nodeId),
    // Without the ledger a device's maker cannot be proved, which counts as a warning.
    onAttestationFailure: (findings) => findings.every(({ level }) => level !== 'error'),
  })
  return id
}

function causeOf(error: unknown): PairingFailure {
  return CAUSES.find(([, kinds]) => kinds.some((kind) => causedBy(error, kind)))?.[0] ?? 'refused'
}
