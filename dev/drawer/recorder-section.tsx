import { create } from 'zustand'
import { useApp } from '@/lib/use-app'
import { startRecorder } from '../face/recorder'
import { DrawerButton, DrawerSection } from './drawer'

// A recording goes on while the drawer is closed and this section is unmounted.
const useRecorder = create<{ save: (() => Promise<void>) | null }>(() => ({ save: null }))

export function RecorderSection() {
  const { face, files } = useApp().services
  const { save } = useRecorder()

  function toggle() {
    useRecorder.setState({ save: save ? null : startRecorder(face, files) })
    void save?.()
  }

  return (
    <DrawerSection title="Face recorder">
      <DrawerButton label={save ? 'Stop and save' : 'Record'} onPress={toggle} />
    </DrawerSection>
  )
}
