import data from '@/assets/forms/es.json'
import { openEndings } from '../endings'
import { createLexicon, nounFeatures } from '../lexicon'
import type { Entry } from '../token'
import { table } from './table'

export const verbs = openEndings(data.verbs)
export const nouns = openEndings(data.nouns)
export const adjectives = openEndings(data.adjectives)
export const { commonVerbs } = data

/** Feminine nouns that take "el" and "un". */
export const STRESSED_A = /^(?:agua|águila|alma|área|arma|aula|habla|hada|hambre)$/

const NOUN =
  /^(?:(a|de|por|en) )?(?:(el|la|los|las|una?|un[oa]s) |((?:mi|tu|su)s?) )?(\S*)(?: (.+))?$/s

export const lexicon = createLexicon({
  table,
  marks: {
    verb: {
      copula: 'ser, estar',
      linking: 'parecer, volver, quedar',
      modal: 'poder, deber',
      do: 'hacer',
      likes: 'gustar, encantar, odiar, preferir',
      aches: 'doler',
      cry: 'parar, ayudar',
      impersonal: 'pasar',
      wants: 'querer, necesitar, tomar, pedir',
      wishes: 'querer, necesitar, preferir, desear, gustar',
      reports: 'pensar, saber, decir, creer, suponer, prometer, esperar',
      subjunctive: 'esperar',
      asks: 'saber, contar, preguntar, ver, mostrar, decir, recordar, olvidar, entender, explicar',
      governs: 'ayudar, dejar, hacer, ver, oír, enseñar, obligar, invitar',
      gives: `dar, decir, contar, hablar, preguntar, responder, mostrar, explicar, enseñar, enviar,
        traer, pegar, prestar, mentir, agradecer, escribir, gritar, hacer cosquillas, importar`,
      direct: 'escuchar, mirar, esperar, buscar',
      plays: 'jugar',
      motion: 'ir, venir, andar, correr, volver, llegar, viajar, volar, conducir, llevar, salir',
      stays: 'ser, estar, quedar, vivir, trabajar, jugar, comer, nadar, dormir',
      inverts: 'tener',
      bare: 'intentar, lograr, decidir, prometer, esperar, saber',
      unwilled: 'entender, recordar, oír, conocer, creer, respirar',
      stative: 'ser, estar, tener, querer, poder, saber, necesitar, deber, gustar, encantar, doler',
      to: 'ir, venir, ayudar, empezar, comenzar, aprender, enseñar, volver, salir, obligar, invitar, jugar',
      de: 'parar, terminar',
      que: 'tener',
      ing: 'seguir, continuar, disfrutar',
    },
    noun: {
      name: 'mamá, papá, abuela, abuelo, Dios, Papá Noel',
      place:
        'baño, cama, cocina, jardín, dormitorio, salón, cuarto de baño, médico, dentista, fiesta',
    },
    adjective: {
      leads: 'listo, preparado, feliz, contento, capaz, libre, orgulloso',
      before: 'bueno, malo, otro, primero, tercero, último, próximo, mejor, peor, propio',
      felt: 'frío, caliente',
      either:
        'feliz, normal, igual, tranquilo, libre, débil, delgado, cómodo, incómodo, mejor, peor',
      state: `caliente, frío, templado, limpio, sucio, seco, lleno, vacío, roto, triste, enfermo, solo,
        contento, furioso, nervioso, molesto, celoso, listo, loco, despierto, muerto, vivo, desnudo,
        embarazada, delicioso, fresco, crudo, oscuro, flojo, rígido, disponible, a salvo`,
    },
  },
  readers: { verb: readVerb, noun: readNoun, adjective: readAdjective },
})

function readVerb(text: string): Partial<Entry> | undefined {
  const [, lemma, pronoun, rest] = /^(\p{L}*[aeií]r)(me|se)?(?: (.+))?$/u.exec(text) ?? []
  if (!lemma || verbs(lemma).forms.length === 0) return undefined
  return { lemma, rest, marks: pronoun ? ['reflexive'] : [] }
}

function readNoun(text: string): Partial<Entry> {
  const parts = NOUN.exec(text.replace(/^(a|de)l /, '$1 el '))
  const [, preposition, article, lead, lemma = text, rest] = parts ?? []
  const { gender, plural } = nounFeatures(nouns(lemma))
  const shown = article && !STRESSED_A.test(lemma) && (article.includes('a') ? 'f' : 'm')
  return {
    ...{ preposition, lead, lemma, rest },
    article: article ? (article.startsWith('un') ? 'indefinite' : 'definite') : undefined,
    gender: shown || gender,
    plural: article ? article.endsWith('s') : plural,
    marks: lead ? ['name'] : preposition === 'por' ? ['time'] : [],
  }
}

/** Most participles name a state: "está cansado". */
function readAdjective(text: string): Partial<Entry> {
  const isTrait =
    /^(?:divertido|pesado|complicado|afortunado|privado|morado|dorado|plateado|rápido|tímido|ácido|querido)$/
  return { marks: /[ai]do$/.test(text) && !isTrait.test(text) ? ['state'] : [] }
}
