import { strFromU8 } from 'fflate'
import { useStore } from 'zustand'
import { noticeStore } from '@/lib/stores/notices'
import { useActions, useApp } from '@/lib/use-app'
import { parseRecording } from '../face/recording'
import type { FaceControls, FaceSwitches } from '../stand-ins/face'
import { DrawerButton, DrawerSection } from './drawer'
import { EyesSection } from './eyes-section'

const LABELS: Record<keyof FaceSwitches, string> = {
  eyesClosed: 'Eyes closed (hold B)',
  smiling: 'Smiling (hold S)',
  faceAway: 'Face away',
  glare: 'Glare',
  darkRoom: 'Dark room',
  dropouts: 'Dropouts',
  squint: 'Squint',
  noDepthCamera: 'No depth camera',
  permissionDenied: 'Permission denied',
}

export function FaceSection({ face }: { face: FaceControls }) {
  const { files } = useApp().services
  const { show } = useActions(noticeStore)
  const switches = useStore(face.switches)

  async function playRecording() {
    const file = await files.pick()
    if (!file) return
    try {
      face.play(parseRecording(strFromU8(await file.read())))
    } catch (error) {
      show({ text: `${file.name}: ${(error as Error).message}`, tone: 'error' })
    }
  }

  return (
    <>
      <DrawerSection title="Face: the mouse turns the head">
        {(Object.keys(LABELS) as (keyof FaceSwitches)[]).map((name) => (
          <DrawerButton
            key={name}
            label={LABELS[name]}
            on={switches[name]}
            onPress={() => face.set({ [name]: !switches[name] })}
          />
        ))}
        <DrawerButton label="Play a recording" onPress={playRecording} />
        <DrawerButton label="Back to the mouse" onPress={() => face.play(null)} />
      </DrawerSection>
      <EyesSection face={face} />
    </>
  )
}
