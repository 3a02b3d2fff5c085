import { expect, test } from 'vitest'
import { createPronouncer } from '@/lib/prediction/pronouncer'
import { predictionStore } from '@/lib/stores/prediction'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { wordStore } from '@/lib/stores/words'
import { createTestDevice } from '../support/test-app'

async function start() {
  const device = await createTestDevice()
  const app = await device.launch()
  return { device, app, words: wordStore(app).getState }
}

test('a custom word is tidied, edited and kept over a restart', async () => {
  const { device, words } = await start()
  await words().save({ word: '  Dr   Okafor ', sayAs: ' ' })
  expect(words().words).toMatchObject([{ word: 'Dr Okafor', sayAs: null }])
  expect(words().words[0].id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-a[\da-f]{3}-[\da-f]{12}$/)
  await words().save({ word: 'Siobhan', sayAs: 'shiv-awn' }, words().words[0].id)

  const restarted = wordStore(await device.launch()).getState
  await restarted().reload()
  expect(restarted().words).toMatchObject([{ word: 'Siobhan', sayAs: 'shiv-awn' }])
  expect(restarted().pronounce('call siobhan')).toBe('call shiv-awn')
})

test.each([
  [{ word: ' ?! ' }, 'blank'],
  [{ word: 'a'.repeat(41) }, 'wordTooLong'],
  [{ word: 'Aoife', sayAs: 'a'.repeat(81) }, 'sayAsTooLong'],
  [{ word: 'ÉLODIE' }, 'duplicate'],
])('%o is refused as %s', async (draft, problem) => {
  const { words } = await start()
  await words().save({ word: 'Élodie' })
  expect(await words().save(draft)).toEqual({ outcome: 'refused', problem })
  expect(words().words).toHaveLength(1)
})

test('restoring a word that was added again leaves one, with its pronunciation', async () => {
  const { app, words } = await start()
  await words().save({ word: 'Niamh', sayAs: 'neev' })
  const [deleted] = words().words
  await words().remove(deleted)
  expect(words().pronounce('Niamh')).toBe('Niamh')
  await words().save({ word: 'Niamh' })
  await recentlyDeletedStore(app).getState().restore(words().deletable, deleted.id)
  expect(words().words).toMatchObject([{ word: 'Niamh', sayAs: 'neev' }])
})

test('pronunciation swaps whole words, the longest first, and treats them as text', () => {
  const pronounce = createPronouncer([
    { word: 'St', sayAs: 'street' },
    { word: 'St John', sayAs: 'sinjun' },
    { word: 'C++', sayAs: 'see $& plus' },
  ])
  expect(pronounce("st  john's stop, High St. C++ first")).toBe(
    "sinjun's stop, High street. see $& plus first"
  )
})

test('pronunciation leaves alone the everyday words that only look like an entry', async () => {
  const { app, words } = await start()
  const entries = { Don: 'Dawn', US: 'you ess', Reading: 'Redding', ALS: 'ay el ess', 5: 'five' }
  for (const [word, sayAs] of Object.entries(entries)) await words().save({ word, sayAs })
  await predictionStore(app).getState().reload()
  for (const text of [
    "I don't",
    'Don’t go',
    'with us',
    'COME WITH US',
    'I like reading',
    '2.5 mg',
  ]) {
    expect(words().pronounce(text)).toBe(text)
  }
  expect(words().pronounce("Don's in Reading or the US, and i have als")).toBe(
    "Dawn's in Redding or the you ess, and i have ay el ess"
  )
  expect(words().pronounce('call don')).toBe('call Dawn')
})
