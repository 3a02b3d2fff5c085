import { describeRenderer, type Renderer } from '@/lib/upnp/description'
import { locationIn, searchAt, type Whereabouts } from '@/lib/upnp/discovery'
import type { App } from './app'
import { pause } from './pause'

/** Wi-Fi loses datagrams, and a device may wait a second before it answers. */
const WAITS_AFTER_SEARCH_MS = [400, 400, 1400]
const MOST_DESCRIPTIONS = 64

/** Ends when every device has had its time, or as soon as `onFound` gives true. */
export async function findRenderers(
  app: App,
  { hosts, locations = [] }: Whereabouts,
  onFound: (renderer: Renderer) => boolean | void
) {
  const network = app.services.upnpNetwork
  const search = new AbortController()
  const { signal } = search
  const readings = new Map<string, Promise<unknown>>()

  function read(location?: string) {
    if (!location || readings.has(location) || readings.size >= MOST_DESCRIPTIONS) return
    const reading = describeRenderer(network, location, signal).then(
      (renderer) => renderer && !signal.aborted && onFound(renderer) && search.abort(),
      // Most of the usual locations are another make's.
      () => {}
    )
    readings.set(location, reading)
  }

  async function ask() {
    const socket = await network.openUdp(4, (reply) => read(locationIn(reply)))
    try {
      for (const ms of WAITS_AFTER_SEARCH_MS) {
        if (signal.aborted || app.signal.aborted) return
        await Promise.allSettled(hosts.map((host) => socket.send(searchAt(host))))
        await pause(app, ms, signal)
      }
    } finally {
      socket.close()
    }
  }

  locations.forEach(read)
  if (hosts.length > 0) await ask().catch(app.log.catching('search for speakers'))
  await Promise.all(readings.values())
}
