import { expect, test } from 'vitest'
import { draftOf } from '@/lib/favourites/phrase'
import { noticeStore } from '@/lib/stores/notices'
import { freshInstall, type Install } from '../support/transfer-app'

const orderOf = ({ phrases }: Install) =>
  phrases()
    .phrases.map(({ text }) => text)
    .join('')

test.each([
  ['e', 'a', 'eabd'],
  ['a', 'd', 'bdae'],
  ['b', 'a', 'bade'],
])('%s moved to the place of %s gives %s, in a backup too, until Undo', async (from, to, order) => {
  const [install, other] = [await freshInstall(), await freshInstall()]
  const { app, phrases } = install
  const named = (text: string) => phrases().phrases.find((phrase) => phrase.text === text)
  for (const text of 'abcde') await phrases().save(draftOf(text))
  await phrases().remove(named('c'))
  await phrases().move(named(from), named(to))
  const { undo } = noticeStore(app).getState().notice
  await app.db.execAsync('VACUUM')
  await other.take('backup', await install.backUp())
  expect([orderOf(install), orderOf(other)]).toEqual([order, order])
  undo()
  await expect.poll(() => orderOf(install)).toBe('abde')
})
