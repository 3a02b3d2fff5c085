import { expect, test } from 'vitest'
import { NOTE_LIMITS, sentencesToSay } from '@/lib/notes/note'
import { importNote, parkMessage, pasteNote } from '@/lib/runtime/note-sources'
import { messageStore } from '@/lib/stores/message'
import { noteReaderStore } from '@/lib/stores/note-reader'
import { noteStore } from '@/lib/stores/notes'
import { noticeStore } from '@/lib/stores/notices'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { restStore } from '@/lib/stores/rest'
import { snapshotStore } from '@/lib/stores/snapshots'
import { speechStore } from '@/lib/stores/speech'
import { fileOf, zipOf } from '../support/memory-files'
import { freshInstall, type Install, relaunch } from '../support/transfer-app'

function handles(install: Install) {
  const { app, device } = install
  const notes = noteStore(app).getState
  return {
    ...install,
    notes,
    reader: noteReaderStore(app).getState,
    texts: () => notes().notes.map(({ text }) => text),
    said: () => device.spoken.map(({ text }) => text),
    notice: () => noticeStore(app).getState().notice,
    deleted: () => recentlyDeletedStore(app).getState().list([notes().deletable]),
    finishSentence() {
      const { onStart, onDone } = device.spoken.at(-1)
      onStart()
      onDone()
    },
  }
}

async function reading(text = 'One. Two. Three. Four.') {
  const install = handles(await freshInstall())
  const note = await install.notes().add(text)
  install.reader().open(note)
  return { ...install, note }
}

test('what a note says joins no history, and a reply in the middle of it does', async () => {
  const { app, reader, finishSentence } = await reading()
  reader().play()
  finishSentence()
  speechStore(app).getState().say('Yes')
  finishSentence()
  await expect
    .poll(() => app.db.getAllAsync('SELECT text FROM utterances', []))
    .toEqual([{ text: 'Yes' }])
})

test('a restart in mid-speech goes on at the same sentence, and the end returns to the start', async () => {
  const first = await reading()
  first.reader().play()
  first.finishSentence()
  const { notes, reader, said, finishSentence } = handles(await relaunch(first.device))
  await notes().reload()
  reader().open(notes().notes[0])
  reader().play()
  for (let left = 3; left > 0; left--) finishSentence()
  expect(said()).toEqual(['One.', 'Two.', 'Two.', 'Three.', 'Four.'])
  expect([reader().saying, notes().notes[0].bookmark]).toEqual([null, 0])
})

test('Next and Again say one sentence, and one can be left out', async () => {
  const { reader, said, finishSentence } = await reading()
  for (const step of ['next', 'again', 'next'] as const) {
    reader()[step]()
    finishSentence()
  }
  reader().goTo(3)
  reader().next()
  finishSentence()
  reader().next()
  expect(said()).toEqual(['One.', 'One.', 'Two.', 'Four.'])
})

test('asked twice before the voice starts, it speaks once and still follows', async () => {
  const { reader, said, finishSentence } = await reading()
  reader().play()
  reader().play()
  finishSentence()
  reader().next()
  finishSentence()
  expect([said(), reader().position]).toEqual([['One.', 'Two.', 'Three.', 'Four.'], 3])
})

test.each([
  ['Stop', (app) => speechStore(app).getState().stop()],
  ['a quick reply', (app) => speechStore(app).getState().say('Yes')],
  ['Call', (app) => restStore(app).getState().call()],
])('%s pauses the note at the sentence that it cut off', async (_, interrupt) => {
  const { app, reader, finishSentence } = await reading()
  reader().play()
  finishSentence()
  interrupt(app)
  expect(reader()).toMatchObject({ saying: null, position: 1, said: 'part' })
})

test('an edit keeps the place and can be undone, and a large cut is kept in Recently deleted', async () => {
  const text = `One. Two. ${'And more. '.repeat(20)}`
  const { note, notes, reader, texts, notice, deleted } = await reading(text)
  reader().goTo(1)
  await notes().rewrite(note.id, `Zero. ${text}`)
  expect(reader().sentences[reader().position].text).toBe('Two.')
  notice().undo()
  await notes().reload()
  expect([texts(), await deleted()]).toEqual([[text], []])
  await notes().rewrite(note.id, 'x')
  expect(await deleted()).toMatchObject([{ label: note.label }])
})

