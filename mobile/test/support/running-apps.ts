import type { App } from '@/lib/runtime/app'

export const runningApps = new Set<App>()
