import type { BedStepAction } from '../contract/home'
import { AssistantError, type RequestContext } from './types'

export type BedEnd = 'head' | 'feet'

export const BED_STEPS: Record<BedStepAction, { end: BedEnd; up: boolean }> = {
  raise_head: { end: 'head', up: true },
  lower_head: { end: 'head', up: false },
  raise_feet: { end: 'feet', up: true },
  lower_feet: { end: 'feet', up: false },
}

/** One step, as a share of the bed's travel. */
export const BED_STEP_PERCENT = 10

/** One step of a bed that cannot be sent to a position. */
export const BED_STEP_MS = 1500

/** A step must begin this soon after the request, while the user is still watching for it. */
export const BED_START_LIMIT_MS = 3000

/** A hub calls this with no `await` between it and the step. */
export function refuseLateStep({ queued, signal, receivedAt }: RequestContext) {
  if (queued || signal.aborted || performance.now() - receivedAt > BED_START_LIMIT_MS) {
    throw new AssistantError('bed_request_late')
  }
}
