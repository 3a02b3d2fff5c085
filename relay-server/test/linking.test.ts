import { linkStartSchema, linkStatusSchema } from '@glancewell/core/contract/link'
import { describe, expect, test, vi } from 'vitest'
import { STAND_IN_CODE } from '../../dev/relay/stand-in-sign-in'
import { AssistantError, SignInError } from '../src/adapters/types'
import { skipMinutes, startRelay, times } from './support/relay'

async function begin() {
  const relay = await startRelay()
  const { code, linkToken } = linkStartSchema.parse(await relay.beginLink())
  const visit = relay.browser()
  return {
    relay,
    code,
    linkToken,
    visit,
    status: async (token = linkToken) =>
      linkStatusSchema.parse(
        (await relay.post('/assistant/link/status', { linkToken: token })).body
      ),
    /** Gives the path to which the home sends the browser back. */
    async signIn(grant = STAND_IN_CODE) {
      const { location } = await visit('/link/home', { code, address: 'https://home.example' })
      return `/link/callback?code=${grant}&state=${new URL(location).searchParams.get('state')}`
    },
  }
}

describe('linking', () => {
  test('the app that began the link collects it, and the code collects nothing', async () => {
    const { relay, code, visit, status, signIn } = await begin()
    const callback = await signIn()
    expect(await status()).toEqual({ status: 'pending' })
    expect((await visit(callback)).location).toBe('/link/done')

    expect(await status(code)).toEqual({ status: 'expired' })
    const linked = await status()
    expect(linked).toMatchObject({ status: 'linked', hasHome: true })
    expect((await relay.as(linked.accessToken).get('/home/devices')).body).not.toEqual([])
  })

  test('a link without a home tells jokes, and a lost reply can be collected again', async () => {
    const { relay, code, status } = await begin()
    await relay.services.linking.complete(code, '')
    const { refreshToken, accessToken } = await status()
    const joke = await relay.as(accessToken).post('/assistant/ask', { text: 'Tell me a joke' })
    expect(joke.body).toEqual({ id: expect.any(String), replyText: expect.any(String) })

    skipMinutes(59)
    expect(await status()).toMatchObject({ refreshToken, hasHome: false })
    skipMinutes(2)
    expect(await status()).toEqual({ status: 'expired' })
  })

  test('a code is taken however it is typed, but only once', async () => {
    const { relay, code, visit } = await begin()
    for (const dash of ['-', '', ' ', ' – ']) {
      const typed = ` ${code.toLowerCase().replace('-', dash)} `
      expect((await visit('/link', { code: typed })).status).toBe(200)
    }
    const uses = await times(3, () => relay.services.linking.complete(code, 'a home'))
    expect(uses.filter(Boolean)).toHaveLength(1)
    expect((await visit('/link', { code })).status).toBe(400)
  })

  test('a sign-in that outlasts the code links nothing and gives its access back', async () => {
    const { relay, visit, status, signIn } = await begin()
    const revoke = vi.spyOn(relay.services.provider, 'revoke')
    skipMinutes(9)
    const callback = await signIn()
    skipMinutes(2)
    expect((await visit(callback)).html).toContain('more than 10 minutes old')
    expect(await status()).toEqual({ status: 'expired' })
    expect(revoke).toHaveBeenCalledOnce()
  })

  test('the page says "linked" only once the app has collected the link', async () => {
    const { relay, visit, status, signIn } = await begin()
    await visit(await signIn())
    expect((await visit('/link/done')).html).toContain('Waiting for the app')
    await status()
    expect((await visit('/link/done')).html).toContain('The assistant is linked')
    expect((await relay.browser()('/link/done')).location).toBe('/link')
  })

  test.each(['before', 'after'])('cancelling %s the sign-in links nothing', async (when) => {
    const { relay, linkToken, visit, status, signIn } = await begin()
    const revoke = vi.spyOn(relay.services.provider, 'revoke')
    const callback = await signIn()
    if (when === 'after') await visit(callback)
    await relay.post('/assistant/link/cancel', { linkToken })
    expect((await visit(when === 'after' ? '/link/done' : callback)).html).toContain('cancelled')
    expect(await status()).toEqual({ status: 'expired' })
    expect(revoke).toHaveBeenCalledOnce()
  })

  test('no other browser, state or site can finish a sign-in', async () => {
    const { relay, code, visit, status, signIn } = await begin()
    const callback = await signIn()
    expect((await relay.browser()(callback)).html).toContain('another browser')
    expect((await visit(`${callback}x`)).status).toBe(400)
    expect((await relay.browser()('/link/callback')).status).toBe(400)
    expect((await visit('/link/home', { code }, { origin: 'null' })).status).toBe(403)
    expect(await status()).toEqual({ status: 'pending' })
  })

  test('a refusal is explained, keeps the typed address as text, and leaves the code', async () => {
    const { relay, code, visit, signIn } = await begin()
    vi.spyOn(relay.services.provider, 'beginSignIn').mockRejectedValueOnce(
      new SignInError('address_private')
    )
    const { html } = await visit('/link/home', { code, address: '"><b>' })
    expect(html).toContain('private network')
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;"')

    expect((await visit(await signIn('wrong'))).html).toContain('did not accept the sign-in')
    expect((await visit(await signIn())).location).toBe('/link/done')
  })

  test('typos in a care home block nobody else, by code or by address', async () => {
    const { relay, code, visit } = await begin()
    await times(30, () => visit('/link', { code: 'BBBB-BBBB' }))
    const typos = await times(11, () => visit('/link/home', { code, address: 'my home' }))
    expect(typos.filter(({ status }) => status === 429)).toHaveLength(1)
    const neighbours = { code: (await relay.beginLink()).code, address: 'home.example' }
    expect((await relay.browser()('/link/home', neighbours)).status).toBe(303)
  })

  test('300 wrong codes shut the page, even for the right one, and new links are limited', async () => {
    const { relay, code, visit } = await begin()
    await times(290, () => relay.services.limits.wrongCodes.spend('127.0.0.1'))
    const guesses = await times(15, (index) =>
      visit('/link', { code: 'BBBB-BBBB' }, { 'x-forwarded-for': `203.0.113.${index}` })
    )
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(5)
    expect((await visit('/link/home', { code })).html).toContain('try again in 10 minutes')

    const starts = await times(30, () => relay.post('/assistant/link'))
    expect(starts.filter(({ status }) => status === 429)).toHaveLength(1)
  })

  test("the page speaks the browser's language until another is chosen", async () => {
    const { code, visit } = await begin()
    const spanish = { 'accept-language': 'pt-BR, es-MX;q=0.8' }
    expect((await visit('/link', undefined, spanish)).html).toContain('Vincula el asistente')
    await visit('/link?lang=de')
    expect((await visit('/link', { code }, spanish)).html).toContain('Zuhause verbinden')
  })
})

