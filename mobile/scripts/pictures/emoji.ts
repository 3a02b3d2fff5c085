import { readFileSync } from 'node:fs'
import type { Language } from '../../lib/profile'
import { emojiPicture, type Picture } from '../../lib/symbols/picture'
import type { PictureWords } from '../../lib/symbols/picture-pack'
import { starterSet } from '../../lib/symbols/starter'

type OpenMoji = Record<'hexcode' | 'group' | 'subgroups' | 'annotation' | 'openmoji_tags', string>
type Named = { unicode: string; label: string; tags?: string[]; skins?: Named[] }

const EMOJIBASE_LOCALES: Record<Language, string[]> = {
  en: ['en-gb', 'en'],
  es: ['es', 'es-mx'],
  fr: ['fr'],
  de: ['de'],
}
const SHOW_PEOPLE = ['smileys-emotion', 'people-body']
const NOTHING_TO_SAY = ['brand', 'regional-indicator', 'skin-tone', 'hair-style', 'ui-element']

const catalogue = readJson<OpenMoji[]>('openmoji/data/openmoji.json').filter(
  (emoji) => !NOTHING_TO_SAY.includes(emoji.subgroups) && !mixesSkinTones(emoji)
)

export function emojiFiles() {
  const folder = require.resolve('openmoji/package.json').replace('package.json', 'color/svg')
  return catalogue.map(({ hexcode }) => ({
    picture: `emoji:${hexcode}`,
    svg: readFileSync(`${folder}/${hexcode}.svg`, 'utf8'),
  }))
}

/** OpenMoji's own additions have English words only. Skin tones come after all else. */
export function emojiWords(language: Language): PictureWords[] {
  const locales = EMOJIBASE_LOCALES[language].map(readLocale)
  const { tiles } = starterSet(language)
  const actions = new Set(tiles.flatMap((tile) => (tile.wordClass === 'action' ? tile.label : [])))
  return [...catalogue]
    .sort((a, b) => skinTones(a).size - skinTones(b).size)
    .map(({ hexcode, group, annotation, openmoji_tags }) => {
      const picture: Picture = `emoji:${hexcode}`
      const named = locales.flatMap((locale) => locale.get(picture) ?? [])
      const keywords = named.flatMap(({ label, tags = [] }) => [label, ...tags])
      if (language === 'en' || named.length === 0) keywords.push(...openmoji_tags.split(', '))
      // A bullseye is tagged "hit", but only a picture of someone can show an action.
      const fitting = keywords.filter((word) => SHOW_PEOPLE.includes(group) || !actions.has(word))
      return { picture, name: named[0]?.label ?? annotation, keywords: [...new Set(fitting)] }
    })
}

function readLocale(locale: string) {
  const entries = readJson<Named[]>(`emojibase-data/${locale}/compact.json`)
  return new Map(
    entries
      .flatMap((entry) => [entry, ...(entry.skins ?? [])])
      .map((entry) => [emojiPicture(entry.unicode), entry])
  )
}

function skinTones({ hexcode }: OpenMoji) {
  return new Set(hexcode.match(/1F3F[B-F]/g))
}

function mixesSkinTones(emoji: OpenMoji) {
  return skinTones(emoji).size > 1
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(require.resolve(path), 'utf8'))
}
