import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

/** Long simulations, tests that start other programs, and those that replace a module or a global. */
const SLOW = [
  'dev/test/{assistant,bed,eyes,matter,try-out}/**/*.test.ts',
  'dev/test/{clumsy,inspect-import,misspellings,other-room,talking-speed,tracing,tracking/pointer,upnp/gmediarender}.test.ts',
  'mobile/test/recovery/*.test.ts',
  'mobile/test/{eyes/pages,requests/understand}.test.ts',
  'mobile/test/{backup/add-or-replace,open-board/boards,open-board/round-trip}.test.ts',
  'mobile/test/{look/plurals,plan/store-billing,tracking/face-camera}.test.ts',
  'relay-server/test/{intercom,start-up}.test.ts',
]

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    setupFiles: ['mobile/test/support/stop-apps.ts'],
    maxWorkers: '100%',
    projects: [
      {
        extends: true,
        test: {
          name: 'quick',
          include: ['{core,mobile,relay-server,dev}/test/**/*.test.ts'],
          exclude: SLOW,
          // Loading the app afresh for each file would take longer than the tests do.
          isolate: false,
          restoreMocks: true,
          testTimeout: 60_000,
        },
      },
      { extends: true, test: { name: 'slow', include: SLOW, testTimeout: 120_000 } },
    ],
  },
})
