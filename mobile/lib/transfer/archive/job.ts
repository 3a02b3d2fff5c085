import type { Files } from './files'

const SLICE_MS = 12
const ITEMS_A_BATCH = 100

/** One piece of long work, such as reading or writing an archive. */
export type Job = Pick<Files, 'digest'> & {
  /** Reports the share that is done, and lets the pointer, the scan and Call have their turn. */
  advance(done: number): Promise<void>
}

export function createJob(digest: Files['digest'], onProgress?: (done: number) => void): Job {
  let sliceStart = performance.now()
  return {
    digest,
    async advance(done) {
      if (performance.now() - sliceStart < SLICE_MS) return
      onProgress?.(done)
      await new Promise((resume) => setTimeout(resume, 0))
      sliceStart = performance.now()
    },
  }
}

/** A step that runs from 0 to 1 while the whole job goes `from` one share `to` another. */
export function stepOf(job: Job, from: number, to: number): Job {
  return { ...job, advance: (done) => job.advance(from + done * (to - from)) }
}

export async function forEachPaced<Item>(
  items: readonly Item[],
  job: Job,
  visit: (item: Item, index: number) => Promise<unknown> | void
) {
  for (const [index, item] of items.entries()) {
    await visit(item, index)
    await job.advance((index + 1) / items.length)
  }
}

/** For items so small that waiting after each would cost more than the work itself. */
export async function mapPaced<Item, Result>(
  items: readonly Item[],
  job: Job,
  convert: (item: Item, index: number) => Result
) {
  const results: Result[] = []
  for (const item of items) {
    results.push(convert(item, results.length))
    if (results.length % ITEMS_A_BATCH === 0) await job.advance(results.length / items.length)
  }
  return results
}
