import { clamp } from '@/lib/utils/numbers'

/**
 * Id 0 is a sentence's start or end, and id 1 any unknown word. The rest are sorted, so words that
 * begin alike have consecutive ids.
 */
export const BOUNDARY_ID = 0
export const UNKNOWN_ID = 1
export const FIRST_WORD_ID = 2
export const MAX_WORDS = 0xffff
export const CLASSES = 256
export const LEVELS_PER_NAT = 13
/** A level is a probability's logarithm in one byte. This one stands for a probability of 1. */
export const TOP_LEVEL = 255

/** "GWM1" */
const SIGNATURE = 0x314d5747

/**
 * A file starts with 32-bit numbers: the signature, and then each section's length. The sections
 * follow in this order, each at an even offset. Everything is little-endian.
 */
const SECTIONS = {
  /** The words in UTF-8, sorted without case, accents, apostrophes or hyphens. */
  spellings: Uint8Array,
  /** Each word's length in bytes. */
  spellingLengths: Uint8Array,
  /** The ids of words that are not offered until the user has said them. */
  heldBack: Uint16Array,
  /** Classes let two words agree in gender and number, although the text never had them together. */
  wordClasses: Uint8Array,
  /** For each pair of classes, how well the second follows the first: one word on, and two words on. */
  liftLevels: Uint8Array,
  /** Each context's earliest word. Contexts form a tree that reaches back in the text, breadth first. */
  contextWords: Uint16Array,
  /** The weight that each context leaves to the next shorter one. */
  backoffLevels: Uint8Array,
  /** How many children each context has. */
  longerCounts: Uint16Array,
  /** How many n-grams each context has. */
  entryCounts: Uint16Array,
  /** Each n-gram's next word. */
  entryWords: Uint16Array,
  /** What each n-gram adds to the probability that the shorter context gives. */
  entryLevels: Uint8Array,
}
const NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[]
const HEADER_BYTES = 4 * (1 + NAMES.length)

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
