import type { Scene } from '@/lib/access/scene'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { DEFAULT_PROFILE } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'
import { DEVICES } from '../bench/rate/speak-layout'
import { createSpeakScreen } from '../bench/rate/speak-screen'
import { METHODS } from './support/methods'
import { expect, test } from './support/test'

const PROFILES = {
  'default settings': METHODS.oneSwitch,
  'Faster typing by pointer': { ...METHODS.blink, fasterTyping: true },
  'Fewer suggestions': { ...METHODS.blink, fasterTyping: true, fewerSuggestions: true },
  'Faster typing by switch': { ...METHODS.oneSwitch, fasterTyping: true },
}
/** The label of each key in the app, and its id in the simulator. */
const WALK = [
  ['w', 'key w'],
  ['123', 'key numbers'],
  ['Accents', 'key accents'],
  ['ñ', 'key ñ'],
  ['k', 'key k'],
]

const scanRows = ({ rows, forecast }: Scene) =>
  rows.map(({ targets }) =>
    targets.map(({ rect, meaning, repeats }) => ({
      rect: [rect.x, rect.y, rect.width, rect.height].map((value) => expect.closeTo(value, 0)),
      meaning,
      repeats: Boolean(repeats),
      chance: expect.closeTo(forecast(meaning ?? '') ?? -1, 6),
    }))
  )

for (const [device, size] of Object.entries(DEVICES)) {
  for (const [name, profile] of Object.entries(PROFILES)) {
    test(`the simulator has the app's rectangles, scan rows and chances: ${device}, ${name}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(size)
      await app.launch({ profile })
      await app.control('the word I').waitFor()
      const predictor = createPredictor(openModel(readModel('en')))
      const simulated = createSpeakScreen(size, { ...DEFAULT_PROFILE, ...profile }, predictor)
      const drawn = () =>
        page.evaluate((size) => {
          const { rows, forecast } = glancewell.accessStore
            .getState()
            .registry.measure(size, 'screen')
          return rows.map(({ targets }) =>
            targets.map(({ rect, meaning, repeats }) => ({
              rect: [rect.x, rect.y, rect.width, rect.height],
              meaning,
              repeats: Boolean(repeats),
              chance: forecast(meaning ?? '') ?? -1,
            }))
          )
        }, size)

      for (const [label, id] of WALK) {
        await app.tap(label)
        simulated.select(id)
        await expect
          .poll(drawn, { message: `after ${label}` })
          .toEqual(scanRows(simulated.shown().scene))
      }
    })
  }
}
