import type { Db } from '@/db/database'
import { deletedRecordings, listRecordings, putRecordings } from '@/db/recordings'
import { suggestLabel } from '@/lib/favourites/phrase'
import { audioPathFor, MAX_AUDIO_MEGABYTES } from '@/lib/recordings/audio-file'
import { indexByWords, keyOfWords, type Recording, recordingsFor } from '@/lib/recordings/recording'
import { defineStore } from '@/lib/runtime/app'
import { readBytes } from '@/lib/transfer/archive/contents'
import { describeRefusal, Refusal } from '@/lib/transfer/archive/refusal'
import { batchOf } from '@/lib/user-files'
import { noticeStore } from './notices'
import { type Deletable, recentlyDeletedStore } from './recently-deleted'
import { userFileStore } from './user-files'

/** Each change gives false when nothing was stored. The user has then been told of any failure. */
type RecordingState = {
  /** By the key of their words. */
  recordings: Map<string, Recording>
  status: 'loading' | 'ready' | 'unreadable'
  deletable: Deletable
  reload(): Promise<void>
  /** What is played for this text, in order. Empty when the voice must say it. */
  findFor(text: string): Recording[]
  save(text: string, audio: Uint8Array): Promise<boolean>
  /** Asks for one audio file, whatever its name. */
  pickFor(text: string): Promise<boolean>
  reword(recording: Recording, text: string): Promise<boolean>
  remove(recording: Recording): Promise<boolean>
}

export const recordingStore = defineStore<RecordingState>((app) => (set, get) => {
  const { files, newId } = app.services
  const { show } = noticeStore(app).getState()
  const deleted = recentlyDeletedStore(app).getState

  async function reload() {
    try {
      set({ recordings: indexByWords(await listRecordings(app.db)), status: 'ready' })
    } catch (cause) {
      app.log.record('read recordings', cause)
      if (get().status === 'loading') set({ status: 'unreadable' })
    }
  }

  /** Runs a write that gives these words a recording, and offers to bring back the one they had. */
  async function change(text: string, write: () => Promise<void>) {
    const earlier = get().recordings.get(keyOfWords(text))
    await write()
    await reload()
    if (earlier && earlier.id !== get().recordings.get(keyOfWords(text))?.id) {
      const undo = () => void deleted().restore(deletable, earlier.id)
      show({ text: app.i18n.t('voice:recording.replaced'), undo })
    }
    return true
  }

  async function save(text: string, audio: Uint8Array) {
    const file = await audioPathFor(audio, files)
    if (!file) throw new Refusal('noAudio', { limit: MAX_AUDIO_MEGABYTES })
    const writeRow = () =>
      app.db.transaction((tx) => putRecordings(tx, [{ id: newId(), text, file }], Date.now()))
    const { add } = userFileStore(app).getState()
    return change(text, () => add(batchOf(new Map([[file, audio]])), writeRow))
  }

  async function pickFor(text: string) {
    const picked = await files.pick()
    return picked !== null && save(text, await readBytes(picked, MAX_AUDIO_MEGABYTES))
  }

  function refuse(cause: unknown) {
    app.log.record('save recording', cause)
    show({ text: describeRefusal(cause, app.i18n), tone: 'error' })
    return false
  }

  const deletable: Deletable = {
    kind: 'recording',
    ...deletedRecordings,
    undelete,
    changed: reload,
  }
  void reload()

  return {
    recordings: new Map(),
    status: 'loading',
    deletable,
    reload,
    findFor: (text) => recordingsFor(text, get().recordings),
    save: (text, audio) => save(text, audio).catch(refuse),
    pickFor: (text) => pickFor(text).catch(refuse),
    reword: (recording, text) =>
      change(text, () =>
        app.db.transaction((tx) => putRecordings(tx, [{ ...recording, text }], Date.now()))
      ).catch(refuse),
    remove: ({ id, text }) => deleted().discard(deletable, { id, label: suggestLabel(text) }),
  }
})

/** Its words may have another recording by now, and the two then change places. */
async function undelete(tx: Db, id: string) {
  const restored = (await listRecordings(tx)).filter((recording) => recording.id === id)
  await putRecordings(tx, restored, Date.now())
}
