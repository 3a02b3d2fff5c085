import { expect, onTestFinished, test, vi } from 'vitest'
import { deliver } from '@/lib/relay/deliver'
import { createEmitter } from '@/lib/utils/emitter'

test('a slow request is sent again on a change of network, and not on its first report', async () => {
  vi.useFakeTimers()
  onTestFinished(() => vi.useRealTimers())
  const network = createEmitter<boolean>()
  const send = vi.fn(() => new Promise((answer) => setTimeout(answer, 5000, 'done')))
  const reply = deliver(send, {
    withinMs: 8000,
    controller: new AbortController(),
    resendOn: network.on,
  })
  for (const attempts of [1, 2]) {
    network.emit(true)
    await vi.advanceTimersByTimeAsync(2500)
    expect(send).toHaveBeenCalledTimes(attempts)
  }
  expect(await reply).toBe('done')
})
