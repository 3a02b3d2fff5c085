import { noticeStore } from '@/lib/stores/notices'
import { symbolStore } from '@/lib/stores/symbols'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { isBeginnerPage } from '@/lib/symbols/first-words'
import { allTiles } from '@/lib/symbols/vocabulary'
import { createTestDevice } from '../support/test-app'

export async function openSymbolApp() {
  const device = await createTestDevice()

  async function launch() {
    const app = await device.launch()
    const symbols = symbolStore(app).getState
    await symbols().reload()
    const tiles = () =>
      allTiles(symbols().vocabulary).filter(({ pageId }) => !isBeginnerPage(pageId))
    return {
      app,
      device,
      photos: device.photos,
      symbols,
      tiles,
      launch,
      editor: tileEditorStore(app).getState(),
      notice: () => noticeStore(app).getState().notice,
      tile: (label: string) => tiles().find((tile) => tile.label === label)!,
      page: (key: string) => symbols().vocabulary.grids.get(`starter:${key}`)!.page,
    }
  }

  return launch()
}
