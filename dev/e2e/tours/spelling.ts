import type { Tour } from '../support/tour'

export const spelling: Tour = async (app, stop) => {
  await app.launch()
  await app.type('it is nesesary ')
  await app.control('Change nesesary to necessary').waitFor()
  await stop('a correction after the space')
}
