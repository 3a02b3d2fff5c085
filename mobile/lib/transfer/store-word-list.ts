import { listCustomWords, mergeCustomWords } from '@/db/custom-words'
import type { Database } from '@/db/database'
import { listPhrases, writePhrases } from '@/db/phrases'
import { draftOf, newPhrase, phrasesToAdd } from '@/lib/favourites/phrase'
import { MAX_CUSTOM_WORDS } from '@/lib/prediction/custom-word'
import { Refusal } from './archive/refusal'
import { sortEntries } from './found'

type Storage = { db: Database; newId(): string }

export function storeWordList({ db, newId }: Storage, entries: string[], now: number) {
  const { words, phrases } = sortEntries(entries)
  const favourites = phrases.map((text) => newPhrase(newId(), draftOf(text), now))
  const drafts = words.map((word) => ({ word }))
  return db.transaction(async (tx) => {
    await mergeCustomWords(tx, drafts)
    if ((await listCustomWords(tx)).length > MAX_CUSTOM_WORDS) {
      throw new Refusal('vocabularyFull', { limit: MAX_CUSTOM_WORDS })
    }
    await writePhrases(tx, phrasesToAdd(await listPhrases(tx), favourites, newId))
  })
}
