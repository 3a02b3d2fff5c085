import { addLearnedMessages } from '@/db/learned-messages'
import { addLearnedWords } from '@/db/learned-words'
import { addNGrams } from '@/db/ngrams'
import { insertUtterances } from '@/db/utterances'
import { phraseStore } from '@/lib/stores/phrases'
import { profileStore } from '@/lib/stores/profile'
import { symbolStore } from '@/lib/stores/symbols'
import { transferStore } from '@/lib/stores/transfer'
import { wordStore } from '@/lib/stores/words'
import { photoPath } from '@/lib/symbols/picture'
import { pageSchema, tileSchema } from '@/lib/symbols/tile'
import { allTiles } from '@/lib/symbols/vocabulary'
import type { PickedFile } from '@/lib/transfer/archive/files'
import { gatherSections } from '@/lib/transfer/backup/gather'
import type { Found } from '@/lib/transfer/found'
import { createTestJob } from './memory-files'
import { createTestDevice } from './test-app'

export type Install = Awaited<ReturnType<typeof freshInstall>>

export async function freshInstall(services = {}) {
  const device = await createTestDevice(services)
  const { files, photos } = device
  const app = await device.launch()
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
    phrases: phraseStore(app).getState,
    words: wordStore(app).getState,
    async backUp(withHistory = false) {
      await transfer().exportBackup(withHistory)
      return files.shared.pop()!
    },
    async take(kind: Found['kind'], file: PickedFile) {
      files.toPick.push(file)
      await transfer().pick(kind)
      return transfer().accept()
    },
    async snapshot() {
      const { tiles, ...sections } = await gatherSections(app.db, true, createTestJob())
      return {
        ...sections,
        tiles: new Map(tiles.map((tile) => [tile.id, tile])),
        profile: settings().profile,
        photos: new Map(photos.files),
      }
    },
  }
}

/** A switch user's app, with something of every kind in it. */
export async function usedInstall(photoCount = 3) {
  const install = await freshInstall()
  const { app, photos, settings, symbols, phrases, words } = install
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
  await symbols().save({ tiles: [{ ...renamed, label: 'Sam', followsLanguage: false }] })
  await symbols().removeTile(removed)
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
