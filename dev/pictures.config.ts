import { defineConfig } from '@playwright/test'
import tests from './playwright.config'

export default defineConfig(tests, {
  testMatch: 'manual-pictures.ts',
  use: { deviceScaleFactor: 1.5 },
})
