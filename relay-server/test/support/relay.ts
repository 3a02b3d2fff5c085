import { onTestFinished, vi } from 'vitest'
import { startDevRelay, type DevRelayOptions } from '../../../dev/relay/start'
import { createLogger } from '../../src/log'

/** A relay that lasts as long as the test, with no echo. */
export async function startRelay(options: DevRelayOptions = {}) {
  const relay = await startDevRelay({ echo: false, logger: createLogger('silent'), ...options })
  onTestFinished(relay.close)
  const as = (token?: string) => createClient(relay.url, token)

  return {
    ...relay,
    ...as(),
    as,
    browser: (cookies = new Map()) => createBrowser(relay.url, cookies),
    beginLink: async () => (await as().post('/assistant/link')).body,
    newHousehold: async () => as((await relay.linkHousehold()).accessToken),
    newInstall: async () => as((await as().post('/support/token')).body.supportToken),
  }
}

export function createClient(url: string, token?: string) {
  async function call(method: string, path: string, body: unknown, headers = {}) {
    const response = await fetch(url + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    })
    const text = await response.text()
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) }
  }
  return {
    token,
    get: (path: string, headers?: object) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: object) => call('POST', path, body, headers),
    /** The header that a bed's step needs. */
    permit: async () => ({ 'x-permit': (await call('POST', '/home/permit', {})).body.permit }),
  }
}

/** Keeps cookies, sends `form` as a POST, and follows no redirect. */
export function createBrowser(url: string, cookies = new Map()) {
  return async function visit(path: string, form?: Record<string, string>, headers = {}) {
    const response = await fetch(url + path, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { cookie: [...cookies.values()].join('; '), ...headers },
      redirect: 'manual',
    })
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0])
    }
    const location = response.headers.get('location')
    return { status: response.status, location, html: await response.text() }
  }
}

/** Moves the date on and leaves the timers real. */
export function skipMinutes(minutes: number) {
  vi.setSystemTime(Date.now() + minutes * 60_000)
  onTestFinished(() => void vi.useRealTimers())
}

export const times = <T>(count: number, make: (index: number) => T) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)))

export const LIGHT_ON = { endpointId: 'bedside-light', action: 'power', value: true }
export const STOP = { endpointId: 'bed', action: 'stop', value: null }
export const RAISE_HEAD = { endpointId: 'bed', action: 'raise_head', value: null }
