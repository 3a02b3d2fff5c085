import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Pager } from '@/components/ui/pager'
import { suggestLabel } from '@/lib/favourites/phrase'
import type { QuickPhrase } from '@/lib/favourites/quick-phrase'
import { pictureOfQuick } from '@/lib/favourites/quick-pictures'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { useApp, useAppStore } from '@/lib/use-app'
import { PhraseTile } from './phrase-tile'
import { QuickPhraseDialog } from './quick-phrase-dialog'

const VARIANTS = { reply: 'tinted', listed: 'plain', hidden: 'function' } as const

/** Every quick phrase. Selecting one here edits it. */
export function QuickPhraseList({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('favourites')
  const { newId } = useApp().services
  const phrases = useAppStore(quickPhraseStore, (quick) => quick.phrases)
  const [editing, setEditing] = useState<QuickPhrase | null>(null)

  return (
    <Dialog
      full
      title={t('quickForm.list')}
      onClose={onClose}
      actions={
        <>
          <BackButton onSelect={onClose} />
          <Button
            label={t('quickForm.new')}
            icon={Plus}
            variant="primary"
            onSelect={() => setEditing({ id: newId(), text: '', shownAs: 'listed' })}
            className="flex-1"
          />
        </>
      }>
      <Pager
        items={phrases}
        keyOf={({ id }) => id}
        cell={{ width: 165, height: 60 }}
        renderItem={(phrase) => (
          <PhraseTile
            label={suggestLabel(phrase.text)}
            detail={phrase.shownAs === 'listed' ? '' : t(`quickForm.shownAs.${phrase.shownAs}`)}
            text={phrase.text}
            picture={pictureOfQuick(phrase)}
            variant={VARIANTS[phrase.shownAs]}
            onSelect={() => setEditing(phrase)}
          />
        )}
      />
      {editing && <QuickPhraseDialog initial={editing} onClose={() => setEditing(null)} />}
    </Dialog>
  )
}
