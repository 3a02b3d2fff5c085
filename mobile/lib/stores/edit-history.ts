import { suggestLabel } from '@/lib/favourites/phrase'
import { defineStore } from '@/lib/runtime/app'
import { isEmpty, photosUsedBy } from '@/lib/symbols/tile'
import { type Edit, undoEdit } from '@/lib/symbols/undo'
import { noticeStore } from './notices'
import { type Plan, symbolStore } from './symbols'
import { userFileStore } from './user-files'

export type EditKind = 'changed' | 'hidden' | 'shown' | 'moved' | 'reset' | 'deleted'

/** `text` is what the user was told. */
export type PastEdit = Edit & { text: string }

type EditHistoryState = {
  /** The edits to tiles and pages that can be undone, the latest last. */
  past: PastEdit[]
  /** Makes an edit, and offers Undo. After false, the user has been told that storage failed. */
  perform(kind: EditKind, label: string, plan: Plan): Promise<boolean>
  undo(edit: PastEdit): Promise<void>
  forget(): void
}

const KEPT_EDITS = 50
/** Long after the work, Undo would take back something that nobody remembers. */
const KEPT_MS = 30 * 60_000

export const editHistoryStore = defineStore<EditHistoryState>((app) => (set, get) => {
  const { t } = app.i18n
  const symbols = symbolStore(app).getState
  const { show } = noticeStore(app).getState()
  const expiry = app.createTimer()
  const undoing = new Set<PastEdit>()

  const { hold } = userFileStore(app).getState()
  hold(() => photosUsedBy(get().past.flatMap(({ before }) => before.tiles)))

  return {
    past: [],
    async perform(kind, label, plan) {
      const made = await symbols().edit(plan)
      if (!made || isEmpty(made.after)) return made !== null
      const text = t(`symbols:edits.${kind}`, {
        label: suggestLabel(label || t('symbols:unnamed')),
      })
      const edit = { ...made, text }
      set({ past: [...get().past, edit].slice(-KEPT_EDITS) })
      expiry.start(get().forget, KEPT_MS)
      show({ text, undo: () => void get().undo(edit) })
      return true
    },
    async undo(edit) {
      if (undoing.has(edit) || !get().past.includes(edit)) return
      undoing.add(edit)
      const undone = await symbols().edit((library) => undoEdit(library, edit, Date.now()))
      undoing.delete(edit)
      if (!undone) return
      set({ past: get().past.filter((each) => each !== edit) })
      show({ text: t('symbols:edits.undone', { edit: edit.text }) })
    },
    forget: () => set({ past: [] }),
  }
})
