import { BED_START_LIMIT_MS, BED_STEP_MS } from '@glancewell/core/bed-rules'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { bedStore } from '@/lib/stores/bed'
import { linkStore } from '@/lib/stores/link'
import { createTestDevice } from '@/test/support/test-app'
import { SIGN_IN } from '../../../relay-server/test/adapters/support/linked-home'
import { startRecordedHome } from '../../../relay-server/test/adapters/support/recorded-home'
import { addSimulatedBed } from '../../../relay-server/test/adapters/support/simulated-bed'
import { startVirtualTime } from '../../../relay-server/test/support/virtual-time'
import { layBadLine, STALLS_MS } from './bad-line'
import { startRelayCluster } from './relay-cluster'

const ROUNDS = process.env.RUNS ? 25 : 6
const KINDS = ['position', 'timed', 'assumed']
/** The script's longest run, with time to spare. */
const SETTLE_MS = 14_000
const RUNS = Array.from({ length: Number(process.env.RUNS ?? KINDS.length) }, (_, index) => {
  const seed = Number(process.env.SEED ?? 0) + index
  return { seed, kind: KINDS[seed % KINDS.length], lagMs: seed % 2 ? 2000 : 0 }
})

function createDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 5003 })
  let used = 0
  const roll = () => rolls[used++ % rolls.length] / 10_000
  return { chance: (odds) => roll() < odds, pick: (list) => list[Math.floor(roll() * list.length)] }
}

async function startInBed(dice, bedOptions) {
  const pass = startVirtualTime()
  const home = await startRecordedHome()
  const bed = addSimulatedBed(home, bedOptions)
  const relay = await startRelayCluster()
  const line = layBadLine(relay.instances, dice)
  const device = await createTestDevice({ relayAddress: line.address })
  const app = await device.launch()

  const link = linkStore(app).getState
  await link().loaded
  void link().begin()
  while (!link().offer) await pass(0)
  const { provider, linking } = relay.instances[0].services
  const { pending } = await provider.beginSignIn({ ...SIGN_IN, address: home.origin })
  await linking.complete(link().offer.code, await provider.finishSignIn(pending, '<CODE_1>'))
  while (link().status !== 'linked') await pass(500)
  return { pass, bed, relay, line, store: bedStore(app).getState }
}

test.each(RUNS)(
  'no bed moves late, twice, after Stop or beyond one step (seed $seed, $kind, starts in $lagMs ms)',
  async ({ seed, ...bedOptions }) => {
    const dice = createDice(seed)
    const { chance, pick } = dice
    const { pass, bed, relay, line, store } = await startInBed(dice, bedOptions)
    const steps = []
    const stops = []

    function selectStep(up) {
      const step = { up, at: performance.now(), stoppedAt: Infinity }
      steps.push(step)
      void store()
        .step(bed.endpointId, up ? 'raise_head' : 'lower_head')
        .then((outcome) => (step.outcome = outcome))
    }

    function selectStop() {
      const earlier = [...steps]
      const stop = {}
      stops.push(stop)
      void store()
        .stop(bed.endpointId)
        .then((outcome) => {
          Object.assign(stop, { outcome, still: bed.isStill() })
          for (const step of earlier) step.stoppedAt = Math.min(step.stoppedAt, performance.now())
        })
    }

    // Each fault comes alone first, where no other Stop or selection can hide what it does.
    line.stepStallMs = BED_START_LIMIT_MS + 100
    selectStep(true)
    await pass(4000)

    line.stepStallMs = 1900
    selectStep(true)
    await pass(400)
    selectStop()
    await pass(3000)
    expect(bed.runs).toEqual([])

    line.stepStallMs = 0
    selectStep(false)
    await pass(400)
    await Promise.all([0, 1].map(relay.killAndRestart))
    await pass(SETTLE_MS)
    expect(bed.runs.map(({ ranMs }) => ranMs <= BED_STEP_MS)).toEqual([true])

    for (let round = 0; round < ROUNDS; round++) {
      line.faultRate = pick([0, 0, 0.2, 0.5])
      line.stepStallMs = chance(0.35) ? pick(STALLS_MS) : 0
      selectStep(round % 2 === 0)
      await pass(pick([0, 100, 400, 1000]))
      if (chance(0.2)) await relay.killAndRestart(pick([0, 1]))
      if (chance(0.15)) relay.loseDatabase(pick([500, 2000, 6000]))
      if (chance(0.1)) vi.setSystemTime(Date.now() - 3_600_000)
      if (chance(0.2)) selectStep(round % 2 === 0)
      await pass(pick([0, 100, 400, 1500]))
      if (chance(0.5)) selectStop()
      await pass(pick([500, 4000, 9000]))
    }
    line.faultRate = 0
    line.clear()
    await pass(SETTLE_MS)

    // Each run of the motor needs a selection of its own, of which the user was not told "no".
    const unused = steps.filter(({ outcome }) => outcome === null || outcome === 'bedMayHaveMoved')
    for (const run of bed.runs) {
      const cause = unused.findIndex(
        ({ up, at, stoppedAt }) =>
          up === run.up &&
          at <= run.orderedAt &&
          run.orderedAt <= at + BED_START_LIMIT_MS &&
          run.startedAt + run.ranMs <= stoppedAt
      )
      expect(cause, `No selection allows ${JSON.stringify(run)}`).not.toBe(-1)
      unused.splice(cause, 1)
      expect(run.ranMs).toBeLessThanOrEqual(BED_STEP_MS)
    }
    expect(stops).toEqual(stops.map(() => ({ outcome: null, still: true })))
    expect(steps.filter(({ outcome }) => outcome === undefined)).toEqual([])
    expect(bed.runs.length).toBeGreaterThan(0)
  },
  120_000
)
