import { strFromU8 } from 'fflate'
import { searchKey } from './text'

/**
 * Reads one letter of a word's search key straight from the model's UTF-8. A search for corrections
 * looks at thousands of words, and decoding them all would cost too much time and memory.
 */
export function openKeyLetters(spellings: Uint8Array, starts: Uint32Array) {
  const keyOfByte = Array.from({ length: 0x80 }, (_, byte) => keyOf(Uint8Array.of(byte))[0] ?? 0)
  const keyOfAccented = new Map<number, number[]>()

  return (id: number, depth: number) => {
    for (let at = starts[id], end = starts[id + 1]; at < end; at++) {
      const byte = spellings[at]
      if (byte < 0x80) {
        if (keyOfByte[byte] !== 0 && depth-- === 0) return keyOfByte[byte]
        continue
      }
      const last = at + (byte < 0xe0 ? 1 : 2)
      const name = (byte << 16) | (spellings[at + 1] << 8) | spellings[last]
      let key = keyOfAccented.get(name)
      if (!key) keyOfAccented.set(name, (key = keyOf(spellings.subarray(at, last + 1))))
      if (depth < key.length) return key[depth]
      depth -= key.length
      at = last
    }
    return 0
  }
}

function keyOf(character: Uint8Array) {
  return [...searchKey(strFromU8(character))].map((letter) => letter.charCodeAt(0))
}
