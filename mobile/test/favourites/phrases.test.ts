import { afterEach, expect, test, vi } from 'vitest'
import { writePhrases } from '@/db/phrases'
import { draftOf, newPhrase, suggestLabel } from '@/lib/favourites/phrase'
import { noticeStore } from '@/lib/stores/notices'
import { phraseStore } from '@/lib/stores/phrases'
import { predictionStore } from '@/lib/stores/prediction'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { createTestDevice } from '../support/test-app'

const DAY = 24 * 60 * 60 * 1000
const water = { label: 'Water', text: 'I need water', category: 'Needs' }

afterEach(() => vi.useRealTimers())

async function start() {
  const device = await createTestDevice()
  const app = await device.launch()
  vi.useFakeTimers()
  const state = phraseStore(app).getState
  const deleted = () => recentlyDeletedStore(app).getState().list([state().deletable])
  return { device, app, state, deleted, notice: () => noticeStore(app).getState().notice }
}

test('a saved phrase and its use count survive a restart', async () => {
  const { device, state } = await start()
  await state().save({ ...water, text: '  I need water ' })
  state().markUsed(state().phrases[0].id)
  await state().reload()
  const restarted = phraseStore(await device.launch())
  await restarted.getState().reload()
  expect(restarted.getState().phrases).toMatchObject([{ ...water, useCount: 1 }])
})

test.each([
  [{ label: '  ' }, { label: 'blank' }],
  [{ label: 'a'.repeat(41) }, { label: 'tooLong' }],
  [{ text: 'a'.repeat(501) }, { text: 'tooLong' }],
  [
    { text: '', category: 'a'.repeat(31) },
    { text: 'blank', category: 'tooLong' },
  ],
])('a draft past a limit is refused, never cut (%#)', async (change, problems) => {
  const { state } = await start()
  expect(await state().save({ ...water, ...change })).toEqual({ outcome: 'refused', problems })
  expect(state().phrases).toEqual([])
})

test('the limits count an emoji as one character', async () => {
  const { state } = await start()
  const result = await state().save({ ...water, label: '🙂'.repeat(40), text: 'a'.repeat(500) })
  expect(result.outcome).toBe('saved')
})

test('a suggested label ends at a word and fits the limit', () => {
  expect(suggestLabel(' I need\nwater ')).toBe('I need water')
  expect(suggestLabel('Please could you move my pillow a little higher')).toBe(
    'Please could you move my pillow a…'
  )
  expect(suggestLabel('a'.repeat(60))).toBe(`${'a'.repeat(39)}…`)
})

test('the same text asks to merge in its own category only', async () => {
  const { state } = await start()
  await state().save(water)
  const again = { label: 'Drink', text: ' i NEED water', category: 'needs ' }
  expect(await state().save(again)).toMatchObject({ outcome: 'duplicate', existing: water })
  expect((await state().save(again, { merge: true })).outcome).toBe('merged')
  expect(state().phrases).toMatchObject([{ ...water, label: 'Drink' }])
  expect((await state().save({ ...again, category: 'Night' })).outcome).toBe('saved')
})

test('two saves at once store one phrase', async () => {
  const { state } = await start()
  await Promise.all([state().save(water), state().save(water)])
  expect(state().phrases).toHaveLength(1)
})

test('a merge keeps the older row and adds the counts', async () => {
  const { state } = await start()
  await state().save(water)
  vi.advanceTimersByTime(1000)
  await state().save({ ...water, label: 'Tea', text: 'I need tea' })
  const [older, newer] = state().phrases
  for (const { id } of [older, newer, newer]) state().markUsed(id)
  await state().save({ ...newer, text: water.text }, { id: newer.id, merge: true })
  expect(state().phrases).toMatchObject([{ ...water, id: older.id, useCount: 3 }])
})

test('a category keeps its first spelling, and "general" is the unnamed one', async () => {
  const { state } = await start()
  await state().save(water)
  await state().save({ ...water, text: 'Tea', category: 'NEEDS' })
  await state().save({ ...water, text: 'Hello', category: 'general' })
  expect(state().phrases.map((phrase) => phrase.category)).toEqual(['Needs', 'Needs', ''])
})

