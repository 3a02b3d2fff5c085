import { BED_HEADERS } from '@glancewell/core/contract/bed'
import { type Device, deviceSchema } from '@glancewell/core/contract/home'
import type { Timer } from '@/lib/runtime/lifetime'
import { type Failure, failureOf, type RelayCall, RelayError } from './client'
import { deliver } from './deliver'

/** By then a motor has long reached its end. */
export const STOP_PATIENCE_MS = 60_000
const PAUSE_MS = 300

/** One lane waits out a slow line. The other soon hangs up on a stalled one, and tries a new one. */
const LANES = [
  { firstAfterMs: 0, withinMs: 8000 },
  { firstAfterMs: 600, withinMs: 1000 },
]

const LASTING: Failure[] = [
  'unauthorized',
  'link_expired',
  'not_permitted',
  'device_not_found',
  'unsupported_command',
]

type Stop = {
  endpointId: string
  authorise(): Promise<RelayCall>
  /** The permits of steps that were sent, and may yet start the bed. */
  openPermits(): string[]
  createTimer(): Timer
}

/** Sends Stop again and again, until the bed is still and no earlier step can start it. */
export function stopUntilConfirmed({ endpointId, authorise, openPermits, createTimer }: Stop) {
  const patience = createTimer()
  const lanes = LANES.map((lane) => ({
    ...lane,
    timer: createTimer(),
    controller: new AbortController(),
  }))
  let over = false

  async function sendOnce(signal: AbortSignal) {
    const call = await authorise()
    // Read before sending: a step that is answered later may have started after this Stop.
    const open = openPermits()
    const { data: bed, header } = await call({
      method: 'POST',
      path: '/home/command',
      body: { endpointId, action: 'stop', value: null },
      reply: deviceSchema,
      signal,
    })
    const cancelled = header(BED_HEADERS.cancelled) ?? ''
    if (bed.state.moving || open.some((permit) => !cancelled.includes(permit))) {
      throw new RelayError('bed_moving')
    }
    return bed
  }

  return new Promise<Device>((resolve, reject) => {
    function attempt(lane: (typeof lanes)[number]) {
      lane.controller = new AbortController()
      deliver(({ signal }) => sendOnce(signal), lane).then(resolve, (error) => {
        if (LASTING.includes(failureOf(error))) reject(error)
        else if (!over) lane.timer.start(() => attempt(lane), PAUSE_MS)
      })
    }

    patience.start(() => reject(new RelayError('timed_out')), STOP_PATIENCE_MS)
    for (const lane of lanes) {
      if (lane.firstAfterMs) lane.timer.start(() => attempt(lane), lane.firstAfterMs)
      else attempt(lane)
    }
  }).finally(() => {
    over = true
    patience.clear()
    for (const { timer, controller } of lanes) {
      timer.clear()
      controller.abort()
    }
  })
}
