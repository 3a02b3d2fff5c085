import { describe, expect, test } from 'vitest'
import { linkHome } from './support/linked-home'
import { done } from './support/recorded-home'

const TV = 'media_player.set'
/** As a Samsung reports itself when it has no UPnP. */
const SAMSUNG = { friendly_name: 'Set', supported_features: 24509, is_volume_muted: false }

async function homeWithTv(platform = 'samsungtv', attributes = {}) {
  const linked = await linkHome()
  const { home } = linked
  home.appliances.push({ id: 'set' })
  home.add(TV, 'on', { ...SAMSUNG, ...attributes }, { platform, device_id: 'set' })
  if (platform !== 'webostv') home.add('remote.set', 'on', {}, { platform, device_id: 'set' })
  home.add('remote.other', 'on', {}, { platform: 'broadlink', device_id: 'set' })
  home.answers.call_service = () => done()
  return linked
}

describe('a TV’s remote', () => {
  test.each([
    ['samsungtv', 'KEY_UP', 'KEY_ENTER', 'KEY_RETURN', 'KEY_CHDOWN'],
    ['braviatv', 'Up', 'Confirm', 'Return', 'ChannelDown'],
    ['androidtv_remote', 'DPAD_UP', 'DPAD_CENTER', 'BACK', 'CHANNEL_DOWN'],
    ['androidtv', 'UP', 'CENTER', 'BACK', 'input keyevent 167'],
    ['philips_js', 'CursorUp', 'Confirm', 'Back', 'ChannelStepDown'],
    ['panasonic_viera', 'up', 'enter', 'back', 'ch_down'],
    ['roku', 'up', 'select', 'back', 'channel_down'],
    ['apple_tv', 'up', 'select', 'menu', 'channel_down'],
  ])('sends %s its own key names, through its own remote', async (platform, ...names) => {
    const { home, command, named } = await homeWithTv(platform)
    expect((await named('Set')).kind).toBe('tv')
    for (const key of ['up', 'ok', 'back', 'channel_down']) await command(TV, 'key', key)
    expect(home.calls()).toEqual(names.map((name) => `send_command remote.set ${name}`))
  })

  test('uses LG’s own service', async () => {
    const { home, command } = await homeWithTv('webostv')
    await command(TV, 'key', 'channel_up')
    expect(home.messages.at(-1)).toMatchObject({
      domain: 'webostv',
      service: 'button',
      target: { entity_id: TV },
      service_data: { button: 'CHANNELUP' },
    })
  })

  test('pauses, plays, mutes and steps the volume of a TV that reports none of them', async () => {
    const { home, command, named } = await homeWithTv()
    expect((await named('Set')).capabilities).toEqual(['power', 'channel', 'key'])
    for (const key of ['pause', 'volume_up', 'mute']) await command(TV, 'key', key)
    await command(TV, 'play', true)
    await command(TV, 'channel', 101)
    expect(home.calls()).toEqual([
      `media_pause ${TV}`,
      `volume_up ${TV}`,
      `volume_mute ${TV} true`,
      `media_play ${TV}`,
      `play_media ${TV} channel 101`,
    ])
  })

  test('does not mute a muted TV again, which would bring its sound back', async () => {
    const { home, command } = await homeWithTv('samsungtv', {
      volume_level: 0.2,
      is_volume_muted: true,
    })
    expect((await command(TV, 'mute', true)).state.mute).toBe(true)
    expect(home.calls()).toEqual([])
  })

  test('has no arrows for an unknown integration, and no channels for a streaming box', async () => {
    const unknown = await (await homeWithTv('dlna_dmr')).named('Set')
    expect(unknown.state.keys.join()).toBe('volume_up,volume_down,mute,play,pause,previous,next')
    const box = await (await homeWithTv('roku', { device_class: 'receiver' })).named('Set')
    expect(box.state.keys).toContain('ok')
    expect([...box.state.keys, ...box.capabilities].join()).not.toContain('channel')
  })

  test('sends nothing once the app has hung up, or to a TV that is off', async () => {
    const { home, command } = await homeWithTv()
    const abandoned = command(TV, 'key', 'ok', { signal: AbortSignal.abort() })
    await expect(abandoned).rejects.toThrow('device_no_response')
    home.set(TV, 'off')
    await expect(command(TV, 'key', 'ok')).rejects.toThrow('device_refused')
    expect(home.calls()).toEqual([])
  })

  test('does not send an unanswered key again', async () => {
    const { home, command, list } = await homeWithTv()
    await list()
    home.answers.call_service = () => undefined
    const nearlyOutOfTime = { age: 6500, permit: { startBy: Infinity, stands: async () => true } }
    await expect(command(TV, 'key', 'ok', nearlyOutOfTime)).rejects.toThrow('device_no_response')
    expect(home.calls()).toHaveLength(1)
  })
})

test('a search plays the first thing found, or is refused', async () => {
  const { home, command } = await homeWithTv('music_assistant', { supported_features: 4194816 })
  const found = ['1', '2'].map((id) => ({
    title: 'Jazz',
    media_content_id: id,
    media_content_type: 'music',
  }))
  home.answers['media_player/search_media'] = ({ search_query }) =>
    done({ result: search_query === 'jazz' ? found : [] })
  await command(TV, 'search', 'jazz')
  await expect(command(TV, 'search', 'polka')).rejects.toThrow('device_refused')
  expect(home.calls()).toEqual([`play_media ${TV} 1 music`])
})
