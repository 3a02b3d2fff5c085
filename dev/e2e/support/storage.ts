import type { Page } from '@playwright/test'

type Fault = { on: string; does: 'hang' | 'fail' }

/** Steps between the app and its SQLite worker. Call it before `launch`. A reload ends a fault. */
export async function tamperWithStorage(page: Page, atFirstStart?: Fault) {
  await page.addInitScript((first) => {
    window.storage = { fault: sessionStorage.started ? undefined : first, hits: 0 }
    sessionStorage.started = 'yes'
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function (message) {
      const { fault } = storage
      const hit = fault && new RegExp(fault.on).test(message.data?.source ?? '')
      if (!hit) return postMessage.call(this, message)
      storage.hits++
      const broken = { ...message, data: { ...message.data, source: 'SELECT * FROM full_disk' } }
      if (fault.does === 'fail') postMessage.call(this, broken)
    }
  }, atFirstStart)

  return {
    set: (fault?: Fault) => page.evaluate((next) => (storage.fault = next), fault),
    async killOnceHit() {
      await page.waitForFunction(() => storage.hits > 0)
      await page.goto('/')
    },
  }
}
