import BellRing from 'lucide-react-native/icons/bell-ring'
import Moon from 'lucide-react-native/icons/moon'
import Square from 'lucide-react-native/icons/square'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Zone } from '@/components/access/zone'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { restStore } from '@/lib/stores/rest'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useAppStore } from '@/lib/use-app'

/** Stop, Rest and Call. They lie above every screen and dialog, and outlive a crash of either. */
export function HeaderKeys() {
  const { t } = useTranslation()
  const { width, speaking } = useHeaderKeys()
  const resting = useAppStore(restStore, (rest) => rest.resting)
  const { rest, call } = useActions(restStore)
  const { stop } = useActions(speechStore)

  return (
    <Zone order="header">
      <Row role="banner" className="absolute right-2 top-gutter tablet:right-3">
        {speaking && (
          <Button
            label={t('stop')}
            icon={Square}
            variant="primary"
            onSelect={stop}
            style={{ width }}
          />
        )}
        {!resting && <Button label={t('rest')} icon={Moon} onSelect={rest} style={{ width }} />}
        <Button
          label={t('call')}
          icon={BellRing}
          variant="alert"
          onSelect={call}
          style={{ width }}
        />
      </Row>
    </Zone>
  )
}

export function HeaderKeySpace() {
  const { width, speaking } = useHeaderKeys()
  const { gutter } = useLook()
  return <View style={{ width: (speaking ? 3 : 2) * (width + gutter) - gutter }} />
}

function useHeaderKeys() {
  return {
    width: useLook().tablet ? 128 : 78,
    speaking: useAppStore(speechStore, (speech) => speech.speaking),
  }
}
