export const STARTER_PREFIX = 'starter:'

export const START_PAGE_ID = starterId('start')
export const TOPICS_PAGE_ID = starterId('topics')

/** Twelve columns cut evenly into screens of two, three, four or six. New pages have it too. */
export const PAGE_SHAPE = { rows: 4, columns: 12 }

export function starterId(key: string) {
  return STARTER_PREFIX + key
}

export function isStarter(id: string) {
  return id.startsWith(STARTER_PREFIX)
}
