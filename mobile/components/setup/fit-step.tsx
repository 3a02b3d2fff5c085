import { useTranslation } from 'react-i18next'
import { GestureChips } from '@/components/settings/gesture-chips'
import { SwitchCount, SwitchSource } from '@/components/settings/switch-source'
import { CameraProblem } from '@/components/tracking/camera-banner'
import { FaceStatus } from '@/components/tracking/face-status'
import { HoverAdvice } from '@/components/tracking/hover-advice'
import { useTryOutOffer } from '@/components/try-out/try-out-offer'
import { LinkRow } from '@/components/ui/choice-row'
import { InfoCard } from '@/components/ui/info-card'
import { PagedStack } from '@/components/ui/paged-stack'
import { useLook } from '@/components/ui/use-look'
import { METHOD_ICONS, useChosenMethod } from './method-choice'

/** What the chosen method must know before it can work, and its try-out. */
export function FitStep() {
  const { t } = useTranslation(['settings', 'access'])
  const { short } = useLook()
  const method = useChosenMethod()
  const offer = useTryOutOffer()
  return (
    <PagedStack>
      {method === 'headGaze' && <FaceStatus />}
      {method === 'eyes' && <CameraProblem />}
      {method === 'eyes' && (
        <InfoCard
          icon={METHOD_ICONS.eyes}
          label={t('access:methods.eyes.label')}
          description={t('guide.methods.eyes')}
        />
      )}
      {(method === 'headGaze' || method === 'eyes') && <GestureChips />}
      {method === 'switch' && <SwitchSource />}
      {method === 'switch' && <SwitchCount />}
      {method === 'hover' && <HoverAdvice />}
      <LinkRow
        {...offer}
        variant="tinted"
        deliberate={method !== 'eyes'}
        className={short ? '' : 'mt-2 min-h-28 tablet:min-h-44'}
      />
    </PagedStack>
  )
}
