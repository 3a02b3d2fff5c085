import type { FaceControls } from '../stand-ins/face'

/** In a browser, the mouse turns the head. Holding B closes the eyes, and holding S smiles. */
export function followMouse(controls: FaceControls) {
  window.addEventListener(
    'mousemove',
    ({ clientX, clientY }) =>
      controls.lookAt({ x: clientX / window.innerWidth, y: clientY / window.innerHeight }),
    { capture: true }
  )

  function onKey(event: KeyboardEvent) {
    const { code, type } = event
    // They would also be typed into the message.
    if (controls.isRunning() && ['KeyB', 'KeyS'].includes(code)) event.stopImmediatePropagation()
    if (code === 'KeyB') controls.set({ eyesClosed: type === 'keydown' })
    if (code === 'KeyS') controls.set({ smiling: type === 'keydown' })
  }
  window.addEventListener('keydown', onKey, { capture: true })
  window.addEventListener('keyup', onKey, { capture: true })
}
