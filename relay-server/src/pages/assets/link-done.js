import { fetchPage } from './fetch-page.js'

const REFRESH_MS = 2000

setTimeout(awaitApp, REFRESH_MS)

async function awaitApp() {
  const shown = document.getElementById('outcome')
  if (shown.dataset.stage !== 'waiting') return
  const page = await fetchPage()
  const fresh = page?.getElementById('outcome')
  if (!fresh || fresh.dataset.stage === 'waiting') return setTimeout(awaitApp, REFRESH_MS)
  document.title = page.title
  shown.replaceWith(fresh)
}
