import Check from 'lucide-react-native/icons/check'
import Dot from 'lucide-react-native/icons/dot'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { Button } from '@/components/ui/button'
import { DialogInPlace } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { Row } from '@/components/ui/row'
import { useTextSize } from '@/components/ui/text'
import { useSecondsLeft } from '@/components/ui/use-seconds-left'
import { PROOF } from '@/lib/access/trial'
import { wayOf } from '@/lib/access/way'
import { usesEyes } from '@/lib/profile'
import { accessTrialStore } from '@/lib/stores/access-trial'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'

const LINE = Array.from({ length: PROOF.side }, (_, index) => index)

export function TrialDialog() {
  const { t } = useTranslation('access')
  const { endsAt, route, mistakes, choose } = useAppStore(accessTrialStore, (trial) => trial)
  const { revertAccess } = useActions(profileStore)
  const textSize = useTextSize('title')
  const [scanEachTile] = useSetting('scanEachTile')
  if (endsAt === null) return null

  const faceOf = (place: number) =>
    place === route[0]
      ? ({ label: t('trial.keep'), icon: Check, variant: 'primary' } as const)
      : { label: t('trial.empty', { number: place + 1 }), icon: Dot, iconOnly: true }

  return (
    <DialogInPlace full title={t('trial.title')} onClose={revertAccess}>
      <FitText variant="body" lines={2} aria-live="polite" className="mx-1 h-12 tablet:h-16">
        {t(mistakes > 0 ? 'trial.again' : 'trial.text', { steps: PROOF.steps })}
      </FitText>
      <NewWay />
      <ScanGroup oneByOne={scanEachTile}>
        {LINE.map((row) => (
          <Row key={row} className="flex-1">
            {LINE.map((column) => row * PROOF.side + column).map((place) => (
              <Button
                key={place}
                {...faceOf(place)}
                textSize={textSize}
                onSelect={() => choose(place)}
                className="flex-1"
              />
            ))}
          </Row>
        ))}
      </ScanGroup>
      <Row className="items-center">
        <Button
          label={t('trial.revert')}
          variant="plain"
          onSelect={revertAccess}
          className="flex-1"
        />
        <Progress done={PROOF.steps - route.length} endsAt={endsAt} />
      </Row>
    </DialogInPlace>
  )
}

/** Whoever chose it may never have used it. The eyes have hints of their own. */
function NewWay() {
  const { t } = useTranslation(['access', 'setup'])
  const profile = useAppStore(profileStore, (profiles) => profiles.profile)
  const way = wayOf(profile)
  if (usesEyes(profile) || (way === 'touch' && profile.touchHoldMs === 0)) return null
  return (
    <FitText variant="heading" className="mx-1">
      {t(way === 'touch' ? 'trial.hold' : `setup:hint.${way}`)}
    </FitText>
  )
}

function Progress({ done, endsAt }: { done: number; endsAt: number }) {
  const { t } = useTranslation('access')
  return (
    <FitText variant="heading" centred lines={2} className="flex-[2]">
      {t('trial.progress', { done, steps: PROOF.steps, seconds: useSecondsLeft(endsAt) })}
    </FitText>
  )
}
