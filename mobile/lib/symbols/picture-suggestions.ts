import type { Appeal, Suggestion } from '@/lib/prediction/suggestion'
import { tileForSuggestion } from './illustrate'
import { type PictureIndex, wordsKey } from './picture-index'
import { starterId } from './starter/ids'
import type { WordClass } from './tile'

/** The likeliest next word is often "to" or "the", whose picture tells someone who cannot read little. */
const LEAN: Record<WordClass, number> = {
  thing: 12,
  action: 4,
  describing: 1.5,
  urgent: 1,
  person: 0.1,
  social: 0.7,
  question: 0.5,
  little: 0.03,
}

/** The bundled model learned from adults' text. These words come up once they are begun or often used. */
const GROWN_UP = {
  ids: new Set(
    ['adults', 'shopping', 'ideas', 'things:money', 'food:beer', 'food:wine'].map(starterId)
  ),
  lean: 0.03,
}

/** More would be too small to read in a quarter of an upright phone. */
const LONGEST_TEXT = 16

export function appealAsPictures(index: PictureIndex): Appeal {
  return (text, opensSentence) => {
    const isOneWord = !text.includes(' ')
    if (text.length > LONGEST_TEXT || (isOneWord && !index.tiles.has(wordsKey(text)))) return 0
    const tile = tileForSuggestion(text, index)
    if (!tile) return 0
    if (GROWN_UP.ids.has(tile.pageId) || GROWN_UP.ids.has(tile.id)) return GROWN_UP.lean
    // Sentences begin with "I" or "what" all the same.
    return opensSentence && tile.wordClass !== 'little' ? 1 : LEAN[tile.wordClass]
  }
}

/** Each with its tile, and no two with the same picture. `isTile`: the tile says just these words. */
export function withPictures(suggestions: Suggestion[], index: PictureIndex) {
  const offers = suggestions.flatMap((suggestion) => {
    const tile = tileForSuggestion(suggestion.label, index)
    if (!tile) return []
    return { ...suggestion, tile, isTile: wordsKey(tile.spokenText) === wordsKey(suggestion.label) }
  })
  return offers.filter(
    (offer) => offer === offers.find(({ tile }) => tile.picture === offer.tile.picture)
  )
}
