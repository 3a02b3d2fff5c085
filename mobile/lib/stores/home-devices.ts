import type { Device } from '@glancewell/core/contract/home'
import { shallow } from 'zustand/vanilla/shallow'
import { type FailureReason, reasonFor } from '@/lib/relay/failure-reason'
import { defineStore } from '@/lib/runtime/app'
import { providersOf } from '@/lib/runtime/home-providers'
import { homeChoiceStore, isAllowed } from './home-choices'
import { noticeStore } from './notices'
import { relayHomeStore } from './relay-home'

export const COMMAND_TIMEOUT_MS = 8000

/** With `quiet`, the caller tells the user how a command ended, and no notice does. */
export type Reporting = { quiet?: boolean }

type HomeDeviceState = {
  /** Of every provider, as last confirmed. A command that is on its way changes nothing here. */
  allDevices: Device[]
  /** Those that the communicator may use. */
  devices: Device[]
  /** How the last reading of the linked home went. */
  reading: 'awaited' | 'done' | FailureReason
  /** The devices whose last command failed, until their state next changes. */
  failedIds: string[]
  /** Called when Home comes into view. */
  wake(): void
  refresh(): Promise<void>
  /** Waits for no device on the local network. */
  refreshLinked(): Promise<void>
  /** Takes the relay's answer about a bed. */
  confirm(device: Device): void
  reportSuccess(endpointId: string): void
  /** A command that seemed to fail may still have worked, so this reads the state again. */
  reportFailure(
    endpointId: string,
    failureReason: FailureReason,
    reporting?: Reporting
  ): FailureReason
}

export const homeDeviceStore = defineStore<HomeDeviceState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const choices = homeChoiceStore(app)
  const relay = relayHomeStore(app)
  const providers = providersOf(app)
  const gather = () => providers.flatMap((provider) => provider.getState().devices)
  const inUse = () =>
    providers.map((provider) => provider.getState()).filter(({ standing }) => standing !== 'unused')
  let turn = 0
  let readAt = 0

  function lists(allDevices: Device[]) {
    return { allDevices, devices: allDevices.filter((one) => isAllowed(choices.getState(), one)) }
  }

  function takeDevices() {
    const { allDevices: before, failedIds } = get()
    const devices = gather()
    if (shallow(devices, before)) return
    const isUnchanged = (id: string) =>
      before.some((one) => one.endpointId === id && devices.includes(one))
    set({ ...lists(devices), failedIds: failedIds.filter(isUnchanged) })
  }

  providers.forEach((provider) => provider.subscribe(takeDevices))
  choices.subscribe(() => set(lists(get().allDevices)))
  relay.subscribe(({ standing }, before) => {
    if ((standing === 'unused') === (before.standing === 'unused')) return
    readAt = turn
    set({ reading: 'awaited' })
  })

  return {
    ...lists(gather()),
    reading: 'awaited',
    failedIds: [],
    wake: () => inUse().forEach((provider) => provider.wake?.()),
    async refresh() {
      const local = inUse().filter((provider) => provider !== relay.getState())
      await Promise.all([
        get().refreshLinked(),
        ...local.map((provider) => provider.refresh().catch(app.log.catching('read devices'))),
      ])
    },
    async refreshLinked() {
      if (relay.getState().standing === 'unused') return
      const askedAt = ++turn
      let reading: HomeDeviceState['reading'] = 'done'
      try {
        await relay.getState().refresh()
      } catch (error) {
        app.log.record('list devices', error)
        reading = reasonFor(error)
      }
      if (askedAt <= readAt || reading === 'signedOut') return
      readAt = askedAt
      set({ reading })
    },
    confirm: relay.getState().confirm,
    reportSuccess: (endpointId) =>
      set({ failedIds: get().failedIds.filter((id) => id !== endpointId) }),
    reportFailure(endpointId, failureReason, { quiet } = {}) {
      const worded = failureReason === 'noAnswer' ? 'deviceSilent' : failureReason
      if (!quiet) notices.show({ text: app.i18n.t(`assistant:failure.${worded}`), tone: 'error' })
      set({ failedIds: [...new Set([...get().failedIds, endpointId])] })
      void get().refresh()
      return worded
    },
  }
})
