import { isDamaged } from '@/db/integrity'
import { eraseDevice } from '@/lib/recovery/erase-device'
import { type Repair, repairDatabase, untoldRepair } from '@/lib/recovery/repair'
import { defineStore } from '@/lib/runtime/app'
import { matterStore } from './matter'

type RecoveryState = {
  /** The last repair, until the user has read of it. */
  untold: Repair | null
  isErasing: boolean
  acknowledge(): void
  findDamage(): Promise<boolean>
  /** Both start the app afresh. */
  repair(): Promise<void>
  eraseEverything(): Promise<void>
}

export const recoveryStore = defineStore<RecoveryState>((app) => (set) => {
  const { db, services, log } = app
  let restarting: Promise<unknown> | undefined

  /** Once only, however often it is asked. The next app tells the user of a failure. */
  async function restart(meanwhile: () => Promise<void>) {
    await (restarting ??= app.restart(meanwhile).catch(() => undefined))
  }

  untoldRepair.read(db).then((untold) => set({ untold }), log.catching('read repair'))

  return {
    untold: null,
    isErasing: false,
    acknowledge() {
      set({ untold: null })
      untoldRepair.write(db, null).catch(log.catching('save repair'))
    },
    findDamage: async () =>
      (await isDamaged(db, 'integrity_check').catch(log.catching('check database'))) ?? false,
    repair: () => restart(() => repairDatabase(services, Date.now())),
    async eraseEverything() {
      set({ isErasing: true })
      await matterStore(app).getState().releaseAll()
      await restart(() => eraseDevice(services))
    },
  }
})
