/** No rule looks further back than this, so a long message costs no more than a short one. */
const REACH = 16

const CLOSING_MARK = /^(?:[,?!;)\]…”%]|\.(?!\d)|:(?![-()D]))/
const JOINER = /^['’/-]$/
const WORD_ENDING = /^(?:-\p{L}|(?:['’](?:s|t|d|m|ll|re|ve)|n['’]t)(?!\p{L}))/iu
const ENDS_IN_A_WORD = /[\p{L}\p{M}\p{N}]$/u
const ENDS_IN_AN_OPENING = /[¿¡([„]$|(?:^|[\s([¿¡])["“'‘£$€#@]+$/
const ENDS_IN_A_JOINER = /[\p{L}\p{M}\p{N}][/-]$|(?:(?:^|[^\p{L}'’])[cdjlmnst]|qu)['’]$/iu
const BROKEN_OFF_NUMBER = /\d[.,:]$/

/** Whether `next` starts with a mark that ends what went before. A straight quote may do either. */
export function closes(before: string, next: string) {
  if (next.startsWith('"')) return before.split('"').length % 2 === 0
  if (next.startsWith('“')) return before.lastIndexOf('„') > before.lastIndexOf('“')
  return CLOSING_MARK.test(next)
}

/** Whether `next` goes on with the last word: "daughter" and "'s", "pouvez" and "-". */
export function extendsWord(before: string, next: string) {
  return endsInAWord(before) && (JOINER.test(next) || WORD_ENDING.test(next))
}

/** Whether `next` belongs against the end of `before`, with no space between. */
export function leansBack(before: string, next: string) {
  const endsANumber = /^\d/.test(next) && BROKEN_OFF_NUMBER.test(before.slice(-2))
  return endsANumber || closes(before, next) || extendsWord(before, next)
}

/** As with "is-" and "5". After a capital or a digit the hyphen joins: "COVID-19", "2-3". */
export function makesANegative(before: string, next: string) {
  return /^\d/.test(next) && /\p{Ll}-$/u.test(before.slice(-2))
}

export function endsInAWord(text: string) {
  return ENDS_IN_A_WORD.test(text.slice(-2))
}

/** The text with the space that a next word needs. "¿" and "l'" need none. */
export function readyForAWord(text: string) {
  const end = text.slice(-REACH)
  const ready = !/\S$/.test(end) || ENDS_IN_AN_OPENING.test(end) || ENDS_IN_A_JOINER.test(end)
  return ready ? text : `${text} `
}
