export const MEGABYTE = 1_000_000

export const FILE_LIMITS = {
  archiveMegabytes: 300,
  unpackedMegabytes: 600,
  /** One file inside an archive, or one board that comes alone. */
  entryMegabytes: 50,
  entries: 30_000,
  /** Folders inside an archive, and levels inside a JSON document. */
  nesting: 32,
  /** Values in one JSON document, and in all the boards of a set. They decide the memory needed. */
  values: 1_000_000,
  setValues: 4_000_000,
  pages: 3000,
  tiles: 100_000,
  wordListMegabytes: 2,
  wordListEntries: 20_000,
} as const

export type ArchiveLimits = Record<
  'archiveMegabytes' | 'unpackedMegabytes' | 'entryMegabytes' | 'entries' | 'nesting',
  number
>
