import { expect, test, vi } from 'vitest'
import { insertUtterances } from '@/db/utterances'
import type { Language } from '@/lib/profile'
import { draftStore } from '@/lib/stores/drafts'
import { historyStore } from '@/lib/stores/history'
import { messageStore } from '@/lib/stores/message'
import { predictionStore } from '@/lib/stores/prediction'
import { profileStore } from '@/lib/stores/profile'
import { wordStore } from '@/lib/stores/words'
import { readModel } from '@/scripts/read-model'
import { createTestDevice } from '../support/test-app'

async function createDevice() {
  const read = vi.fn(async (language: Language) => readModel(language))
  const device = await createTestDevice({ models: { read } })

  async function launch() {
    const app = await device.launch()
    const prediction = predictionStore(app).getState
    const learned = async () => (await prediction().findLearned('')).map(({ word }) => word).sort()
    await vi.waitUntil(() => prediction().status !== 'loading')
    return {
      app,
      prediction,
      learned,
      set: profileStore(app).getState().update,
      labels: (text: string) =>
        prediction()
          .suggest(text)
          .map(({ label }) => label),
      async say(text: string, times = 1) {
        for (let time = 0; time < times; time++) {
          const heard = new Promise((resolve) => historyStore(app).getState().onSpoken(resolve))
          messageStore(app).getState().edit({ type: 'replace', text })
          messageStore(app).getState().speak()
          await heard
          await learned()
        }
      },
    }
  }
  return { ...device, read, launch }
}

test('speaking counts words and n-grams, and they outlive a restart', async () => {
  const device = await createDevice()
  const { app, say, labels, prediction } = await device.launch()
  await say('I want', 5)
  expect(labels('I')[0]).toBe('want')
  expect(await prediction().findLearned('wan')).toMatchObject([{ word: 'want', frequency: 5 }])
  expect(
    await app.db.getAllAsync("SELECT next, count FROM ngrams WHERE context = 'i'", [])
  ).toEqual([{ next: 'want', count: 5 }])
  expect((await device.launch()).labels('I')).toEqual(labels('I'))
})

test('a pause learns nothing more, and keeps what was learned', async () => {
  const { say, set, labels, learned } = await (await createDevice()).launch()
  await say('zorblin', 2)
  set({ learningPaused: true })
  await say('zorbax', 2)
  expect(await learned()).toEqual(['zorblin'])
  expect(labels('a zorb')).toContain('zorblin')
  expect(labels('a zorb')).not.toContain('zorbax')
})

test('clearing removes what was learned, and leaves custom words', async () => {
  const { app, say, prediction, labels, learned } = await (await createDevice()).launch()
  await wordStore(app).getState().save({ word: 'Zorbax' })
  await say('ask zorblin', 2)
  expect(await prediction().clearLearning()).toBe(true)
  expect(await learned()).toEqual([])
  expect(labels('ask zorb')).toContain('Zorbax')
  expect(labels('ask zorb')).not.toContain('zorblin')
})

test('forgetting a word also forgets the messages with it, and nothing else', async () => {
  const { say, prediction, labels, learned } = await (await createDevice()).launch()
  await say('ask zorblin today', 2)
  await say('ask zorbax tomorrow', 2)
  expect(labels('azt')).toContain('ask zorblin today')
  await prediction().forget('zorblin')
  expect(await learned()).toEqual(['ask', 'today', 'tomorrow', 'zorbax'])
  expect(['azt', 'ask ', 'ask zorb'].flatMap(labels).join()).not.toContain('zorblin')
  expect(labels('azt')).toContain('ask zorbax tomorrow')
})

test('clearing the history stops recall, and the words stay learned', async () => {
  const { app, say, labels, learned } = await (await createDevice()).launch()
  await say('Quince jam, zero butter!')
  expect(labels('qjz')).toContain('Quince jam, zero butter!')
  await historyStore(app).getState().clear()
  await expect.poll(() => labels('qjz')).not.toContain('Quince jam, zero butter!')
  expect(await learned()).toContain('butter')
})

test('only the active language is read, and each learns apart', async () => {
  const device = await createDevice()
  const { say, set, labels } = await device.launch()
  await say('zorblin', 2)
  set({ language: 'es' })
  expect(labels('th')).toEqual([])
  await expect.poll(() => labels('esta')).toContain('está')
  expect(labels('zorb')).not.toContain('zorblin')
  expect(device.read.mock.calls).toEqual([['en'], ['es']])
})

test('with no model a message is still spoken and learned, and the model is tried again', async () => {
  const device = await createDevice()
  device.read.mockRejectedValueOnce(new Error('unreadable'))
  const { say, prediction, labels, learned } = await device.launch()
  expect([prediction().status, labels('he')]).toEqual(['failed', []])
  await say('help')
  expect(device.spoken).toMatchObject([{ text: 'help' }])
  expect([prediction().status, await learned()]).toEqual(['ready', ['help']])
})

const SECRET = 'my bank pin is 4821'

test.each([
  ['Clear history', (app) => historyStore(app).getState().clear()],
  ['Clear learning', (app) => predictionStore(app).getState().clearLearning()],
  ['Forget a word', (app) => predictionStore(app).getState().forget('4821')],
])('%s takes a secret from the message, Undo and every stored draft', async (_, erase) => {
  const { app, say } = await (await createDevice()).launch()
  await say(SECRET, 2)
  draftStore(app).getState().keep('assistant', SECRET)
  expect(await erase(app)).toBe(true)
  const stored = await app.db.getAllAsync('SELECT value FROM device_values', [])
  const held = [messageStore(app).getState().message, draftStore(app).getState().drafts, stored]
  expect(JSON.stringify(held)).not.toContain('is 4821')
})

test('a forgotten word takes its sentences from Recent in any form, and no others', async () => {
  const device = await createDevice()
  const { app, say, prediction, learned } = await device.launch()
  for (const text of ['Call Élodie.', "ÉLODIE's here", 'Marie-Élodie', 'a mélodie']) await say(text)
  messageStore(app).getState().edit({ type: 'replace', text: 'tell élodie that I am well' })
  await prediction().forget('élodie')
  expect(await historyStore(app).getState().listRecent()).toEqual(['a mélodie'])
  expect(await learned()).toEqual(['a', 'call', 'here', 'mélodie'])
  const restarted = await device.launch()
  expect(messageStore(restarted.app).getState().message.text).toBe('tell that I am well')
})

test('no number of short answers pushes a sentence out of Recent', async () => {
  const { app } = await (await createDevice()).launch()
  const said = ['Open the window', ...Array.from({ length: 500 }, (_, at) => ['Yes', 'No'][at % 2])]
  await insertUtterances(
    app.db,
    said.map((text, at) => ({ id: `${at}`, text, spokenAt: at, wasOffline: false }))
  )
  expect(await historyStore(app).getState().listRecent()).toEqual(['No', 'Yes', 'Open the window'])
})
