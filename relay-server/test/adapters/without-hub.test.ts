import { languageSchema, QUICK_PROMPTS } from '@glancewell/core/contract/assistant'
import { describe, expect, test } from 'vitest'
import { REPLIES } from '../../src/adapters/replies'
import { contextOf, createTestAssistant } from './support/linked-home'
import { listen } from './support/recorded-home'

const household = { id: 'no-home', credentials: '' }

function askerOf(options?) {
  const assistant = createTestAssistant(options)
  return async (text, language = 'en') =>
    (await assistant.ask(household, text, contextOf({ language }))).replyText
}

describe.each(languageSchema.options)('in %s', (language) => {
  const prompts = QUICK_PROMPTS[language]

  test.each(Object.entries({ story: 34, fact: 100, joke: 75 }))(
    'no %s comes twice in %i turns',
    async (topic, turns) => {
      const ask = askerOf()
      const told = Array.from({ length: turns }, () => ask(prompts[topic], language))
      expect(new Set(await Promise.all(told)).size).toBe(turns)
    }
  )

  test('whatever is not set up says what to do', async () => {
    const ask = askerOf()
    expect(await ask(prompts.weather, language)).toBe(REPLIES[language].noHomeForWeather)
    expect(await ask(prompts.news, language)).toBe(REPLIES[language].noNewsFeed)
    expect(await ask('Turn on the light', language)).toBe(REPLIES[language].noHome)
  })
})

describe('headlines', () => {
  const rss = (...titles) =>
    `<rss version="2.0"><channel><title>Paper</title>${titles.map((title) => `<item><title>${title}</title></item>`).join('')}</channel></rss>`

  async function serve(...bodies) {
    const { origin } = await listen((_request, response) => response.end(bodies.shift()))
    return { feeds: { en: origin } }
  }

  test.each([
    ['RSS', rss('Fish &amp; chips\n cost less', '', '<![CDATA[<b>Rain</b> soon&#63;]]>')],
    [
      'Atom',
      '<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>Fish &amp; chips cost less</title></entry><entry><title>Rain soon?</title></entry></feed>',
    ],
  ])('are read from %s as sentences', async (_format, body) => {
    const ask = askerOf(await serve(body))
    expect(await ask(QUICK_PROMPTS.en.news)).toBe(
      'Here are the headlines. Fish & chips cost less. Rain soon?'
    )
  })

  test('are the first four, fetched once, and a failure is not kept', async () => {
    const ask = askerOf(await serve('<h1>Down</h1>', rss('A', 'B', 'C', 'D', 'E'), rss('Later')))
    expect(await ask(QUICK_PROMPTS.en.news)).toBe(REPLIES.en.newsUnavailable)
    expect(await ask(QUICK_PROMPTS.en.news)).toBe('Here are the headlines. A. B. C. D.')
    expect(await ask(QUICK_PROMPTS.es.news, 'es')).toBe('Estos son los titulares. A. B. C. D.')
  })

  test('come from no unlisted private address', async () => {
    const ask = askerOf({ ...(await serve(rss('A'))), allowed: [] })
    expect(await ask(QUICK_PROMPTS.en.news)).toBe(REPLIES.en.newsUnavailable)
  })
})
