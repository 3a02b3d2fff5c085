import type { SelectedVia } from '@/lib/access/registry'
import { pinMatches, sealPin, type StoredPin, storedPinSchema, waitLeft } from '@/lib/pin'
import { defineStore } from '@/lib/runtime/app'
import { accessStore } from './access'
import { deviceStateStore } from './device-state'
import { noticeStore } from './notices'

type LockState = {
  open: boolean
  /** Null until the secure store has answered. */
  hasPin: boolean | null
  /** After wrong PINs, the `performance.now()` before which no PIN is taken. */
  blockedUntil: number
  /** The hold opens nothing once a PIN is set. */
  openByHold(): void
  openByPin(pin: string): Promise<boolean>
  /** For a forgotten PIN, after the challenge and the wait. */
  resetPin(): Promise<void>
  setPin(pin: string | null): Promise<boolean>
  /** It takes the PIN itself, so that no run of stray selections can do it. */
  removePin(pin: string): Promise<boolean>
  /** Starts the idle time again, for work that makes no selections, such as typing on the device's keys. */
  keepOpen(): void
  close(): void
}

const SECRET = 'supporterPin'
/** A photo picker or a browser sign-in also puts the app in the background, but not for this long. */
const LONGEST_ABSENCE_MS = 5 * 60_000
const LONGEST_IDLE_MS = 2 * 60_000

export const lockStore = defineStore<LockState>((app) => (set, get) => {
  const { secrets, newId } = app.services
  const { storageFailed, catchStorage } = noticeStore(app).getState()
  let stored: StoredPin | undefined
  let leftAt = 0
  let visit = 0
  let openedVia: SelectedVia | undefined
  const idle = app.createTimer()

  function remember(pin: StoredPin | undefined) {
    stored = pin
    set({
      hasPin: Boolean(pin),
      blockedUntil: performance.now() + (pin ? waitLeft(pin, Date.now()) : 0),
    })
  }

  const save = (pin: StoredPin | undefined) =>
    pin ? secrets.write(SECRET, JSON.stringify(pin)) : secrets.remove(SECRET)

  secrets
    .read(SECRET)
    .then((text) => remember(text === null ? undefined : storedPinSchema.parse(JSON.parse(text))))
    .catch((cause) => {
      app.log.record('read PIN', cause)
      // A PIN that cannot be read counts as forgotten, which has its own way in.
      set({ hasPin: true })
    })

  deviceStateStore(app).subscribe(({ foreground }, before) => {
    if (foreground === before.foreground) return
    if (!foreground) leftAt = Date.now()
    else if (Math.abs(Date.now() - leftAt) > LONGEST_ABSENCE_MS) get().close()
    keepOpen()
  })

  accessStore(app)
    .getState()
    .onSelected(({ via }) => {
      if (!get().open) openedVia = via
      // A supporter who walks away leaves the communicator's stray selections, which must not count.
      else if (via === 'touch' || via === (openedVia ?? via)) keepOpen()
    })

  function keepOpen() {
    if (get().open && deviceStateStore(app).getState().foreground)
      idle.start(get().close, LONGEST_IDLE_MS)
    else idle.clear()
  }

  function setOpen(open: boolean) {
    set({ open })
    keepOpen()
  }

  async function tryPin(pin: string) {
    if (!stored || performance.now() < get().blockedUntil) return false
    const known = stored
    const right = await pinMatches(pin, known)
    remember({ ...known, failures: right ? 0 : known.failures + 1, failedAt: Date.now() })
    await save(stored).catch(catchStorage('save PIN'))
    return right
  }

  return {
    open: false,
    hasPin: null,
    blockedUntil: 0,
    openByHold: () => setOpen(get().hasPin === false),
    async openByPin(pin) {
      const askedOn = visit
      const right = await tryPin(pin)
      if (right && askedOn === visit) setOpen(true)
      return right
    },
    async resetPin() {
      setOpen(true)
      await get().setPin(null)
    },
    async setPin(pin) {
      const next = pin === null ? undefined : await sealPin(pin, newId())
      try {
        await save(next)
      } catch (cause) {
        storageFailed('save PIN', cause)
        return false
      }
      remember(next)
      return true
    },
    removePin: async (pin) => (await tryPin(pin)) && get().setPin(null),
    keepOpen,
    close() {
      visit++
      setOpen(false)
    },
  }
})
