import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import type { HomeProvider } from '@/lib/home/provider'
import type { MatterController } from '@/lib/matter/controller'
import { nodeIdOf } from '@/lib/matter/ids'
import type { MatterNode } from '@/lib/matter/node'
import { defineStore } from '@/lib/runtime/app'
import { createMatterSession, type MatterSession } from '@/lib/runtime/matter-session'
import { pause } from '@/lib/runtime/pause'
import { followLocalDevices, localDeviceStore } from './local-devices'

type MatterState = Required<HomeProvider> & {
  session: MatterSession
  /** Takes the household's keys off a node, now or when it is next in reach. */
  release(nodeId: string): Promise<void>
  /** Before the keys are erased, since a node that keeps them may need its factory reset. */
  releaseAll(): Promise<void>
}

const RELEASE_ALL_WITHIN_MS = 10_000

const leavingNodes = deviceValue('matterLeaving', z.array(z.string()))

/** The Matter devices that the app controls itself. */
export const matterStore = defineStore<MatterState>((app) => (set, get) => {
  const local = localDeviceStore(app).getState()
  const session = createMatterSession(app, { onOpen, onChange })
  const nodeIds = () => [...new Set(get().devices.map(({ endpointId }) => nodeIdOf(endpointId)))]

  function onOpen(controller: MatterController) {
    nodeIds().forEach(controller.follow)
    leavingNodes
      .read(app.db)
      .then((ids) => ids?.forEach(get().release), app.log.catching('read removed devices'))
  }

  function onChange(node: MatterNode) {
    if (node.status() === 'connecting') return
    const reports = node.status() === 'live' ? node.devices().map(({ report }) => report) : []
    for (const { endpointId } of get().devices) {
      const report = reports.find((one) => one.endpointId === endpointId)
      if (report) local.report(report)
      else if (nodeIdOf(endpointId) === node.id) local.reportSilent(endpointId)
    }
  }

  function markLeaving(nodeId: string, isLeaving: boolean) {
    return app.db.transaction(async (tx) => {
      const others = ((await leavingNodes.read(tx)) ?? []).filter((id) => id !== nodeId)
      await leavingNodes.write(tx, isLeaving ? [...others, nodeId] : others)
    })
  }

  async function removeAll() {
    await local.loaded
    const ids = new Set([...nodeIds(), ...((await leavingNodes.read(app.db)) ?? [])])
    await Promise.all(get().devices.map(({ endpointId }) => local.drop(endpointId)))
    await Promise.all([...ids].map(get().release))
  }

  return {
    ...followLocalDevices(app, 'matter', set),
    session,
    wake() {
      session.wake()
      void session.controller()
    },
    async refresh() {
      if (!session.isBegun()) return
      const controller = await session.controller().catch((error) => {
        get().devices.forEach(({ endpointId }) => local.reportSilent(endpointId))
        throw error
      })
      const nodes = nodeIds().map(controller.follow)
      nodes.forEach((node) => node.hurry())
      await Promise.allSettled(
        nodes.map((node) => node.until(() => node.status() !== 'connecting'))
      )
    },
    async send(command, sending) {
      await (await session.controller()).send(command, sending)
    },
    async remove(endpointId) {
      await local.drop(endpointId)
      if (!nodeIds().includes(nodeIdOf(endpointId))) void get().release(nodeIdOf(endpointId))
    },
    async release(nodeId) {
      try {
        await markLeaving(nodeId, true)
        session.wake()
        await (await session.controller()).release(nodeId)
        await markLeaving(nodeId, false)
      } catch (error) {
        app.log.record('release device', error)
      }
    },
    async releaseAll() {
      const removal = removeAll().catch(app.log.catching('release devices'))
      await Promise.race([removal, pause(app, RELEASE_ALL_WITHIN_MS)])
    },
  }
})
