import { inflectionsOf, isCommonVerb, isListed, kindOf, type Speaker } from '@/lib/grammar'
import type { Word } from '@/lib/grammar/word'
import { ELISION, lowerCase } from '@/lib/prediction/text'
import { isBeginnerPage } from './first-words'
import { rootOfImport } from './imported-ids'
import { starterId } from './starter/ids'
import type { Tile } from './tile'
import { allTiles, type Vocabulary } from './vocabulary'

const FEELINGS_PAGE_ID = starterId('feelings')

const recognised = new WeakMap<Vocabulary, Map<string, Word>>()

/** An imported board has its author's grammar, and a beginner's tiles are set phrases. */
export function takesForms({ action, spokenText, pageId }: Tile) {
  return !action && /^\p{L}/u.test(spokenText) && !rootOfImport(pageId) && !isBeginnerPage(pageId)
}

export function wordOfTile({ id, spokenText, wordClass, pageId, followsLanguage }: Tile): Word {
  const isName = wordClass === 'person' && !followsLanguage && /^\p{Lu}/u.test(spokenText)
  return {
    text: spokenText.trim(),
    wordClass,
    tileId: id,
    ...(isName && { isName }),
    ...(pageId === FEELINGS_PAGE_ID && { isFeeling: true }),
  }
}

/** What a typed or suggested word is, going by the tiles. "L'eau" is two. */
export function wordsOfTyped(text: string, vocabulary: Vocabulary, speaker: Speaker): Word[] {
  const elided = speaker.language === 'fr' && ELISION.exec(lowerCase(text))?.[0]
  if (elided && !isListed(lowerCase(text), speaker)) {
    const rest = wordsOfTyped(text.slice(elided.length), vocabulary, speaker)
    return [{ text: elided.replace("'", 'e') }, ...rest]
  }
  const known = recognised.get(vocabulary) ?? new Map<string, Word>()
  if (!known.has(text)) known.set(text, recognise(text, vocabulary, speaker))
  recognised.set(vocabulary, known)
  return [known.get(text)!]
}

/** A verb's other forms, by which its tile can be found. */
export function verbFormsOf(tile: Tile, speaker: Speaker) {
  if (tile.wordClass !== 'action' || !takesForms(tile)) return []
  return [...new Set(inflectionsOf(wordOfTile(tile), speaker))]
}

function recognise(text: string, vocabulary: Vocabulary, speaker: Speaker): Word {
  const typed = lowerCase(text)
  if (isListed(text, speaker) || isListed(typed, speaker)) return { text }
  if (text === 'i' && speaker.language === 'en') return { text: 'I' }
  const alike = allTiles(vocabulary).filter(
    (tile) => tile.label[0]?.toLowerCase() === typed[0] && takesForms(tile)
  )
  const same =
    alike.find(({ label }) => label === text) ??
    alike.find(({ label }) => lowerCase(label) === typed)
  if (same) return { ...wordOfTile(same), text }
  for (const tile of alike) {
    const word = { ...wordOfTile(tile), text: tile.label }
    if (!inflectionsOf(word, speaker).some((form) => lowerCase(form) === typed)) continue
    return kindOf(word, speaker) === 'noun' ? { ...word, text } : word
  }
  if (isCommonVerb(text, speaker)) return { text, wordClass: 'action' }
  return text === typed ? { text } : { text, wordClass: 'person', isName: true }
}
