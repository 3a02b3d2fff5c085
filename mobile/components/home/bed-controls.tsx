import { BED_STEPS } from '@glancewell/core/bed-rules'
import type { BedStepAction } from '@glancewell/core/contract/home'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useTextSize } from '@/components/ui/text'
import { bedStore } from '@/lib/stores/bed'
import { useActions } from '@/lib/use-app'
import { BedSetup } from './bed-setup'
import { BedStop } from './bed-stop'
import type { ControlProps } from './setting-controls'

const ENDS: BedStepAction[][] = [
  ['raise_head', 'lower_head'],
  ['raise_feet', 'lower_feet'],
]

/** Never paged, so that Stop is always beside the step that was chosen. No step repeats. */
export function BedControls({ device, status }: ControlProps) {
  const { t } = useTranslation('home')
  const { step } = useActions(bedStore)
  const textSize = useTextSize('title')
  const { needsScript = [] } = device.state
  const works = (action: BedStepAction) =>
    device.capabilities.includes(action) && !needsScript.includes(BED_STEPS[action].end)
  const ends = ENDS.map((end) => end.filter(works))

  return (
    <>
      {ends
        .filter((end) => end.length > 0)
        .map((end) => (
          <Row key={end[0]} className="flex-1">
            {end.map((action) => (
              <Button
                key={action}
                label={t(`action.${action}`)}
                icon={action.startsWith('raise') ? ArrowUp : ArrowDown}
                variant="plain"
                textSize={textSize}
                disabled={!status.online}
                busy={status.pending}
                risky
                sends
                onSelect={() => void step(device.endpointId, action)}
                className="flex-1"
              />
            ))}
          </Row>
        ))}
      {needsScript.length > 0 && <BedSetup />}
      <BedStop endpointId={device.endpointId} className="flex-1" />
    </>
  )
}
