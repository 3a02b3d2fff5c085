import type { PickedFile } from './files'
import { FILE_LIMITS, MEGABYTE } from './limits'
import { Refusal } from './refusal'

export async function readBytes(file: PickedFile, megabytes: number) {
  if (file.size > megabytes * MEGABYTE) throw new Refusal('tooLarge', { limit: megabytes })
  const bytes = await file.read()
  if (bytes.length === 0) throw new Refusal('empty')
  return bytes
}

export function decodeText(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new Refusal('notText')
  }
}

const NOT_PLAIN_TEXT = /[\0-\x08\x0e-\x19]|^(\{\\rtf|%PDF|<(\?xml|!doctype|html))/i

export function isPlainText(text: string) {
  return !NOT_PLAIN_TEXT.test(text)
}

export function decodeJson(bytes: Uint8Array, name: string): unknown {
  const limit = FILE_LIMITS.values
  if (countJsonValues(bytes) > limit) throw new Refusal('tooManyValues', { name, limit })
  try {
    return JSON.parse(decodeText(bytes))
  } catch {
    throw new Refusal('notJson', { name })
  }
}

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...'"\\,[]{}',
].map((mark) => mark.charCodeAt(0))

/**
 * Counts from the punctuation alone, and stops once past the limit. Parsing would come too late:
 * "{}," is three bytes in a file, and twenty times that in memory.
 */
export function countJsonValues(bytes: Uint8Array) {
  let values = 0
  let depth = 0
  for (let at = 0; at < bytes.length && values <= FILE_LIMITS.values; at++) {
    const byte = bytes[at]
    if (byte === QUOTE) at = endOfString(bytes, at)
    else if (byte === COMMA) values++
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      values++
      if (++depth > FILE_LIMITS.nesting)
        throw new Refusal('tooDeep', { limit: FILE_LIMITS.nesting })
    }
  }
  return values
}

function endOfString(bytes: Uint8Array, start: number) {
  for (let end = bytes.indexOf(QUOTE, start + 1); end > 0; end = bytes.indexOf(QUOTE, end + 1)) {
    let backslashes = 0
    while (bytes[end - backslashes - 1] === BACKSLASH) backslashes++
    if (backslashes % 2 === 0) return end
  }
  return bytes.length
}
