import { createStandInAssistant } from '../../relay/stand-in-assistant'
import { launchLinked } from '../support/assistant'
import type { Tour } from '../support/tour'

export const bedWithoutScript: Tour = async (app, stop) => {
  const { assistant } = createStandInAssistant(async () => 0)
  const needing = (device) => ({ ...device, state: { ...device.state, needsScript: ['feet'] } })
  const provider = {
    ...assistant,
    listDevices: async (household) => (await assistant.listDevices(household)).map(needing),
    command: (...call) => assistant.command(...call).then(needing),
  }
  await launchLinked(app, { relay: { provider } })
  await app.tap(app.tab('Home'), 'Bed', 'Head up')
  await app.page.getByText('This bed needs setting up').waitFor()
  await stop('needs the script')
}
