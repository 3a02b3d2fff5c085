import { test as base, expect } from '@playwright/test'
import { serveBuild } from '../../browser/serve-build'
import { type App, driveApp } from './app'
import { clickUnhurried } from './unhurried'

export { expect }

export const test = base.extend<{ app: App }, { buildUrl: string }>({
  buildUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find what a fixture needs
    async ({}, provide) => {
      const build = await serveBuild()
      await provide(build.url)
      build.close()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ buildUrl }, provide) => provide(buildUrl),
  async app({ page }, provide) {
    const uncaught: string[] = []
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message))
    const app = driveApp(page)
    await clickUnhurried(page, app.wait)
    await provide(app)
    expect(uncaught).toEqual([])
  },
})
