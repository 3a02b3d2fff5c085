import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { DialogInPlace } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { PageControls } from '@/components/ui/page-controls'
import { StatusStrip } from '@/components/ui/status-strip'
import { splitForSpeech } from '@/lib/speech/segments'
import { speechStore, type Unspoken } from '@/lib/stores/speech'
import { useActions, useAppStore } from '@/lib/use-app'

const CHARACTERS_A_PAGE = 120

/** Words that no voice would say, large enough to read across a room. */
export function UnspokenDialog() {
  const unspoken = useAppStore(speechStore, (speech) => speech.unspoken)
  return unspoken && <LargeType key={unspoken.text} {...unspoken} />
}

function LargeType({ text, reason }: Unspoken) {
  const { t } = useTranslation(['speak', 'common'])
  const { dismissUnspoken } = useActions(speechStore)
  const [page, setPage] = useState(0)
  const pages = splitForSpeech(text, CHARACTERS_A_PAGE)

  return (
    <DialogInPlace full title={t('unspoken.title')} onClose={dismissUnspoken}>
      <Card className="flex-1">
        <FitText fill centred variant="display" size={120} leastSize={18}>
          {pages[page]}
        </FitText>
      </Card>
      <StatusStrip
        icon={VolumeX}
        mood="warning"
        label={t('unspoken.notSaid')}
        description={t(`unspoken.${reason}`)}
      />
      <PageControls page={page} pages={pages.length} onChange={setPage}>
        <Button
          label={t('common:close')}
          variant="primary"
          onSelect={dismissUnspoken}
          className="flex-1"
        />
      </PageControls>
    </DialogInPlace>
  )
}