describe('tokens', () => {
  test('an access token lapses, and the refresh token works any number of times', async () => {
    const relay = await startRelay()
    const { accessToken, refreshToken } = await relay.linkHousehold()
    skipMinutes(31)
    expect((await relay.as(accessToken).get('/home/devices')).status).toBe(401)
    expect((await relay.as(refreshToken).get('/home/devices')).status).toBe(401)
    for (const { body } of await times(2, () => relay.post('/assistant/token', { refreshToken }))) {
      expect((await relay.as(body.accessToken).get('/home/devices')).status).toBe(200)
    }
  })

  test('unlinking ends both tokens at once, revokes the home, and can be repeated', async () => {
    const relay = await startRelay()
    const revoke = vi.spyOn(relay.services.provider, 'revoke')
    const { accessToken, refreshToken } = await relay.linkHousehold()
    expect((await relay.post('/assistant/unlink', { refreshToken })).status).toBe(204)
    expect((await relay.post('/assistant/unlink', { refreshToken })).status).toBe(204)
    expect(revoke).toHaveBeenCalledOnce()
    expect((await relay.as(accessToken).get('/home/devices')).status).toBe(401)
    expect((await relay.post('/assistant/token', { refreshToken })).status).toBe(401)
  })

  test.each([
    ['link_expired', 401],
    ['home_unreachable', 200],
    ['not_permitted', 200],
  ])('after %s a refresh gives %i', async (error, status) => {
    const relay = await startRelay()
    const { accessToken, refreshToken } = await relay.linkHousehold()
    vi.spyOn(relay.services.provider, 'listDevices').mockRejectedValue(new AssistantError(error))
    expect((await relay.as(accessToken).get('/home/devices')).body.error).toBe(error)
    expect((await relay.post('/assistant/token', { refreshToken })).status).toBe(status)
  })
})
