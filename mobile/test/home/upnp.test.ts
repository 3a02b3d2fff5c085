import { once } from 'node:events'
import { createServer } from 'node:http'
import { expect, onTestFinished, test } from 'vitest'
import { describeRenderer } from '@/lib/upnp/description'
import { locationIn, readRendererAddress } from '@/lib/upnp/discovery'
import { createUpnpNetwork } from '@/lib/upnp/network'

const LOCATION = 'http://192.168.1.20:1400/xml/about.xml'

const rendering = (url) =>
  `<serviceList><service><serviceType>urn:schemas-upnp-org:service:RenderingControl:2</serviceType><controlURL>${url}</controlURL><SCPDURL/></service></serviceList>`
const read = (body) => describeRenderer({ request: async () => ({ status: 200, body }) }, LOCATION)

test.each([
  '192.168.1.20',
  '192.168.001.020',
  '192,168,1,20',
  '192. 168. 1. 20.',
  'HTTP://192.168.1.20/',
])('"%s" is an address in the home', (typed) =>
  expect(readRendererAddress(typed).hosts).toEqual(['192.168.1.20'])
)

test.each([
  '8.8.8.8',
  '192.168.1',
  '192.168.1.256',
  '169.254.1.1',
  'the radio',
  'ftp://10.0.0.2',
  '...',
])('"%s" is not', (typed) => expect(readRendererAddress(typed)).toBeUndefined())

test('the whole address of a description is read as it stands', () => {
  expect(readRendererAddress(LOCATION)).toEqual({ hosts: [], locations: [LOCATION] })
})

test('a reply to a search may point only at its sender', () => {
  const data = new TextEncoder().encode(`HTTP/1.1 200 OK\r\nLOCATION:${LOCATION}\r\n\r\n`)
  expect(locationIn({ address: '192.168.1.20', port: 1900, data })).toBe(LOCATION)
  expect(locationIn({ address: '192.168.1.21', port: 1900, data })).toBeUndefined()
})

test('a renderer is found inside a larger device, under its base address', async () => {
  const inner = `<device><UDN>uuid:inner</UDN><friendlyName>Jo&#39;s &amp; 007</friendlyName>${rendering('rc')}</device>`
  const outer = `<device><UDN>uuid:outer</UDN><serviceList/><deviceList><device/>${inner}</deviceList></device>`
  const base = '<URLBase>http://192.168.1.20:80/</URLBase>'
  expect(await read(`\ufeff<?xml version="1.0"?><root>${base}${outer}</root>`)).toMatchObject({
    endpointId: 'upnp:uuid:inner',
    label: "Jo's & 007",
    rendering: { url: 'http://192.168.1.20/rc' },
  })
})

test.each([
  ['a web page', '<!DOCTYPE html><html><body>Router<br></body></html>'],
  ['half a document', '<root><device><UDN'],
  [
    'another host',
    `<root><device><UDN>a</UDN>${rendering('http://192.168.1.1/x')}</device></root>`,
  ],
  ['too much', `<root><device><UDN>a</UDN>${rendering('x')}</device>${' '.repeat(200_000)}</root>`],
  [
    'deep nesting',
    `<root>${'<device><deviceList>'.repeat(4000)}${'</deviceList></device>'.repeat(4000)}</root>`,
  ],
])('a description with %s is no renderer', async (_what, body) => {
  expect(await read(body)).toBeUndefined()
})

test('a device cannot redirect the app', async () => {
  const asked = []
  const server = createServer((request, response) => {
    asked.push(request.url)
    response.writeHead(request.url === '/' ? 307 : 200, { location: '/elsewhere' }).end()
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  const url = `http://127.0.0.1:${server.address().port}/`
  expect(await createUpnpNetwork({}).request({ url, body: 'x' })).toEqual({ status: 307, body: '' })
  expect(asked).toEqual(['/'])
})
