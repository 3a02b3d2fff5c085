import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:https'
import express from 'express'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { createTestAssistant, linkHome, SIGN_IN } from './support/linked-home'
import { listen, startRecordedHome } from './support/recorded-home'

const begin = (address, options?) =>
  createTestAssistant(options).beginSignIn({ ...SIGN_IN, address })
const redirectTo = (origin) =>
  listen(express().use((request, response) => response.redirect(origin + request.path)))

describe('signing in', () => {
  test.each(['ORIGIN', ' ORIGIN/lovelace/0?edit=1 ', 'HOST'])('takes "%s"', async (form) => {
    const { origin } = await startRecordedHome()
    const typed = form.replace('ORIGIN', origin).replace('HOST', new URL(origin).host)
    const url = new URL((await begin(typed)).authorizeUrl)
    expect(url.origin + url.pathname).toBe(`${origin}/auth/authorize`)
    expect(Object.fromEntries(url.searchParams)).toEqual({
      response_type: 'code',
      client_id: 'http://127.0.0.1:8181/',
      redirect_uri: SIGN_IN.redirectUri,
      state: SIGN_IN.state,
    })
  })

  test.each(['', 'my home', 'ftp://HOST', 'http://me:secret@HOST'])(
    'refuses "%s"',
    async (form) => {
      const { origin } = await startRecordedHome()
      await expect(begin(form.replace('HOST', new URL(origin).host))).rejects.toThrow(
        'address_invalid'
      )
    }
  )

  test('tells another site from no site', async () => {
    const { origin, server } = await listen((_request, response) => response.end('<h1>Router</h1>'))
    await expect(begin(origin)).rejects.toThrow('not_home_assistant')
    server.on('connection', (socket) => socket.destroy())
    await expect(begin(origin)).rejects.toThrow('address_unreachable')
  })

  test('names a self-signed certificate as the cause', async () => {
    const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=home -keyout -'
    const pem = execFileSync('openssl', request.split(' '), { stdio: 'pipe' })
    const server = createServer({ key: pem, cert: pem }).listen(0, '127.0.0.1')
    onTestFinished(() => void server.close())
    await once(server, 'listening')
    await expect(begin(`https://127.0.0.1:${server.address().port}`)).rejects.toThrow(
      'certificate_untrusted'
    )
  })

  test('follows a redirect, but never to an unlisted private address', async () => {
    const home = await startRecordedHome()
    const front = (await redirectTo(home.origin)).origin.replace('127.0.0.1', 'localhost')
    await expect(begin(home.origin, { allowed: [] })).rejects.toThrow('address_private')
    await expect(begin(front, { allowed: ['localhost'] })).rejects.toThrow('address_private')
    expect(home.forms).toEqual([])
    const start = await begin(front, { allowed: ['localhost', '127.0.0.1'] })
    expect(new URL(start.authorizeUrl).origin).toBe(home.origin)
  })

  test('reports a code that the home refuses', async () => {
    const { pending } = await begin((await startRecordedHome()).origin)
    await expect(createTestAssistant().finishSignIn(pending, 'old')).rejects.toThrow(
      'sign_in_refused'
    )
  })
})

describe('the connection', () => {
  test('is opened once, with the client id of the sign-in', async () => {
    const { home, list } = await linkHome()
    await Promise.all([list(), list(), list()])
    await list()
    const grants = home.forms.filter(({ path }) => path === '/auth/token')
    expect(grants.map((form) => form.client_id)).toEqual(Array(2).fill('http://127.0.0.1:8181/'))
    expect(home.sockets.size).toBe(1)
  })

  test.each([
    ['closes', (socket) => socket.close(1000)],
    ['goes silent', (socket) => socket.pause()],
    ['carries nonsense', (socket) => socket.send('null')],
  ])('is replaced when it %s, and the command is sent once', async (_how, spoil) => {
    const { home, list, command } = await linkHome()
    await list()
    home.sockets.forEach(spoil)
    expect((await command('light.bed_light', 'power', true)).state.power).toBe(true)
    expect(home.calls()).toEqual(['turn_on light.bed_light'])
  })

  test('expires the link only when Home Assistant refuses the refresh token', async () => {
    const { home, list } = await linkHome()
    home.refresh = 'X-Forwarded-For without trusted proxy'
    await expect(list()).rejects.toThrow('home_unreachable')
    home.refresh = 'refresh'
    expect(await list()).not.toEqual([])
    home.refresh = 'refresh after revoke'
    home.sockets.forEach((socket) => socket.close(1000))
    await expect(list()).rejects.toThrow('link_expired')
  })

  test('is refused once the home’s host is no longer listed', async () => {
    const { home, household } = await linkHome()
    const strict = createTestAssistant({ allowed: [] })
    await expect(strict.listDevices(household)).rejects.toThrow('home_unreachable')
    expect(home.sockets.size).toBe(0)
  })

  test('ends with the link, whose token is revoked', async () => {
    const { home, assistant, household, list } = await linkHome()
    await list()
    await assistant.revoke(household)
    expect(home.forms.at(-1)).toEqual({ path: '/auth/revoke', token: '<REFRESH_TOKEN_1>' })
    await vi.waitFor(() => expect(home.sockets.size).toBe(0))
  })

  test('does not count a proxy’s error page as a revoked token', async () => {
    const { assistant, household } = await linkHome()
    const { origin } = await listen((_request, response) => response.writeHead(502).end())
    const credentials = JSON.stringify({ ...JSON.parse(household.credentials), origin })
    await expect(assistant.revoke({ ...household, credentials })).rejects.toThrow(
      'home_unreachable'
    )
  })

  test('belongs to one household, which a hanging home does not hold up', async () => {
    const ours = await linkHome()
    const theirs = await linkHome(ours.assistant)
    theirs.home.answers.get_states = () => undefined
    const hanging = theirs.command('light.bed_light', 'power', true, { age: 6500 })
    const failed = expect(hanging).rejects.toThrow('home_unreachable')
    await ours.command('light.bed_light', 'power', true)
    await failed
    expect([ours.home.calls().length, theirs.home.calls().length]).toEqual([1, 0])
  })
})
