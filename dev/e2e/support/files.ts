import { zipSync } from 'fflate'
import type { App } from './app'

export async function pickFile(
  app: App,
  control: string,
  name: string,
  contents: Uint8Array | string
) {
  const chooser = app.page.waitForEvent('filechooser')
  await app.tap(control)
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(contents) })
}

export async function download(app: App, control: string) {
  const started = app.page.waitForEvent('download')
  await app.tap(control)
  return Buffer.concat(await (await (await started).createReadStream()).toArray())
}

export const BOARD = JSON.stringify({
  format: 'open-board-0.1',
  id: 'garden',
  name: 'Garden',
  buttons: [{ id: '1', label: 'rake', vocalization: 'Pass me the rake', image_id: 'a' }],
  images: [{ id: 'a', url: 'https://pictures.example/rake.png' }],
  grid: { rows: 1, columns: 1, order: [['1']] },
})

export const PICTURE_SET = zipSync({
  'apple_crumble.svg': Buffer.from('<svg width="77" height="77"><circle r="40"/></svg>'),
  'holiday.jpg': Buffer.from('a photo'),
})
