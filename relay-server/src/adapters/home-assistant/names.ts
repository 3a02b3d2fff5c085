import { createLexicon, wordsOf } from '../words'

/** Home Assistant has no kind for a bed or a door opener, so only their names tell. */
export const NAME_WORDS = createLexicon({
  bed: 'bed smartbed sleepiq cama lit bett pflegebett lattenrost',
  back: 'back backrest respaldo espalda dossier dos rücken rückenteil rückenlehne',
  head: 'head headrest cabeza cabecero cabecera tête kopf kopfteil kopfende',
  legs: 'leg legs knee knees piernas jambes beine beinteil',
  feet: 'foot feet footrest pies pied pieds fuß füße fußteil fußende',
  position: 'position angle elevation incline posición ángulo winkel',
  side: 'left right izquierda derecha gauche droite links rechts',
  direction: 'up down raise lower flat subir bajar monter descendre hoch runter',
  stop: 'stop parar detener arrêt stopp',
  filler: 'all motor motors actuator movement end section rest lift of the de del du la',
  barrier: `door gate garage lock unlock alarm siren puerta portón garaje cerradura alarma sirena
    porte portail serrure alarme sirène tür haustür türöffner tor garagentor schloss alarmanlage`,
  lamp: 'light lights lamp luz luces lámpara lumière lampe licht',
  tv: 'tv television telly tele televisor téléviseur fernseher',
})

export function meaningsIn(name: string) {
  return new Set(wordsOf(name).map((word) => NAME_WORDS.get(word)))
}
