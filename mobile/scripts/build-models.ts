import { writeFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { LANGUAGES } from '@/lib/profile'
import { buildModel } from './build-models/build'
import { readCorpus } from './build-models/corpus'
import { modelPath } from './read-model'

const MAX_BYTES = 2_990_000
const USAGE = `Usage: npm run build:models -- FOLDER [--language ${LANGUAGES.join('|')}]
FOLDER holds these files, with one sentence or word a line:
  LANGUAGE/*.txt[.gz]   Training text. tatoeba and common-voice are trusted for spelling, and
                        aac-train is the style to match.
  tuning/LANGUAGE.txt   The text that each source's weight is fitted to
  wordlists/LANGUAGE-*  Correct spellings, or words to hold back if the name has "blocklist" in it
The messages in mobile/scripts/build-models/care are added. There, {arm|leg} stands for two lines.
All four languages take about 12 minutes of processor time.`

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { language: { type: 'string' } },
})
const languages = LANGUAGES.filter((language) => (values.language ?? language) === language)
if (positionals.length !== 1 || languages.length === 0) {
  console.error(USAGE)
  process.exit(2)
}

for (const language of languages) {
  const { packed, summary } = buildModel(readCorpus(positionals[0], language), MAX_BYTES)
  writeFileSync(modelPath(language), new Uint8Array(packed))
  console.log(language, summary)
}
