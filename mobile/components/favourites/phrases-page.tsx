import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FitText } from '@/components/ui/fit-text'
import { Pager } from '@/components/ui/pager'
import { Column } from '@/components/ui/row'
import { listCategories, suggestLabel } from '@/lib/favourites/phrase'
import { historyStore } from '@/lib/stores/history'
import { messageStore } from '@/lib/stores/message'
import { phraseStore } from '@/lib/stores/phrases'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { CategoryChips } from './category-chips'
import { PhraseTile } from './phrase-tile'

/** Only a favourite has an `id`. */
type Entry = { id?: string; label: string; text: string }
type Shelf = { value: string; label: string; entries: Entry[] }

/** A quick phrase is said at once and leaves the message alone. The others are typed into it. */
export function PhrasesPage() {
  const { t } = useTranslation('favourites')
  const { markUsed } = useActions(phraseStore)
  const { say } = useActions(speechStore)
  const { edit } = useActions(messageStore)
  const shelves = useShelves()
  const [wanted, setShelf] = useState(shelves[0].entries.length > 0 ? 'favourites' : 'quick')
  const { value: shelf, entries } = shelves.find(({ value }) => value === wanted) ?? shelves[0]

  function choose({ id, text }: Entry) {
    if (shelf === 'quick') return say(text)
    edit({ type: 'words', text })
    if (id) markUsed(id)
  }

  return (
    <Column className="flex-1">
      <CategoryChips
        options={shelves.map(({ value, label }) => ({ value, label }))}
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
          cell={{ width: 150, height: 48 }}
          renderItem={(entry) => <PhraseTile label={entry.label} onSelect={() => choose(entry)} />}
        />
      )}
    </Column>
  )
}

function useShelves(): Shelf[] {
  const { t } = useTranslation('favourites')
  const phrases = useAppStore(phraseStore, (state) => state.phrases)
  const recent = useRecentMessages().map((text) => ({ text, label: suggestLabel(text) }))
  const quick = Object.values(t('quick', { returnObjects: true }))
  return [
    { value: 'favourites', label: t('shelves.favourites'), entries: phrases },
    { value: 'recent', label: t('shelves.recent'), entries: recent },
    {
      value: 'quick',
      label: t('shelves.quick'),
      entries: quick.map((text) => ({ text, label: text })),
    },
    ...listCategories(phrases)
      .filter(Boolean)
      .map((category) => ({
        value: `category:${category}`,
        label: category,
        entries: phrases.filter((phrase) => phrase.category === category),
      })),
  ]
}

/** Newest first, each once. One that is said again keeps its place while the list is open. */
function useRecentMessages() {
  const app = useApp()
  const [texts, setTexts] = useState<string[]>([])

  useEffect(() => {
    const { listRecent, onSpoken, onCleared } = historyStore(app).getState()
    void listRecent().then(setTexts)
    const subscriptions = [
      onSpoken(({ text }) => setTexts((old) => (old.includes(text) ? old : [text, ...old]))),
      onCleared(() => setTexts([])),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [app])

  return texts
}
