import BellRing from 'lucide-react-native/icons/bell-ring'
import Footprints from 'lucide-react-native/icons/footprints'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Cover } from '@/components/access/cover'
import { ScanGroup } from '@/components/access/scan-group'
import { Button } from '@/components/ui/button'
import { FitText } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import {
  useHeaderGuest,
  useHeaderKeys,
  useHeaderKeySpace,
  useNoticeSpan,
} from '@/components/ui/page'
import { useLook } from '@/components/ui/use-look'
import { callStore } from '@/lib/stores/call'
import { useActions, useAppStore } from '@/lib/use-app'
import { useCallReach } from './use-call-reach'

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
      {answeredBy ? <Answer name={answeredBy} /> : <Calling />}
    </Cover>
  )
}

/** Only a small part can be selected, since the title's place is where a pointer is left to rest. */
function Calling() {
  const { t } = useTranslation('comfort')
  const { askToEnd } = useActions(callStore)
  const { wide } = useLook()
  const crowded = useHeaderKeys().hasStop && !wide
  const reach = useCallReach()
  return (
    <View className="flex-1 flex-row rounded-xl bg-alert-tint">
      <ScanGroup order="header">
        <Button
          label={t('call.calling')}
          detail={reach}
          icon={BellRing}
          variant="alert"
          shortcut="calling"
          floating
          deliberate
          supporterHold
          onSelect={() => askToEnd(true)}
          className="w-[68px] tablet:w-40"
        />
      </ScanGroup>
      {!crowded && (
        <FitText aria-hidden variant="caption" tone="ink" fill className="mx-1.5 tablet:mx-3">
          {reach}
        </FitText>
      )}
    </View>
  )
}

function Answer({ name }: { name: string }) {
  const { t } = useTranslation('comfort')
  const { wide } = useLook()
  return (
    <View className="flex-1 flex-row items-center gap-2 rounded-xl bg-accent px-2 tablet:px-3">
      {wide && <Icon shape={Footprints} tone="on-accent" />}
      <FitText variant="heading" tone="on-accent" fill>
        {t('call.coming', { name })}
      </FitText>
    </View>
  )
}
