const PLAIN = /^[ -~]*$/
const LIGATURES: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae' }

/** Lower case, with no accents and with ligatures spelled out: the form in which texts are compared. */
export function foldText(text: string) {
  const lower = text.toLowerCase()
  if (PLAIN.test(lower)) return lower
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßœæ]/g, (ligature) => LIGATURES[ligature]!)
}
