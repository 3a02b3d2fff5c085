/** The entry that marks an archive as a backup, and not as a set of boards. */
export const BACKUP_MANIFEST = 'glancewell-backup.json'

/** `size` is known before anything is read. `read` is called at most once. */
export type PickedFile = { name: string; size: number; read(): Promise<Uint8Array> }

export type OutgoingFile = { name: string; mimeType: string; chunks: Uint8Array[] }

/** `pick` and `share` open the system's own sheets, which only a finger can work. */
export type Files = {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>
  /** Empty when the user cancels. */
  pickMany(): Promise<PickedFile[]>
  share(file: OutgoingFile): Promise<void>
  /** Has the system draw a document as a PDF, and shares that. The paper's size is in points. */
  sharePdf(document: { name: string; html: string; width: number; height: number }): Promise<void>
  /** Removes what picking, sharing and recording have left in the app's cache. */
  removeCopies(): Promise<void>
  /** SHA-256 as hex. The device does it, since Hermes would take minutes over a large backup. */
  digest(bytes: Uint8Array): Promise<string>
}
