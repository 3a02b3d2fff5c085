import { BED_SEND_LIMIT_MS } from '@glancewell/core/bed-rules'
import { REQUEST_HEADERS } from '@glancewell/core/contract/assistant'
import { BED_HEADERS, permitSchema } from '@glancewell/core/contract/bed'
import { failureOf, type RelayCall, RelayError } from './client'
import { deliver } from './deliver'

/**
 * Gets the relay's permit for one step or key, which does nothing yet. The relay dates it, and is
 * told how long it took to come, so it knows the command's age whatever this device's clock says.
 * `age` gives the time since the selection.
 */
export async function fetchPermit(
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
  return { call, permit, headers }
}
