import {
  deletedCustomWords,
  listCustomWords,
  mergeCustomWords,
  updateCustomWord,
} from '@/db/custom-words'
import type { Db } from '@/db/database'
import {
  type CustomWord,
  findWordProblem,
  MAX_CUSTOM_WORDS,
  type WordDraft,
  wordDraftSchema,
  type WordProblem,
} from '@/lib/prediction/custom-word'
import { createPronouncer, type EverydaySpelling, guessSpelling } from '@/lib/prediction/pronouncer'
import { lowerCase } from '@/lib/prediction/text'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'
import { type Deletable, recentlyDeletedStore } from './recently-deleted'

/** After `failed` the user has been told that storage failed. */
export type WordResult =
  { outcome: 'saved' } | { outcome: 'refused'; problem: WordProblem } | { outcome: 'failed' }

type WordState = {
  /** The custom words, in alphabetical order. They serve every language. */
  words: CustomWord[]
  status: 'loading' | 'ready' | 'unreadable'
  deletable: Deletable
  reload(): Promise<void>
  /** Adds a word, or edits the one that `id` names. */
  save(draft: WordDraft, id?: string): Promise<WordResult>
  remove(word: CustomWord): Promise<boolean>
  /** The text as the voice should get it. */
  pronounce(text: string): string
  /** Prediction replaces it, once the language's model is read. */
  everydaySpelling: EverydaySpelling
}

export const wordStore = defineStore<WordState>((app) => (set, get) => {
  async function reload() {
    try {
      const words = await listCustomWords(app.db)
      const pronounce = createPronouncer(words, (text) => get().everydaySpelling(text))
      set({ words, status: 'ready', pronounce })
    } catch (cause) {
      app.log.record('read words', cause)
      if (get().status === 'loading') set({ status: 'unreadable' })
    }
  }

  async function save(draft: WordDraft, id?: string) {
    const problem = findWordProblem(draft)
    if (problem) return refused(problem)
    try {
      const result = await app.db.transaction((tx) => saveOne(tx, draft, id))
      await reload()
      return result
    } catch (cause) {
      noticeStore(app).getState().storageFailed('save word', cause)
      return { outcome: 'failed' } as const
    }
  }

  const deletable: Deletable = { kind: 'word', ...deletedCustomWords, changed: reload }
  void reload()

  return {
    words: [],
    status: 'loading',
    deletable,
    reload,
    save,
    remove: ({ id, word }) =>
      recentlyDeletedStore(app).getState().discard(deletable, { id, label: word }),
    pronounce: (text) => text,
    everydaySpelling: guessSpelling,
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
  if (!edited && stored.length >= MAX_CUSTOM_WORDS) return refused('tooMany')
  await (edited ? updateCustomWord(tx, { ...edited, ...tidy }) : mergeCustomWords(tx, [tidy]))
  return { outcome: 'saved' }
}

function refused(problem: WordProblem): WordResult {
  return { outcome: 'refused', problem }
}
