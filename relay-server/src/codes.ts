import { randomInt } from 'node:crypto'
import type { Keyring } from './keyring'

/** With no vowels a code spells no word, and with no digits no two characters look alike. */
const CODE_LETTERS = 'BCDFGHJKLMNPQRSTVWXZ'

/** A code that the app shows and a person confirms. */
export function randomCode(): string {
  return `${randomLetters(4)}-${randomLetters(4)}`
}

/** Gives the same hash however a code is typed. */
export function codeHasher(keyring: Keyring, purpose: string) {
  const digest = keyring.digest(purpose)
  return (typed: string) => digest(typed.toUpperCase().replace(/[^A-Z\d]/g, ''))
}

function randomLetters(length: number): string {
  return Array.from({ length }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('')
}
