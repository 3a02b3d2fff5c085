import { readProfile, writeProfile } from '@/db/profile'
import {
  accessChoice,
  type AccessChoice,
  needsTrial,
  type ReliedOn,
  wayBack,
} from '@/lib/access/trial'
import { parseProfile } from '@/lib/mend-profile'
import { DEFAULT_PROFILE, inLanguage, LANGUAGES, type Profile, profileSchema } from '@/lib/profile'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'

/** A copy outside the database, so that a damaged one does not put a switch user back on touch. */
const SPARE = 'spareProfile'

type ProfileState = {
  profile: Profile
  /** `unreadable`: storage failed, so the app runs on the spare copy and overwrites nothing. */
  stored: 'loading' | 'none' | 'saved' | 'unreadable'
  setupDone: boolean
  /** While a new way of selecting is on trial, the way that worked. Storage keeps this one. */
  provenAccess: AccessChoice | null
  load(): Promise<void>
  /** For a database that has failed, or has not answered yet. */
  loadSpare(): Promise<void>
  update(change: Partial<Profile>): void
  /** Setup puts a change on trial only if it could take away a way that has been used. */
  noteUse(way: ReliedOn): void
  finishSetup(): void
  confirmAccess(): void
  revertAccess(): void
}

export const profileStore = defineStore<ProfileState>((app) => (set, get) => {
  const { secrets } = app.services
  const notices = noticeStore(app).getState()
  let reliedOn: ReliedOn = 'nothing'

  function commit(change: Partial<ProfileState>) {
    set(change)
    const { profile, provenAccess, setupDone, stored } = get()
    followLanguage(profile)
    if (!setupDone) return
    if (stored === 'unreadable')
      return notices.show({ text: app.i18n.t('storageFailed'), tone: 'error' })
    const ifNew = { id: app.services.newId(), createdAt: Date.now() }
    const kept = { ...profile, ...provenAccess }
    Promise.all([
      writeProfile(app.db, kept, ifNew),
      secrets.write(SPARE, JSON.stringify(kept)),
    ]).catch(notices.catchStorage('save settings'))
  }

  function adopt(profile: Profile | null, stored: ProfileState['stored']) {
    const [language = 'en'] = app.services
      .preferredLanguages()
      .flatMap((code) => LANGUAGES.filter((known) => known === code))
    set({ profile: profile ?? { ...DEFAULT_PROFILE, language }, stored, setupDone: !!profile })
    followLanguage(get().profile)
  }

  async function readSpare() {
    return parseProfile(await secrets.read(SPARE).catch(app.log.catching('read spare settings')))
  }

  async function load() {
    const profile = await readProfile(app.db, readSpare)
    if (profile) return adopt(profile, 'saved')
    const spare = await readSpare()
    adopt(spare, spare ? 'saved' : 'none')
    if (spare) commit({})
  }

  async function loadSpare() {
    const spare = await readSpare()
    if (get().stored === 'loading') adopt(spare, 'unreadable')
  }

  function followLanguage({ language }: Profile) {
    if (app.i18n.language !== language) void app.i18n.changeLanguage(language)
  }

  return {
    profile: DEFAULT_PROFILE,
    stored: 'loading',
    setupDone: false,
    provenAccess: null,
    load: () =>
      load().catch((cause) => {
        app.log.record('read settings', cause)
        return loadSpare()
      }),
    loadSpare,
    update(change) {
      const before = get()
      const profile = profileSchema.parse({
        ...inLanguage(before.profile, change.language),
        ...change,
      })
      const proven = before.provenAccess ?? accessChoice(before.profile)
      const onTrial = needsTrial(profile, proven, before.setupDone ? 'method' : reliedOn)
      commit({ profile, provenAccess: onTrial ? wayBack(profile, proven) : null })
    },
    noteUse(way) {
      if (reliedOn !== 'method') reliedOn = way
    },
    finishSetup: () => commit({ setupDone: true }),
    confirmAccess: () => commit({ provenAccess: null }),
    revertAccess: () =>
      commit({ profile: { ...get().profile, ...get().provenAccess }, provenAccess: null }),
  }
})
