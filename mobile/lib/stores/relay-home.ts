import {
  type Device,
  deviceListSchema,
  deviceSchema,
  isPress,
} from '@glancewell/core/contract/home'
import { shallow } from 'zustand/vanilla/shallow'
import { listDevices, replaceDevices, writeDeviceState } from '@/db/devices'
import type { HomeProvider } from '@/lib/home/provider'
import { failureOf, RelayError } from '@/lib/relay/client'
import { fetchPermit } from '@/lib/relay/permit'
import { startStopwatch } from '@/lib/relay/stopwatch'
import { defineStore } from '@/lib/runtime/app'
import { relayLine } from '@/lib/runtime/relay-line'
import { linkStore } from './link'
import { noticeStore } from './notices'

const SEND_PRESS_WITHIN_MS = 3000

type RelayHomeState = HomeProvider & { confirm(device: Device): void }

/** The devices of the linked Home Assistant. */
export const relayHomeStore = defineStore<RelayHomeState>((app) => (set, get) => {
  const { catchStorage } = noticeStore(app).getState()
  const link = linkStore(app)
  const line = relayLine(app)
  // Replies can overtake each other, so each reading and confirmation takes a turn number.
  const confirmedAt = new Map<string, number>()
  let turn = 0
  let listedAt = 0

  function keep(devices: Device[]) {
    set({ devices })
    app.db
      .transaction((tx) => replaceDevices(tx, devices, Date.now()))
      .catch(catchStorage('save devices'))
  }

  function takeList(listed: Device[], askedAt: number) {
    const known = new Map(get().devices.map((device) => [device.endpointId, device]))
    const devices = listed.map((device) => {
      const held = known.get(device.endpointId)
      const isNewer = (confirmedAt.get(device.endpointId) ?? 0) > askedAt
      return held && (isNewer || JSON.stringify(held) === JSON.stringify(device)) ? held : device
    })
    listedAt = askedAt
    if (!shallow(devices, get().devices)) keep(devices)
  }

  line.watch(() => line.standing() !== get().standing && set({ standing: line.standing() }))
  link.subscribe(({ status }, before) => {
    if (before.status !== 'linked' || status === 'linked') return
    listedAt = ++turn
    keep([])
  })
  listDevices(app.db).then(
    (devices) => listedAt === 0 && set({ devices }),
    catchStorage('read devices')
  )

  return {
    standing: line.standing(),
    devices: [],
    async refresh() {
      const askedAt = ++turn
      const call = await link.getState().authorise()
      const { data } = await call({ method: 'GET', path: '/home/devices', reply: deviceListSchema })
      if (askedAt > listedAt) takeList(data, askedAt)
    },
    async send(command, sending) {
      const elapsed = startStopwatch()
      function isTooLate() {
        if (isPress(command) && elapsed() > SEND_PRESS_WITHIN_MS)
          throw new RelayError('unreachable')
        return sending.isTooLate()
      }
      try {
        // A blind's Stop is better late than never.
        const isDated = command.action === 'key' && command.value !== 'stop'
        const { headers } = isDated
          ? await fetchPermit(link.getState().authorise, elapsed, new AbortController())
          : {}
        const request = { path: '/home/command', body: command, reply: deviceSchema, headers }
        get().confirm((await line.post(request, { ...sending, isTooLate })).data)
      } catch (error) {
        throw failureOf(error) === 'bed_request_late' ? new RelayError('unreachable') : error
      }
    },
    confirm(device) {
      const { endpointId } = device
      confirmedAt.set(endpointId, ++turn)
      set({
        devices: get().devices.map((held) => (held.endpointId === endpointId ? device : held)),
      })
      writeDeviceState(app.db, device, Date.now()).catch(catchStorage('save device state'))
    },
  }
})
