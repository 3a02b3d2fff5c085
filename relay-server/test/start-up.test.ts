import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import express from 'express'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { readConfig } from '../src/config'
import { serve } from '../src/server'
import { scratchUrl } from './support/postgres'
import { createBrowser, createClient } from './support/relay'

const REQUIRED = {
  DATABASE_URL: 'postgres://user:password@database.example/glancewell',
  PUBLIC_URL: 'https://Relay.example/',
  RELAY_SECRET: 'a'.repeat(32),
  STAFF_PASSWORD: 'twelve letters',
}

describe('settings', () => {
  test('default to loopback, no trusted proxy and no private host', () => {
    expect(readConfig({ ...REQUIRED, HOST: '', PORT: ' ' })).toMatchObject({
      publicUrl: 'https://relay.example',
      host: '127.0.0.1',
      port: 8787,
      proxyHops: 0,
      allowedPrivateHosts: [],
    })
  })

  test('take a list of hosts as people type it', () => {
    const config = readConfig({ ...REQUIRED, ALLOWED_PRIVATE_HOSTS: 'Home.local, 10.0.0.2 ::1,' })
    expect(config.allowedPrivateHosts).toEqual(['home.local', '10.0.0.2', '::1'])
  })

  test.each([
    ['DATABASE_URL', 'mysql://root:hunter2@db', "PostgreSQL's address"],
    ['PUBLIC_URL', 'my-relay', 'https://'],
    ['PUBLIC_URL', 'https://my.example/relay', 'no path'],
    ['RELAY_SECRET', 'hunter2', '32 or more'],
    ['STAFF_PASSWORD', 'hunter2', '12 or more'],
    ['PORT', 'eighty', 'port number'],
    ['ALLOWED_PRIVATE_HOSTS', 'http://home.local:8123', 'no scheme or port'],
  ])('refuse %s=%s without quoting it', (name, value, hint) => {
    const read = () => readConfig({ ...REQUIRED, [name]: value })
    expect(read).toThrow(new RegExp(`^${name} is not valid.*${hint}`))
    expect(read).not.toThrow(value)
  })
})

describe('the process', () => {
  const BY_NODE = [process.execPath, '--import', 'tsx', '../src/index.ts']
  const BY_NPM = ['npm', '--prefix=../..', '--no-update-notifier', '--silent', 'run', 'start:relay']

  function run(env: object, [program, ...options] = BY_NODE) {
    const child = spawn(program, options, {
      cwd: import.meta.dirname,
      env: { PATH: process.env.PATH, PORT: '0', ...env },
    })
    onTestFinished(() => void child.kill())
    const ended = Promise.all([once(child, 'exit'), text(child.stderr)])
    return {
      child,
      ended: ended.then(([[code], errors]) => ({ code, errors })),
      async url() {
        for await (const line of createInterface(child.stdout)) {
          const { port } = JSON.parse(line)
          if (port) return `http://127.0.0.1:${port}`
        }
        throw new Error((await ended)[1])
      },
    }
  }

  test('names every missing setting', async () => {
    const { code, errors } = await run({}).ended
    expect(code).toBe(1)
    expect(errors.match(/\w+(?= is missing)/g)).toEqual(Object.keys(REQUIRED))
  }, 60_000)

  test('serves with the guard on, stops on SIGTERM to npm, and refuses a new secret', async (context) => {
    const env = { ...REQUIRED, DATABASE_URL: await scratchUrl(context) }
    // A developer's own .env must not change what is tested.
    const relay = run({ ...env, HOST: '', ALLOWED_PRIVATE_HOSTS: '', LOG_LEVEL: '' }, BY_NPM)
    const url = await relay.url()
    const onConnection = vi.fn()
    const home = createServer().on('connection', onConnection).listen(0, '127.0.0.1')
    onTestFinished(() => void home.close())

    const { code } = (await createClient(url).post('/assistant/link')).body
    const address = `http://127.0.0.1:${home.address().port}`
    const { html } = await createBrowser(url)('/link/home', { code, address })
    expect(html).toContain('private network')
    expect(onConnection).not.toHaveBeenCalled()

    relay.child.kill('SIGTERM')
    expect(await relay.ended).toEqual({ code: 0, errors: '' })
    await expect(fetch(`${url}/health`)).rejects.toThrow()
    const { errors } = await run({ ...env, RELAY_SECRET: 'b'.repeat(32) }).ended
    expect(errors).toContain('RELAY_SECRET is not the one')
  }, 90_000)
})

test('stopping lets a running request finish, drops a stuck one, then closes the homes', async () => {
  const waiting = new Map()
  const app = express().get(
    '/:name',
    (request, response) => void waiting.set(request.params.name, response)
  )
  const provider = { close: vi.fn() }
  const server = await serve(app, { provider }, 0, '127.0.0.1')
  const client = createClient(`http://127.0.0.1:${server.port}`)
  const [running, stuck] = [client.get('/running'), client.get('/stuck').catch(() => 'dropped')]
  await vi.waitUntil(() => waiting.size === 2, 10_000)

  const closed = server.close(500)
  expect(provider.close).not.toHaveBeenCalled()
  waiting.get('running').json('done')
  await closed
  expect([(await running).body, await stuck]).toEqual(['done', 'dropped'])
  expect(provider.close).toHaveBeenCalledOnce()
})
