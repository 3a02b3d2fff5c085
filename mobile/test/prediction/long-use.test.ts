import { expect, test } from 'vitest'
import { addNGrams, findCountFloor, listNGrams } from '@/db/ngrams'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { predictionStore } from '@/lib/stores/prediction'
import { readModel } from '@/scripts/read-model'
import { createTestDevice } from '../support/test-app'

const models = { read: async (language) => readModel(language) }

test('past the room in memory, the rarest n-grams are left in storage', async () => {
  const { db } = await (await createTestDevice()).launch()
  await addNGrams(
    db,
    [1, 2, 2, 9].map((count, at) => ({ language: 'en', context: 'a', next: `${at}`, count }))
  )
  const countsWithin = async (most) =>
    (await listNGrams(db, 'en', 10, undefined, await findCountFloor(db, 'en', most))).map(
      ({ count }) => count
    )
  expect(await Promise.all([4, 3, 2].map(countsWithin))).toEqual([[1, 2, 2, 9], [2, 2, 9], [9]])
})

test('suggestions do not wait for a long read of what is learned', async () => {
  const device = await createTestDevice({ models })
  const app = await device.launch()
  device.connection.getAllAsync = () => new Promise(() => {})
  await expect.poll(() => predictionStore(app).getState().suggest('')).toHaveLength(6)
})

test('favourites that are used, added and removed rank as they do after a restart', () => {
  const model = openModel(readModel('en'))
  const tea = { text: 'Rooibos with honey', useCount: 0 }
  const rug = { text: 'Roll up the rug', useCount: 1 }
  const running = createPredictor(model)
  for (const phrases of [[tea], [tea, rug], [{ ...tea, useCount: 5 }, rug], [rug]]) {
    const restarted = createPredictor(model)
    const [ours, theirs] = [running, restarted].map((predictor) => {
      predictor.setFavourites(phrases)
      return predictor
        .suggest('ro')
        .map(({ label, probability }) => [label, probability.toFixed(6)])
    })
    expect(ours).toEqual(theirs)
  }
})
