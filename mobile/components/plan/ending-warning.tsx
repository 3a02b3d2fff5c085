import { useIsFocused } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { InReach, ScanGroup } from '@/components/access/scan-group'
import { Button } from '@/components/ui/button'
import { FitText } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import type { Entitlement } from '@/lib/plan/entitlement'
import { speechStore } from '@/lib/stores/speech'
import { useActions } from '@/lib/use-app'
import { planDate } from './plan-date'

/** Renewing takes a finger, so the one thing offered is to ask for it aloud. */
export function EndingWarning({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation('plan')
  const { announce } = useActions(speechStore)
  const { date, context } = planDate(entitlement)
  return (
    <InReach when={useIsFocused()}>
      <ScanGroup order="actions">
        <Row className="items-center border-t border-ink bg-function px-2 py-gutter tablet:px-3">
          <Icon shape={CalendarClock} size={24} />
          <FitText role="status" variant="heading" fill lines={2}>
            {t('detail.ends', { date, context })}
          </FitText>
          <Button
            label={t('warning.tell')}
            icon={Volume2}
            variant="plain"
            className="w-32 tablet:w-56"
            onSelect={() => announce(t('warning.spoken', { date }))}
          />
        </Row>
      </ScanGroup>
    </InReach>
  )
}
