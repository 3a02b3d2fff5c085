import { expect, test } from './support/test'

test.use({ viewport: { width: 1180, height: 820 } })

test('a tablet shows twelve large favourites, and none moves as more are saved', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.tap('Phrases')
  await expect(app.control('Good night')).toBeVisible()
  await app.tap('Saved')

  const save = page.getByRole('dialog').getByRole('button', { name: 'Save' })
  const texts = Array.from({ length: 13 }, (_, index) => `Phrase ${index + 1}`)
  const placeOf = (text: string) => app.control(text).boundingBox()
  const firstPlaces = []
  for (const text of texts) {
    await app.write(text)
    await app.tap('Save', save)
    await save.waitFor({ state: 'detached' })
    if (firstPlaces.length < 12) firstPlaces.push(await placeOf(text))
  }

  await expect(page.getByText('1 of 2')).toBeVisible()
  expect(await Promise.all(texts.slice(0, 12).map(placeOf))).toEqual(firstPlaces)
  expect(firstPlaces[0].height).toBeGreaterThan(100)
})
