import { type Language, LANGUAGES } from '@/lib/profile'
import { readPage, readTile } from './starter'
import { starterId } from './starter/ids'
import type { PageSet } from './tile'

export const FIRST_WORDS_PAGE_ID = starterId('first-words')
const WANTS_PAGE_ID = starterId('first-wants')
const WANTING_TILE_ID = `${FIRST_WORDS_PAGE_ID}:I want`
const SHAPE = { rows: 4, columns: 3 }

/** A page's name, and then its tiles row by row. With fewer than twelve, the top left shows. */
const TABLES = {
  'first-words': `
- | little | First words | Primeras palabras | Premiers mots | Erste Wörter

yes | social | yes | sí | oui | ja
no | urgent | no | no | non | nein
finished | describing | finished | ya está | fini | fertig

more | describing | more | más | encore | mehr
stop | urgent | stop | para | stop | stopp
hurt | urgent | (it) hurts | me duele | j'ai mal | (es) tut weh

want | action | I want | quiero | je veux | ich möchte
help | action | help | ayuda | (de l')aide | Hilfe
🚽 | thing | toilet | baño | toilettes | Toilette

like | action | like = I like it | me gusta | j'aime = j'aime ça | (das) mag ich
go | action | (let's) go | vamos | on y va | los = los geht's
look | action | look | mira | regarde | schau = schau mal
`,
  'first-wants': `
- | little | Things I want | Lo que quiero | Ce que je veux | Was ich möchte

💧 | thing | water | agua | (de l')eau | Wasser
🧃 | thing | juice | zumo | (du) jus | Saft
🥛 | thing | milk | leche | (du) lait | Milch

🍽️ | thing | food | comida | (à) manger | (etwas) essen
🧸 | thing | (a) toy | (un) juguete | (un) jouet | (ein) Spielzeug
🍪 | thing | (a) biscuit | (una) galleta | (un) biscuit | (einen) Keks

🎵 | thing | music | música | (de la) musique | Musik
different | describing | something else | otra cosa | autre chose | etwas anderes
📖 | thing | (a) book | (un) libro | (un) livre | (ein) Buch

📺 | thing | (the) TV | (la) tele | (la) télé | fernsehen
🤗 | thing | (a) hug | (un) abrazo | (un) câlin | kuscheln
😴 | thing | (a) rest | (un) descanso | (une) pause | (eine) Pause
`,
}

/** Adds the simple screen's two pages. Each of their tiles says a whole thought, or ends "I want". */
export function withFirstWords(starter: PageSet, language: Language): PageSet {
  const column = LANGUAGES.indexOf(language)
  const [pages, tiles] = [[...starter.pages], [...starter.tiles]]
  for (const [key, table] of Object.entries(TABLES)) {
    const [heading, ...lines] = table.split('\n').filter(Boolean)
    pages.push({ ...readPage(key, heading, column), ...SHAPE })
    for (const [position, line] of lines.entries()) {
      const tile = readTile(starterId(key), line, position, column)
      const opensPageId = tile.id === WANTING_TILE_ID ? WANTS_PAGE_ID : null
      tiles.push({ ...tile, position, opensPageId })
    }
  }
  return { pages, tiles }
}

export function isBeginnerPage(pageId: string) {
  return pageId === FIRST_WORDS_PAGE_ID || pageId === WANTS_PAGE_ID
}
