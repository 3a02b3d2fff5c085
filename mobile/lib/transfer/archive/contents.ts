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

export function decodeJson(bytes: Uint8Array, name: string): unknown {
  let document: unknown
  try {
    document = JSON.parse(decodeText(bytes))
  } catch {
    throw new Refusal('notJson', { name })
  }
  if (nestsDeeper(document, FILE_LIMITS.nesting)) {
    throw new Refusal('tooDeep', { limit: FILE_LIMITS.nesting })
  }
  return document
}

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false
  return levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1))
}
