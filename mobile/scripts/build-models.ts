import { writeFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { LANGUAGES } from '@/lib/profile'
import { buildModel } from './build-models/build'
import { readCorpus } from './build-models/corpus'
import { modelPath } from './read-model'

const MAX_BYTES = 2_990_000

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { language: { type: 'string' } },
})
const languages = LANGUAGES.filter((language) => (values.language ?? language) === language)
if (positionals.length !== 1 || languages.length === 0) {
  console.error(`Usage: npm run build:models -- FOLDER [--language ${LANGUAGES.join('|')}]`)
  process.exit(2)
}

for (const language of languages) {
  const { packed, summary } = buildModel(readCorpus(positionals[0], language), MAX_BYTES)
  writeFileSync(modelPath(language), new Uint8Array(packed))
  console.log(language, summary)
}
