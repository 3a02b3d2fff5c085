import { clamp } from '@/lib/utils/numbers'

/** Ids 0 and 1 are no words. The rest are in order of search key, so a prefix is a run of ids. */
export const BOUNDARY_ID = 0
export const UNKNOWN_ID = 1
export const FIRST_WORD_ID = 2
export const MAX_WORDS = 0xffff
export const CLASSES = 256
export const LEVELS_PER_NAT = 13
/** The level of a probability of 1. */
export const TOP_LEVEL = 255

const SIGNATURE = 0x314d5747

const SECTIONS = {
  spellings: Uint8Array,
  spellingLengths: Uint8Array,
  heldBack: Uint16Array,
  wordClasses: Uint8Array,
  liftLevels: Uint8Array,
  contextWords: Uint16Array,
  backoffLevels: Uint8Array,
  longerCounts: Uint16Array,
  entryCounts: Uint16Array,
  entryWords: Uint16Array,
  entryLevels: Uint8Array,
}
const NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[]
const HEADER_BYTES = 4 * (1 + NAMES.length)

/** docs/prediction.md describes each section. */
export type ModelFile = { [Name in keyof typeof SECTIONS]: InstanceType<(typeof SECTIONS)[Name]> }

export const PROBABILITY_AT_LEVEL = Float64Array.from({ length: 256 }, (_, level) =>
  Math.exp((level - TOP_LEVEL) / LEVELS_PER_NAT)
)

export function levelOf(probability: number) {
  return clamp(Math.round(TOP_LEVEL + Math.log(probability) * LEVELS_PER_NAT), 0, TOP_LEVEL)
}

export function packModel(sections: Record<keyof ModelFile, ArrayLike<number>>) {
  const lengths = NAMES.map((name) => sections[name].length)
  const buffer = new ArrayBuffer(layOut(lengths).size)
  new Uint32Array(buffer, 0, 1 + NAMES.length).set([SIGNATURE, ...lengths])
  const file = unpackModel(buffer)
  for (const name of NAMES) file[name].set(sections[name])
  return buffer
}

/** The sections are views of `buffer`: nothing is copied or parsed. */
export function unpackModel(buffer: ArrayBuffer) {
  const [signature, ...lengths] = new Uint32Array(buffer, 0, 1 + NAMES.length)
  const { offsets, size } = layOut(lengths)
  if (signature !== SIGNATURE || size !== buffer.byteLength) {
    throw new Error('This is not a whole language model.')
  }
  return Object.fromEntries(
    NAMES.map((name, at) => [name, new SECTIONS[name](buffer, offsets[at], lengths[at])])
  ) as ModelFile
}

function layOut(lengths: number[]) {
  let size = HEADER_BYTES
  const offsets = NAMES.map((name, at) => {
    const offset = size + (size % 2)
    size = offset + lengths[at] * SECTIONS[name].BYTES_PER_ELEMENT
    return offset
  })
  return { offsets, size }
}
