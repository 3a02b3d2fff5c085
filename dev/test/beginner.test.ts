import { expect, test } from 'vitest'
import { openKeyboard } from '@/test/symbols/open-keyboard'
import { askFor, PEOPLE } from '../bench/beginner/ask'

test.each([
  [6, true],
  [6, false],
  [12, true],
  [12, false],
])(
  'one switch says "I want juice" in 16 simulated seconds: %i tiles, singly %s',
  async (simpleTiles, scanEachTile) => {
    const phone = await openKeyboard({ simpleTiles, scanEachTile })
    const { seconds, said } = askFor(phone, 'juice', PEOPLE.Prompt, 1)
    expect(said).toBe('I want juice')
    expect(seconds).toBeLessThan(16)
  }
)

test('late presses leave no wrong word in the sentence that is said at last', async () => {
  const phone = await openKeyboard({ simpleTiles: 6, scanEachTile: true })
  const late = { reactionMs: 900, spreadMs: 400, lookingMs: 1000 }
  const tries = [0.1, 0.3, 0.5, 0.7, 0.9].map((seed) => askFor(phone, 'juice', late, seed))
  expect(tries.some(({ slips }) => slips > 0)).toBe(true)
  expect(new Set(tries.map(({ said }) => said))).toEqual(new Set(['I want juice']))
})
