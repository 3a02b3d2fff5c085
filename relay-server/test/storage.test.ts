import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, test } from 'vitest'
import { createMemoryStorage } from '../../dev/relay/storage'
import type { Storage } from '../src/db/types'
import { secondsFromNow } from '../src/time'
import { connect, scratchUrl } from './support/postgres'
import { skipMinutes, times } from './support/relay'

describe.each([
  ['memory', async () => createMemoryStorage()],
  ['PostgreSQL', async (context) => connect(await scratchUrl(context))],
])('storage in %s', (_name, open) => {
  let storage: Storage
  beforeEach(async (context) => {
    storage = await open(context)
  }, 30_000)

  const addLink = (codeHash: string, refreshHash: string) =>
    storage.links.add({ codeHash, refreshHash, expiresAt: secondsFromNow(600) })

  async function addHousehold(refreshHash: string) {
    const household = { id: randomUUID(), sealedCredentials: `sealed ${refreshHash}` }
    await addLink('code', refreshHash)
    await storage.links.complete('code', household)
    return household
  }

  async function addThread() {
    const id = randomUUID()
    await storage.support.addThread(id, `token ${id}`)
    const say = (body: string, fromUser = true) =>
      storage.support.append(id, { id: body, body, fromUser })
    return { id, say }
  }

  const homeless = () => ({ id: randomUUID(), sealedCredentials: null })
  const bodies = (messages) => messages.map(({ body }) => body)
  const everything = { offset: 0, limit: 100 }

  test('a code belongs to one link and completes once', async () => {
    expect(await addLink('code', 'first')).toBe(true)
    expect(await addLink('code', 'second')).toBe(false)
    expect(await storage.links.hasCode('code')).toBe(true)
    expect(await storage.links.isPending('first')).toBe(true)

    const completions = await times(5, () => storage.links.complete('code', homeless()))
    expect(completions.filter(Boolean)).toHaveLength(1)
    expect(await storage.links.hasCode('code')).toBe(false)
    expect(await storage.links.isPending('first')).toBe(false)
  })

  test('a cancelled link cannot be completed', async () => {
    await addLink('code', 'first')
    await storage.links.cancel('first')
    expect(await storage.links.complete('code', homeless())).toBe(false)
  })

  test('a link past its time is absent, and tidying frees only its code', async () => {
    await addLink('old', 'first')
    skipMinutes(11)
    await addLink('new', 'second')
    expect(await storage.links.hasCode('old')).toBe(false)
    expect(await storage.links.isPending('first')).toBe(false)
    expect(await storage.links.complete('old', homeless())).toBe(false)

    await storage.deleteExpired()
    expect([await addLink('old', 'third'), await addLink('new', 'fourth')]).toEqual([true, false])
  })

  test('a household is found until it is removed', async () => {
    const [mine, other] = [await addHousehold('mine'), await addHousehold('other')]
    expect(await storage.households.findByRefresh('mine')).toEqual(mine)
    await storage.households.remove(mine.id)
    expect(await storage.households.find(mine.id)).toBeUndefined()
    expect(await storage.households.findByRefresh('mine')).toBeUndefined()
    expect(await storage.households.find(other.id)).toEqual(other)
  })

  test('only old households that were never collected count as abandoned', async () => {
    const [kept, abandoned] = [await addHousehold('kept'), await addHousehold('abandoned')]
    expect(await storage.households.collect('kept', secondsFromNow(-60))).toEqual(kept)
    skipMinutes(5)
    await addHousehold('recent')
    expect(await storage.households.collect('abandoned', secondsFromNow(-60))).toBeUndefined()
    const since = { uncollectedSince: secondsFromNow(-60), unusedSince: new Date(0) }
    expect(await storage.households.listAbandoned(since, 10)).toEqual([abandoned])
    const ids = [kept.id, abandoned.id, randomUUID()]
    expect(await Promise.all(ids.map(storage.households.isCollected))).toEqual([
      true,
      false,
      undefined,
    ])
  })

  test('a permit is spent once, by its own household, and never after a stop', async () => {
    const { add, spend, stands, cancelAll } = storage.permits
    const [mine, other, spent, unspent] = await times(4, () => randomUUID())
    await Promise.all([add(mine, spent), add(mine, unspent), add(other, unspent)])
    await storage.deleteExpired()
    expect(await spend(other, spent)).toBeUndefined()
    const ages = await times(5, () => spend(mine, spent))
    expect(ages.filter((age) => age > 0 && age < 30_000)).toEqual([expect.any(Number)])

    expect([await cancelAll(mine), await cancelAll(mine)]).toEqual([[unspent], [unspent]])
    expect(await spend(mine, unspent)).toBeUndefined()
    expect([await stands(mine, spent), await stands(other, unspent)]).toEqual([false, true])
  })

  test('turns count up for each household and topic', async () => {
    const [mine, other] = [await addHousehold('mine'), await addHousehold('other')]
    const turns = await times(4, () => storage.households.nextTurn(mine.id, 'joke'))
    expect(turns.sort()).toEqual([0, 1, 2, 3])
    expect(await storage.households.nextTurn(mine.id, 'story')).toBe(0)
    expect(await storage.households.nextTurn(other.id, 'joke')).toBe(0)
  })

  test('a request id is claimed once in a household, until released or expired', async () => {
    const key = { householdId: randomUUID(), requestId: randomUUID() }
    const claim = (change = {}) =>
      storage.requests.claim({ ...key, ...change }, 'print', secondsFromNow(60))
    expect((await times(5, () => claim())).filter(Boolean)).toHaveLength(1)
    expect(await claim({ householdId: randomUUID() })).toBe(true)

    expect(await storage.requests.find(key)).toEqual({ fingerprint: 'print', sealedOutcome: null })
    await storage.requests.settle(key, 'done')
    await storage.deleteExpired()
    expect(await storage.requests.find(key)).toMatchObject({ sealedOutcome: 'done' })

    await storage.requests.release(key)
    expect(await claim()).toBe(true)
    skipMinutes(2)
    await storage.deleteExpired()
    expect(await storage.requests.find(key)).toBeUndefined()
  })

  test('messages written in the same millisecond are each read once, page by page', async () => {
    const { id, say } = await addThread()
    skipMinutes(0)
    const sent = await times(20, (index) => say(`'); DROP TABLE 🙂 ${index}`))
    const first = await storage.support.listAfter(id, new Date(0), 7)
    const rest = await storage.support.listAfter(id, new Date(first[6].createdAt), 100)
    expect([...first, ...rest]).toEqual(sent.sort((a, b) => a.createdAt.localeCompare(b.createdAt)))
  })

  test('a repeated message is stored once and does not reopen an answered thread', async () => {
    const { id, say } = await addThread()
    const [first, ...repeats] = await times(3, () => say('help'))
    await say('answer', false)
    expect([...repeats, await say('help')]).toEqual([first, first, first])
    expect(bodies(await storage.support.listLatest(id, everything))).toEqual(['help', 'answer'])
    expect(await storage.support.listThreads(everything)).toMatchObject([{ waitingSince: null }])
  })

  test('a reply answers only what its writer had seen, even when they cross', async () => {
    const { id, say } = await addThread()
    const reply = (body, { createdAt }) =>
      storage.support.append(id, { id: body, body, fromUser: false }, new Date(createdAt))
    const waitingSince = async () => (await storage.support.listThreads(everything))[0].waitingSince
    const first = await say('first')
    const [second] = await Promise.all([say('second'), reply('a', first)])
    const third = await say('third')
    await reply('b', first)
    expect(await waitingSince()).toEqual(new Date(second.createdAt))
    await reply('c', third)
    await reply('from an old tab', first)
    expect(await waitingSince()).toBeNull()
  })

  test('a thread is found by its token and read backwards in pages', async () => {
    const { id, say } = await addThread()
    await (await addThread()).say('a')
    for (const body of 'abcde') await say(body)
    expect(await storage.support.findThreadId(`token ${id}`)).toBe(id)
    expect(await storage.support.findThreadId('unknown')).toBeUndefined()
    const pages = await times(4, (page) =>
      storage.support.listLatest(id, { offset: page * 2, limit: 2 })
    )
    expect(pages.map(bodies)).toEqual([['d', 'e'], ['b', 'c'], ['a'], []])
  })

  test('threads come longest wait first, then answered ones newest first', async () => {
    const [a, b, c, d] = await times(5, addThread)
    const script = [
      [a, 'a1'],
      [a, 'a2', false],
      [b, 'b1'],
      [c, 'c1'],
      [d, 'd1', false],
      [b, 'b2'],
    ]
    for (const [thread, body, fromUser] of script) {
      skipMinutes(1)
      await thread.say(body, fromUser)
    }
    const threads = await storage.support.listThreads(everything)
    expect(threads.map(({ lastBody }) => lastBody)).toEqual(['b2', 'c1', 'd1', 'a2'])
    expect(threads[0]).toMatchObject({ lastAt: new Date(), waitingSince: secondsFromNow(-180) })
    expect(await storage.support.listThreads({ offset: 1, limit: 2 })).toEqual(threads.slice(1, 3))
  })

  test('a staff session ends on removal or at its time', async () => {
    const { add, isOpen, remove } = storage.staffSessions
    await times(2, (index) => add(`${index}`, secondsFromNow(60)))
    await remove('0')
    expect([await isOpen('0'), await isOpen('1')]).toEqual([false, true])
    skipMinutes(2)
    expect(await isOpen('1')).toBe(false)
  })

  test('a limiter refuses past its points, for that key, until its time is up', async () => {
    const limiter = storage.createLimiter({ keyPrefix: 'test', points: 2, duration: 60 })
    await times(2, () => limiter.consume('a'))
    await expect(limiter.consume('a')).rejects.toMatchObject({ remainingPoints: 0 })
    expect((await limiter.consume('b')).remainingPoints).toBe(1)
    skipMinutes(2)
    expect((await limiter.consume('a')).remainingPoints).toBe(1)
  })
})
