import { afterEach, expect, test, vi } from 'vitest'
import { appendChatMessages } from '@/db/chat-messages'
import { noticeStore } from '@/lib/stores/notices'
import { relayStore } from '@/lib/stores/relay'
import { MESSAGES_AT_A_TIME, supportStore } from '@/lib/stores/support'
import { createTestDevice } from '@/test/support/test-app'
import { startDevRelay } from '../relay/start'

const cleanUps: (() => unknown)[] = []
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())))

async function startRelay() {
  const relay = await startDevRelay()
  cleanUps.push(relay.close)
  return relay
}

async function openChat() {
  const relay = await startRelay()
  const device = await createTestDevice({ relayAddress: relay.url })
  cleanUps.push(() => device.setOnline(false))
  const app = await device.launch()
  const chat = () => supportStore(app).getState()
  return {
    relay,
    device,
    app,
    chat,
    close: chat().open(),
    thread: () => chat().messages?.map(({ body, status }) => `${status}: ${body}`),
    async write(...texts: string[]) {
      for (const text of texts) {
        chat().setDraft(text)
        await chat().send()
      }
      await chat().sync()
    },
  }
}

test('the relay hears nothing of a device that never wrote', async () => {
  const { relay, write } = await openChat()
  await write('  ')
  expect(relay.received).toEqual([])
})

test('messages written offline go in order, once each', async () => {
  const { device, thread, write } = await openChat()
  device.setOnline(false)
  await write('one', 'two')
  expect(thread()).toEqual(['queued: one', 'queued: two'])
  device.setOnline(true)
  await expect
    .poll(thread)
    .toEqual(['sent: one', 'sent: two', 'sent: You wrote: one', 'sent: You wrote: two'])
})

test('a message whose answer was lost is not stored twice', async () => {
  const { relay, thread, write } = await openChat()
  relay.setBehaviour({ mode: 'lose-reply', path: '/support/messages' })
  await write('hello')
  expect(thread()).toEqual(['queued: hello'])
  relay.setBehaviour({ mode: 'normal' })
  await write()
  expect(thread()).toEqual(['sent: hello', 'sent: You wrote: hello'])
})

test('refused messages fail, and one Send again sends them all in order', async () => {
  const { chat, relay, thread, write } = await openChat()
  relay.setBehaviour({ mode: 'refuse', error: 'invalid_request' })
  await write('one', 'two')
  relay.setBehaviour({ mode: 'normal' })
  await write()
  expect(thread()).toEqual(['failed: one', 'failed: two'])
  await chat().retry()
  await expect
    .poll(() => thread()?.slice(2))
    .toEqual(['sent: You wrote: one', 'sent: You wrote: two'])
})

test.each(['rate_limited', 'relay_unavailable'] as const)('%s only delays', async (error) => {
  const { relay, thread, write } = await openChat()
  relay.setBehaviour({ mode: 'refuse', error })
  await write('hello')
  expect(thread()).toEqual(['queued: hello'])
})

test('a token that the relay has forgotten is replaced', async () => {
  const { app, thread, write } = await openChat()
  await write('one')
  await (await relayStore(app).getState().client()).writeToken('supportToken', 'forgotten')
  await write('two')
  expect(thread()?.slice(2)).toEqual(['sent: two', 'sent: You wrote: two'])
})

test("after a reinstall, the token left in the keychain opens nobody's old chat", async () => {
  const { device, relay, write } = await openChat()
  await write('private')
  const { secrets } = device.services
  const reinstalled = await createTestDevice({ relayAddress: relay.url, secrets })
  const chat = supportStore(await reinstalled.launch()).getState
  chat().open()
  await chat().sync()
  await chat().showEarlier()
  expect(chat().messages).toEqual([])
})

test('the thread stays when the relay changes, and the old token is not sent on', async () => {
  const { app, relay, thread, write } = await openChat()
  await write('one')
  const oldToken = relay.received.at(-1)?.headers.authorization
  expect(oldToken).toMatch(/^Bearer /)
  const next = await startRelay()
  await relayStore(app).getState().changeAddress(next.url)
  await write('two')
  expect(thread()).toHaveLength(4)
  const tokens = next.received.map(({ headers }) => headers.authorization)
  expect(tokens).not.toContain(oldToken)
})

test('a reply to a closed chat stays unread, over a restart, until it is opened', async () => {
  const { chat, close, device, write } = await openChat()
  close()
  await write('hello')
  expect(chat().unread).toBe(1)
  const restarted = supportStore(await device.launch())
  await expect.poll(() => restarted.getState().unread).toBe(1)
  restarted.getState().open()
  await expect.poll(() => restarted.getState().unread).toBe(0)
})

test('a draft that is too long or cannot be stored is kept', async () => {
  const { app, chat, device, write } = await openChat()
  await write('a'.repeat(4001))
  expect(chat().draft).toHaveLength(4001)
  expect(noticeStore(app).getState().notice?.text).toContain('4000')
  vi.spyOn(device.connection, 'runAsync').mockRejectedValue(new Error('disk full'))
  await write('hello')
  expect(chat().draft).toBe('hello')
})

test('a thread of 5,000 messages is read from its end, a part at a time', async () => {
  const { app, chat } = await openChat()
  const message = { body: 'text', fromUser: false, status: 'sent', createdAt: 0 } as const
  await appendChatMessages(
    app.db,
    Array.from({ length: 5000 }, (_, index) => ({ ...message, id: String(index) }))
  )
  await chat().showEarlier()
  expect(chat().messages).toHaveLength(2 * MESSAGES_AT_A_TIME)
  expect(chat().messages?.at(-1)?.id).toBe('4999')
  expect(chat().hasEarlier).toBe(true)
})
