import { expect, test } from 'vitest'
import { predictionStore } from '@/lib/stores/prediction'
import { pictureIndex } from '@/lib/symbols/picture-index'
import { appealAsPictures, withPictures } from '@/lib/symbols/picture-suggestions'
import { atStage } from '@/lib/symbols/stages'
import { openKeyboard } from './open-keyboard'

async function suggesting(language: string, stage = 5) {
  const { app, symbols } = await openKeyboard({ language })
  await predictionStore(app).getState().reload()
  const index = pictureIndex(atStage(symbols().vocabulary, stage))
  const { suggest } = predictionStore(app).getState()
  return (before: string) =>
    withPictures(suggest(before, appealAsPictures(index)), index).slice(0, 4)
}

test.each([
  ['en', 'I, I want, I need, more, I like, go, we can, my, I want to'],
  ['es', 'yo, quiero, necesito, más, me gusta, quiero comer, mi, quiero un'],
  ['fr', 'je, je veux, je veux du, encore, on peut, mon, je veux une'],
  ['de', 'ich, ich möchte, ich brauche, mehr, ich mag, mein, ich möchte ein'],
])('in %s most picture suggestions are things and actions', async (language, openings) => {
  const suggest = await suggesting(language)
  const offers = openings.split(', ').flatMap((before) => suggest(`${before} `))
  const telling = offers.filter(({ tile }) => ['thing', 'action'].includes(tile.wordClass))
  expect(telling.length / offers.length).toBeGreaterThan(0.6)
})

test('a message can still begin with "I", and no word is suggested before its stage', async () => {
  const labelsAt = async (stage: number) =>
    (await suggesting('en', stage))('').map(({ label }) => label)
  expect(await labelsAt(5)).toContain('I')
  expect(await labelsAt(1)).not.toContain('I')
})

test('wine and money wait until they are begun', async () => {
  const suggest = await suggesting('es')
  const labelsAfter = (before: string) => suggest(before).map(({ label }) => label)
  expect(['quiero beber ', 'necesito ', 'más '].flatMap(labelsAfter).join()).not.toMatch(
    /vino|cerveza|dinero/
  )
  expect(labelsAfter('necesito din')).toContain('dinero')
})
