import pLimit from 'p-limit'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import type { Services, TextFile } from '@/lib/services'

/** Few enough that the whole report fits in one support message. */
export const MAX_LOG_ENTRIES = 30

const entriesSchema = z.array(
  z.object({ at: z.iso.datetime(), operation: z.string(), code: z.string(), count: z.int() })
)

/** `at` is the latest time that this operation failed in this way. */
export type LogEntry = z.infer<typeof entriesSchema>[number]

export type ErrorLog = ReturnType<typeof createErrorLog>

/** What failed, and with which code. It never keeps an error's message, which may quote the user. */
export function createErrorLog(file: TextFile) {
  /** Newest first. */
  const entries = createStore<LogEntry[]>(() => [])
  const inTurn = pLimit(1)
  let closed = false

  /** The log has nowhere to report its own failures, and goes on in memory. */
  const withFile = (work: () => Promise<void>) => void inTurn(work).catch(() => undefined)

  function save(next: LogEntry[]) {
    if (closed) return
    entries.setState(next, true)
    if (inTurn.pendingCount === 0) withFile(() => file.write(JSON.stringify(entries.getState())))
  }

  /** `operation` is fixed text from the code, such as "save draft". */
  function record(operation: string, cause: unknown) {
    const entry = { at: new Date().toISOString(), operation, code: codeOf(cause), count: 1 }
    save(combine([entry, ...entries.getState()]))
  }

  withFile(async () => {
    const stored = entriesSchema.parse(JSON.parse((await file.read()) ?? '[]'))
    entries.setState(combine([...entries.getState(), ...stored]), true)
  })

  return {
    entries,
    record,
    /** For `.catch()`. */
    catching: (operation: string) => (cause: unknown) => void record(operation, cause),
    close() {
      closed = true
      return inTurn(() => undefined)
    },
  }
}

export function formatReport({ version, device }: Services['about'], entries: LogEntry[]) {
  const lines = entries.map(
    ({ at, operation, code, count }) => `${at.slice(0, 16)}Z ${operation}: ${code} ×${count}`
  )
  return [`Glancewell ${version}`, device, ...lines].join('\n')
}

/** A failure that repeats takes one entry, so that it cannot push the others out. */
function combine(newestFirst: LogEntry[]) {
  const kinds = new Map<string, LogEntry>()
  for (const entry of newestFirst) {
    const kind = `${entry.operation} ${entry.code}`
    const newer = kinds.get(kind)
    kinds.set(kind, newer ? { ...newer, count: newer.count + entry.count } : entry)
  }
  return [...kinds.values()].slice(0, MAX_LOG_ENTRIES)
}

/** expo-sqlite gives every failure one code, and leaves SQLite's own reason in the message. */
const SQLITE_CODES = {
  'database or disk is full': 'SQLITE_FULL',
  'database disk image is malformed': 'SQLITE_CORRUPT',
  'file is not a database': 'SQLITE_NOTADB',
  'disk I/O error': 'SQLITE_IOERR',
  'database is locked': 'SQLITE_BUSY',
  'attempt to write a readonly database': 'SQLITE_READONLY',
  'unable to open database file': 'SQLITE_CANTOPEN',
  'constraint failed': 'SQLITE_CONSTRAINT',
}

export function codeOf(cause: unknown): string {
  const { code, name, message, stack } = Object(cause) as Record<string, unknown>
  const sqlite = Object.entries(SQLITE_CODES).find(([reason]) => String(message).includes(reason))
  if (sqlite) return sqlite[1]
  if (isIdentifier(code)) return code
  // With the build's source map, the line and column find a programming error.
  const frames = String(stack).replace(String(message), '')
  const place = /^\s+at .*:(\d+:\d+)\)?$/m.exec(frames)?.[1]
  return `${isIdentifier(name) ? name : 'Unknown'}${place ? `@${place}` : ''}`
}

function isIdentifier(value: unknown): value is string {
  return typeof value === 'string' && /^[\w-]{1,40}$/.test(value)
}
