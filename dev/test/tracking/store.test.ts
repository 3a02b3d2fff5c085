import { afterEach, expect, test, vi } from 'vitest'
import { profileStore } from '@/lib/stores/profile'
import { trackingStore } from '@/lib/stores/tracking'
import { createTestDevice } from '@/test/support/test-app'
import { createFaceStandIn } from '../stand-ins/face'

afterEach(() => vi.useRealTimers())

test('the pointer settles where the stand-in looks', async () => {
  const { camera, controls } = createFaceStandIn()
  const app = await (await createTestDevice({ face: camera })).launch()
  vi.useFakeTimers()
  let last
  trackingStore(app)
    .getState()
    .onSample((sample) => (last = sample))
  profileStore(app).getState().update({ accessMethod: 'headGaze' })
  controls.lookAt({ x: 0.1, y: 0.8 })
  await vi.advanceTimersByTimeAsync(700)
  expect(last.point.x).toBeCloseTo(0.1, 3)
  expect(last.point.y).toBeCloseTo(0.8, 3)
})
