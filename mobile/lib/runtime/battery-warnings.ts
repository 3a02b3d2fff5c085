import { createBatteryWatch } from '@/lib/comfort/battery'
import { noticeStore } from '@/lib/stores/notices'
import { profileStore } from '@/lib/stores/profile'
import { speechStore } from '@/lib/stores/speech'
import { MINUTE_MS } from '@/lib/utils/time'
import type { App } from './app'

/** A plug that is only jogged makes contact again within this time. */
const SETTLES_MS = 3000

/** The communicator cannot plug the device in, so whoever is near is asked to. */
export function startBatteryWarnings(app: App) {
  const { battery } = app.services
  const warningFor = createBatteryWatch()
  const nextCheck = app.createTimer()

  async function check() {
    nextCheck.start(check, MINUTE_MS)
    const power = await battery.read().catch(app.log.catching('read battery'))
    const warning = power && warningFor(power, performance.now())
    if (!warning) return
    const text = app.i18n.t(`comfort:battery.${warning}`, { percent: power.percent })
    const { profile, setupDone } = profileStore(app).getState()
    const { notice, show } = noticeStore(app).getState()
    if (!notice?.undo) show({ text, tone: 'error' })
    if (setupDone && profile.batteryAloud) speechStore(app).getState().alert(text)
  }

  app.onStop(battery.onChange(() => nextCheck.start(check, SETTLES_MS)))
  void check()
}
