import { z } from 'zod'
import type { MatterController } from '@/lib/matter/controller'
import type { MatterNode } from '@/lib/matter/node'
import { PairingError, type PairingFailure } from '@/lib/matter/pairing-failure'
import { defineStore } from '@/lib/runtime/app'
import { localDeviceStore } from './local-devices'
import { matterStore } from './matter'

export const PAIRING_STEPS = ['searching', 'checking', 'joining', 'reading'] as const

type MatterPairingState = {
  /** As typed or scanned. It outlives a failure, and a restart in the middle. */
  code: string
  step: (typeof PAIRING_STEPS)[number] | null
  failure: PairingFailure | null
  /** What the last pairing brought, until the screen has shown it. */
  addedIds: string[]
  loaded: Promise<void>
  setCode(code: string): void
  pair(): Promise<void>
  cancel(): void
  acknowledge(): void
}

/** Stored while a pairing lasts. With `nodeId`, the device may already hold the household's keys. */
const begunSchema = z.object({ code: z.string(), nodeId: z.string().optional() })
type Begun = z.infer<typeof begunSchema>

const READ_WITHIN_MS = 30_000

export const matterPairingStore = defineStore<MatterPairingState>((app) => (set, get) => {
  const { secrets } = app.services
  const { session, release } = matterStore(app).getState()
  const local = localDeviceStore(app)
  const patience = app.createTimer()
  let pairing: AbortController | undefined
  let uncertain: Required<Begun> | undefined

  function store(begun: Begun) {
    return secrets.write('matterPairing', JSON.stringify(begun)).catch((cause) => {
      throw new PairingError('storage', cause)
    })
  }

  async function load() {
    const begun = await secrets.read('matterPairing')
    if (!begun) return
    const { code, nodeId } = begunSchema.parse(JSON.parse(begun))
    if (nodeId) uncertain = { code, nodeId }
    if (!get().code) set({ code, failure: 'interrupted' })
  }

  async function addDevicesOf(node: MatterNode) {
    const known = local.getState().devices.map(({ endpointId }) => endpointId)
    const found = node.devices().filter(({ report }) => !known.includes(report.endpointId))
    for (const { endpoint, report } of found) {
      const name = endpoint.bridged?.nodeLabel?.trim() || app.i18n.t(`devices:names.${report.kind}`)
      await local.getState().add(report, name)
    }
    return found.map(({ report }) => report.endpointId)
  }

  /** Takes in a node that holds the household's keys though Home does not show it. */
  async function adopt(controller: MatterController, nodeId: string, signal: AbortSignal) {
    const node = controller.follow(nodeId)
    await node.until(() => node.status() !== 'connecting', signal)
    if (node.status() !== 'live') return controller.forget(nodeId).then(() => [])
    if (nodeId === uncertain?.nodeId) await controller.finishPairing(node)
    return addDevicesOf(node)
  }

  async function run(attempt: AbortController) {
    const { signal } = attempt
    const advance = (step: MatterPairingState['step']) => void (signal.aborted || set({ step }))
    if (local.getState().addresses?.length === 0) throw new PairingError('noWifi')
    await get().loaded
    await store(uncertain ?? { code: get().code })
    session.wake()
    const controller = await session.controller()

    const recovered: string[] = uncertain ? await adopt(controller, uncertain.nodeId, signal) : []
    if (recovered.length > 0 && uncertain?.code === get().code) return recovered

    let nodeId: string
    try {
      nodeId = await controller.pair(get().code, {
        signal,
        onFound: () => advance('checking'),
        async onJoining(id) {
          uncertain = { code: get().code, nodeId: id }
          await store(uncertain)
          advance('joining')
        },
      })
    } catch (error) {
      if (failureOf(error) !== 'alreadyAdded') throw error
      const strays = controller.pairedNodeIds().map((id) => adopt(controller, id, signal))
      const adopted = recovered.concat(...(await Promise.all(strays)))
      if (adopted.length === 0) throw error
      return adopted
    }

    advance('reading')
    const node = controller.follow(nodeId)
    patience.start(() => attempt.abort(), READ_WITHIN_MS)
    await node.until(node.line, signal).finally(patience.clear)
    if (node.devices().length > 0) return addDevicesOf(node)
    uncertain = undefined
    void release(nodeId)
    throw new PairingError('unsupported')
  }

  session.onClosing(() => pairing?.abort())

  return {
    code: '',
    step: null,
    failure: null,
    addedIds: [],
    loaded: load().catch(app.log.catching('read pairing')),
    setCode: (code) => void (get().step || set({ code, failure: null })),
    async pair() {
      if (pairing) return
      const attempt = (pairing = new AbortController())
      set({ step: 'searching', failure: null })
      const ending = await run(attempt).then(
        (addedIds) => {
          uncertain = undefined
          return { addedIds, code: '' }
        },
        (error) => {
          app.log.record('pair device', error)
          return { failure: attempt.signal.aborted ? 'interrupted' : failureOf(error) } as const
        }
      )
      if (app.signal.aborted || (pairing && pairing !== attempt)) return
      if (!uncertain) {
        await secrets.remove('matterPairing').catch(app.log.catching('end pairing'))
      }
      if (pairing !== attempt) return
      pairing = undefined
      set({ ...ending, step: null })
    },
    cancel() {
      pairing?.abort()
      pairing = undefined
      set({ step: null })
    },
    acknowledge: () => set({ addedIds: [] }),
  }
})

function failureOf(error: unknown): PairingFailure {
  return error instanceof PairingError ? error.code : 'refused'
}
