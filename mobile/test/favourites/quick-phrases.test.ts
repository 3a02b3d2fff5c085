import { expect, test } from 'vitest'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { freshInstall, type Install } from '../support/transfer-app'

const quickOf = ({ app }: Install) => quickPhraseStore(app).getState()
const repliesOf = (install: Install) => quickOf(install).replies.map(({ text }) => text)
const change = (install: Install, id: string, to: object) =>
  quickOf(install).save({ ...quickOf(install).phrases.find((each) => each.id === id), ...to })

test('chosen replies travel in a backup, and only those not reworded follow the language', async () => {
  const [old, fresh] = [await freshInstall(), await freshInstall()]
  await change(old, 'wait', { text: ' Hang on ' })
  await change(old, 'thanks', { shownAs: 'listed' })
  await change(old, 'notThat', { shownAs: 'hidden' })
  await change(old, 'hello', { shownAs: 'reply' })
  await quickOf(old).save({ id: 'own', text: 'Suction', shownAs: 'reply' })
  await fresh.take('backup', await old.backUp(), { mode: 'add' })
  fresh.settings().update({ language: 'de' })
  expect(repliesOf(fresh)).toEqual(['Ja', 'Nein', 'Hang on', 'Hallo', 'Suction'])
})

test('a blank phrase, a long one and a seventh reply are refused', async () => {
  const install = await freshInstall()
  expect(await change(install, 'hello', { shownAs: 'reply' })).toBe(true)
  const before = quickOf(install).phrases
  for (const to of [{ text: ' ' }, { text: 'a'.repeat(101) }, { shownAs: 'reply' }]) {
    expect(await change(install, 'pain', to)).toBe(false)
  }
  expect(quickOf(install).phrases).toEqual(before)
  expect(await change(install, 'hello', { text: 'Hi' })).toBe(true)
})

test('a deleted quick phrase comes back from Recently deleted', async () => {
  const install = await freshInstall()
  const own = { id: 'own', text: 'Suction', shownAs: 'reply' } as const
  await quickOf(install).save(own)
  await quickOf(install).remove(own)
  expect(repliesOf(install)).not.toContain('Suction')
  await recentlyDeletedStore(install.app).getState().restore(quickOf(install).deletable, 'own')
  expect(repliesOf(install)).toContain('Suction')
})
