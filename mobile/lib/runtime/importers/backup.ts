import { readProfile, writeProfile } from '@/db/profile'
import { accessChoice } from '@/lib/access/trial'
import { DEFAULT_PROFILE, type Profile, RANGES } from '@/lib/profile'
import type { Snapshot } from '@/lib/recovery/snapshots'
import type { App } from '@/lib/runtime/app'
import { editHistoryStore } from '@/lib/stores/edit-history'
import { noteStore } from '@/lib/stores/notes'
import { phraseStore } from '@/lib/stores/phrases'
import { predictionStore } from '@/lib/stores/prediction'
import { profileStore } from '@/lib/stores/profile'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { recordingStore } from '@/lib/stores/recordings'
import { snapshotStore } from '@/lib/stores/snapshots'
import { symbolStore } from '@/lib/stores/symbols'
import { userFileStore } from '@/lib/stores/user-files'
import { wordStore } from '@/lib/stores/words'
import { withFirstWords } from '@/lib/symbols/first-words'
import { starterSet } from '@/lib/symbols/starter'
import { type Job, stepOf } from '@/lib/transfer/archive/job'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { previewRestore } from '@/lib/transfer/backup/changes'
import type { Backup } from '@/lib/transfer/backup/format'
import { gatherFiles, gatherSections } from '@/lib/transfer/backup/gather'
import { readBackup } from '@/lib/transfer/backup/read-backup'
import { gatherHeld, restoreSections } from '@/lib/transfer/backup/restore'
import { SECTION_NAMES } from '@/lib/transfer/backup/sections'
import type { FoundOf } from '@/lib/transfer/found'
import type { Importer } from './importer'

export const backupImporter: Importer<FoundOf<'backup'>> = {
  read: async (app, file, job) => offerRestore(app, await readBackup(file, job), job),
  async store(app, { backup, mode, withSettings }, job) {
    const settings = profileStore(app).getState
    // Storage keeps the way of selecting that works until the restored one has passed its trial.
    function profile() {
      const { setupDone, provenAccess, profile } = settings()
      return { ...backup.profile, ...(setupDone && (provenAccess ?? accessChoice(profile))) }
    }
    const replacing = mode === 'replace'
    const takesSettings = replacing || withSettings
    const context = contextOf(app)
    const writeRows = () =>
      app.db.transaction(async (tx) => {
        await restoreSections(tx, backup, mode, context, stepOf(job, 0.4, 1))
        const ifNew = { id: context.newId(), createdAt: context.now }
        if (takesSettings) await writeProfile(tx, profile(), ifNew)
      })
    const { add } = userFileStore(app).getState()
    await add(backup.files, writeRows, { job: stepOf(job, 0, 0.4), replacing })
    editHistoryStore(app).getState().forget()
    if (takesSettings) settings().update(backup.profile)
    await Promise.all(
      [
        phraseStore,
        quickPhraseStore,
        noteStore,
        wordStore,
        symbolStore,
        recordingStore,
        predictionStore,
      ].map((store) => store(app).getState().reload())
    )
  },
}

/** A snapshot is gone back to as a backup is restored, so the link and the plan stay as they are. */
export async function readSnapshot(
  app: App,
  snapshot: Snapshot,
  job: Job
): Promise<FoundOf<'backup'>> {
  const { read } = snapshotStore(app).getState()
  const backup = await read(snapshot, async (db) => {
    const { sections, failures } = await gatherSections(db, SECTION_NAMES, job)
    if (failures.length > 0) throw failures[0]
    return {
      ...sections,
      createdAt: new Date(snapshot.takenAt).toISOString(),
      profile: (await readProfile(db)) ?? profileStore(app).getState().profile,
      files: await gatherFiles(db, app.services.userFiles),
    }
  }).catch((cause) => {
    app.log.record('read snapshot', cause)
    throw new Refusal('snapshotUnreadable')
  })
  return { ...(await offerRestore(app, backup, job)), source: 'snapshot', mode: 'replace' }
}

/** Replace is offered first only on a device where nothing has been made or tuned yet. */
async function offerRestore(app: App, backup: Backup, job: Job): Promise<FoundOf<'backup'>> {
  const { profile, setupDone } = profileStore(app).getState()
  const held = await gatherHeld(app.db, stepOf(job, 1, 1))
  const isTuned = settingsThatDiffer(profile, DEFAULT_PROFILE).some((name) => name in RANGES)
  const isUnused = !isTuned && Object.values(held).every((rows) => rows.length === 0)
  return {
    kind: 'backup',
    source: 'backup',
    backup,
    changes: await previewRestore(held, backup, contextOf(app), job),
    differentSettings: settingsThatDiffer(profile, backup.profile).length,
    mode: isUnused ? 'replace' : 'add',
    withSettings: !setupDone,
  }
}

function settingsThatDiffer(one: Profile, other: Profile) {
  const names = Object.keys(one) as (keyof Profile)[]
  return names.filter((name) => JSON.stringify(one[name]) !== JSON.stringify(other[name]))
}

function contextOf(app: App) {
  const { language } = profileStore(app).getState().profile
  return {
    starter: withFirstWords(starterSet(language), language),
    now: Date.now(),
    newId: app.services.newId,
  }
}
