import { byId, settings } from './settings.js'

const { path, text, mostKept } = settings
const language = document.documentElement.lang
const clock = new Intl.DateTimeFormat(
  navigator.languages.find((tag) => tag.startsWith(language)) ?? language,
  { weekday: 'short', hour: 'numeric', minute: '2-digit' }
)

export const timeOf = (at) => clock.format(at)

/**
 * Messages, Calls and replies. The relay erases what it has delivered, so the tab keeps them
 * through a reload, and no longer than it is open.
 */
export function createThread(onRetry) {
  const entries = new Map()

  /** Adds an entry or changes it. True if it is new. */
  function put(change) {
    const before = entries.get(change.id)
    const entry = { ...before, ...change, at: before?.at ?? change.at }
    if (JSON.stringify(entry) === JSON.stringify(before)) return false
    entries.set(entry.id, entry)

    const item = draw(entry, onRetry)
    if (before) byId(item.id).replaceWith(item)
    else byId('thread').append(item)
    if (entries.size > mostKept) {
      entries.delete(entries.keys().next().value)
      byId('thread').firstElementChild.remove()
    }
    byId('empty').hidden = true
    if (!item.nextSibling) byId('messages').scrollTop = item.offsetTop
    sessionStorage.setItem(path, JSON.stringify([...entries.values()]))
    return !before
  }

  for (const entry of JSON.parse(sessionStorage.getItem(path)) ?? []) {
    put(entry.status === 'sending' ? { ...entry, status: 'failed' } : entry)
  }

  return {
    put,
    get: (id) => entries.get(id),
    undelivered: () =>
      [...entries.values()].filter(({ reply, status }) => reply && status !== 'delivered'),
    erase() {
      sessionStorage.removeItem(path)
      byId('messages').remove()
    },
  }
}

function draw({ id, at, words, call, reply, status }, onRetry) {
  const item = element('li', { id: `entry-${id}` })
  if (call) {
    const outcome = call.answeredBy && text.answered.replace('{{who}}', () => call.answeredBy)
    const parts = [text.called, timeOf(at), outcome || (!call.ringing && text.ended)]
    return Object.assign(item, { className: 'event note', textContent: inALine(parts) })
  }
  item.className = reply ? `message mine ${status}` : 'message'
  item.append(
    element('p', { dir: 'auto', textContent: words ?? reply.text ?? text[reply.kind] }),
    element('span', { className: 'note', textContent: inALine([timeOf(at), text[status]]) })
  )
  if (status === 'failed') {
    const onclick = () => onRetry(reply)
    item.append(element('button', { className: 'button', textContent: text.retry, onclick }))
  }
  return item
}

function element(tag, properties) {
  return Object.assign(document.createElement(tag), properties)
}

function inALine(parts) {
  return parts.filter(Boolean).join(' · ')
}
