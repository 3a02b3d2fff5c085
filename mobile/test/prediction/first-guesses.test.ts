import { describe, expect, test } from 'vitest'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { type Language, LANGUAGES } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'

/** The start of a message, and words that the row must offer before a letter of them is typed. */
const EXPECTED: Record<Language, Record<string, string>> = {
  en: {
    'can you move my': 'arm leg',
    'can you scratch my': 'nose back',
    'can you wipe my': 'mouth nose',
    'please lift my': 'head',
    'could you rub my': 'back feet',
    'please brush my': 'teeth hair',
    'sit me': 'up',
    'roll me': 'over',
    'the mask is': 'too',
    'I am short of': 'breath',
    "I'm having trouble": 'breathing',
    'I need something for the': 'pain',
    'is it time for my': 'medication',
    'please close the': 'curtains door',
    'let me': 'finish',
    "please don't": 'leave',
  },
  es: {
    'no puedo': 'respirar dormir',
    'me duele la': 'cabeza espalda',
    'me duele el': 'cuello pecho',
    'me falta el': 'aire',
    'me pica la': 'nariz',
    'límpiame la': 'boca',
    'tengo mucho': 'frío calor',
    'necesito ir al': 'baño',
    'sube la': 'cama',
    'cámbiame de': 'postura',
    'llama a la': 'enfermera',
    déjame: 'terminar',
  },
  fr: {
    "je n'arrive pas à": 'respirer',
    "j'ai du mal à": 'respirer avaler',
    "j'ai mal au": 'dos ventre',
    "j'ai trop": 'chaud',
    "j'ai besoin": "d'aide",
    'tu peux bouger mon': 'bras',
    'tu peux me': 'gratter',
    'essuie-moi la': 'bouche',
    'je veux aller aux': 'toilettes',
    'mon masque': 'fuit',
    'appelle le': 'médecin',
    'laisse-moi': 'finir',
  },
  de: {
    'mir ist': 'kalt',
    'mir ist zu': 'warm',
    'ich bekomme keine': 'Luft',
    'ich kann nicht': 'schlafen atmen',
    'mein Rücken': 'tut',
    'mir tut der': 'Kopf Rücken',
    'dreh mich auf die': 'Seite',
    'ich muss auf die': 'Toilette',
    'ich möchte ins': 'Bett',
    'wisch mir den': 'Mund',
    'die Maske': 'drückt',
    'kannst du mich': 'umdrehen aufsetzen',
  },
}

function nextWordsIn(language: Language) {
  const model = openModel(readModel(language))
  return (start: string) =>
    createPredictor(model)
      .suggest(`${start} `)
      .map(({ label }) => label.split(' ')[0])
}

describe.each(LANGUAGES)('a fresh profile in %s', (language) => {
  const nextWords = nextWordsIn(language)

  test.each(Object.entries(EXPECTED[language]))('"%s" is offered: %s', (start, words) => {
    expect(nextWords(start)).toEqual(expect.arrayContaining(words.split(' ')))
  })
})

test.each([
  ['can you move my', 'money'],
  ['can you change my', 'oil'],
  ['where is my', 'order'],
])('"%s" is not taken for a call to a help desk about "%s"', (start, word) => {
  expect(nextWordsIn('en')(start)).not.toContain(word)
})
