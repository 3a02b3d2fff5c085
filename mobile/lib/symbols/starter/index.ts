import { type Language, LANGUAGES } from '@/lib/profile'
import { emojiPicture, type Picture } from '../picture'
import type { PictureWords } from '../picture-pack'
import type { Page, PageSet, Tile, WordClass } from '../tile'
import { actions, describing, little, start } from './core'
import { body, care, feelings } from './health'
import { clothes, food, home } from './home-life'
import { PAGE_SHAPE, starterId } from './ids'
import { chat, people, play, school } from './social'
import { animals, places, time } from './world'

/**
 * A line of a table is `picture | class | en | es | fr | de`, and a language's entry is its label
 * or `label = spoken text`. Lines fill the page down each column, so the first ones are on the
 * first screen at every grid size. The English label is the tile's identity: add lines at the end,
 * and neither reword nor reorder those that users have learned.
 */
const TOPICS = {
  chat: [chat, '💬 | social | Chat | Charla | Discuter | Plaudern'],
  body: [body, '🤕 | urgent | Body and pain | Cuerpo y dolor | Corps et douleur | Körper, Schmerz'],
  care: [
    care,
    'sit-up | urgent | Care and position | Cuidado y postura | Soins et position | Pflege, Lagerung',
  ],
  feelings: [feelings, '😊 | describing | Feelings | Emociones | Émotions | Gefühle'],
  people: [people, '👨‍👩‍👧‍👦 | person | People | Personas | Personnes | Leute'],
  food: [food, '🍎 | thing | Food | Comida | Repas | Essen'],
  home: [home, '🏠 | thing | At home | En casa | Chez moi | Daheim'],
  school: [school, '🎒 | thing | School | Colegio | École | Schule'],
  play: [play, '🧸 | thing | Play | Juegos | Jeux | Spielen'],
  places: [places, '🗺️ | thing | Places | Lugares | Lieux | Orte'],
  clothes: [clothes, '👕 | thing | Clothes | Ropa | Vêtements | Kleidung'],
  animals: [animals, '🐕 | thing | Animals | Animales | Animaux | Tiere'],
  actions: [actions, '🏃 | action | Actions | Acciones | Actions | Verben'],
  describing: [describing, '🌈 | describing | Describing | Cómo es | Décrire | Wie es ist'],
  time: [time, '🌦️ | describing | Time, weather | Tiempo | Temps | Zeit, Wetter'],
  little: [little, 'and | little | Little words | Palabras cortas | Petits mots | Kleine Wörter'],
}

const START = 'start | little | Core words | Palabras básicas | Mots de base | Kernwörter'
const ALL_TOPICS = 'topics | little | Topics | Temas | Thèmes | Themen'

const UNCHANGED = { followsLanguage: true, updatedAt: 0, deletedAt: null }

export function starterSet(language: Language): PageSet {
  const topics = Object.entries(TOPICS)
  const links = topics.map(([key, [, heading]], index) => ({
    ...readTile('topics', heading, index, language),
    spokenText: '',
    opensPageId: starterId(key),
  }))
  return {
    pages: [
      readPage('start', START, language),
      readPage('topics', ALL_TOPICS, language),
      ...topics.map(([key, [, heading]]) => readPage(key, heading, language)),
    ],
    tiles: [
      ...readTable('start', start, language),
      ...links,
      ...topics.flatMap(([key, [table]]) => readTable(key, table, language)),
    ],
  }
}

/** Our drawings have no words but these, and "Mum" finds a picture that is named "woman". */
export function starterPictureWords(language: Language): PictureWords[] {
  return starterSet(language).tiles.flatMap(({ picture, label }) =>
    picture ? { picture, name: label, keywords: [] } : []
  )
}

function readPage(key: string, heading: string, language: Language): Page {
  const { label } = readTile(key, heading, 0, language)
  return {
    id: starterId(key),
    name: label,
    opensFirst: false,
    deletedWith: null,
    ...PAGE_SHAPE,
    ...UNCHANGED,
  }
}

function readTable(pageKey: string, table: string, language: Language) {
  const lines = table.split('\n').filter(Boolean)
  return lines.map((line, index) => readTile(pageKey, line, index, language))
}

function readTile(pageKey: string, line: string, index: number, language: Language): Tile {
  const [picture, wordClass, ...entries] = line.split(' | ')
  const wordsIn = (wanted: Language) => entries[LANGUAGES.indexOf(wanted)].split(' = ')
  const [label, spokenText = label] = wordsIn(language)
  const { rows, columns } = PAGE_SHAPE
  return {
    id: starterId(`${pageKey}:${wordsIn('en')[0]}`),
    pageId: starterId(pageKey),
    position: (index % rows) * columns + Math.floor(index / rows),
    label,
    spokenText,
    picture: readPicture(picture),
    wordClass: wordClass as WordClass,
    opensPageId: null,
    action: null,
    hidden: false,
    ...UNCHANGED,
  }
}

function readPicture(entry: string): Picture {
  return /^[a-z-]+$/.test(entry) ? `drawing:${entry}` : emojiPicture(entry)
}
