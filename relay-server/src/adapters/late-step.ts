import { BED_START_LIMIT_MS } from '@glancewell/core/bed-rules'
import { AssistantError, type RequestContext } from './types'

/** A hub calls this with no `await` between it and the step. */
export function refuseLateStep({ queued, signal, receivedAt }: RequestContext) {
  if (queued || signal.aborted || performance.now() - receivedAt > BED_START_LIMIT_MS) {
    throw new AssistantError('bed_request_late')
  }
}
