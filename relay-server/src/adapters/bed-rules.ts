import { AssistantError, type RequestContext } from './types'

/** One step, as a share of the bed's travel. */
export const BED_STEP_PERCENT = 10

/** One step of a bed that reports no position. */
export const BED_STEP_MS = 1500

/** A step must begin this soon after the request, while the user is still watching for it. */
export const BED_START_LIMIT_MS = 3000

/** A hub calls this with no `await` between it and the step. */
export function refuseLateStep({ queued, signal, receivedAt }: RequestContext) {
  if (queued || signal.aborted || performance.now() - receivedAt > BED_START_LIMIT_MS) {
    throw new AssistantError('bed_request_late')
  }
}
