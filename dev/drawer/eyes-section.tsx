import { useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'
import { accessStore } from '@/lib/stores/access'
import { eyesStore } from '@/lib/stores/eyes'
import { trackingStore } from '@/lib/stores/tracking'
import { useApp, useAppStore } from '@/lib/use-app'
import { EXACT, PEOPLE, STEADY, UNREADABLE } from '../face/people'
import type { FaceControls } from '../stand-ins/face'
import { DrawerButton, DrawerSection } from './drawer'

export function EyesSection({ face }: { face: FaceControls }) {
  const { name } = useStore(face.person)
  return (
    <DrawerSection title="Eyes: the mouse on an arrow looks past the edge">
      {[STEADY, EXACT, ...PEOPLE, UNREADABLE].map((person) => (
        <DrawerButton
          key={person.name}
          label={person.name}
          on={person.name === name}
          onPress={() => face.person.setState(person)}
        />
      ))}
    </DrawerSection>
  )
}

/** Shows the stand-in face what it is looking at. */
export function EyesOnZones({ face }: { face: FaceControls }) {
  const store = eyesStore(useApp())
  const tracking = trackingStore(useApp())
  const size = useWindowDimensions()
  const inUse = useAppStore(accessStore, ({ mode }) => mode === 'eyes')
  useEffect(() => face.showZones(() => store.getState().view), [face, store])
  useEffect(() => face.showTracking(() => tracking.getState().running), [face, tracking])
  useEffect(() => face.moveEyes(inUse ? size : null), [face, inUse, size])
  return null
}
