import type { ThemeName } from '@glancewell/core/palette'
import type { WordClass } from './tile'

const PASTELS: Record<WordClass, string> = {
  person: '#FFF1B8',
  action: '#D9F0CE',
  describing: '#D8E7FB',
  thing: '#FFDFBD',
  social: '#FBDCEE',
  question: '#E6DAF7',
  urgent: '#FFC9C2',
  little: '#F4F2EE',
}

export const WORD_CLASS_COLOURS: Record<ThemeName, Record<WordClass, string>> = {
  light: PASTELS,
  sunlight: { ...PASTELS, little: '#FFFFFF' },
  dark: {
    person: '#4D4112',
    action: '#22431F',
    describing: '#1F3858',
    thing: '#573413',
    social: '#542843',
    question: '#3D2D5C',
    urgent: '#612019',
    little: '#33302B',
  },
}

/** The pictures have black outlines, which a dark tile would swallow. */
export const PICTURE_GROUND_IN_DARK = '#DDD5C7'
