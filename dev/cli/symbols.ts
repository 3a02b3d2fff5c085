import { parseArgs } from 'node:util'
import { FORMS } from '@/lib/grammar/word'
import { LANGUAGES } from '@/lib/profile'
import { hasTile, starterSpeech } from '../bench/vocabulary/starter-speech'

const USAGE = `Usage: npm run -s symbols -- [--language ${LANGUAGES.join('|')}] --words
       npm run -s symbols -- [--language ${LANGUAGES.join('|')}] [--female] [--no-grammar] LABEL[:FORM]...
Forms: ${FORMS.join(', ')}`
const SET_PHRASE = /^(?:thank you|ice cream|next to|a bit|how .+|.+ (?:on|off))$/
const FLAG = { type: 'boolean', default: false } as const

try {
  console.log(answer())
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 2
}

function answer() {
  const { values, positionals } = parseArgs({
    options: {
      language: { type: 'string', default: 'en' },
      words: FLAG,
      female: FLAG,
      'no-grammar': FLAG,
    },
    allowPositionals: true,
  })
  const language = LANGUAGES.find((one) => one === values.language)
  const formsExist = positionals.every(
    (label) => !label.includes(':') || FORMS.some((form) => label.endsWith(`:${form}`))
  )
  if (!language || !formsExist || values.words === positionals.length > 0) throw new Error(USAGE)
  const settings = { speaksAsFemale: values.female, grammar: !values['no-grammar'] }
  const { say, tiles, sayingsOf } = starterSpeech(language, settings)
  if (!values.words) return say(joinLabels(positionals))
  return JSON.stringify([...new Set(tiles.flatMap((tile) => sayingsOf(tile)))].sort())
}

/** A label of two words needs no quotes where the two would make no sense apart: "ice cream". */
function joinLabels([first, second, ...rest]: string[]): string[] {
  if (second === undefined) return first === undefined ? [] : [first]
  const both = `${first} ${second}`
  const isSet = SET_PHRASE.test(both) || (both === 'a cold' && rest.length === 0)
  const isOne = hasTile(both) && (isSet || !hasTile(first) || !hasTile(second))
  return isOne ? [both, ...joinLabels(rest)] : [first, ...joinLabels([second, ...rest])]
}