test('undo lasts 5 s and puts the phrase back in its place', async () => {
  const { state, notice } = await start()
  await state().save(water)
  await state().save({ ...water, label: 'Tea', text: 'Tea' })
  await state().remove(state().phrases[0])
  expect(state().phrases).toHaveLength(1)
  vi.advanceTimersByTime(4999)
  notice().undo()
  await vi.advanceTimersByTimeAsync(1)
  expect(state().phrases.map((phrase) => phrase.label)).toEqual(['Water', 'Tea'])
  expect(notice()).toBeNull()
})

test('Recently deleted holds a phrase for 30 days, and a wrong clock erases nothing', async () => {
  const { state, deleted } = await start()
  await state().save(water)
  await state().remove(state().phrases[0])
  const deletedAt = Date.now()
  vi.setSystemTime(deletedAt + 30 * DAY)
  expect(await deleted()).toEqual([])
  vi.setSystemTime(deletedAt + 30 * DAY - 1)
  expect(await deleted()).toMatchObject([{ label: 'Water', daysLeft: 1 }])
})

test('restoring a phrase that was saved again merges the two', async () => {
  const { app, state } = await start()
  await state().save(water)
  const [first] = state().phrases
  state().markUsed(first.id)
  await state().remove(first)
  await state().save(water)
  state().markUsed(state().phrases[0].id)
  await recentlyDeletedStore(app).getState().restore(state().deletable, first.id)
  expect(state().phrases).toMatchObject([{ id: first.id, useCount: 2 }])
})

test('when storage fails the user is told and the list stays', async () => {
  const { device, state, notice } = await start()
  await state().save(water)
  vi.spyOn(device.connection, 'runAsync').mockRejectedValue(new Error('disk full'))
  expect((await state().save({ ...water, text: 'Tea' })).outcome).toBe('failed')
  expect(await state().remove(state().phrases[0])).toBe(false)
  expect(notice().tone).toBe('error')
  expect(state().phrases).toMatchObject([water])
})

test('a merge keeps a name that the user gave over an automatic label', async () => {
  const { state } = await start()
  await state().save(water)
  await state().save({ ...water, label: water.text }, { merge: true })
  expect(state().phrases).toMatchObject([water])
})

test('restoring a phrase keeps a newer one with another label, and each can be renamed', async () => {
  const { app, state } = await start()
  await state().save(draftOf('tea'))
  const [first] = state().phrases
  await state().remove(first)
  await state().save({ ...draftOf('tea'), label: 'Cuppa' })
  await recentlyDeletedStore(app).getState().restore(state().deletable, first.id)
  await state().save({ ...first, label: 'Brew' }, { id: first.id })
  expect(state().phrases.map(({ label }) => label)).toEqual(['Brew', 'Cuppa'])
})

test.each([
  ['turn me to the left', 'turn me to the right'],
  ['Turn me to the left', 'turn me to the right'],
  ['Turn', 'Turn'],
])('when the text changes, the label "%s" becomes "%s"', async (label, expected) => {
  const { state } = await start()
  await state().save({ ...draftOf('turn me to the left'), label })
  const [saved] = state().phrases
  await state().save({ ...saved, text: 'turn me to the right' }, { id: saved.id })
  expect(state().phrases).toMatchObject([{ label: expected }])
})

test('many favourites keep their order and are all suggested, and a deletion reads none again', async () => {
  const device = await createTestDevice()
  const many = Array.from({ length: 1100 }, (_, at) => newPhrase(`${at}`, draftOf(`zq${at} ok`), 0))
  await writePhrases((await device.launch()).db, many)
  const app = await device.launch()
  const offered = () =>
    predictionStore(app)
      .getState()
      .suggest('zq1099')
      .map(({ label }) => label)
  await expect.poll(offered, { timeout: 5000 }).toContain('ok')

  const [before, reads] = [phraseStore(app).getState(), vi.spyOn(device.connection, 'getAllAsync')]
  await before.remove(many[1099])
  expect(phraseStore(app).getState().phrases).toEqual(many.slice(0, -1))
  expect(reads.mock.calls.filter(([sql]) => sql.includes('use_count'))).toEqual([])
  expect(offered()).not.toContain('ok')
})
