import { listCustomWords, mergeCustomWords } from '@/db/custom-words'
import type { Database } from '@/db/database'
import { listPhrases, writePhrases } from '@/db/phrases'
import { writeProfile } from '@/db/profile'
import { listTiles } from '@/db/symbol-tiles'
import { draftOf, newPhrase, phrasesToAdd } from '@/lib/favourites/phrase'
import { MAX_CUSTOM_WORDS } from '@/lib/prediction/custom-word'
import type { Profile } from '@/lib/profile'
import type { Photos } from '@/lib/symbols/photos'
import { photosUsedBy } from '@/lib/symbols/tile'
import { forEachPaced, type Job, stepOf } from './archive/job'
import { Refusal } from './archive/refusal'
import type { Backup } from './backup/format'
import { mergeSections } from './backup/merge'
import { sortEntries } from './found'

export type Storage = { db: Database; photos: Photos; newId(): string }

/** `profile` is asked for last, since the user's settings may change while the rest is stored. */
export function storeBackup(
  storage: Storage,
  backup: Backup,
  { now, profile }: { now: number; profile(): Profile },
  job: Job
) {
  return storeWithPhotos(storage, backup.photos, stepOf(job, 0, 0.4), () =>
    storage.db.transaction(async (tx) => {
      await mergeSections(tx, backup, { ...storage, now }, stepOf(job, 0.4, 1))
      await writeProfile(tx, profile(), { id: storage.newId(), createdAt: now })
    })
  )
}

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

/**
 * All or nothing. Files go first and the rows follow in one transaction, so a kill at any moment
 * leaves at most some files that no tile uses. A file that a tile shows is never written over.
 */
export async function storeWithPhotos(
  { db, photos }: Storage,
  incoming: Map<string, Uint8Array>,
  job: Job,
  commitRows: () => Promise<void>
) {
  const used = photosUsedBy(await listTiles(db))
  const shown = new Set((await photos.list()).filter((path) => used.has(path)))
  const added = [...incoming].filter(([path]) => !shown.has(path))
  try {
    await forEachPaced(added, job, ([path, bytes]) => photos.write(path, bytes))
    await commitRows()
  } catch (cause) {
    await Promise.allSettled(added.map(([path]) => photos.remove(path)))
    throw cause
  }
}
