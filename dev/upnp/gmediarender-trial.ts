import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { pathToFileURL } from 'node:url'
import type { DeviceCommand } from '@glancewell/core/contract/home'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { rendererSearchStore } from '@/lib/stores/renderer-search'
import { soapRequest } from '@/lib/upnp/control'
import { createUpnpNetwork } from '@/lib/upnp/network'
import { createTestDevice } from '@/test/support/test-app'

const ADDRESS = '127.0.0.2'
const MOST_SEARCHES = 8

const upnpNetwork = createUpnpNetwork({
  maySendMulticast: false,
  async openUdp(_family, onDatagram) {
    const socket = createSocket('udp4', (data, from) => onDatagram({ ...from, data }))
    // Over loopback, a reply comes from the address that it is sent to.
    await once(socket.bind(0, ADDRESS), 'listening')
    return {
      port: socket.address().port,
      send: async ({ data, port, address }) => socket.send(data, port, address),
      close: () => socket.close(),
    }
  },
})

/** Adds the renderer of gmediarender.sh by its address, works it, and gives each outcome. */
async function tryRenderer(soundFile: string) {
  const app = await (await createTestDevice({ upnpNetwork })).launch()
  const search = rendererSearchStore(app).getState
  for (let searches = 0; search().found.length === 0; await sleep(20)) {
    if (search().step) continue
    if (searches++ === MOST_SEARCHES) throw new Error('gmediarender did not answer.')
    void search().search(ADDRESS)
  }
  const [renderer] = search().found
  const { endpointId, label, transport } = renderer
  if (!(await search().add(renderer))) throw new Error(`Adding failed: ${search().failure}`)

  async function send(action: string, value: number | boolean) {
    const command = { endpointId, action, value } as DeviceCommand
    const ending = await homeCommandStore(app).getState().send(command)
    return { ending, ...homeDeviceStore(app).getState().devices[0].state }
  }

  const outcomes = [await send('volume', 30), await send('mute', true), await send('play', true)]
  const media = { CurrentURI: pathToFileURL(soundFile).href, CurrentURIMetaData: '' }
  await upnpNetwork.request(soapRequest(transport!, 'SetAVTransportURI', media))
  outcomes.push(await send('play', true), await send('play', false), await send('mute', false))
  await app.stop()
  return { label, outcomes }
}

void tryRenderer(process.argv[2]).then((result) => console.log(JSON.stringify(result)))
