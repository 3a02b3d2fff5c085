import type { OutgoingFile } from './archive/files'

export function backupFile(chunks: Uint8Array[], now: Date): OutgoingFile {
  return { name: datedName('backup', now, 'zip'), mimeType: 'application/zip', chunks }
}

export function boardsFile(chunks: Uint8Array[], now: Date): OutgoingFile {
  // Given the type of a zip, some apps would rename the file to match.
  return { name: datedName('boards', now, 'obz'), mimeType: 'application/octet-stream', chunks }
}

export function datedName(kind: string, now: Date, extension: string) {
  const localDay = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()))
  return `glancewell-${kind}-${localDay.toISOString().slice(0, 10)}.${extension}`
}
