import { setImmediate } from 'node:timers/promises'
import { onTestFinished, vi } from 'vitest'

export const TICK_MS = 100
/** Enough for a request to cross the relay and come back over loopback. */
const TURNS_A_TICK = 25

/** Gives a way to move every clock on, a tick at a time, while real sockets do their work. */
export function startVirtualTime() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] })
  // Encryption runs on other threads, which a busy machine would leave behind the clock.
  const elsewhere = []
  const spies = ['encrypt', 'decrypt'].map((name) => {
    const real = crypto.subtle[name].bind(crypto.subtle)
    return vi.spyOn(crypto.subtle, name).mockImplementation((...inputs) => {
      elsewhere.push(real(...inputs))
      return elsewhere.at(-1)
    })
  })
  onTestFinished(() => {
    spies.forEach((spy) => spy.mockRestore())
    vi.useRealTimers()
  })

  async function catchUp() {
    for (let turn = 0; turn < TURNS_A_TICK; turn++) {
      if (elsewhere.length > 0) await Promise.allSettled(elsewhere.splice(0))
      await setImmediate()
    }
  }

  return async function pass(ms: number) {
    await catchUp()
    for (let passed = 0; passed < ms; passed += TICK_MS) {
      vi.advanceTimersByTime(TICK_MS)
      await catchUp()
    }
  }
}
