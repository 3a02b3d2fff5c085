import { expect, test, type Page } from '@playwright/test'
import { TEST_LOGIN } from '../relay/stand-in-sign-in'
import { STAFF_TEST_PASSWORD, startDevRelay, type DevRelay } from '../relay/start'
import { expectAccessible } from './support/relay-page'

let relay: DevRelay
test.use({ viewport: { width: 360, height: 640 } })
test.beforeEach(async () => {
  relay = await startDevRelay({ echo: false })
})
test.afterEach(() => relay.close())

const press = (page: Page, name: string) => page.getByRole('button', { name }).click()

async function signIn(page: Page) {
  await page.getByLabel('Password').fill(STAFF_TEST_PASSWORD)
  await press(page, 'Sign in')
}

test('a supporter corrects a code and links a home on the link page', async ({ page, request }) => {
  const link = await (await request.post(`${relay.url}/assistant/link`)).json()
  await page.goto(link.verificationUrl)
  await page.getByLabel('Code').fill('BBBB')
  await press(page, 'Confirm code')
  await expect(page.getByRole('alert')).toContainText('That code is wrong')
  await expectAccessible(page)

  await page.goto(link.verificationUrlComplete)
  await page.getByRole('link', { name: 'Deutsch' }).click()
  await press(page, 'Code bestätigen')
  await page.getByLabel('Adresse von Home Assistant').fill('home.example')
  await expectAccessible(page)
  await press(page, 'Bei Home Assistant anmelden')
  await page.getByLabel('Username').fill(TEST_LOGIN.username)
  await page.getByLabel('Password').fill(TEST_LOGIN.password)
  await press(page, 'Log in')

  await expect(page.getByRole('heading')).toHaveText('Warten auf die App')
  await expectAccessible(page)
  expect(await relay.services.linking.status(link.linkToken)).toMatchObject({ hasHome: true })
  await expect(page.getByRole('heading')).toHaveText('Der Assistent ist verbunden')
})

test('the page for a bed gives the script exactly as it is written', async ({ page, request }) => {
  const script = await (await request.get(`${relay.url}/assets/bed-step.yaml`)).text()
  await page.goto(`${relay.url}/bed-script`)
  await expect(page.getByLabel('The script')).toHaveValue(script)
  await expectAccessible(page)
})

test('the inbox shows new messages by itself and keeps a draft until it is sent', async ({
  page,
  request,
}) => {
  const { supportToken } = await (await request.post(`${relay.url}/support/token`)).json()
  const headers = { authorization: `Bearer ${supportToken}` }
  const write = (body: string) =>
    request.post(`${relay.url}/support/messages`, { headers, data: { body } })
  await page.goto(`${relay.url}/staff`)
  await signIn(page)
  await expect(page.getByText('No messages yet')).toBeVisible()

  const markup = `<img src=x>${'a'.repeat(200)}`
  await write(markup)
  await expect(page.getByRole('link', { name: markup })).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('link', { name: markup }).click()
  await page.getByLabel('Reply').fill('Does Re-centre help?')
  await write('Are you there?')
  await expect(page.getByRole('listitem')).toContainText([markup, 'Are you there?'])

  await page.context().clearCookies()
  await signIn(page)
  await page.getByRole('link', { name: 'Are you there?' }).click()
  await expect(page.getByLabel('Reply')).toHaveValue('Does Re-centre help?')
  await press(page, 'Send reply')
  await expect(page.getByRole('listitem').nth(2)).toContainText('Does Re-centre help?')
  await expectAccessible(page)
  await expect(page.getByLabel('Reply')).toBeEmpty()

  await relay.close()
  await expect(page.getByRole('alert')).toContainText('not answering')
})
