import type { Page } from '@playwright/test'
import type { Point } from '@/lib/utils/point'

/** Several real touches at once, which Playwright's own touchscreen cannot make. Needs `hasTouch`. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page)
  const onGlass = new Map<number, Point & { id: number }>()
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints })

  function place(type: string, point: Point, id: number) {
    onGlass.set(id, { ...point, id })
    return send(type, [...onGlass.values()])
  }

  const fingers = {
    down: (point: Point, id = 0) => place('touchStart', point, id),
    move: (point: Point, id = 0) => place('touchMove', point, id),
    async up(id = 0) {
      const lifted = onGlass.get(id)
      if (onGlass.delete(id)) await send('touchEnd', [lifted])
    },
    tap: (point: Point) => fingers.down(point).then(() => fingers.up()),
  }
  return fingers
}
