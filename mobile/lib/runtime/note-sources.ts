import { NOTE_LIMITS } from '@/lib/notes/note'
import { messageStore } from '@/lib/stores/message'
import { noteStore } from '@/lib/stores/notes'
import { noticeStore } from '@/lib/stores/notices'
import { decodeText, isPlainText } from '@/lib/transfer/archive/contents'
import { Refusal } from '@/lib/transfer/archive/refusal'
import type { App } from './app'

const MOST_BYTES_A_CHARACTER = 3

/** The message is cleared only once it is safe in a note. */
export async function parkMessage(app: App) {
  if (!messageStore(app).getState().mayStore()) return
  const messages = messageStore(app).getState
  const { show } = noticeStore(app).getState()
  const { text } = messages().message
  if (!text.trim()) return show({ text: app.i18n.t('speak:writeFirst') })
  if (!(await noteStore(app).getState().add(text))) return
  if (messages().message.text === text) messages().edit({ type: 'clear' })
  show({ text: app.i18n.t('notes:parked') })
}

/** A parked draft comes back as it was, even in mid-word. A half-written message is added to. */
export function continueInMessage(app: App, text: string) {
  const { message, edit } = messageStore(app).getState()
  const type = message.finished || !message.text.trim() ? 'replace' : 'words'
  edit({ type, text: text.replace(/\n+/g, ' ') })
}

export async function pasteNote(app: App) {
  const text = await app.services.clipboard.read().catch(app.log.catching('paste'))
  return text?.trim() ? noteStore(app).getState().add(text) : refuse(app, 'nothingCopied')
}

export async function importNote(app: App) {
  try {
    const file = await app.services.files.pick()
    if (!file) return null
    if (file.size > NOTE_LIMITS.characters * MOST_BYTES_A_CHARACTER) {
      return refuse(app, /\.(txt|md)$/i.test(file.name) ? 'tooLong' : 'notText')
    }
    const text = decodeText(await file.read())
    if (!isPlainText(text)) return refuse(app, 'notText')
    const { add } = noteStore(app).getState()
    return await add(text, file.name.replace(/\.\w+$/, '').replace(/_/g, ' '))
  } catch (cause) {
    app.log.record('import note', cause)
    return refuse(app, cause instanceof Refusal ? 'notText' : 'unreadableFile')
  }
}

function refuse(app: App, problem: 'nothingCopied' | 'tooLong' | 'notText' | 'unreadableFile') {
  const text = app.i18n.t(`notes:problems.${problem}`, NOTE_LIMITS)
  noticeStore(app).getState().show({ text, tone: 'error' })
  return null
}
