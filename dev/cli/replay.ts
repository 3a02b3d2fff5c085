import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { DEFAULT_PROFILE, POINTER_SOURCES, SELECT_GESTURES } from '@/lib/profile'
import { parseRecording } from '../face/recording'
import { replay } from '../face/replay'

const SOURCES = POINTER_SOURCES.filter((source) => source !== 'eyes')
const USAGE = `Usage: npm run -s replay -- [--gesture ${SELECT_GESTURES.join('|')}] [--source ${SOURCES.join('|')}] FILE...`

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit())

reporting('replay', () => {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      gesture: { type: 'string', default: DEFAULT_PROFILE.selectGesture },
      source: { type: 'string', default: DEFAULT_PROFILE.pointerSource },
    },
  })
  const settings = {
    selectGesture: oneOf(SELECT_GESTURES, values.gesture),
    pointerSource: oneOf(SOURCES, values.source),
  }
  if (files.length === 0) throw new Error(`Name at least one recording.\n${USAGE}`)

  for (const file of files) {
    reporting(file, () => {
      const text = readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8')
      const lines = replay(parseRecording(text), settings).map(({ at, point, selected }) =>
        JSON.stringify({ file, at, x: point?.x ?? null, y: point?.y ?? null, selected: !!selected })
      )
      console.log(lines.join('\n'))
    })
  }
})

function oneOf<Choice extends string>(choices: readonly Choice[], typed: string) {
  const letters = typed.toLowerCase().replace(/[^a-z]/g, '')
  const choice = choices.find((each) => each.toLowerCase() === letters)
  if (!choice) throw new Error(`"${typed}" is not one of ${choices.join(', ')}.\n${USAGE}`)
  return choice
}

function reporting(subject: string, work: () => void) {
  try {
    work()
  } catch (error) {
    console.error(`${subject}: ${(error as Error).message}`)
    process.exitCode = 1
  }
}
