import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Hand from 'lucide-react-native/icons/hand'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { DialogInPlace } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { Row } from '@/components/ui/row'
import { useTextSize } from '@/components/ui/text'
import { type CallEnding, callStore } from '@/lib/stores/call'
import { endCallStore } from '@/lib/stores/end-call'
import { useActions, useAppStore } from '@/lib/use-app'
import { useCallReach } from './use-call-reach'

const ENDS = { deliberate: true, risky: true, className: 'h-14 w-32 tablet:h-20 tablet:w-56' }

export function EndCallDialog() {
  const asked = useAppStore(callStore, (calls) => calls.askedToEnd)
  const doubted = useAppStore(endCallStore, (ending) => ending.doubted)
  return asked && <Question key={doubted} doubted={doubted} />
}

/** As in Rest, each step is small and far from the last, and all the room between takes it back. */
function Question({ doubted }: { doubted: CallEnding['how'] | null }) {
  const { t } = useTranslation('comfort')
  const { askToEnd } = useActions(callStore)
  const { end } = useActions(endCallStore)
  const textSize = useTextSize('title')
  const reach = useCallReach()
  const keepCalling = () => askToEnd(false)

  return (
    <DialogInPlace
      full
      title={t('call.title')}
      text={doubted ? undefined : reach}
      onClose={keepCalling}>
      {doubted && (
        <Row className="m-3 items-center justify-between">
          <FitText variant="body" lines={3} className="flex-1">
            {t('call.doubted')}
          </FitText>
          <Button
            {...ENDS}
            label={t('call.confirm')}
            icon={BellOff}
            variant="primary"
            supporterHold={doubted === 'answered'}
            onSelect={() => end(doubted)}
          />
        </Row>
      )}
      <Button
        label={t('call.keep')}
        icon={BellRing}
        textSize={textSize}
        onSelect={keepCalling}
        className="flex-1"
      />
      {!doubted && (
        <Row className="m-3 justify-between">
          <Button
            {...ENDS}
            label={t('call.here')}
            icon={Hand}
            variant="tinted"
            touchOnly
            onSelect={() => end('answered')}
          />
          <Button
            {...ENDS}
            label={t('call.cancel')}
            icon={BellOff}
            variant="primary"
            onSelect={() => end('cancelled')}
          />
        </Row>
      )}
    </DialogInPlace>
  )
}
