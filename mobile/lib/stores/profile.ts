import { readProfile, writeProfile } from '@/db/profile'
import { DEFAULT_PROFILE, LANGUAGES, type Profile, profileSchema } from '@/lib/profile'
import { defineStore } from './app'
import { noticeStore } from './notices'

/** A wrong value in any of these leaves the communicator unable to change it back. */
const STRANDING_SETTINGS = [
  'accessMethod',
  'selectGesture',
  'pointerSource',
  'switchSource',
  'switchCount',
  'advanceKey',
  'selectKey',
] as const

export type AccessChoice = Pick<Profile, (typeof STRANDING_SETTINGS)[number]>

type ProfileState = {
  profile: Profile
  /** `unreadable`: storage failed, so the app runs on what Setup gives and overwrites nothing. */
  stored: 'loading' | 'none' | 'saved' | 'unreadable'
  setupDone: boolean
  /** While a new way of selecting is on trial, the way that worked. Storage keeps this one. */
  provenAccess: AccessChoice | null
  load(): Promise<void>
  update(change: Partial<Profile>): void
  finishSetup(): void
  confirmAccess(): void
  revertAccess(): void
}

export const profileStore = defineStore<ProfileState>((app) => (set, get) => {
  function commit(change: Partial<ProfileState>) {
    set(change)
    const { profile, provenAccess, setupDone, stored } = get()
    followLanguage(profile)
    if (!setupDone || stored === 'unreadable') return
    const ifNew = { id: app.services.newId(), createdAt: Date.now() }
    writeProfile(app.db, { ...profile, ...provenAccess }, ifNew).catch(
      noticeStore(app).getState().storageFailed
    )
  }

  function followLanguage({ language }: Profile) {
    if (app.i18n.language !== language) void app.i18n.changeLanguage(language)
  }

  return {
    profile: DEFAULT_PROFILE,
    stored: 'loading',
    setupDone: false,
    provenAccess: null,
    async load() {
      const [language = 'en'] = app.services
        .preferredLanguages()
        .flatMap((code) => LANGUAGES.filter((known) => known === code))
      try {
        const profile = await readProfile(app.db)
        if (profile) set({ profile, stored: 'saved', setupDone: true })
        else set({ profile: { ...DEFAULT_PROFILE, language }, stored: 'none' })
      } catch {
        set({ profile: { ...DEFAULT_PROFILE, language }, stored: 'unreadable' })
      }
      followLanguage(get().profile)
    },
    update(change) {
      const before = get()
      const profile = profileSchema.parse({ ...before.profile, ...change })
      const proven = before.provenAccess ?? accessChoice(before.profile)
      const onTrial =
        before.setupDone && STRANDING_SETTINGS.some((name) => profile[name] !== proven[name])
      commit({ profile, provenAccess: onTrial ? proven : null })
    },
    finishSetup: () => commit({ setupDone: true }),
    confirmAccess: () => commit({ provenAccess: null }),
    revertAccess: () =>
      commit({ profile: { ...get().profile, ...get().provenAccess }, provenAccess: null }),
  }
})

export function accessChoice(profile: Profile) {
  return Object.fromEntries(STRANDING_SETTINGS.map((name) => [name, profile[name]])) as AccessChoice
}
