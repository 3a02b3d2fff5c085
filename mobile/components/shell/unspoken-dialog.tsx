import VolumeX from 'lucide-react-native/icons/volume-x'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { DialogInPlace } from '@/components/ui/dialog'
import { LargeType } from '@/components/ui/large-type'
import { StatusStrip } from '@/components/ui/status-strip'
import { speechStore, type Unspoken } from '@/lib/stores/speech'
import { useActions, useAppStore } from '@/lib/use-app'

/** Words that no voice would say, large enough to read across a room. */
export function UnspokenDialog() {
  const unspoken = useAppStore(speechStore, (speech) => speech.unspoken)
  return unspoken && <UnspokenWords key={unspoken.text} {...unspoken} />
}

function UnspokenWords({ text, reason }: Unspoken) {
  const { t } = useTranslation(['speak', 'common'])
  const { dismissUnspoken } = useActions(speechStore)

  return (
    <DialogInPlace full title={t('unspoken.title')} onClose={dismissUnspoken}>
      <LargeType
        text={text}
        footer={
          <Button
            label={t('common:close')}
            icon={X}
            variant="primary"
            onSelect={dismissUnspoken}
            className="flex-1"
          />
        }>
        <StatusStrip
          icon={VolumeX}
          mood="warning"
          label={t('unspoken.notSaid')}
          description={t(`unspoken.${reason}`)}
        />
      </LargeType>
    </DialogInPlace>
  )
}
