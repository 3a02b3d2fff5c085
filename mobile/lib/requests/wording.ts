import { type Command, type Device, LEVEL_ACTIONS } from '@glancewell/core/contract/home'
import type { i18n } from 'i18next'
import type { Reminder } from '@/db/reminders'
import type { Order, Remind, When } from './understanding'

const MOST_NAMES = 3
const UNIT_SECONDS = [
  ['days', 86_400],
  ['hours', 3600],
  ['minutes', 60],
  ['seconds', 1],
] as const

/** Puts what was understood into the user's language, for a choice or a reply. */
export function createWording({ t, language }: i18n, devices: Device[], now: number) {
  function nameOf(endpointId: string) {
    const device = devices.find((each) => each.endpointId === endpointId)
    if (!device) return t('requests:aDevice')
    const isShared = devices.some((other) => other !== device && other.name === device.name)
    return isShared && device.room ? `${device.name} (${device.room})` : device.name
  }

  function command({ action, value }: Command, name: string) {
    const labelled = (what: string) => t('requests:do.labelled', { name, what })
    if (value === null)
      return labelled(t(action === 'stop' ? 'requests:do.stop' : `home:action.${action}`))
    switch (action) {
      case 'key':
        return labelled(t(`home:key.${value}`))
      case 'colour':
        return labelled(t(`home:colour.${value}`))
      case 'source':
      case 'search':
        return labelled(value)
      case 'run':
        return t('requests:do.run', { name })
      case 'power':
      case 'mute':
      case 'play':
      case 'oscillate':
      case 'open':
        return t(`requests:do.${action}.${value ? 'on' : 'off'}`, { name })
      default:
        return t(`requests:do.${action}`, { name, value })
    }
  }

  /** Devices that get the same command are named together. */
  function commands(all: Command[]) {
    const groups = new Map<string, Command[]>()
    for (const each of all) {
      const key = `${each.action} ${each.value}`
      groups.set(key, [...(groups.get(key) ?? []), each])
    }
    const namesOf = (group: Command[]) =>
      group.length > MOST_NAMES
        ? t('requests:devices', { number: group.length })
        : group.map(({ endpointId }) => nameOf(endpointId)).join(', ')
    return [...groups.values()].map((group) => command(group[0], namesOf(group))).join('. ')
  }

  function duration(ms: number) {
    let left = Math.max(1, Math.round(ms / 1000))
    const parts = UNIT_SECONDS.flatMap(([unit, seconds]) => {
      const number = Math.floor(left / seconds)
      left -= number * seconds
      return number ? t(`requests:${unit}.${number === 1 ? 'single' : 'several'}`, { number }) : []
    })
    return parts.slice(0, 2).join(' ')
  }

  const clock = (at: number) =>
    new Date(at).toLocaleTimeString(language, { hour: 'numeric', minute: '2-digit' })
  const date = (at: number, year?: 'numeric') =>
    new Date(at).toLocaleDateString(language, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year,
    })

  function when(time: When) {
    if ('afterMs' in time) return t('requests:when.after', { duration: duration(time.afterMs) })
    const isToday = new Date(time.at).toDateString() === new Date(now).toDateString()
    return t(`requests:when.${isToday ? 'today' : 'otherDay'}`, {
      time: clock(time.at),
      date: date(time.at),
    })
  }

  function reminder({ note, when: time }: Omit<Remind, 'kind'>) {
    return t(note ? 'requests:reminder.withNote' : 'requests:reminder.plain', {
      note,
      when: when(time),
    })
  }

  function state({ name, kind, state: reported }: Device) {
    if (!reported.available) return t('requests:state', { name, state: t('home:unavailable') })
    const { power, open, mute, temperature, roomTemperature, source } = reported
    const levels = [...LEVEL_ACTIONS, 'head', 'feet'] as const
    const parts = [
      power !== undefined && t(power ? 'home:on' : 'home:off'),
      open !== undefined && t(open ? 'home:isOpen' : 'home:closed'),
      ...(power === false || open === false ? [] : levels).map((level) => {
        const percent = reported[level]
        return percent !== undefined && t(`home:level.${level}`, { level: Math.round(percent) })
      }),
      power && mute && t('home:muted'),
      power && kind === 'tv' && source,
      temperature !== undefined && t('home:degrees', { degrees: temperature }),
      roomTemperature !== undefined && t('home:roomAt', { degrees: roomTemperature }),
    ]
    return t('requests:state', { name, state: parts.filter(Boolean).join(', ') || t('home:ready') })
  }

  return {
    commands,
    clock,
    date,
    when,
    reminder,
    state,
    choice: (choice: Order | Remind) =>
      choice.kind === 'command' ? commands(choice.commands) : reminder(choice),
    /** A timer tells what is left of it. */
    waiting: ({ note, dueAt, afterMs }: Reminder) =>
      reminder({ note, when: afterMs ? { afterMs: dueAt - now } : { at: dueAt } }),
    due({ note, dueAt, afterMs }: Reminder) {
      if (note) return t('requests:reminder.dueNote', { note })
      if (afterMs) return t('requests:reminder.dueTimer', { duration: duration(afterMs) })
      return t('requests:reminder.dueAlarm', { time: clock(dueAt) })
    },
  }
}
