import { afterEach, expect, test, vi } from 'vitest'
import { LOCKOUT_MS } from '@/lib/access/scene'
import { watchForSwitch } from '@/lib/runtime/setup-by-switch'
import type { KeyEdge } from '@/lib/services'
import { profileStore } from '@/lib/stores/profile'
import { createEmitter } from '@/lib/utils/emitter'
import { createTestDevice } from '../support/test-app'

const ANDROID_VOLUME_UP = '24'

afterEach(() => vi.useRealTimers())

test('a switch still begins Setup after the volume is turned up', async () => {
  const keys = createEmitter<KeyEdge>()
  const device = await createTestDevice({ keys: { listen: keys.on } })
  vi.useFakeTimers()
  const app = await device.launch()
  async function methodAfter(key: string) {
    for (const down of [true, false]) keys.emit({ key, down, character: '' })
    await vi.advanceTimersByTimeAsync(LOCKOUT_MS)
    return profileStore(app).getState().profile.accessMethod
  }

  watchForSwitch(app)
  expect(await methodAfter(ANDROID_VOLUME_UP)).toBe('touch')
  expect(await methodAfter('Space')).toBe('switch')
})
