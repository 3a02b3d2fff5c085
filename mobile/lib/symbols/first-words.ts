import { type Language, LANGUAGES } from '@/lib/profile'
import { emojiPicture, type Picture } from './picture'
import { starterId } from './starter/ids'
import { pageSchema, type PageSet, tileSchema, type WordClass } from './tile'

export const FIRST_WORDS_PAGE_ID = starterId('first-words')
const WANTS_PAGE_ID = starterId('first-wants')

/** `en | es | fr | de`, each a label or `label = spoken text`. */
type Entry = [picture: Picture, wordClass: WordClass, words: string, opensPageId?: string]

const thing = (emoji: string, words: string): Entry => [emojiPicture(emoji), 'thing', words]

/** Row by row, three to a row. A simple screen of fewer than twelve tiles shows the top left. */
const PAGES: { id: string; name: string; entries: Entry[] }[] = [
  {
    id: FIRST_WORDS_PAGE_ID,
    name: 'First words | Primeras palabras | Premiers mots | Erste Wörter',
    entries: [
      ['drawing:yes', 'social', 'yes | sí | oui | ja'],
      ['drawing:no', 'urgent', 'no | no | non | nein'],
      ['drawing:finished', 'describing', 'finished | ya está | fini | fertig'],

      ['drawing:more', 'describing', 'more | más | encore | mehr'],
      ['drawing:stop', 'urgent', 'stop | para | stop | stopp'],
      ['drawing:hurt', 'urgent', "hurts = it hurts | me duele | j'ai mal | tut weh = es tut weh"],

      ['drawing:want', 'action', 'I want | quiero | je veux | ich möchte', WANTS_PAGE_ID],
      ['drawing:help', 'action', "help | ayuda | aide = de l'aide | Hilfe"],
      thing('🚽', 'toilet | baño | toilettes | Toilette'),

      [
        'drawing:like',
        'action',
        "like = I like it | me gusta | j'aime = j'aime ça | mag ich = das mag ich",
      ],
      ['drawing:go', 'action', "go = let's go | vamos | on y va | los = los geht's"],
      ['drawing:look', 'action', 'look | mira | regarde | schau = schau mal'],
    ],
  },
  {
    id: WANTS_PAGE_ID,
    name: 'Things I want | Lo que quiero | Ce que je veux | Was ich möchte',
    entries: [
      thing('💧', "water | agua | eau = de l'eau | Wasser"),
      thing('🧃', 'juice | zumo | jus = du jus | Saft'),
      thing('🥛', 'milk | leche | lait = du lait | Milch'),

      thing('🍽️', 'food | comida | à manger | Essen = etwas zu essen'),
      thing('🧸', 'toy = a toy | juguete = un juguete | jouet = un jouet | Spielzeug'),
      thing(
        '🍪',
        'biscuit = a biscuit | galleta = una galleta | biscuit = un biscuit | Keks = einen Keks'
      ),

      thing('🎵', 'music | música | musique = de la musique | Musik'),
      [
        'drawing:different',
        'describing',
        'something else | otra cosa | autre chose | etwas anderes',
      ],
      thing('📖', 'book = a book | libro = un libro | livre = un livre | Buch = ein Buch'),

      thing('📺', 'TV = the TV | tele = la tele | télé = la télé | fernsehen'),
      thing('🤗', 'hug = a hug | abrazo = un abrazo | câlin = un câlin | kuscheln'),
      thing(
        '😴',
        'rest = a rest | descanso = un descanso | pause = une pause | Pause = eine Pause'
      ),
    ],
  },
]

/** Adds the simple screen's two pages. Each of their tiles says a whole thought, or ends "I want". */
export function withFirstWords({ pages, tiles }: PageSet, language: Language): PageSet {
  const wordsIn = (words: string, wanted = language) =>
    words.split(' | ')[LANGUAGES.indexOf(wanted)].split(' = ')
  const ownPages = PAGES.map(({ id, name }) =>
    pageSchema.parse({ id, name: wordsIn(name)[0], rows: 4, columns: 3, followsLanguage: true })
  )
  const ownTiles = PAGES.flatMap(({ id: pageId, entries }) =>
    entries.map(([picture, wordClass, words, opensPageId], position) => {
      const [label, spokenText = label] = wordsIn(words)
      const id = `${pageId}:${wordsIn(words, 'en')[0]}`
      const look = { label, picture, wordClass, followsLanguage: true }
      return tileSchema.parse({ ...look, id, pageId, position, spokenText, opensPageId })
    })
  )
  return { pages: [...pages, ...ownPages], tiles: [...tiles, ...ownTiles] }
}

export function isBeginnerPage(pageId: string) {
  return pageId === FIRST_WORDS_PAGE_ID || pageId === WANTS_PAGE_ID
}
