import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { createLookAhead } from '@/lib/prediction/look-ahead'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { SLOTS } from '@/lib/prediction/slots'
import { readModel } from '@/scripts/read-model'

const model = openModel(readModel('en'))
const key = fc.constantFrom(...'wate <')
const after = (text: string, pressed: string) =>
  pressed === '<' ? text.slice(0, -1) : text + pressed

test('a finger that lands on one key and types that or another changes no suggestion', () => {
  const plain = createPredictor(model)
  const ahead = createLookAhead(createPredictor(model))
  const presses = fc.array(fc.record({ landsOn: key, slidesTo: fc.option(key, { freq: 2 }) }))
  fc.assert(
    fc.property(presses, (all) => {
      let text = ''
      for (const { landsOn, slidesTo } of all) {
        ahead.lookAhead(after(text, landsOn), SLOTS)
        text = after(text, slidesTo ?? landsOn)
        expect(ahead.suggest(text, undefined, SLOTS)).toEqual(plain.suggest(text))
      }
    }),
    { seed: 1, numRuns: 20 }
  )
})

test('a row that was foreseen is not worked out again', () => {
  const prepareRow = vi.fn(createPredictor(model).prepareRow)
  const { lookAhead, suggest } = createLookAhead({ prepareRow })
  lookAhead('I wa', SLOTS)
  expect(suggest('I wa', undefined, SLOTS).map(({ label }) => label)).toContain('want')
  expect(prepareRow).toHaveBeenCalledOnce()
})
