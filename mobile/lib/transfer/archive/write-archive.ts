import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import { type ArchiveLimits, FILE_LIMITS, MEGABYTE } from './limits'
import { createEntryCheck } from './read-archive'
import { Refusal } from './refusal'

const NOT_WORTH_PACKING = /\.(jpg|png|gif|webp|wav|mp3|m4a|aac|flac)$/

/** Refuses to grow past what `openArchive` takes, so whatever it writes can be read back. */
export function createArchiveWriter(limits: ArchiveLimits = FILE_LIMITS) {
  const check = createEntryCheck(limits)
  const chunks: Uint8Array[] = []
  let size = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    chunks.push(chunk)
    size += chunk.length
  })

  function checkSize() {
    if (size > limits.archiveMegabytes * MEGABYTE) throw tooMuch(limits)
  }

  return {
    add(path: string, bytes: Uint8Array) {
      try {
        check(path, bytes.length)
      } catch {
        throw tooMuch(limits)
      }
      const entry = NOT_WORTH_PACKING.test(path)
        ? new ZipPassThrough(path)
        : new ZipDeflate(path, { level: 1 })
      zip.add(entry)
      entry.push(bytes, true)
      checkSize()
    },
    finish() {
      zip.end()
      checkSize()
      return chunks
    },
  }
}

export function encodeJson(document: unknown) {
  return strToU8(JSON.stringify(document))
}

function tooMuch({ archiveMegabytes, entries }: ArchiveLimits) {
  return new Refusal('tooMuchToExport', { limit: archiveMegabytes, entries })
}
