import type { Services } from '@/lib/services'
import { fillEngineGaps } from './engine-gaps'

/** Each builds on those before it, so in this order no one import holds the thread for all. */
const LAYERS = [
  () => import('@matter/general'),
  () => import('@matter/model'),
  () => import('@matter/types'),
  () => import('@matter/protocol'),
]

/** The only way in to the rest of this folder. `whenFree` is awaited before each pause. */
export async function loadMatter(
  randomBytes: Services['randomBytes'],
  whenFree: () => Promise<void>
) {
  fillEngineGaps(randomBytes)
  for (const load of LAYERS) {
    await whenFree()
    await load()
  }
  await whenFree()
  return (await import('./controller')).openController
}
