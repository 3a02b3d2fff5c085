import type { Language } from '@/lib/profile'

export const QWERTY_ROWS = ['qwertyuiop', "asdfghjkl'", 'zxcvbnm']
export const ABC_ROWS = ['abcdef', 'ghijkl', 'mnopqr', 'stuvwx', "yz'"]

export const ACCENTED_LETTERS: Record<Language, string> = {
  en: 'éèêëáàâäíïóôöúüñç',
  es: 'áéíóúüñ',
  fr: 'éèêëàâæçîïôœùûüÿ',
  de: 'äöüß',
}
