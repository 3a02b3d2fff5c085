import { BED_SEND_LIMIT_MS } from '@glancewell/core/bed-rules'
import { REQUEST_HEADERS } from '@glancewell/core/contract/assistant'
import { BED_HEADERS, permitSchema } from '@glancewell/core/contract/bed'
import { type BedStepAction, deviceSchema } from '@glancewell/core/contract/home'
import { type Failure, failureOf, type RelayCall, RelayError } from './client'
import { deliver } from './deliver'

export type BedStep = { endpointId: string; action: BedStepAction }

/** After these, nobody can say whether the step reached the motor. */
const UNCERTAIN: Failure[] = [
  'unreachable',
  'timed_out',
  'relay_unavailable',
  'device_no_response',
  'app_error',
]

/**
 * Gets the relay's permit for one step, which moves nothing yet. The relay dates the permit, and is
 * told how long it took to come, so it knows how old the step is whatever this device's clock says.
 * `age` gives the time since the selection.
 */
export async function prepareStep(
  authorise: () => Promise<RelayCall>,
  age: () => number,
  controller: AbortController
) {
  const { call, permit } = await deliver(
    async ({ signal }) => {
      const call = await authorise()
      const reply = await call({
        method: 'POST',
        path: '/home/permit',
        reply: permitSchema,
        signal,
      })
      return { call, ...reply.data }
    },
    { withinMs: BED_SEND_LIMIT_MS, controller }
  ).catch((error) => {
    throw failureOf(error) === 'timed_out' ? new RelayError('bed_request_late') : error
  })
  const waitedMs = Math.ceil(age())
  if (waitedMs > BED_SEND_LIMIT_MS) throw new RelayError('bed_request_late')
  const headers = {
    [REQUEST_HEADERS.requestId]: permit,
    [BED_HEADERS.permit]: permit,
    [BED_HEADERS.waitedMs]: String(waitedMs),
  }

  async function send(step: BedStep, withinMs: number) {
    const body = { ...step, value: null }
    const { data } = await deliver(
      ({ signal }) =>
        call({ method: 'POST', path: '/home/command', body, headers, reply: deviceSchema, signal }),
      { withinMs, controller: new AbortController() }
    )
    return data
  }

  return { permit, send }
}

export function mayHaveMoved(error: unknown) {
  return UNCERTAIN.includes(failureOf(error))
}
