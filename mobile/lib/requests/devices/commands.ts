import {
  type Action,
  type Colour,
  type Command,
  type Device,
  type RemoteKey,
} from '@glancewell/core/contract/home'
import { levelCommands } from './levels'
import type { Wish } from './wish'

export function isPlayer({ kind }: Device) {
  return kind === 'tv' || kind === 'speaker'
}

/** The command, if the device takes it. */
function commandOf(device: Device, action: Action, value: Command['value']): Command[] {
  const { endpointId, capabilities, state } = device
  const listed = action === 'key' ? state.keys : action === 'colour' ? state.colours : undefined
  const takes = capabilities.includes(action) && (listed?.some((each) => each === value) ?? true)
  return takes ? [{ endpointId, action, value } as Command] : []
}

/** What grants the wish on this device, in order. Nothing, if the device cannot do it. */
export function commandsFor(device: Device, wish: Wish): Command[] {
  const send = (action: Action, value: Command['value']) => commandOf(device, action, value)
  const press = (key: RemoteKey) => send('key', key)
  const firstOf = (...ways: Command[][]) => ways.find((way) => way.length > 0) ?? []
  const play = (on: boolean) => firstOf(send('play', on), press(on ? 'play' : 'pause'))
  const mute = (on: boolean) => firstOf(send('mute', on), press('mute'))
  const whenOn = (commands: Command[]) =>
    commands.length > 0 && device.state.power === false
      ? [...send('power', true), ...commands]
      : commands

  function turn(on: boolean) {
    if (wish.facet === 'swing') return send('oscillate', on)
    if (wish.facet === 'volume') return mute(!on)
    if (wish.facet === 'music') return on ? whenOn(play(true)) : play(false)
    const idles =
      on && device.kind === 'speaker' && device.state.power && device.state.play === false
    return firstOf(idles ? play(true) : [], send('power', on), play(on))
  }
  const open = (wide: boolean) =>
    firstOf(send('open', wide), send('position', wide ? 100 : 0), turn(wide))

  switch (wish.act) {
    case 'start':
    case 'off':
      return turn(wish.act === 'start')
    case 'open':
    case 'close':
      return open(wish.act === 'open')
    case 'toggle':
      return open(!(device.state.open ?? device.state.power))
    case 'play':
      return firstOf(whenOn(play(true)), isPlayer(device) ? send('power', true) : [])
    case 'pause':
      return play(false)
    case 'stop':
      if (device.kind === 'blind') return press('stop')
      return firstOf(wish.facet === 'volume' ? [] : play(false), turn(false))
    case 'mute':
    case 'unmute':
      return mute(wish.act === 'mute')
    case 'next':
    case 'previous':
      if (wish.facet !== 'channel') return press(wish.act)
      return firstOf(
        press(wish.act === 'next' ? 'channel_up' : 'channel_down'),
        device.kind === 'speaker' ? press(wish.act) : []
      )
    case 'key':
      return press(wish.key)
    case 'colour':
      return send('colour', wish.colour)
    case 'source': {
      const source = wish.sources.get(device.endpointId)
      return source ? whenOn(send('source', source)) : []
    }
    case 'search':
      return whenOn(send('search', wish.query))
    case 'step':
    case 'set': {
      const white = device.kind === 'light' ? whiteFor(wish) : undefined
      if (white) return send('colour', white)
      return levelCommands(device, wish, wish.facet, send)
    }
  }
}

/** A light is made warmer or cooler by its colour, which may be given in kelvin. */
function whiteFor(wish: Wish & { act: 'step' | 'set' }): Colour | undefined {
  if (wish.act === 'set' && typeof wish.to === 'number') {
    if (wish.to < 1500 || wish.to > 9000) return undefined
    return wish.to < 3400 ? 'warm_white' : wish.to < 5000 ? 'white' : 'cool_white'
  }
  if (wish.facet !== 'temperature') return undefined
  const warmer =
    wish.act === 'step' ? wish.direction === 1 : wish.to === 'high' || wish.to === 'most'
  return warmer ? 'warm_white' : 'cool_white'
}

export function changesAnything({ state }: Device, commands: Command[]) {
  const reported: Record<string, unknown> = state
  return commands.some(({ action, value }) => reported[action] !== value)
}

/** What people most often want of a device, for when the words name it and no more. */
export function usualCommands(device: Device): Command[][] {
  const step = (direction: 1 | -1): Wish => ({ act: 'step', direction, size: 'usual' })
  const wishes: Wish[] = [{ act: 'toggle' }, step(1), step(-1), { act: 'pause' }]
  return wishes
    .slice(0, device.state.power === false ? 1 : undefined)
    .map((wish) => commandsFor(device, wish))
    .filter((commands) => changesAnything(device, commands))
}
