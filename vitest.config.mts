import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    include: ['{core,mobile,relay-server,dev}/test/**/*.test.ts'],
    setupFiles: ['mobile/test/support/stop-apps.ts'],
    testTimeout: 30_000,
  },
})
