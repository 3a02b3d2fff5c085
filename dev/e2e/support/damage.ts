import { expect } from '@playwright/test'
import type { App } from './app'

/** Stops the app, overwrites the first page of a table or else of the file, and starts it again. */
export async function restartOnDamagedFile(app: App, table = '') {
  const { page } = app
  const [row] = await app.query(`SELECT rootpage FROM sqlite_schema WHERE name = '${table}'`)
  await page.route('**/stopped', (route) => route.fulfill({ contentType: 'text/html', body: '' }))
  await page.goto('/stopped')
  // The file stays locked until the app's worker has gone.
  await expect(() => page.evaluate(overwritePage, row?.rootpage ?? 1)).toPass()
  await page.goto('/')
}

/** expo-sqlite gives each file a random name, and a first page of its own that holds the real one. */
async function overwritePage(number: number) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite')
  for await (const handle of folder.values()) {
    const header = await (await handle.getFile()).slice(0, 512).text()
    if (!header.includes('glancewell.db\0')) continue
    const stream = await handle.createWritable({ keepExistingData: true })
    await stream.write({
      type: 'write',
      position: number * 4096,
      data: new Uint8Array(4096).fill(255),
    })
    await stream.close()
  }
}

/** Points the learned word pairs at another table's pages, while the app runs. */
export function damageWordPairs({ page }: App) {
  return page.evaluate(() =>
    glancewell.app.db.execAsync(`PRAGMA writable_schema = ON;
      UPDATE sqlite_schema SET rootpage = (SELECT rootpage FROM sqlite_schema WHERE name = 'profile')
        WHERE name = 'ngrams';
      PRAGMA writable_schema = RESET`)
  )
}
