import type { LearnedWord, UsageCounts, NGram } from '@/lib/prediction/usage-counts'
import type { Language } from '@/lib/profile'
import type { Db } from './database'
import { addLearnedMessages, listLearnedMessages } from './learned-messages'
import { addLearnedWords, listLearnedWords } from './learned-words'
import { addNGrams, findCountFloor, listNGrams } from './ngrams'

const ROWS_A_PAGE = 500
const MESSAGES_A_PAGE = 100
const RECALLED_MESSAGES = 5000
/** Past this the rarest stay in storage, where they go on being counted. */
const NGRAMS_IN_MEMORY = 150_000

export async function saveUsage(
  db: Db,
  language: Language,
  { words, ngrams, messages }: UsageCounts
) {
  const inLanguage = <Row>(row: Row) => ({ ...row, language })
  await addLearnedWords(db, words.map(inLanguage))
  await addNGrams(db, ngrams.map(inLanguage))
  await addLearnedMessages(db, messages.map(inLanguage))
}

/** Hands over all that is learned in small pages, so that key presses are served between them. */
export async function readUsage(db: Db, language: Language, take: (usage: UsageCounts) => void) {
  const page = (rows: Partial<UsageCounts>) =>
    take({ words: [], ngrams: [], messages: [], ...rows })
  let words: LearnedWord[] = []
  do {
    words = await listLearnedWords(db, language, ROWS_A_PAGE, words.at(-1))
    page({ words })
  } while (words.length === ROWS_A_PAGE)

  const floor = await findCountFloor(db, language, NGRAMS_IN_MEMORY)
  let ngrams: NGram[] = []
  do {
    ngrams = await listNGrams(db, language, ROWS_A_PAGE, ngrams.at(-1), floor)
    page({ ngrams })
  } while (ngrams.length === ROWS_A_PAGE)

  for (let offset = 0; offset < RECALLED_MESSAGES; offset += MESSAGES_A_PAGE) {
    const messages = await listLearnedMessages(db, language, MESSAGES_A_PAGE, offset)
    page({ messages })
    if (messages.length < MESSAGES_A_PAGE) break
  }
}
