import { lowerCase } from '@/lib/prediction/text'
import { indexByWords } from '@/lib/recordings/recording'
import { photoPathOf } from '@/lib/symbols/picture'
import { type PageSet, tileSchema } from '@/lib/symbols/tile'
import { allTiles, buildVocabulary } from '@/lib/symbols/vocabulary'
import type { Job } from '@/lib/transfer/archive/job'
import { type Context, rowsToAdd } from './add'
import type { RestoreMode } from './restore'
import { SECTION_NAMES, type Sections } from './sections'

export const EFFECTS = ['removed', 'changed', 'added'] as const

const SHOWN_OF_A_TILE = tileSchema.omit({ updatedAt: true, followsLanguage: true }).keyof().options

type Kind = keyof ReturnType<typeof listThings>

/** The names of the things of one kind that a restore removes, changes or adds. */
export type Change = { effect: (typeof EFFECTS)[number]; kind: Kind; names: string[] }

type Thing = { name: string; shown: unknown[] }

export async function previewRestore(
  held: Sections,
  backup: Sections,
  context: Context,
  job: Job
): Promise<Record<RestoreMode, Change[]>> {
  const list = (sections: Sections) =>
    job.advance(1).then(() => listThings(sections, context.starter))
  const added = rowsToAdd(held, backup, context)
  const afterAdd = SECTION_NAMES.map((name) => [name, [...held[name], ...added[name]]])
  const before = await list(held)
  return {
    add: compare(before, await list(Object.fromEntries(afterAdd))),
    replace: compare(before, await list(backup)),
  }
}

/** Everything as the user sees it, so Recently deleted is left out and the starter set is in. */
function listThings(sections: Sections, starter: PageSet) {
  const { vocabulary } = buildVocabulary(starter, sections)
  const tiles = allTiles(vocabulary)
  const pages = [...vocabulary.grids.values()].map(({ page }) => page)
  const withPhotos = tiles.filter((tile) => photoPathOf(tile.picture))
  return {
    phrases: things(sections.phrases, (each) => [each.id, each.label, each.text, each.category]),
    quickPhrases: things(sections.quickPhrases, ({ id, text, shownAs }) => [id, text, shownAs]),
    notes: things(sections.notes, ({ id, label, text }) => [id, label, text]),
    pages: things(pages, ({ id, name }) => [id, name, id === vocabulary.startId]),
    tiles: things(tiles, (tile) => [
      tile.id,
      tile.label,
      ...SHOWN_OF_A_TILE.map((field) => tile[field]),
    ]),
    photos: things(withPhotos, ({ picture, label }) => [picture!, label]),
    recordings: things([...indexByWords(sections.recordings)], ([key, { text, file }]) => [
      key,
      text,
      file,
    ]),
    words: things(sections.words, ({ word, sayAs }) => [lowerCase(word), word, sayAs]),
    learnedWords: things(sections.learnedWords, ({ language, word }) => [
      language + lowerCase(word),
      '',
    ]),
  }
}

function things<Row>(
  rows: Row[],
  describe: (row: Row) => [key: string, name: string, ...unknown[]]
) {
  return new Map<string, Thing>(
    rows.map(describe).map(([key, ...shown]) => [key, { name: shown[0], shown }])
  )
}

function compare(before: Record<Kind, Map<string, Thing>>, after: typeof before): Change[] {
  return (Object.keys(before) as Kind[]).flatMap((kind) => {
    const names = { removed: [] as string[], changed: [] as string[], added: [] as string[] }
    for (const [key, { name, shown }] of before[kind]) {
      const next = after[kind].get(key)
      if (!next) names.removed.push(name)
      else if (shown.some((value, index) => value !== next.shown[index])) names.changed.push(name)
    }
    for (const [key, { name }] of after[kind]) if (!before[kind].has(key)) names.added.push(name)
    return EFFECTS.flatMap((effect) =>
      names[effect].length > 0 ? { effect, kind, names: names[effect] } : []
    )
  })
}
