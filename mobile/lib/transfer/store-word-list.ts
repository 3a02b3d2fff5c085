import { listCustomWords, mergeCustomWords } from '@/db/custom-words'
import type { Database } from '@/db/database'
import { listPhrases, writePhrases } from '@/db/phrases'
import { draftOf, newPhrase, phrasesToAdd } from '@/lib/favourites/phrase'
import { MAX_CUSTOM_WORDS } from '@/lib/prediction/custom-word'
import { Refusal } from './archive/refusal'
import type { ListEntry } from './word-list/entries'

type Storage = { db: Database; newId(): string }

export function storeWordList({ db, newId }: Storage, entries: ListEntry[], now: number) {
  const [words, phrases] = ['word', 'phrase'].map((kind) =>
    entries.filter(({ use }) => use === kind)
  )
  const favourites = phrases.map(({ text }) => newPhrase(newId(), draftOf(text), now))
  const drafts = words.map(({ text, sayAs }) => ({ word: text, sayAs }))
  return db.transaction(async (tx) => {
    await mergeCustomWords(tx, drafts)
    if ((await listCustomWords(tx)).length > MAX_CUSTOM_WORDS) {
      throw new Refusal('vocabularyFull', { limit: MAX_CUSTOM_WORDS })
    }
    await writePhrases(tx, phrasesToAdd(await listPhrases(tx), favourites, newId))
  })
}
