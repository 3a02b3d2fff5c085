import { foldText } from '@glancewell/core/text'
import { isFirstPerson } from '@/lib/utils/first-person'

const POLITE = 'please|thanks|thank you|por favor|gracias|merci|s.il (te|vous) plait|bitte|danke'
const GREETING =
  'yes|no|hello|hi|hey|bye|goodbye|good (morning|night|evening)|sorry|excuse me|well|ok|okay|oh|wait|' +
  'si|hola|adios|buen[ao]s|perdon|vale|oui|non|bonjour|bonsoir|salut|pardon|' +
  'ja|nein|hallo|tschuss|guten?|entschuldigung'
const OPENING = new RegExp(`^[¿¡]?(${GREETING}|${POLITE})\\b`)
const POLITE_ENDING = new RegExp(`\\b(${POLITE})$`)

/** Whether the text begins as people begin when they talk. */
export function isTalk(text: string) {
  return OPENING.test(foldText(text)) || (text.includes(' ') && isFirstPerson(text))
}

export function endsPolitely(text: string) {
  return POLITE_ENDING.test(foldText(text))
}
