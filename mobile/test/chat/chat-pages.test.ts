import fc from 'fast-check'
import { expect, test } from 'vitest'
import { pageChat } from '@/lib/utils/chat-pages'

const message = fc.record({
  text: fc.oneof(fc.lorem({ maxCount: 300, size: 'max' }), fc.constant('x'.repeat(900))),
  note: fc.constantFrom(undefined, 'Queued'),
  action: fc.boolean(),
})
const letters = (said: { text: string }[]) =>
  said.map(({ text }) => text.replace(/\s/g, '')).join('')

test('every letter of a conversation is on a page, in order, and no page overflows', () => {
  fc.assert(
    fc.property(
      fc.array(message),
      fc.integer({ min: 100, max: 900 }),
      fc.integer({ min: 200, max: 650 }),
      (messages, height, textWidth) => {
        const sizes = { gap: 6, frame: 22, textSize: 16, noteSize: 13, actionHeight: 48 }
        const pages = pageChat(messages, { ...sizes, height, textWidth })
        expect(letters(pages.flat())).toBe(letters(messages))
        for (const page of pages) {
          const used = page.reduce((sum, bubble) => sum + bubble.height + sizes.gap, -sizes.gap)
          expect(used).toBeLessThanOrEqual(height)
        }
      }
    ),
    { seed: 7, numRuns: 50 }
  )
})
