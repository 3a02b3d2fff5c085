import BellRing from 'lucide-react-native/icons/bell-ring'
import Footprints from 'lucide-react-native/icons/footprints'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Cover } from '@/components/access/cover'
import { ScanGroup } from '@/components/access/scan-group'
import { FitText } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import {
  useHeaderGuest,
  useHeaderKeys,
  useHeaderKeySpace,
  useNoticeSpan,
} from '@/components/ui/page'
import { Tile } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { callStore } from '@/lib/stores/call'
import { useActions, useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { useCallReach } from './use-call-reach'

const FACE = 'flex-1 flex-row items-center gap-2 px-1.5 tablet:px-3'

/** It stands where a notice does, so a Call moves no key and the user can go on writing. */
export function CallStatus() {
  const answeredBy = useAppStore(callStore, (calls) => calls.answeredBy)
  const { gutter, tablet } = useLook()
  const keys = useHeaderKeySpace() + gutter
  const span = useNoticeSpan()
  const margin = tablet ? 12 : 8
  if (useHeaderGuest() !== 'call') return null

  return (
    <Cover
      testID="call-status"
      aria-live="polite"
      className="absolute top-gutter h-target flex-row"
      style={{ right: margin + keys, ...(span ? { width: span - keys } : { left: margin }) }}>
      {answeredBy ? <Answer name={answeredBy} /> : <CallingKey />}
    </Cover>
  )
}

function CallingKey() {
  const { t } = useTranslation('comfort')
  const { askToEnd } = useActions(callStore)
  const { tablet, wide } = useLook()
  const crowded = useHeaderKeys().hasStop && !wide
  const reach = useCallReach()
  return (
    <ScanGroup order="header">
      <Tile
        label={t('call.calling')}
        detail={reach}
        icon={BellRing}
        variant="alert"
        floating
        deliberate
        supporterHold
        onSelect={() => askToEnd(true)}
        className={cn(FACE, 'border-2')}>
        {wide && <Icon shape={BellRing} />}
        <View className="flex-1 justify-center self-stretch">
          <FitText variant="heading" size={tablet ? 18 : 14}>
            {t('call.calling')}
          </FitText>
          {!crowded && (
            <FitText variant="caption" tone="ink" fill>
              {reach}
            </FitText>
          )}
        </View>
      </Tile>
    </ScanGroup>
  )
}

function Answer({ name }: { name: string }) {
  const { t } = useTranslation('comfort')
  const { wide } = useLook()
  return (
    <View className={cn(FACE, 'rounded-xl bg-accent')}>
      {wide && <Icon shape={Footprints} tone="on-accent" />}
      <FitText variant="heading" tone="on-accent" fill>
        {t('call.coming', { name })}
      </FitText>
    </View>
  )
}
