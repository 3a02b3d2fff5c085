import { createHash } from 'node:crypto'
import { zipSync } from 'fflate'
import { createI18n } from '@/lib/i18n'
import type { Files, PickedFile } from '@/lib/transfer/archive/files'
import { createJob } from '@/lib/transfer/archive/job'
import { describeRefusal } from '@/lib/transfer/archive/refusal'

const digest = async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex')

/** The picker gives whatever is put in `toPick`, and what the app shares lands in `shared`. */
export function createMemoryFiles(): Files & { toPick: PickedFile[]; shared: PickedFile[] } {
  const toPick: PickedFile[] = []
  const shared: PickedFile[] = []
  return {
    toPick,
    shared,
    pick: async () => toPick.shift() ?? null,
    pickMany: async () => toPick.splice(0),
    share: async ({ name, chunks }) => void shared.push(fileOf(name, Buffer.concat(chunks))),
    sharePdf: async ({ name, html }) => void shared.push(fileOf(name, html)),
    async removeCopies() {},
    digest,
  }
}

export const createTestJob = () => createJob(digest)

/** Text and bytes go in as they are, and anything else as JSON. */
export function fileOf(name: string, contents: unknown): PickedFile {
  const bytes = bytesOf(contents)
  return { name, size: bytes.length, read: async () => bytes }
}

export function zipOf(entries: Record<string, unknown>) {
  const files = Object.entries(entries).map(([path, contents]) => [path, bytesOf(contents)])
  return zipSync(Object.fromEntries(files))
}

/** The message that the user would see. */
export function refusalOf(reading: Promise<unknown>) {
  return reading.then(
    () => 'It was not refused.',
    (error) => describeRefusal(error, createI18n())
  )
}

function bytesOf(contents: unknown) {
  if (contents instanceof Uint8Array) return new Uint8Array(contents)
  return new TextEncoder().encode(
    typeof contents === 'string' ? contents : JSON.stringify(contents)
  )
}
