import { is, type Token } from '../token'
import type { Tense } from '../word'
import { takesGe } from './participle'
import { splitParticle, verbs } from './words'

const FORMS = { present: 0, imperfect: 6, command: 12, participle: 13 }
const WEAK_ENDINGS = ['', 'st', '', 'n', 't', 'n']
const CONDITIONALS = new Map(
  Object.entries({
    sein: 'wäre',
    haben: 'hätte',
    werden: 'würde',
    können: 'könnte',
    müssen: 'müsste',
    dürfen: 'dürfte',
    sollen: 'sollte',
    mögen: 'möchte',
    möchten: 'möchte',
  })
)

/** The word that agrees with the subject, and what of the verb goes to the end of the clause. */
export type Split = { finite: string; end: string; isParticle?: boolean }

export function conjugate(verb: Token, tense: Tense, person: number, leadsOn: boolean): Split {
  const simple = (lemma: string, as: 'present' | 'imperfect') =>
    verbs(lemma).forms[FORMS[as] + person]
  if (is(verb, 'fixed')) return { finite: verb.text, end: '' }
  const wished = CONDITIONALS.get(verb.lemma)
  const isPerfect = verb.form === 'perfect' || (tense === 'past' && !is(verb, 'stative', 'exists'))
  if (isPerfect) {
    const end = leadsOn && is(verb, 'modal') ? infinitive(verb) : participle(verb)
    return { finite: simple(is(verb, 'essive') ? 'sein' : 'haben', 'present'), end }
  }
  if (tense === 'conditional' || (verb.lemma === 'möchten' && tense === 'present'))
    return {
      finite: (wished ?? 'würde') + WEAK_ENDINGS[person],
      end: wished ? '' : infinitive(verb),
    }
  if (tense === 'future')
    return {
      finite: simple('werden', 'present'),
      end: verb.lemma === 'werden' ? '' : infinitive(verb),
    }
  const { particle, stem } = splitParticle(infinitive(verb))
  return {
    finite: simple(stem, tense === 'present' ? tense : 'imperfect'),
    end: particle,
    isParticle: true,
  }
}

export function command(verb: Token): Split {
  const { particle, stem } = splitParticle(infinitive(verb))
  return { finite: verbs(stem).forms[FORMS.command], end: particle }
}

/** "Möchten" has only a present, and borrows the rest from "wollen". */
export function infinitive({ lemma }: Token) {
  return lemma === 'möchten' ? 'wollen' : lemma
}

export function withZu(verb: Token) {
  const { particle, stem } = splitParticle(infinitive(verb))
  return particle ? `${particle}zu${stem}` : `zu ${stem}`
}

export function participle(verb: Token) {
  const { particle, stem } = splitParticle(infinitive(verb))
  const { tag, forms } = verbs(stem)
  return particle + (takesGe(stem) !== (tag === 'x') ? 'ge' : '') + forms[FORMS.participle]
}
