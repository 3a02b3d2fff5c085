import { parseProfile } from '@/lib/mend-profile'
import type { Profile } from '@/lib/profile'
import type { Db } from './database'

/** Null until Setup has been finished, and for a row that holds no settings. */
export async function readProfile(db: Db, readSpare?: () => Promise<Profile | null>) {
  const row = await db.getFirstAsync<{ settings: string }>('SELECT settings FROM profile', [])
  return parseProfile(row?.settings, readSpare)
}

export async function writeProfile(
  db: Db,
  profile: Profile,
  ifNew: { id: string; createdAt: number }
) {
  await db.runAsync(
    `INSERT INTO profile (only_row, id, settings, created_at) VALUES (1, ?, ?, ?)
     ON CONFLICT (only_row) DO UPDATE SET settings = excluded.settings`,
    [ifNew.id, JSON.stringify(profile), ifNew.createdAt]
  )
}

export async function deleteProfile(db: Db) {
  await db.runAsync('DELETE FROM profile', [])
}
