const FIRST_PERSON =
  /^((i|yo|quiero|necesito|tengo|estoy|je|ich)(?![\p{L}-])|j['’]|(me|mir) \p{L})/iu

/** "I want", "me duele" and "j'ai faim" are somebody's words, and not a title or a key's name. */
export function isFirstPerson(text: string) {
  return FIRST_PERSON.test(text)
}
