import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { DRAFT_NAMES } from '@/db/erasure'
import { withoutMentions } from '@/lib/prediction/text'
import { type App, defineStore } from '@/lib/runtime/app'
import { createAutosave } from '@/lib/runtime/autosave'
import { erasureStore } from './erasure'

type DraftState = {
  /** Text that is typed and not yet sent, by the name of its field. It outlives a restart. */
  drafts: Record<string, string>
  keep(name: string, text: string): void
}

const stored = deviceValue(DRAFT_NAMES.fields, z.record(z.string(), z.string()))

export const draftStore = defineStore<DraftState>((app) => (set, get) => {
  const save = createAutosave(app, 'save draft', () => stored.write(app.db, get().drafts))

  stored.read(app.db).then((drafts) => {
    const typedMeanwhile = get().drafts
    set({ drafts: { ...drafts, ...typedMeanwhile } })
    if (Object.keys(typedMeanwhile).length > 0) void save()
  }, app.log.catching('read draft'))

  erasureStore(app)
    .getState()
    .onErased(({ word }) => {
      for (const [name, text] of Object.entries(get().drafts)) {
        get().keep(name, word ? withoutMentions(text, word) : '')
      }
      void save()
    })

  return {
    drafts: {},
    keep(name, text) {
      if (text === (get().drafts[name] ?? '')) return
      set({ drafts: { ...get().drafts, [name]: text } })
      void save()
    },
  }
})

/** For a store that shows a draft as its own. `show` hears each later change. */
export function followDraft(app: App, name: string, show: (text: string) => void) {
  const store = draftStore(app)
  store.subscribe(({ drafts }, before) => {
    if (drafts[name] !== before.drafts[name]) show(drafts[name] ?? '')
  })
  const { drafts, keep } = store.getState()
  return { text: drafts[name] ?? '', keep: (text: string) => keep(name, text) }
}
