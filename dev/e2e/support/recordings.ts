import { humOf } from '../../stand-ins/hum'
import type { App } from './app'

export const AS_ON_IPHONE = { 'voice-switches': { iPhone: true } }

/** Picks an audio file for each name. One that is listed in `contents` holds that instead of a hum. */
export async function pickBank(app: App, names: string[], contents: Record<string, Buffer> = {}) {
  const files = names.map((name, index) => ({
    name,
    mimeType: '',
    buffer: contents[name] ?? Buffer.from(humOf(400, 200 + index)),
  }))
  const chooser = app.page.waitForEvent('filechooser')
  await app.tap('Import files')
  await (await chooser).setFiles(files)
  await app.control('Check the words').waitFor()
}

/** Call it before `launch`. It gives the seconds of each stored file that Chromium played to its end. */
export async function listenForRecordings({ page }: App) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype
    window.secondsPlayed = []
    HTMLMediaElement.prototype.play = function () {
      // The app unloads a file as it ends, which may come before the `ended` event.
      const note = () => {
        if (!this.ended) return
        this.removeEventListener('timeupdate', note, true)
        window.secondsPlayed.push(this.played.end(0) - this.played.start(0))
      }
      if (this.src.startsWith('blob:')) this.addEventListener('timeupdate', note, true)
      return play.call(this)
    }
  })
  return () => page.evaluate(() => window.secondsPlayed)
}
