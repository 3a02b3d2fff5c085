import { useEffect, useState } from 'react'
import { linkStore } from '@/lib/stores/link'
import { relayStore } from '@/lib/stores/relay'
import { useAppStore } from '@/lib/use-app'
import type { Behaviour } from '../relay/behaviour'
import { DrawerButton, DrawerSection } from './drawer'

const BEHAVIOURS: Record<string, Behaviour> = {
  'Answers at once': { mode: 'normal' },
  'Answers after 3 s': { mode: 'delay', delayMs: 3000 },
  'Never answers': { mode: 'never' },
  'Loses its replies': { mode: 'lose-reply' },
  Refuses: { mode: 'refuse', error: 'device_refused' },
  'Refuses with 401': { mode: 'refuse', error: 'unauthorized' },
}

export function RelaySection() {
  const address = useAppStore(relayStore, (relay) => relay.address)
  const code = useAppStore(linkStore, (link) => link.offer?.code)
  const [behaviour, setBehaviour] = useState<string | null>()

  useEffect(() => void control(address, 'GET', 'behaviour').then(setBehaviour), [address])
  const confirm = () => control(address, 'POST', 'confirm-link', { code })

  return (
    <DrawerSection title={behaviour === null ? 'Relay (not running)' : 'Relay'}>
      {Object.entries(BEHAVIOURS).map(([label, value]) => (
        <DrawerButton
          key={label}
          label={label}
          on={JSON.stringify(value) === behaviour}
          onPress={() => control(address, 'PUT', 'behaviour', value).then(setBehaviour)}
        />
      ))}
      {code && <DrawerButton label="Confirm the code" onPress={confirm} />}
    </DrawerSection>
  )
}

function control(address: string, method: string, name: string, body?: object) {
  return fetch(`${address}/dev/${name}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).then(
    (response) => response.text(),
    () => null
  )
}
