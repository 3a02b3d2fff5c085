import { useState } from 'react'
import type { VoiceStandIn } from '../stand-ins/voice'
import { DrawerButton, DrawerSection } from './drawer'

const SWITCHES = [
  ['talking', 'The microphone hears a voice'],
  ['allows', 'Permission is given'],
  ['iPhone', 'Personal Voice and calls, as on iOS'],
] as const

export function VoiceSection({ voice, onRestart }: { voice: VoiceStandIn; onRestart(): void }) {
  const [shown, setShown] = useState({ ...voice })
  return (
    <DrawerSection title="Voice">
      {SWITCHES.map(([name, label]) => (
        <DrawerButton
          key={name}
          label={label}
          on={shown[name]}
          onPress={() => {
            setShown({ ...Object.assign(voice, { [name]: !shown[name] }) })
            if (name === 'iPhone') onRestart()
          }}
        />
      ))}
    </DrawerSection>
  )
}
