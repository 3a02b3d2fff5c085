import Clock from 'lucide-react-native/icons/clock'
import Star from 'lucide-react-native/icons/star'
import Zap from 'lucide-react-native/icons/zap'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FitText } from '@/components/ui/fit-text'
import type { IconShape } from '@/components/ui/icon'
import { Pager } from '@/components/ui/pager'
import { Column } from '@/components/ui/row'
import { shortCaptionOf } from '@/lib/favourites/caption'
import { listCategories, suggestLabel } from '@/lib/favourites/phrase'
import { pictureOfQuick } from '@/lib/favourites/quick-pictures'
import { erasureStore } from '@/lib/stores/erasure'
import { historyStore } from '@/lib/stores/history'
import { messageStore } from '@/lib/stores/message'
import { phraseStore } from '@/lib/stores/phrases'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { speechStore } from '@/lib/stores/speech'
import type { Picture } from '@/lib/symbols/picture'
import { useActions, useApp, useAppStore, usePictured } from '@/lib/use-app'
import { CategoryChips } from './category-chips'
import { PhraseTile } from './phrase-tile'
import { usePhraseCells } from './use-phrase-cells'

/** A recent message has no `id`. */
type Entry = { id?: string; label: string; text: string; picture?: Picture }
type Shelf = { value: string; label: string; list(): Entry[] }

const SHELF_ICONS: Partial<Record<string, IconShape>> = {
  favourites: Star,
  recent: Clock,
  quick: Zap,
}

/** A quick phrase is said at once and leaves the message alone. The others are typed into it. */
export function PhrasesPage() {
  const { t } = useTranslation('favourites')
  const { markUsed } = useActions(phraseStore)
  const { say } = useActions(speechStore)
  const { edit } = useActions(messageStore)
  const pictured = usePictured()
  const shelves = useShelves()
  const cells = usePhraseCells()
  const [wanted, setShelf] = useState(shelves[0].list().length > 0 ? 'favourites' : 'quick')
  const { value: shelf, list } = shelves.find(({ value }) => value === wanted) ?? shelves[0]
  const entries = list()

  function choose({ id, text }: Entry) {
    if (shelf === 'quick') return say(text)
    edit({ type: 'words', text })
    if (id) markUsed(id)
  }

  return (
    <Column className="flex-1">
      <CategoryChips
        options={shelves.map(({ value, label }) => ({
          value,
          label,
          icon: pictured ? SHELF_ICONS[value] : undefined,
        }))}
        value={shelf}
        onChange={setShelf}
      />
      {entries.length === 0 ? (
        <FitText variant="body" tone="muted" fill centred className="mx-6">
          {t(shelf === 'recent' ? 'shelves.noRecent' : 'empty.text')}
        </FitText>
      ) : (
        <Pager
          key={shelf}
          items={entries}
          keyOf={({ id, text }) => id ?? text}
          cell={shelf === 'quick' ? cells.quick : cells.key}
          sizing="steady"
          renderItem={(entry) => (
            <PhraseTile
              label={shortCaptionOf(entry, entries)}
              text={entry.text}
              picture={entry.picture}
              onSelect={() => choose(entry)}
            />
          )}
        />
      )}
    </Column>
  )
}

function useShelves(): Shelf[] {
  const { t } = useTranslation('favourites')
  const phrases = useAppStore(phraseStore, (state) => state.phrases)
  const categories = useMemo(() => listCategories(phrases).filter(Boolean), [phrases])
  const recent = useRecentMessages()
  const quick = useAppStore(quickPhraseStore, (state) =>
    state.phrases.filter(({ shownAs }) => shownAs !== 'hidden')
  )
  return [
    { value: 'favourites', label: t('shelves.favourites'), list: () => phrases },
    {
      value: 'recent',
      label: t('shelves.recent'),
      list: () => recent.map((text) => ({ text, label: suggestLabel(text) })),
    },
    {
      value: 'quick',
      label: t('shelves.quick'),
      list: () =>
        quick.map((each) => ({
          ...each,
          label: suggestLabel(each.text),
          picture: pictureOfQuick(each),
        })),
    },
    ...categories.map((category) => ({
      value: `category:${category}`,
      label: category,
      list: () => phrases.filter((phrase) => phrase.category === category),
    })),
  ]
}

/** Newest first, each once. One that is said again keeps its place while the list is open. */
function useRecentMessages() {
  const app = useApp()
  const [texts, setTexts] = useState<string[]>([])

  useEffect(() => {
    const { listRecent, onSpoken } = historyStore(app).getState()
    const read = () => void listRecent().then(setTexts)
    read()
    const subscriptions = [
      onSpoken(({ text }) => setTexts((old) => (old.includes(text) ? old : [text, ...old]))),
      erasureStore(app).getState().onErased(read),
      erasureStore(app).getState().onForgotten(read),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [app])

  return texts
}
