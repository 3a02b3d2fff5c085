import { useTranslation } from 'react-i18next'
import { useInUnits } from '@/components/settings/profile-controls'
import { Card } from '@/components/ui/card'
import { TileText } from '@/components/ui/tile-text'
import { profileStore } from '@/lib/stores/profile'
import type { Proposal } from '@/lib/try-out/meter'
import { useAppStore } from '@/lib/use-app'

const FOR_REACH = { unit: 'times', raised: 'reach', lowered: 'reach' } as const

/** How each setting is shown, and the reason that is given when it is raised or lowered. */
const CHANGES = {
  pointerGain: FOR_REACH,
  horizontalGain: FOR_REACH,
  verticalGain: FOR_REACH,
  smoothing: { unit: 'percent', raised: 'trembles', lowered: 'trembles' },
  dwellMs: { unit: 'seconds', raised: 'pauses', lowered: 'lessWaiting' },
  scanMs: { unit: 'seconds', raised: 'late', lowered: 'prompt' },
  shortestPressMs: { unit: 'seconds', raised: 'brief', lowered: 'tooLong' },
  switchRepeatMs: { unit: 'seconds', raised: 'pressedTwice', lowered: 'pressedTwice' },
  firstItemPauseMs: { unit: 'seconds', raised: 'ready', lowered: 'ready' },
  swipeDistance: { unit: 'points', raised: 'tapsSlide', lowered: 'shortSwipes' },
  touchHoldMs: { unit: 'seconds', raised: 'brushes', lowered: 'tooLong' },
  touchRepeatMs: { unit: 'seconds', raised: 'twice', lowered: 'twice' },
  touchSelectsOnRelease: { unit: null, raised: 'slidesOn', lowered: 'slidesOff' },
} as const

/** One setting as it is and as it would be, with the reason. An on-off setting's `value` is 0 or 1. */
export function ProposedChange({ name, value }: { name: keyof Proposal; value: number }) {
  const { t } = useTranslation(['setup', 'settings', 'common'])
  const inUnits = useInUnits()
  const present = useAppStore(profileStore, ({ profile }) => Number(profile[name]))
  const { unit, raised, lowered } = CHANGES[name]
  const [from, to] = [present, value].map((amount) =>
    unit ? inUnits(amount, unit) : t(amount ? 'tryOut.on' : 'common:off')
  )
  return (
    <Card className="flex-1 py-0.5 tablet:py-1">
      <TileText
        label={t('tryOut.change', { setting: t(`settings:items.${name}.label`), from, to })}
        description={t(`tryOut.why.${value > present ? raised : lowered}`)}
      />
    </Card>
  )
}
