import { MAX_SUPPORT_MESSAGE_LENGTH } from '@glancewell/core/contract/support'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { createRelayClient, failureOf, RelayError } from '@/lib/relay/client'
import { codeOf, formatReport, MAX_LOG_ENTRIES } from '@/lib/runtime/error-log'
import { messageStore } from '@/lib/stores/message'
import { relayStore } from '@/lib/stores/relay'
import { supportStore } from '@/lib/stores/support'
import { createTestDevice } from '../support/test-app'

test('a failed write leaves its operation and code, and no word, over a restart', async () => {
  const device = await createTestDevice()
  const app = await device.launch()
  device.connection.runAsync = async (_, values) => {
    throw new Error(`database or disk is full: ${values}`)
  }
  messageStore(app).getState().edit({ type: 'words', text: 'my pin is 4821' })
  await expect.poll(() => app.log.entries.getState()).not.toEqual([])

  const { log } = await device.launch()
  expect(log.entries.getState()).toMatchObject([{ operation: 'save draft', code: 'SQLITE_FULL' }])
  expect(await device.services.errorLogFile.read()).not.toMatch(/pin|4821/)
})

test.each([
  new TypeError('secret\n    at secret:48:21'),
  Object.assign(new Error('secret'), { code: 'a secret', name: 'a secret' }),
  'secret',
  null,
])('whatever is thrown, its text is not kept (%#)', (thrown) => {
  expect(codeOf(thrown)).toMatch(/^(TypeError|Unknown)(@(?!48:21)\d+:\d+)?$/)
})

test('the log is bounded, and a repeating failure pushes nothing out', async () => {
  const { log, services } = await (await createTestDevice()).launch()
  for (let index = 0; index < 100; index++) log.record(`step ${index}`, { code: 'E'.repeat(40) })
  for (let index = 0; index < 100; index++) log.record('poll', { code: 'unreachable' })
  const entries = log.entries.getState()
  expect(entries).toHaveLength(MAX_LOG_ENTRIES)
  expect(entries.slice(0, 2)).toMatchObject([{ count: 100 }, { operation: 'step 99' }])
  expect(formatReport(services.about, entries).length).toBeLessThan(MAX_SUPPORT_MESSAGE_LENGTH)
})

test('a programming error in a request is not blamed on the network', async () => {
  const { services } = await createTestDevice()
  const relay = createRelayClient('http://127.0.0.1', services.secrets)
  const request = { method: 'POST', path: '/', body: { unwritable: 1n }, reply: z.unknown() }
  expect(await relay.call(request).catch(failureOf)).toBe('app_error')
})

test('a support message that the relay refuses leaves the reason', async () => {
  const app = await (await createTestDevice()).launch()
  const relay = await relayStore(app).getState().client()
  relay.call = () => Promise.reject(new RelayError('too_large'))
  supportStore(app).getState().setDraft('hello')
  await supportStore(app).getState().send()
  await expect
    .poll(app.log.entries.getState)
    .toMatchObject([{ operation: 'send to support', code: 'too_large' }])
})

test('the log goes to support only with the one message that it was attached to', async () => {
  const device = await createTestDevice()
  device.setOnline(false)
  const app = await device.launch()
  const chat = supportStore(app).getState
  app.log.record('speak', { code: 'never_started' })
  chat().open()
  for (const text of ['one', 'two', 'three']) {
    if (text === 'two') chat().setAttachLog(true)
    chat().setDraft(text)
    await chat().send()
  }
  expect(chat().messages?.map(({ body }) => body)).toEqual([
    'one',
    'two',
    expect.stringMatching(/^Glancewell 1.2.3\nTest phone\n.* speak: never_started ×1$/),
    'three',
  ])
})
