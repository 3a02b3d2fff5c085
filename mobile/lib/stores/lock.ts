import { delayAfter, pinMatches, sealPin, type StoredPin, storedPinSchema } from '@/lib/pin'
import { defineStore } from '@/lib/runtime/app'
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
  close(): void
}

const SECRET = 'supporterPin'
/** A photo picker or a browser sign-in also puts the app in the background, but not for this long. */
const LONGEST_ABSENCE_MS = 5 * 60_000

export const lockStore = defineStore<LockState>((app) => (set, get) => {
  const { secrets, newId } = app.services
  const { storageFailed, catchStorage } = noticeStore(app).getState()
  let stored: StoredPin | undefined
  let leftAt = 0
  let visit = 0

  function remember(pin: StoredPin | undefined) {
    stored = pin
    set({ hasPin: Boolean(pin), blockedUntil: performance.now() + delayAfter(pin?.failures ?? 0) })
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
  })

  return {
    open: false,
    hasPin: null,
    blockedUntil: 0,
    openByHold: () => set({ open: get().hasPin === false }),
    async openByPin(pin) {
      if (!stored || performance.now() < get().blockedUntil) return false
      const [known, askedOn] = [stored, visit]
      const right = await pinMatches(pin, known)
      remember({ ...known, failures: right ? 0 : known.failures + 1 })
      await save(stored).catch(catchStorage('save PIN'))
      set({ open: right && askedOn === visit })
      return right
    },
    async resetPin() {
      set({ open: true })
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
    close() {
      visit++
      set({ open: false })
    },
  }
})
