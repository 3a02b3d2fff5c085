import pLimit from 'p-limit'
import type { Db } from '@/db/database'
import {
  countPhraseUse,
  deletedPhrases,
  erasePhrase,
  findPhrase,
  movePhrase,
  readPhrases,
  writePhrases,
} from '@/db/phrases'
import {
  type DraftProblems,
  duplicateKey,
  findProblems,
  fold,
  GENERAL,
  labelAfterMerge,
  listCategories,
  mergePhrases,
  newPhrase,
  type Phrase,
  type PhraseDraft,
  phraseDraftSchema,
  reviseDraft,
} from '@/lib/favourites/phrase'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'
import { type Deletable, recentlyDeletedStore } from './recently-deleted'

/** The `label` of a duplicate is the one that a merge would keep. */
export type SaveResult =
  | { outcome: 'saved' | 'merged'; phrase: Phrase }
  | { outcome: 'duplicate'; existing: Phrase; label: string }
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
  move(phrase: Phrase, toPlaceOf: Phrase): Promise<void>
  remove(phrase: Phrase): Promise<boolean>
}

export const phraseStore = defineStore<PhraseState>((app) => (set, get) => {
  const { show, storageFailed, catchStorage } = noticeStore(app).getState()

  // Reading takes many queries, and a change that was shown among them would be overwritten.
  const inTurn = pLimit(1)

  async function reload() {
    try {
      await inTurn(async () => set({ phrases: await readPhrases(app.db), status: 'ready' }))
    } catch (cause) {
      app.log.record('read favourites', cause)
      if (get().status === 'loading') set({ status: 'unreadable' })
    }
  }

  /** Shows a change to one phrase without reading the others again. */
  function refresh(id: string) {
    if (get().status === 'unreadable') return reload()
    return inTurn(async () => {
      const found = await findPhrase(app.db, id)
      const phrases = get().phrases.filter((phrase) => phrase.id !== id)
      if (found) {
        const { follows, ...phrase } = found
        phrases.splice(phrases.findIndex((other) => other.id === follows) + 1, 0, phrase)
      }
      set({ phrases })
    }).catch(app.log.catching('read favourites'))
  }

  async function write(tx: Db, draft: PhraseDraft, { id, merge }: SaveOptions) {
    const stored = await readPhrases(tx)
    const now = Date.now()
    const edited = stored.find((phrase) => phrase.id === id)
    const phrase: Phrase = {
      ...(edited ?? newPhrase(app.services.newId(), draft, now)),
      ...reviseDraft(edited ?? draft, draft),
      category: knownSpelling(draft.category, stored),
      updatedAt: now,
    }
    const onlyRenamed = edited && duplicateKey(edited) === duplicateKey(phrase)
    const existing = onlyRenamed ? undefined : findDuplicate(phrase, stored)
    if (!existing) {
      await writePhrases(tx, [phrase])
      return { outcome: 'saved', phrase } as const
    }
    const label = labelAfterMerge(existing, phrase, edited?.label)
    if (!merge) return { outcome: 'duplicate', existing, label } as const
    // A phrase that was never stored is the newer one, whatever the clock says.
    const createdAt = edited?.createdAt ?? existing.createdAt
    const merged = await mergeRows(tx, existing, { ...phrase, createdAt }, label)
    return { outcome: 'merged', phrase: merged } as const
  }

  function knownSpelling(category: string, stored: Phrase[]) {
    if (fold(category) === fold(app.i18n.t('favourites:general'))) return GENERAL
    return listCategories(stored).find((known) => fold(known) === fold(category)) ?? category
  }

  async function reorder(id: string, toPlaceOfId: string) {
    try {
      await app.db.transaction((tx) => movePhrase(tx, id, toPlaceOfId))
    } catch (cause) {
      storageFailed('move favourite', cause)
      return false
    }
    await refresh(id)
    return true
  }

  /** One that is not in the list has been restored, and may have been merged with another. */
  const changed = (id: string) =>
    get().phrases.some((phrase) => phrase.id === id) ? refresh(id) : reload()

  const deletable: Deletable = { kind: 'phrase', ...deletedPhrases, undelete, changed }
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
        if (result.outcome === 'saved') await refresh(result.phrase.id)
        if (result.outcome === 'merged') await reload()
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
    async move({ id, label }, other) {
      const ids = get().phrases.map((phrase) => phrase.id)
      const [from, to] = [ids.indexOf(id), ids.indexOf(other.id)]
      if (from === to || !(await reorder(id, other.id))) return
      const nowInItsPlace = ids[from + Math.sign(to - from)]
      show({
        text: app.i18n.t('favourites:move.done', { label }),
        undo: () => void reorder(id, nowInItsPlace),
      })
    },
    remove: (phrase) => recentlyDeletedStore(app).getState().discard(deletable, phrase),
  }
})

/** The phrase may have been saved again in the meantime. Unless they are alike in all, both stay. */
async function undelete(tx: Db, id: string) {
  await deletedPhrases.undelete(tx, id)
  const stored = await readPhrases(tx)
  const restored = stored.find((phrase) => phrase.id === id)
  if (!restored) return
  const alike = stored.filter(
    ({ label, text }) => label === restored.label && text === restored.text
  )
  const twin = findDuplicate(restored, alike)
  if (twin) await mergeRows(tx, restored, twin, twin.label)
}

function findDuplicate(phrase: Phrase, stored: Phrase[]) {
  const key = duplicateKey(phrase)
  return stored.find((other) => other.id !== phrase.id && duplicateKey(other) === key)
}

async function mergeRows(tx: Db, a: Phrase, b: Phrase, label: string) {
  const merged = { ...mergePhrases(a, b, Date.now()), label }
  await erasePhrase(tx, merged.id === a.id ? b.id : a.id)
  await writePhrases(tx, [merged])
  return merged
}
