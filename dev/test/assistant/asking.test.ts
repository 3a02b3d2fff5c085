import { expect, test, vi } from 'vitest'
import { writeExchange } from '@/db/assistant-exchanges'
import { profileStore } from '@/lib/stores/profile'
import { MINUTE, pass, settle, startLinkedApp, until } from './linked-app'

const ASK = '/assistant/ask'
const COMMAND = '/home/command'

test('the reply is spoken, and the request never is', async () => {
  const phone = await startLinkedApp()
  phone.assistant().ask('  What is the news? ')
  expect(phone.lastExchange()?.status).toBe('sent')
  await until(() => phone.lastExchange()?.status === 'answered')
  expect(phone.calls(ASK).map(({ body }) => body)).toEqual([{ text: 'What is the news?' }])
  expect(phone.device.spoken.map(({ text }) => text)).toEqual([phone.lastExchange()?.replyText])
})

test('the silent route speaks nothing', async () => {
  const phone = await startLinkedApp()
  profileStore(phone.app).getState().update({ replyRoute: 'silent' })
  phone.assistant().ask('What is the news?')
  await until(() => phone.lastExchange()?.replyText)
  expect(phone.device.spoken).toEqual([])
})

test('text over the limit is refused with the limit named', async () => {
  const phone = await startLinkedApp()
  expect(phone.assistant().ask('a'.repeat(2001))).toBe(false)
  expect(phone.notice()).toContain('2000')
  expect(phone.assistant().exchanges).toEqual([])
})

test('what was queued goes out in order after a restart inside five minutes', async () => {
  const phone = await startLinkedApp()
  const texts = ['What is the news?', 'What is the weather?', 'turn on the fan']
  phone.device.setOnline(false)
  texts.forEach(phone.assistant().ask)
  await phone.restart({ afterMs: 5 * MINUTE - 1000 })
  await until(() => phone.assistant().exchanges.every(({ status }) => status === 'answered'))
  expect(phone.calls(ASK).map(({ body }) => body.text)).toEqual(texts.slice(0, 2))
  expect(phone.lastExchange()?.replyText).toBe('Done. Fan on.')
  expect(phone.sent(COMMAND)).toBe(1)
})

test('the five minutes count from the stored time', async () => {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  phone.assistant().ask('turn on the fan')
  await settle()
  await phone.restart({ afterMs: 3 * MINUTE, online: false })
  await pass(2 * MINUTE - 1)
  expect(phone.lastExchange()?.status).toBe('queued')
  await pass(1)
  expect(phone.lastExchange()).toMatchObject({ status: 'failed', failureReason: 'waitedTooLong' })
  phone.device.setOnline(true)
  await settle()
  expect(phone.sent(ASK) + phone.sent(COMMAND)).toBe(0)
})

test.each([5 * MINUTE, -MINUTE])(
  'a restart %i ms on the clock later sends nothing',
  async (afterMs) => {
    const phone = await startLinkedApp()
    phone.device.setOnline(false)
    phone.assistant().ask('turn on the fan')
    await settle()
    await phone.restart({ afterMs })
    expect(phone.lastExchange()?.status).toBe('failed')
    expect(phone.sent(ASK) + phone.sent(COMMAND)).toBe(0)
  }
)

test('a clock set back does not stretch the five minutes', async () => {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  phone.assistant().ask('turn on the fan')
  await settle()
  vi.setSystemTime(Date.now() - 60 * MINUTE)
  await pass(5 * MINUTE)
  expect(phone.lastExchange()?.status).toBe('failed')
})

test('a withdrawn request is never sent', async () => {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  phone.assistant().ask('turn on the fan')
  await settle()
  phone.assistant().withdraw(phone.lastExchange()!.id)
  phone.device.setOnline(true)
  await phone.restart()
  expect(phone.sent(ASK) + phone.sent(COMMAND)).toBe(0)
})

test.each([[[true]], [[false, true]]])(
  'a request left hanging on Wi-Fi is answered on cellular (the network reports %j)',
  async (reports) => {
    const phone = await startLinkedApp()
    phone.relay.setBehaviour({ mode: 'never' })
    phone.assistant().ask('What is the weather?')
    await until(() => phone.calls(ASK).length === 1)
    phone.relay.setBehaviour({ mode: 'normal' })
    reports.forEach(phone.device.setOnline)
    await pass(1000)
    await until(() => phone.lastExchange()?.status === 'answered')
    const ids = phone.calls(ASK).map(({ headers }) => headers['idempotency-key'])
    expect(new Set(ids)).toEqual(new Set([phone.lastExchange()?.id]))
    expect(phone.device.spoken).toHaveLength(1)
  }
)

test('an unanswered request fails, and asking again replaces it', async () => {
  const phone = await startLinkedApp()
  phone.relay.setBehaviour({ mode: 'never' })
  phone.assistant().ask('What is the weather?')
  await until(() => phone.calls(ASK).length === 1)
  await pass(20_000)
  expect(phone.lastExchange()).toMatchObject({ status: 'failed', failureReason: 'noAnswer' })

  phone.relay.setBehaviour({ mode: 'normal' })
  phone.assistant().askAgain(phone.lastExchange()!)
  await until(() => phone.lastExchange()?.status === 'answered')
  expect(phone.assistant().exchanges).toHaveLength(1)
})

test('a long history is read from its newest end, a part at a time', async () => {
  const phone = await startLinkedApp()
  const ids = Array.from({ length: 120 }, (_, index) => String(index))
  for (const id of ids) {
    const exchange = {
      id,
      requestText: 'Hello',
      replyText: 'Hello',
      failureReason: null,
      createdAt: 0,
    }
    await writeExchange(phone.app.db, { ...exchange, status: 'answered' })
  }
  await phone.restart()
  const shown = () => phone.assistant().exchanges.map(({ id }) => id)
  expect(shown()).toEqual(ids.slice(-50))
  while (phone.assistant().hasEarlier) await phone.assistant().loadEarlier()
  expect(shown()).toEqual(ids)
})
