import type { BedStepAction } from './contract/home'

export type BedEnd = 'head' | 'feet'

export const BED_ENDS: BedEnd[] = ['head', 'feet']

export const BED_STEPS: Record<BedStepAction, { end: BedEnd; up: boolean }> = {
  raise_head: { end: 'head', up: true },
  lower_head: { end: 'head', up: false },
  raise_feet: { end: 'feet', up: true },
  lower_feet: { end: 'feet', up: false },
}

/** One step, as a share of the bed's travel. */
export const BED_STEP_PERCENT = 10

/** One step of a bed that cannot be sent to a position. The script in the home times it. */
export const BED_STEP_MS = 1500

/** A step must begin this soon after its selection, while the user is still watching for it. */
export const BED_START_LIMIT_MS = 3000

/** The app drops a step that is not ready to leave this soon after its selection. */
export const BED_SEND_LIMIT_MS = 2000
