import { expect, test } from 'vitest'
import { writeExchange } from '@/db/assistant-exchanges'
import { profileStore } from '@/lib/stores/profile'
import { reminderStore } from '@/lib/stores/reminders'
import { speechStore } from '@/lib/stores/speech'
import { MINUTE, pass, settle, startApp, startLinkedApp, until } from './linked-app'

const ASK = '/assistant/ask'
const COMMAND = '/home/command'

async function ask(phone, text: string) {
  phone.assistant().ask(text)
  await until(() => phone.lastExchange().status !== 'sent')
  return phone.lastExchange()
}

const spoken = (phone) => phone.device.spoken.map(({ text }) => text)
const labels = (phone) => phone.assistant().offer?.choices.map(({ label }) => label)
const reminders = (phone) => reminderStore(phone.app).getState()

test('an unclear request is offered as choices, and a double press takes one once', async () => {
  const phone = await startLinkedApp()
  await ask(phone, 'turn on the light')
  expect(labels(phone)[0]).toBe('Bedside light on')
  expect(phone.sent(COMMAND)).toBe(0)

  const [first] = phone.assistant().offer.choices
  phone.assistant().pick(first)
  phone.assistant().pick(first)
  await until(() => phone.lastExchange().replyText === 'Done. Bedside light on.')
  expect((await ask(phone, 'turn it off')).replyText).toBe('Done. Bedside light off.')
  expect([phone.sent(COMMAND), phone.sent(ASK)]).toEqual([2, 0])
})

test('the user can say which room they are in, and confirms a change of it', async () => {
  const phone = await startLinkedApp()
  profileStore(phone.app).getState().finishSetup()
  expect((await ask(phone, 'I am in the kitchen')).replyText).toBe('Your room is now: Kitchen.')
  await phone.restart()
  expect(await ask(phone, 'light off')).toMatchObject({
    status: 'answered',
    failureReason: null,
    replyText: 'Done. Kitchen light off.',
  })

  const room = () => profileStore(phone.app).getState().profile.room
  await ask(phone, 'I am in the bedroom')
  expect([room(), labels(phone)]).toEqual(['Kitchen', ['Change my room to: Bedroom']])
  phone.assistant().pick(phone.assistant().offer.choices[0])
  expect(room()).toBe('Bedroom')
})

test('two quick steps add up', async () => {
  const phone = await startLinkedApp()
  const before = phone.stateOf('tv').volume
  phone.assistant().ask('tv louder')
  await ask(phone, 'tv louder')
  expect(phone.stateOf('tv').volume).toBe(before + 20)
})

test('a failure beside a success names both, and asking again repeats only the failure', async () => {
  const phone = await startLinkedApp()
  const failed = await ask(phone, 'fan and porch lantern on')
  expect(failed).toMatchObject({
    failureReason: 'deviceUnavailable',
    replyText: 'Done. Fan on. Not done: Porch lantern on.',
  })
  phone.assistant().askAgain(failed)
  phone.assistant().askAgain(failed)
  await settle()
  expect(phone.sent(COMMAND)).toBe(3)
})

test('bed text is never queued, and moves the bed only when it is asked again', async () => {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  const failed = await ask(phone, 'bed up')
  expect(failed.failureReason).toBe('bedOffline')
  await phone.restart()
  expect(phone.sent(COMMAND)).toBe(0)

  phone.assistant().askAgain(phone.lastExchange())
  expect(phone.bed().stoppableId).toBe('bed')
  await until(() => phone.stateOf('bed').head === 30)
  expect((await ask(phone, 'oh please make it stop, Sam')).replyText).toBe('The bed has stopped.')
})

test('Ask again moves no bed of another home', async () => {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  const failed = await ask(phone, 'bed up')
  phone.device.setOnline(true)
  await phone.linkUp()
  await settle()

  phone.assistant().askAgain(failed)
  await until(() => phone.assistant().offer)
  expect(labels(phone)).toEqual(['Bed: Head up'])
  expect(phone.sent(COMMAND)).toBe(0)
})

