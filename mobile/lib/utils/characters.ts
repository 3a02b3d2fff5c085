import { collectGraphemes } from 'unicode-segmenter/grapheme'

/** The characters that a person sees: an emoji, a flag or a letter with its accents is one. */
export function charactersOf(text: string) {
  return collectGraphemes(text)
}
