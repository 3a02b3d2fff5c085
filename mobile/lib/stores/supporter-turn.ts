import { centreOf } from '@/lib/access/geometry'
import { defineStore } from '@/lib/runtime/app'
import { distance, type Point } from '@/lib/utils/point'
import { accessStore } from './access'
import { accessTrialStore } from './access-trial'
import { lockStore } from './lock'
import { noticeStore } from './notices'

type SupporterTurnState = {
  begin(): void
  /** Makes the turn outlast a wait that the app itself imposes. */
  keepFor(ms: number): void
  /** Each finger that lands, whether or not it goes on to select. */
  noteLanding(place: Point): void
  end(): void
}

const IDLE_MS = 30_000
const LONGEST_TURN_MS = 10 * 60_000
/** Someone who takes the screen for their switch presses it in much the same place each time. */
const ELSEWHERE = 80
/** A supporter seldom misses. Someone whose presses scatter, or who swipes, often does. */
const AIMLESS = { misses: 3, touches: 8 }

/**
 * The time for which a supporter has a screen that is otherwise a switch or takes swipes. The
 * communicator has no method meanwhile, so it ends by itself, and their presses do not prolong it.
 */
export const supporterTurnStore = defineStore<SupporterTurnState>((app) => (_, get) => {
  const access = accessStore(app)
  const lapse = app.createTimer()
  let endsAt = 0
  let latestEndAt = 0
  let lastPlace: Point | undefined
  /** Where the latest fingers landed. Null for one that selected something. */
  let landings: (Point | null)[] = []

  const isWorking = () => access.getState().supporterTouching && lockStore(app).getState().open

  function lastFor(ms: number) {
    const now = performance.now()
    endsAt = Math.max(endsAt, Math.min(now + ms, latestEndAt))
    lapse.start(timeOut, endsAt - now)
  }

  function timeOut() {
    const { mode } = access.getState()
    get().end()
    if (access.getState().mode === mode) return
    noticeStore(app)
      .getState()
      .show({ text: app.i18n.t('access:supporter.handedBack') })
  }

  access.getState().onSelected(({ target }) => {
    if (!target || !isWorking()) return
    landings.fill(null, -1)
    const place = centreOf(target.rect)
    if (lastPlace && distance(place, lastPlace) < ELSEWHERE) return
    lastPlace = place
    lastFor(IDLE_MS)
  })
  lockStore(app).subscribe(({ open }, before) => open && !before.open && get().keepFor(0))
  accessTrialStore(app).subscribe(({ endsAt }) => endsAt !== null && get().end())

  return {
    begin() {
      if (access.getState().supporterTouching) return
      latestEndAt = performance.now() + LONGEST_TURN_MS
      access.getState().setSupporterTouching(true)
      lastFor(IDLE_MS)
    },
    keepFor(ms) {
      if (access.getState().supporterTouching) lastFor(ms + IDLE_MS)
    },
    noteLanding(place) {
      if (!isWorking()) return
      const scattered = landings
        .filter((landing) => landing !== null)
        .filter((miss, index, all) => index === 0 || distance(miss, all[index - 1]) >= ELSEWHERE)
      if (scattered.length >= AIMLESS.misses) timeOut()
      else landings = [...landings, place].slice(-AIMLESS.touches)
    },
    end() {
      lapse.clear()
      landings = []
      endsAt = 0
      access.getState().setSupporterTouching(false)
    },
  }
})
