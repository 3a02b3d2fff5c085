import { writeProfile } from '@/db/profile'
import { accessChoice } from '@/lib/access/trial'
import { phraseStore } from '@/lib/stores/phrases'
import { predictionStore } from '@/lib/stores/prediction'
import { profileStore } from '@/lib/stores/profile'
import { symbolStore } from '@/lib/stores/symbols'
import { userFileStore } from '@/lib/stores/user-files'
import { wordStore } from '@/lib/stores/words'
import { stepOf } from '@/lib/transfer/archive/job'
import { mergeSections } from '@/lib/transfer/backup/merge'
import { readBackup } from '@/lib/transfer/backup/read-backup'
import type { FoundOf } from '@/lib/transfer/found'
import { batchOf } from '@/lib/user-files'
import type { Importer } from './importer'

export const backupImporter: Importer<FoundOf<'backup'>> = {
  read: async (_, file, job) => ({ kind: 'backup', backup: await readBackup(file, job) }),
  async store(app, { backup }, job) {
    const settings = profileStore(app).getState
    // Storage keeps the way of selecting that works until the restored one has passed its trial.
    function profile() {
      const { setupDone, provenAccess, profile } = settings()
      return { ...backup.profile, ...(setupDone && (provenAccess ?? accessChoice(profile))) }
    }
    const { newId } = app.services
    const now = Date.now()
    const writeRows = () =>
      app.db.transaction(async (tx) => {
        await mergeSections(tx, backup, { newId, now }, stepOf(job, 0.4, 1))
        await writeProfile(tx, profile(), { id: newId(), createdAt: now })
      })
    await userFileStore(app)
      .getState()
      .add(batchOf(backup.photos), writeRows, { job: stepOf(job, 0, 0.4) })
    settings().update(backup.profile)
    await Promise.all(
      [phraseStore, wordStore, symbolStore, predictionStore].map((store) =>
        store(app).getState().reload()
      )
    )
  },
}
