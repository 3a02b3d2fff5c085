import fc from 'fast-check'
import { expect, test } from 'vitest'
import { caretAlong, visiblePart } from '@/lib/message/visible-part'

const BOX = { width: 300, height: 60 }
const text = Array.from({ length: 600 }, (_, at) => `word${at}`).join(' ')
const shown = (caret: number, from?: number) => visiblePart({ text, caret }, BOX, 24, from)

test('of a long message, the lines up to the caret are shown', () => {
  const { lines, caretLine } = shown(text.indexOf(' word301'))
  expect([lines.length, caretLine]).toEqual([3, 2])
  expect(lines[2].text).toContain('word300')
})

test('a tap on any line leaves the lines where they are', () => {
  for (const caret of [700, 1010, 2410, text.length]) {
    const { lines } = shown(caret)
    for (const line of lines) {
      const after = shown(caretAlong(line, 0.5, text.length), lines[0].start)
      expect(after.lines.map(({ text }) => text)).toEqual(lines.map(({ text }) => text))
      expect(after.caretLine).toBe(lines.indexOf(line))
    }
  }
})

test('taps on the ellipses turn through every word, back to the start and on to the end', () => {
  let { lines } = shown(text.length)
  for (const [line, share, side] of [
    [0, 0, 'earlier'],
    [-1, 1, 'later'],
  ] as const) {
    const seen = lines.map(({ text }) => text)
    for (let taps = 0; taps < 100 && lines.at(line)[side] !== undefined; taps++) {
      lines = shown(caretAlong(lines.at(line), share, text.length), lines[0].start).lines
      seen.push(...lines.map(({ text }) => text))
    }
    expect(new Set(seen.join(' ').match(/\S+/g)).size).toBe(600)
  }
})

test('a tap splits no character, and one past the text goes to its end', () => {
  const line = { text: 'a👨‍👩‍👧b ', start: 0 }
  const { length } = line.text
  const carets = Array.from({ length: 30 }, (_, at) => caretAlong(line, at / 20 - 0.2, length))
  expect([...new Set(carets)]).toEqual([0, 1, length - 2, length - 1, length])
})

test('wherever the lines began before an edit or a turn, they settle with the caret in view', () => {
  const unit = fc.constantFrom('a ', 'longer ', 'well-', '\n', ' ', '🙂', 'w'.repeat(30))
  const size = fc.record({
    width: fc.integer({ min: 80, max: 700 }),
    height: fc.integer({ min: 20, max: 120 }),
  })
  const anyText = fc.string({ unit, maxLength: 120, size: 'max' })
  const settles = fc.property(anyText, fc.nat(), fc.nat(900), size, (text, place, from, box) => {
    const message = { text, caret: place % (text.length + 1) }
    // React gives up after 25 renders in a row.
    for (let renders = 0; renders < 10; renders++) {
      const { lines, caretLine } = visiblePart(message, box, 24, from)
      if (lines[0].start === from) return lines[caretLine].start <= message.caret
      from = lines[0].start
    }
    return false
  })
  fc.assert(settles, { seed: 7, numRuns: 100 })
})
