import { FILE_LIMITS, MEGABYTE } from '@/lib/transfer/archive/limits'
import { Refusal } from '@/lib/transfer/archive/refusal'

/** The most that the app takes in, Recently deleted included. */
export const ROOM = { megabytes: 400, files: 40_000 }

/** Well above `ROOM`, since history and learning go on growing in an app that is full. */
export const BACKUP_LIMITS = {
  ...FILE_LIMITS,
  archiveMegabytes: 500,
  unpackedMegabytes: 1000,
  entries: 60_000,
}

export function checkRoom(fileSizes: Map<string, number>, databaseBytes: number) {
  const bytes = [...fileSizes.values()].reduce((sum, size) => sum + size, databaseBytes)
  if (bytes > ROOM.megabytes * MEGABYTE || fileSizes.size > ROOM.files) {
    throw new Refusal('noRoom', ROOM)
  }
}
