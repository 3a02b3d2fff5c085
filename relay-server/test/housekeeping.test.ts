import { describe, expect, test, vi } from 'vitest'
import { createMemoryStorage } from '../../dev/relay/storage'
import { AssistantError } from '../src/adapters/types'
import { tidy } from '../src/housekeeping'
import { connect, scratchUrl } from './support/postgres'
import { skipMinutes, startRelay, times } from './support/relay'

const DAY = 24 * 60

describe.each([
  ['memory', async () => createMemoryStorage()],
  ['PostgreSQL', async (context) => connect(await scratchUrl(context))],
])('tidying in %s', (_name, open) => {
  async function start(context) {
    const relay = await startRelay({ storage: await open(context) })
    async function tidyAfter(minutes) {
      skipMinutes(minutes)
      await tidy(relay.services)
    }
    const refresh = async (link) => (await relay.post('/assistant/token', link)).status
    return { relay, tidyAfter, refresh, revoke: vi.spyOn(relay.services.provider, 'revoke') }
  }

  test('deletes a link that nobody collects, and whatever is unused for 180 days', async (context) => {
    const { relay, tidyAfter, refresh, revoke } = await start(context)
    const [used, abandoned] = await times(2, () => relay.linkHousehold())
    const installs = await times(2, relay.newInstall)
    await installs[1].post('/support/messages', { body: 'hello' })
    await relay.confirmLink((await relay.beginLink()).code)
    await tidyAfter(59)
    expect(revoke).not.toHaveBeenCalled()
    await tidyAfter(179 * DAY)
    expect(revoke).toHaveBeenCalledOnce()

    await Promise.all([refresh(used), installs[0].get('/support/messages')])
    await tidyAfter(2 * DAY)
    expect(revoke).toHaveBeenCalledTimes(2)
    expect([await refresh(used), await refresh(abandoned)]).toEqual([200, 401])
    const reads = await times(2, (index) => installs[index].get('/support/messages'))
    expect(reads.map(({ status }) => status)).toEqual([200, 401])
  })

  test('tells a home of an unlink that it missed, until it has heard', async (context) => {
    const { relay, tidyAfter, refresh, revoke } = await start(context)
    const link = await relay.linkHousehold()
    const outage = new AssistantError('home_unreachable')
    revoke.mockRejectedValueOnce(outage).mockRejectedValueOnce(outage)
    expect((await relay.post('/assistant/unlink', link)).status).toBe(204)
    expect(await refresh(link)).toBe(401)

    const tries = []
    for (const minutes of [1, 1, 10, 10]) {
      await tidyAfter(minutes)
      tries.push(revoke.mock.calls.length)
    }
    expect(tries).toEqual([2, 2, 3, 3])
    expect(revoke.mock.lastCall[0].credentials).toBe('the stand-in home')
  })
})
