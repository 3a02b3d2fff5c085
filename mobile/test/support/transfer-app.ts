import { addLearnedMessages } from '@/db/learned-messages'
import { addLearnedWords } from '@/db/learned-words'
import { addNGrams } from '@/db/ngrams'
import { insertUtterances } from '@/db/utterances'
import { phraseStore } from '@/lib/stores/phrases'
import { profileStore } from '@/lib/stores/profile'
import { symbolStore } from '@/lib/stores/symbols'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { transferStore } from '@/lib/stores/transfer'
import { wordStore } from '@/lib/stores/words'
import { photoPath } from '@/lib/symbols/picture'
import { pageSchema, tileSchema } from '@/lib/symbols/tile'
import { allTiles, byId } from '@/lib/symbols/vocabulary'
import type { PickedFile } from '@/lib/transfer/archive/files'
import { gatherSections } from '@/lib/transfer/backup/gather'
import { SECTION_NAMES } from '@/lib/transfer/backup/sections'
import type { Found } from '@/lib/transfer/found'
import { createTestJob } from './memory-files'
import { createTestDevice } from './test-app'

type Device = Awaited<ReturnType<typeof createTestDevice>>

export type Install = Awaited<ReturnType<typeof freshInstall>>

export async function freshInstall(services = {}) {
  return relaunch(await createTestDevice(services))
}

export async function relaunch(device: Device) {
  await device.launch()
  return installOn(device)
}

/** Handles on the app that is running now. */
export function installOn(device: Device) {
  const { files, photos } = device
  const app = device.runningApp()
  const transfer = transferStore(app).getState
  const settings = profileStore(app).getState
  return {
    device,
    app,
    files,
    photos,
    transfer,
    settings,
    symbols: symbolStore(app).getState,
    editor: tileEditorStore(app).getState(),
    phrases: phraseStore(app).getState,
    words: wordStore(app).getState,
    tile: (label: string) =>
      allTiles(symbolStore(app).getState().vocabulary).find((tile) => tile.label === label)!,
    async backUp(withHistory = false) {
      await transfer().exportBackup(withHistory)
      return files.shared.pop()!
    },
    async take(kind: Found['kind'], file: PickedFile, choices?: Partial<Found>) {
      files.toPick.push(file)
      await transfer().pick(kind)
      return transfer().accept(choices)
    },
    async snapshot() {
      const { sections } = await gatherSections(app.db, SECTION_NAMES, createTestJob())
      return {
        ...sections,
        tiles: byId(sections.tiles),
        profile: settings().profile,
        photos: new Map(photos.files),
      }
    },
  }
}

/** A switch user's app, with something of every kind in it. */
export async function usedInstall(photoCount = 3) {
  const install = await freshInstall()
  const { app, photos, settings, symbols, editor, phrases, words } = install
  settings().update({ accessMethod: 'switch', switchCount: 2, scanMs: 2500, rate: 0.8 })
  settings().finishSetup()
  await phrases().save({ label: 'Water', text: 'I need water', category: 'Needs' })
  await phrases().save({ label: 'Night', text: 'Good night, Zoë 🌙', category: '' })
  await words().save({ word: 'Siobhán', sayAs: 'shiv awn' })

  const language = 'en'
  const at = Date.UTC(2026, 0, 1)
  await addLearnedWords(app.db, [{ language, word: 'rooibos', frequency: 4, lastUsedAt: at }])
  await addNGrams(app.db, [{ language, context: 'want', next: 'rooibos', count: 4 }])
  await addLearnedMessages(app.db, [{ language, text: 'I want rooibos', count: 4, lastUsedAt: at }])
  await insertUtterances(app.db, [
    { id: 'said-1', text: 'I want rooibos', spokenAt: at, wasOffline: true },
  ])

  const [renamed, removed] = allTiles(symbols().vocabulary)
  await editor.revise(renamed, { label: 'Sam' })
  await editor.removeTile(removed)
  const page = pageSchema.parse({ id: 'family', name: 'Family', rows: 4, columns: 12 })
  const tiles = Array.from({ length: photoCount }, (_, index) => {
    const path = photoPath(`cousin-${index}`, 'jpg')
    const label = `Cousin ${index}`
    photos.files.set(path, new TextEncoder().encode(`pixels of ${label}`))
    const place = { id: label, pageId: page.id, position: index * 2 }
    return tileSchema.parse({ ...place, label, spokenText: label, picture: `photo:${path}` })
  })
  await symbols().addPages({ pages: [page], tiles })
  return install
}
