import { z } from 'zod'

const acrossAndUp = z.tuple([z.number(), z.number()])

/**
 * How a camera errs for one person's eyes, in degrees. On each axis it reports
 * gain × the true angle + headLeak × the head's angle + bias, with scatter and drift on top.
 */
export const personSchema = z.object({
  name: z.string(),
  gain: acrossAndUp,
  headLeak: acrossAndUp,
  bias: acrossAndUp,
  scatter: z.number().nonnegative(),
  drift: z.number().nonnegative(),
})

export type Person = z.infer<typeof personSchema>

export const PEOPLE: Person[] = [
  { name: 'good', gain: [0.85, 0.65], headLeak: [0, 0], bias: [0.5, 2], scatter: 1.5, drift: 0.5 },
  {
    name: 'typical',
    gain: [0.66, 0.42],
    headLeak: [0.03, -0.04],
    bias: [-0.8, -2],
    scatter: 2.6,
    drift: 1,
  },
  {
    name: 'poor',
    gain: [0.3, 0.28],
    headLeak: [-0.7, -0.37],
    bias: [-4.5, -1.8],
    scatter: 3.8,
    drift: 1.5,
  },
]

export const EXACT: Person = {
  name: 'exact',
  gain: [1, 1],
  headLeak: [0, 0],
  bias: [0, 0],
  scatter: 0,
  drift: 0,
}

/** Weak gain and no other error, for working the app with a mouse. */
export const STEADY: Person = { ...EXACT, name: 'steady', gain: [0.5, 0.4] }

export const UNREADABLE: Person = { ...EXACT, name: 'unreadable', gain: [0, 0] }