test('a draft that is parked twice is one note, and stays in the message if it cannot be stored', async () => {
  const { app, texts } = handles(await freshInstall())
  const messages = messageStore(app).getState
  messages().edit({ type: 'replace', text: 'about the ne' })
  await Promise.all([parkMessage(app), parkMessage(app)])
  expect([texts(), messages().message.text]).toEqual([['about the ne'], ''])

  await app.db.execAsync('DROP TABLE notes')
  messages().edit({ type: 'replace', text: 'another' })
  await parkMessage(app)
  expect(messages().message.text).toBe('another')
})

test('a private message is not parked', async () => {
  const { app, texts } = handles(await freshInstall())
  const messages = messageStore(app).getState
  messages().edit({ type: 'replace', text: 'a secret' })
  await messages().setPrivate(true)
  await parkMessage(app)
  expect([texts(), messages().message.text]).toEqual([[], 'a secret'])
})

test.each([
  '\uFEFFTitle\r\n-----\r\n\r\nOne.  Two.\r\n',
  'Title\rOne.\rTwo.',
  '\n\n Title\n\tOne. Two.',
])('the file %j gives the same sentences as a tidy one', async (contents) => {
  const { app, files } = await freshInstall()
  files.toPick.push(fileOf('My_speech.TXT', contents))
  const { label, text } = await importNote(app)
  expect([label, ...sentencesToSay(text, 'en').map((each) => each.text)]).toEqual([
    'My speech',
    'Title',
    'One.',
    'Two.',
  ])
})

test.each([
  ['speech.docx', zipOf({ 'word/document.xml': 'Hello' }), 'not plain text'],
  ['speech.rtf', '{\\rtf1 Hello}', 'not plain text'],
  ['utf-16.txt', Buffer.from('Hello', 'utf16le'), 'not plain text'],
  ['empty.txt', '', 'needs some words'],
  ['long.txt', 'a'.repeat(NOTE_LIMITS.characters + 1), '100,000 characters'],
])('%s is refused with its cause', async (name, contents, cause) => {
  const { app, files, texts, notice } = handles(await freshInstall())
  files.toPick.push(fileOf(name, contents))
  await importNote(app)
  expect([texts(), notice().text]).toEqual([[], expect.stringContaining(cause)])
})

test('Paste takes the clipboard, and says when it is empty', async () => {
  const { app, texts, notice } = handles(await freshInstall())
  await pasteNote(app)
  expect(notice().text).toContain('Copy some text')
  await app.services.clipboard.write('Dear all')
  await pasteNote(app)
  expect(texts()).toEqual(['Dear all'])
})

test('a deleted note falls silent, comes back from Recently deleted, and goes when that is emptied', async () => {
  const { app, note, notes, reader, texts } = await reading('One. Two.')
  const bin = recentlyDeletedStore(app).getState()
  reader().play()
  await notes().remove(note)
  expect([texts(), speechStore(app).getState().speaking]).toEqual([[], false])
  await bin.restore(notes().deletable, note.id)
  expect(texts()).toEqual(['One. Two.'])
  await notes().remove(note)
  await bin.empty()
  expect(await app.db.getAllAsync('SELECT * FROM notes', [])).toEqual([])
})

test('a backup brings a note with its place, once, and overwrites no other text', async () => {
  const old = await reading('One. Two.')
  old.reader().goTo(1)
  const { take, notes, texts } = handles(await freshInstall())
  for (const mode of ['replace', 'add']) await take('backup', await old.backUp(), { mode })
  expect(notes().notes).toEqual(old.notes().notes)

  await old.app.db.execAsync("UPDATE notes SET text = 'Three.', updated_at = updated_at + 1")
  for (const mode of ['add', 'add']) await take('backup', await old.backUp(), { mode })
  expect(texts()).toEqual(['Three.', 'One. Two.'])
})

test('a snapshot brings back a note as it was', async () => {
  const { app, note, notes, texts, transfer } = await reading('One.')
  const snapshots = snapshotStore(app).getState
  await snapshots().take('daily')
  await notes().rewrite(note.id, 'Two.')
  await transfer().openSnapshot(snapshots().snapshots[0])
  await transfer().accept()
  expect(texts()).toEqual(['One.'])
})
