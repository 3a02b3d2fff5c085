import { randomNormal } from 'd3-random'
import { centreOf } from '@/lib/access/geometry'
import { SCREEN_DEGREES } from '@/lib/tracking/aim'
import { STAR } from '@/lib/try-out/meter'
import { clamp } from '@/lib/utils/numbers'
import { add, ORIGIN, type Point, rotate, towards } from '@/lib/utils/point'
import { lidsAt } from '../../face/acting'
import { RESTING_FACE } from '../../face/resting-face'
import { type Person, SIZE, type Stage } from './stage'

const FRAME_MS = 33

/** A value that varies by a fifth from one time to the next. */
const varied = (random: () => number) => (usual: number) =>
  usual * Math.max(0.4, randomNormal.source(random)(1, 0.2)())

const away = (length: number, random: () => number) => rotate({ x: length, y: 0 }, 360 * random())

/** Angles are degrees from the resting pose. */
export const head = ({
  range = { x: 30, y: 30 },
  tremor = 0.1,
  pauseMs = 0,
  givesUpMs = Infinity,
  dozesAtStar = Infinity,
  looksAbout = false,
} = {}): Person =>
  function* (stage, random) {
    const about = varied(random)
    const hertz = 3 + 3 * random()
    let angle = ORIGIN

    function* turn(to: Point, ms: number, lids = 0.1) {
      const from = angle
      for (let done = FRAME_MS; done < ms + FRAME_MS; done += FRAME_MS) {
        angle = towards(from, to, Math.min(1, done / ms))
        const shake = rotate({ x: about(tremor), y: 0 }, 0.36 * hertz * performance.now())
        const { x, y } = add(angle, shake)
        stage.show({ ...RESTING_FACE, yaw: x, pitch: -y, ...lidsAt(lids) })
        yield FRAME_MS
      }
    }

    function angleFor({ x, y }: Point) {
      const { pointerGain, horizontalGain, verticalGain } = stage.settings().profile
      const miss = away(0.4 * random(), random)
      const along = (share: number, off: number, gain: number, most: number) =>
        clamp(((share - 0.5) * SCREEN_DEGREES + off) / (pointerGain * gain), -most, most)
      return {
        x: along(x / SIZE.width, miss.x, horizontalGain, range.x),
        y: along(y / SIZE.height, miss.y, verticalGain, range.y),
      }
    }

    while (!stage.tryOut().course) yield* turn(ORIGIN, 100)
    while (looksAbout) {
      yield* turn(away(16 * random(), random), about(500))
      yield* turn(angle, about(900))
    }
    while (stage.starNumber() < dozesAtStar) {
      const [star, since] = [stage.starNumber(), performance.now()]
      yield* turn(angle, about(400))
      if (pauseMs) {
        yield* turn(towards(angle, angleFor(stage.star()), 0.5), about(500))
        yield* turn(angle, about(pauseMs))
      }
      while (stage.starNumber() === star) {
        const tired = performance.now() - since > givesUpMs && !stage.tryOut().outcome
        yield* turn(tired ? ORIGIN : angleFor(stage.star()), about(600))
      }
    }
    for (;;) yield* turn({ x: 2, y: 12 }, 9000, 0.9)
  }

export const presser = ({
  delayMs = 350,
  holdMs = 150,
  twitchMs = 0,
  twice = false,
} = {}): Person =>
  function* (stage, random) {
    const about = varied(random)
    function* press(key: string, ms: number) {
      stage.send({ type: 'key', key, down: true })
      yield about(ms)
      stage.send({ type: 'key', key, down: false })
    }

    for (;;) {
      yield 20
      if (!stage.tryOut().course || stage.tryOut().outcome) continue
      const isLit = stage.lit()?.meaning === STAR
      if (!isLit && stage.settings().profile.switchCount === 1) continue
      yield about(delayMs)
      yield* press(isLit ? 'Enter' : 'Space', holdMs)
      if (!isLit || !(twitchMs || twice) || random() > 0.7) continue
      yield about(320)
      yield* press('Enter', twitchMs || holdMs)
    }
  }

function* stroke(stage: Stage, from: Point, to: Point, ms: number) {
  stage.send({ type: 'finger', finger: 0, phase: 'down', point: from })
  yield ms
  for (const phase of ['move', 'up'] as const)
    stage.send({ type: 'finger', finger: 0, phase, point: to })
}

export const tapper = ({
  holdMs = 110,
  brushes = 0,
  echoes = 0,
  misses = 0,
  landsOff = 0,
  liftsOff = 0,
} = {}): Person =>
  function* (stage, random) {
    const about = varied(random)
    for (;;) {
      yield 100
      if (!stage.tryOut().course || stage.tryOut().outcome) continue
      yield about(700)
      const aim = add(stage.star(), away(14 * random(), random))
      const off = (length: number) => add(aim, away(about(length), random))
      if (random() < brushes) {
        const elsewhere = off(130)
        yield* stroke(stage, elsewhere, elsewhere, about(70))
        yield about(200)
      }
      for (let miss = 0; miss < misses; miss++) {
        const beside = off(65)
        yield* stroke(stage, beside, beside, about(holdMs))
        yield about(700)
      }
      yield* stroke(stage, off(landsOff), off(liftsOff), about(holdMs))
      if (random() >= echoes) continue
      yield about(300)
      yield* stroke(stage, aim, aim, about(holdMs))
    }
  }

export const swiper = ({ length = 110, tapSlip = 3 } = {}): Person =>
  function* (stage, random) {
    const about = varied(random)
    const from = { x: 190, y: 450 }
    for (;;) {
      yield about(500)
      const lit = stage.lit()
      if (!lit || !stage.tryOut().course || stage.tryOut().outcome) continue
      const [here, star] = [centreOf(lit.rect), stage.star()]
      const [right, down] = [Math.sign(star.x - here.x), Math.sign(star.y - here.y)]
      const by =
        lit.meaning === STAR
          ? away(about(tapSlip), random)
          : { x: down ? 0 : right * about(length), y: down * about(length) }
      yield* stroke(stage, from, add(from, by), about(250))
    }
  }

export const nobody: Person = function* () {
  for (;;) yield 500
}
