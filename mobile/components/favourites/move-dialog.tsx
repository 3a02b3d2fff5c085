import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Dialog } from '@/components/ui/dialog'
import { Pager } from '@/components/ui/pager'
import { captionOf } from '@/lib/favourites/caption'
import type { Phrase } from '@/lib/favourites/phrase'
import { phraseStore } from '@/lib/stores/phrases'
import { useActions } from '@/lib/use-app'
import { PhraseTile } from './phrase-tile'
import { usePhraseCells } from './use-phrase-cells'

type MoveDialogProps = { phrase: Phrase; among: Phrase[]; onClose(): void }

/** One selection moves a favourite any distance: it takes the place of the one that is chosen. */
export function MoveDialog({ phrase, among, onClose }: MoveDialogProps) {
  const { t } = useTranslation('favourites')
  const { move } = useActions(phraseStore)
  return (
    <Dialog full title={t('move.title')} onClose={onClose}>
      <Pager
        items={among}
        keyOf={({ id }) => id}
        cell={usePhraseCells().row}
        sizing="steady"
        renderItem={(other) => (
          <PhraseTile
            {...captionOf(other, among)}
            text={other.text}
            chosen={other.id === phrase.id}
            onSelect={() => {
              onClose()
              void move(phrase, other)
            }}
          />
        )}
        footer={<BackButton onSelect={onClose} />}
      />
    </Dialog>
  )
}
