import {
  deletedCustomWords,
  listCustomWords,
  mergeCustomWords,
  updateCustomWord,
} from '@/db/custom-words'
import type { Db } from '@/db/database'
import {
  createPronouncer,
  type CustomWord,
  findWordProblem,
  MAX_CUSTOM_WORDS,
  type WordDraft,
  wordDraftSchema,
  type WordProblem,
} from '@/lib/prediction/custom-word'
import { lowerCase } from '@/lib/prediction/text'
import { defineStore } from './app'
import { noticeStore } from './notices'
import { type Bin, recentlyDeletedStore } from './recently-deleted'

/** After `failed` the user has been told that storage failed. */
export type WordResult =
  | { outcome: 'saved'; added: number }
  | { outcome: 'refused'; problem: WordProblem }
  | { outcome: 'failed' }

type WordState = {
  /** The custom words, in alphabetical order. They serve every language. */
  words: CustomWord[]
  status: 'loading' | 'ready' | 'unreadable'
  bin: Bin
  reload(): Promise<void>
  /** Adds a word, or edits the one that `id` names. */
  save(draft: WordDraft, id?: string): Promise<WordResult>
  /** All or nothing. Words that are there already are not counted in `added`. */
  addMany(drafts: WordDraft[]): Promise<WordResult>
  remove(word: CustomWord): Promise<boolean>
  /** The text as the voice should get it. */
  pronounce(text: string): string
}

export const wordStore = defineStore<WordState>((app) => (set, get) => {
  async function reload() {
    try {
      const words = await listCustomWords(app.db)
      set({ words, status: 'ready', pronounce: createPronouncer(words) })
    } catch {
      if (get().status === 'loading') set({ status: 'unreadable' })
    }
  }

  async function write(drafts: WordDraft[], work: (tx: Db) => Promise<WordResult>) {
    const problem = drafts.map(findWordProblem).find(Boolean)
    if (problem) return refused(problem)
    try {
      const result = await app.db.transaction(work)
      await reload()
      return result
    } catch {
      noticeStore(app).getState().storageFailed()
      return { outcome: 'failed' } as const
    }
  }

  const bin: Bin = { kind: 'word', ...deletedCustomWords, changed: reload }
  void reload()

  return {
    words: [],
    status: 'loading',
    bin,
    reload,
    save: (draft, id) => write([draft], (tx) => saveOne(tx, draft, id)),
    addMany: (drafts) => write(drafts, async (tx) => addNew(tx, drafts, await listCustomWords(tx))),
    remove: ({ id, word }) =>
      recentlyDeletedStore(app).getState().discard(bin, { id, label: word }),
    pronounce: (text) => text,
  }
})

async function saveOne(tx: Db, draft: WordDraft, id?: string): Promise<WordResult> {
  const tidy = wordDraftSchema.parse(draft)
  const stored = await listCustomWords(tx)
  const identity = lowerCase(tidy.word)
  if (stored.some((other) => other.id !== id && lowerCase(other.word) === identity)) {
    return refused('duplicate')
  }
  const edited = stored.find((word) => word.id === id)
  if (!edited) return addNew(tx, [tidy], stored)
  await updateCustomWord(tx, { ...edited, ...tidy })
  return { outcome: 'saved', added: 0 }
}

async function addNew(tx: Db, drafts: WordDraft[], stored: CustomWord[]): Promise<WordResult> {
  const tidy = drafts.map((draft) => wordDraftSchema.parse(draft))
  const total = new Set([...stored, ...tidy].map(({ word }) => lowerCase(word))).size
  if (total > MAX_CUSTOM_WORDS) return refused('tooMany')
  await mergeCustomWords(tx, tidy)
  return { outcome: 'saved', added: total - stored.length }
}

function refused(problem: WordProblem): WordResult {
  return { outcome: 'refused', problem }
}
