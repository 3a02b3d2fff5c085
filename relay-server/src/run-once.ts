import { setTimeout as sleep } from 'node:timers/promises'
import type { AssistantErrorCode } from '@glancewell/core/contract/assistant'
import type { Logger } from 'pino'
import { AssistantError } from './adapters/types'
import type { RequestKey, RequestStore } from './db/types'
import type { Keyring } from './keyring'
import { Refusal } from './refusal'
import { HOUR, secondsFromNow } from './time'

const ID_LIFETIME = HOUR
const POLL_MS = 100
const MAX_POLLS = 100
const NOTHING_SENT: readonly AssistantErrorCode[] = ['home_unreachable', 'device_unavailable']

interface Attempt {
  householdId: string
  /** Without one, a repeat cannot be told from a new request. */
  requestId: string | undefined
  /** What is asked. A repeat must ask the same. */
  body: object
  /** Whether a repeat may try again after a failure that sent nothing to the home. */
  retryable: boolean
}

type Outcome = { result: unknown } | { error: AssistantErrorCode }

/** Carries out each id once across all instances, and gives a repeat the first one's outcome. */
export function createRunOnce(store: RequestStore, keyring: Keyring, logger: Logger) {
  const fingerprintOf = keyring.digest('request fingerprint')
  const outcomes = keyring.box<Outcome>('request outcome')

  // The reply does not wait for this: the home has acted, even if the storage is slow or gone.
  async function record(key: RequestKey, retryable: boolean, outcome: Outcome) {
    try {
      const mayRetry = retryable && 'error' in outcome && NOTHING_SENT.includes(outcome.error)
      await (mayRetry ? store.release(key) : store.settle(key, await outcomes.seal(outcome)))
    } catch (error) {
      logger.error({ error }, 'an outcome was not recorded')
    }
  }

  async function runFirst<Result>(key: RequestKey, retryable: boolean, run: () => Promise<Result>) {
    try {
      const result = await run()
      void record(key, retryable, { result })
      return result
    } catch (error) {
      const code = error instanceof AssistantError ? error.code : 'device_no_response'
      void record(key, retryable, { error: code })
      throw error
    }
  }

  return async function runOnce<Result>(attempt: Attempt, run: () => Promise<Result>) {
    const { householdId, requestId, body, retryable } = attempt
    if (!requestId) return run()
    const key = { householdId, requestId }
    const fingerprint = fingerprintOf(JSON.stringify([requestId, body]))
    for (let poll = 0; poll < MAX_POLLS; poll++) {
      if (await store.claim(key, fingerprint, secondsFromNow(ID_LIFETIME))) {
        return runFirst(key, retryable, run)
      }
      const first = await store.find(key)
      if (first && first.fingerprint !== fingerprint) throw new Refusal('id_reused')
      if (first?.sealedOutcome) {
        const outcome = await outcomes.open(first.sealedOutcome)
        if ('error' in outcome) throw new AssistantError(outcome.error)
        return outcome.result as Result
      }
      await sleep(POLL_MS)
    }
    throw new AssistantError('device_no_response')
  }
}
