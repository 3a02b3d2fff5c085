import type { Locator, Page } from '@playwright/test'
import { DOUBLE_TAP } from '@/lib/access/tap-filter'

const waits = new WeakMap<Page, (ms: number) => Promise<void>>()
let wrapped = false

/**
 * Playwright clicks what has just opened sooner than anyone could see it, which the app takes for
 * a double tap. After this, a click in the same place as the last waits as a person would. Keys
 * of one keyboard are not held up, and `page.mouse` never is.
 */
export async function clickUnhurried(page: Page, wait: (ms: number) => Promise<void>) {
  waits.set(page, wait)
  await page.addInitScript(() =>
    addEventListener(
      'mouseup',
      ({ x, y, target }) => (window.lastTap = { x, y, target, at: performance.now() }),
      { capture: true }
    )
  )
  if (wrapped) return
  wrapped = true

  // Playwright has no hook that runs before a click and knows its target.
  const locators: Locator = Object.getPrototypeOf(page.locator('body'))
  const { click } = locators
  locators.click = async function (options) {
    await pauseBeforeTapping(this)
    return click.call(this, options)
  }
}

export async function pauseBeforeTapping(target: Locator) {
  const ms = await target.evaluate(timeToTakeItIn, DOUBLE_TAP)
  if (ms > 0) await waits.get(target.page())?.(Math.ceil(ms))
}

function timeToTakeItIn(element: Element, doubleTap: typeof DOUBLE_TAP) {
  const last = window.lastTap
  if (!last) return 0
  const sameKeyboard = element.closest('[data-testid^=keyboard-]')?.contains(last.target)
  if (sameKeyboard && element.ariaLabel?.length === 1) return 0
  const { x, y, width, height } = element.getBoundingClientRect()
  const apart = Math.hypot(x + width / 2 - last.x, y + height / 2 - last.y)
  // The app reads its clock a little after the event.
  return apart > doubleTap.pixels + 2 ? 0 : last.at + doubleTap.ms + 50 - performance.now()
}
