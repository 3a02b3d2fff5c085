import { type Device, deviceListSchema } from '@glancewell/core/contract/home'
import { shallow } from 'zustand/vanilla/shallow'
import { listDevices, replaceDevices, writeDeviceState } from '@/db/devices'
import { type FailureReason, reasonFor } from '@/lib/relay/failure-reason'
import { defineStore } from '@/lib/runtime/app'
import { homeChoiceStore, isAllowed } from './home-choices'
import { linkStore } from './link'
import { noticeStore } from './notices'

export const COMMAND_TIMEOUT_MS = 8000

/** With `quiet`, the caller tells the user how a command ended, and no notice does. */
export type Reporting = { quiet?: boolean }

type HomeDeviceState = {
  /** As last confirmed by the home. A command that is on its way changes nothing here. */
  allDevices: Device[]
  /** Those that the communicator may use. */
  devices: Device[]
  /** How the last reading of the list went. */
  reading: 'awaited' | 'done' | FailureReason
  /** The devices whose last command failed, until their state next changes. */
  failedIds: string[]
  refresh(): Promise<void>
  confirm(device: Device): void
  /** A command that seemed to fail may still have worked, so this reads the state again. */
  reportFailure(
    endpointId: string,
    failureReason: FailureReason,
    reporting?: Reporting
  ): FailureReason
}

export const homeDeviceStore = defineStore<HomeDeviceState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const link = linkStore(app)
  const choices = homeChoiceStore(app)
  // Replies can overtake each other, so each reading and confirmation takes a turn number.
  const confirmedAt = new Map<string, number>()
  let turn = 0
  let listedAt = 0

  function lists(allDevices: Device[]) {
    return { allDevices, devices: allDevices.filter((one) => isAllowed(choices.getState(), one)) }
  }

  function store(devices: Device[]) {
    app.db
      .transaction((tx) => replaceDevices(tx, devices, Date.now()))
      .catch(notices.catchStorage('save devices'))
  }

  function takeList(listed: Device[], askedAt: number) {
    const before = get()
    const known = new Map(before.allDevices.map((device) => [device.endpointId, device]))
    const devices = listed.map((device) => {
      const held = known.get(device.endpointId)
      const isNewer = (confirmedAt.get(device.endpointId) ?? 0) > askedAt
      return held && (isNewer || JSON.stringify(held) === JSON.stringify(device)) ? held : device
    })
    listedAt = askedAt
    if (shallow(devices, before.allDevices)) return set({ reading: 'done' })
    const failedIds = before.failedIds.filter((id) => devices.some((one) => one === known.get(id)))
    set({ ...lists(devices), failedIds, reading: 'done' })
    store(devices)
  }

  function forgetHome() {
    listedAt = ++turn
    set({ ...lists([]), failedIds: [], reading: 'awaited' })
    store([])
  }

  link.subscribe(({ status }, before) => {
    if (before.status === 'linked' && status !== 'linked') forgetHome()
  })
  choices.subscribe(() => set(lists(get().allDevices)))
  listDevices(app.db).then(
    (devices) => listedAt === 0 && set(lists(devices)),
    notices.catchStorage('read devices')
  )

  return {
    ...lists([]),
    reading: 'awaited',
    failedIds: [],
    async refresh() {
      const askedAt = ++turn
      try {
        const call = await link.getState().authorise()
        const { data } = await call({
          method: 'GET',
          path: '/home/devices',
          reply: deviceListSchema,
        })
        if (askedAt > listedAt) takeList(data, askedAt)
      } catch (error) {
        app.log.record('list devices', error)
        const failureReason = reasonFor(error)
        if (askedAt > listedAt && failureReason !== 'signedOut') set({ reading: failureReason })
      }
    },
    confirm(device) {
      const { endpointId } = device
      confirmedAt.set(endpointId, ++turn)
      set({
        ...lists(get().allDevices.map((held) => (held.endpointId === endpointId ? device : held))),
        failedIds: get().failedIds.filter((id) => id !== endpointId),
      })
      writeDeviceState(app.db, device, Date.now()).catch(notices.catchStorage('save device state'))
    },
    reportFailure(endpointId, failureReason, { quiet } = {}) {
      const worded = failureReason === 'noAnswer' ? 'deviceSilent' : failureReason
      if (!quiet) notices.show({ text: app.i18n.t(`assistant:failure.${worded}`), tone: 'error' })
      set({ failedIds: [...new Set([...get().failedIds, endpointId])] })
      void get().refresh()
      return worded
    },
  }
})
