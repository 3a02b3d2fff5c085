import { pickFile } from './support/files'
import { choose, METHODS } from './support/methods'
import { expect, test } from './support/test'

const SENTENCES = Array.from(
  { length: 200 },
  (_, at) => `My point number ${at + 1} is that Dr. Lee has been very kind to us all.`
)

test('a 3,000-word note is paused, resumed at the same sentence after a restart, and spoken through', async ({
  app,
  page,
}) => {
  const text = SENTENCES.join(' ')
  expect(text.split(' ')).toHaveLength(3000)
  await app.launch({ pausedClock: true })
  await app.tap('More', 'Notes')
  await pickFile(app, 'Import', 'Wedding_speech.txt', text)
  await app.tap('Say the rest')
  await app.wait(5000)
  await app.tap('Pause')
  await app.wait(1000)
  const before = await app.spoken()
  expect(before.length).toBeGreaterThan(40)
  expect(before).toEqual(SENTENCES.slice(0, before.length))

  await app.restart()
  await app.tap('More', 'Notes', 'Wedding speech')
  await expect(page.getByText(`Sentence ${before.length} of 200`)).toBeVisible()
  await app.tap('Say the rest')
  await app.wait(17_000)
  expect(await app.spoken()).toEqual(SENTENCES.slice(before.length - 1))
  await expect(app.control('To the start')).toBeVisible()
})

test('by one switch a draft is parked, said a sentence at a time, and taken up again', async ({
  app,
}) => {
  const draft = 'it hurts at night. what about the ne'
  await app.launch({ profile: METHODS.oneSwitch, pausedClock: true })
  await app.write(draft)
  await choose(app, 'oneSwitch', 'More', 'Keep as a note')
  await expect.poll(app.written).toBe('')
  await choose(app, 'oneSwitch', 'More', 'Notes', draft, 'Next', 'Again')
  expect(await app.spoken()).toEqual(['it hurts at night.', 'it hurts at night.'])
  await choose(app, 'oneSwitch', 'Edit', 'Add to message', 'w')
  expect(await app.written()).toBe(`${draft}w`)
})

test('a note that a restart cuts off is still there to finish', async ({ app, page }) => {
  await app.launch()
  await app.tap('More', 'Notes', 'Write', 'h')
  await expect
    .poll(() => app.query("SELECT 1 FROM device_values WHERE name = 'fieldDrafts'"))
    .toHaveLength(1)
  await app.restart()
  await app.tap('More', 'Notes', 'Write', 'i', 'Done')
  await expect(page.getByTestId('sentence')).toHaveText('hi')
})

test('a note that cannot be saved lets the user out, and its text waits', async ({ app, page }) => {
  await app.launch()
  await app.query(
    "CREATE TRIGGER no_room BEFORE INSERT ON notes BEGIN SELECT RAISE(ABORT, 'no'); END"
  )
  await app.tap('More', 'Notes', 'Write', 'h', 'Done')
  await expect(page.getByTestId('notice')).toBeVisible()
  await app.tap('Done')
  await expect(app.control('Done')).toBeHidden()
  await app.query('DROP TRIGGER no_room')
  await app.tap('Write', 'i', 'Done')
  await expect(page.getByTestId('sentence')).toHaveText('hi')
})
