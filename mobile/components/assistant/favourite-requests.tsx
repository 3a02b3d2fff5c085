import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/empty-state'
import { PickDialog } from '@/components/ui/pick-dialog'
import { shortCaptionOf } from '@/lib/favourites/caption'
import { assistantStore } from '@/lib/stores/assistant'
import { phraseStore } from '@/lib/stores/phrases'
import { useActions, useAppStore } from '@/lib/use-app'

/** Most favourites are meant for people, so those that the assistant was asked lately come first. */
export function FavouriteRequests({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('assistant')
  const phrases = useAppStore(phraseStore, (store) => store.phrases)
  const exchanges = useAppStore(assistantStore, (assistant) => assistant.exchanges)
  const { markUsed } = useActions(phraseStore)
  const { ask } = useActions(assistantStore)

  const asked = new Set(exchanges.map(({ requestText }) => requestText))
  const options = [...phrases]
    .sort((a, b) => Number(asked.has(b.text)) - Number(asked.has(a.text)))
    .map((phrase) => ({
      id: phrase.id,
      // Worked out only for the page that is shown.
      get label() {
        return shortCaptionOf(phrase, phrases)
      },
      sends: true,
      onSelect: () => ask(phrase.text) && markUsed(phrase.id),
    }))

  return (
    <PickDialog
      title={t('favourites.title')}
      options={options}
      onClose={onClose}
      empty={<EmptyState icon={Star} title={t('favourites.none')} text={t('favourites.how')} />}
    />
  )
}
