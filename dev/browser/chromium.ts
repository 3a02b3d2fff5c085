import which from 'which'

/** The headless shell comes first, since it is much the quickest to open a page. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome']

export function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return path
}
