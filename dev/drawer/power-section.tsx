import { useStore } from 'zustand'
import type { Browser } from '../stand-ins/browser'
import { DrawerButton, DrawerSection } from './drawer'

const PERCENTS = [80, 20, 10, 5]

export function PowerSection({ power, brightness }: Pick<Browser, 'power' | 'brightness'>) {
  const { percent, plugged } = useStore(power)
  const { own, held } = useStore(brightness)
  return (
    <DrawerSection title={`Battery, and the screen at ${Math.round((held ?? own) * 100)}%`}>
      <DrawerButton
        label="Charger plugged in"
        on={plugged}
        onPress={() => power.setState({ plugged: !plugged })}
      />
      {PERCENTS.map((level) => (
        <DrawerButton
          key={level}
          label={`Battery ${level}%`}
          on={level === percent}
          onPress={() => power.setState({ percent: level })}
        />
      ))}
      <DrawerButton
        label="System brightness low"
        on={own < 1}
        onPress={() => brightness.setState({ own: own < 1 ? 1 : 0.3 })}
      />
    </DrawerSection>
  )
}
