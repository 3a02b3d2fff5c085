import { z } from 'zod'
import type { Profile } from '@/lib/profile'
import type { PageSet } from '@/lib/symbols/tile'
import type { FileBatch } from '@/lib/user-files'
import type { Sections } from './sections'

/** Rises with any change that an older app would misread or drop. */
export const BACKUP_VERSION = 2
export const PROFILE_ENTRY = 'profile.json'

export const versionSchema = z.object({ version: z.int().positive() })

export const manifestSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  /** Every other entry, in the order of its rows. The unzipper checks no checksum of its own. */
  sha256: z.record(z.string(), z.string()),
})

export type Backup = Sections & { createdAt: string; profile: Profile; files: FileBatch }

/** A backup also carries deleted rows, or a deleted starter tile would come back. */
export function withoutDeleted({ pages, tiles }: PageSet): PageSet {
  const gone = new Set(pages.filter((page) => page.deletedAt !== null).map((page) => page.id))
  return {
    pages: pages.filter((page) => !gone.has(page.id)),
    tiles: tiles.filter((tile) => tile.deletedAt === null && !gone.has(tile.pageId)),
  }
}
