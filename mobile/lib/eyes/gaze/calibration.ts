import { z } from 'zod'
import { clamp } from '@/lib/utils/numbers'
import { type Point, rotate } from '@/lib/utils/point'
import type { Reading } from './reading'

const GAIN = { least: 0.1, most: 1.4 }
const LEAK = { least: -1.2, most: 0.8 }

const axisSchema = z.object({
  gain: z.number().min(GAIN.least).max(GAIN.most),
  leak: z.number().min(LEAK.least).max(LEAK.most),
  bias: z.number(),
})

/** All that is ever kept of someone's eyes. */
export const learnedSchema = z.object({ x: axisSchema, y: axisSchema })

export type Learned = z.infer<typeof learnedSchema>

/**
 * A Kalman filter's belief about gain, leak and bias, in that order, where
 * reported angle = gain × true angle + leak × head angle + bias.
 */
type Axis = { mean: number[]; covariance: number[][] }

export type Calibration = { x: Axis; y: Axis }

/** The eyes gave this reading while they were at `gaze`, give or take `spread` degrees. */
export type Lesson = { reading: Reading; gaze: Point; spread: number }

const UNKNOWN: Learned = {
  x: { gain: 0.5, leak: -0.2, bias: 0 },
  y: { gain: 0.38, leak: -0.15, bias: 0 },
}
const DEVIATION = { gain: 0.22, rememberedGain: 0.1, leak: 0.3, bias: 6, lostBias: 30 }
/** Where the camera sees little of the eyes' turn, it also leaks more of the head's. */
const LEAK_PER_GAIN = 0.7
const DRIFT_IN_TEN_MINUTES = [0.02, 0.02, 1.5]
/** In deviations. A lesson further out than this counts for less. */
const OUTLIER = 2.5

export function startCalibration(remembered?: Learned | null): Calibration {
  const gain = (remembered ? DEVIATION.rememberedGain : DEVIATION.gain) ** 2
  const shared = LEAK_PER_GAIN * gain
  return onEachAxis((axis) => {
    const start = (remembered ?? UNKNOWN)[axis]
    return {
      mean: [start.gain, start.leak, start.bias],
      covariance: [
        [gain, shared, 0],
        [shared, DEVIATION.leak ** 2 + LEAK_PER_GAIN * shared, 0],
        [0, 0, DEVIATION.bias ** 2],
      ],
    }
  })
}

export function gazeOf(calibration: Calibration, { eye, head, toMiddle, roll }: Reading): Point {
  const turn = onEachAxis((axis) => {
    const [gain, leak, bias] = calibration[axis].mean
    return (eye[axis] - leak * head[axis] - bias) / gain - toMiddle[axis]
  })
  return rotate(turn, roll)
}

export function learn(calibration: Calibration, { reading, gaze, spread }: Lesson): Calibration {
  const turn = rotate(gaze, -reading.roll)
  return onEachAxis((axis) => {
    const { mean, covariance } = calibration[axis]
    const terms = [reading.toMiddle[axis] + turn[axis], reading.head[axis], 1]
    const surprise = reading.eye[axis] - dot(terms, mean)
    const pull = covariance.map((row) => dot(row, terms))
    const expected = dot(terms, pull) + (mean[0] * spread) ** 2
    const variance = Math.max(expected, (surprise / OUTLIER) ** 2)
    const [gain, leak, bias] = mean.map((value, at) => value + (pull[at] * surprise) / variance)
    return {
      mean: [clamp(gain, GAIN.least, GAIN.most), clamp(leak, LEAK.least, LEAK.most), bias],
      covariance: covariance.map((row, i) =>
        row.map((value, j) => value - (pull[i] * pull[j]) / variance)
      ),
    }
  })
}

/** Grows less sure with time, which is how it follows drift. */
export function aged(calibration: Calibration, ms: number) {
  const tens = Math.min(ms / 600_000, 10)
  return loosened(
    calibration,
    DRIFT_IN_TEN_MINUTES.map((drift) => drift ** 2 * tens)
  )
}

export function withBiasInDoubt(calibration: Calibration) {
  return loosened(calibration, [0, 0, DEVIATION.lostBias ** 2])
}

/** How far off the gain may be, as a share of itself: about a half at first, and soon a tenth. */
export function doubtAboutGain({ x, y }: Calibration) {
  const doubts = [x, y].map(({ mean, covariance }) => Math.sqrt(covariance[0][0]) / mean[0])
  return Math.min(0.5, Math.max(...doubts))
}

export function learnedIn(calibration: Calibration): Learned {
  return onEachAxis((axis) => {
    const [gain, leak, bias] = calibration[axis].mean
    return { gain, leak, bias }
  })
}

function loosened(calibration: Calibration, variances: number[]): Calibration {
  return onEachAxis((axis) => ({
    mean: calibration[axis].mean,
    covariance: calibration[axis].covariance.map((row, i) =>
      row.map((value, j) => (i === j ? value + variances[i] : value))
    ),
  }))
}

function onEachAxis<Value>(work: (axis: 'x' | 'y') => Value) {
  return { x: work('x'), y: work('y') }
}

function dot(a: number[], b: number[]) {
  return a.reduce((sum, value, at) => sum + value * b[at], 0)
}
