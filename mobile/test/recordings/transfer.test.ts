import { expect, test } from 'vitest'
import { snapshotStore } from '@/lib/stores/snapshots'
import { userFileStore } from '@/lib/stores/user-files'
import { board } from '../open-board/board-files'
import { fileOf, zipOf } from '../support/memory-files'
import { audio, recordingApp } from './recording-app'

const M4A = new Uint8Array(
  Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0isommp42\0\0\0\x08mdat', 'latin1')
)

test.each(['add', 'replace'])('fifty recordings survive a backup and %s', async (mode) => {
  const bank = Array.from({ length: 50 }, (_, n) => [`I have ${n} sheep`, n ? audio(n) : M4A])
  const [old, fresh] = [await recordingApp(), await recordingApp()]
  await old.importBank(bank.map(([text, bytes]) => fileOf(`${text}.wav`, bytes)))
  const backup = await old.backUp()
  await fresh.take('backup', backup, { mode })
  await fresh.take('backup', backup, { mode })
  expect(bank.map(([text]) => [text, fresh.audioFor(text)])).toEqual(bank)
  expect([fresh.photos.files.size, await fresh.listDeleted()]).toEqual([50, []])
})

test('Add keeps a newer recording, and a snapshot brings back what Replace removed', async () => {
  const own = await recordingApp()
  await own.recordings().save('Hello', audio(1))
  const backup = await own.backUp()
  await own.recordings().save('Hello', audio(2))
  await own.take('backup', backup, { mode: 'add' })
  expect(own.audioFor('Hello')).toEqual(audio(2))

  await own.take('backup', backup, { mode: 'replace' })
  await userFileStore(own.app).getState().sweep()
  expect(own.audioFor('Hello')).toEqual(audio(1))
  await own.transfer().openSnapshot(snapshotStore(own.app).getState().snapshots[0])
  await own.transfer().accept()
  expect(own.audioFor('Hello')).toEqual(audio(2))
})

test('an untidy bank joins the phrases that are here, adds the rest, and comes in once', async () => {
  const own = await recordingApp()
  await own.phrases().save({ label: 'Dog', text: 'Where’s the dog?', category: '' })
  const zip = zipOf({
    'bank/Family/02_Sleep_tight (2).wav': audio(1),
    'bank/Family/01_Sleep_tight.wav': audio(2),
    'bank/Family/._01_Sleep_tight.wav': 'resource fork',
    'bank/YES.WAV': audio(3),
    'bank/REC0001.wav': audio(4),
    'bank/cut off.wav': '',
    'bank/list.txt': Buffer.from('\ufeffPhrases', 'utf16le'),
  })
  const files = [fileOf('bank.zip', zip), fileOf('wheres the dog.mp3', audio(5))]
  const { found } = await own.importBank(files)
  await own.importBank(files)

  expect(found.leftOut).toEqual({ notAudio: 2, unnamed: 1, otherTakes: 1 })
  expect(['Sleep tight', 'Yes', 'Where’s the dog?'].map(own.audioFor)).toEqual([2, 3, 5].map(audio))
  expect(own.phrases().phrases).toMatchObject([
    { label: 'Dog' },
    { text: 'Sleep tight', category: 'Family' },
  ])
  expect([own.photos.files.size, await own.listDeleted()]).toEqual([3, []])
})

test('the plainest name among takes is kept, in whichever folder it lies', async () => {
  const own = await recordingApp()
  const zip = zipOf({ 'Pain 7.wav': audio(1), 'Health/Pain.wav': audio(2) })
  await own.importBank([fileOf('bank.zip', zip)])
  expect(own.audioFor('Pain')).toEqual(audio(2))
})

test.each([
  [fileOf('notes.pdf', '%PDF'), 'No audio was found'],
  [fileOf('REC0001.wav', audio(1)), 'Name each file by its words'],
  [{ name: 'bank.zip', size: 301e6 }, 'up to 300 MB'],
])('$name is refused with its cause', async (file, cause) => {
  expect((await (await recordingApp()).importBank([file])).message).toContain(cause)
})

test('a tile’s recording travels in an Open Board file', async () => {
  const [old, fresh] = [await recordingApp(), await recordingApp()]
  await old.recordings().save(old.tile('more').spokenText, audio(1))
  await old.transfer().exportBoards()
  await fresh.take('boards', old.files.shared.pop())
  expect(fresh.audioFor('more')).toEqual(audio(1))
})

test('a board’s sounds come in on request, and never replace the user’s own', async () => {
  const sounds = [1, 2].map((id) => ({
    id,
    data: `data:audio/mp3;base64,${Buffer.from(audio(id)).toString('base64')}`,
  }))
  const buttons = [
    { label: 'moo', sound_id: 1 },
    { label: 'hello', sound_id: 2 },
    { label: 'a', action: '+a', sound_id: 1 },
  ]
  for (const withRecordings of [true, false]) {
    const own = await recordingApp()
    await own.recordings().save('Hello', audio(3))
    await own.take('boards', fileOf('a.obf', board('Farm', buttons, { sounds })), {
      withRecordings,
    })
    const moo = withRecordings ? audio(1) : undefined
    expect(['moo', 'hello', 'a'].map(own.audioFor)).toEqual([moo, audio(3), undefined])
  }
})
