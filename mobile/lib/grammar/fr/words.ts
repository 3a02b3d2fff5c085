import data from '@/assets/forms/fr.json'
import { lists, openEndings } from '../endings'
import { createLexicon, nounFeatures } from '../lexicon'
import type { Entry } from '../token'
import { table } from './table'

export const verbs = openEndings(data.verbs)
export const nouns = openEndings(data.nouns)
export const adjectives = openEndings(data.adjectives)
export const { commonVerbs } = data

const NOUN =
  /^(?:(à|en|près de) )?(de )?(?:(les? |la |l'|une? )|((?:mon|ma|mes)) )?(\S*)(?: (.+))?$/s

export const lexicon = createLexicon({
  table,
  marks: {
    verb: {
      copula: 'être',
      linking: 'sembler, devenir, rester',
      modal: 'pouvoir, devoir',
      do: 'faire',
      have: 'avoir',
      likes: 'aimer, adorer, détester, préférer, apprécier',
      cry: 'arrêter, aider',
      impersonal: 'passer',
      wants: 'vouloir, prendre, demander',
      wishes: 'vouloir, préférer, souhaiter, aimer',
      reports: 'penser, savoir, dire, croire, espérer, supposer, promettre',
      asks: 'savoir, raconter, demander, voir, montrer, dire, rappeler, oublier, comprendre, expliquer',
      governs: 'aider, laisser, voir, entendre, forcer, inviter, demander, dire',
      gives: `donner, dire, raconter, parler, demander, répondre, montrer, expliquer, enseigner, envoyer,
        apporter, prêter, mentir, écrire, pardonner, offrir, rendre, promettre, faire confiance,
        donner un coup de pied`,
      direct: 'écouter, regarder, attendre, chercher',
      plays: 'jouer',
      motion: 'aller, venir, marcher, courir, revenir, arriver, voyager, partir, conduire, sortir',
      stays: 'être, rester, vivre, travailler, jouer, manger, nager, dormir',
      inverts: 'avoir, savoir, aller',
      stative: 'être, avoir, vouloir, pouvoir, savoir, devoir',
      essive:
        'aller, venir, revenir, devenir, arriver, partir, rester, tomber, entrer, rentrer, sortir, mourir, naître, monter, descendre, retourner',
      to: 'aider, commencer, apprendre, continuer, réussir, inviter, forcer, jouer, chercher, enseigner',
      de: `arrêter, finir, essayer, oublier, décider, choisir, refuser, accepter, promettre, éviter,
        rêver, demander, dire, permettre, proposer, dépêcher, faire semblant`,
    },
    noun: {
      name: `maman, papa, mamie, papi, tata, tonton, Dieu, Noël, Pâques, lundi, mardi, mercredi, jeudi,
        vendredi, samedi, dimanche, pipi, caca, janvier, février, mars, avril, mai, juin, juillet, août,
        septembre, octobre, novembre, décembre, midi, minuit, Halloween, Diwali, Hanoucca, cache-cache`,
      definite: `toilettes, printemps, été, automne, hiver, week-end, matin, après-midi, soir, nuit, récré,
        météo, santé, vaisselle, heure du coucher, nord, sud, est, ouest, vérité, monde, nature, ciel, lune,
        mer, paix, wifi, internet, père Noël, Nouvel An, Aïd, anglais, espagnol, français, allemand`,
      mass: `temps, travail, chance, bruit, désordre, énergie, électricité, chaleur, bois, métal, plastique,
        papier, colle, savon, sport, foot, basket, tennis, baseball, rugby, golf, yoga, exercice, magie,
        soleil, pluie, vent, neige, brouillard, herbe, terre, linge, salive, température, pâte à modeler,
        courrier, attention, espace, tonnerre, circulation, violence, maltraitance, négligence`,
      place: 'toilettes, lit, cuisine, jardin, salon, salle de bain, docteur, dentiste, fête',
    },
    adjective: {
      leads: 'prêt, content, heureux, capable, libre, fier, désolé, fini, terminé',
      before: `bon, mauvais, grand, petit, gros, beau, joli, jeune, vieux, nouveau, autre, premier,
        dernier, troisième, prochain`,
      felt: 'froid, chaud, fini, terminé',
    },
  },
  readers: { verb: readVerb, noun: readNoun },
})

/** Whether "le" is "l'" before it. */
export function startsWithVowel(text: string) {
  const [word] = text.toLowerCase().split(/[ -]/)
  if (word.startsWith('h')) return !lists(data.aspirated, word)
  return /^(?:[aàâeéèêiîoôœu]|y$|yeux)/.test(word) && !/^(?:onze|oui|ouais)$/.test(word)
}

function readVerb(text: string): Partial<Entry> | undefined {
  const [, pronoun, lemma, rest] =
    /^([ms]e |[ms]')?(\p{L}+(?:er|[iï]r|re))(?: (.+))?$/u.exec(text) ?? []
  // "Ouvre" ends as an infinitive does.
  if (!lemma || (lemma.endsWith('re') && !lists(commonVerbs, lemma))) return undefined
  return verbs(lemma).forms.length > 0
    ? { lemma, rest, marks: pronoun ? ['reflexive'] : [] }
    : undefined
}

function readNoun(text: string): Partial<Entry> {
  const apart = text
    .replace(/^au(x?) /, (_, plural) => (plural ? 'à les ' : 'à le '))
    .replace(/^(près )?du /, '$1de le ')
    .replace(/^des /, 'de les ')
  const [, preposition, part, article, lead, lemma = text, rest] = NOUN.exec(apart) ?? []
  const { gender, plural } = nounFeatures(nouns(lemma))
  const kind = part ? 'partitive' : article?.startsWith('un') ? 'indefinite' : 'definite'
  return {
    ...{ preposition, lead, lemma, rest },
    article: article ? kind : undefined,
    gender: /^(?:la|une) /.test(article) ? 'f' : /^(?:le|un) /.test(article) ? 'm' : gender,
    plural: article ? article === 'les ' : plural,
    marks: lead ? ['name'] : [],
  }
}
