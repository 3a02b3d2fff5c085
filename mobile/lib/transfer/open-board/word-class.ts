import { colord } from 'colord'
import type { WordClass } from '@/lib/symbols/tile'

/** Where each colour of the Fitzgerald key ends on the colour wheel. */
const HUES: [upTo: number, WordClass][] = [
  [12, 'urgent'],
  [42, 'thing'],
  [70, 'person'],
  [170, 'action'],
  [250, 'describing'],
  [295, 'question'],
  [352, 'social'],
]
const LEAST_TINT = 5

/** The format has no word class, but most boards are coloured by the same key as ours. */
export function wordClassOf(colour: string | null | undefined): WordClass {
  const { h, s, a } = colord(colour?.trim() ?? '').toHsv()
  if (s * a < LEAST_TINT) return 'little'
  return HUES.find(([upTo]) => h < upTo)?.[1] ?? 'urgent'
}
