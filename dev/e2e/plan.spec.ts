import { expect, test } from './support/test'

const DAY = 86_400_000

const setStore = (app, behaviour: string) =>
  app.page.evaluate((value) => glancewell.billing.setBehaviour(value), behaviour)

test('check 11: with no plan Home shows the Plan screen, and Speak and Call still work', async ({
  app,
  page,
}) => {
  await app.launch()
  for (const tab of ['Assistant', 'Home']) {
    await app.tap(app.tab(tab))
    await expect(page.getByRole('heading', { name: 'Plan' })).toBeVisible()
    await expect(app.control('Monthly')).toContainText('£7.99')
  }
  await app.tap(app.tab('Speak'), 'h', 'i', 'Speak', 'Call')
  await expect.poll(app.spoken).toEqual(['hi', 'I need help, please come.'])
})

test('check 12: a lifetime plan comes back with Restore purchases after a reinstall', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.tap(app.tab('Home'), 'Lifetime')
  await expect(app.control('Add a device')).toBeVisible()

  await app.tap(page.getByTestId('dev-drawer'), 'Reinstall the app')
  await app.tap(...Array(4).fill('Continue'), 'Start talking')
  await app.openSettings('/settings/plan')
  await expect(page.getByText('No plan yet')).toBeVisible()
  await app.tap('Restore purchases')
  await expect(page.getByText('Lifetime plan')).toBeVisible()
})

test('a cancelled or failed purchase changes nothing, and says so', async ({ app, page }) => {
  await app.launch()
  await app.tap(app.tab('Home'))
  for (const [behaviour, text] of [
    ['cancel', 'Purchase cancelled'],
    ['fail', 'did not go through'],
  ]) {
    await setStore(app, behaviour)
    await app.tap('Yearly')
    await expect(page.getByRole('alert')).toContainText(text)
    await expect(page.getByText('No plan yet')).toBeVisible()
  }
})

test('an unreachable store keeps the plan until its end, which is warned of', async ({
  app,
  page,
}) => {
  await app.launch({ pausedClock: true })
  await page.evaluate(
    (left) =>
      glancewell.billing.setEntitlement({
        status: 'monthly',
        expiresAt: Date.now() + left,
        willRenew: false,
      }),
    3 * DAY
  )
  await app.tap(app.tab('Home'))
  await app.control('Add a device').waitFor()
  await setStore(app, 'unreachable')
  await app.restart('/home')
  await expect(page.getByText('Your plan ends on')).toBeVisible()
  await page.clock.fastForward(2 * DAY)
  await expect(app.control('Add a device')).toBeVisible()
  await page.clock.fastForward(DAY)
  await expect(page.getByText('Your plan has expired')).toBeVisible()
})
