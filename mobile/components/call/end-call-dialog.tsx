import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Hand from 'lucide-react-native/icons/hand'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { DialogInPlace } from '@/components/ui/dialog'
import { Row } from '@/components/ui/row'
import { useTextSize } from '@/components/ui/text'
import { callStore } from '@/lib/stores/call'
import { useActions, useAppStore } from '@/lib/use-app'
import { useCallReach } from './use-call-reach'

const ENDS = { deliberate: true, risky: true, className: 'h-14 w-32 tablet:h-20 tablet:w-56' }

export function EndCallDialog() {
  return useAppStore(callStore, (calls) => calls.askedToEnd) && <Question />
}

/** As in Rest, the second step is small and far from the first, and all the room between takes it back. */
function Question() {
  const { t } = useTranslation('comfort')
  const { askToEnd, answer, cancel } = useActions(callStore)
  const textSize = useTextSize('title')
  const reach = useCallReach()
  const keepCalling = () => askToEnd(false)

  return (
    <DialogInPlace full title={t('call.title')} text={reach} onClose={keepCalling}>
      <Button
        label={t('call.keep')}
        icon={BellRing}
        textSize={textSize}
        onSelect={keepCalling}
        className="flex-1"
      />
      <Row className="m-3 justify-between">
        <Button
          {...ENDS}
          label={t('call.here')}
          icon={Hand}
          variant="tinted"
          touchOnly
          onSelect={() => answer()}
        />
        <Button
          {...ENDS}
          label={t('call.cancel')}
          icon={BellOff}
          variant="primary"
          onSelect={cancel}
        />
      </Row>
    </DialogInPlace>
  )
}
