import { deletedQuickPhrases, listQuickPhrases, writeQuickPhrases } from '@/db/quick-phrases'
import { suggestLabel } from '@/lib/favourites/phrase'
import {
  findQuickProblem,
  type QuickPhrase,
  type QuickPhraseRow,
  quickPhrasesFrom,
  repliesAmong,
} from '@/lib/favourites/quick-phrase'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'
import { type Deletable, recentlyDeletedStore } from './recently-deleted'

type QuickPhraseState = {
  /** The hidden ones too. */
  phrases: QuickPhrase[]
  replies: QuickPhrase[]
  deletable: Deletable
  reload(): Promise<void>
  problemWith(phrase: QuickPhrase): ReturnType<typeof findQuickProblem>
  /** Adds or changes by id. After false, nothing is stored. */
  save(phrase: QuickPhrase): Promise<boolean>
  remove(phrase: QuickPhrase): Promise<boolean>
}

export const quickPhraseStore = defineStore<QuickPhraseState>((app) => (set, get) => {
  let rows: QuickPhraseRow[] = []

  function shown() {
    const phrases = quickPhrasesFrom(app.i18n.t('favourites:quick', { returnObjects: true }), rows)
    return { phrases, replies: repliesAmong(phrases) }
  }

  /** The built-in ones need no storage, so Yes and No outlast its failure. */
  async function reload() {
    rows = (await listQuickPhrases(app.db).catch(app.log.catching('read quick phrases'))) ?? rows
    set(shown())
  }

  const deletable: Deletable = { kind: 'quickPhrase', ...deletedQuickPhrases, changed: reload }
  app.i18n.on('languageChanged', () => set(shown()))
  void reload()

  return {
    ...shown(),
    deletable,
    reload,
    problemWith: (phrase) =>
      findQuickProblem(phrase, get().replies.filter(({ id }) => id !== phrase.id).length),
    async save(phrase) {
      if (get().problemWith(phrase)) return false
      const { id, shownAs, original } = phrase
      const text = phrase.text.trim() === original ? '' : phrase.text.trim()
      try {
        await writeQuickPhrases(app.db, [{ id, text, shownAs, updatedAt: Date.now() }])
      } catch (cause) {
        noticeStore(app).getState().storageFailed('save quick phrase', cause)
        return false
      }
      await reload()
      return true
    },
    remove: ({ id, text }) =>
      recentlyDeletedStore(app)
        .getState()
        .discard(deletable, { id, label: suggestLabel(text) }),
  }
})
