import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    include: ['{mobile,relay-server,dev}/test/**/*.test.ts'],
    testTimeout: 30_000,
  },
})
