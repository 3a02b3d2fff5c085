import { readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import { saveContactSheet } from './support/contact-sheet'
import { misfits } from './support/fit'
import { unreachableControls } from './support/reach'
import { expect, test } from './support/test'
import type { Tour } from './support/tour'

const TOURS = join(__dirname, 'tours')
const SHOTS = process.env.SHOTS

for (const file of readdirSync(TOURS)) {
  for (const [name, tour] of Object.entries<Tour>(createRequire(__filename)(join(TOURS, file)))) {
    test(`${file}, ${name}: every control is in reach, fits and passes axe`, async ({
      app,
      page,
      browser,
    }) => {
      test.setTimeout(600_000)
      await page.clock.install()

      await tour(app, async (place) => {
        expect(await page.getByText('could not save or read').count(), place).toBe(0)
        const pictures: Buffer[] = []
        const photograph = async () => SHOTS && pictures.push(await page.screenshot())
        const faults = await app.whilePaused(async () => [
          ...(await misfits(app, photograph)),
          ...(await unreachableControls(app)),
        ])
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
        for (const { impact, id, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            faults.push(`axe ${id}: ${nodes[0].html}`)
        }
        if (SHOTS)
          await saveContactSheet(
            browser,
            pictures,
            join(SHOTS, `${name}-${place.replace(/\W+/g, '-')}.png`)
          )
        expect.soft(faults, place).toEqual([])
      })
    })
  }
}

test('a pressable thing that is no Target is reported for every method', async ({ app, page }) => {
  await app.launch({ pausedClock: true })
  // This is what react-native-web makes of a bare Pressable.
  await app.message.evaluate((bar) =>
    bar.insertAdjacentHTML('beforeend', '<div tabindex="0" aria-label="Bare">Bare</div>')
  )
  await page.clock.runFor(100)

  expect(await unreachableControls(app)).toEqual([
    'eyes with 4 zones cannot reach "Bare"',
    'eyes with 2 zones cannot reach "Bare"',
    'dwell cannot reach "Bare"',
    'oneSwitch cannot reach "Bare"',
    'twoSwitches cannot reach "Bare"',
    'swipe cannot reach "Bare"',
  ])
})
