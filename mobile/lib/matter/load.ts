import type { Services } from '@/lib/services'
import { fillEngineGaps } from './engine-gaps'

/**
 * Everything heavy that the controller imports, each after what it builds on, so that one long pause
 * becomes many short ones. Most of the time goes on clusters, which compile their schemas as they load.
 */
const PIECES = [
  () => import('@matter/general'),
  () => import('@matter/model'),
  () => import('@matter/types'),
  () => import('@matter/types/clusters/access-control'),
  () => import('@matter/types/clusters/administrator-commissioning'),
  () => import('@matter/types/clusters/basic-information'),
  () => import('@matter/types/clusters/descriptor'),
  () => import('@matter/types/clusters/general-commissioning'),
  () => import('@matter/types/clusters/groupcast'),
  () => import('@matter/types/clusters/icd-management'),
  () => import('@matter/types/clusters/network-commissioning'),
  () => import('@matter/types/clusters/operational-credentials'),
  () => import('@matter/types/clusters/ota-software-update-requestor'),
  () => import('@matter/types/clusters/time-synchronization'),
  () => import('@matter/protocol'),
  () => import('@matter/types/clusters/bridged-device-basic-information'),
  () => import('@matter/types/clusters/color-control'),
  () => import('@matter/types/clusters/fan-control'),
  () => import('@matter/types/clusters/keypad-input'),
  () => import('@matter/types/clusters/level-control'),
  () => import('@matter/types/clusters/media-playback'),
  () => import('@matter/types/clusters/on-off'),
  () => import('@matter/types/clusters/thermostat'),
  () => import('@matter/types/clusters/thermostat-user-interface-configuration'),
  () => import('@matter/types/clusters/window-covering'),
]

/** The only way in to the rest of this folder. `whenFree` is awaited before each pause. */
export async function loadMatter(
  randomBytes: Services['randomBytes'],
  whenFree: () => Promise<void>
) {
  fillEngineGaps(randomBytes)
  for (const load of PIECES) {
    await whenFree()
    await load()
  }
  await whenFree()
  return (await import('./controller')).openController
}
