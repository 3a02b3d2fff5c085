import { expect } from '@playwright/test'
import { createStandInAssistant } from '../../relay/stand-in-assistant'
import { launchLinked, launchUnlinked } from '../support/assistant'
import type { Tour } from '../support/tour'

export const linking: Tour = async (app, stop) => {
  const relay = await launchUnlinked(app)
  await app.tap(app.tab('Home'))
  await stop('unlinked')
  await app.tap(app.tab('Assistant'), 'Sign in')
  const code = await app.page.getByTestId('link-code').innerText()
  await stop('code')
  await relay.confirmLink(code, { home: false })
  await app.control('Type a request').waitFor()
  await app.openSettings('/settings/assistant')
  await stop('settings')
  if (await app.control('Unlink').isHidden()) await app.tap('Next')
  await app.tap('Unlink')
  await stop('unlink')
  await app.tap('Cancel')
  relay.setBehaviour({ mode: 'refuse', error: 'unauthorized' })
  await app.tap(app.tab('Assistant'), 'Type a request')
  await app.type('who won')
  await app.tap('Send', 'Check again')
  await app.page.getByText('needs signing in again').first().waitFor({ state: 'attached' })
  await stop('expired')
  await app.tap(app.tab('Home'))
  await stop('expired on Home')
}

export const asking: Tour = async (app, stop) => {
  const relay = await launchLinked(app)
  await app.tap(app.tab('Assistant'))
  await stop('empty')
  await app.tap('Favourite')
  await stop('no favourites')
  await app.tap('Back', 'Story')
  await app.control('Read out').waitFor()
  await stop('story')
  await app.tap('Type a request')
  await app.type('bed up')
  await app.tap('Send')
  await app.control('Stop the bed').waitFor()
  await stop('bed moved')
  relay.setBehaviour({ mode: 'refuse', error: 'home_unreachable' })
  await app.tap('Weather')
  await app.control('Ask again').waitFor()
  await app.restart('/assistant')
  await app.control('Ask again').waitFor()
  await app.page.context().setOffline(true)
  await app.tap('News, Offline')
  await stop('offer to queue')
  await app.tap('Queue it')
  await stop('failed and queued')
}

export const home: Tour = async (app, stop) => {
  await launchLinked(app)
  await app.tap(app.tab('Home'))
  await app.control('Bed').waitFor()
  await stop('rooms')
  await app.tap('Bedside light')
  await stop('light')
  await app.tap('Back', 'Bed')
  await stop('bed')
  await app.tap('Back', 'More rooms')
  await stop('more rooms')
  await app.tap('Living room', 'TV')
  await stop('tv')
  await app.page.context().setOffline(true)
  await app.tap('Power')
  await stop('queued')
  await app.tap('Back')
  await stop('offline')
}

export const homeTroubles: Tour = async (app, stop) => {
  const { assistant } = createStandInAssistant(async () => 0)
  let furnished = false
  const listDevices = async (household) => (furnished ? assistant.listDevices(household) : [])
  const relay = await launchLinked(app, { relay: { provider: { ...assistant, listDevices } } })
  const unreachable = { mode: 'refuse', error: 'home_unreachable', path: '/home' } as const
  await app.tap(app.tab('Home'))
  await app.page.getByText('No devices yet').waitFor()
  await stop('no devices')
  relay.setBehaviour(unreachable)
  await app.tap('Check again')
  await app.page.getByText('could not be reached').waitFor()
  await stop('unreachable')

  furnished = true
  relay.setBehaviour({ mode: 'normal' })
  await app.tap(app.tab('Speak'), app.tab('Home'))
  await app.control('Bed').waitFor()
  relay.setBehaviour(unreachable)
  await app.tap(app.tab('Speak'), app.tab('Home'))
  await expect(app.page.getByText('could not be reached')).toBeVisible()
  await stop('last known')
}
