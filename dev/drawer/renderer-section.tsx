import { useEffect, useState } from 'react'
import type { VirtualRenderers } from '../upnp/virtual-renderers'
import { DrawerButton, DrawerSection } from './drawer'

export function RendererSection({ renderers }: { renderers: VirtualRenderers }) {
  const [{ mayFind, cards }, setShown] = useState(() => viewOf(renderers))

  useEffect(() => {
    const timer = setInterval(() => setShown(viewOf(renderers)), 200)
    return () => clearInterval(timer)
  }, [renderers])

  return (
    <>
      <DrawerSection title="UPnP">
        <DrawerButton
          label="May search, as on Android"
          on={mayFind}
          onPress={() => Object.assign(renderers.network, { maySendMulticast: !mayFind })}
        />
      </DrawerSection>
      {cards.map(({ device, name, address, volume, mute, transport, isPlugged, port }) => (
        <DrawerSection
          key={name}
          title={[name, address, mute ? 'muted' : `volume ${volume}`, transport].join(' · ')}>
          <DrawerButton
            label="Plugged in"
            on={isPlugged}
            onPress={() => Object.assign(device, { isPlugged: !isPlugged })}
          />
          <DrawerButton
            label="New port"
            onPress={() => Object.assign(device, { port: port + 1 })}
          />
        </DrawerSection>
      ))}
    </>
  )
}

function viewOf({ network, devices }: VirtualRenderers) {
  const cards = Object.values(devices).map((device) => ({ ...device, device }))
  return { mayFind: network.maySendMulticast, cards }
}
