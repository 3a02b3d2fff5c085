import { expect, type Locator, type Page } from '@playwright/test'
import type { Profile } from '@/lib/profile'
import { installSpeechStandIn } from '../../browser/speech-stand-in'
import { pauseBeforeTapping } from './unhurried'

type Launch = {
  /** Skips Setup with these settings. Null leaves the app as after a fresh install. */
  profile?: Partial<Profile> | null
  /** Put in localStorage before the first load. Anything but text is stored as JSON. */
  storage?: Record<string, unknown>
  /** Time then passes only through `wait`. */
  pausedClock?: boolean
}

export const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch'] as const

export type App = ReturnType<typeof driveApp>

export function driveApp(page: Page) {
  let paused = false

  const ready = () => expect(page.getByRole('banner')).toBeVisible({ timeout: 60_000 })

  /** A control of any role. Text matches its whole label, with or without the detail after it. */
  function control(label: string | RegExp) {
    const escaped = String(label).replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')
    const name = typeof label === 'string' ? new RegExp(`^${escaped}(, |$)`) : label
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
      .reduce((all, next) => all.or(next))
      .first()
  }

  const locate = (target: string | RegExp | Locator) =>
    typeof target === 'string' || target instanceof RegExp ? control(target) : target

  const query = (sql: string) =>
    page.evaluate((text) => glancewell.app.db.getAllAsync(text, []), sql)

  const wait = (ms: number) => (paused ? page.clock.runFor(ms) : page.waitForTimeout(ms))

  async function pauseClock() {
    // The moment must still lie ahead when the call arrives.
    await expect(async () => {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 100)
    }).toPass({ intervals: [0] })
    paused = true
  }

  return {
    page,
    control,
    locate,
    query,
    tab: (name: string) => page.getByRole('tab', { name }),
    message: page.getByRole('status', { name: 'Message', exact: true }),
    suggestions: page.getByRole('group', { name: 'Suggestions' }).getByRole('button'),
    written: () => page.evaluate(() => glancewell.message().message.text),
    write: (text: string) =>
      page.evaluate((text) => glancewell.message().edit({ type: 'replace', text }), text),
    spoken: () => page.evaluate(() => speech.said.map(({ text }) => text)),
    wait,

    async launch({ profile = {}, storage = {}, pausedClock = false }: Launch = {}) {
      await page.addInitScript(installSpeechStandIn)
      await page.addInitScript((values) => {
        if (location.protocol === 'about:') return
        for (const [key, value] of Object.entries(values)) {
          localStorage[key] ??= typeof value === 'string' ? value : JSON.stringify(value)
        }
      }, storage)
      if (pausedClock) await page.clock.install()
      await page.goto('/')
      await ready()
      if (profile) {
        await page.evaluate((settings) => {
          glancewell.profile().update(settings)
          glancewell.profile().finishSetup()
        }, profile)
        await expect(page.getByRole('tablist')).toBeVisible()
        await modelLoaded(page)
      }
      if (pausedClock) await pauseClock()
    },

    /** Holds every timer, so that nothing on screen expires. The clock must be installed. */
    async whilePaused<Result>(work: () => Promise<Result>) {
      if (paused) return work()
      await pauseClock()
      const result = await work()
      await page.clock.resume()
      paused = false
      return result
    },

    /** Waits for every write that has begun, then starts the app again. */
    async restart(path = '/') {
      await query('SELECT 1')
      if (paused) await page.clock.resume()
      await page.goto(path)
      await ready()
      if (paused) await pauseClock()
    },

    /** Changes settings at once, with no trial. */
    set: (change: Partial<Profile>) =>
      page.evaluate((settings) => {
        glancewell.profile().update(settings)
        glancewell.profile().confirmAccess()
      }, change),

    /** Passes the lock, for tests of what lies behind it. */
    async openSettings(path = '/settings') {
      await page.evaluate(() => glancewell.router.navigate('/settings'))
      await expect(page.getByRole('tab', { selected: true })).toHaveAttribute(
        'aria-label',
        /^(Settings|Ajustes|Réglages|Einstellungen)/
      )
      await page.evaluate(() => glancewell.lock().openByHold())
      await expect(page.getByTestId('settings-menu')).toBeVisible()
      if (path === '/settings') return
      await page.evaluate((href) => glancewell.router.push(href), path)
      await expect(page.getByTestId('settings-menu')).toBeHidden()
    },

    async tap(...targets: (string | RegExp | Locator)[]) {
      for (const target of targets) await locate(target).click()
    },

    async crashSpeak() {
      await page.evaluate(() => {
        glancewell.prediction().suggest = null
        glancewell.message().edit({ type: 'type', text: 'a' })
      })
    },

    async hold(target: string | Locator, ms: number) {
      await pauseBeforeTapping(locate(target))
      await locate(target).hover({ force: true })
      await page.mouse.down()
      for (let held = 0; held < ms; held += 100) await wait(100)
      await page.mouse.up()
    },

    /** Taps the keys of the first page of the open keyboard. */
    async type(text: string) {
      for (const label of keysFor(text)) await control(label).click()
    },
  }
}

/** The question waits in turn behind the reading of the model and of all that is learned. */
export function modelLoaded(page: Page) {
  return page.evaluate(() => glancewell.prediction().findLearned(''))
}

export function keysFor(text: string) {
  return [...text].flatMap((character) => {
    if (character === ' ') return 'space'
    return character === character.toLowerCase() ? character : ['Shift', character]
  })
}
