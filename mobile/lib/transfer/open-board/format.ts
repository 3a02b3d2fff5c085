import { z } from 'zod'
import { decodeJson } from '@/lib/transfer/archive/contents'
import { Refusal } from '@/lib/transfer/archive/refusal'

export const BOARD_FORMAT = 'open-board-0.1'
export const BOARD_MANIFEST = 'manifest.json'

/** The format asks for strings, but many apps write ids, and labels such as 7, as numbers. */
const text = z.union([z.string(), z.number().transform(String)]).nullish()
const count = z.coerce.number().int().nonnegative().catch(0)
const flag = z
  .union([z.boolean(), z.coerce.string().pipe(z.stringbool())])
  .default(false)
  .catch(false)
const offset = z.number().default(0).catch(0)
const dictionary = z.record(z.string(), z.unknown()).catch({})
const list = z.custom<unknown[]>(Array.isArray)

const buttonSchema = z.object({
  id: text,
  label: text,
  vocalization: text,
  image_id: text,
  sound_id: text,
  action: text.catch(null),
  actions: list
    .transform((items) => items.flatMap((item) => textOf(item) ?? []))
    .default([])
    .catch([]),
  hidden: flag,
  background_color: text.catch(null),
  load_board: z.object({ id: text, name: text, path: text, url: text, data_url: text }).nullish(),
  top: offset,
  left: offset,
  /** The button adds its words as well as opening its board. */
  ext_coughdrop_add_vocalization: flag,
})

/** A picture or a sound. */
const fileSchema = z.object({ id: text, data: text, path: text, url: text, data_url: text })

/** A board whose long lists are not yet checked, so that they can be counted first. */
const outlineSchema = z.object({
  id: text,
  name: text,
  locale: text,
  url: text,
  data_url: text,
  buttons: list,
  images: list.catch([]),
  sounds: list.catch([]),
  grid: z
    .object({
      rows: count,
      columns: count,
      order: list
        .transform((rows) => rows.map((row) => (Array.isArray(row) ? row.map(textOf) : [])))
        .nullish(),
    })
    .nullish(),
  strings: z.record(z.string(), dictionary).catch({}),
  /** The rows of one sheet, where the grid holds several. Only a board that we wrote has it. */
  ext_glancewell_rows: count,
})

const manifestSchema = z.object({
  root: text,
  paths: z
    .object({ boards: dictionary, images: dictionary, sounds: dictionary })
    .catch({ boards: {}, images: {}, sounds: {} }),
})

export type BoardButton = z.infer<typeof buttonSchema>
export type BoardFile = z.infer<typeof fileSchema>
export type BoardManifest = z.infer<typeof manifestSchema>
export type BoardOutline = z.infer<typeof outlineSchema> & { path: string }
export type Board = Omit<BoardOutline, 'buttons' | 'images' | 'sounds'> & {
  buttons: BoardButton[]
  images: BoardFile[]
  sounds: BoardFile[]
}

export const NO_MANIFEST = manifestSchema.parse({})

export function decodeOutline(bytes: Uint8Array, name: string): BoardOutline {
  const document = decodeJson(bytes, name)
  if (Array.isArray(document)) throw new Refusal('listNotBoard', { name })
  const { format, buttons }: Record<string, unknown> = Object(document)
  if (typeof format === 'string' && /^open-board-[1-9]/.test(format)) {
    throw new Refusal('boardFormat', { format })
  }
  if (!Array.isArray(buttons)) throw new Refusal('notBoard', { name })
  return { ...check(outlineSchema, document, name), path: name }
}

export function checkBoard({ buttons, images, sounds, ...outline }: BoardOutline): Board {
  return {
    ...outline,
    buttons: buttons.flatMap((button, index) =>
      button === null ? [] : check(buttonSchema, button, outline.path, ['buttons', index])
    ),
    images: images.flatMap((image) => fileSchema.safeParse(image).data ?? []),
    sounds: sounds.flatMap((sound) => fileSchema.safeParse(sound).data ?? []),
  }
}

export function isOwnExport(board: Board) {
  return board.ext_glancewell_rows > 0
}

export function decodeBoardManifest(bytes: Uint8Array) {
  return manifestSchema.catch(NO_MANIFEST).parse(decodeJson(bytes, BOARD_MANIFEST))
}

export function lookUp(entries: Record<string, unknown> | undefined, key: string) {
  const value = entries?.[key]
  return typeof value === 'string' ? value : undefined
}

function check<Part>(schema: z.ZodType<Part>, part: unknown, name: string, at: PropertyKey[] = []) {
  const { data, error } = schema.safeParse(part)
  if (!error) return data
  throw new Refusal('badBoard', { name, field: [...at, ...error.issues[0].path].join('.') })
}

function textOf(value: unknown) {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : null
}
