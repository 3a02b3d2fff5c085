import { AssistantError, type Permit, type RequestContext } from './types'

/** A hub calls this with no `await` between it and the step. */
export function refuseLateStep({ permit, queued, signal }: RequestContext): Permit {
  if (!permit || queued || signal.aborted || performance.now() > permit.startBy) {
    throw new AssistantError('bed_request_late')
  }
  return permit
}
