import type { App } from './app'
import { centre } from './methods'

/** Where the star is, or null once there is none. */
export async function starPlace({ page }: App) {
  const box = await page.evaluate(() =>
    document.querySelector('[aria-label=Star]')?.getBoundingClientRect().toJSON()
  )
  return box ? centre(box) : null
}

export async function tapStarsTwice(app: App, stars = Infinity) {
  for (let star = 0, place; star < stars && (place = await starPlace(app)); star++) {
    for (const ms of [300, 850]) {
      await app.page.mouse.click(place.x, place.y)
      await app.wait(ms)
    }
  }
}
