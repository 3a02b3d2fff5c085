import { QUICK_PROMPTS } from '@glancewell/core/contract/assistant'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { COLLECTION } from '../../src/adapters/collection'
import { REPLIES } from '../../src/adapters/replies'
import { recorded } from './support/exchanges'
import { DRY_RUN, linkHome } from './support/linked-home'
import { done } from './support/recorded-home'

const { en } = REPLIES
const PROCESS = 'conversation/process'
const slot = (name, value) => ({ details: { [name]: { value } } })
const assistSays = (speech, data = {}) =>
  done({ response: { speech: { plain: { speech } }, data } })

describe('text', () => {
  test.each([
    ["Don't raise the bed head", en.notUnderstood],
    ['Do not open the garage door', en.notUnderstood],
    ["Don't turn off the kitchen lights", en.notUnderstood],
    ['Can you open the garage door later', en.notUnderstood],
    ['I need water', en.notUnderstood],
    ['Open the garage door', en.notAllowed],
  ])('"%s" never reaches Assist', async (text, replyText) => {
    const { home, ask } = await linkHome()
    expect(await ask(text)).toEqual({ replyText })
    expect([...home.heard(), ...home.calls()]).toEqual([])
  })

  test.each([
    ['a lock', 'HassTurnOff', ['lock.front_door'], {}, en.notAllowed],
    [
      'a lamp and a door',
      'HassTurnOn',
      ['light.bed_light', 'cover.garage_door'],
      {},
      en.notAllowed,
    ],
    ['a script', 'HassTurnOn', ['script.leave_home'], {}, en.notAllowed],
    ['a custom intent', 'OpenSesame', ['light.bed_light'], {}, en.notAllowed],
    ['an automation', '', [], { intent: undefined, source: 'trigger' }, en.notAllowed],
    ['a guess', 'HassTurnOn', ['light.bed_light'], { fuzzy_match: true }, en.notUnderstood],
    ['no known target', 'HassTurnOn', [], slot('area', 'Hall'), en.whichDevice],
    ['a shared name', 'HassMediaPause', [], slot('name', 'Walkman'), en.whichDevice],
    ['an unexposed lock', 'HassTurnOff', [], slot('name', 'Front Door'), en.notAllowed],
  ])('that matches %s never reaches Assist', async (_what, intent, targets, rest, replyText) => {
    const { home, ask, understand } = await linkHome()
    understand(intent, targets, rest)
    expect(await ask('Do it')).toEqual({ replyText })
    expect(home.heard()).toEqual([])
  })

  test.each([
    ['Spiele Jazz auf Walkman', 'HassMediaSearchAndPlay', 'Jazz', true],
    ['Spiele keine Musik auf Walkman', 'HassMediaSearchAndPlay', 'keine Musik', false],
    ['Play nothing on the Walkman', 'HassMediaSearchAndPlay', 'nothing', false],
    ['Walkman noch lauter', 'HassSetVolumeRelative', '', true],
    ['Walkman noch an', 'HassTurnOn', '', false],
    ['Walkman gerade aus', 'HassTurnOff', '', false],
  ])('"%s", matched as %s "%s", reaches Assist: %s', async (text, intent, query, reaches) => {
    const { home, ask, understand } = await linkHome()
    understand(intent, ['media_player.walkman'], slot('search_query', query))
    home.answers[PROCESS] = () => assistSays('Done')
    expect(await ask(text)).toEqual({ replyText: reaches ? 'Done' : en.notUnderstood })
    expect(home.heard()).toEqual(reaches ? [text] : [])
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

  test.each([
    ['en', 'AC off?', 'switch.ac'],
    ['en', 'bed down?', 'cover.bed_head'],
    ['es', '¿Baja la cama', 'cover.bed_head'],
    ['de', 'Bed Head zu?', 'cover.bed_head'],
  ])('that may only ask changes nothing: %s "%s"', async (language, text, target) => {
    const { home, ask, understand } = await linkHome()
    understand('HassTurnOff', [target])
    expect(await ask(text, { language })).toEqual({ replyText: REPLIES[language].onlyAsked })
    expect([...home.heard(), ...home.calls()]).toEqual([])
  })

  test.each([
    ['Can you turn off the AC?', 'Turned off'],
    ['¿Puedes apagar AC?', 'Turned off'],
    ['Peux-tu éteindre AC ?', 'Turned off'],
    ['Kannst du AC ausschalten?', 'Turned off'],
    ['stop?', en.stop],
  ])('"%s" is carried out despite its question mark', async (text, replyText) => {
    const { home, ask, understand } = await linkHome()
    understand('HassTurnOff', ['switch.ac'])
    home.answers[PROCESS] = () => assistSays('Turned off')
    home.answers.call_service = () => done()
    expect(await ask(text)).toEqual({ replyText })
  })

  test.each([
    ['paused', en.done],
    ['playing', 'Sorry'],
  ])('that Assist cannot apply to a %s player gets "%s"', async (state, replyText) => {
    const { home, ask, understand } = await linkHome()
    understand('HassMediaPause', ['media_player.walkman'])
    home.set('media_player.walkman', state)
    home.answers[PROCESS] = () => assistSays('Sorry', { code: 'no_valid_targets' })
    expect(await ask('Pause the walkman')).toEqual({ replyText })
  })

  test('that commands is answered only once the state has changed', async () => {
    const { home, ask, list } = await linkHome()
    const text = 'Turn off the lights in the kitchen'
    await list()
    await expect(ask(text, { age: 6000 })).rejects.toThrow('device_no_response')
    home.answers[PROCESS] = () => {
      setTimeout(() => home.set('light.kitchen_lights', 'off'), 50)
      return done(recorded(text).response.body)
    }
    expect(await ask(text)).toEqual({ replyText: 'Turned off the lights' })
  })

  test('may dim a room that has a bed in it', async () => {
    const { home, ask, understand } = await linkHome()
    const details = { brightness: { value: 50 } }
    understand('HassLightSet', ['cover.bed_head', 'light.bed_light'], { details })
    home.set('light.bed_light', 'on', { brightness: 128 })
    expect(await ask('Set the bed light to 50%')).toEqual({ replyText: 'Brightness set' })
  })

  test('may dim a room whose hidden bulb belongs to an allowed group', async () => {
    const { home, ask, understand } = await linkHome()
    const text = 'Set the bed light to 50%'
    home.add('light.bulb', 'on', {}, { hidden_by: 'integration' })
    understand('HassLightSet', ['light.bulb', 'light.bed_light'])
    expect(await ask(text)).toEqual({ replyText: en.notAllowed })
    home.add('light.spots', 'on', { entity_id: ['light.bulb', 'cover.garage_door'] })
    expect(await ask(text)).toEqual({ replyText: 'Brightness set' })
    understand('HassTurnOn', ['light.bed_light', 'cover.garage_door'])
    expect(await ask(text)).toEqual({ replyText: en.notAllowed })
  })

  test.each([
    ['offline', 'device_unavailable'],
    ['broken', 'device_refused'],
  ])('to the %s lamp fails', async (lamp, code) => {
    const { ask, understand } = await linkHome()
    understand('HassTurnOn', [`light.${lamp}_lamp`])
    await expect(ask(`Turn on the ${lamp} lamp`)).rejects.toThrow(code)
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
    expect(await ask('weather')).toEqual({ replyText: en.noWeather })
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
    expect(await ask('another joke please')).toEqual({ replyText: 'From first' })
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
    expect(await ask('Tell me a joke')).toEqual({ replyText: COLLECTION.en.joke[0] })
  })
})
