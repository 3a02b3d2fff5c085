import type { App } from '@/lib/runtime/app'
import type { PickedFile } from '@/lib/transfer/archive/files'
import type { Job } from '@/lib/transfer/archive/job'
import type { Found } from '@/lib/transfer/found'

/** How one kind of file comes in. Either step may throw a `Refusal`. */
export type Importer<Kind extends Found> = {
  /** Checks the file whole, and stores nothing. */
  read(app: App, file: PickedFile, job: Job): Promise<Kind>
  /** Stores all of it or none. */
  store(app: App, found: Kind, job: Job): Promise<void>
}
