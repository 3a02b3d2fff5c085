import { strFromU8, unzipSync } from 'fflate'
import { expect, test, vi } from 'vitest'
import { addNGrams } from '@/db/ngrams'
import { profileStore } from '@/lib/stores/profile'
import { freshInstall, usedInstall } from '../support/transfer-app'

test('fifty photo tiles and all else come back on a fresh install, and twice adds nothing', async () => {
  const old = await usedInstall(50)
  const ngram = (index) => ({ language: 'de', context: 'ich', next: `w${index}`, count: 1 })
  await addNGrams(old.app.db, [...Array(1234).keys()].map(ngram))
  const file = await old.backUp(true)
  const expected = await old.snapshot()
  expect([expected.photos.size, expected.ngrams.length]).toEqual([50, 1235])

  const next = await freshInstall()
  for (let time = 0; time < 2; time++) {
    expect(await next.take('backup', file)).toBe(true)
    expect(await next.snapshot()).toEqual(expected)
    expect(next.symbols().vocabulary).toEqual(old.symbols().vocabulary)
    expect(next.phrases().phrases).toEqual(old.phrases().phrases)
    expect(next.words().pronounce('Siobhán')).toBe('shiv awn')
  }
})

test('spoken messages go in only on request, and secrets never do', async () => {
  const install = await usedInstall()
  install.device.secrets.set('pin', 'secret-hash')
  await install.app.db.runAsync("INSERT INTO device_values VALUES ('plan', 'secret-plan')", [])
  const textOf = async (file) =>
    Object.values(unzipSync(await file.read()))
      .map((entry) => strFromU8(entry))
      .join()
  expect(await textOf(await install.backUp())).not.toContain('I want rooibos')
  const withHistory = await textOf(await install.backUp(true))
  expect(withHistory).toContain('I want rooibos')
  expect(withHistory).not.toContain('secret-')
})

test('after Setup a restored access method is on trial, and a restart drops it', async () => {
  const next = await freshInstall()
  next.settings().finishSetup()
  await next.take('backup', await (await usedInstall()).backUp())
  expect(next.settings()).toMatchObject({
    profile: { accessMethod: 'switch' },
    provenAccess: { accessMethod: 'touch' },
  })
  const { profile } = profileStore(await next.device.launch()).getState()
  expect(profile).toMatchObject({ accessMethod: 'touch', scanMs: 2500 })
})

test('storage that fails at any one write leaves everything as it was', async () => {
  const file = await (await usedInstall()).backUp(true)
  const next = await freshInstall()
  await next.phrases().save({ label: 'Mine', text: 'Mine', category: '' })
  const before = await next.snapshot()
  let writesLeft = 0
  for (const [owner, name] of [
    [next.photos, 'write'],
    [next.device.connection, 'runAsync'],
  ]) {
    const write = owner[name]
    owner[name] = (...args) => (writesLeft-- === 0 ? Promise.reject(Error()) : write(...args))
  }

  let failures = 0
  while (!(await next.take('backup', file))) {
    expect(next.transfer().step.message).toContain('free space')
    expect(await next.snapshot()).toEqual(before)
    writesLeft = ++failures
  }
  expect(failures).toBeGreaterThan(10)
})

test('a kill before the commit loses nothing, and the next restore mends a half-written photo', async () => {
  const old = await usedInstall()
  const file = await old.backUp(true)
  const next = await freshInstall()
  const before = await next.snapshot()
  const { connection } = next.device
  const exec = connection.execAsync
  vi.spyOn(connection, 'execAsync').mockImplementation((sql) =>
    sql === 'COMMIT' ? Promise.reject(Error()) : exec(sql)
  )
  // A killed app tidies nothing up.
  vi.spyOn(next.photos, 'remove').mockResolvedValue()
  await next.take('backup', file)
  vi.restoreAllMocks()
  next.photos.files.set('photos/cousin-2.jpg', new Uint8Array(2))

  expect({ ...(await next.snapshot()), photos: before.photos }).toEqual(before)
  await next.take('backup', file)
  expect(await next.snapshot()).toEqual(await old.snapshot())
})

test('a list adds its words to the vocabulary and its sentences to Favourites, once', async () => {
  const { transfer, words, phrases } = await freshInstall()
  for (let time = 0; time < 2; time++) {
    await transfer().pasteList('Nana\nice cream\nI need water\ni need WATER\nWho is it?\n🙂')
    await transfer().accept()
    expect(words().words.map(({ word }) => word)).toEqual(['ice cream', 'Nana'])
    expect(phrases().phrases.map(({ text }) => text)).toEqual(['I need water', 'Who is it?', '🙂'])
  }
})

test('no tile is stored that a restore would refuse', async () => {
  const old = await freshInstall()
  const sentence = 'Please turn me onto my left side and '.repeat(4).trim()
  await old.transfer().pasteList(`tea\n${sentence}`)
  await old.transfer().accept({ listAsTiles: true })
  const overlong = { ...old.tile('tea'), label: sentence }
  expect(await old.symbols().edit(() => ({ tiles: [overlong] }))).toBeNull()

  const next = await freshInstall()
  expect(await next.take('backup', await old.backUp())).toBe(true)
  expect(next.tile(`${sentence.slice(0, 99)}…`).spokenText).toBe(sentence)
})
