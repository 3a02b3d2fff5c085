import { randomUUID } from 'node:crypto'
import { supportPageSchema } from '@glancewell/core/contract/support'
import { describe, expect, test } from 'vitest'
import { STAFF_TEST_PASSWORD as password } from '../../dev/relay/start'
import { LIGHT_ON, skipMinutes, startRelay, times } from './support/relay'

const write = (install, body: string, id?: string) =>
  install.post('/support/messages', { id, body })
const read = async (install, since = '') =>
  supportPageSchema.parse((await install.get(`/support/messages?since=${since}`)).body)
const bodies = async (install, since?: string) =>
  (await read(install, since)).messages.map(({ body }) => body)

describe('support messages', () => {
  test('two messages with the same timestamp both come through since', async () => {
    const install = await (await startRelay()).newInstall()
    skipMinutes(0)
    await write(install, 'one')
    const { nextSince } = await read(install)
    await write(install, 'two')
    expect(await bodies(install, nextSince)).toEqual(['two'])
  })

  test('a message sent again is stored once, and its id takes no other words', async () => {
    const install = await (await startRelay({ echo: true })).newInstall()
    const id = randomUUID()
    await times(3, () => write(install, 'help', id))
    expect((await write(install, 'other', id)).body.error).toBe('id_reused')
    expect(await bodies(install)).toEqual(['help', 'You wrote: help'])
  })

  test('a token opens its own thread and nothing else', async () => {
    const relay = await startRelay()
    const [mine, other] = await times(2, relay.newInstall)
    await write(mine, 'private')
    expect(await bodies(other)).toEqual([])
    expect((await mine.get('/home/devices')).status).toBe(401)
    expect((await mine.post('/home/command', LIGHT_ON)).status).toBe(401)
    expect((await relay.post('/assistant/token', { refreshToken: mine.token })).status).toBe(401)
    expect((await (await relay.newHousehold()).get('/support/messages')).status).toBe(401)
  })

  test('blank, overlong and unstorable text and a bad time are refused', async () => {
    const install = await (await startRelay()).newInstall()
    for (const body of [' ', 'a'.repeat(4001), 'a\0b']) {
      expect((await write(install, body)).status).toBe(400)
    }
    expect((await write(install, '語'.repeat(4000))).status).toBe(200)
    expect((await install.get('/support/messages?since=today')).body.message).toContain('since')
  })
})

describe('the staff inbox', () => {
  async function signedIn(message = 'a secret') {
    const relay = await startRelay()
    const install = await relay.newInstall()
    await write(install, message)
    const cookies = new Map()
    const visit = relay.browser(cookies)
    await visit('/staff/sign-in', { password })
    const [thread] = (await visit('/staff')).html.match(/\/staff\/threads\/[\w-]+/)
    return { relay, install, cookies, visit, thread }
  }

  test('a reply reaches the app once, with its line breaks', async () => {
    const { install, visit, thread } = await signedIn('help')
    const id = randomUUID()
    await times(2, () => visit(thread, { id, body: 'one\r\ntwo' }))
    await visit(thread, { id, body: 'three' })
    expect((await visit(thread, { id, body: ' ' })).html).toContain('Write a reply')
    expect(await bodies(install)).toEqual(['help', 'one\ntwo', 'three'])
  })

  test('a message that comes while a reply is being written stays unanswered', async () => {
    const { relay, install, visit, thread } = await signedIn('help')
    const [, seen] = (await visit(thread)).html.match(/name="seen" value="(.*?)"/)
    const { createdAt } = (await write(install, 'one more thing')).body
    await visit(thread, { body: 'Try this', seen })
    const [summary] = await relay.services.storage.support.listThreads({ offset: 0, limit: 1 })
    expect(summary.waitingSince).toEqual(new Date(createdAt))
  })

  test('markup in a message stays text', async () => {
    const { visit, thread } = await signedIn('<img src=x onerror=alert(1)>')
    for (const { html } of [await visit('/staff'), await visit(thread)]) {
      expect(html).toContain('&lt;img src=x')
      expect(html).not.toContain('<img')
    }
  })

  test('a stranger or another site can neither read nor reply', async () => {
    const { relay, install, visit, thread } = await signedIn()
    const stranger = relay.browser(new Map([['staff', `staff=${install.token}`]]))
    for (const path of ['/staff', '/STAFF/', thread]) {
      expect((await stranger(path)).html).not.toContain('a secret')
    }
    await stranger(thread, { body: 'forged' })
    await visit(thread, { body: 'forged' }, { origin: 'https://elsewhere.example' })
    expect(await bodies(install)).toEqual(['a secret'])
  })

  test('a session ends with a new password and on signing out', async () => {
    const { relay, cookies, visit } = await signedIn()
    const { storage } = relay.services
    const changed = await startRelay({ storage, settings: { staffPassword: 'another password' } })
    expect((await changed.browser(cookies)('/staff')).html).not.toContain('a secret')

    const copy = relay.browser(new Map(cookies))
    expect((await copy('/staff')).html).toContain('a secret')
    await visit('/staff/sign-out', {})
    expect((await copy('/staff')).html).not.toContain('a secret')
  })

  test('five wrong passwords shut the sign-in for 15 minutes', async () => {
    const visit = (await startRelay()).browser()
    const tries = await times(6, () => visit('/staff/sign-in', { password: '' }))
    expect(tries.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429])
    expect((await visit('/staff/sign-in', { password })).status).toBe(429)
    skipMinutes(16)
    expect((await visit('/staff/sign-in', { password })).status).toBe(303)
  })

  test('behind a proxy, tries count for each caller, and an IPv6 network is one caller', async () => {
    const visit = (await startRelay({ settings: { proxyHops: 1 } })).browser()
    const signIn = (from: string, password: string) =>
      visit('/staff/sign-in', { password }, { 'x-forwarded-for': from })
    await times(5, (index) => signIn(`203.0.113.${index}, 2001:db8::${index}`, 'wrong'))
    expect((await signIn('2001:db8::99', password)).status).toBe(429)
    expect((await signIn('2001:db8:0:1::1', password)).status).toBe(303)

    await times(5, () => signIn('::ffff:203.0.113.1', 'wrong'))
    expect((await signIn('::ffff:203.0.113.2', password)).status).toBe(303)
  })
})
