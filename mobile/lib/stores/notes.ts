import pLimit from 'p-limit'
import type { Db } from '@/db/database'
import { deletedNotes, listNotes, writeBookmark, writeNotes } from '@/db/notes'
import { suggestLabel } from '@/lib/favourites/phrase'
import { findNoteProblem, type Note, NOTE_LIMITS, withText } from '@/lib/notes/note'
import { defineStore } from '@/lib/runtime/app'
import { draftStore } from './drafts'
import { noticeStore } from './notices'
import { type Deletable, recentlyDeletedStore } from './recently-deleted'

/** After a null or a false, the user has been told why. */
type NoteState = {
  /** Newest first. */
  notes: Note[]
  status: 'loading' | 'ready' | 'unreadable'
  deletable: Deletable
  reload(): Promise<void>
  /** A text that is already a note gives that note. */
  add(text: string, label?: string): Promise<Note | null>
  rewrite(id: string, text: string): Promise<boolean>
  /** A blank label becomes the note's opening words. */
  rename(id: string, label: string): Promise<boolean>
  setBookmark(id: string, bookmark: number): void
  remove(note: Note): Promise<boolean>
}

/** An edit that takes away more characters than this leaves the old text in Recently deleted. */
const LARGE_CUT = 100

export const noteStore = defineStore<NoteState>((app) => (set, get) => {
  const { show, storageFailed } = noticeStore(app).getState()
  const { t } = app.i18n
  const inTurn = pLimit(1)
  const find = (id: string) => get().notes.find((note) => note.id === id)

  async function read() {
    try {
      set({ notes: (await listNotes(app.db)).reverse(), status: 'ready' })
    } catch (cause) {
      app.log.record('read notes', cause)
      if (get().status === 'loading') set({ status: 'unreadable' })
    }
  }

  async function store(note: Note, alongside?: (tx: Db) => Promise<void>) {
    try {
      await app.db.transaction(async (tx) => {
        await writeNotes(tx, [{ ...note, updatedAt: Date.now() }])
        await alongside?.(tx)
      })
    } catch (cause) {
      storageFailed('save note', cause)
      return false
    }
    await read()
    return true
  }

  async function keepAsDeleted(tx: Db, note: Note) {
    const id = app.services.newId()
    await writeNotes(tx, [{ ...note, id }])
    await deletedNotes.markDeleted(tx, id, Date.now())
  }

  function refuses(problem: ReturnType<typeof findNoteProblem> | 'tooMany') {
    if (problem) show({ text: t(`notes:problems.${problem}`, NOTE_LIMITS), tone: 'error' })
    return problem !== null
  }

  const reload = () => inTurn(read)
  const deletable: Deletable = { kind: 'note', ...deletedNotes, changed: reload }
  void reload()
  // A note that a restart cut off must have been read by the time its keyboard opens.
  draftStore(app)

  return {
    notes: [],
    status: 'loading',
    deletable,
    reload,
    add: (given, name = '') =>
      inTurn(async () => {
        const text = given.replace(/\r\n?/g, '\n')
        const twin = get().notes.find((note) => note.text === text)
        if (twin) return twin
        const full = get().notes.length >= NOTE_LIMITS.notes
        if (refuses(full ? 'tooMany' : findNoteProblem(text))) return null
        const label = suggestLabel(name.trim() || text)
        const note = { id: app.services.newId(), label, text, bookmark: 0, updatedAt: Date.now() }
        return (await store(note)) ? note : null
      }),
    rewrite: (id, text) =>
      inTurn(async () => {
        const old = find(id)
        if (!old || refuses(findNoteProblem(text))) return false
        const losesMuch = old.text.length - text.length > LARGE_CUT
        const keepOld = losesMuch ? (tx: Db) => keepAsDeleted(tx, old) : undefined
        if (!(await store(withText(old, text), keepOld))) return false
        show({ text: t('notes:changed'), undo: () => void inTurn(() => store(old)) })
        return true
      }),
    rename: (id, label) =>
      inTurn(() => {
        const old = find(id)
        return old ? store({ ...old, label: suggestLabel(label.trim() || old.text) }) : false
      }),
    setBookmark(id, bookmark) {
      set({ notes: get().notes.map((note) => (note.id === id ? { ...note, bookmark } : note)) })
      // A notice at each sentence would spoil the speech, and only the place is at stake.
      writeBookmark(app.db, id, bookmark).catch(app.log.catching('save bookmark'))
    },
    remove: (note) => recentlyDeletedStore(app).getState().discard(deletable, note),
  }
})
