import type { z } from 'zod'
import type { Db } from './database'

/** A small named value that belongs to this device and never goes into a backup. */
export function deviceValue<Value>(name: string, schema: z.ZodType<Value>) {
  return {
    async read(db: Db): Promise<Value | null> {
      const row = await db.getFirstAsync<{ value: string }>(
        'SELECT value FROM device_values WHERE name = ?',
        [name]
      )
      return row && schema.parse(JSON.parse(row.value))
    },
    async exists(db: Db) {
      return (await db.getFirstAsync('SELECT 1 FROM device_values WHERE name = ?', [name])) !== null
    },
    async write(db: Db, value: Value) {
      await db.runAsync('INSERT OR REPLACE INTO device_values (name, value) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ])
    },
  }
}
