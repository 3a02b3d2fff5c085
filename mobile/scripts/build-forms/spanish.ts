import { Conjugator } from '@jirimracek/conjugate-esp'
import genderOf from 'rosaenlg-gender-es'
import pluralOf from 'rosaenlg-pluralize-es'
import { agreeAdjective } from 'spanish-adjectives'
import { openModel } from '../../lib/prediction/model'
import { wordOf } from '../../lib/prediction/text'
import { readModel } from '../read-model'
import { type CommonWords, lowerCaseWords, toList, wordsIn } from './common-words'
import { corrected, type Inflected, nounRows, packEndings, singularsLast } from './pack-endings'

const NOUNS = wordsIn(`
  m:autobús:autobuses m:pis:pis m:mes:meses m:país:países m:inglés:ingleses m:francés:franceses
  m:tenis:tenis m:arcoíris:arcoíris m:paraguas:paraguas m:cumpleaños:cumpleaños
  m:microondas:microondas m:lavavajillas:lavavajillas m:dios:dioses m:gas:gases f:tos:toses
  m:champiñón:champiñones m:riñón:riñones m:pícnic:pícnics m:desorden:desórdenes m:robot:robots
  m:dónut:dónuts m:jersey:jerséis m:eid f:mamá f:tele f:parte fp:mates f:bici f:col f:crema f:goma
  f:cometa f:revista f:alarma f:norma f:lista f:forma f:pluma f:broma f:firma f:rama f:llama
  f:espuma f:víctima f:prima f:dama f:alma f:calma f:suma f:lágrima f:arma f:paloma f:pista f:vista
  f:entrevista f:autopista
  f:leche f:sartén f:serpiente f:mente f:gente f:ley f:imagen f:hambre`)

const ADJECTIVES = wordsIn(`
  marrón:marrón:marrones:marrones gris:gris:grises:grises mejor:mejor:mejores:mejores
  peor:peor:peores:peores mayor:mayor:mayores:mayores menor:menor:menores:menores`)

const CLEAR_MAJORITY = 20

export function spanish(common: CommonWords) {
  const model = openModel(readModel('es'))
  const conjugator = new Conjugator()
  const words = lowerCaseWords(common)
  const infinitives = conjugator
    .getVerbListSync()
    .filter((verb) => verb.endsWith('r') && (common.has(verb) || model.find(wordOf(verb))))

  function conjugate(verb: string): Inflected {
    const results = conjugator.conjugateSync(verb, 'castellano')
    if (typeof results === 'string') throw new Error(results)
    const tables = results.map(
      ({ conjugation: { Indicativo, Subjuntivo, Imperativo, Impersonal } }) => [
        ...Indicativo.Presente,
        ...Indicativo.PreteritoImperfecto,
        ...Subjuntivo.Presente,
        Indicativo.FuturoImperfecto[2].slice(0, -1),
        Imperativo.Afirmativo[1],
        Impersonal.Participio.split('/')[0],
        Impersonal.Gerundio,
        ...Indicativo.PreteritoIndefinido,
      ]
    )
    const forms =
      tables.find((table) => !table.includes('-') && !table.includes('hay')) ?? tables[0]
    return [verb, { tag: '', forms: forms.map((form) => (form === '-' ? forms[2] : form)) }]
  }

  // The library goes by a word's ending, and so takes "leche" for masculine. Its articles know better.
  const [feminine, masculine] = [
    ['la', 'una'],
    ['el', 'un'],
  ].map((articles) => {
    const after = articles.map((article) => model.after([wordOf(article)]))
    return (word: string) => after.reduce((sum, next) => sum + next.amountOf(wordOf(word)), 0)
  })
  const isFeminine = (word: string) =>
    genderOf(word) === 'f' ||
    (!word.endsWith('o') && feminine(word) > CLEAR_MAJORITY * masculine(word))

  const singulars = words.filter((word) => !word.endsWith('s'))
  const nouns = singulars.flatMap((word) =>
    nounRows(isFeminine(word) ? 'f' : 'm', [word, pluralOf(word)], common.has(pluralOf(word)))
  )
  const agreed = (word: string) =>
    (['S', 'P'] as const).flatMap((number) =>
      (['M', 'F'] as const).map((gender) => agreeAdjective(word, gender, number))
    )
  const adjectives = [
    ...singulars.filter((word) => /..[aeolnrz]$/.test(word)).map(agreed),
    ...ADJECTIVES.map((forms) => forms.split(':')),
  ]
  return {
    verbs: packEndings(infinitives.map(conjugate)),
    nouns: packEndings([...singularsLast(nouns), ...corrected(NOUNS, pluralOf)]),
    adjectives: packEndings(adjectives.map((forms) => [forms[0], { tag: '', forms }])),
    commonVerbs: toList(infinitives.filter((verb) => common.has(verb))),
  }
}
