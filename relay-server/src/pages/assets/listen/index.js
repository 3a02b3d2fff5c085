import { openLine, post } from './line.js'
import { byId, settings } from './settings.js'
import { createSound } from './sound.js'
import { createThread, timeOf } from './thread.js'

const { path, text } = settings
const TITLE = document.title
const DOUBLE_PRESS_MS = 1000
const TROUBLES = ['lostRelay', 'lostApp', 'unpaired']

/** What the relay last said. */
let view
let line = 'connecting'
/** Whether the carer has asked to listen. The browser may still take the sound away. */
let wanted = false
let warningHushed = false
let lastPressAt = 0
/** The Call that has been answered or declined here. */
let settledCallId

const thread = createThread(send)
const sound = createSound(() => {
  if (!sound.isAudible()) sayStopped()
  showChange()
})

const reportNow = openLine({
  report: () => ({
    audible: sound.isAudible(),
    ringingFor: ringingCall()?.id ?? null,
    // A tab that nobody can see or hear has not delivered anything.
    received: isNoticeable() ? view?.messages.map(({ body }) => body.id) : [],
    awaiting: thread.undelivered().map(({ id }) => id),
  }),
  onView: takeView,
  onLost() {
    line = 'lostRelay'
    draw()
  },
  onUnpaired() {
    line = 'unpaired'
    view = undefined
    thread.erase()
    for (const part of document.querySelectorAll('#reply, details')) part.hidden = true
    draw()
  },
})

function takeView(next) {
  view = next
  line = view.appPresent ? 'listening' : 'lostApp'
  const onOwnClock = (time) => Date.now() - (view.now - time)
  const entries = view.messages.map(({ sentAt, body: { id, text: words } }) => ({
    id,
    words,
    at: onOwnClock(sentAt),
  }))
  if (view.call) entries.push({ id: view.call.id, call: view.call, at: onOwnClock(view.call.at) })
  const added = entries.sort((a, b) => a.at - b.at).filter(thread.put)
  if (added.some(({ words }) => words)) sound.playOnce('message')
  for (const id of view.receipts) thread.put({ id, status: 'delivered' })
  draw()
}

/** A Call rings on through a lost line, since nothing says that it is over. */
function ringingCall() {
  return view?.call?.ringing && view.call.id !== settledCallId ? view.call : undefined
}

function isNoticeable() {
  return sound.isAudible() || !document.hidden
}

function draw() {
  const call = ringingCall()
  const audible = sound.isAudible()
  const inTrouble = TROUBLES.includes(line)
  const state = inTrouble || audible ? line : 'silent'
  warningHushed &&= inTrouble
  const warns = inTrouble && audible && !warningHushed

  if (audible && call) sound.repeat('ring')
  else sound.repeat(warns ? 'warning' : undefined)

  if (call && byId('call').hidden) scrollTo(0, 0)
  byId('call').hidden = !call
  if (call) write('call-time', text.since.replace('{{time}}', timeOf(thread.get(call.id).at)))
  byId('line').dataset.state = inTrouble ? 'trouble' : state
  write('line-title', text[state])
  write('line-hint', text[`${state}Hint`] ?? '')
  byId('start').hidden = audible || line === 'unpaired'
  byId('hush').hidden = !warns
  byId('while-listening').hidden = !audible || inTrouble || Boolean(call)
  byId('coming').hidden = Boolean(call)
  if (call) document.title = text.calling
  else document.title = state === 'listening' ? TITLE : `${text[state]} · ${TITLE}`
}

/** A screen reader would say the same words again if they were replaced. */
function write(id, words) {
  if (byId(id).textContent !== words) byId(id).textContent = words
}

function showChange() {
  draw()
  reportNow()
}

/** Nothing is sent again by itself: a "Coming" that arrived an hour late would mislead. */
async function send(reply) {
  const { id, callId } = reply
  if (callId && callId === ringingCall()?.id) settledCallId = callId
  thread.put({ id, reply, at: Date.now(), status: 'sending' })
  draw()
  const status = await post('replies', reply).then(
    () => 'waiting',
    () => 'failed'
  )
  if (line === 'unpaired' || thread.get(id).status === 'delivered') return
  if (status === 'failed') byId('messages').scrollIntoView()
  thread.put({ id, status })
  showChange()
}

function answer(kind) {
  void send({ id: newId(), kind, callId: view?.call?.ringing ? view.call.id : undefined })
}

/** `randomUUID` is missing on a relay that is reached over plain http inside the home. */
function newId() {
  return crypto.getRandomValues(new Uint32Array(4)).join('-')
}

function listen() {
  sound.turnOn()
  // A browser may refuse. If the page then sleeps, the app says that nobody is listening.
  navigator.wakeLock?.request().then(
    (lock) => byId('stop').addEventListener('click', () => lock.release(), { once: true }),
    () => {}
  )
}

function sayStopped() {
  navigator.sendBeacon(`${path}/stop`)
}

const PRESSES = {
  start() {
    wanted = true
    listen()
  },
  stop({ timeStamp }) {
    // It appears where Start or Coming was, so a double press would leave the page deaf.
    if (timeStamp - lastPressAt < DOUBLE_PRESS_MS) return
    wanted = false
    sound.turnOff()
  },
  hush() {
    warningHushed = true
    draw()
  },
  try: () => sound.playOnce('ring'),
  answer: () => answer('coming'),
  coming: () => answer('coming'),
  decline: () => answer('cannot'),
}
for (const [id, press] of Object.entries(PRESSES)) byId(id).addEventListener('click', press)
addEventListener('click', ({ timeStamp }) => (lastPressAt = timeStamp))

byId('reply').addEventListener('submit', (event) => {
  event.preventDefault()
  // Keeps forms.js from marking the form as sent for good.
  event.stopPropagation()
  const words = byId('words').value.trim()
  event.target.reset()
  if (words) void send({ id: newId(), kind: 'text', text: words })
})

document.addEventListener('visibilitychange', () => {
  if (document.hidden) return
  if (wanted) listen()
  reportNow()
})
addEventListener('offline', reportNow)
addEventListener('pagehide', () => sound.isAudible() && sayStopped())
draw()
