import { cannotWait } from '@/lib/access/scene'
import { subnetsOf } from '@/lib/home/local-network'
import type { MatterController } from '@/lib/matter/controller'
import { loadMatter } from '@/lib/matter/load'
import type { MatterNode } from '@/lib/matter/node'
import { accessStore } from '@/lib/stores/access'
import { deviceStateStore } from '@/lib/stores/device-state'
import { localDeviceStore } from '@/lib/stores/local-devices'
import { messageStore } from '@/lib/stores/message'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import type { App } from './app'

/** Long enough for what was pressed during a pause to arrive, and be dropped. */
const SETTLE_MS = 150
/** Selection comes back after this, whatever has become of the loading. */
const LONGEST_HOLD_MS = 3000
/** Longer than a slow scan takes to reach a key. */
const IDLE_MS = 60_000

export type MatterSession = ReturnType<typeof createMatterSession>

type Listeners = { onOpen(controller: MatterController): void; onChange(node: MatterNode): void }

/**
 * Loading Matter holds the thread, so it waits for `wake`, halts if the user writes or calls for
 * help, and holds selection meanwhile. Sockets do not outlive the background or a change of network,
 * so neither does a controller.
 */
export function createMatterSession(app: App, { onOpen, onChange }: Listeners) {
  const access = accessStore(app).getState()
  const device = deviceStateStore(app)
  const [breath, holdEnd, idle] = [app.createTimer(), app.createTimer(), app.createTimer()]
  const wakes = createEmitter()
  const closings = createEmitter()
  let isWanted = false
  let endHold: Unsubscribe | undefined
  let library: ReturnType<typeof loadMatter> | undefined
  let opening: Promise<MatterController> | undefined

  function wake() {
    isWanted = true
    wakes.emit()
  }

  function release() {
    endHold?.()
    endHold = undefined
  }

  function watchWriting(onWriting: () => void) {
    const stops = [
      access.onSelected(({ target }) => target?.isKey && onWriting()),
      messageStore(app).subscribe((now, before) => now.message !== before.message && onWriting()),
    ]
    return () => stops.forEach((stop) => stop())
  }

  /** A command that was queued before a restart has nobody to wake it, so a long rest serves. */
  function untilWoken() {
    const restFromNow = () => idle.start(wake, IDLE_MS)
    const stops = [watchWriting(restFromNow), access.onSelected(restFromNow), idle.clear]
    restFromNow()
    return new Promise<void>((resolve) => stops.push(wakes.on(resolve))).finally(() =>
      stops.forEach((stop) => stop())
    )
  }

  async function whenFree() {
    await new Promise<void>((resolve) => breath.start(resolve, 1))
    if (!isWanted) {
      release()
      await untilWoken()
    }
    endHold ??= access.holdSelection()
    holdEnd.start(release, LONGEST_HOLD_MS)
  }

  function load() {
    const halt = () => (isWanted = false)
    const stops = [
      watchWriting(halt),
      access.onSelected(({ target }) => cannotWait(target) && halt()),
    ]
    return loadMatter(app.services.randomBytes, whenFree).finally(() => {
      stops.forEach((stop) => stop())
      holdEnd.start(release, SETTLE_MS)
    })
  }

  function controller() {
    if (opening) return opening
    const begun = (opening = (library ??= load()).then((open) => open(app.services, onChange)))
    begun.then(onOpen).catch((error) => {
      app.log.record('open Matter', error)
      if (opening === begun) opening = library = undefined
    })
    return begun
  }

  function close() {
    closings.emit()
    opening?.then((open) => open.close()).catch(app.log.catching('close Matter'))
    opening = undefined
  }

  device.subscribe(({ foreground }, before) => foreground !== before.foreground && close())
  localDeviceStore(app).subscribe((now, before) => {
    const [here, there] = [now, before].map(({ addresses }) => subnetsOf(addresses ?? []).join())
    if (here === there || !opening) return
    close()
    void controller()
  })
  app.onStop(close)

  return { wake, controller, isBegun: () => library !== undefined, onClosing: closings.on }
}