test('a stop cancels bed text that is still waiting for the bed’s position', async () => {
  const phone = await startLinkedApp()
  phone.assistant().ask('set bed head to 80%')
  await ask(phone, 'stop')
  await settle()
  expect(phone.calls(COMMAND).map(({ body }) => body.action)).toEqual(['stop'])
})

test('a step that a restart cut off may have moved, and cannot be asked again', async () => {
  const phone = await startLinkedApp()
  const answered = await ask(phone, 'bed up')
  await writeExchange(phone.app.db, { ...answered, status: 'sent', replyText: null })
  await phone.restart()
  await until(() => phone.lastExchange().failureReason === 'bedMayHaveMoved')
  phone.assistant().askAgain(phone.lastExchange())
  await settle()
  expect(phone.sent(COMMAND)).toBe(1)
})

test('a question that the app cannot answer goes to the home as it was written', async () => {
  const phone = await startLinkedApp()
  expect((await ask(phone, 'is the fan on')).replyText).toBe('Fan: Off.')
  expect((await ask(phone, 'Is the front door locked?')).replyText).toBe(
    'The front door is locked.'
  )
  await ask(phone, 'will it rain')
  expect(phone.calls(ASK).map(({ body }) => body.text)).toEqual([
    'Is the front door locked?',
    'What is the weather?',
  ])
})

test('queued answers take turns, and turning Aloud off silences them', async () => {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  ;['news', 'weather'].forEach(phone.assistant().ask)
  phone.device.setOnline(true)
  await until(() => phone.lastExchange().status === 'answered')
  expect(spoken(phone)).toHaveLength(1)
  expect(speechStore(phone.app).getState().speaking).toBe(true)

  profileStore(phone.app).getState().update({ replyRoute: 'silent' })
  await pass(MINUTE)
  expect(speechStore(phone.app).getState().speaking).toBe(false)
  expect(spoken(phone)).toHaveLength(1)
})

test('the time and a timer need neither a link nor the network', async () => {
  const phone = await startApp()
  phone.device.setOnline(false)
  expect((await ask(phone, 'time?')).replyText).toMatch(/^It is \d+:\d\d/)
  expect((await ask(phone, 'timer 10 min')).replyText).toBe('Set. A timer ends in 10 minutes.')
  await pass(4 * MINUTE)
  expect((await ask(phone, 'how long left')).replyText).toBe('A timer ends in 6 minutes.')
  await pass(6 * MINUTE - 1)
  expect(reminders(phone).due).toBeNull()
  await pass(1)
  expect(phone.notice()).toBe('Your timer for 10 minutes has ended.')
})

test('a reminder outlives restarts, before and after its time, until it is answered', async () => {
  const phone = await startApp()
  await ask(phone, 'remind me in 30 minutes to take my pills')
  await phone.restart({ afterMs: 10 * MINUTE })
  expect(reminders(phone)).toMatchObject({ due: null, reminders: [{ note: 'take my pills' }] })
  await phone.restart({ afterMs: 60 * MINUTE })
  await until(() => spoken(phone).includes('Reminder: take my pills'))

  reminders(phone).putOff(reminders(phone).due, 5 * MINUTE)
  expect(reminders(phone).due).toBeNull()
  await pass(5 * MINUTE)
  reminders(phone).remove([reminders(phone).due])
  await phone.restart()
  expect(reminders(phone).reminders).toEqual([])
})

test('cancelling one of two reminders asks which', async () => {
  const phone = await startApp()
  await ask(phone, 'timer 5 minutes')
  await ask(phone, 'remind me in 1 hour to drink')
  await ask(phone, 'cancel timer')
  phone.assistant().pick(phone.assistant().offer.choices[0])
  expect(reminders(phone).reminders).toMatchObject([{ note: 'drink' }])
})
