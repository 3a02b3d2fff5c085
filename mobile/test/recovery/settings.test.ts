import { expect, test } from 'vitest'
import { readProfile } from '@/db/profile'
import { RANGES } from '@/lib/profile'
import { relaunch, usedInstall } from '../support/transfer-app'

const spoil = (name, value) =>
  `UPDATE profile SET settings = json_set(settings, '$.${name}', ${value})`

test.each([
  ['an unknown value', spoil('theme', "'neon'")],
  ['a number out of range', spoil('scanMs', 90_000)],
  ['an unknown way of selecting', spoil('accessMethod', "'thought'")],
  ['text that is no JSON', "UPDATE profile SET settings = '{'"],
  ['JSON that is no settings', "UPDATE profile SET settings = '[]'"],
  ['no row', 'DELETE FROM profile'],
])('with %s in the database, the spare copy supplies what is lacking', async (_, sql) => {
  const { app, device, settings } = await usedInstall()
  await app.db.execAsync(sql)
  expect((await relaunch(device)).settings()).toMatchObject({
    profile: settings().profile,
    setupDone: true,
    stored: 'saved',
  })
})

test('with no spare, only the bad settings fall back, and changes are saved again', async () => {
  const { app, device, settings } = await usedInstall()
  await app.db.execAsync(
    [spoil('scanMs', 90_000), spoil('theme', 7), spoil('rate', "'x'")].join(';')
  )
  device.secrets.clear()
  const next = await relaunch(device)
  next.settings().update({ pitch: 1.2 })
  const expected = { ...settings().profile, scanMs: RANGES.scanMs.max, rate: 1, pitch: 1.2 }
  expect(await readProfile(next.app.db)).toEqual(expected)
})
