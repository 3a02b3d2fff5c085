import { expect, test } from 'vitest'
import { createSymbolSearch } from '@/lib/symbols/search'
import { emojiWords } from '@/scripts/pictures/emoji'

test('a search for an action finds no thing that is only tagged with it', () => {
  const { find } = createSymbolSearch(emojiWords('en'))
  expect(find('hit').map(({ name }) => name)).not.toContain('bullseye')
  expect(find('target').map(({ name }) => name)).toContain('bullseye')
})
