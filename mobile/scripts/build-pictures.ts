import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { deflateRawSync } from 'node:zlib'
import { zipSync } from 'fflate'
import { LANGUAGES } from '../lib/profile'
import { DRAWINGS } from './pictures/drawings'
import { emojiFiles, emojiWords } from './pictures/emoji'

const texts = [
  ...DRAWINGS.map(({ name, svg }) => [`drawing:${name}`, svg]),
  ...emojiFiles().map(({ picture, svg }) => [picture, svg]),
  ...LANGUAGES.map((language) => [`words:${language}`, JSON.stringify(emojiWords(language))]),
]
const entries = Object.fromEntries(texts.map(([name, text]) => [name, deflateRawSync(text)]))

const assets = join(__dirname, '../assets')
mkdirSync(assets, { recursive: true })
writeFileSync(join(assets, 'pictures.zip'), zipSync(entries, { level: 0 }))
