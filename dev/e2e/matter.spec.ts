import type { App } from './support/app'
import { chooseByEye, EYES } from './support/eyes'
import { enterCode, expectAdded, launchAmong } from './support/matter'
import { choose, METHODS } from './support/methods'
import { expect, test } from './support/test'

test.describe.configure({ timeout: 240_000 })

const WAYS = {
  touch: { profile: {}, select: (app: App, label: string) => app.tap(label) },
  switch: { profile: METHODS.oneSwitch, select: (app, label) => choose(app, 'oneSwitch', label) },
  eyes: { profile: EYES, select: chooseByEye },
}

for (const [way, { profile, select }] of Object.entries(WAYS)) {
  test(`check 10: by ${way}, a Matter lamp shows pending, then on, and greys out offline`, async ({
    app,
    page,
    context,
  }) => {
    await page.clock.install()
    const { lamp } = await launchAmong(app, ['lamp'])
    await page.evaluate((code) => {
      glancewell.pairing().setCode(code)
      return glancewell.pairing().pair()
    }, lamp.codes.qrPairingCode)
    await app.set(profile)
    await app.restart()
    const tile = page.locator('[aria-label^="Light, "]').first()
    const colour = () => tile.evaluate((element) => getComputedStyle(element).backgroundColor)
    const shows = (text: string) =>
      expect
        .poll(() => app.wait(50).then(() => tile.getAttribute('aria-label')), {
          intervals: [20],
          timeout: 60_000,
        })
        .toBe(`Light, ${text}`)

    await app.whilePaused(async () => {
      await app.wait(1000)
      await select(app, 'Home')
      await shows('Off')
      const offColour = await colour()
      await select(app, 'Light')
      lamp.setConnected(false)
      await select(app, 'Power')
      await shows('Turning on…')
      expect(lamp.power()).toBe(false)

      lamp.setConnected(true)
      await shows('On · 60%')
      expect(lamp.power()).toBe(true)
      const onColour = await colour()
      await context.setOffline(true)
      await shows('Offline')
      expect([offColour, onColour]).not.toContain(await colour())
    })
  })
}

test('a supporter adds a lamp by the drawer’s code, and “light on” works it', async ({
  app,
  page,
}) => {
  const { lamp } = await launchAmong(app, ['lamp'])
  await page.getByTestId('dev-drawer').click()
  const [code] = (await page.getByTestId('virtual-device').innerText()).match(/\d{11}/)
  await app.restart('/home')

  await app.tap('Add a device')
  await expect(app.control('Light, plug, fan or blind')).toBeHidden()
  await page.evaluate(() => glancewell.lock().openByHold())
  await app.tap('Light, plug, fan or blind')
  await enterCode(app, code)
  await expectAdded(app)
  await app.tap('Room', 'Bedroom', 'Done')

  await app.restart('/assistant')
  await app.tap('Type a request')
  await app.type('light on')
  await app.tap('Send')
  await expect.poll(lamp.power).toBe(true)

  await app.tap(app.tab('Home'))
  await lamp.switchByHand()
  await expect(app.control('Light')).toHaveAccessibleName('Light, Off')
  await page.evaluate(() => glancewell.wifi.setAway(true))
  await expect(app.control('Light')).toHaveAccessibleName('Light, Away from home')
  await page.evaluate(() => glancewell.wifi.setAway(false))

  await app.openSettings('/settings/devices')
  await app.tap('Edit: Light', 'Remove', page.getByRole('dialog').getByLabel('Remove'))
  await expect(page.getByText('No devices yet').last()).toBeVisible()
  await expect.poll(lamp.isPaired).toBe(false)
})
