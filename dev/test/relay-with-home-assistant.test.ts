import axios from 'axios'
import { expect, onTestFinished, test } from 'vitest'
import { createTestAssistant } from '../../relay-server/test/adapters/support/linked-home'
import { startRecordedHome } from '../../relay-server/test/adapters/support/recorded-home'
import { startDevRelay } from '../relay/start'

test('a household links a Home Assistant, commands it, and is told when it is revoked', async () => {
  const home = await startRecordedHome()
  home.set('cover.bed_head', 'open', { current_position: 20 })
  const relay = await startDevRelay({ provider: createTestAssistant() })
  onTestFinished(relay.close)
  const http = axios.create({
    baseURL: relay.url,
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
  })

  const { code, linkToken } = (await http.post('/assistant/link')).data
  const { headers } = await http.post(
    '/link/home',
    new URLSearchParams({ code, address: home.origin })
  )
  const signIn = new URL(headers.location).searchParams
  await http.get(signIn.get('redirect_uri'), {
    params: { code: '<CODE_1>', state: signIn.get('state') },
    headers: { cookie: headers['set-cookie'][0].split(';')[0] },
  })
  const link = (await http.post('/assistant/link/status', { linkToken })).data
  expect(link).toMatchObject({ status: 'linked', hasHome: true })
  http.defaults.headers.common.authorization = `Bearer ${link.accessToken}`

  const { endpointId } = (await http.get('/home/devices')).data.find((d) => d.name === 'Bed Light')
  const lamp = await http.post('/home/command', { endpointId, action: 'power', value: true })
  expect(lamp.data.state.power).toBe(true)
  await http.post('/assistant/ask', { text: 'Raise the bed head' })
  expect(home.calls()).toEqual(['turn_on light.bed_light'])

  home.refresh = 'refresh after revoke'
  home.sockets.forEach((socket) => socket.close(1000))
  expect((await http.get('/home/devices')).status).toBe(401)
})
