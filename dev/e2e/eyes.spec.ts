import { PEOPLE, UNREADABLE } from '../face/people'
import type { App } from './support/app'
import { chooseByEye, EYES, lookAtZone } from './support/eyes'
import { lookAt } from './support/methods'
import { expect, test } from './support/test'

const GROUPS = ['abcdefgh', 'ijklmnopq', 'rstuvwxyz']

async function sitDown(app: App, person?: unknown) {
  if (person) await app.page.evaluate((next) => glancewell.face.person.setState(next), person)
  await app.wait(1000)
}

async function writeWord(app: App, word: string) {
  const offered = () => app.page.getByTestId('offered-word').allInnerTexts()
  for (const letter of word.toLowerCase()) {
    if ((await offered()).includes(word)) break
    await chooseByEye(
      app,
      GROUPS.find((group) => group.includes(letter))
    )
  }
  await chooseByEye(app, word)
}

test('eyes alone finish Setup, and write and speak a new sentence with a name in it', async ({
  app,
}) => {
  test.setTimeout(180_000)
  await app.launch({ profile: null, pausedClock: true })
  await app.page.getByText('To go on by eye alone').waitFor()
  for (const eyesClosed of [true, false, true, false]) {
    await expect(app.page.getByTestId('zone-0')).toBeHidden()
    await app.page.evaluate((change) => glancewell.face.set(change), { eyesClosed })
    await app.wait(2000)
  }
  await sitDown(app)
  await expect(app.page.getByText('To choose, look past the edge')).toBeVisible()
  for (const step of [3, 4, 5, 6]) {
    await expect(app.page.getByTestId('zone-2')).toHaveAccessibleName('Continue')
    await chooseByEye(app, 'Continue')
    await expect(app.page.getByText(`Step ${step} of 6`)).toBeVisible()
  }
  await chooseByEye(app, 'Start talking')
  await app.page.evaluate(() => glancewell.prediction().findLearned(''))
  await writeWord(app, 'tell')
  await chooseByEye(app, 'Spell', 'Capital', 'Z', 'u', 'End the word', 'Speak')

  expect(await app.spoken()).toEqual(['tell Zu'])
})

test('a restart in the middle of Setup keeps the eyes', async ({ app, page }) => {
  await app.launch({ profile: null })
  await app.tap('Continue', 'Eyes')
  await expect(page.getByTestId('zone-0')).toBeVisible()
  await app.restart()
  await expect(page.getByText('Step 2 of')).toBeVisible()
  await expect(page.getByTestId('zone-0')).toBeVisible()
})

for (const person of PEOPLE) {
  test(`the ${person.name} person calls for help from a fresh profile`, async ({ app }) => {
    await app.launch({ profile: EYES, pausedClock: true })
    await sitDown(app, person)
    await chooseByEye(app, 'Call')
    await app.wait(1000)
    expect(await app.spoken()).toContain('I need help, please come.')
  })
}

test('the eyes end a Call in the middle of a word, and keep the word', async ({ app, page }) => {
  await app.launch({ profile: EYES, pausedClock: true })
  await sitDown(app)
  await chooseByEye(app, GROUPS[0], 'Call')
  await expect(page.getByTestId('call-status')).toBeVisible()
  await chooseByEye(app, 'Stop calling', 'Stop calling')
  await expect(page.getByTestId('call-status')).toBeHidden()
  await expect(page.getByTestId('letter-trail')).toHaveText('a–h')
})

test('a stare at a card selects nothing, and a look past its edge fills its ring', async ({
  app,
  page,
}) => {
  // The first glances place the screen, so no stall of the machine may fall among them.
  await app.launch({ pausedClock: true })
  await app.set(EYES)
  await sitDown(app)
  await lookAt(app, { x: 100, y: 90 })
  await app.wait(3000)
  const halo = await page.getByTestId('gaze').boundingBox()
  expect(Math.hypot(halo.x + halo.width / 2 - 100, halo.y + halo.height / 2 - 90)).toBeLessThan(45)
  await expect(page.getByTestId('letter-trail')).toHaveText('')

  await lookAt(app, { x: 20, y: 20 })
  await app.wait(700)
  await expect(page.getByTestId('zone-ring')).toHaveCSS('opacity', '1')
  await app.wait(3000)
  await expect(page.getByTestId('letter-trail')).toHaveText('a–h')
})

test('symbols and a text field work by eye', async ({ app, page }) => {
  test.setTimeout(180_000)
  await app.launch({
    profile: { ...EYES, eyeZones: 6, activeKeyboard: 'symbols' },
    pausedClock: true,
  })
  await sitDown(app)
  await chooseByEye(app, 'want', 'Save', 'Label')
  const [word] = await page.getByTestId('offered-word').allInnerTexts()
  await chooseByEye(app, word, 'Done')
  await expect(app.control('Label')).toContainText(`want ${word}`)
})

test('eyes that cannot be read are told so, and closing them twice tries blink as a switch', async ({
  app,
  page,
}) => {
  await app.launch({ profile: EYES, pausedClock: true })
  await sitDown(app, UNREADABLE)
  expect(await lookAtZone(app, 0)).toBe(false)
  await app.wait(45_000)
  await expect(page.getByText('The camera cannot follow your eyes')).toBeVisible()
  for (const eyesClosed of [true, false, true, false]) {
    await page.evaluate((change) => glancewell.face.set(change), { eyesClosed })
    await app.wait(2000)
  }
  await expect(page.getByText('Does this work for you?')).toBeVisible()
  expect(await page.evaluate(() => glancewell.profile().profile)).toMatchObject({
    accessMethod: 'switch',
    switchSource: 'blink',
  })
})
