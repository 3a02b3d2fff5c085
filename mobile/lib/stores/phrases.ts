import type { Db } from '@/db/database'
import {
  countPhraseUse,
  deletedPhrases,
  erasePhrase,
  listPhrases,
  writePhrases,
} from '@/db/phrases'
import {
  type DraftProblems,
  duplicateKey,
  findProblems,
  fold,
  GENERAL,
  listCategories,
  mergePhrases,
  newPhrase,
  type Phrase,
  type PhraseDraft,
  phraseDraftSchema,
} from '@/lib/favourites/phrase'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'
import { type Deletable, recentlyDeletedStore } from './recently-deleted'

export type SaveResult =
  | { outcome: 'saved' | 'merged'; phrase: Phrase }
  | { outcome: 'duplicate'; existing: Phrase }
  | { outcome: 'refused'; problems: DraftProblems }
  | { outcome: 'failed' }

/** `id` names the phrase that is being edited. `merge` is the user's answer to a duplicate. */
type SaveOptions = { id?: string; merge?: boolean }

type PhraseState = {
  phrases: Phrase[]
  status: 'loading' | 'ready' | 'unreadable'
  deletable: Deletable
  reload(): Promise<void>
  save(draft: PhraseDraft, options?: SaveOptions): Promise<SaveResult>
  markUsed(id: string): void
  remove(phrase: Phrase): Promise<boolean>
}

export const phraseStore = defineStore<PhraseState>((app) => (set, get) => {
  const { storageFailed, catchStorage } = noticeStore(app).getState()

  async function reload() {
    try {
      set({ phrases: await listPhrases(app.db), status: 'ready' })
    } catch (cause) {
      app.log.record('read favourites', cause)
      if (get().status === 'loading') set({ status: 'unreadable' })
    }
  }

  async function write(tx: Db, draft: PhraseDraft, { id, merge }: SaveOptions) {
    const stored = await listPhrases(tx)
    const now = Date.now()
    const edited = stored.find((phrase) => phrase.id === id)
    const phrase: Phrase = {
      ...(edited ?? newPhrase(app.services.newId(), draft, now)),
      ...draft,
      category: knownSpelling(draft.category, stored),
      updatedAt: now,
    }
    const existing = findDuplicate(phrase, stored)
    if (!existing) {
      await writePhrases(tx, [phrase])
      return { outcome: 'saved', phrase } as const
    }
    if (!merge) return { outcome: 'duplicate', existing } as const
    // A phrase that was never stored is the newer one, whatever the clock says.
    const merged = edited ? await mergeRows(tx, existing, phrase) : existing
    return { outcome: 'merged', phrase: merged } as const
  }

  function knownSpelling(category: string, stored: Phrase[]) {
    if (fold(category) === fold(app.i18n.t('favourites:general'))) return GENERAL
    return listCategories(stored).find((known) => fold(known) === fold(category)) ?? category
  }

  const deletable: Deletable = { kind: 'phrase', ...deletedPhrases, undelete, changed: reload }
  void reload()

  return {
    phrases: [],
    status: 'loading',
    deletable,
    reload,
    async save(draft, options = {}) {
      const problems = findProblems(draft)
      if (problems) return { outcome: 'refused', problems }
      try {
        const result = await app.db.transaction((tx) =>
          write(tx, phraseDraftSchema.parse(draft), options)
        )
        await reload()
        return result
      } catch (cause) {
        storageFailed('save favourite', cause)
        return { outcome: 'failed' }
      }
    },
    markUsed(id) {
      const now = Date.now()
      set({
        phrases: get().phrases.map((phrase) =>
          phrase.id === id ? { ...phrase, useCount: phrase.useCount + 1, lastUsedAt: now } : phrase
        ),
      })
      countPhraseUse(app.db, id, now).catch(catchStorage('count favourite'))
    },
    remove: (phrase) => recentlyDeletedStore(app).getState().discard(deletable, phrase),
  }
})

/** The same text may have been saved again in the meantime. */
async function undelete(tx: Db, id: string) {
  await deletedPhrases.undelete(tx, id)
  const stored = await listPhrases(tx)
  const restored = stored.find((phrase) => phrase.id === id)
  const twin = restored && findDuplicate(restored, stored)
  if (twin) await mergeRows(tx, restored, twin)
}

function findDuplicate(phrase: Phrase, stored: Phrase[]) {
  const key = duplicateKey(phrase)
  return stored.find((other) => other.id !== phrase.id && duplicateKey(other) === key)
}

async function mergeRows(tx: Db, a: Phrase, b: Phrase) {
  const merged = mergePhrases(a, b, Date.now())
  await erasePhrase(tx, merged.id === a.id ? b.id : a.id)
  await writePhrases(tx, [merged])
  return merged
}
