import { z } from 'zod'
import { decodeJson } from '@/lib/transfer/archive/contents'
import { Refusal } from '@/lib/transfer/archive/refusal'

export const BOARD_FORMAT = 'open-board-0.1'
export const BOARD_MANIFEST = 'manifest.json'

/** The format asks for strings, but many apps write ids, and labels such as 7, as numbers. */
const text = z.union([z.string(), z.number().transform(String)]).nullish()
const count = z.coerce.number().int().nonnegative().catch(0)
const flag = z.boolean().catch(false)
const dictionary = z.record(z.string(), z.unknown()).catch({})

const buttonSchema = z.object({
  id: text,
  label: text,
  vocalization: text,
  image_id: text,
  sound_id: text,
  action: text.catch(null),
  actions: z.array(z.string()).catch([]),
  hidden: flag,
  background_color: text.catch(null),
  load_board: z.object({ id: text, path: text, url: text, data_url: text }).nullish(),
  top: z.number().catch(0),
  left: z.number().catch(0),
  ext_coughdrop_add_vocalization: flag,
})

const imageSchema = z.object({ id: text, data: text, path: text, url: text, data_url: text })

const boardSchema = z.object({
  id: text,
  name: text,
  locale: text,
  url: text,
  data_url: text,
  buttons: listOf(buttonSchema),
  images: listOf(imageSchema).catch([]),
  grid: z
    .object({ rows: count, columns: count, order: z.array(z.array(text).nullable()).nullish() })
    .nullish(),
  strings: z.record(z.string(), dictionary).catch({}),
})

const manifestSchema = z.object({
  root: text,
  paths: z.object({ boards: dictionary, images: dictionary }).catch({ boards: {}, images: {} }),
})

export type Board = z.infer<typeof boardSchema>
export type BoardButton = z.infer<typeof buttonSchema>
export type BoardImage = z.infer<typeof imageSchema>
export type BoardManifest = z.infer<typeof manifestSchema>

export const NO_MANIFEST = manifestSchema.parse({})

export function decodeBoard(bytes: Uint8Array, name: string): Board {
  const document = decodeJson(bytes, name)
  if (Array.isArray(document)) throw new Refusal('listNotBoard', { name })
  const { format, buttons } = dictionary.parse(document)
  if (typeof format === 'string' && /^open-board-[1-9]/.test(format)) {
    throw new Refusal('boardFormat', { format })
  }
  if (!Array.isArray(buttons)) throw new Refusal('notBoard', { name })
  const { data, error } = boardSchema.safeParse(document)
  if (error) throw new Refusal('badBoard', { name, field: error.issues[0].path.join('.') })
  return data
}

export function decodeBoardManifest(bytes: Uint8Array) {
  return manifestSchema.catch(NO_MANIFEST).parse(decodeJson(bytes, BOARD_MANIFEST))
}

export function lookUp(entries: Record<string, unknown> | undefined, key: string) {
  const value = entries?.[key]
  return typeof value === 'string' ? value : undefined
}

function listOf<Item>(item: z.ZodType<Item>) {
  return z.array(item.nullable()).transform((items) => items.filter((each) => each !== null))
}
