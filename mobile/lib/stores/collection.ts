import { type CollectionTopic, recite } from '@glancewell/core/collection'
import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { defineStore } from '@/lib/runtime/app'
import { createAutosave } from '@/lib/runtime/autosave'
import { profileStore } from './profile'

type CollectionState = { next(topic: CollectionTopic): string }

const storedTurns = deviceValue('collectionTurns', z.record(z.string(), z.number()))

/** The stories, facts and jokes that ship in the app, and how many of each have been told. */
export const collectionStore = defineStore<CollectionState>((app) => () => {
  const turns: Record<string, number> = {}
  const advance = (key: string, by: number) => (turns[key] = (turns[key] ?? 0) + by)
  const loaded = storedTurns
    .read(app.db)
    .then((kept) => Object.entries(kept ?? {}).forEach(([key, count]) => advance(key, count)))
    .catch(app.log.catching('read turns'))
  const save = createAutosave(app, 'save turns', () =>
    loaded.then(() => storedTurns.write(app.db, turns))
  )

  return {
    next(topic) {
      const { language, adultTexts } = profileStore(app).getState().profile
      const turn = advance(`${language} ${topic}`, 1) - 1
      void save()
      return recite(topic, language, turn, { forAdult: adultTexts })
    },
  }
})
