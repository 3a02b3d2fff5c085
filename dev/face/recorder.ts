import { strToU8 } from 'fflate'
import type { FaceCamera } from '@/lib/tracking/face-camera'
import type { FaceFrame } from '@/lib/tracking/face-frame'
import type { Files } from '@/lib/transfer/archive/files'
import { formatRecording } from './recording'

/** Ten minutes at 60 Hz. */
const MOST_FRAMES = 36_000

/** Keeps the camera's frames until the function that it returns hands them to the share sheet. */
export function startRecorder(camera: FaceCamera, files: Pick<Files, 'share'>) {
  const frames: FaceFrame[] = []
  const stop = camera.onFrame((frame) => {
    if (frames.length < MOST_FRAMES && frame.at > (frames.at(-1)?.at ?? -Infinity))
      frames.push(frame)
  })

  return function save() {
    stop()
    const chunks = [strToU8(formatRecording(frames))]
    return files.share({ name: 'face-recording.csv', mimeType: 'text/csv', chunks })
  }
}
