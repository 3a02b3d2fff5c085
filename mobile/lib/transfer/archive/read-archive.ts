import { type UnzipFileFilter, type UnzipFileInfo, unzipSync } from 'fflate'
import type { Job } from './job'
import { type ArchiveLimits, FILE_LIMITS, MEGABYTE } from './limits'
import { Refusal } from './refusal'

/** Unpacking is costed in bytes inflated. These weigh the other work against that. */
const BATCH_COST = 200_000
const LISTING_COST = 100
const COPY_COST = 1 / 50

export type Archive = {
  paths: ReadonlySet<string>
  /** Unpacks a few entries at a time. A path that the archive lacks is passed over. */
  unpack(
    paths: Iterable<string>,
    job: Job,
    visit: (path: string, bytes: Uint8Array) => Promise<unknown> | void
  ): Promise<void>
  read(path: string): Uint8Array
}

export function openArchive(bytes: Uint8Array, limits: ArchiveLimits = FILE_LIMITS): Archive {
  const listed = listEntries(bytes, limits)
  const files = listed.filter(({ name }) => !/[/\\]$|(^|\/)(__MACOSX\/|\.DS_Store$)/.test(name))
  const folder = sharedFolder(files.map(({ name }) => tidyPath(name)))
  const entries = new Map(files.map((file) => [tidyPath(file.name).slice(folder.length), file]))
  // Each batch walks the whole listing again, so batches grow with it to keep the cost linear.
  const batchCost = Math.max(BATCH_COST, listed.length * LISTING_COST)

  return {
    paths: new Set(entries.keys()),
    async unpack(paths, job, visit) {
      const wanted = new Set(paths)
      const chosen = [...entries].filter(([path]) => wanted.has(path))
      let done = 0
      for (const batch of inBatches(chosen, batchCost)) {
        const unpacked = unzip(bytes, ({ name }) => batch.has(name))
        for (const [name, path] of batch) {
          await visit(path, unpacked[name])
          await job.advance(++done / chosen.length)
        }
      }
    },
    read(path) {
      const entry = entries.get(path)
      if (!entry) throw new Refusal('missingEntry', { name: path })
      return unzip(bytes, ({ name }) => name === entry.name)[entry.name]
    },
  }
}

export function isArchive(bytes: Uint8Array) {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09
}

/** One spelling for a path that other apps write with backslashes, "./" or doubled slashes. */
export function tidyPath(path: string) {
  const parts = path.normalize('NFC').split(/[/\\]/)
  return parts.filter((part) => part !== '' && part !== '.').join('/')
}

/** Counts entries against the limits. Reading and writing share it, so neither can outgrow the other. */
export function createEntryCheck(limits: ArchiveLimits) {
  const { entries, entryMegabytes, nesting, unpackedMegabytes } = limits
  let count = 0
  let unpacked = 0
  return (name: string, size: number) => {
    const parts = name.split(/[/\\]/)
    if (parts.includes('..') || /^([/\\]|[a-z]:)/i.test(name)) {
      throw new Refusal('pathLeaves', { name })
    }
    if (parts.length > nesting) throw new Refusal('tooDeep', { limit: nesting })
    if (++count > entries) throw new Refusal('tooManyEntries', { limit: entries })
    if ((unpacked += size) > unpackedMegabytes * MEGABYTE) {
      throw new Refusal('unpacksTooLarge', { limit: unpackedMegabytes })
    }
    if (size > entryMegabytes * MEGABYTE) {
      throw new Refusal('entryTooLarge', { name, limit: entryMegabytes })
    }
  }
}

function listEntries(bytes: Uint8Array, limits: ArchiveLimits) {
  const check = createEntryCheck(limits)
  const entries: UnzipFileInfo[] = []
  unzip(bytes, (entry) => {
    check(entry.name, entry.originalSize)
    // Packing never adds this much, so the entry is larger than it claims.
    if (entry.size > entry.originalSize * 1.2 + 256) throw new Refusal('damaged')
    entries.push(entry)
    return false
  })
  return entries
}

function unzip(bytes: Uint8Array, filter: UnzipFileFilter) {
  try {
    return unzipSync(bytes, { filter })
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('damaged')
  }
}

/** Zipping an unpacked folder again puts everything one level down. */
function sharedFolder(paths: string[]) {
  const folder = `${paths[0]?.split('/')[0]}/`
  return paths.every((path) => path.startsWith(folder)) ? folder : ''
}

function inBatches(entries: [path: string, UnzipFileInfo][], batchCost: number) {
  const batches: Map<string, string>[] = []
  let cost = Infinity
  for (const [path, { name, compression, originalSize }] of entries) {
    if (cost >= batchCost) {
      batches.push(new Map())
      cost = 0
    }
    batches[batches.length - 1].set(name, path)
    cost += compression ? originalSize : originalSize * COPY_COST
  }
  return batches
}
