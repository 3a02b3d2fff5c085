import { readFileSync } from 'node:fs'
import { BED_STEP_MS } from '@glancewell/core/bed-rules'
import { describe, expect, test } from 'vitest'
import { STEP_SCRIPT } from '../../src/adapters/home-assistant/step-script'
import { startVirtualTime, TICK_MS } from '../support/virtual-time'
import { recorded } from './support/exchanges'
import { linkHome } from './support/linked-home'
import { done } from './support/recorded-home'
import { addSimulatedBed } from './support/simulated-bed'

async function inBed(options = {}) {
  const pass = startVirtualTime()
  const linked = await linkHome()
  const bed = addSimulatedBed(linked.home, options)
  await linked.list()
  /** Gives the bed's state, or the code of the refusal. */
  const begin = (action) =>
    linked.command(bed.endpointId, action).then(
      ({ state }) => state,
      ({ code }) => code
    )
  async function finish(action) {
    let outcome
    void begin(action).then((given) => (outcome = given))
    while (!outcome) await pass(TICK_MS)
    return outcome
  }
  const runTimes = () => bed.runs.map(({ ranMs }) => ranMs)
  return { ...linked, bed, pass, begin, finish, runTimes }
}

describe('a motor that only runs and stops', () => {
  test('is never started until the home has the script, and the bed says so', async () => {
    const { bed, finish, named, pass } = await inBed({ script: false })
    expect((await named('OKIN-4471')).state.needsScript).toEqual(['head'])
    expect(await finish('raise_head')).toBe('bed_needs_script')
    expect(await finish('stop')).toMatchObject({ moving: false })
    expect(bed.runs).toEqual([])

    bed.addScript()
    expect(await finish('raise_head')).toEqual({ available: true, moving: true })
    await pass(BED_STEP_MS)
  })

  test('is not started if it cannot be stopped', async () => {
    const { home, bed, finish } = await inBed()
    home.set('cover.back', 'open', { supported_features: 3 })
    expect(await finish('raise_head')).toBe('unsupported_command')
    expect(bed.runs).toEqual([])
  })

  test.each([0, 2000])('runs one step with the relay gone (it starts in %i ms)', async (lagMs) => {
    const { home, begin, pass, runTimes } = await inBed({ lagMs })
    void begin('raise_head')
    await pass(TICK_MS)
    home.refresh = 'refresh after revoke'
    home.sockets.forEach((socket) => socket.terminate())
    await pass(15_000)
    expect(runTimes()).toEqual([BED_STEP_MS])
  })

  test('takes step after step each way, though its state is only assumed', async () => {
    const { bed, finish, runTimes } = await inBed({ kind: 'assumed' })
    for (const action of ['raise_head', 'raise_head', 'lower_head', 'lower_head']) {
      expect(await finish(action)).toEqual({ available: true, moving: false })
    }
    expect(bed.runs.map(({ up }) => up)).toEqual([true, true, false, false])
    expect(runTimes()).toEqual(Array(4).fill(BED_STEP_MS))
  })

  test('is stopped by the relay if the script is cut off in mid-step', async () => {
    const { home, bed, finish, pass } = await inBed()
    home.answers['script.turn_on'] = () => {
      home.set(STEP_SCRIPT, 'on')
      return home.answers['cover.open_cover']()
    }
    await finish('raise_head')
    home.set(STEP_SCRIPT, 'off')
    await pass(TICK_MS)
    expect(bed.isStill()).toBe(true)
  })

  test.each(['close', 'revoke'])('is stopped in mid-step by %s', async (ending) => {
    const { assistant, household, finish, pass, runTimes } = await inBed()
    await finish('raise_head')
    await Promise.all([assistant[ending](household), pass(3000)])
    expect(runTimes()[0]).toBeLessThan(500)
  })

  test('is timed by a script whose name and step are the ones that the relay expects', () => {
    const file = new URL('../../src/pages/assets/bed-step.yaml', import.meta.url)
    const script = readFileSync(file, 'utf8')
    const [, alias] = /^alias: (.*)/.exec(script)
    expect(`script.${alias.toLowerCase().replaceAll(' ', '_')}`).toBe(STEP_SCRIPT)
    expect(script).toContain(`delay: '{{ ${BED_STEP_MS / 1000} if`)
  })
})

describe.each(['position', 'timed', 'assumed'])('a motor of the %s kind', (kind) => {
  test('that starts after its Stop is stopped again, before the Stop is confirmed', async () => {
    const { bed, begin, finish, pass, runTimes } = await inBed({ kind, lagMs: 2000 })
    void begin('raise_head')
    await pass(300)
    expect(await finish('stop')).toMatchObject({ moving: false })
    expect(bed.isStill()).toBe(true)
    expect(runTimes()[0]).toBeLessThanOrEqual(kind === 'assumed' ? 500 : TICK_MS)
  })

  test('does not run when its order was held up on the way to the home', async () => {
    const { home, command, bed, pass, runTimes } = await inBed({ kind })
    const lines = [...home.sockets]
    async function stands() {
      lines.forEach((line) => line.pause())
      return true
    }
    const permit = { startBy: performance.now() + 3000, stands }
    const step = command(bed.endpointId, 'raise_head', null, { permit })
    await Promise.all([expect(step).rejects.toThrow('device_no_response'), pass(20_000)])
    lines.forEach((line) => line.resume())
    await pass(3000)
    expect(home.messages.at(-2)).toMatchObject({ service: 'stop_cover' })
    expect(runTimes()).toEqual(kind === 'position' ? [0] : [])
  })
})

test.each([
  ['refuses', () => recorded('ws light.turn_on light.broken_lamp {}').response],
  ['ignores', () => done()],
])('a motor that %s a stop is told again', async (_how, firstAnswer) => {
  const { home, finish, runTimes } = await inBed({ kind: 'position' })
  const answers = [firstAnswer, home.answers['cover.stop_cover']]
  home.answers['cover.stop_cover'] = () => answers.shift()()
  await finish('raise_head')
  expect(await finish('stop')).toMatchObject({ moving: false })
  expect(runTimes()[0]).toBeLessThan(1000)
})
