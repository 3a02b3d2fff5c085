import { readFileSync } from 'node:fs'
import { languageSchema } from '@glancewell/core/contract/assistant'
import {
  actionSchema,
  BED_STEP_ACTIONS,
  type Device,
  HUES,
  REMOTE_KEYS,
  WHITES,
} from '@glancewell/core/contract/home'
import { understand } from '@/lib/requests/understand'
import type { Situation, Understanding } from '@/lib/requests/understanding'

/** A Friday. */
export const NOW = new Date(2027, 0, 8, 10, 0).getTime()

export function device(
  endpointId: string,
  room: string,
  name: string,
  kind: Device['kind'],
  state = {},
  more: Device['capabilities'] = []
): Device {
  const capabilities = [...actionSchema.options.filter((action) => action in state), ...more]
  return { endpointId, room, name, kind, capabilities, state: { available: true, ...state } }
}

export function bed(id: string, room: string, name: string, state = {}) {
  const steps: Device['capabilities'] = [...BED_STEP_ACTIONS, 'stop']
  return device(id, room, name, 'bed', { head: 20, feet: 10, moving: false, ...state }, steps)
}

const LIT = { power: true, brightness: 50 }
const PLAYER = { power: true, mute: false, volume: 30 }
const SOURCES = ['TV', 'Channel 3', 'Netflix', 'Prime Video', 'HDMI 2']

export const HOME = [
  bed('bed', 'Bedroom', 'Bed'),
  device('light', 'Bedroom', 'Bedroom light', 'light', LIT),
  device('lamp', 'Bedroom', 'Lamp', 'light', {
    ...LIT,
    colour: 'white',
    colours: [...WHITES, ...HUES],
  }),
  device('fan', 'Bedroom', 'Fan', 'fan', {
    power: true,
    speed: 33,
    speedStep: 33.3,
    oscillate: false,
  }),
  device(
    'tv',
    'Bedroom',
    'TV',
    'tv',
    { ...PLAYER, play: true, source: 'TV', sources: SOURCES, keys: REMOTE_KEYS },
    ['key', 'channel']
  ),
  device(
    'radio',
    'Bedroom',
    'Radio',
    'speaker',
    { ...PLAYER, play: false, keys: ['next', 'previous'] },
    ['key', 'search']
  ),
  device('blind', 'Bedroom', 'Blind', 'blind', { open: true, position: 60, keys: ['stop'] }, [
    'key',
  ]),
  device('kitchen', 'Kitchen', 'Kitchen light', 'light', LIT),
  device('kettle', 'Kitchen', 'Kettle', 'other', { power: false }),
  device('living', 'Living room', 'Living room light', 'light', LIT),
  device('bath', 'Bathroom', 'Bathroom light', 'light', LIT),
  device('heat', 'Hall', 'Thermostat', 'thermostat', {
    temperature: 20,
    roomTemperature: 19,
    temperatureRange: { min: 16, max: 26, step: 0.5 },
  }),
  device('night', '', 'Good night', 'scene', {}, ['run']),
  device('carer', '', 'Call carer', 'script', {}, ['run']),
]

export function hear(text: string, situation: Partial<Situation> = {}) {
  return understand(text, {
    devices: HOME,
    room: 'Bedroom',
    language: 'en',
    now: NOW,
    ...situation,
  })
}

/** "lamp power false + tv mute true", "choose: bed raise_head | bed raise_feet", "weather". */
export function summarise(meaning: Understanding): string {
  switch (meaning.kind) {
    case 'command':
      return meaning.commands.map((command) => Object.values(command).join(' ').trim()).join(' + ')
    case 'choose':
      return `choose: ${meaning.choices.map(summarise).join(' | ')}`
    case 'declined':
      return meaning.reason
    case 'state':
      return `state ${meaning.device.endpointId}`
    case 'time':
      return meaning.tell === 'clock' ? 'clock' : new Date(meaning.at).toDateString()
    case 'remind': {
      const { when, note } = meaning
      const time =
        'at' in when
          ? String(new Date(when.at)).replace(/^\w+ (\w+ \d+) \d+ (\d+:\d+).*/, '$1 $2')
          : `${when.afterMs / 60_000} min`
      return `remind ${time} ${note}`.trim()
    }
    default:
      return meaning.kind
  }
}

export function readRows(file: string | URL) {
  const lines = readFileSync(file, 'utf8').trim().split(/\r?\n/).slice(1)
  return lines.map((line) => line.split('\t'))
}

/** Rows of language, text and summary. "nothing" stands for anything that does not act. */
export function checkRequests(name: string) {
  return readRows(new URL(name, import.meta.url)).map(([language, text, expected]) => {
    const meaning = hear(text, { language: languageSchema.parse(language) })
    const got = summarise(meaning)
    const acts = meaning.kind === 'command' || meaning.kind === 'remind'
    const right = expected === 'nothing' ? !acts : got === expected
    return { language, text, expected, got, right, wrong: !right && acts }
  })
}
