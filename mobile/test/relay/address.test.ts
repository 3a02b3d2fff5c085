import { expect, test } from 'vitest'
import { readRelayAddress } from '@/lib/relay/address'

test.each([
  ['relay.example.org', 'https://relay.example.org'],
  ['  HTTPS://Relay.Example.org/ ', 'https://relay.example.org'],
  ['relay.example.org:8443/glancewell/', 'https://relay.example.org:8443/glancewell'],
  ['https://relay.example.org/link?code=BCDF-GHJK', 'https://relay.example.org'],
  ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['http://relay.local', 'http://relay.local'],
])('%s is read as %s', (typed, address) => {
  expect(readRelayAddress(typed)).toEqual({ address })
})

test.each([
  ['', 'invalid'],
  ['my relay', 'invalid'],
  ['ftp://relay.example.org', 'invalid'],
  ['https://name:secret@relay.example.org', 'invalid'],
  ['http://relay.example.org', 'insecure'],
  ['http://192.168.1.20.example.org', 'insecure'],
  ['http://172.32.0.1', 'insecure'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readRelayAddress(typed)).toEqual({ problem })
})
