import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { parseArgs } from 'node:util'
import { languageSchema } from '@glancewell/core/contract/assistant'
import { deviceListSchema } from '@glancewell/core/contract/home'
import { foldText } from '@glancewell/core/text'
import { z } from 'zod'
import { indexHome } from '@/lib/requests/devices/home'
import { understand } from '@/lib/requests/understand'

const USAGE = `Usage: npm run -s understand -- --home FILE --room NAME [--language ${languageSchema.options.join('|')}]`

const requestSchema = z.object({ text: z.string() })

const situation = readArguments()
// The app does the same when the list arrives.
indexHome(situation.devices, situation.language)

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim()) console.log(JSON.stringify(answer(line)))
})

function readArguments() {
  const string = { type: 'string' } as const
  const { values } = orExit(USAGE, () =>
    parseArgs({ options: { home: string, room: string, language: string } })
  )
  const { home, room, language } = orExit(USAGE, () =>
    z
      .object({
        home: z.string(),
        room: z.string().default(''),
        language: languageSchema.default('en'),
      })
      .parse(values)
  )
  const devices = orExit(`${home} could not be read as a reply of GET /home/devices.`, () =>
    deviceListSchema.parse(
      JSON.parse(readFileSync(resolve(process.env.INIT_CWD ?? '', home), 'utf8').trim())
    )
  )
  const listed = devices.find((device) => foldText(device.room) === foldText(room.trim()))
  return { devices, language, room: listed?.room ?? room }
}

function orExit<Value>(message: string, read: () => Value) {
  try {
    return read()
  } catch {
    console.error(message)
    process.exit(2)
  }
}

/** With `choose`, `commands` are the likeliest choice, and nothing would be sent unasked. */
function answer(line: string) {
  const request = readRequest(line)
  if (!request) {
    process.exitCode = 1
    return { error: 'Each line must be {"text": "..."}.' }
  }
  const meaning = understand(request.text, { ...situation, now: Date.now() })
  const first = meaning.kind === 'choose' ? meaning.choices[0] : meaning
  return { ...meaning, commands: first.kind === 'command' ? first.commands : [] }
}

function readRequest(line: string) {
  try {
    return requestSchema.parse(JSON.parse(line.trim()))
  } catch {
    return undefined
  }
}
