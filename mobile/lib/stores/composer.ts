import { defineStore } from '@/lib/runtime/app'
import { type Composer, createComposer } from '@/lib/symbols/composer'
import { messageStore } from './message'
import { profileStore } from './profile'
import { symbolStore } from './symbols'

/** What each tile would say next. It is made afresh when the message, the tiles or a setting change. */
export const composerStore = defineStore<{ composer: Composer }>((app) => (set) => {
  const [messages, symbols, profiles] = [messageStore(app), symbolStore(app), profileStore(app)]
  const current = () => ({
    composer: createComposer(
      messages.getState().message,
      symbols.getState().vocabulary,
      profiles.getState().profile
    ),
  })
  for (const store of [messages, symbols, profiles]) store.subscribe(() => set(current()))
  return current()
})
