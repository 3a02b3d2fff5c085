import { COLLECTION_TIME } from './linking'
import type { Services } from './services'
import { DAY, secondsFromNow } from './time'

/** Longer than a long stay in hospital, since linking again takes a supporter. */
const ABANDONED_AFTER = 180 * DAY
const AT_A_TIME = 50

/** Deletes what has expired or been abandoned. Instances may do so at the same time. */
export async function tidy({ storage, households }: Pick<Services, 'storage' | 'households'>) {
  const unusedSince = secondsFromNow(-ABANDONED_AFTER)
  const uncollectedSince = secondsFromNow(-COLLECTION_TIME)
  await storage.deleteExpired()
  await storage.support.removeUnused(unusedSince)
  await storage.intercoms.tidy({ unusedSince, calledBefore: secondsFromNow(-DAY) })
  await households.retryRevocations(AT_A_TIME)
  const abandoned = await storage.households.listAbandoned(
    { uncollectedSince, unusedSince },
    AT_A_TIME
  )
  await Promise.all(abandoned.map(households.remove))
}
