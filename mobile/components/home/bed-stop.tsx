import OctagonX from 'lucide-react-native/icons/octagon-x'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { Button } from '@/components/ui/button'
import { useTextSize } from '@/components/ui/text'
import { bedStore } from '@/lib/stores/bed'
import { useActions, useAppStore } from '@/lib/use-app'

/** Never disabled. Each new step brings the scan and swipe highlight straight to it. */
export function BedStop({ endpointId, className }: { endpointId: string; className: string }) {
  const { t } = useTranslation('home')
  const { stop } = useActions(bedStore)
  const { stepsMade, stoppableId } = useAppStore(bedStore, ({ stepsMade, stoppableId }) => ({
    stepsMade,
    stoppableId,
  }))
  return (
    <ScanGroup order="notice">
      <Button
        key={stepsMade}
        label={t('action.stop')}
        icon={OctagonX}
        variant="alert"
        textSize={useTextSize('title')}
        urgent={stoppableId === endpointId}
        onSelect={() => void stop(endpointId)}
        className={className}
      />
    </ScanGroup>
  )
}
