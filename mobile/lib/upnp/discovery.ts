import type { Datagram } from '@/lib/home/local-network'
import { isInsideHome, parseUrl } from '@/lib/relay/address'

export const SSDP_GROUP = '239.255.255.250'
export const SSDP_PORT = 1900

/** `hosts` are sent a search, and `locations` are read without one. */
export type Whereabouts = { hosts: string[]; locations?: string[] }

/** Many renderers ignore a search that is sent to them alone, so these are tried too. */
const USUAL_LOCATIONS = {
  sonos: '1400/xml/device_description.xml',
  samsung: '9197/dmr',
  sony: '52323/dmr.xml',
  yamaha: '49154/MediaRenderer/desc.xml',
  denon: '60006/upnp/desc/aios_device/aios_device.xml',
  libupnp: '49152/description.xml',
}

/** Takes an IP address, or the whole address of a description. Undefined unless it is in the home. */
export function readRendererAddress(typed: string): Whereabouts | undefined {
  const text = typed.replace(/\s/g, '')
  // TVs pad each number with zeros, which an address would read as octal.
  const numbers = /^[\d.,]+$/.test(text) ? text.match(/\d+/g)?.map(Number) : undefined
  if (numbers && numbers.length !== 4) return undefined
  const url = parseUrl(text.includes('://') ? text : `http://${numbers?.join('.') ?? text}`)
  if (url?.protocol !== 'http:' || !isInsideHome(url.hostname)) return undefined
  if (url.pathname !== '/') return { hosts: [], locations: [url.href] }
  const locations = url.port
    ? [url.href, `${url.origin}/description.xml`]
    : Object.values(USUAL_LOCATIONS).map((rest) => `http://${url.hostname}:${rest}`)
  return { hosts: [url.hostname], locations }
}

export function searchAt(address: string): Datagram {
  const lines = [
    'M-SEARCH * HTTP/1.1',
    // Older devices drop a search that names any other host.
    `HOST: ${SSDP_GROUP}:${SSDP_PORT}`,
    'MAN: "ssdp:discover"',
    'MX: 1',
    'ST: urn:schemas-upnp-org:device:MediaRenderer:1',
  ]
  const data = new TextEncoder().encode(`${lines.join('\r\n')}\r\n\r\n`)
  return { address, port: SSDP_PORT, data }
}

/** The description that a reply to a search points at, if it is the sender's own. */
export function locationIn({ address, data }: Datagram) {
  const url = parseUrl(/^location: *(\S+)/im.exec(new TextDecoder().decode(data))?.[1] ?? '')
  const isOwn = url?.protocol === 'http:' && url.hostname === address && isInsideHome(address)
  return isOwn ? url.href : undefined
}
