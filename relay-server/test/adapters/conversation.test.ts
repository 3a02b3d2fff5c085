import { COLLECTION } from '@glancewell/core/collection'
import { QUICK_PROMPTS } from '@glancewell/core/contract/assistant'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { REPLIES } from '../../src/adapters/replies'
import { recorded } from './support/exchanges'
import { DRY_RUN, linkHome } from './support/linked-home'
import { done } from './support/recorded-home'

const { en } = REPLIES
const PROCESS = 'conversation/process'
const assistSays = (speech, data = {}) =>
  done({ response: { speech: { plain: { speech } }, data } })

describe('text', () => {
  test.each([
    "Don't raise the bed head",
    'Raise the bed head',
    'Turn off the lights in the kitchen',
    'Can you open the garage door later',
    'Open the garage door',
    'I need water',
  ])('"%s" never reaches Assist', async (text) => {
    const { home, ask } = await linkHome()
    expect(await ask(text)).toEqual({ replyText: en.notUnderstood })
    expect([...home.heard(), ...home.calls()]).toEqual([])
  })

  test.each([
    ['a lamp', 'HassLightSet', ['light.bed_light'], {}],
    ['a lock', 'HassTurnOff', ['lock.front_door'], {}],
    ['a custom intent', 'OpenSesame', ['light.bed_light'], {}],
    ['an automation', '', [], { intent: undefined, source: 'trigger' }],
    ['a question only by a guess', 'HassGetState', ['light.bed_light'], { fuzzy_match: true }],
  ])('that matches %s never reaches Assist', async (_what, intent, targets, rest) => {
    const { home, ask, understand } = await linkHome()
    understand(intent, targets, rest)
    expect(await ask('Is it done?')).toEqual({ replyText: en.notUnderstood })
    expect([...home.heard(), ...home.calls()]).toEqual([])
  })

  test.each([recorded('member: unknown command').response, done({ matches: [] })])(
    'is refused when the dry run fails (%#)',
    async (reply) => {
      const { home, ask } = await linkHome()
      home.answers[DRY_RUN] = () => reply
      expect(await ask('What time is it?')).toEqual({ replyText: en.cannotCheck })
      expect(home.heard()).toEqual([])
    }
  )

  test('that asks a question is answered by Assist, in the language of the dry run', async () => {
    const { home, ask, understand } = await linkHome()
    expect(await ask('Is the garage door open?')).toEqual({ replyText: 'Yes' })
    expect(await ask('What time is it?', { language: 'de' })).toEqual({ replyText: '8:21 PM' })
    expect(home.messages.slice(-2).map(({ language }) => language)).toEqual(['de', 'de'])
    understand('HassNevermind', [])
    expect(await ask('never mind')).toEqual({ replyText: en.done })
  })

  test('that asks about a device hidden from Assist gets no made-up answer', async () => {
    const { ask, understand } = await linkHome()
    understand('HassGetState', [])
    expect(await ask('Is the garage door open?')).toEqual({ replyText: en.cannotSee })
  })
})

describe('the weather', () => {
  afterEach(() => vi.useRealTimers())

  test.each([
    [
      'en',
      'UTC',
      'Now: sunny, 22 degrees. Today: rain, 15 to 22 degrees. Tomorrow: rain, 8 to 19 degrees.',
    ],
    ['de', 'Asia/Tokyo', 'Jetzt: sonnig, 22 Grad. Morgen: Regen, 15 bis 22 Grad.'],
  ])('needs no exposing, and is told in %s by the clock of %s', async (language, zone, text) => {
    vi.setSystemTime('2027-01-07T12:00:00Z')
    const { home, ask } = await linkHome()
    home.answers.get_config = () => done({ time_zone: zone })
    expect(await ask(QUICK_PROMPTS[language].weather, { language })).toEqual({ replyText: text })
  })

  test('is told without a forecast that fails, and says what to do when there is none', async () => {
    const { home, ask } = await linkHome()
    home.answers.call_service = () => recorded('member: unknown command').response
    expect(await ask("What's the weather?")).toEqual({ replyText: 'Now: sunny, 22 degrees.' })
    home.set('weather.demo_weather_south', 'unavailable', { temperature: null })
    expect(await ask(QUICK_PROMPTS.en.weather)).toEqual({ replyText: en.noWeather })
  })
})

describe('the household’s own agent', () => {
  async function homeWithAgents() {
    const linked = await linkHome()
    const { agents } = recorded('member: conversation/agent/list').response.result
    const own = ['first', 'preferred'].map((id) => ({ id, supported_languages: '*' }))
    Object.assign(linked.home.answers, {
      'conversation/agent/list': () => done({ agents: [...agents, ...own] }),
      [PROCESS]: ({ agent_id }) => assistSays(`From ${agent_id}`),
    })
    return linked
  }

  test('hears the fixed prompt, never the user’s words', async () => {
    const { home, ask } = await homeWithAgents()
    expect(await ask('Tell me a joke')).toEqual({ replyText: 'From first' })
    expect(await ask('I need water')).toEqual({ replyText: en.notUnderstood })
    expect(home.heard()).toEqual(['Tell me a joke'])
  })

  test('is the one that the household prefers', async () => {
    const { home, ask } = await homeWithAgents()
    home.answers['assist_pipeline/pipeline/list'] = () =>
      done({ preferred_pipeline: 'p', pipelines: [{ id: 'p', conversation_engine: 'preferred' }] })
    expect(await ask('What is the news?')).toEqual({ replyText: 'From preferred' })
  })

  test.each([
    ['there is none', (home) => delete home.answers['conversation/agent/list']],
    ['it fails', (home) => delete home.answers[PROCESS]],
    ['the home is down', (home) => (home.refresh = 'X-Forwarded-For without trusted proxy')],
  ])('gives way to the relay’s collection when %s', async (_when, arrange) => {
    const { home, ask } = await homeWithAgents()
    arrange(home)
    expect(await ask('Tell me a joke')).toEqual({ replyText: COLLECTION.en.joke.everyone[0] })
  })
})
