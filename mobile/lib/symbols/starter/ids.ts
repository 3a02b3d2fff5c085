export const STARTER_PREFIX = 'starter:'

export const START_PAGE_ID = starterId('start')
export const TOPICS_PAGE_ID = starterId('topics')

/** The first 24 tiles of each of these pages are among the commonest words. */
export const SHORTCUT_PAGE_IDS = [
  ...['pronouns', 'openers', 'helpers', 'actions', 'doing', 'chat'],
  ...['little', 'linking', 'when', 'opinions', 'things', 'ideas'],
].map(starterId)

/** Twelve columns cut evenly into screens of two, three, four or six. New pages have it too. */
export const PAGE_SHAPE = { rows: 4, columns: 12 }

export function starterId(key: string) {
  return STARTER_PREFIX + key
}

export function isStarter(id: string) {
  return id.startsWith(STARTER_PREFIX)
}
