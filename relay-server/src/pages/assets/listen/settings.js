export const byId = (id) => document.getElementById(id)

/** What the relay wrote into the page: its path, its words, and the times that both sides keep to. */
export const settings = JSON.parse(byId('page').dataset.settings)
