import type { Language } from '@/lib/profile'
import { sentencesOf } from './sentences'

const FIRST_WORD = /[\p{L}\p{N}@#]\S*/u
/** An address, a handle, or a name such as "iPad". */
const HAS_ITS_OWN_CASE = /[@#]|:\/\/|\p{L}\.\p{L}{2}|^\p{Ll}\p{Lu}/u
const ENGLISH_I = /(?<=^|[\s"“‘(,;!?…—])i(?=$|[\s,;:!?…"”—]|['’]\p{L}|\.(?!\p{L}))/gu

/** For text that others will read. It adds capitals, and changes nothing else. */
export function withCapitals(text: string, language: Language) {
  let written = ''
  let from = 0
  for (const sentence of sentencesOf(text, language)) {
    written += text.slice(from, sentence.start) + sentence.text.replace(FIRST_WORD, capitalised)
    from = sentence.end
  }
  written += text.slice(from)
  return language === 'en' ? written.replace(ENGLISH_I, 'I') : written
}

function capitalised(word: string) {
  return HAS_ITS_OWN_CASE.test(word) ? word : word.replace(/^./u, (first) => first.toUpperCase())
}
