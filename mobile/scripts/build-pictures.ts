import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { deflateRawSync } from 'node:zlib'
import { zipSync } from 'fflate'
import { LANGUAGES } from '../lib/profile'
import type { PackIndex } from '../lib/symbols/picture-pack'
import { DRAWINGS } from './pictures/drawings'
import { emojiFiles, emojiWords } from './pictures/emoji'

const texts = [
  ...DRAWINGS.map(({ name, svg }) => [`drawing:${name}`, svg]),
  ...emojiFiles().map(({ picture, svg }) => [picture, svg]),
  ...LANGUAGES.map((language) => [`words:${language}`, JSON.stringify(emojiWords(language))]),
]

const index: PackIndex = {}
let end = 0
const data = Buffer.concat(
  texts.map(([name, text]) => {
    const deflated = deflateRawSync(text)
    index[name] = [end, (end += deflated.length)]
    return deflated
  })
)
const files = { index: Buffer.from(JSON.stringify(index)), data }

const assets = join(__dirname, '../assets')
mkdirSync(assets, { recursive: true })
writeFileSync(join(assets, 'pictures.zip'), zipSync(files, { level: 0 }))
