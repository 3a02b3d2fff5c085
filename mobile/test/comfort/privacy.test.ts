import { unzipSync } from 'fflate'
import { beforeEach, expect, test } from 'vitest'
import { messageStore } from '@/lib/stores/message'
import { predictionStore } from '@/lib/stores/prediction'
import { snapshotStore } from '@/lib/stores/snapshots'
import { freshInstall, relaunch } from '../support/transfer-app'

const SECRET = 'I want to stop zolmerin'

let install

beforeEach(async () => {
  install = await freshInstall()
  install.settings().finishSetup()
  await settled()
})

const messages = () => messageStore(install.app).getState()
const prediction = () => predictionStore(install.app).getState()
const settled = () => prediction().findLearned('')
const takeSnapshot = () => snapshotStore(install.app).getState().take('daily')
const type = (text) => [...text].forEach((text) => messages().edit({ type: 'type', text }))

async function say(text = '') {
  type(text)
  messages().speak()
  await Promise.resolve()
  await settled()
}

/** It reads each file's bytes, so it also finds what lingers in free space. */
async function placesOf(word) {
  const backup = Object.values(unzipSync(await (await install.backUp(true)).read()))
  const suggested = ['', 'I want ', 'I want to stop ', 'zol', 'iwtsz'].map((before) =>
    prediction().suggest(before)
  )
  const places = {
    database: [install.device.connection.image()],
    snapshot: [...install.device.databaseFiles.images.values()],
    backup,
    suggestion: [JSON.stringify(suggested)],
  }
  return Object.keys(places).filter((name) =>
    places[name].some((bytes) => Buffer.from(bytes).includes(word))
  )
}

const learning = () =>
  Promise.all(
    [
      'SELECT lower_case, frequency FROM vocab_words ORDER BY 1',
      'SELECT context, next, count FROM ngrams ORDER BY 1, 2',
      'SELECT words, count FROM learned_messages ORDER BY 1',
      'SELECT text FROM utterances',
    ].map((sql) => install.app.db.getAllAsync(sql, []))
  )

test('an ordinary message is in every place, and Forget takes it from each', async () => {
  await say(SECRET)
  await say()
  await takeSnapshot()
  expect(await placesOf('zolmerin')).toEqual(['database', 'snapshot', 'backup', 'suggestion'])
  install = await relaunch(install.device)
  await messages().forget(await messages().lastSaid())
  messages().edit({ type: 'undo' })
  expect([messages().message.text, await placesOf('zolmerin')]).toEqual(['', []])
})

test.each(['before', 'half way', 'written', 'said', 'said and added to', 'about to sound'])(
  'a message marked private is in no table, suggestion, snapshot or backup: %s',
  async (when) => {
    async function markIf(now) {
      if (now !== when) return
      await takeSnapshot()
      await messages().setPrivate(true)
    }
    await markIf('before')
    type(SECRET.slice(0, -2))
    await markIf('half way')
    type(SECRET.slice(-2))
    await markIf('written')
    let start = () => {}
    if (when === 'about to sound')
      install.device.services.speech.speak = (_, { onStart }) => (start = onStart)
    await say()
    await markIf('about to sound')
    start()
    await markIf('said')
    type(' now')
    await markIf('said and added to')
    await say()
    await takeSnapshot()
    expect(await placesOf('zolmer')).toEqual([])
  }
)

test('forgetting takes back exactly what the message taught, however often it was said', async () => {
  await say('I want to sleep')
  await say('stop stop')
  const before = await learning()
  for (const text of [SECRET, '', 'i want to stop Zolmerin!']) await say(text)
  type('half a thought')
  await messages().forget(SECRET)
  expect(await learning()).toEqual(before)
  install = await relaunch(install.device)
  expect(messages().message.text).toBe('half a thought')
})

test('the mark lasts through Undo, Clear and a restart, and ends with the next message', async () => {
  type(SECRET)
  await messages().setPrivate(true)
  for (const edit of ['undo', 'clear', 'undo']) messages().edit({ type: edit })
  expect([messages().mayStore(), await placesOf('zolmer')]).toEqual([false, []])
  install = await relaunch(install.device)
  await say(SECRET)
  expect(install.device.spoken.at(-1).text).toBe(SECRET)
  await say('tea please')
  for (let step = 0; step < 12; step++) messages().edit({ type: 'undo' })
  expect(messages().message.text).toBe('t')
  expect((await learning()).at(-1)).toEqual([{ text: 'tea please' }])
})

test('marking while the last message is still on show covers the next one too', async () => {
  await say('sit down')
  await messages().setPrivate(true)
  await say(SECRET)
  expect(await placesOf('zolmer')).toEqual([])
})
