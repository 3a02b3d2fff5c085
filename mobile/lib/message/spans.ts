import { z } from 'zod'

/** A stretch of a message that one selection wrote: a tile, a phrase or a suggestion. */
export const spanSchema = z.object({
  start: z.int(),
  end: z.int(),
  tileId: z.string().optional(),
  /** A second tile that shares its words, as "je" and "aime" share "j'aime". */
  joinedTileId: z.string().optional(),
})

export type Span = z.infer<typeof spanSchema>

// An apostrophe or a hyphen joins as well: "can't" is not the tile "can".
const JOINS_FROM_LEFT = /[\p{L}\p{N}]['’-]?$/u
const JOINS_FROM_RIGHT = /^['’-]?[\p{L}\p{N}]/u

/**
 * The spans whose words are untouched once the text has become `head + tail`. `tail` is an ending
 * of the old text.
 */
export function keepSpans(
  old: { text: string; spans: readonly Span[] },
  head: string,
  tail: string
) {
  const text = head + tail
  const unchangedUntil = sharedStart(old.text, head)
  const shift = text.length - old.text.length
  return old.spans
    .flatMap((span) => {
      if (span.start >= old.text.length - tail.length) return shiftSpan(span, shift)
      return span.end <= unchangedUntil ? span : []
    })
    .filter(({ start }) => !JOINS_FROM_LEFT.test(text.substring(start - 2, start)))
    .filter(({ end }) => !JOINS_FROM_RIGHT.test(text.substring(end, end + 2)))
}

/** Spans stay in order, and the new one replaces any that it overlaps. */
export function addSpan(spans: readonly Span[], span: Span) {
  if (span.start >= span.end) return spans
  return [
    ...spans.filter(({ end }) => end <= span.start),
    span,
    ...spans.filter(({ start }) => start >= span.end),
  ]
}

/** How many characters two texts have in common at their start. */
export function sharedStart(a: string, b: string) {
  if (b.startsWith(a)) return a.length
  let length = 0
  while (length < b.length && a[length] === b[length]) length++
  return length
}

export function shiftSpan(span: Span, by: number): Span {
  return { ...span, start: span.start + by, end: span.end + by }
}
