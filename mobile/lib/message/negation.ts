import { lowerCase, splitWords } from '@/lib/prediction/text'

/** Of all four languages, since a favourite may be in any. */
const NEGATIONS = new Set(
  `no not never none nothing nobody nowhere neither nor without cannot stop except
   dont doesnt didnt cant wont isnt arent wasnt shouldnt couldnt wouldnt havent
   nunca jamás nada nadie ni ningún ninguno ninguna tampoco sin
   ne pas non jamais rien aucun aucune sans sauf
   nein nicht nichts nie niemals niemand niemanden niemandem
   kein keine keinen keinem keiner keines ohne weder außer`.split(/\s+/)
)

/** Whether the text holds a word that turns its meaning round. */
export function negates(text: string) {
  return splitWords(lowerCase(text)).some((word) => NEGATIONS.has(word) || /n't$|^n'/.test(word))
}
