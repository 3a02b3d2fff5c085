import type { Listener } from '@glancewell/core/contract/intercom'
import type { i18n } from 'i18next'
import { type Entry, isSent, type ReplyEntry } from './thread'

export type Line = 'unpaired' | 'connecting' | 'open' | 'lost'

type Known = { line: Line; listeners: Listener[]; entries: Entry[] }

/** Who would hear a Call in another room, or is hearing one. */
export type Standing = {
  kind: Exclude<Line, 'open'> | 'nobody' | 'listening' | 'ringing' | 'declined'
  names: string
  count: number
}

/** It says "ringing" only once a page has itself reported that it rings for this Call. */
export function standingOf({ line, listeners, entries }: Known, callId?: string): Standing {
  if (line !== 'open') return standing(line, [])
  const listening = listeners.filter((listener) => listener.listening)
  const ringing = listening.filter(({ ringingFor }) => ringingFor === callId)
  if (ringing.length > 0) return standing('ringing', ringing.map(nameOf))
  const declined = entries.flatMap((entry) =>
    callId && !isSent(entry) && entry.kind === 'cannot' && entry.callId === callId ? entry.from : []
  )
  if (declined.length > 0) return standing('declined', [...new Set(declined)])
  return standing(listening.length > 0 ? 'listening' : 'nobody', listening.map(nameOf))
}

export function isHeard({ kind }: Standing) {
  return kind === 'listening' || kind === 'ringing'
}

export function wordStanding({ t }: i18n, { kind, names, count }: Standing) {
  return t(`intercom:standing.${kind}`, { names, count })
}

export function wordReply({ t }: i18n, reply: ReplyEntry) {
  return reply.kind === 'text' ? reply.text : t(`intercom:reply.${reply.kind}`)
}

function standing(kind: Standing['kind'], names: string[]): Standing {
  return { kind, names: names.join(', '), count: names.length }
}

function nameOf({ name }: Listener) {
  return name
}
