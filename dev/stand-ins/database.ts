import { systemServices } from '@/lib/device/system'

const WIPE_KEY = 'wipe-database'

let onlyTab: Promise<void> | undefined

/** A second tab cannot open the same database, so it waits until the first has closed. */
export async function openBrowserDatabase() {
  await (onlyTab ??= new Promise((granted) => {
    void navigator.locks.request('database', () => new Promise(() => granted()))
  }))
  if (localStorage.getItem(WIPE_KEY)) {
    const files = await navigator.storage.getDirectory()
    for (const name of await Array.fromAsync(files.keys())) {
      await files.removeEntry(name, { recursive: true })
    }
    localStorage.removeItem(WIPE_KEY)
  }
  return systemServices.openDatabase()
}

/** Its files are locked while it is open. */
export function wipeDatabaseAtNextLoad() {
  localStorage.setItem(WIPE_KEY, 'yes')
}
