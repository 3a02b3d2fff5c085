import type { Command } from '@glancewell/core/contract/home'
import { type HomeProvider, isLocal } from '@/lib/home/provider'
import { startStopwatch } from '@/lib/relay/stopwatch'
import { indexHome } from '@/lib/requests/devices/home'
import type { Situation } from '@/lib/requests/understanding'
import { createWording } from '@/lib/requests/wording'
import { providerOf } from '@/lib/runtime/home-providers'
import { bedStore } from '@/lib/stores/bed'
import { deviceStateStore } from '@/lib/stores/device-state'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { COMMAND_TIMEOUT_MS, homeDeviceStore } from '@/lib/stores/home-devices'
import { linkStore } from '@/lib/stores/link'
import { profileStore } from '@/lib/stores/profile'
import type { App } from '../app'

/** "It" no longer means the last device after this. */
const REMEMBERED_MS = 10 * 60_000
const FRESH_MS = 3000
/** After this, a request goes by the states that were last known. */
const STATES_WAIT_MS = 1000
/** The first request after a start has to connect to its device. */
const LOCAL_STATES_WAIT_MS = 4000
const INDEX_AFTER_MS = 1000

/** Keeps track of what a request is understood against. */
export function followSituation(app: App) {
  const home = homeDeviceStore(app)
  const link = linkStore(app)
  const commands = homeCommandStore(app)
  const indexing = app.createTimer()
  let last = { ids: [] as string[], age: () => Infinity }
  let reading = { done: Promise.resolve(), age: () => Infinity }

  function noteUsed(used: Pick<Command, 'endpointId'>[]) {
    last = { ids: used.map(({ endpointId }) => endpointId), age: startStopwatch() }
  }

  /** A second "brighter" builds on the first, though that is still on its way. */
  function devicesAsAsked() {
    const { devices } = home.getState()
    const open = commands.getState().commands.map(({ command }) => command)
    if (open.length === 0) return devices
    return devices.map((device) => {
      const own = open.filter(({ endpointId }) => endpointId === device.endpointId)
      const asked = Object.fromEntries(own.map(({ action, value }) => [action, value]))
      return own.length > 0 ? { ...device, state: { ...device.state, ...asked } } : device
    })
  }

  function current(): Situation {
    const { room, language } = profileStore(app).getState().profile
    return {
      devices: devicesAsAsked(),
      room,
      language,
      now: Date.now(),
      lastDeviceIds: last.age() < REMEMBERED_MS ? last.ids : [],
      movingBedId: bedStore(app).getState().stoppableId,
    }
  }

  /** Tells whether the states are fresh. What concerns only local devices never waits for the relay. */
  async function readStates(concerned: Pick<Command, 'endpointId'>[]) {
    const local = concerned.filter(isLocal).map(({ endpointId }) => providerOf(app, endpointId))
    const readings = [...new Set(local)].map(readLocalStates)
    if (local.length === 0 || local.length < concerned.length) readings.push(readLinkedStates())
    return (await Promise.all(readings)).every(Boolean)
  }

  async function readLocalStates({ standing, wake, refresh }: HomeProvider) {
    if (standing !== 'ready') return false
    wake?.()
    return answerWithin(
      LOCAL_STATES_WAIT_MS,
      refresh().then(() => true)
    )
  }

  function answerWithin(ms: number, answer: Promise<boolean>) {
    const patience = app.createTimer()
    return new Promise<boolean>((resolve) => {
      patience.start(() => resolve(false), ms)
      answer.then(resolve, () => resolve(false))
    }).finally(patience.clear)
  }

  /** With no list at all, it is worth a longer wait. */
  async function readLinkedStates() {
    if (link.getState().status !== 'linked') return true
    if (!deviceStateStore(app).getState().online) return false
    if (reading.age() > FRESH_MS)
      reading = { done: home.getState().refreshLinked(), age: startStopwatch() }
    const hasList = !home.getState().devices.every(isLocal)
    const isRead = reading.done.then(() => home.getState().reading === 'done')
    return answerWithin(hasList ? STATES_WAIT_MS : COMMAND_TIMEOUT_MS, isRead)
  }

  function meetHome() {
    noteUsed([])
    reading = { ...reading, age: () => Infinity }
    const { status, hasHome } = link.getState()
    if (status === 'linked' && hasHome) void home.getState().refreshLinked()
  }

  // A typed "stop" must find the bed although the Home tab has never been opened.
  link.subscribe(
    ({ linkedAt }, before) =>
      before.status !== 'loading' && linkedAt !== before.linkedAt && meetHome()
  )
  commands.subscribe((now, before) => {
    const newest = now.commands.at(-1)?.command
    const isAnother = newest && !last.ids.includes(newest.endpointId)
    if (isAnother && now.commands.length > before.commands.length) noteUsed([newest])
  })
  // Reading a large home's names takes a few frames, which no request then has to wait for.
  home.subscribe(({ devices }, before) => {
    if (devices.length === before.devices.length) return
    indexing.start(() => indexHome(current().devices, current().language), INDEX_AFTER_MS)
  })

  return {
    current,
    noteUsed,
    readStates,
    wording: () => createWording(app.i18n, home.getState().allDevices, Date.now()),
  }
}
