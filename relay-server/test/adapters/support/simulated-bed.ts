import { BED_STEP_MS, BED_STEP_PERCENT } from '@glancewell/core/bed-rules'
import { STEP_SCRIPT } from '../../../src/adapters/home-assistant/step-script'
import { done } from './recorded-home'

const MOTOR = 'cover.back'
const MS_A_PERCENT = BED_STEP_MS / BED_STEP_PERCENT
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms))
/** It agrees with no other clock. */
const homeSeconds = () => 1234 + performance.now() / 1000

const KINDS = {
  position: { supported_features: 15, current_position: 50 },
  timed: { supported_features: 11 },
  assumed: { supported_features: 11, assumed_state: true, current_position: 0 },
}

/**
 * Adds a bed with one motor to a recorded home. The motor starts `lagMs` after its order, and a stop
 * that comes before then is lost. The script is a translation of bed-step.yaml.
 */
export function addSimulatedBed(home, { kind = 'timed', lagMs = 0, script = true } = {}) {
  const runs = []
  const waitingForReport = []
  let position = 50
  let running

  async function start(up, lastsMs = 100 * MS_A_PERCENT) {
    const run = { up, orderedAt: performance.now() }
    runs.push(run)
    if (lagMs) await sleep(lagMs)
    stop()
    running = Object.assign(run, { startedAt: performance.now() })
    setTimeout(() => running === run && stop(), lastsMs)
    if (kind === 'assumed') {
      return home.set(MOTOR, up ? 'open' : 'closed', { current_position: up ? 100 : 0 })
    }
    home.set(MOTOR, up ? 'opening' : 'closing')
    waitingForReport.splice(0).forEach((tell) => tell(true))
  }

  function stop() {
    if (!running) return
    running.ranMs = performance.now() - running.startedAt
    position += Math.round(running.ranMs / MS_A_PERCENT) * (running.up ? 1 : -1)
    running = undefined
    if (kind === 'timed') home.set(MOTOR, 'open')
    if (kind === 'position') home.set(MOTOR, 'open', { current_position: position })
  }

  async function runThenStop() {
    const report = new Promise((tell) => waitingForReport.push(tell))
    const seen =
      (running && kind !== 'assumed') || (await Promise.race([report, sleep(BED_STEP_MS)]))
    if (seen) await sleep(BED_STEP_MS)
    stop()
    return seen
  }

  const isScriptOn = () => home.states.get(STEP_SCRIPT).state === 'on'

  async function runScript({ motor, up, start_by }) {
    if (isScriptOn() || motor !== MOTOR || homeSeconds() > start_by) return
    home.set(STEP_SCRIPT, 'on')
    void start(up)
    for (let tries = kind === 'assumed' ? 4 : 8; tries > 0; tries--) if (await runThenStop()) break
    home.set(STEP_SCRIPT, 'off')
  }

  home.appliances.push({ id: 'okin', name: 'OKIN-4471' })
  const entry = { device_id: 'okin', platform: 'adjustable_bed', original_name: 'Back' }
  home.add(MOTOR, 'open', { friendly_name: 'OKIN-4471 Back', ...KINDS[kind] }, entry)
  const addScript = () => home.add(STEP_SCRIPT, 'off', {}, { platform: 'script' })
  if (script) addScript()
  Object.assign(home.answers, {
    'cover.open_cover': () => done(void start(true)),
    'cover.close_cover': () => done(void start(false)),
    'cover.stop_cover': () => done(stop()),
    'cover.set_cover_position': ({ service_data: { position: target } }) =>
      done(void start(target > position, Math.abs(target - position) * MS_A_PERCENT)),
    'script.turn_on': ({ service_data }) => done(void runScript(service_data.variables)),
    [STEP_SCRIPT]: () => done({ response: isScriptOn() ? {} : { now: homeSeconds() } }),
  })

  return {
    endpointId: 'bed.okin',
    runs,
    addScript,
    /** No motor is running, and none has an order that it has yet to carry out. */
    isStill: () => runs.every(({ ranMs }) => ranMs !== undefined),
  }
}
