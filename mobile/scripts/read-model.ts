import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Language } from '@/lib/profile'

export function modelPath(language: Language) {
  return join(__dirname, `../assets/models/${language}.bin`)
}

/** A bundled model for tools and tests, which run in Node and not in the app. */
export function readModel(language: Language) {
  return new Uint8Array(readFileSync(modelPath(language))).buffer
}
