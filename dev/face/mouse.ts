import type { FaceControls } from '../stand-ins/face'

/** In a browser, the mouse turns the head. Holding B closes the eyes, and holding S smiles. */
export function followMouse(controls: FaceControls) {
  window.addEventListener(
    'mousemove',
    ({ clientX, clientY }) =>
      controls.lookAt({ x: clientX / window.innerWidth, y: clientY / window.innerHeight }),
    { capture: true }
  )

  function onKey({ code, type }: KeyboardEvent) {
    if (code === 'KeyB') controls.set({ eyesClosed: type === 'keydown' })
    if (code === 'KeyS') controls.set({ smiling: type === 'keydown' })
  }
  window.addEventListener('keydown', onKey)
  window.addEventListener('keyup', onKey)
}
