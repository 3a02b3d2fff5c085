import type { Device } from '@glancewell/core/contract/home'
import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { isLocal } from '@/lib/home/provider'
import { defineStore } from '@/lib/runtime/app'
import { createAutosave } from '@/lib/runtime/autosave'
import { linkStore } from './link'
import { noticeStore } from './notices'
import { profileStore } from './profile'

const choicesSchema = z.object({
  /** A tick is for the name too, so it lapses when "Spare plug" becomes "Oxygen". */
  ticks: z.array(z.object({ endpointId: z.string(), name: z.string() })),
  /** When the home that the ticks are for was linked. Another may have a plug of the same name. */
  linkedAt: z.number().nullable(),
})
type Choices = z.infer<typeof choicesSchema>

type HomeChoiceState = Choices & {
  setTicked(device: Device, ticked: boolean): void
  setFavourite(endpointId: string, favourite: boolean): void
}

const stored = deviceValue('homeChoices', choicesSchema)

/** Which devices a supporter has allowed, and which come first. */
export const homeChoiceStore = defineStore<HomeChoiceState>((app) => (set, get) => {
  const link = linkStore(app)
  const loaded = Promise.all([stored.read(app.db), link.getState().loaded]).then(([choices]) =>
    adopt(choices ?? get())
  )
  loaded.catch(noticeStore(app).getState().catchStorage('read device choices'))
  // What could not be read is never overwritten.
  const save = createAutosave(app, 'save device choices', () =>
    loaded.then(() => stored.write(app.db, choicesSchema.parse(get())))
  )

  function adopt({ ticks, ...chosenFor }: Choices) {
    const { linkedAt } = link.getState()
    set({
      linkedAt,
      ticks: chosenFor.linkedAt === linkedAt ? ticks : ticks.filter(isLocal),
    })
  }

  link.subscribe(({ linkedAt }) => linkedAt !== get().linkedAt && adopt(get()))

  return {
    linkedAt: null,
    ticks: [],
    setTicked({ endpointId, name }, ticked) {
      const others = get().ticks.filter((tick) => tick.endpointId !== endpointId)
      set({ ticks: ticked ? [...others, { endpointId, name }] : others })
      void save()
    },
    setFavourite(endpointId, favourite) {
      const { profile, update } = profileStore(app).getState()
      const others = profile.starredDevices.filter((id) => id !== endpointId)
      update({ starredDevices: favourite ? [...others, endpointId] : others })
    },
  }
})

/**
 * Only the household knows what a plug powers or a script does, so a supporter must allow each. In
 * Matter, a motor calls itself a blind whatever it moves.
 */
export function needsTick(device: Device) {
  return device.kind === 'blind'
    ? isLocal(device)
    : ['other', 'scene', 'script'].includes(device.kind)
}

export function isAllowed({ ticks }: Choices, device: Device) {
  const { endpointId, name } = device
  return (
    !needsTick(device) || ticks.some((tick) => tick.endpointId === endpointId && tick.name === name)
  )
}
