import { randomUUID } from 'node:crypto'
import { errorReplySchema } from '@glancewell/core/contract/errors'
import { describe, expect, test, vi } from 'vitest'
import { AssistantError } from '../src/adapters/types'
import { LIGHT_ON, startRelay, times } from './support/relay'

const FAN_ON = { ...LIGHT_ON, endpointId: 'fan' }

async function linked() {
  const relay = await startRelay()
  const app = await relay.newHousehold()
  const id = { 'idempotency-key': randomUUID() }
  return {
    relay,
    app,
    command: vi.spyOn(relay.services.provider, 'command'),
    sendWithId: (body) => app.post('/home/command', body, id),
  }
}

async function stateOf(app, endpointId: string) {
  const { body } = await app.get('/home/devices')
  return body.find((device) => device.endpointId === endpointId).state
}

test('a command changes its own household and no other, even with the same id', async () => {
  const { relay, app } = await linked()
  const neighbour = await relay.newHousehold()
  const id = { 'idempotency-key': randomUUID() }
  expect((await app.post('/home/command', LIGHT_ON, id)).body.state.power).toBe(true)
  expect((await stateOf(neighbour, 'bedside-light')).power).toBe(false)
  expect((await neighbour.post('/home/command', FAN_ON, id)).body.endpointId).toBe('fan')
  expect((await stateOf(app, 'fan')).power).toBe(false)
})

describe('a repeated id', () => {
  test('gets the first reply, and is carried out once', async () => {
    const { sendWithId, command } = await linked()
    const replies = await times(3, () => sendWithId(LIGHT_ON))
    for (const { body } of replies) expect(body.state.power).toBe(true)
    expect(command).toHaveBeenCalledOnce()
  })

  test('is refused for a different request', async () => {
    const { sendWithId, command } = await linked()
    await sendWithId(LIGHT_ON)
    expect((await sendWithId(FAN_ON)).body.error).toBe('id_reused')
    expect(command).toHaveBeenCalledOnce()
  })

  test.each([
    ['tries a light again when nothing was sent', LIGHT_ON, 'home_unreachable', 200],
    ['sends no light again after a time-out', LIGHT_ON, 'device_no_response', 504],
  ])('%s', async (_name, body, error, status) => {
    const { sendWithId, command } = await linked()
    command.mockRejectedValueOnce(new AssistantError(error))
    expect((await sendWithId(body)).body.error).toBe(error)
    expect((await sendWithId(body)).status).toBe(status)
  })

  test('does not hide a success that could not be recorded', async () => {
    const { relay, sendWithId } = await linked()
    vi.spyOn(relay.services.storage.requests, 'settle').mockRejectedValue(new Error('gone'))
    expect((await sendWithId(FAN_ON)).status).toBe(200)
  })
})

describe('a bad request gets a clear 4xx', () => {
  test.each([
    ['broken JSON', '/assistant/ask', '{"text":', {}, 400, 'could not be read'],
    ['no JSON', '/assistant/ask', 'hi', { 'content-type': 'text/plain' }, 400, 'Content-Type'],
    [
      'broken gzip',
      '/assistant/ask',
      '{}',
      { 'content-encoding': 'gzip' },
      400,
      'could not be read',
    ],
    ['blank text', '/assistant/ask', { text: ' ' }, {}, 400, 'text'],
    ['long text', '/assistant/ask', { text: 'a'.repeat(2001) }, {}, 400, '2000'],
    ['a huge body', '/assistant/ask', { text: 'a'.repeat(70_000) }, {}, 413, '64 kB'],
    ['deep nesting', '/home/command', '['.repeat(3e4) + ']'.repeat(3e4), {}, 400, 'body'],
    ['an unknown action', '/home/command', { ...LIGHT_ON, action: 'unlock' }, {}, 400, 'action'],
    ['a wrong value', '/home/command', { ...LIGHT_ON, value: 'toggle' }, {}, 400, 'value'],
    ['a bad id', '/home/command', LIGHT_ON, { 'idempotency-key': '1' }, 400, 'idempotency-key'],
    ['a bad time', '/home/command', FAN_ON, { 'x-queued-at': 'soon' }, 400, 'x-queued-at'],
    ['no token', '/home/command', LIGHT_ON, { authorization: '' }, 401, 'token'],
    [
      'a false token',
      '/home/command',
      LIGHT_ON,
      { authorization: 'Bearer a..b.c.d' },
      401,
      'token',
    ],
    ['no refresh token', '/assistant/token', {}, {}, 400, 'refreshToken'],
    ['an unknown route', '/home/unlock', {}, {}, 404, 'no such route'],
  ])('%s', async (_name, path, body, headers, status, hint) => {
    const { app, command } = await linked()
    const reply = await app.post(path, body, headers)
    expect(reply.status).toBe(status)
    expect(errorReplySchema.parse(reply.body).message).toContain(hint)
    expect(command).not.toHaveBeenCalled()
  })

  test('a token with any part cut or changed', async () => {
    const { relay, app } = await linked()
    const parts = app.token.split('.')
    for (const index of parts.keys()) {
      for (const wrong of ['A', 'AAAA', '%', 'e30', 'bnVsbA']) {
        const reply = await relay.as(parts.with(index, wrong).join('.')).get('/home/devices')
        expect(reply.status).toBe(401)
      }
    }
  })
})
