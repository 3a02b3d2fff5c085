import data from '@/assets/forms/de.json'
import { lists, openEndings } from '../endings'
import { createLexicon, nounFeatures } from '../lexicon'
import type { Entry, Mark } from '../token'
import { table } from './table'

/** Six persons of the present and of the past, the command, and the participle without "ge". */
export const verbs = openEndings(data.verbs)
/** The singular, the plural, and the singular as an object: "den Jungen". */
export const nouns = openEndings(data.nouns)
export const { commonVerbs } = data

const PARTICLES =
  `zusammen zurück weiter hinzu runter fern fest hoch nach raus rein auf aus bei ein her
  hin los mit vor weg weh ab an zu`.split(/\s+/)

export const lexicon = createLexicon({
  table,
  marks: {
    verb: {
      copula: 'sein',
      linking: 'fühlen, werden, bleiben',
      modal: 'möchten, wollen, mögen, können, müssen, dürfen, sollen',
      do: 'machen',
      have: 'haben',
      likes: 'mögen',
      aches: 'wehtun',
      cry: 'aufhören, helfen',
      impersonal: 'passieren',
      wants: 'möchten, wollen, brauchen, holen',
      wishes: 'möchten, wollen',
      reports: 'denken, wissen, sagen, glauben, hoffen, meinen, vermuten, versprechen',
      asks: 'wissen, erzählen, fragen, sehen, zeigen, sagen, erinnern, vergessen, verstehen, erklären',
      governs: 'helfen, lassen, sehen, hören, zwingen, einladen',
      aimed: `sehen, hören, anrufen, besuchen, fragen, treffen, küssen, umarmen, suchen, helfen, danken,
        geben, sagen, zeigen, erzählen, einladen, wehtun`,
      dative: 'helfen, danken, gehören, antworten, folgen, vertrauen, wehtun, zustimmen, winken',
      gives: `geben, sagen, zeigen, erzählen, bringen, schicken, erklären, leihen, glauben, verzeihen,
        schreiben, versprechen, erlauben, anbieten, zurückgeben, beibringen, reichen`,
      direct: 'hören',
      motion: `gehen, kommen, fahren, laufen, rennen, fliegen, reisen, springen, klettern, fallen, legen,
        stellen, werfen, bringen`,
      stays: 'sein, bleiben, spielen, essen, arbeiten, schlafen, leben',
      inverts: 'haben, wissen, gehen, kommen, spielen, essen, trinken, schlafen',
      stative: 'sein, haben, möchten, wollen, mögen, können, müssen, dürfen, sollen, wissen',
      essive: `sein, werden, bleiben, gehen, kommen, fahren, laufen, rennen, fliegen, reisen, springen,
        klettern, fallen, schwimmen, reiten, krabbeln, wandern, folgen, wachsen, sterben, passieren,
        aufwachen, aufstehen, einschlafen, ankommen, weggehen, reingehen, rausgehen, zurückkommen,
        Ski fahren`,
      bare: 'gehen, kommen, fahren, lassen, sehen, hören, lernen, bleiben',
      to: `versuchen, anfangen, beginnen, aufhören, vergessen, hoffen, versprechen, helfen, lieben,
        hassen, entscheiden, schaffen, scheinen, genießen, vermeiden`,
    },
    noun: {
      name: 'Mama, Papa, Oma, Opa, Gott, Weihnachten, Ostern',
      time: 'Montag, Dienstag, Mittwoch, Donnerstag, Freitag, Samstag, Sonntag',
      place: `Schule, Bett, Arbeit, Kirche, Uni, Toilette, Bad, Küche, Garten, Park, Laden, Klinik, Stadt,
        Schwimmbad, Restaurant, Bücherei, Kino, Strand, Zoo, Bauernhof, Wald, Spielplatz, Supermarkt,
        Café, Bank, Apotheke, Büro, Museum, Hotel, Markt, Bahnhof, Flughafen, Arzt, Zahnarzt`,
    },
    adjective: {
      leads: 'bereit, froh, fähig, frei, stolz',
      felt: 'kalt, heiß, warm',
    },
  },
  readers: { verb: readVerb, noun: readNoun },
})

/** "Anrufen" as "an" and "rufen". */
export function splitParticle(lemma: string) {
  const parts = (one: string) => lemma.startsWith(one) && lists(data.stems, lemma.slice(one.length))
  const particle = PARTICLES.find(parts) ?? ''
  return { particle, stem: lemma.slice(particle.length) }
}

function readVerb(text: string): Partial<Entry> | undefined {
  const parts =
    /^(?:(mich|sich|mir) )?(?:(?!bitte|ich)(\S+(?: \S+)?) )?(\p{Ll}*(?:e[lr]?n|tun|sein))$/u.exec(
      text
    )
  if (!parts || verbs(splitParticle(parts[3]).stem).forms.length === 0) return undefined
  const [, pronoun, lead, lemma] = parts
  const marks: Mark[] = pronoun === 'mir' ? ['reflexive', 'gives'] : pronoun ? ['reflexive'] : []
  return { lead, lemma, marks }
}

function readNoun(text: string): Partial<Entry> {
  const cut = text.lastIndexOf(' ')
  const [lead, lemma] = [text.slice(0, Math.max(0, cut)), text.slice(cut + 1)]
  return { lead, lemma, ...nounFeatures(nouns(lemma)), marks: lead ? ['name'] : [] }
}
