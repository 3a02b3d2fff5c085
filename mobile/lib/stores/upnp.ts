import type { DeviceState } from '@glancewell/core/contract/home'
import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import type { HomeProvider } from '@/lib/home/provider'
import { RelayError } from '@/lib/relay/client'
import { startStopwatch } from '@/lib/relay/stopwatch'
import { defineStore } from '@/lib/runtime/app'
import { createAutosave } from '@/lib/runtime/autosave'
import { findRenderers } from '@/lib/runtime/find-renderers'
import { pause } from '@/lib/runtime/pause'
import { controlRenderer, RENDERER_ACTIONS } from '@/lib/upnp/control'
import {
  describeRenderer,
  readMaxVolume,
  type Renderer,
  rendererSchema,
} from '@/lib/upnp/description'
import { SSDP_GROUP } from '@/lib/upnp/discovery'
import { type DeviceReport, followLocalDevices, localDeviceStore } from './local-devices'

type UpnpState = HomeProvider & {
  /** One that was added before keeps its name and room, and gets its new address. */
  add(renderer: Renderer): Promise<void>
}

/** After this, whatever is at a renderer's address must show again that it is the same one. */
const TRUSTED_MS = 60_000
/** Every request waits for a refresh, and a TV that is off never answers. */
const REFRESH_WAIT_MS = { usual: 800, silentBefore: 250 }
const SEARCH_AFTER_MS = 1000
const READ_AGAIN_MS = 250

const stored = deviceValue('renderers', z.array(rendererSchema))

/** The speakers and TVs that the app controls itself, as UPnP renderers. */
export const upnpStore = defineStore<UpnpState>((app) => (set, get) => {
  const network = app.services.upnpNetwork
  const local = localDeviceStore(app).getState()
  const renderers = new Map<string, Renderer>()
  const sinceMet = new Map<string, () => number>()
  const searches = new Map<string, Promise<Renderer | undefined>>()
  const readings = new Map<string, Promise<void>>()
  const loaded = stored
    .read(app.db)
    .then((kept) => kept?.forEach((renderer) => renderers.set(renderer.endpointId, renderer)))
  const save = createAutosave(app, 'save speakers', () =>
    loaded.then(() => stored.write(app.db, [...renderers.values()]))
  )

  /** The router may have given it another address, and many take a new port at each start. */
  async function locate({ endpointId, location }: Renderer) {
    const atLastPlace = describeRenderer(network, location, app.signal).catch(() => undefined)
    let found = (await Promise.race([atLastPlace, pause(app, SEARCH_AFTER_MS)])) ?? undefined
    const isFound = () => found?.endpointId === endpointId
    if (isFound()) return found
    const hosts = [new URL(location).hostname, ...(network.maySendMulticast ? [SSDP_GROUP] : [])]
    await findRenderers(app, { hosts, locations: [location] }, (renderer) => {
      found = renderer
      return isFound()
    })
    return isFound() ? found : undefined
  }

  async function reach(endpointId: string) {
    await loaded
    const known = renderers.get(endpointId)
    if (!known) throw new RelayError('device_not_found')
    if ((sinceMet.get(endpointId)?.() ?? Infinity) < TRUSTED_MS) return known
    const found = await joinOrStart(searches, endpointId, () => locate(known))
    if (!found || !renderers.has(endpointId)) throw new RelayError('unreachable')
    const renderer = { ...found, maxVolume: known.maxVolume }
    renderers.set(endpointId, renderer)
    sinceMet.set(endpointId, startStopwatch())
    if (renderer.location !== known.location) void save()
    return renderer
  }

  async function withRenderer(endpointId: string, work: (renderer: Renderer) => Promise<void>) {
    try {
      await work(await reach(endpointId))
    } catch (error) {
      sinceMet.delete(endpointId)
      throw error
    }
  }

  /** A TV in standby may answer, and yet refuse everything. */
  async function readReport(renderer: Renderer) {
    const report = reportOf(renderer, await controlRenderer(network, renderer, app).read())
    if (report.capabilities.length === 0) throw new RelayError('device_refused')
    return report
  }

  function read(endpointId: string) {
    const shown = () => get().devices.find((device) => device.endpointId === endpointId)?.state
    const before = shown()
    // A command that was confirmed meanwhile knows better.
    const isOvertaken = () => shown() !== before || app.signal.aborted
    return withRenderer(endpointId, async (renderer) => {
      const report = await readReport(renderer)
      if (!isOvertaken()) local.report(report)
    }).catch(() => void (isOvertaken() || local.reportSilent(endpointId)))
  }

  loaded.catch(app.log.catching('read speakers'))
  localDeviceStore(app).subscribe(
    ({ addresses }, before) => addresses !== before.addresses && sinceMet.clear()
  )

  return {
    ...followLocalDevices(app, 'upnp', set),
    async refresh() {
      if (get().standing !== 'ready') return
      const waits = get().devices.map(({ endpointId, state }) =>
        Promise.race([
          joinOrStart(readings, endpointId, () => read(endpointId)),
          pause(app, REFRESH_WAIT_MS[state.available ? 'usual' : 'silentBefore']),
        ])
      )
      await Promise.all(waits)
    },
    send: (command, sending) =>
      withRenderer(command.endpointId, async (renderer) => {
        const control = controlRenderer(network, renderer, sending)
        let state = await control.read()
        const { volume } = state
        // A speaker with a volume limit stops short of what was asked.
        const isDone = () =>
          control.isDone(command, state) || (command.action === 'volume' && state.volume !== volume)
        if (!isDone()) {
          await control.carryOut(command)
          state = await control.read()
        }
        while (!isDone()) {
          await pause(app, READ_AGAIN_MS, sending.signal)
          state = await control.read()
        }
        local.report(reportOf(renderer, state))
      }),
    async add(found) {
      const renderer = { ...found, maxVolume: await readMaxVolume(network, found) }
      const report = await readReport(renderer)
      await loaded
      renderers.set(renderer.endpointId, renderer)
      await save()
      await local.add(report, app.i18n.t(`devices:names.${renderer.kind}`))
    },
    async remove(endpointId) {
      await local.drop(endpointId)
      renderers.delete(endpointId)
      await save()
    },
  }
})

function reportOf({ endpointId, kind }: Renderer, state: DeviceState): DeviceReport {
  const capabilities = RENDERER_ACTIONS.filter((action) => action in state)
  return { endpointId, kind, capabilities, state }
}

function joinOrStart<Result>(
  running: Map<string, Promise<Result>>,
  key: string,
  start: () => Promise<Result>
) {
  const work = running.get(key) ?? start().finally(() => running.delete(key))
  running.set(key, work)
  return work
}
