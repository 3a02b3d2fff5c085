import { readBoards } from '@/lib/transfer/open-board/read-boards'
import { createTestJob, fileOf } from '../support/memory-files'

export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=='
export const PNG = new Uint8Array(Buffer.from(PNG_BASE64, 'base64'))

export const read = (contents, language = 'en') =>
  readBoards(fileOf('board.obf', contents), language, createTestJob())

export function board(name, buttons, more = {}) {
  const order = [buttons.map((_, id) => id)]
  return {
    format: 'open-board-0.1',
    id: name,
    name,
    buttons: buttons.map((button, id) => ({ id, ...button })),
    grid: { rows: 1, columns: buttons.length, order },
    ...more,
  }
}
