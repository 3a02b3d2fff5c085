import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { defineStore } from '@/lib/runtime/app'
import { messageStore } from './message'
import { speechStore } from './speech'

const stored = deviceValue('firstHint', z.boolean())

/** From the end of Setup until something written is first heard, the empty message says how to write. */
export const firstHintStore = defineStore<{ showing: boolean; begin(): void }>(
  (app) => (set, get) => {
    function keep(showing: boolean) {
      set({ showing })
      stored.write(app.db, showing).catch(app.log.catching('keep hint'))
    }

    stored
      .read(app.db)
      .then((showing) => showing && set({ showing }))
      .catch(app.log.catching('read hint'))
    speechStore(app).subscribe(({ speaking }, before) => {
      if (!get().showing || !speaking || before.speaking) return
      if (messageStore(app).getState().message.text) keep(false)
    })

    return { showing: false, begin: () => keep(true) }
  }
)
