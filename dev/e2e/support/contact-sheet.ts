import type { Browser } from '@playwright/test'

export async function saveContactSheet(browser: Browser, pictures: Buffer[], path: string) {
  const page = await browser.newPage({ viewport: { width: 1930, height: 800 } })
  const images = pictures.map(
    (picture) => `<img src="data:image/png;base64,${picture.toString('base64')}">`
  )
  await page.setContent(`
    <style>
      body { background: gray; margin: 4px }
      img { float: left; margin: 4px }
      img:nth-of-type(6) { clear: left; height: 600px }
      img:nth-of-type(7) { height: 600px }
      img:nth-of-type(n + 8) { width: 610px }
    </style>${images.join('')}`)
  await page.screenshot({ path, fullPage: true })
  await page.close()
}
