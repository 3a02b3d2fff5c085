import BellRing from 'lucide-react-native/icons/bell-ring'
import Moon from 'lucide-react-native/icons/moon'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { ListeningMark } from '@/components/intercom/listening-mark'
import { Button } from '@/components/ui/button'
import { useHeaderKeys } from '@/components/ui/page'
import { Row } from '@/components/ui/row'
import { restStore } from '@/lib/stores/rest'
import { useActions, useAppStore, useShows } from '@/lib/use-app'
import { StopKey } from './stop-key'

/** Stop, Rest and Call. They lie above every screen and dialog, and outlive a crash of either. */
export function HeaderKeys() {
  const { t } = useTranslation()
  const { width, hasStop } = useHeaderKeys()
  const resting = useAppStore(restStore, (rest) => rest.resting)
  const hasRest = useShows('rest')
  const { rest, call } = useActions(restStore)

  return (
    <ScanGroup order="header">
      <Row role="banner" className="absolute right-2 top-gutter tablet:right-3">
        {hasStop && <StopKey width={width} />}
        {!resting && hasRest && (
          <Button
            label={t('rest')}
            icon={Moon}
            stacked={false}
            shortcut="rest"
            onSelect={rest}
            style={{ width }}
          />
        )}
        <Button
          label={t('call')}
          icon={BellRing}
          stacked={false}
          shortcut="call"
          variant="alert"
          onSelect={call}
          style={{ width }}
        />
        <ListeningMark />
      </Row>
    </ScanGroup>
  )
}
