import { execFile } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'

async function inspect(name: string, contents: string) {
  const folder = await mkdtemp(join(tmpdir(), 'glancewell-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  await writeFile(join(folder, name), contents)
  const command = ['run', '-s', 'inspect-import', '--', join(folder, name)]
  return JSON.parse((await promisify(execFile)('npm', command)).stdout)
}

test('inspect-import prints what each tile says, and takes a tick box for no JSON', async () => {
  const buttons = [
    { label: 'tea', vocalization: 'Tea, please' },
    { label: 'Wipe', vocalization: 'Wipe it', action: ':clear' },
  ]
  const [board, list] = await Promise.all([
    inspect('a.obf', JSON.stringify({ buttons })),
    inspect('a.txt', '[ ] apple\n[x] pear'),
  ])
  expect(board).toEqual({ pages: 1, tiles: ['tea', 'Wipe'], says: ['Tea, please', ''], words: [] })
  expect(list).toEqual({ pages: 0, tiles: [], says: [], words: ['apple', 'pear'] })
}, 30_000)
