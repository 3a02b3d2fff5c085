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
