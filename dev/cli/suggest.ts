import { createInterface } from 'node:readline'
import { parseArgs } from 'node:util'
import { z } from 'zod'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { countUsage } from '@/lib/prediction/usage-counts'
import { LANGUAGES } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'

const requestSchema = z.union([z.object({ text: z.string() }), z.object({ spoken: z.string() })])

const { values } = parseArgs({ options: { language: { type: 'string', default: 'en' } } })
const language = LANGUAGES.find((language) => language === values.language)
if (!language) {
  console.error(`Usage: npm run -s suggest -- [--language ${LANGUAGES.join('|')}]`)
  process.exit(2)
}
const predictor = createPredictor(openModel(readModel(language)))

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim()) console.log(JSON.stringify(answer(line)))
})

function answer(line: string) {
  const request = readRequest(line)
  if (!request) {
    process.exitCode = 1
    return { error: 'Each line must be {"text": "..."} or {"spoken": "..."}.' }
  }
  if ('text' in request) return predictor.suggest(request.text).map(({ before }) => before)
  predictor.learn(countUsage(request.spoken, Date.now()))
  return []
}

function readRequest(line: string) {
  try {
    return requestSchema.parse(JSON.parse(line.trim()))
  } catch {
    return undefined
  }
}
