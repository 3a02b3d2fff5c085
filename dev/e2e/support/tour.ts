import type { App } from './app'

/**
 * Walks by touch, in English, through screens, dialogs and states, and calls `stop` at each. There
 * it is checked for reach by every method, for fit at every size, and by axe.
 */
export type Tour = (app: App, stop: (place: string) => Promise<void>) => Promise<void>
