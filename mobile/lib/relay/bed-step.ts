import { type BedStepAction, deviceSchema } from '@glancewell/core/contract/home'
import { type Failure, failureOf, type RelayCall } from './client'
import { deliver } from './deliver'
import { fetchPermit } from './permit'

export type BedStep = { endpointId: string; action: BedStepAction }

/** After these, nobody can say whether the step reached the motor. */
const UNCERTAIN: Failure[] = [
  'unreachable',
  'timed_out',
  'relay_unavailable',
  'device_no_response',
  'app_error',
]

/** Nothing moves until `send` is called. `age` gives the time since the selection. */
export async function prepareStep(
  authorise: () => Promise<RelayCall>,
  age: () => number,
  controller: AbortController
) {
  const { call, permit, headers } = await fetchPermit(authorise, age, controller)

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
