import type { Tour } from '../support/tour'

export const hover: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/hover')
  await stop('mouse or eye tracker')
}
