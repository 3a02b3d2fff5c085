import { useEffect, useState } from 'react'
import { Text } from 'react-native'
import { prefetchMatter } from '../matter/prefetch'
import type { VirtualDeviceCard } from '../matter/wire'
import type { Browser } from '../stand-ins/browser'
import { DrawerButton, DrawerSection } from './drawer'

const REFRESH_MS = 1000

export function MatterSection({ wifi }: Pick<Browser, 'wifi'>) {
  const [cards, setCards] = useState<VirtualDeviceCard[] | null>([])
  const [chosen, setChosen] = useState('lamp')
  const [away, setAway] = useState(wifi.isAway)
  const devices = `${wifi.homeAddress}/devices`
  const card = cards?.find(({ name }) => name === chosen)

  useEffect(prefetchMatter, [])
  useEffect(() => wifi.setAway(away), [wifi, away])
  useEffect(() => {
    const refresh = () => ask(devices, 'GET').then(setCards)
    const timer = setInterval(refresh, REFRESH_MS)
    void refresh()
    return () => clearInterval(timer)
  }, [devices])

  return (
    <DrawerSection title={cards ? 'Matter devices' : 'Matter devices (not running)'}>
      {cards?.map(({ name }) => (
        <DrawerButton
          key={name}
          label={name}
          on={name === chosen}
          onPress={() => setChosen(name)}
        />
      ))}
      {card && (
        <Text selectable testID="virtual-device" className="w-full text-sm text-white">
          Code {card.code} · {card.paired ? 'paired' : 'not paired'}
          {card.power !== undefined && (card.power ? ' · on' : ' · off')}
        </Text>
      )}
      {card?.actions.map((action) => (
        <DrawerButton
          key={action}
          label={action}
          onPress={() => ask(`${devices}/${chosen}/${action}`, 'POST').then(setCards)}
        />
      ))}
      <DrawerButton label="On mobile data" on={away} onPress={() => setAway(!away)} />
    </DrawerSection>
  )
}

function ask(url: string, method: string) {
  return fetch(url, { method }).then(
    (response) => response.json(),
    () => null
  )
}
