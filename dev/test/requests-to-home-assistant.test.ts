import { expect, test } from 'vitest'
import { understand } from '@/lib/requests/understand'
import { linkHome } from '../../relay-server/test/adapters/support/linked-home'
import { done } from '../../relay-server/test/adapters/support/recorded-home'

const IN_BEDROOM = { area_id: 'bedroom' }
const SAMSUNG = { ...IN_BEDROOM, platform: 'samsungtv', device_id: 'tv' }
const STATES_AFTER = {
  turn_off: 'off',
  turn_on: 'on',
  close_cover: 'closing',
  set_temperature: 'heat',
}

const CALLS = {
  'bedroom lights off': 'turn_off light.bed_light',
  'bed light blue': 'turn_on light.bed_light 240,100',
  'pause tv': 'media_pause media_player.tv',
  'tv louder': 'volume_up media_player.tv',
  'mute tv': 'volume_mute media_player.tv true',
  'next channel': 'send_command remote.tv KEY_CHUP',
  'channel 3': 'play_media media_player.tv channel 3',
  'close the blinds': 'close_cover cover.blind',
  'set the thermostat to 22': 'set_temperature climate.room 22',
}

test('typed requests reach a bedroom that has a hidden lamp and a TV that reports nothing', async () => {
  const { home, list, command } = await linkHome()
  home.set('light.bed_light', 'on')
  home.add(
    'light.night',
    'on',
    { friendly_name: 'Night light' },
    { ...IN_BEDROOM, hidden_by: 'user' }
  )
  home.add('media_player.tv', 'on', { friendly_name: 'TV', supported_features: 24509 }, SAMSUNG)
  home.add('remote.tv', 'on', {}, SAMSUNG)
  home.add('cover.blind', 'open', { friendly_name: 'Blind', supported_features: 11 }, IN_BEDROOM)
  home.add('climate.room', 'heat', { friendly_name: 'Heating', temperature: 20 }, IN_BEDROOM)
  home.answers.call_service = ({ service, target, service_data }) =>
    done(STATES_AFTER[service] && home.set(target.entity_id, STATES_AFTER[service], service_data))

  const made = {}
  for (const text of Object.keys(CALLS)) {
    const { commands = [] } = understand(text, {
      devices: await list(),
      room: 'Bedroom',
      language: 'en',
    })
    home.messages.length = 0
    for (const { endpointId, action, value } of commands) await command(endpointId, action, value)
    made[text] = home.calls().join('; ')
  }
  expect(made).toEqual(CALLS)
})
