import { lowerCase } from '@/lib/prediction/text'
import type { Language } from '@/lib/profile'

/** On the public blocklists, yet needed to speak of the body, intimacy, abuse or everyday things. */
const ALWAYS_OFFERED: Record<Language, string> = {
  en: `anal anus boob boobs butt cialis clitoris domination ejaculation erotic escort fecal genitals
    grope hardcore horny incest intercourse lovemaking masturbate masturbating masturbation nipple
    nipples nude nudity orgasm paedophile panties panty pedophile penis porn pornography rape raping
    rapist rectum sadism semen sex sexual sexuality sexually sexy snatch suck sucks topless
    undressing vagina viagra vibrator vulva`,
  es: `asesinato asno caca concha drogas esperma heroína infierno martillo nazi orina pedo pervertido
    pezón pis prostituta racista sádico semen sexo trio vulva`,
  fr: `baiser bander bourré bourrée caca clitoris folle gerbe jouir péter pipi ramoner suce zizi`,
  de: `fratze nackt nippel onanieren orgasmus penis pinkeln popel porno rosette`,
}

/** The lists give one form of a word, and these have many. */
const SWEARING: Record<Language, RegExp> = {
  en: /fuck|^(bull|dip|horse)?shit|bitch|^cunt|^nigg[ae]|^wank|^piss|damn(ed|it)?$|^retard(s|ed)?$|(dumb|jack|bad)ass/,
  es: /^jod[eií]|^put[ao]s?$|^putada|^cabr[oó]n|^gilipoll|^pendej|^ching[aáou]|^cojon|^carajo|^maric[oó]n/,
  fr: /^(em)?merd|^encul|^conneri|^foutu|^niqu[eé]|^saloperi|^bougnoul|^négresse|^chiant/,
  de: /schei(ß|ss)|^(ge|ver)?fick|^(ver)?arsch|^beschissen|^huren|^neger|^wichs|^verpiss/,
}

export function createHoldBackTest(language: Language, blocklist: string[]) {
  const allowed = new Set(ALWAYS_OFFERED[language].split(/\s+/))
  const blocked = new Set(blocklist.map(lowerCase).filter((word) => !allowed.has(word)))
  const isHeldBack = (word: string) =>
    blocked.has(word) || blocked.has(word.replace(/s$/, '')) || SWEARING[language].test(word)
  return (word: string) => [word, ...word.split('-')].some(isHeldBack)
}
