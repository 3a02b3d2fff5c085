import type { Setting } from '@glancewell/core/contract/home'
import type { Db } from './database'

export type QueuedCommand = { id: string; command: Setting; createdAt: number }

export async function listQueuedCommands(db: Db): Promise<QueuedCommand[]> {
  const rows = await db.getAllAsync<{ id: string; command: string; createdAt: number }>(
    'SELECT id, command, created_at AS createdAt FROM queued_commands ORDER BY rowid',
    []
  )
  return rows.map((row) => ({ ...row, command: JSON.parse(row.command) }))
}

export async function insertQueuedCommand(db: Db, { id, command, createdAt }: QueuedCommand) {
  await db.runAsync(
    'INSERT OR IGNORE INTO queued_commands (id, command, created_at) VALUES (?, ?, ?)',
    [id, JSON.stringify(command), createdAt]
  )
}

export async function deleteQueuedCommand(db: Db, id: string) {
  await db.runAsync('DELETE FROM queued_commands WHERE id = ?', [id])
}
