import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import { FILE_LIMITS, MEGABYTE } from './limits'
import { createEntryCheck } from './read-archive'
import { Refusal } from './refusal'

const ALREADY_PACKED = /\.(jpg|png|gif|webp)$/

/** Refuses to grow past what `openArchive` takes, so whatever it writes can be read back. */
export function createArchiveWriter() {
  const check = createEntryCheck()
  const chunks: Uint8Array[] = []
  let size = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    chunks.push(chunk)
    size += chunk.length
  })

  function checkSize() {
    if (size > FILE_LIMITS.archiveMegabytes * MEGABYTE) throw tooMuch()
  }

  return {
    add(path: string, bytes: Uint8Array) {
      try {
        check(path, bytes.length)
      } catch {
        throw tooMuch()
      }
      const entry = ALREADY_PACKED.test(path)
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

function tooMuch() {
  const { archiveMegabytes, entries } = FILE_LIMITS
  return new Refusal('tooMuchToExport', { limit: archiveMegabytes, entries })
}
