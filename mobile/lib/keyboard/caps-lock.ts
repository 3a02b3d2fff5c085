import { sharedStart } from '@/lib/message/spans'
import type { Suggestion } from '@/lib/prediction/suggestion'

/** A suggestion as caps lock would type it. What it leaves of the text `before` keeps its case. */
export function inCapitals(suggestion: Suggestion, before: string): Suggestion {
  const { label, before: written } = suggestion
  const shared = sharedStart(before, written)
  // A shortened label is not found in the text, but its first word is.
  const labelAt = written.lastIndexOf(label.split(' ')[0], shared + 1)
  const from = labelAt < 0 ? shared : Math.min(labelAt, shared)
  return {
    ...suggestion,
    label: label.toUpperCase(),
    before: written.slice(0, from) + written.slice(from).toUpperCase(),
  }
}
