import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { LANGUAGES } from '../lib/profile'
import { commonWords } from './build-forms/common-words'
import { english } from './build-forms/english'
import { french } from './build-forms/french'
import { german } from './build-forms/german'
import { spanish } from './build-forms/spanish'

const BUILDERS = { en: english, es: spanish, fr: french, de: german }

for (const language of LANGUAGES) {
  const json = `${JSON.stringify(BUILDERS[language](commonWords(language)), null, 2)}\n`
  writeFileSync(join(__dirname, `../assets/forms/${language}.json`), json)
  console.log(`${language}: ${Math.round(Buffer.byteLength(json) / 1000)} kB`)
}
